import {z} from 'zod';
import {MAX_EMAIL_LENGTH} from '../schemas/account';
import {bookingSchema, idempotencyKeySchema} from '../schemas/booking';
import {dateSchema, idSchema, localizedTextSchema, timestampSchema} from '../schemas/common';
import {stopProgressSchema} from '../schemas/progress';
import {stopTypeSchema} from '../schemas/stop';
import {MAX_PARTY_SIZE, MAX_PRICE_CENTS} from '../schemas/tour';
import {listQuerySchema} from './common';

/** Query of `GET /operator/bookings`. `search` is a whole booking reference or a whole e-mail address. */
export const bookingListQuerySchema = listQuerySchema
    .extend({
        search: z.string().trim().max(MAX_EMAIL_LENGTH).optional(),
        date: dateSchema.optional(),
        tourId: idSchema.optional(),
        shopId: idSchema.optional(),
    })
    .refine(query => query.date !== undefined || (query.tourId === undefined && query.shopId === undefined), {
        path: ['date'],
        message: 'is required with tourId or shopId',
    });
export type BookingListQuery = z.infer<typeof bookingListQuerySchema>;

/** Item of `GET /operator/bookings`. */
export const bookingSummarySchema = bookingSchema
    .pick({
        id: true,
        bookingReference: true,
        tourId: true,
        date: true,
        partySize: true,
        totalCents: true,
        refundedCents: true,
        status: true,
        createdAt: true,
        paidAt: true,
    })
    .extend({
        tourTitle: localizedTextSchema,
        /** Whether the booking is paid and was never started, even if its date has passed. */
        isMovable: z.boolean(),
        /** Null after the customer has deleted the account. */
        email: z.string().nullable(),
    });
export type BookingSummary = z.infer<typeof bookingSummarySchema>;

export const refundSchema = z.object({
    id: idSchema,
    amountCents: z.int(),
    status: z.enum(['pending', 'succeeded', 'failed']),
    /** Null for the automatic refund of a late payment. */
    requestedBy: z.string().nullable(),
    failureReason: z.string().nullable(),
    createdAt: timestampSchema,
});
export type Refund = z.infer<typeof refundSchema>;

const dateChangeSchema = z.object({
    id: idSchema,
    previousDate: dateSchema,
    newDate: dateSchema,
    changedBy: z.string(),
    createdAt: timestampSchema,
});

const bookingStopSchema = z.object({
    id: idSchema,
    type: stopTypeSchema,
    name: localizedTextSchema,
    progress: stopProgressSchema.pick({completedAt: true, method: true, quizScore: true}).nullable(),
});
export type BookingStop = z.infer<typeof bookingStopSchema>;

/** Response of `GET /operator/bookings/:id`. */
export const bookingDetailSchema = bookingSummarySchema.extend({
    ...bookingSchema.pick({paymentRef: true, startedAt: true}).shape,
    /** The tour's stops in order, and the archived stops that this booking did. */
    stops: z.array(bookingStopSchema),
    refunds: z.array(refundSchema),
    dateChanges: z.array(dateChangeSchema),
});
export type BookingDetail = z.infer<typeof bookingDetailSchema>;

/** Body of `POST /operator/bookings/:id/date-changes`. */
export const dateChangeRequestSchema = z.object({date: dateSchema});

/** Body of `POST /operator/bookings/:id/refunds`. */
export const refundRequestSchema = z.object({
    /** A second request for the booking with the same key refunds nothing more. */
    idempotencyKey: idempotencyKeySchema,
    amountCents: z
        .int()
        .min(1)
        .max(MAX_PRICE_CENTS * MAX_PARTY_SIZE),
});

export function getRefundableCents(booking: Pick<BookingSummary, 'paidAt' | 'totalCents' | 'refundedCents'>): number {
    return booking.paidAt === null ? 0 : booking.totalCents - booking.refundedCents;
}
