import {getBookingSection, isWithinTourWindow, type Booking, type Page} from '@miette/domain';
import type {DataSource} from 'typeorm';
import {ApiError} from '../../ApiError';
import type {Clock} from '../../Clock';
import {findPage} from '../../database/paging';
import {runTransaction} from '../../database/queries';
import {BookingEntity, TourEntity} from '../../entities';
import type {PaymentService} from '../payments/PaymentService';
import {getOwnBooking, lockBooking, requireContentAccess, type OwnBookingKey} from './bookingQueries';
import {loadBookingResponse, loadBookingResponses} from './bookingResponses';

/** Reads and starts a customer's own bookings. */
export class BookingService {
    constructor(
        private readonly dataSource: DataSource,
        private readonly clock: Clock,
        private readonly payments: PaymentService,
    ) {}

    async listBookings(userId: string, cursor: string | undefined): Promise<Page<Booking>> {
        const query = this.dataSource
            .createQueryBuilder(BookingEntity, 'booking')
            .where({userId})
            .andWhere("(booking.status <> 'cancelled' OR booking.paidAt IS NOT NULL)");
        const {items, nextCursor} = await findPage(query, 'closesAt', cursor);
        const bookings = await Promise.all(items.map(booking => this.payments.refreshBooking(booking)));
        const now = this.clock.getNow();
        // The refresh may just have cancelled an unpaid booking.
        const visibleBookings = bookings.filter(booking => getBookingSection(booking, now) !== null);
        return {items: await loadBookingResponses(this.dataSource.manager, visibleBookings, now), nextCursor};
    }

    async getBooking(key: OwnBookingKey): Promise<Booking> {
        const {manager} = this.dataSource;
        const booking = await this.payments.refreshBooking(await getOwnBooking(manager, key));
        return loadBookingResponse(manager, booking, this.clock.getNow());
    }

    /** Starting a booking again within its window changes nothing. */
    startBooking(key: OwnBookingKey): Promise<Booking> {
        return runTransaction(this.dataSource, async manager => {
            const booking = await lockBooking(manager, key);
            requireContentAccess(booking);
            const tour = await manager.findOneByOrFail(TourEntity, {id: booking.tourId});
            const now = this.clock.getNow();
            if (!isWithinTourWindow(booking, tour, now)) {
                throw new ApiError(
                    'outside_start_window',
                    `booking can start on ${booking.date} from ${tour.openTime} to ${tour.closeTime} ${tour.timezone}`,
                );
            }
            if (booking.status !== 'confirmed') {
                return loadBookingResponse(manager, booking, now);
            }
            const changes = {status: 'started', startedAt: now} as const;
            await manager.update(BookingEntity, booking.id, changes);
            return loadBookingResponse(manager, {...booking, ...changes}, now);
        });
    }
}
