import {z} from 'zod';
import {allergenListSchema} from './allergen';
import {createPageSchema, dateSchema, idSchema, timestampSchema} from './common';
import {ownReviewSchema} from './review';
import {MAX_PARTY_SIZE, MAX_PRICE_CENTS, partySizeSchema, tourSchema} from './tour';

export const BOOKING_STATUSES = [
    'pending_payment',
    'confirmed',
    'started',
    'completed',
    'expired',
    'cancelled',
] as const;
export const bookingStatusSchema = z.enum(BOOKING_STATUSES);
export type BookingStatus = z.infer<typeof bookingStatusSchema>;

/** Response of `GET /bookings/:id` and `POST /bookings/:id/start`. */
export const bookingSchema = z.object({
    id: idSchema,
    /** The short code that shops and the operator read aloud. */
    bookingReference: z.string(),
    userId: idSchema,
    tourId: idSchema,
    date: dateSchema,
    partySize: partySizeSchema,
    totalCents: z.int(),
    refundedCents: z.int(),
    paymentRef: z.string().nullable(),
    status: bookingStatusSchema,
    acknowledgedAllergens: allergenListSchema,
    createdAt: timestampSchema,
    paidAt: timestampSchema.nullable(),
    startedAt: timestampSchema.nullable(),
    lastStopOpenedAt: timestampSchema.nullable(),
    closesAt: timestampSchema,
    tour: tourSchema,
    review: ownReviewSchema.nullable(),
});
export type Booking = z.infer<typeof bookingSchema>;

/** Response of `GET /bookings`: latest `closesAt` first, without bookings cancelled before payment. */
export const bookingPageSchema = createPageSchema(bookingSchema);

export const idempotencyKeySchema = z
    .string()
    .regex(/^[\x21-\x7e]{1,100}$/, 'must be 1 to 100 visible ASCII characters');

/** Body of `POST /bookings`, which also needs an `Idempotency-Key` header. */
export const bookingRequestSchema = z.object({
    tourId: idSchema,
    date: dateSchema,
    partySize: partySizeSchema,
    expectedTotalCents: z
        .int()
        .min(0)
        .max(MAX_PRICE_CENTS * MAX_PARTY_SIZE),
    acknowledgedAllergens: allergenListSchema,
});
export type BookingRequest = z.infer<typeof bookingRequestSchema>;

/** Response of `POST /bookings`, and of `POST /bookings/:id/payment`, which resumes a pending booking. */
export const bookingPaymentSchema = z.object({
    booking: bookingSchema,
    /** Null when the booking is no longer `pending_payment`. */
    paymentClientSecret: z.string().nullable(),
});
export type BookingPayment = z.infer<typeof bookingPaymentSchema>;
