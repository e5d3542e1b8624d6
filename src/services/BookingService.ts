import type {LocalBooking} from '../entities/LocalBooking';
import type {ApiClient} from './ApiClient';
import type {BookingStore} from './BookingStore';
import type {SessionStore} from './SessionStore';

/** Fetches bookings from the server into the `BookingStore`. */
export class BookingService {
    constructor(
        private readonly api: ApiClient,
        private readonly bookingStore: BookingStore,
        private readonly session: SessionStore,
    ) {}

    async fetchBooking(bookingId: string): Promise<LocalBooking> {
        await this.bookingStore.saveBooking(await this.api.getBooking(bookingId));
        return this.bookingStore.getBooking(bookingId);
    }

    /** Returns the cursor of the next page, or null after the last. */
    async fetchPage(cursor: string | null): Promise<string | null> {
        const userId = this.session.requireUserId();
        const {items, nextCursor} = await this.api.listBookings(cursor);
        await this.bookingStore.saveBookings(userId, items);
        return nextCursor;
    }

    /** Fetches the first page and returns the cursor of the next. */
    async refreshBookings(): Promise<string | null> {
        const nextCursor = await this.fetchPage(null);
        // The list omits a booking cancelled before payment, so its stored copy would stay pending.
        for (const booking of this.bookingStore.listBookings().filter(({status}) => status === 'pending_payment')) {
            await this.fetchBooking(booking.id);
        }
        return nextCursor;
    }
}
