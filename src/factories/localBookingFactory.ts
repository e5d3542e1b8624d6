import {
    areAllStopsDone,
    isWithinTourWindow,
    type Booking,
    type BookingStatus,
    type ReviewRequest,
} from '@miette/domain';
import type {BookingProgress} from '../entities/BookingProgress';
import type {LocalBooking} from '../entities/LocalBooking';
import type {StoredContent} from '../entities/StoredContent';
import type {StoredStopProgress} from '../entities/StoredStopProgress';
import type {Submission} from '../entities/Submission';

export interface BookingRows {
    storedContent: StoredContent | undefined;
    bookingProgress: BookingProgress | undefined;
    stopProgress: StoredStopProgress[];
    submissions: Submission[];
}

function deriveStatus(serverStatus: BookingStatus, isStarted: boolean, isFinished: boolean): BookingStatus {
    if (!isStarted || serverStatus === 'cancelled') {
        return serverStatus;
    }
    if (isFinished) {
        return 'completed';
    }
    return serverStatus === 'confirmed' ? 'started' : serverStatus;
}

function findReview(submissions: Submission[]): ReviewRequest | null {
    return submissions.flatMap(({payload}) => (payload.type === 'review' ? [payload.request] : []))[0] ?? null;
}

export function createLocalBooking(booking: Booking, rows: BookingRows): LocalBooking {
    const {storedContent, bookingProgress, stopProgress, submissions} = rows;
    // An event outside the window belongs to a date from which the operator has since moved the booking.
    const keepIfInWindow = (timestamp: string | null = null): string | null =>
        timestamp !== null && isWithinTourWindow(booking, booking.tour, timestamp) ? timestamp : null;

    const startedAt = booking.startedAt ?? keepIfInWindow(bookingProgress?.startedAt);
    const isFinished = areAllStopsDone(
        storedContent?.content.stops ?? [],
        new Set(stopProgress.map(row => row.stopId)),
    );
    return {
        ...booking,
        status: deriveStatus(booking.status, startedAt !== null, isFinished),
        startedAt,
        lastStopOpenedAt: booking.lastStopOpenedAt ?? keepIfInWindow(bookingProgress?.lastStopOpenedAt),
        content: storedContent?.content ?? null,
        fileState: storedContent?.fileState ?? 'missing',
        progress: stopProgress,
        syncState: [bookingProgress, ...stopProgress].some(row => row?.syncState === 'local') ? 'local' : 'synced',
        unsentReview: findReview(submissions.filter(({isRefused}) => !isRefused)),
        refusedReview: findReview(submissions.filter(({isRefused}) => isRefused)),
    };
}
