import {z} from 'zod';
import {emailSchema} from '../schemas/account';
import {createTextSchema, dateSchema, idSchema, localeSchema, timestampSchema} from '../schemas/common';
import {anomalyReasonSchema} from '../schemas/progress';
import {MAX_PRICE_CENTS} from '../schemas/tour';
import {attendanceSchema, monthSchema, revisionSchema} from './common';
import {MAX_NAME_LENGTH} from './tourInput';

/** Body of `POST /operator/shops`. */
export const shopInputSchema = z.object({
    name: createTextSchema(MAX_NAME_LENGTH).min(1),
    email: emailSchema,
    ratePerPortionCents: z.int().min(0).max(MAX_PRICE_CENTS),
});
export type ShopInput = z.infer<typeof shopInputSchema>;

/** Body of `PUT /operator/shops/:id`. */
export const shopUpdateSchema = shopInputSchema.extend({revision: revisionSchema});

export const shopSchema = z.object({
    id: idSchema,
    name: z.string(),
    email: z.string(),
    ratePerPortionCents: z.int(),
    revision: revisionSchema,
});
export type Shop = z.infer<typeof shopSchema>;

/** Item of `GET /operator/shops/:id/closures`: a closed date from today on, with the bookings that it affects. */
export const shopClosureSchema = attendanceSchema.extend({date: dateSchema});
export type ShopClosure = z.infer<typeof shopClosureSchema>;

/** Item of `GET /operator/shops/:id/statements/:month/lines`. */
export const statementLineSchema = z.object({
    id: idSchema,
    redeemedAt: timestampSchema,
    bookingId: idSchema,
    bookingReference: z.string(),
    portionCount: z.int(),
    /** The shop's rate when the redemption was stored. */
    ratePerPortionCents: z.int(),
    amountCents: z.int(),
    anomalyReason: anomalyReasonSchema.nullable(),
});
export type StatementLine = z.infer<typeof statementLineSchema>;

/** Response of `GET /operator/shops/:id/statements/:month`: totals of the redemptions received in `month`. */
export const statementSchema = z.object({
    shopName: z.string(),
    month: monthSchema,
    portionCount: z.int(),
    totalCents: z.int(),
});
export type Statement = z.infer<typeof statementSchema>;

/** Query of `GET /operator/shops/:id/statements/:month/csv`. */
export const statementCsvQuerySchema = z.object({locale: localeSchema.default('en')});
