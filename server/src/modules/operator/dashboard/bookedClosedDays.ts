import {uniq} from 'es-toolkit';
import {In, IsNull, MoreThanOrEqual, type EntityManager} from 'typeorm';
import {AvailabilityEntity, ShopClosureEntity, StopEntity} from '../../../entities';
import {listAttendance, type TourAttendance} from '../attendance';

/** Returns the days from `fromDate` on that still have unstarted bookings although the tour or one of its shops is closed. */
export async function listBookedClosedDays(manager: EntityManager, fromDate: string): Promise<TourAttendance[]> {
    const tourClosures = await manager.findBy(AvailabilityEntity, {date: MoreThanOrEqual(fromDate), bookable: false});
    const shopClosures = await manager.findBy(ShopClosureEntity, {date: MoreThanOrEqual(fromDate)});
    const stops = await manager.find(StopEntity, {
        select: {id: true, tourId: true, shopId: true},
        where: {shopId: In(uniq(shopClosures.map(closure => closure.shopId))), archivedAt: IsNull()},
    });
    const closedDays = [
        ...tourClosures,
        ...shopClosures.flatMap(({shopId, date}) =>
            stops.filter(stop => stop.shopId === shopId).map(({tourId}) => ({tourId, date})),
        ),
    ];
    const attendance = await listAttendance(manager, {
        dates: uniq(closedDays.map(day => day.date)),
        tourIds: uniq(closedDays.map(day => day.tourId)),
        statuses: ['confirmed'],
    });
    return attendance.filter(({tourId, date}) => closedDays.some(day => day.tourId === tourId && day.date === date));
}
