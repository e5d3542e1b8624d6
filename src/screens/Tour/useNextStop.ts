import {canEditProgress, findNextStop, type Stop} from '@miette/domain';
import {useNow} from '../../hooks/useNow';
import type {TourProps} from './TourGuard';

/** Returns null unless the tour is in progress. */
export function useNextStop({booking, content}: TourProps): Stop | null {
    const doneStopIds = new Set(booking.progress.map(row => row.stopId));
    return canEditProgress(booking, useNow()) ? findNextStop(content.stops, doneStopIds) : null;
}
