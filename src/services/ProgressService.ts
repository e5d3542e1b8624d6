import {canEditProgress, canStartBooking, type RedemptionMethod, type StopProgress} from '@miette/domain';
import type {EntityManager} from 'typeorm';
import type {Clock} from '../adapters/Clock';
import {BookingProgressEntity, type BookingProgress} from '../entities/BookingProgress';
import type {LocalBooking} from '../entities/LocalBooking';
import {StoredContentEntity} from '../entities/StoredContent';
import {StoredStopProgressEntity} from '../entities/StoredStopProgress';
import {AppError} from '../utils/AppError';
import type {BackgroundTasks} from './BackgroundTasks';
import type {BookingStore} from './BookingStore';
import type {DownloadService} from './DownloadService';
import type {ReminderService} from './ReminderService';
import type {SyncService} from './SyncService';

async function assertStopIsTodo(manager: EntityManager, bookingId: string, stopId: string): Promise<void> {
    if (await manager.existsBy(StoredStopProgressEntity, {bookingId, stopId})) {
        throw new AppError('already_done', `Stop ${stopId} of booking ${bookingId} is already done`);
    }
    const storedContent = await manager.findOneBy(StoredContentEntity, {bookingId});
    // Content is stored only after the server's progress, so without it a redeemed stop could count as todo.
    if (!storedContent) {
        throw new AppError('content_missing', `Booking ${bookingId} has no stored content`);
    }
    if (!storedContent.content.stops.some(({id}) => id === stopId)) {
        throw new AppError('not_found', `Stop ${stopId} is no longer in the content of booking ${bookingId}`);
    }
}

/** Records what the user does on the route. Each method resolves when SQLite has committed, and syncs afterwards. */
export class ProgressService {
    constructor(
        private readonly backgroundTasks: BackgroundTasks,
        private readonly bookingStore: BookingStore,
        private readonly clock: Clock,
        private readonly downloads: DownloadService,
        private readonly reminders: ReminderService,
        private readonly sync: SyncService,
    ) {}

    /** Awaits the network only when the phone has never loaded the tour. */
    async startTour(bookingId: string): Promise<void> {
        await this.downloads.ensureContent(bookingId);
        const booking = this.bookingStore.getBooking(bookingId);
        const now = this.clock.getNow();
        if (booking.startedAt === null) {
            if (!canStartBooking(booking, booking.tour, now)) {
                throw new AppError('outside_start_window', `Booking ${bookingId} cannot start at ${now.toISOString()}`);
            }
            await this.saveBookingProgress(booking, {startedAt: now.toISOString(), lastStopOpenedAt: null});
        }
        if (booking.fileState !== 'verified') {
            this.backgroundTasks.trackTask(this.downloads.downloadTour(bookingId));
        }
        this.backgroundTasks.trackTask(this.reminders.requestPermissionIfEnabled());
    }

    /** Returns the `redeemedAt` that this phone has stored. */
    redeemTasting(bookingId: string, stopId: string, method: RedemptionMethod): Promise<string> {
        return this.completeStop(bookingId, {stopId, method, quizScore: null});
    }

    async markVisited(bookingId: string, stopId: string): Promise<void> {
        await this.completeStop(bookingId, {stopId, method: null, quizScore: null});
    }

    async saveQuizScore(bookingId: string, stopId: string, quizScore: number): Promise<void> {
        await this.completeStop(bookingId, {stopId, method: null, quizScore});
    }

    /** Opening the tour's last stop allows "Finish tour" and the review. Opening another stop records nothing. */
    async recordStopOpened(bookingId: string, stopId: string): Promise<void> {
        const booking = this.bookingStore.getBooking(bookingId);
        const now = this.clock.getNow();
        const isLastStop = booking.content?.stops.at(-1)?.id === stopId;
        if (isLastStop && booking.lastStopOpenedAt === null && canEditProgress(booking, now)) {
            await this.saveBookingProgress(booking, {
                startedAt: booking.startedAt,
                lastStopOpenedAt: now.toISOString(),
            });
        }
    }

    /** Returns `completedAt`. */
    private async completeStop(
        bookingId: string,
        result: Pick<StopProgress, 'stopId' | 'method' | 'quizScore'>,
    ): Promise<string> {
        const booking = this.bookingStore.getBooking(bookingId);
        const now = this.clock.getNow();
        const completedAt = now.toISOString();
        if (!canEditProgress(booking, now)) {
            throw new AppError('tour_not_open', `Booking ${bookingId} is read-only at ${completedAt}`);
        }
        await this.commitAndSync(booking, async manager => {
            await assertStopIsTodo(manager, bookingId, result.stopId);
            await manager.insert(StoredStopProgressEntity, {
                ...result,
                bookingId,
                userId: booking.userId,
                state: 'done',
                completedAt,
                redeemedAt: result.method === null ? null : completedAt,
                syncState: 'local',
            });
        });
        return completedAt;
    }

    private saveBookingProgress(
        booking: LocalBooking,
        events: Pick<BookingProgress, 'startedAt' | 'lastStopOpenedAt'>,
    ): Promise<void> {
        const row: BookingProgress = {...events, bookingId: booking.id, userId: booking.userId, syncState: 'local'};
        return this.commitAndSync(booking, manager => manager.save(BookingProgressEntity, row));
    }

    private async commitAndSync(
        booking: LocalBooking,
        writeRows: (manager: EntityManager) => Promise<unknown>,
    ): Promise<void> {
        await this.bookingStore.updateBookings(booking.userId, [booking.id], writeRows);
        this.sync.requestSync();
    }
}
