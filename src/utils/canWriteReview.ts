import {canReviewBooking} from '@miette/domain';
import type {LocalBooking} from '../entities/LocalBooking';

/** A booking has one review, and one that is waiting to be sent counts. */
export function canWriteReview(booking: LocalBooking): boolean {
    return canReviewBooking(booking) && booking.review === null && booking.unsentReview === null;
}
