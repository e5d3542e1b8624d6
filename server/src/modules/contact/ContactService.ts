import type {ContactRequest} from '@miette/domain';
import type {DataSource} from 'typeorm';
import {v7 as createUuid} from 'uuid';
import {ApiError} from '../../ApiError';
import type {Clock} from '../../Clock';
import {insertIfAbsent} from '../../database/queries';
import {ContactMessageEntity} from '../../entities';
import {getOwnBooking} from '../bookings/bookingQueries';

export class ContactService {
    constructor(
        private readonly dataSource: DataSource,
        private readonly clock: Clock,
    ) {}

    /** A retry with the same `idempotencyKey` stores no second message. */
    async storeMessage(userId: string, request: ContactRequest, idempotencyKey: string | null): Promise<void> {
        const {manager} = this.dataSource;
        if (request.bookingId !== null) {
            await getOwnBooking(manager, {id: request.bookingId, userId});
        }
        const isInserted = await insertIfAbsent(manager, ContactMessageEntity, {
            ...request,
            id: createUuid(),
            userId,
            idempotencyKey,
            status: 'open',
            createdAt: this.clock.getNow(),
        });
        if (!isInserted && idempotencyKey !== null) {
            const {subject, body} = await manager.findOneByOrFail(ContactMessageEntity, {userId, idempotencyKey});
            if (subject !== request.subject || body !== request.body) {
                throw new ApiError('idempotency_key_reused', 'Idempotency-Key was already used for another message');
            }
        }
    }
}
