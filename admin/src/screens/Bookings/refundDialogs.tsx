import {getRefundableCents, refundRequestSchema, type BookingSummary} from '@miette/domain/operator';
import {Alert, Typography} from '@mui/material';
import {sumBy} from 'es-toolkit';
import {useState, type ReactElement} from 'react';
import {v4 as createUuid} from 'uuid';
import {z} from 'zod';
import {sendOperatorRequest} from '../../api/apiClient';
import {EuroInput} from '../../forms/EuroInput';
import {ConfirmDialog, FormDialog} from '../../forms/FormDialog';
import {useSchemaForm} from '../../forms/useSchemaForm';
import {useI18n} from '../../hooks/useI18n';
import {useBookingChange} from './useBookingChange';

/** One key for as long as the dialog is open, so that submitting again after a lost response refunds once. */
function useRefundRequest(): (booking: BookingSummary, amountCents: number) => Promise<Response> {
    const [idempotencyKey] = useState(() => createUuid());
    return (booking, amountCents) =>
        sendOperatorRequest('POST', `/bookings/${booking.id}/refunds`, {amountCents, idempotencyKey});
}

export function RefundDialog({booking, onClose}: {booking: BookingSummary; onClose: () => void}): ReactElement {
    const {translate, formatPrice} = useI18n();
    const changeBookings = useBookingChange([booking], 'bookings.refund.done');
    const requestRefund = useRefundRequest();
    const refundableCents = getRefundableCents(booking);
    const schema = z.object({amountCents: refundRequestSchema.shape.amountCents.max(refundableCents)});
    const form = useSchemaForm(schema, {amountCents: refundableCents});
    const isFullRefund = form.watch('amountCents') === refundableCents;
    return (
        <FormDialog
            title={translate('bookings.refund.title', {smart_count: 1})}
            submitLabel={translate('bookings.refund.submit')}
            form={form}
            onSubmit={({amountCents}) => changeBookings(() => requestRefund(booking, amountCents))}
            onClose={onClose}>
            <Typography>{translate('bookings.refund.hint', {amount: formatPrice(refundableCents)})}</Typography>
            <EuroInput source="amountCents" label={translate('bookings.refund.amount')} />
            <Alert severity={isFullRefund ? 'warning' : 'info'} role="note">
                {translate(isFullRefund ? 'bookings.refund.fullEffect' : 'bookings.refund.partialEffect')}
            </Alert>
        </FormDialog>
    );
}

export function RefundAllDialog({bookings, onClose}: {bookings: BookingSummary[]; onClose: () => void}): ReactElement {
    const {translate, formatPrice} = useI18n();
    const changeBookings = useBookingChange(bookings, 'bookings.refund.done');
    const requestRefund = useRefundRequest();
    return (
        <ConfirmDialog
            title={translate('bookings.refund.title', {smart_count: bookings.length})}
            message={translate('bookings.refund.allEffect', {amount: formatPrice(sumBy(bookings, getRefundableCents))})}
            submitLabel={translate('bookings.refund.submit')}
            onConfirm={() => changeBookings(booking => requestRefund(booking, getRefundableCents(booking)))}
            onClose={onClose}
        />
    );
}
