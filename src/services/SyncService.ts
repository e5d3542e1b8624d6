import {Mutex} from 'async-mutex';
import {createStore} from 'zustand/vanilla';
import type {KeyValueStore} from '../adapters/KeyValueStore';
import type {SubmissionPayload} from '../entities/Submission';
import {hasErrorCode} from '../utils/AppError';
import type {BackgroundTasks} from './BackgroundTasks';
import type {ProgressUploader} from './ProgressUploader';
import type {SessionStore} from './SessionStore';
import type {SubmissionQueue} from './SubmissionQueue';

const QUEUE_KEY = 'progressQueue';
const FIRST_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 5 * 60_000;

export type SyncStatus = 'synced' | 'syncing' | 'retry_scheduled' | 'sign_in_required';

/** `bookingIds` is rebuilt from SQLite on every attempt; `failureCount` keeps the backoff across restarts. */
interface ProgressQueue {
    bookingIds: string[];
    failureCount: number;
}

export function calculateRetryDelayMs(failureCount: number): number {
    return Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
}

/** Decides when unsynced progress, reviews and messages are sent, and retries with backoff. */
export class SyncService {
    readonly state = createStore<{status: SyncStatus}>(() => ({status: 'synced'}));
    private readonly mutex = new Mutex();
    private queuedAttempt: Promise<void> | null = null;
    private retryTimer: ReturnType<typeof setTimeout> | undefined;

    constructor(
        private readonly backgroundTasks: BackgroundTasks,
        private readonly keyValueStore: KeyValueStore,
        private readonly progressUploader: ProgressUploader,
        private readonly session: SessionStore,
        private readonly submissionQueue: SubmissionQueue,
    ) {}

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
        this.state.setState({status: 'syncing'});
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

    cancelRetry(): void {
        clearTimeout(this.retryTimer);
    }

    private async runAttempt(): Promise<void> {
        this.cancelRetry();
        const userId = this.session.getUserId();
        if (userId !== null) {
            const errors = await this.sendUnsynced(userId);
            if (errors.length > 0) {
                await this.recordFailure(userId, errors.at(-1));
                throw errors.at(-1);
            }
        }
        await this.keyValueStore.removeItem(QUEUE_KEY);
        this.state.setState({status: this.queuedAttempt ? 'syncing' : 'synced'});
    }

    /** Returns the errors. An item that the server refuses does not block the others. */
    private async sendUnsynced(userId: string): Promise<unknown[]> {
        // Submissions are read first and sent last, so that the progress on which a review depends precedes it.
        const submissions = await this.submissionQueue.listSubmissions(userId);
        const bookingIds = await this.progressUploader.listUnsyncedBookingIds(userId);
        const senders = [
            ...bookingIds.map(bookingId => () => this.progressUploader.syncBooking(userId, bookingId)),
            ...submissions.map(submission => () => this.submissionQueue.sendSubmission(submission)),
        ];
        const errors: unknown[] = [];
        for (const sendItem of senders) {
            if (
                userId !== this.session.getUserId() ||
                hasErrorCode(errors.at(-1), 'network_unavailable', 'unauthorized')
            ) {
                break;
            }
            await sendItem().catch(error => errors.push(error));
        }
        return errors;
    }

    private async recordFailure(userId: string, error: unknown): Promise<void> {
        const previousQueue: ProgressQueue | null = JSON.parse((await this.keyValueStore.getItem(QUEUE_KEY)) ?? 'null');
        const queue: ProgressQueue = {
            bookingIds: await this.progressUploader.listUnsyncedBookingIds(userId),
            failureCount: (previousQueue?.failureCount ?? 0) + 1,
        };
        if (hasErrorCode(error, 'unauthorized')) {
            this.state.setState({status: 'sign_in_required'});
        } else {
            this.state.setState({status: 'retry_scheduled'});
            this.retryTimer = setTimeout(() => this.requestSync(), calculateRetryDelayMs(queue.failureCount));
        }
        await this.keyValueStore.setItem(QUEUE_KEY, JSON.stringify(queue));
    }
}
