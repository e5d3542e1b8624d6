import {Mutex} from 'async-mutex';
import {createStore} from 'zustand/vanilla';
import type {KeyValueStore} from '../adapters/KeyValueStore';
import type {Submission, SubmissionPayload} from '../entities/Submission';
import {hasErrorCode, isRefusal} from '../utils/AppError';
import type {BackgroundTasks} from './BackgroundTasks';
import type {ProgressUploader} from './ProgressUploader';
import {RetryTimer} from './RetryTimer';
import type {SessionStore} from './SessionStore';
import type {SubmissionQueue} from './SubmissionQueue';

const QUEUE_KEY = 'progressQueue';

export type SyncStatus = 'synced' | 'syncing' | 'retry_scheduled' | 'sign_in_required';

/** `bookingIds` is rebuilt from SQLite around every attempt; `failureCount` keeps the backoff across restarts. */
interface ProgressQueue {
    bookingIds: string[];
    failureCount: number;
}

/** Decides when unsynced progress, reviews and messages are sent, and retries with backoff. */
export class SyncService {
    readonly state = createStore<{status: SyncStatus}>(() => ({status: 'synced'}));
    readonly retryTimer = new RetryTimer(() => this.requestSync());
    private readonly mutex = new Mutex();
    private queuedAttempt: Promise<void> | null = null;

    constructor(
        private readonly backgroundTasks: BackgroundTasks,
        private readonly keyValueStore: KeyValueStore,
        private readonly progressUploader: ProgressUploader,
        private readonly session: SessionStore,
        private readonly submissionQueue: SubmissionQueue,
    ) {}

    async restoreBackoff(): Promise<void> {
        const queue: ProgressQueue | null = JSON.parse((await this.keyValueStore.getItem(QUEUE_KEY)) ?? 'null');
        this.retryTimer.failureCount = queue?.failureCount ?? 0;
    }

    /** Resolves once the review or message is stored on the phone. `status` becomes `synced` when it has been sent. */
    async queueSubmission(payload: SubmissionPayload): Promise<void> {
        await this.submissionQueue.addSubmission(this.session.requireUserId(), payload);
        this.requestSync();
    }

    requestSync(): void {
        this.backgroundTasks.trackTask(this.syncAll());
    }

    /** Rejects when anything remains unsent. Calls made during an attempt share the next one. */
    syncAll(): Promise<void> {
        this.setStatus('syncing');
        this.queuedAttempt ??= this.mutex.runExclusive(() => {
            this.queuedAttempt = null;
            return this.runAttempt();
        });
        return this.queuedAttempt;
    }

    /** Fetches the progress made on another phone. */
    async fetchProgress(bookingId: string): Promise<void> {
        await this.progressUploader.syncBooking(this.session.requireUserId(), bookingId);
    }

    private setStatus(status: SyncStatus): void {
        this.state.setState({status: this.session.needsSignIn() ? 'sign_in_required' : status});
    }

    private async runAttempt(): Promise<void> {
        this.retryTimer.cancelRetry();
        this.backgroundTasks.trackTask(this.saveQueue());
        try {
            const userId = this.session.getUserId();
            if (userId !== null) {
                await this.sendUnsynced(userId);
            }
            this.retryTimer.resetBackoff();
            this.setStatus(this.queuedAttempt ? 'syncing' : 'synced');
        } catch (error) {
            if (!this.session.needsSignIn()) {
                this.retryTimer.scheduleRetry();
            }
            this.setStatus('retry_scheduled');
            throw error;
        } finally {
            this.backgroundTasks.trackTask(this.saveQueue());
        }
    }

    /** An item that the server refuses does not block the others. */
    private async sendUnsynced(userId: string): Promise<void> {
        // Submissions are read first and sent last, so that the progress on which a review depends precedes it.
        const submissions = await this.submissionQueue.listUnsent(userId);
        const unsyncedBookingIds = new Set(await this.progressUploader.listUnsyncedBookingIds(userId));
        const sendProgress = async (bookingId: string): Promise<void> => {
            await this.progressUploader.syncBooking(userId, bookingId);
            unsyncedBookingIds.delete(bookingId);
        };
        const sendSubmission = async (submission: Submission): Promise<void> => {
            const {type, request} = submission.payload;
            if (type !== 'review' || !unsyncedBookingIds.has(request.bookingId)) {
                await this.submissionQueue.sendSubmission(submission);
            }
        };
        const senders = [
            ...[...unsyncedBookingIds].map(bookingId => () => sendProgress(bookingId)),
            ...submissions.map(submission => () => sendSubmission(submission)),
        ];

        const errors: unknown[] = [];
        for (const sendItem of senders) {
            this.session.assertSignedIn(userId);
            try {
                await sendItem();
            } catch (error) {
                if (hasErrorCode(error, 'network_unavailable', 'unauthorized')) {
                    throw error;
                }
                errors.push(error);
            }
        }
        if (errors.length > 0) {
            throw errors.find(error => !isRefusal(error)) ?? errors[0];
        }
    }

    private async saveQueue(): Promise<void> {
        const userId = this.session.getUserId();
        const bookingIds = userId === null ? [] : await this.progressUploader.listUnsyncedBookingIds(userId);
        const queue: ProgressQueue = {bookingIds, failureCount: this.retryTimer.failureCount};
        await this.keyValueStore.setItem(QUEUE_KEY, JSON.stringify(queue));
    }
}
