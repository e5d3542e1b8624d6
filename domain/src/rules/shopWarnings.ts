import type {Stop} from '../schemas/stop';
import type {TourHours} from './bookingStatus';
import {
    findEarlyClosingTime,
    getOpeningState,
    isOpenBetween,
    type OpeningSchedule,
    type OpeningState,
} from './openingHours';
import {getInstant, MS_PER_MINUTE} from './time';

export const CLOSING_SOON_MIN = 30;

export type StopOpeningState = OpeningState | {status: 'closing_soon'; closesAt: Date};

export type EarlyClosing = {status: 'closed_all_day'} | {status: 'closes_early' | 'already_closed'; closeTime: string};

/** Extends `getOpeningState` with `closing_soon`, for the last `CLOSING_SOON_MIN` minutes before any closing. */
export function getStopOpeningState(schedule: OpeningSchedule, timezone: string, now: Date): StopOpeningState {
    const state = getOpeningState(schedule, timezone, now);
    if (state.status === 'open' && state.closesAt.getTime() - now.getTime() <= CLOSING_SOON_MIN * MS_PER_MINUTE) {
        return {status: 'closing_soon', closesAt: state.closesAt};
    }
    return state;
}

export function isShopClosed({status}: StopOpeningState): boolean {
    return status !== 'open' && status !== 'closing_soon' && status !== 'always_open';
}

/** Whether a customer who walks to the stop now may find its shop closed. */
export function needsShopWarning(stop: Pick<Stop, 'type'>, state: StopOpeningState): boolean {
    return stop.type === 'food' && (state.status === 'closing_soon' || isShopClosed(state));
}

/** Returns null unless the stop is a shop that closes before the tour does on `date`. */
export function findEarlyClosing(
    stop: OpeningSchedule & Pick<Stop, 'type'>,
    tour: TourHours,
    date: string,
    now: Date,
): EarlyClosing | null {
    if (stop.type !== 'food') {
        return null;
    }
    if (!isOpenBetween(stop, date, tour.openTime, tour.closeTime)) {
        return {status: 'closed_all_day'};
    }
    const closeTime = findEarlyClosingTime(stop, date, tour.closeTime);
    if (closeTime === null) {
        return null;
    }
    return {status: now < getInstant(date, closeTime, tour.timezone) ? 'closes_early' : 'already_closed', closeTime};
}
