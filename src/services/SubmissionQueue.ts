import type {ReviewRequest} from '@miette/domain';
import type {EntityManager} from 'typeorm';
import {v4 as createUuid} from 'uuid';
import type {Clock} from '../adapters/Clock';
import {SubmissionEntity, type Submission, type SubmissionPayload} from '../entities/Submission';
import {hasErrorCode} from '../utils/AppError';
import type {ApiClient} from './ApiClient';
import type {BookingService} from './BookingService';
import type {BookingStore} from './BookingStore';
import type {Database} from './Database';

/** Keeps reviews and contact messages in SQLite until the server has them. */
export class SubmissionQueue {
    constructor(
        private readonly api: ApiClient,
        private readonly bookings: BookingService,
        private readonly bookingStore: BookingStore,
        private readonly clock: Clock,
        private readonly database: Database,
    ) {}

    /** A review replaces the unsent or refused review of the same booking. */
    async addSubmission(userId: string, payload: SubmissionPayload): Promise<void> {
        const submission: Submission = {
            id: payload.type === 'review' ? payload.request.bookingId : createUuid(),
            userId,
            bookingId: payload.request.bookingId,
            payload,
            createdAt: this.clock.getNow().toISOString(),
            isRefused: false,
        };
        await this.writeSubmission(submission, manager => manager.save(SubmissionEntity, submission));
    }

    listUnsent(userId: string): Promise<Submission[]> {
        return this.database.runTransaction(manager =>
            manager.find(SubmissionEntity, {where: {userId, isRefused: false}, order: {createdAt: 'ASC'}}),
        );
    }

    async sendSubmission(submission: Submission): Promise<void> {
        const {id, payload} = submission;
        try {
            if (payload.type === 'review') {
                await this.sendReview(payload.request);
            } else {
                await this.api.createContactMessage(payload.request, id);
            }
            await this.writeSubmission(submission, manager => manager.delete(SubmissionEntity, {id}));
        } catch (error) {
            if (!hasErrorCode(error, 'review_not_allowed')) {
                throw error;
            }
            await this.writeSubmission(submission, manager =>
                manager.update(SubmissionEntity, {id}, {isRefused: true}),
            );
        }
    }

    private writeSubmission(
        {userId, bookingId}: Submission,
        writeRows: (manager: EntityManager) => Promise<unknown>,
    ): Promise<void> {
        return this.bookingStore.updateBookings(userId, bookingId === null ? [] : [bookingId], writeRows);
    }

    private async sendReview(request: ReviewRequest): Promise<void> {
        try {
            await this.api.createReview(request);
        } catch (error) {
            // `review_exists` means that the review from another phone arrived first.
            if (!hasErrorCode(error, 'review_exists')) {
                throw error;
            }
        }
        await this.bookings.fetchBooking(request.bookingId);
    }
}
