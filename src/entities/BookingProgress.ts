import {EntitySchema} from 'typeorm';
import type {SyncState} from './StoredStopProgress';

/** The events of a booking that belong to no stop. They sync like stop progress. */
export interface BookingProgress {
    bookingId: string;
    userId: string;
    startedAt: string | null;
    lastStopOpenedAt: string | null;
    syncState: SyncState;
}

export const BookingProgressEntity = new EntitySchema<BookingProgress>({
    name: 'booking_progress',
    columns: {
        bookingId: {type: 'text', primary: true},
        userId: {type: 'text'},
        startedAt: {type: 'text', nullable: true},
        lastStopOpenedAt: {type: 'text', nullable: true},
        syncState: {type: 'text'},
    },
});
