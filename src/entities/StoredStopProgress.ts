import type {StopProgress} from '@miette/domain';
import {EntitySchema} from 'typeorm';

/** A `local` row exists only on this phone and is the source of truth until the server acknowledges it. */
export type SyncState = 'local' | 'synced';

export interface StoredStopProgress extends StopProgress {
    bookingId: string;
    userId: string;
    syncState: SyncState;
}

export const StoredStopProgressEntity = new EntitySchema<StoredStopProgress>({
    name: 'stop_progress',
    columns: {
        bookingId: {type: 'text', primary: true},
        stopId: {type: 'text', primary: true},
        userId: {type: 'text'},
        state: {type: 'text'},
        completedAt: {type: 'text'},
        redeemedAt: {type: 'text', nullable: true},
        method: {type: 'text', nullable: true},
        quizScore: {type: 'integer', nullable: true},
        syncState: {type: 'text'},
    },
});
