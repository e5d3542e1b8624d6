import type {EntityManager, EntitySchema, ObjectLiteral} from 'typeorm';
import {MS_PER_HOUR} from '../durations';

const FIRST_RETRY_DELAY_MS = 30_000;
const MAX_RETRY_DELAY_MS = MS_PER_HOUR;

interface RetriedRecord {
    id: string;
    attemptCount: number;
    nextAttemptAt: Date;
}

/**
 * Counts an attempt on `record` and schedules the next one with exponential backoff, before the attempt is made.
 * Returns false when another process claimed this attempt, which happens if a process loses its job's lock mid-run.
 */
export async function claimAttempt<Row extends RetriedRecord>(
    manager: EntityManager,
    entity: EntitySchema<Row>,
    {id, attemptCount}: Row,
    now: Date,
): Promise<boolean> {
    const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** attemptCount, MAX_RETRY_DELAY_MS);
    const {affected} = await manager.update<ObjectLiteral>(
        entity,
        {id, attemptCount},
        {attemptCount: attemptCount + 1, nextAttemptAt: new Date(now.getTime() + delayMs)},
    );
    return affected === 1;
}
