import type {EntityManager, EntitySchema} from 'typeorm';
import {ApiError, requireRecord} from '../ApiError';
import {FOR_UPDATE} from './queries';

/** Locks a row for an edit. Throws `edit_conflict` when it was saved since the caller read `expectedRevision`. */
export async function lockRevision<Row extends {id: string; revision: number}>(
    manager: EntityManager,
    entity: EntitySchema<Row>,
    id: string,
    expectedRevision: number,
): Promise<Row> {
    const row = requireRecord(
        await manager.createQueryBuilder(entity, 'record').where({id}).setLock(FOR_UPDATE.mode).getOne(),
        `id ${id} in ${entity.options.name}`,
    );
    if (row.revision !== expectedRevision) {
        throw new ApiError('edit_conflict', `revision is ${row.revision}, received ${expectedRevision}`);
    }
    return row;
}
