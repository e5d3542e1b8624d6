import {canReviewBooking, type OwnReview, type Page, type PublicReview, type ReviewRequest} from '@miette/domain';
import {IsNull, Not, type DataSource, type EntityManager} from 'typeorm';
import {v7 as createUuid} from 'uuid';
import {ApiError, requireRecord} from '../../ApiError';
import type {Clock} from '../../Clock';
import {findPage} from '../../database/paging';
import {FOR_UPDATE, insertIfAbsent, runTransaction} from '../../database/queries';
import {ReviewEntity, TourEntity, type ReviewRecord} from '../../entities';
import {getOwnBooking} from '../bookings/bookingQueries';
import {createOwnReviewResponse, createPublicReviewResponse} from './reviewResponses';

export interface ModerationDecision {
    status: 'approved' | 'rejected';
    rejectionReason: string | null;
    /** The operator's e-mail address. */
    moderatedBy: string;
}

/** Adds an approved review to its tour's rating when `weight` is 1, and removes it when `weight` is -1. */
async function updateRating(manager: EntityManager, review: ReviewRecord, weight: 1 | -1): Promise<void> {
    if (review.status === 'approved') {
        await manager.increment(TourEntity, {id: review.tourId}, 'ratingSum', weight * review.rating);
        await manager.increment(TourEntity, {id: review.tourId}, 'ratingCount', weight);
    }
}

/** Stores reviews and keeps each tour's rating equal to that of its approved reviews. */
export class ReviewService {
    constructor(
        private readonly dataSource: DataSource,
        private readonly clock: Clock,
    ) {}

    /** A retry with the same content returns the stored review. */
    async submitReview(userId: string, request: ReviewRequest): Promise<OwnReview> {
        const {manager} = this.dataSource;
        const {bookingId, rating, text, authorDisplay} = request;
        const booking = await getOwnBooking(manager, {id: bookingId, userId});
        if (!canReviewBooking(booking)) {
            throw new ApiError('review_not_allowed', `booking ${bookingId} has not reached its last stop`);
        }
        await insertIfAbsent(manager, ReviewEntity, {
            ...request,
            id: createUuid(),
            tourId: booking.tourId,
            userId,
            tourDate: booking.date,
            status: 'pending',
            rejectionReason: null,
            moderatedBy: null,
            createdAt: this.clock.getNow(),
            publishedAt: null,
        });
        const review = await manager.findOneByOrFail(ReviewEntity, {bookingId});
        if (review.rating !== rating || review.text !== text || review.authorDisplay !== authorDisplay) {
            throw new ApiError('review_exists', `booking ${bookingId} already has a review`);
        }
        return createOwnReviewResponse(review);
    }

    async listApprovedReviews(tourId: string, cursor: string | undefined): Promise<Page<PublicReview>> {
        const query = this.dataSource
            .createQueryBuilder(ReviewEntity, 'review')
            .where({tourId, publishedAt: Not(IsNull())});
        const page = await findPage(query, 'publishedAt', cursor);
        return {...page, items: page.items.map(createPublicReviewResponse)};
    }

    /** A later decision replaces an earlier one. */
    moderateReview(reviewId: string, decision: ModerationDecision): Promise<ReviewRecord> {
        return runTransaction(this.dataSource, async manager => {
            const previous = requireRecord(
                await manager.findOne(ReviewEntity, {where: {id: reviewId}, lock: FOR_UPDATE}),
                `review ${reviewId}`,
            );
            const publishedAt = decision.status === 'approved' ? (previous.publishedAt ?? this.clock.getNow()) : null;
            const review = {...previous, ...decision, publishedAt};
            await updateRating(manager, previous, -1);
            await updateRating(manager, review, 1);
            await manager.update(ReviewEntity, reviewId, {...decision, publishedAt});
            return review;
        });
    }

    async deleteUserReviews(manager: EntityManager, userId: string): Promise<void> {
        for (const review of await manager.find(ReviewEntity, {where: {userId}, lock: FOR_UPDATE})) {
            await updateRating(manager, review, -1);
        }
        await manager.delete(ReviewEntity, {userId});
    }
}
