import type {ListPage, ListQuery} from '@miette/domain/operator';
import {keyBy, uniq} from 'es-toolkit';
import type {FindManyOptions, ObjectLiteral, Repository} from 'typeorm';

/** Reads one row past the page instead of counting. `options.order` must follow an index of a large table. */
export async function findListPage<Row extends ObjectLiteral>(
    repository: Repository<Row>,
    {page, perPage}: ListQuery,
    options: FindManyOptions<Row>,
): Promise<ListPage<Row>> {
    const rows = await repository.find({...options, skip: (page - 1) * perPage, take: perPage + 1});
    return {items: rows.slice(0, perPage), hasNextPage: rows.length > perPage};
}

export function mapListPage<Row, Item>(page: ListPage<Row>, convertRow: (row: Row) => Item): ListPage<Item> {
    return {...page, items: page.items.map(convertRow)};
}

/** Loads the rows that a page refers to with one query, keyed by id. */
export async function loadRowsById<Row extends {id: string}>(
    repository: Repository<Row>,
    ids: string[],
): Promise<Record<string, Row>> {
    const rows = await repository.createQueryBuilder().whereInIds(uniq(ids)).getMany();
    return keyBy(rows, row => row.id);
}
