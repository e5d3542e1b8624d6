import type {ListPage, ListQuery} from '@miette/domain/operator';
import {keyBy, uniq} from 'es-toolkit';
import {In, type EntityManager, type FindManyOptions, type ObjectLiteral, type Repository} from 'typeorm';
import {BookingEntity} from '../../entities';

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

export async function addBookingReferences<Row extends {bookingId: string}>(
    manager: EntityManager,
    rows: Row[],
): Promise<(Row & {bookingReference: string})[]> {
    const bookings = await manager.find(BookingEntity, {
        select: {id: true, bookingReference: true},
        where: {id: In(rows.map(row => row.bookingId))},
    });
    const bookingsById = keyBy(bookings, booking => booking.id);
    return rows.map(row => ({...row, bookingReference: bookingsById[row.bookingId].bookingReference}));
}
