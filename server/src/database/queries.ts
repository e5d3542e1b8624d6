import {QueryFailedError, type EntityManager, type EntitySchema, type ObjectLiteral} from 'typeorm';

/** The `lock` option for `SELECT ... FOR UPDATE`. */
export const FOR_UPDATE = {mode: 'pessimistic_write'} as const;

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
        if (error instanceof QueryFailedError && error.driverError.code === 'ER_DUP_ENTRY') {
            return false;
        }
        throw error;
    }
}
