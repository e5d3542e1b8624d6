import {QueryFailedError, type DataSource, type EntityManager, type EntitySchema, type ObjectLiteral} from 'typeorm';

/** The `lock` option for `SELECT ... FOR UPDATE`. */
export const FOR_UPDATE = {mode: 'pessimistic_write'} as const;

const MAX_TRANSACTION_ATTEMPT_COUNT = 5;

function hasErrorCode(error: unknown, code: string): boolean {
    return error instanceof QueryFailedError && error.driverError.code === code;
}

/**
 * Runs `runQueries` in a transaction, and again when MySQL rolls it back to break a deadlock: foreign keys lock their
 * parent rows implicitly, so no single lock order covers every transaction. `runQueries` must have no other effect.
 */
export async function runTransaction<Result>(
    dataSource: DataSource,
    runQueries: (manager: EntityManager) => Promise<Result>,
): Promise<Result> {
    for (let attemptCount = 1; ; attemptCount++) {
        try {
            return await dataSource.transaction(runQueries);
        } catch (error) {
            if (!hasErrorCode(error, 'ER_LOCK_DEADLOCK') || attemptCount === MAX_TRANSACTION_ATTEMPT_COUNT) {
                throw error;
            }
        }
    }
}

/** Reads a row and blocks its writers until the transaction ends. */
export async function findWithSharedLock<Row extends {id: string}>(
    manager: EntityManager,
    entity: EntitySchema<Row>,
    id: string,
): Promise<Row | null> {
    // TypeORM's `pessimistic_read` emits FOR SHARE, which MariaDB rejects.
    await manager.query('SELECT id FROM ?? WHERE id = ? LOCK IN SHARE MODE', [entity.options.name, id]);
    return manager.createQueryBuilder(entity, 'record').where({id}).getOne();
}

/** Inserts `record` and returns true, or returns false when it duplicates a unique key. */
export async function insertIfAbsent<Row extends ObjectLiteral>(
    manager: EntityManager,
    entity: EntitySchema<Row>,
    record: Row,
): Promise<boolean> {
    try {
        await manager.insert<ObjectLiteral>(entity, record);
        return true;
    } catch (error) {
        if (hasErrorCode(error, 'ER_DUP_ENTRY')) {
            return false;
        }
        throw error;
    }
}
