import type {OwnReview, PublicReview} from '@miette/domain';
import {requireRecord} from '../../ApiError';
import type {ReviewRecord} from '../../entities';

export function createOwnReviewResponse(review: ReviewRecord): OwnReview {
    return {...review, createdAt: review.createdAt.toISOString()};
}

export function createPublicReviewResponse(review: ReviewRecord): PublicReview {
    return {...review, publishedAt: requireRecord(review.publishedAt, `published review ${review.id}`).toISOString()};
}
