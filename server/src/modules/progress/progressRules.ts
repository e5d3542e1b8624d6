import {
    areAllStopsDone,
    calculateOpensAt,
    getEpochMs,
    isBookingClosed,
    isWithinTourWindow,
    MS_PER_MINUTE,
    type AnomalyReason,
    type Instant,
    type SyncRequest,
} from '@miette/domain';
import type {BookingRecord, StopProgressRecord, StopRecord, TourRecord} from '../../entities';

/** How far ahead of the server a phone's clock may be without an anomaly. */
const CLOCK_TOLERANCE_MS = 15 * MS_PER_MINUTE;

export type SyncStop = Pick<
    StopRecord,
    'id' | 'type' | 'shopId' | 'firstContentVersion' | 'lastContentVersion' | 'archivedAt'
>;

export interface SyncContext {
    booking: BookingRecord;
    tour: TourRecord;
    /** Includes the archived stops. */
    stops: SyncStop[];
    now: Date;
}

interface RedemptionFacts {
    stop: SyncStop;
    redeemedAt: Date;
    isDuplicate: boolean;
    wasBookingMoved: boolean;
}

function isInFuture(instant: Date, now: Date): boolean {
    return instant.getTime() > now.getTime() + CLOCK_TOLERANCE_MS;
}

/** Whether a phone's `instant` is in the tour's window, and that window has opened by the server's clock. */
export function isValidEventTime({booking, tour, now}: SyncContext, instant: Instant): boolean {
    return isWithinTourWindow(booking, tour, instant) && !isInFuture(calculateOpensAt(tour, booking.date), now);
}

export function findAnomalyReason(
    {booking, tour, now}: SyncContext,
    redemption: RedemptionFacts,
): AnomalyReason | null {
    const {stop, redeemedAt, isDuplicate, wasBookingMoved} = redemption;
    if (isDuplicate) {
        return 'duplicate_redemption';
    }
    if (booking.status === 'cancelled') {
        return 'booking_refunded';
    }
    if (!isWithinTourWindow(booking, tour, redeemedAt)) {
        return wasBookingMoved ? 'booking_moved' : 'outside_window';
    }
    if (isInFuture(redeemedAt, now)) {
        return 'future_timestamp';
    }
    return stop.archivedAt !== null && stop.archivedAt <= redeemedAt ? 'stop_archived' : null;
}

function listStopsOfVersion(stops: SyncStop[], version: number): SyncStop[] {
    return stops.filter(
        stop => stop.firstContentVersion <= version && version <= (stop.lastContentVersion ?? Infinity),
    );
}

/** Whether every stop is done, of the current version of the tour or of an older one that a phone holds. */
function isTourDone({tour, stops}: SyncContext, progress: StopProgressRecord[], phoneVersion?: number): boolean {
    const doneStopIds = new Set(progress.map(row => row.stopId));
    // A done stop that is archived shows which version the customer walked, even if the phone has refreshed since.
    const walkedVersions = stops
        .filter(stop => doneStopIds.has(stop.id))
        .flatMap(stop => stop.lastContentVersion ?? []);
    return [tour.contentVersion, phoneVersion ?? tour.contentVersion, ...walkedVersions].some(version =>
        areAllStopsDone(listStopsOfVersion(stops, version), doneStopIds),
    );
}

function findEarliestInWindow(context: SyncContext, instants: (Instant | null)[]): Date | null {
    const timesMs = instants
        .filter(instant => instant !== null)
        .filter(instant => isValidEventTime(context, instant))
        .map(getEpochMs);
    return timesMs.length > 0 ? new Date(Math.min(...timesMs)) : null;
}

/** Returns the booking's fields after a sync. Every event counts by its own timestamp, never by its arrival. */
export function deriveBookingProgress(
    context: SyncContext,
    request: SyncRequest,
    progress: StopProgressRecord[],
): Pick<BookingRecord, 'status' | 'startedAt' | 'lastStopOpenedAt'> {
    const {booking} = context;
    const lastStopOpenedAt = booking.lastStopOpenedAt ?? findEarliestInWindow(context, [request.lastStopOpenedAt]);
    const startedAt =
        booking.startedAt ??
        findEarliestInWindow(context, [request.startedAt, lastStopOpenedAt, ...progress.map(row => row.completedAt)]);
    if (startedAt === null || (booking.status !== 'confirmed' && booking.status !== 'started')) {
        return {status: booking.status, startedAt, lastStopOpenedAt};
    }
    const progressBeforeClosing = progress.filter(row => !isBookingClosed(booking, row.completedAt));
    const isCompleted = isTourDone(context, progressBeforeClosing, request.contentVersion);
    return {status: isCompleted ? 'completed' : 'started', startedAt, lastStopOpenedAt};
}
