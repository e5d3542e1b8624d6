import {getBookingStatus} from '@miette/domain';
import type {BookingDetail, BookingListQuery, BookingStop, BookingSummary, ListPage} from '@miette/domain/operator';
import {sortBy} from 'es-toolkit';
import {In, type DataSource, type FindOptionsWhere} from 'typeorm';
import {requireRecord} from '../../../ApiError';
import type {Clock} from '../../../Clock';
import {
    BookingChangeEntity,
    BookingEntity,
    RefundEntity,
    StopEntity,
    StopProgressEntity,
    TourEntity,
    UserEntity,
    type BookingRecord,
} from '../../../entities';
import {findListPage, loadRowsById} from '../listQueries';
import {listShopTourIds} from '../shops/shopQueries';
import {serializeCreatedAt} from '../timestamps';
import {isBookingMovable} from './DateChangeService';

/** Reads any customer's bookings for the back office. */
export class BookingFinder {
    constructor(
        private readonly dataSource: DataSource,
        private readonly clock: Clock,
    ) {}

    /** Newest first. */
    async listBookings(query: BookingListQuery): Promise<ListPage<BookingSummary>> {
        const {search, date, tourId, shopId} = query;
        const where: FindOptionsWhere<BookingRecord> = {
            ...(search && (await this.createSearchFilter(search))),
            ...(date && {date}),
            ...(shopId && {tourId: In(await listShopTourIds(this.dataSource.manager, shopId))}),
            ...(tourId && {tourId}),
        };
        // Ids increase with time. No index gives a search that order, and MySQL might scan the primary key for it.
        const order = search ? ({createdAt: 'DESC', id: 'DESC'} as const) : ({id: 'DESC'} as const);
        const page = await findListPage(this.dataSource.getRepository(BookingEntity), query, {where, order});
        return {...page, items: await this.loadSummaries(page.items)};
    }

    async getBooking(bookingId: string): Promise<BookingDetail> {
        const {manager} = this.dataSource;
        const booking = requireRecord(await manager.findOneBy(BookingEntity, {id: bookingId}), `booking ${bookingId}`);
        const [summary] = await this.loadSummaries([booking]);
        const refunds = await manager.find(RefundEntity, {where: {bookingId}, order: {id: 'ASC'}});
        const dateChanges = await manager.find(BookingChangeEntity, {where: {bookingId}, order: {id: 'ASC'}});
        return {
            ...summary,
            paymentRef: booking.paymentRef,
            startedAt: booking.startedAt?.toISOString() ?? null,
            stops: await this.listBookingStops(booking),
            refunds: refunds.map(serializeCreatedAt),
            dateChanges: dateChanges.map(serializeCreatedAt),
        };
    }

    /** Matches whole values only, because each has a unique index. */
    private async createSearchFilter(search: string): Promise<FindOptionsWhere<BookingRecord>> {
        if (!search.includes('@')) {
            return {bookingReference: search.replace(/[\s#-]/g, '').toUpperCase()};
        }
        const users = await this.dataSource.manager.findBy(UserEntity, {email: search.toLowerCase()});
        return {userId: In(users.map(user => user.id))};
    }

    private async loadSummaries(bookings: BookingRecord[]): Promise<BookingSummary[]> {
        const tourIds = bookings.map(booking => booking.tourId);
        const userIds = bookings.flatMap(booking => booking.userId ?? []);
        const tours = await loadRowsById(this.dataSource.getRepository(TourEntity), tourIds);
        const users = await loadRowsById(this.dataSource.getRepository(UserEntity), userIds);
        return bookings.map(booking => ({
            ...serializeCreatedAt(booking),
            paidAt: booking.paidAt?.toISOString() ?? null,
            status: getBookingStatus(booking, this.clock.getNow()),
            isMovable: isBookingMovable(booking),
            tourTitle: tours[booking.tourId].title,
            email: booking.userId && users[booking.userId].email,
        }));
    }

    private async listBookingStops({id: bookingId, tourId}: BookingRecord): Promise<BookingStop[]> {
        const {manager} = this.dataSource;
        const progressRows = await manager.findBy(StopProgressEntity, {bookingId});
        const stops = await manager.find(StopEntity, {
            select: {id: true, order: true, type: true, name: true, archivedAt: true},
            where: {tourId},
        });
        return sortBy(stops, ['order'])
            .map(stop => {
                const row = progressRows.find(({stopId}) => stopId === stop.id);
                return {...stop, progress: row ? {...row, completedAt: row.completedAt.toISOString()} : null};
            })
            .filter(stop => stop.archivedAt === null || stop.progress !== null);
    }
}
