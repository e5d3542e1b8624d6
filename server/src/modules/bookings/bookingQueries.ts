import {canAccessContent} from '@miette/domain';
import type {EntityManager} from 'typeorm';
import {ApiError, requireRecord} from '../../ApiError';
import {FOR_UPDATE} from '../../database/queries';
import {BookingEntity, type BookingRecord} from '../../entities';

/** A booking's id with its owner. Another user's booking is indistinguishable from one that does not exist. */
export interface OwnBookingKey {
    id: string;
    userId: string;
}

export async function getOwnBooking(manager: EntityManager, key: OwnBookingKey): Promise<BookingRecord> {
    return requireRecord(await manager.findOneBy(BookingEntity, key), `booking ${key.id}`);
}

/** Every change of a booking's status, progress or refunds holds this lock until its transaction ends. */
export async function lockBooking(manager: EntityManager, key: OwnBookingKey | {id: string}): Promise<BookingRecord> {
    return requireRecord(await manager.findOne(BookingEntity, {where: key, lock: FOR_UPDATE}), `booking ${key.id}`);
}

export function requireContentAccess(booking: BookingRecord): void {
    if (!canAccessContent(booking)) {
        throw new ApiError('booking_not_paid', `booking ${booking.id} has the status ${booking.status}`);
    }
}

/** Unlike `requireContentAccess`, admits a booking that was cancelled after its payment. */
export function requirePayment(booking: BookingRecord): void {
    if (booking.paidAt === null) {
        throw new ApiError('booking_not_paid', `booking ${booking.id} was never paid`);
    }
}
