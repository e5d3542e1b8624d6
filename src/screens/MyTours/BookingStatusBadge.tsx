import type {BookingStatus} from '@miette/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Badge} from '../../components/Badge';
import type {Tone} from '../../styles/theme';

const STATUS_TONES: Record<BookingStatus, Tone> = {
    pending_payment: 'error',
    confirmed: 'success',
    started: 'warning',
    completed: 'success',
    expired: 'neutral',
    cancelled: 'neutral',
};

export function BookingStatusBadge({status}: {status: BookingStatus}): ReactElement {
    return <Badge label={useTranslation().t(`myTours.statuses.${status}`)} tone={STATUS_TONES[status]} />;
}
