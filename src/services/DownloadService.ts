import {canAccessContent, isBookingClosed, type TourContent} from '@miette/domain';
import {Mutex} from 'async-mutex';
import type {EntityManager} from 'typeorm';
import {createStore} from 'zustand/vanilla';
import type {Clock} from '../adapters/Clock';
import type {LocalBooking} from '../entities/LocalBooking';
import {StoredContentEntity, type FileState, type StoredContent} from '../entities/StoredContent';
import {StoredStopProgressEntity} from '../entities/StoredStopProgress';
import {createRefreshedContent} from '../factories/refreshedContentFactory';
import {AppError, isConnectionError} from '../utils/AppError';
import type {ApiClient} from './ApiClient';
import type {BackgroundTasks} from './BackgroundTasks';
import type {BookingStore, BookingStoreState} from './BookingStore';
import {RetryTimer} from './RetryTimer';
import type {SyncService} from './SyncService';
import type {DownloadProgress, TourFileStore} from './TourFileStore';

/** Limits the mobile data spent on a file that never verifies. Reconnecting resets the count. */
const MAX_RETRY_COUNT = 5;

/** `totalBytes` is 0 until the manifest has arrived. */
export type DownloadActivity = ({status: 'downloading'} & DownloadProgress) | {status: 'failed'; error: unknown};

function needsDownload(booking: LocalBooking, now: Date): boolean {
    const isOutdated =
        booking.fileState === 'verified' && booking.content?.contentVersion !== booking.tour.contentVersion;
    return (
        canAccessContent(booking) && !isBookingClosed(booking, now) && (booking.fileState === 'missing' || isOutdated)
    );
}

async function writeContent(manager: EntityManager, row: StoredContent): Promise<void> {
    const key = {bookingId: row.bookingId};
    const previous = await manager.findOneBy(StoredContentEntity, key);
    // A sign-out or a refund during the download has deleted the row.
    const isDeleted = row.fileState === 'verified' && !previous;
    // A verified download stays in use until its replacement is verified.
    const isDowngrade = row.fileState !== 'verified' && previous?.fileState === 'verified';
    if (isDeleted || isDowngrade) {
        return;
    }
    const doneStopIds = new Set((await manager.findBy(StoredStopProgressEntity, key)).map(({stopId}) => stopId));
    const content = previous ? createRefreshedContent(previous, row.content, doneStopIds) : row.content;
    await manager.save(StoredContentEntity, {...row, content});
}

/** Makes paid bookings usable offline. A booking is ready when its `fileState` is `verified`. */
export class DownloadService {
    /** Running and failed downloads by booking id. */
    readonly state = createStore<Partial<Record<string, DownloadActivity>>>(() => ({}));
    readonly retryTimer = new RetryTimer(() => this.updateDownloads());
    /** Keeps a deletion from removing the files of a running download. */
    private readonly fileMutex = new Mutex();
    private readonly runningDownloads = new Map<string, Promise<void>>();

    constructor(
        private readonly api: ApiClient,
        private readonly backgroundTasks: BackgroundTasks,
        private readonly bookingStore: BookingStore,
        private readonly clock: Clock,
        private readonly sync: SyncService,
        private readonly tourFiles: TourFileStore,
    ) {}

    /** Fetches the stops and the route unless the phone has them. They suffice to start the tour and to redeem. */
    async ensureContent(bookingId: string): Promise<void> {
        if (this.bookingStore.getBooking(bookingId).content) {
            return;
        }
        try {
            await this.fetchContent(bookingId);
        } catch (error) {
            throw isConnectionError(error)
                ? new AppError('content_missing', `Booking ${bookingId} has no stored content`)
                : error;
        }
    }

    /** Downloads the newest content and its files. A call during a running download of `bookingId` joins it. */
    downloadTour(bookingId: string): Promise<void> {
        const download =
            this.runningDownloads.get(bookingId) ??
            this.runDownload(bookingId).finally(() => this.runningDownloads.delete(bookingId));
        this.runningDownloads.set(bookingId, download);
        return download;
    }

    /** Resumes interrupted downloads, refreshes outdated ones and downloads bookings made on another phone. */
    updateDownloads(bookings: LocalBooking[] = this.bookingStore.listBookings()): void {
        for (const {id} of bookings.filter(booking => needsDownload(booking, this.clock.getNow()))) {
            this.backgroundTasks.trackTask(this.downloadTour(id));
        }
    }

    /** Reacts to a payment, a new `contentVersion` or a refund, whichever response brought it. */
    handleBookingsChange(previous: BookingStoreState): void {
        if (!previous.isLoaded) {
            return;
        }
        const bookings = this.bookingStore.listBookings();
        const neededDownload = ({id}: LocalBooking): boolean =>
            id in previous.bookingsById && needsDownload(previous.bookingsById[id], this.clock.getNow());
        this.updateDownloads(bookings.filter(booking => !neededDownload(booking)));
        if (bookings.some(({id, content}) => !content && previous.bookingsById[id]?.content)) {
            this.backgroundTasks.trackTask(this.deleteUnusedFiles());
        }
    }

    /** Keeps a new session from joining a download whose rows the sign-out has deleted. */
    resetDownloads(): void {
        this.runningDownloads.clear();
        this.state.setState({}, true);
    }

    /** Marks as `missing` the downloads that have lost a file. Backups exclude the files. */
    detectMissingFiles(): Promise<void> {
        return this.fileMutex.runExclusive(async () => {
            await this.bookingStore.loadBookings();
            for (const {id, content, fileState} of this.bookingStore.listBookings()) {
                if (
                    content &&
                    fileState === 'verified' &&
                    (await this.tourFiles.listMissingFiles(content)).length > 0
                ) {
                    await this.saveFileState(id, 'missing');
                }
            }
        });
    }

    /** Deletes the photos, audio and map. The stops, the route and the progress stay. */
    async removeDownload(bookingId: string): Promise<void> {
        await Promise.allSettled([this.runningDownloads.get(bookingId)]);
        await this.saveFileState(bookingId, 'removed');
        await this.deleteUnusedFiles();
    }

    deleteUnusedFiles(): Promise<void> {
        return this.fileMutex.runExclusive(async () => {
            await this.bookingStore.loadBookings();
            const usedContents = this.bookingStore
                .listBookings()
                .flatMap(({content, fileState}) => (content && fileState !== 'removed' ? [content] : []));
            await this.tourFiles.deleteFilesExcept(usedContents);
        });
    }

    private async runDownload(bookingId: string): Promise<void> {
        const setActivity = (activity: DownloadActivity | undefined): void =>
            this.state.setState({[bookingId]: activity});
        setActivity({status: 'downloading', downloadedBytes: 0, totalBytes: 0});
        try {
            const content = await this.fetchContent(bookingId);
            await this.fileMutex.runExclusive(async () => {
                await this.tourFiles.downloadFiles(content, progress =>
                    setActivity({status: 'downloading', ...progress}),
                );
                await this.saveContent(bookingId, content, 'verified');
            });
        } catch (error) {
            setActivity({status: 'failed', error});
            if (isConnectionError(error) && this.retryTimer.failureCount < MAX_RETRY_COUNT) {
                this.retryTimer.scheduleRetry();
            }
            throw error;
        }
        setActivity(undefined);
        this.retryTimer.resetBackoff();
        this.backgroundTasks.trackTask(this.deleteUnusedFiles());
    }

    private async fetchContent(bookingId: string): Promise<TourContent> {
        const content = await this.api.getContent(bookingId);
        // Without its progress, a tour loaded after a sign-out or on a second phone would offer a redeemed tasting again.
        await this.sync.fetchProgress(bookingId);
        await this.saveContent(bookingId, content, 'missing');
        return content;
    }

    private async saveContent(bookingId: string, content: TourContent, fileState: FileState): Promise<void> {
        const booking = this.bookingStore.getBooking(bookingId);
        if (!canAccessContent(booking)) {
            throw new AppError('booking_not_paid', `Booking ${bookingId} has status ${booking.status}`);
        }
        const row = {bookingId, userId: booking.userId, content, fileState};
        await this.bookingStore.updateBookings(row.userId, [bookingId], manager => writeContent(manager, row));
    }

    private saveFileState(bookingId: string, fileState: FileState): Promise<void> {
        return this.bookingStore.updateBookings(this.bookingStore.getBooking(bookingId).userId, [bookingId], manager =>
            manager.update(StoredContentEntity, {bookingId}, {fileState}),
        );
    }
}
