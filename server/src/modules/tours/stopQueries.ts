import {In, IsNull, MoreThanOrEqual, type EntityManager} from 'typeorm';
import {ShopClosureEntity, StopEntity, type StopRecord} from '../../entities';

export type ScheduledStop = StopRecord & {closedDates: string[]};

/** Returns the stops that are not archived, in tour order. */
export async function listActiveStops(manager: EntityManager, tourId: string): Promise<StopRecord[]> {
    const stops = await manager.findBy(StopEntity, {tourId, archivedAt: IsNull()});
    // ORDER BY would copy the JSON columns into MySQL's 256 kB sort buffer, which long texts can overflow.
    return stops.sort((first, second) => first.order - second.order);
}

/** Returns the active stops, each with its shop's closures from `fromDate` on. */
export async function listScheduledStops(
    manager: EntityManager,
    tourId: string,
    fromDate: string,
): Promise<ScheduledStop[]> {
    const stops = await listActiveStops(manager, tourId);
    const closures = await manager.find(ShopClosureEntity, {
        where: {shopId: In(stops.flatMap(stop => stop.shopId ?? [])), date: MoreThanOrEqual(fromDate)},
        order: {date: 'ASC'},
    });
    return stops.map(stop => ({
        ...stop,
        closedDates: closures.filter(closure => closure.shopId === stop.shopId).map(closure => closure.date),
    }));
}

export function listAudioIds(stop: Pick<StopRecord, 'audioIds'>): string[] {
    return Object.values(stop.audioIds).filter(id => id !== null);
}
