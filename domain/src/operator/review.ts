import {z} from 'zod';
import {createTextSchema, localizedTextSchema} from '../schemas/common';
import {ownReviewSchema, reviewStatusSchema} from '../schemas/review';
import {listQuerySchema} from './common';
import {MAX_SHORT_TEXT_LENGTH} from './tourInput';

export const reviewListQuerySchema = listQuerySchema.extend({status: reviewStatusSchema.default('pending')});
export type ReviewListQuery = z.infer<typeof reviewListQuerySchema>;

/** Item of `GET /operator/reviews`. */
export const operatorReviewSchema = ownReviewSchema.extend({tourTitle: localizedTextSchema});
export type OperatorReview = z.infer<typeof operatorReviewSchema>;

/** The author reads `rejectionReason` in the app. */
export const reviewRejectionSchema = z.object({
    status: z.literal('rejected'),
    rejectionReason: createTextSchema(MAX_SHORT_TEXT_LENGTH).min(1),
});

/** Body of `POST /operator/reviews/:id/moderation`. */
export const reviewModerationSchema = z.discriminatedUnion('status', [
    z.object({status: z.literal('approved')}),
    reviewRejectionSchema,
]);
export type ReviewModeration = z.infer<typeof reviewModerationSchema>;
