import {canAccessContent, type Booking} from '@miette/domain';
import {replaceEqualDeep} from '@tanstack/react-query';
import {Mutex} from 'async-mutex';
import {In, type EntityManager} from 'typeorm';
import {createStore} from 'zustand/vanilla';
import {BookingProgressEntity} from '../entities/BookingProgress';
import type {LocalBooking} from '../entities/LocalBooking';
import {StoredBookingEntity} from '../entities/StoredBooking';
import {StoredContentEntity} from '../entities/StoredContent';
import {StoredStopProgressEntity} from '../entities/StoredStopProgress';
import {SubmissionEntity} from '../entities/Submission';
import {createLocalBooking} from '../factories/localBookingFactory';
import {AppError} from '../utils/AppError';
import type {Database} from './Database';
import type {SessionStore} from './SessionStore';

type BookingsById = Record<string, LocalBooking>;

export interface BookingStoreState {
    isLoaded: boolean;
    bookingsById: BookingsById;
}

/** Reads the user's bookings with `bookingIds`, or all of them. */
async function readBookings(manager: EntityManager, userId: string, bookingIds?: string[]): Promise<BookingsById> {
    const where = bookingIds ? {userId, bookingId: In(bookingIds)} : {userId};
    const storedBookings = await manager.findBy(StoredBookingEntity, where);
    const storedContents = await manager.findBy(StoredContentEntity, where);
    const bookingProgress = await manager.findBy(BookingProgressEntity, where);
    const stopProgress = await manager.findBy(StoredStopProgressEntity, where);
    const submissions = await manager.findBy(SubmissionEntity, where);

    const bookingsById: BookingsById = {};
    for (const {booking} of storedBookings) {
        const belongsToBooking = (row: {bookingId: string | null}): boolean => row.bookingId === booking.id;
        bookingsById[booking.id] = createLocalBooking(booking, {
            storedContent: storedContents.find(belongsToBooking),
            bookingProgress: bookingProgress.find(belongsToBooking),
            stopProgress: stopProgress.filter(belongsToBooking),
            submissions: submissions.filter(belongsToBooking),
        });
    }
    return bookingsById;
}

export async function writeBooking(manager: EntityManager, booking: Booking): Promise<void> {
    const key = {bookingId: booking.id};
    const previous = (await manager.findOneBy(StoredBookingEntity, key))?.booking;
    // Responses can arrive out of order, and no payment, cancellation or review is ever undone.
    if ((previous?.paidAt && !booking.paidAt) || (previous?.status === 'cancelled' && booking.status !== 'cancelled')) {
        return;
    }
    const review = booking.review ?? previous?.review ?? null;
    await manager.save(StoredBookingEntity, {...key, userId: booking.userId, booking: {...booking, review}});
    if (!canAccessContent(booking)) {
        await manager.delete(StoredContentEntity, key);
    }
}

/** Holds the signed-in user's bookings in memory, exactly as SQLite last committed them. */
export class BookingStore {
    readonly state = createStore<BookingStoreState>(() => ({isLoaded: false, bookingsById: {}}));
    /** Lets concurrent callers share one read of every booking. */
    private readonly loadMutex = new Mutex();

    constructor(
        private readonly database: Database,
        private readonly session: SessionStore,
    ) {}

    listBookings(): LocalBooking[] {
        return Object.values(this.state.getState().bookingsById);
    }

    getBooking(bookingId: string): LocalBooking {
        const booking = this.state.getState().bookingsById[bookingId];
        if (!booking) {
            throw new AppError('not_found', `Booking ${bookingId} is not stored for the signed-in user`);
        }
        return booking;
    }

    unloadBookings(): void {
        this.state.setState(this.state.getInitialState());
    }

    loadBookings(): Promise<void> {
        return this.loadMutex.runExclusive(async () => {
            const userId = this.session.getUserId();
            if (userId !== null && !this.state.getState().isLoaded) {
                const bookingsById = await this.database.runTransaction(manager => readBookings(manager, userId));
                this.session.assertSignedIn(userId);
                this.state.setState({isLoaded: true, bookingsById});
            }
        });
    }

    /** Runs `writeRows` in a transaction and, once it has committed, publishes the bookings with `bookingIds`. */
    async updateBookings(
        userId: string,
        bookingIds: string[],
        writeRows: (manager: EntityManager) => Promise<unknown>,
    ): Promise<void> {
        const updatedBookings = await this.database.runTransaction(async manager => {
            // A write that was queued before sign-out must not put that user's data back on the phone.
            this.session.assertSignedIn(userId);
            await writeRows(manager);
            return readBookings(manager, userId, bookingIds);
        });
        this.session.assertSignedIn(userId);
        // Unchanged parts keep their identity, so a redemption does not make the map reload its route.
        this.state.setState(({bookingsById}) => ({
            bookingsById: replaceEqualDeep(bookingsById, {...bookingsById, ...updatedBookings}),
        }));
    }

    saveBookings(userId: string, bookings: Booking[]): Promise<void> {
        const bookingIds = bookings.map(booking => booking.id);
        return this.updateBookings(userId, bookingIds, async manager => {
            for (const booking of bookings) {
                await writeBooking(manager, booking);
            }
        });
    }

    saveBooking(booking: Booking): Promise<void> {
        return this.saveBookings(booking.userId, [booking]);
    }
}
