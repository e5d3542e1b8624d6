import type {BookingStatus} from '@miette/domain';
import type {ReactElement} from 'react';
import {StatusChip, type Tone} from '../../components/StatusChip';
import {useI18n} from '../../hooks/useI18n';

const STATUS_TONES: Record<BookingStatus, Tone> = {
    pending_payment: 'warning',
    confirmed: 'positive',
    started: 'positive',
    completed: 'neutral',
    expired: 'neutral',
    cancelled: 'negative',
};

export function BookingStatusChip({status}: {status: BookingStatus}): ReactElement {
    const {translate} = useI18n();
    return <StatusChip tone={STATUS_TONES[status]} label={translate(`bookings.statuses.${status}`)} />;
}
