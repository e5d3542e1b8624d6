import type {BookingDetail, Refund} from '@miette/domain/operator';
import {Divider, ListItemText, Stack} from '@mui/material';
import {orderBy} from 'es-toolkit';
import type {ReactElement} from 'react';
import {StatusChip, type Tone} from '../../components/StatusChip';
import {useI18n, type I18n} from '../../hooks/useI18n';

const REFUND_TONES: Record<Refund['status'], Tone> = {pending: 'warning', succeeded: 'positive', failed: 'negative'};

interface HistoryEntry {
    timestamp: string;
    text: string;
    author?: string;
    refundStatus?: Refund['status'];
}

function listHistoryEntries(booking: BookingDetail, {translate, formatDate, formatPrice}: I18n): HistoryEntry[] {
    const statusEntries = (['createdAt', 'paidAt', 'startedAt'] as const).flatMap(field => {
        const timestamp = booking[field];
        return timestamp ? [{timestamp, text: translate(`bookings.history.${field}`)}] : [];
    });
    const dateChangeEntries = booking.dateChanges.map(change => ({
        timestamp: change.createdAt,
        text: translate('bookings.history.dateChange', {
            previousDate: formatDate(change.previousDate),
            newDate: formatDate(change.newDate),
        }),
        author: change.changedBy,
    }));
    const refundEntries = booking.refunds.map(refund => ({
        timestamp: refund.createdAt,
        text: translate('bookings.history.refund', {amount: formatPrice(refund.amountCents)}),
        author: refund.requestedBy ?? translate('bookings.history.automatic'),
        refundStatus: refund.status,
    }));
    return orderBy([...statusEntries, ...dateChangeEntries, ...refundEntries], ['timestamp'], ['asc']);
}

export function BookingHistory({booking}: {booking: BookingDetail}): ReactElement {
    const i18n = useI18n();
    return (
        <Stack divider={<Divider />}>
            {listHistoryEntries(booking, i18n).map(({timestamp, text, author, refundStatus}, index) => (
                <Stack key={index} direction="row" spacing={1} sx={{alignItems: 'center'}}>
                    <ListItemText
                        primary={text}
                        secondary={[i18n.formatTimestamp(timestamp), author].filter(Boolean).join(' · ')}
                    />
                    {refundStatus && (
                        <StatusChip
                            tone={REFUND_TONES[refundStatus]}
                            label={i18n.translate(`bookings.refund.statuses.${refundStatus}`)}
                        />
                    )}
                </Stack>
            ))}
        </Stack>
    );
}
