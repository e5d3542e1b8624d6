import {addDays, BOOKING_HORIZON_DAYS, getWeekday, isOpenBetween} from '@miette/domain';
import {listDates} from '@miette/domain/operator';
import {groupBy, uniq} from 'es-toolkit';
import {IsNull, MoreThanOrEqual, type EntityManager} from 'typeorm';
import {
    AvailabilityEntity,
    ShopClosureEntity,
    StopEntity,
    TourEntity,
    type StopRecord,
    type TourRecord,
} from '../../../entities';
import {listAttendance, type TourAttendance} from '../attendance';

function isClosedByWeeklyHours(tour: TourRecord, foodStops: StopRecord[], date: string): boolean {
    return foodStops.some(
        ({weeklyHours}) => !isOpenBetween({weeklyHours, closedDates: []}, date, tour.openTime, tour.closeTime),
    );
}

/**
 * Returns the days from `fromDate` on that still have unstarted bookings although the tour is closed, or one of its
 * shops is, by a dated closure or by its weekly hours. Only the bookings of closed days are read.
 */
export async function listBookedClosedDays(manager: EntityManager, fromDate: string): Promise<TourAttendance[]> {
    const tours = await manager.find(TourEntity, {select: {id: true, openTime: true, closeTime: true}});
    const tourClosures = await manager.findBy(AvailabilityEntity, {date: MoreThanOrEqual(fromDate), bookable: false});
    const shopClosures = await manager.findBy(ShopClosureEntity, {date: MoreThanOrEqual(fromDate)});
    const foodStops = await manager.find(StopEntity, {
        select: {id: true, tourId: true, shopId: true, weeklyHours: true},
        where: {type: 'food', archivedAt: IsNull()},
    });
    const dates = listDates({startDate: fromDate, endDate: addDays(fromDate, BOOKING_HORIZON_DAYS)});
    const datesByWeekday = Object.values(groupBy(dates, getWeekday));

    const bookedDays: TourAttendance[] = [];
    for (const tour of tours) {
        const stops = foodStops.filter(stop => stop.tourId === tour.id);
        const closures = [
            ...tourClosures.filter(closure => closure.tourId === tour.id),
            ...shopClosures.filter(closure => stops.some(stop => stop.shopId === closure.shopId)),
        ];
        const closedDates = uniq([
            ...closures.map(closure => closure.date),
            ...datesByWeekday.filter(([firstDate]) => isClosedByWeeklyHours(tour, stops, firstDate)).flat(),
        ]);
        if (closedDates.length > 0) {
            bookedDays.push(
                ...(await listAttendance(manager, {dates: closedDates, tourIds: [tour.id], statuses: ['confirmed']})),
            );
        }
    }
    return bookedDays;
}
