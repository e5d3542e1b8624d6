import {PAGE_SIZE, type Page} from '@miette/domain';
import type {SelectQueryBuilder} from 'typeorm';
import {ApiError} from '../ApiError';

const CURSOR_PATTERN = /^(\d{1,14})_([0-9a-f-]{36})$/;

function parseCursor(cursor: string): {cursorTime: Date; cursorId: string} {
    const match = CURSOR_PATTERN.exec(cursor);
    if (!match) {
        throw new ApiError('invalid_input', 'cursor must be the nextCursor of a previous page');
    }
    return {cursorTime: new Date(Number(match[1])), cursorId: match[2]};
}

/** Returns a page of `query` by descending `timeColumn` and `id`. `query` selects no row whose `timeColumn` is null. */
export async function findPage<Column extends string, Row extends {id: string} & Record<Column, Date | null>>(
    query: SelectQueryBuilder<Row>,
    timeColumn: Column,
    cursor: string | undefined,
): Promise<Page<Row>> {
    const time = `${query.alias}.${timeColumn}`;
    const id = `${query.alias}.id`;
    if (cursor !== undefined) {
        query.andWhere(`(${time} < :cursorTime OR (${time} = :cursorTime AND ${id} < :cursorId))`, parseCursor(cursor));
    }
    const rows = await query
        .orderBy({[time]: 'DESC', [id]: 'DESC'})
        .limit(PAGE_SIZE + 1)
        .getMany();
    const items = rows.slice(0, PAGE_SIZE);
    const lastItem = items[PAGE_SIZE - 1];
    return {items, nextCursor: rows.length > PAGE_SIZE ? `${Number(lastItem[timeColumn])}_${lastItem.id}` : null};
}
