import type {Booking, ReviewRequest, TourContent} from '@miette/domain';
import type {FileState} from './StoredContent';
import type {StoredStopProgress, SyncState} from './StoredStopProgress';

/**
 * A booking with everything that the phone knows about it. `status`, `startedAt` and `lastStopOpenedAt` include
 * progress that is not yet synced; `getBookingStatus` adds expiry.
 */
export interface LocalBooking extends Booking {
    content: TourContent | null;
    fileState: FileState;
    progress: StoredStopProgress[];
    syncState: SyncState;
    unsentReview: ReviewRequest | null;
    /** A review written offline that the server did not allow, as after a refund or a date change. */
    refusedReview: ReviewRequest | null;
}
