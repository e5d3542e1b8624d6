import {canAccessContent, isBookingClosed} from '@miette/domain';
import {Mutex} from 'async-mutex';
import type {Clock} from '../adapters/Clock';
import {BookingProgressEntity} from '../entities/BookingProgress';
import type {LocalBooking} from '../entities/LocalBooking';
import {StoredBookingEntity} from '../entities/StoredBooking';
import {StoredContentEntity} from '../entities/StoredContent';
import {StoredStopProgressEntity} from '../entities/StoredStopProgress';
import {SubmissionEntity} from '../entities/Submission';
import {isRefusal} from '../utils/AppError';
import type {ApiClient} from './ApiClient';
import type {BackgroundTasks} from './BackgroundTasks';
import type {BookingService} from './BookingService';
import type {BookingStore} from './BookingStore';
import type {Database} from './Database';
import type {DownloadService} from './DownloadService';
import type {DraftStore} from './DraftStore';
import type {SessionStore} from './SessionStore';
import type {SettingsService} from './SettingsService';
import type {SyncService} from './SyncService';

/** Sign-out, account deletion, and the profile that the server keeps. */
export class AccountService {
    /** A second change must be compared with the response to the first. */
    private readonly profileMutex = new Mutex();

    constructor(
        private readonly api: ApiClient,
        private readonly backgroundTasks: BackgroundTasks,
        private readonly bookings: BookingService,
        private readonly bookingStore: BookingStore,
        private readonly clock: Clock,
        private readonly database: Database,
        private readonly downloads: DownloadService,
        private readonly drafts: DraftStore,
        private readonly session: SessionStore,
        private readonly settings: SettingsService,
        private readonly sync: SyncService,
    ) {}

    /** Sends the language and the reminder setting when the server's differ. */
    syncProfile(): Promise<void> {
        return this.profileMutex.runExclusive(async () => {
            const {user} = this.session.state.getState();
            const {reminderEnabled} = this.settings.state.getState();
            const locale = this.settings.getLocale();
            if (user && (user.locale !== locale || user.reminderEnabled !== reminderEnabled)) {
                await this.session.updateUser(await this.api.updateUser({locale, reminderEnabled}));
            }
        });
    }

    /** Works offline. Unsynced rows stay under their `userId`; otherwise signing out would undo a redemption. */
    async signOut(): Promise<void> {
        const userId = this.session.requireUserId();
        this.backgroundTasks.trackTask(this.api.revokeSession());
        await this.removeUser({userId, syncState: 'synced'});
    }

    /** Syncs, then returns the paid bookings that deleting the account would forfeit. */
    async prepareDeletion(): Promise<LocalBooking[]> {
        try {
            await this.sync.syncAll();
        } catch (error) {
            if (!isRefusal(error)) {
                throw error;
            }
        }
        let cursor = await this.bookings.refreshBookings();
        while (cursor !== null) {
            cursor = await this.bookings.fetchPage(cursor);
        }
        const now = this.clock.getNow();
        return this.bookingStore
            .listBookings()
            .filter(
                booking =>
                    canAccessContent(booking) && booking.status !== 'completed' && !isBookingClosed(booking, now),
            );
    }

    async deleteAccount(): Promise<void> {
        const userId = this.session.requireUserId();
        await this.api.deleteUser();
        await this.removeUser({userId});
        await this.database.runTransaction(manager => manager.delete(SubmissionEntity, {userId}));
    }

    private async removeUser(progressFilter: {userId: string; syncState?: 'synced'}): Promise<void> {
        const {userId} = progressFilter;
        await this.session.clearSession();
        await this.settings.updateSettings({allergens: []});
        await this.drafts.clearDrafts();
        await this.database.runTransaction(async manager => {
            await manager.delete(StoredBookingEntity, {userId});
            await manager.delete(StoredContentEntity, {userId});
            await manager.delete(BookingProgressEntity, progressFilter);
            await manager.delete(StoredStopProgressEntity, progressFilter);
        });
        this.backgroundTasks.trackTask(this.downloads.deleteUnusedFiles());
    }
}
