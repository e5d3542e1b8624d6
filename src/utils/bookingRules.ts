import {canReviewBooking, type BookingStatus} from '@miette/domain';
import type {LocalBooking} from '../entities/LocalBooking';

/** A booking has one review, and one that is waiting to be sent counts. */
export function canWriteReview(booking: LocalBooking): boolean {
    return canReviewBooking(booking) && booking.review === null && booking.unsentReview === null;
}

export function isDownloadOffered(status: BookingStatus): boolean {
    return status === 'confirmed' || status === 'started';
}

/** A cancelled booking, and one that expired without being started, have no map to open. */
export function hasBookingAction(booking: LocalBooking, status: BookingStatus): boolean {
    return status !== 'cancelled' && !(status === 'expired' && booking.startedAt === null);
}
