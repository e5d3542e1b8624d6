import {addDays, BOOKING_HORIZON_DAYS, getLocalDate, isDateBookable, type Availability} from '@miette/domain';
import {In, type EntityManager} from 'typeorm';
import {AvailabilityEntity, type TourRecord} from '../../entities';
import {listScheduledStops} from './stopQueries';

/** `dates` is in ascending order. */
async function checkDates(
    manager: EntityManager,
    tour: TourRecord,
    dates: string[],
    now: Date,
): Promise<Availability[]> {
    // A closure on the day before removes a range that would have run past midnight.
    const stops = await listScheduledStops(manager, tour.id, addDays(dates[0], -1));
    const foodStops = stops.filter(stop => stop.type === 'food');
    const closedDays = await manager.findBy(AvailabilityEntity, {tourId: tour.id, date: In(dates), bookable: false});
    const closedDates = new Set(closedDays.map(day => day.date));
    return dates.map(date => ({date, bookable: !closedDates.has(date) && isDateBookable(tour, foodStops, date, now)}));
}

/** Returns every date from today to the booking horizon. */
export function listAvailability(manager: EntityManager, tour: TourRecord, now: Date): Promise<Availability[]> {
    const today = getLocalDate(now, tour.timezone);
    const dates = Array.from({length: BOOKING_HORIZON_DAYS + 1}, (_, dayCount) => addDays(today, dayCount));
    return checkDates(manager, tour, dates, now);
}

export async function isDateAvailable(
    manager: EntityManager,
    tour: TourRecord,
    date: string,
    now: Date,
): Promise<boolean> {
    const [{bookable}] = await checkDates(manager, tour, [date], now);
    return bookable;
}
