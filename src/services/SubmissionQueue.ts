import type {ReviewRequest} from '@miette/domain';
import {v4 as createUuid} from 'uuid';
import type {Clock} from '../adapters/Clock';
import {SubmissionEntity, type Submission, type SubmissionPayload} from '../entities/Submission';
import {hasErrorCode} from '../utils/AppError';
import type {ApiClient} from './ApiClient';
import type {BookingService} from './BookingService';
import type {BookingStore} from './BookingStore';
import type {Database} from './Database';

const listBookingIds = ({bookingId}: Submission): string[] => (bookingId === null ? [] : [bookingId]);

/** Keeps reviews and contact messages in SQLite until the server has them. */
export class SubmissionQueue {
    constructor(
        private readonly api: ApiClient,
        private readonly bookings: BookingService,
        private readonly bookingStore: BookingStore,
        private readonly clock: Clock,
        private readonly database: Database,
    ) {}

    async addSubmission(userId: string, payload: SubmissionPayload): Promise<void> {
        const createdAt = this.clock.getNow().toISOString();
        const submission = {id: createUuid(), userId, bookingId: payload.request.bookingId, payload, createdAt};
        await this.bookingStore.updateBookings(userId, listBookingIds(submission), manager =>
            manager.save(SubmissionEntity, submission),
        );
    }

    listSubmissions(userId: string): Promise<Submission[]> {
        return this.database.runTransaction(manager =>
            manager.find(SubmissionEntity, {where: {userId}, order: {createdAt: 'ASC'}}),
        );
    }

    async sendSubmission(submission: Submission): Promise<void> {
        const {id, userId, payload} = submission;
        if (payload.type === 'review') {
            await this.sendReview(payload.request);
        } else {
            await this.api.createContactMessage(payload.request, id);
        }
        await this.bookingStore.updateBookings(userId, listBookingIds(submission), manager =>
            manager.delete(SubmissionEntity, {id}),
        );
    }

    private async sendReview(request: ReviewRequest): Promise<void> {
        try {
            await this.api.createReview(request);
        } catch (error) {
            // `review_exists` answers the retry of a request whose response was lost.
            if (!hasErrorCode(error, 'review_exists')) {
                throw error;
            }
        }
        await this.bookings.fetchBooking(request.bookingId);
    }
}
