import type {Tour} from '../schemas/tour';
import {calculateClosesAt, type TourHours} from './bookingStatus';
import {isOpenBetween, type OpeningSchedule} from './openingHours';
import {addDays, getLocalDate, getLocalTime, MS_PER_MINUTE} from './time';

export const BOOKING_HORIZON_DAYS = 180;

type TourSchedule = TourHours & Pick<Tour, 'durationMin'>;

/** Whether at least `durationMin` remains before the tour closes on `date`. */
export function hasTimeToFinish(tour: TourSchedule, date: string, now: Date): boolean {
    return calculateClosesAt(tour, date).getTime() - now.getTime() >= tour.durationMin * MS_PER_MINUTE;
}

/** Whether a `date` that the operator has open can be booked at `now`. */
export function isDateBookable(tour: TourSchedule, foodStops: OpeningSchedule[], date: string, now: Date): boolean {
    const today = getLocalDate(now, tour.timezone);
    if (date < today || date > addDays(today, BOOKING_HORIZON_DAYS)) {
        return false;
    }
    if (date === today && !hasTimeToFinish(tour, date, now)) {
        return false;
    }
    const nowTime = getLocalTime(now, tour.timezone);
    const startTime = date === today && nowTime > tour.openTime ? nowTime : tour.openTime;
    return foodStops.every(stop => isOpenBetween(stop, date, startTime, tour.closeTime));
}
