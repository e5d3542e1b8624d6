import {z} from 'zod';
import {createPageSchema, createTextSchema, dateSchema, idSchema, timestampSchema} from './common';

export const MAX_RATING = 5;
export const MAX_REVIEW_LENGTH = 1000;
export const MAX_AUTHOR_DISPLAY_LENGTH = 40;

export const reviewStatusSchema = z.enum(['pending', 'approved', 'rejected']);
export type ReviewStatus = z.infer<typeof reviewStatusSchema>;

/** Body of `POST /reviews`. */
export const reviewRequestSchema = z.object({
    bookingId: idSchema,
    rating: z.int().min(1).max(MAX_RATING),
    text: createTextSchema(MAX_REVIEW_LENGTH).default(''),
    authorDisplay: createTextSchema(MAX_AUTHOR_DISPLAY_LENGTH)
        .min(1)
        .refine(name => !name.includes('@'), 'must not be an e-mail address'),
});
export type ReviewRequest = z.infer<typeof reviewRequestSchema>;

const reviewTextSchema = z.object({id: idSchema, authorDisplay: z.string(), rating: z.int(), text: z.string()});

/** A review as its author sees it. Response of `POST /reviews`. */
export const ownReviewSchema = reviewTextSchema.extend({
    bookingId: idSchema,
    tourId: idSchema,
    status: reviewStatusSchema,
    rejectionReason: z.string().nullable(),
    createdAt: timestampSchema,
});
export type OwnReview = z.infer<typeof ownReviewSchema>;

export const publicReviewSchema = reviewTextSchema.extend({tourDate: dateSchema, publishedAt: timestampSchema});
export type PublicReview = z.infer<typeof publicReviewSchema>;

/** Response of `GET /tours/:id/reviews`: approved reviews, newest first. */
export const reviewPageSchema = createPageSchema(publicReviewSchema);
