import {stopProgressSchema, type SyncRequest, type SyncResponse} from '@miette/domain';
import {Mutex} from 'async-mutex';
import type {EntityManager} from 'typeorm';
import {BookingProgressEntity} from '../entities/BookingProgress';
import {StoredContentEntity} from '../entities/StoredContent';
import {StoredStopProgressEntity} from '../entities/StoredStopProgress';
import type {ApiClient} from './ApiClient';
import {writeBooking, type BookingStore} from './BookingStore';
import type {Database} from './Database';

async function readSyncRequest(manager: EntityManager, userId: string, bookingId: string): Promise<SyncRequest> {
    const where = {userId, bookingId, syncState: 'local' as const};
    const bookingProgress = await manager.findOneBy(BookingProgressEntity, where);
    const stopProgress = await manager.findBy(StoredStopProgressEntity, where);
    const storedContent = await manager.findOneBy(StoredContentEntity, {bookingId});
    return {
        bookingId,
        contentVersion: storedContent?.content.contentVersion,
        startedAt: bookingProgress?.startedAt ?? null,
        lastStopOpenedAt: bookingProgress?.lastStopOpenedAt ?? null,
        progress: stopProgress.map(row => stopProgressSchema.parse(row)),
    };
}

/** Replaces the phone's rows with the server's, except those written while `request` was in flight. */
async function adoptServerRows(
    manager: EntityManager,
    request: SyncRequest,
    {booking, progress}: SyncResponse,
): Promise<void> {
    const owner = {bookingId: booking.id, userId: booking.userId};
    const current = await readSyncRequest(manager, booking.userId, booking.id);
    const unsentRows = current.progress.filter(row => !request.progress.some(({stopId}) => stopId === row.stopId));
    const serverRows = progress.filter(row => !unsentRows.some(({stopId}) => stopId === row.stopId));

    await writeBooking(manager, booking);
    await manager.delete(StoredStopProgressEntity, owner);
    await manager.save(StoredStopProgressEntity, [
        ...serverRows.map(row => ({...row, ...owner, syncState: 'synced' as const})),
        ...unsentRows.map(row => ({...row, ...owner, syncState: 'local' as const})),
    ]);
    if (current.startedAt === request.startedAt && current.lastStopOpenedAt === request.lastStopOpenedAt) {
        const {startedAt, lastStopOpenedAt} = booking;
        await manager.save(BookingProgressEntity, {...owner, startedAt, lastStopOpenedAt, syncState: 'synced'});
    }
}

/** Sends a booking's `local` rows to the server and adopts the canonical progress that it returns. */
export class ProgressUploader {
    /** Keeps an older response from overwriting a newer one. */
    private readonly mutex = new Mutex();

    constructor(
        private readonly api: ApiClient,
        private readonly bookingStore: BookingStore,
        private readonly database: Database,
    ) {}

    listUnsyncedBookingIds(userId: string): Promise<string[]> {
        return this.database.runTransaction(async manager => {
            const where = {userId, syncState: 'local' as const};
            const bookingProgress = await manager.findBy(BookingProgressEntity, where);
            const stopProgress = await manager.findBy(StoredStopProgressEntity, where);
            return [...new Set([...bookingProgress, ...stopProgress].map(row => row.bookingId))];
        });
    }

    /** With no `local` rows, this only fetches progress made on another phone. */
    syncBooking(userId: string, bookingId: string): Promise<void> {
        return this.mutex.runExclusive(async () => {
            const request = await this.database.runTransaction(manager => readSyncRequest(manager, userId, bookingId));
            const response = await this.api.syncProgress(request);
            await this.bookingStore.updateBookings(userId, [bookingId], manager =>
                adoptServerRows(manager, request, response),
            );
        });
    }
}
