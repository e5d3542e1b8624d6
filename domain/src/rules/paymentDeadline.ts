import {PAYMENT_TIMEOUT_MIN} from './bookingStatus';
import {getEpochMs, MS_PER_MINUTE, type Instant} from './time';

/** Returns the instant from which a booking that is still unpaid is cancelled. */
export function calculatePaymentDeadline(createdAt: Instant): Date {
    return new Date(getEpochMs(createdAt) + PAYMENT_TIMEOUT_MIN * MS_PER_MINUTE);
}
