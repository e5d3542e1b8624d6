import {z} from 'zod';
import {bookingSchema} from './booking';
import {idSchema, timestampSchema} from './common';
import {errorResponseSchema} from './error';
import {MAX_QUIZ_QUESTION_COUNT} from './stop';

const MAX_PROGRESS_ROW_COUNT = 100;

export const redemptionMethodSchema = z.enum(['nfc', 'swipe']);
export type RedemptionMethod = z.infer<typeof redemptionMethodSchema>;

/** Why a stored redemption needs an operator's attention. */
export const anomalyReasonSchema = z.enum([
    'duplicate_redemption',
    'booking_refunded',
    'booking_moved',
    'outside_window',
    'future_timestamp',
    'stop_archived',
]);
export type AnomalyReason = z.infer<typeof anomalyReasonSchema>;

/** A stop without a row is in the `todo` state. */
export const stopProgressSchema = z.object({
    stopId: idSchema,
    state: z.literal('done'),
    /** When the stop was done, by the phone's clock. Equals `redeemedAt` on a food stop. */
    completedAt: timestampSchema,
    redeemedAt: timestampSchema.nullable(),
    method: redemptionMethodSchema.nullable(),
    quizScore: z.int().min(0).max(MAX_QUIZ_QUESTION_COUNT).nullable(),
});
export type StopProgress = z.infer<typeof stopProgressSchema>;

/** Body of `POST /progress/sync`. With no rows, the call only fetches the canonical progress. */
export const syncRequestSchema = z.object({
    bookingId: idSchema,
    /** The version of the phone's download. Doing every stop of that version completes the booking. */
    contentVersion: z.int32().min(1).optional(),
    startedAt: timestampSchema.nullable().default(null),
    lastStopOpenedAt: timestampSchema.nullable().default(null),
    progress: z.array(stopProgressSchema).max(MAX_PROGRESS_ROW_COUNT),
});
export type SyncRequest = z.infer<typeof syncRequestSchema>;

/** The 200 response of `POST /progress/sync`. */
export const syncResponseSchema = z.object({booking: bookingSchema, progress: z.array(stopProgressSchema)});
export type SyncResponse = z.infer<typeof syncResponseSchema>;

/** The 409 response: the other rows were applied, and a different redemption was already stored. */
export const syncConflictSchema = syncResponseSchema.extend(errorResponseSchema.shape);
