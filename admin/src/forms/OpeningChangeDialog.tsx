import {openingChangeSchema, type OpeningChange} from '@miette/domain/operator';
import {FormControlLabel, Radio, RadioGroup, Typography} from '@mui/material';
import type {ReactElement} from 'react';
import {sendOperatorRequest} from '../api/apiClient';
import {Columns} from '../components/Columns';
import {useI18n} from '../hooks/useI18n';
import {useReportSuccess} from '../hooks/useReportSuccess';
import {FormDialog} from './FormDialog';
import {PickerInput} from './StringInput';
import {useSchemaForm} from './useSchemaForm';

interface OpeningChangeDialogProps {
    /** A tour's calendar or a shop's closures. */
    path: string;
    hint: string;
    initialDate: string;
    onClose: () => void;
}

export function OpeningChangeDialog({path, hint, initialDate, onClose}: OpeningChangeDialogProps): ReactElement {
    const {translate} = useI18n();
    const reportSuccess = useReportSuccess();
    const form = useSchemaForm(openingChangeSchema, {startDate: initialDate, endDate: initialDate, isOpen: false});

    async function saveChange(change: OpeningChange): Promise<void> {
        await sendOperatorRequest('PUT', path, change);
        reportSuccess('common.saved');
    }

    return (
        <FormDialog
            title={translate('calendar.changeRange')}
            submitLabel={translate('common.save')}
            form={form}
            onSubmit={saveChange}
            onClose={onClose}>
            <Typography>{hint}</Typography>
            <Columns>
                <PickerInput type="date" source="startDate" label={translate('calendar.startDate')} />
                <PickerInput type="date" source="endDate" label={translate('calendar.endDate')} />
            </Columns>
            <RadioGroup
                row
                value={form.watch('isOpen') ? 'open' : 'closed'}
                onChange={(_event, value) => form.setValue('isOpen', value === 'open')}>
                <FormControlLabel value="closed" control={<Radio />} label={translate('calendar.closeRange')} />
                <FormControlLabel value="open" control={<Radio />} label={translate('calendar.openRange')} />
            </RadioGroup>
        </FormDialog>
    );
}
