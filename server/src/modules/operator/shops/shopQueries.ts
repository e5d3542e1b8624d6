import {IsNull, type EntityManager} from 'typeorm';
import {requireRecord} from '../../../ApiError';
import {ShopEntity, StopEntity, type ShopRecord} from '../../../entities';

export async function getShop(manager: EntityManager, id: string): Promise<ShopRecord> {
    return requireRecord(await manager.findOneBy(ShopEntity, {id}), `shop ${id}`);
}

/** Returns the tours that visit the shop now. */
export async function listShopTourIds(manager: EntityManager, shopId: string): Promise<string[]> {
    const stops = await manager.find(StopEntity, {
        select: {id: true, tourId: true},
        where: {shopId, archivedAt: IsNull()},
    });
    return stops.map(stop => stop.tourId);
}
