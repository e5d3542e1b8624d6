import {dateChangeRequestSchema, type BookingSummary} from '@miette/domain/operator';
import {Typography} from '@mui/material';
import type {ReactElement} from 'react';
import {sendOperatorRequest} from '../../api/apiClient';
import {FormDialog} from '../../forms/FormDialog';
import {PickerInput} from '../../forms/StringInput';
import {useSchemaForm} from '../../forms/useSchemaForm';
import {useI18n} from '../../hooks/useI18n';
import {useBookingChange} from './useBookingChange';

export function DateChangeDialog({bookings, onClose}: {bookings: BookingSummary[]; onClose: () => void}): ReactElement {
    const {translate} = useI18n();
    const changeBookings = useBookingChange(bookings, 'bookings.move.done');
    const form = useSchemaForm(dateChangeRequestSchema, {date: ''});
    return (
        <FormDialog
            title={translate('bookings.move.title', {smart_count: bookings.length})}
            submitLabel={translate('bookings.move.submit')}
            form={form}
            onSubmit={values =>
                changeBookings(({id}) => sendOperatorRequest('POST', `/bookings/${id}/date-changes`, values))
            }
            onClose={onClose}>
            <Typography>{translate('bookings.move.hint', {smart_count: bookings.length})}</Typography>
            <PickerInput type="date" source="date" label={translate('bookings.move.newDate')} autoFocus />
        </FormDialog>
    );
}
