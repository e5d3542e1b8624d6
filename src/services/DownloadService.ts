import {canAccessContent, isBookingClosed, type TourContent} from '@miette/domain';
import {Mutex} from 'async-mutex';
import {createStore} from 'zustand/vanilla';
import type {Clock} from '../adapters/Clock';
import type {LocalBooking} from '../entities/LocalBooking';
import {StoredContentEntity, type FileState} from '../entities/StoredContent';
import {AppError, hasErrorCode} from '../utils/AppError';
import type {ApiClient} from './ApiClient';
import type {BookingStore} from './BookingStore';
import type {SyncService} from './SyncService';
import type {DownloadProgress, TourFileStore} from './TourFileStore';

/** `totalBytes` is 0 until the manifest has arrived. */
export type DownloadActivity = ({status: 'downloading'} & DownloadProgress) | {status: 'failed'; error: unknown};

function needsDownload(booking: LocalBooking, now: Date): boolean {
    const isOutdated =
        booking.fileState === 'verified' && booking.content?.contentVersion !== booking.tour.contentVersion;
    return (
        canAccessContent(booking) && !isBookingClosed(booking, now) && (booking.fileState === 'missing' || isOutdated)
    );
}

/** Makes paid bookings usable offline. A booking is ready when its `fileState` is `verified`. */
export class DownloadService {
    /** Running and failed downloads by booking id. */
    readonly state = createStore<Partial<Record<string, DownloadActivity>>>(() => ({}));
    /** Keeps a deletion from removing the files of a running download. */
    private readonly fileMutex = new Mutex();
    private readonly runningDownloads = new Map<string, Promise<void>>();

    constructor(
        private readonly api: ApiClient,
        private readonly bookingStore: BookingStore,
        private readonly clock: Clock,
        private readonly sync: SyncService,
        private readonly tourFiles: TourFileStore,
    ) {}

    /** Fetches the stops and the route unless the phone has them. They suffice to walk the tour and to redeem. */
    async ensureContent(bookingId: string): Promise<void> {
        if (this.bookingStore.getBooking(bookingId).content) {
            return;
        }
        try {
            await this.fetchContent(bookingId);
        } catch (error) {
            const isOffline = hasErrorCode(error, 'network_unavailable', 'invalid_response');
            throw isOffline ? new AppError('content_missing', `Booking ${bookingId} has no stored content`) : error;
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
    async updateDownloads(): Promise<void> {
        const bookings = this.bookingStore
            .listBookings()
            .filter(booking => needsDownload(booking, this.clock.getNow()));
        await Promise.all(bookings.map(booking => this.downloadTour(booking.id)));
    }

    /** Deletes the photos, audio and map. The stops, the route and the progress stay. */
    async removeDownload(bookingId: string): Promise<void> {
        await this.bookingStore.updateBookings(this.bookingStore.getBooking(bookingId).userId, [bookingId], manager =>
            manager.update(StoredContentEntity, {bookingId}, {fileState: 'removed'}),
        );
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
            throw error;
        }
        setActivity(undefined);
        await this.deleteUnusedFiles();
    }

    private async fetchContent(bookingId: string): Promise<TourContent> {
        // Without its progress, a tour loaded after a sign-out or on a second phone would offer a redeemed tasting again.
        const [content] = await Promise.all([this.api.getContent(bookingId), this.sync.fetchProgress(bookingId)]);
        // A verified download stays in use until its replacement is verified.
        if (this.bookingStore.getBooking(bookingId).fileState !== 'verified') {
            await this.saveContent(bookingId, content, 'missing');
        }
        return content;
    }

    private saveContent(bookingId: string, content: TourContent, fileState: FileState): Promise<void> {
        const {userId} = this.bookingStore.getBooking(bookingId);
        return this.bookingStore.updateBookings(userId, [bookingId], manager =>
            manager.save(StoredContentEntity, {bookingId, userId, content, fileState}),
        );
    }
}
