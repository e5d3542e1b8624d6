import {z} from 'zod';
import {allergenListSchema, allergenSchema} from './allergen';
import {dateSchema, idSchema, localizedTextSchema, timeSchema} from './common';
import {stopTeaserSchema} from './stop';

export const MIN_PARTY_SIZE = 1;
export const MAX_PARTY_SIZE = 6;

export const partySizeSchema = z
    .int({
        error: ({input}) =>
            `must be an integer from ${MIN_PARTY_SIZE} to ${MAX_PARTY_SIZE}, received ${typeof input === 'number' ? input : typeof input}`,
    })
    .min(MIN_PARTY_SIZE)
    .max(MAX_PARTY_SIZE);

/** Stripe's minimum charge in euros. */
export const MIN_PRICE_CENTS = 50;
export const MAX_PRICE_CENTS = 100_000;

export const priceTierSchema = z.object({
    minParty: partySizeSchema,
    pricePerPersonCents: z.int().min(MIN_PRICE_CENTS).max(MAX_PRICE_CENTS),
    currency: z.literal('EUR'),
});
export type PriceTier = z.infer<typeof priceTierSchema>;

export const tourStatusSchema = z.enum(['draft', 'published']);
export type TourStatus = z.infer<typeof tourStatusSchema>;

export const tourSchema = z.object({
    id: idSchema,
    city: z.string(),
    neighbourhood: z.string(),
    title: localizedTextSchema,
    description: localizedTextSchema,
    durationMin: z.int(),
    distanceM: z.int(),
    stopCount: z.int(),
    tastingCount: z.int(),
    openTime: timeSchema,
    /** Always later than `openTime`: a tour ends on its booked date. */
    closeTime: timeSchema,
    timezone: z.string(),
    coverUrl: z.string().nullable(),
    allergens: allergenListSchema,
    priceTiers: z.array(priceTierSchema),
    status: tourStatusSchema,
    /** 0 when `ratingCount` is 0. */
    ratingAvg: z.number(),
    ratingCount: z.int(),
    contentVersion: z.int(),
});
export type Tour = z.infer<typeof tourSchema>;

/** Response of `GET /tours`. */
export const tourListSchema = z.array(tourSchema);

export const photoSchema = z.object({url: z.string(), credit: z.string().nullable()});
export type Photo = z.infer<typeof photoSchema>;

/** The teaser labels of the tastings in which an allergen occurs. */
export const allergenOccurrenceSchema = z.object({
    allergen: allergenSchema,
    contains: z.array(localizedTextSchema),
    mayContain: z.array(localizedTextSchema),
});
export type AllergenOccurrence = z.infer<typeof allergenOccurrenceSchema>;

/** Response of `GET /tours/:id`. */
export const tourDetailSchema = tourSchema.extend({
    /** The cover, then the tour's other public photos. */
    gallery: z.array(photoSchema),
    stops: z.array(stopTeaserSchema),
    allergenOccurrences: z.array(allergenOccurrenceSchema),
});
export type TourDetail = z.infer<typeof tourDetailSchema>;

/** Response of `GET /tours/:id/availability`: every date from today to the booking horizon. */
export const availabilityListSchema = z.array(z.object({date: dateSchema, bookable: z.boolean()}));
export type Availability = z.infer<typeof availabilityListSchema>[number];

/** Response of `GET /credits`: the distinct credits of public photos. */
export const creditListSchema = z.array(z.string());
