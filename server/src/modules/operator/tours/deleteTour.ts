import type {EntityManager} from 'typeorm';
import {ApiError, requireRecord} from '../../../ApiError';
import {FOR_UPDATE} from '../../../database/queries';
import {BookingEntity, TourEntity} from '../../../entities';

/** Deletes a tour with its stops, route and calendar. A tour that was ever booked stays for accounting. */
export async function deleteTour(manager: EntityManager, id: string): Promise<void> {
    requireRecord(await manager.findOne(TourEntity, {where: {id}, lock: FOR_UPDATE}), `tour ${id}`);
    if (await manager.existsBy(BookingEntity, {tourId: id})) {
        throw new ApiError('tour_in_use', `tour ${id} has bookings`);
    }
    await manager.delete(TourEntity, id);
}
