import {z} from 'zod';
import {measureRouteLengthM} from '../rules/routeDistance';
import {isKnownTimezone, MINUTES_PER_DAY} from '../rules/time';
import {allergenDeclarationSchema} from '../schemas/allergen';
import {createTextSchema, idSchema, latitudeSchema, longitudeSchema, timeSchema} from '../schemas/common';
import {polylineSchema} from '../schemas/content';
import {MAX_QUIZ_QUESTION_COUNT, openingRangeSchema, stopTypeSchema} from '../schemas/stop';
import {MAX_PARTY_SIZE, priceTierSchema, tourStatusSchema} from '../schemas/tour';

export const MAX_NAME_LENGTH = 120;
export const MAX_SHORT_TEXT_LENGTH = 500;
const MAX_LONG_TEXT_LENGTH = 5000;
/** The voucher shows the whole text without scrolling on the smallest phone. */
const MAX_TASTING_TEXT_LENGTH = 160;
export const MAX_STOP_COUNT = 30;
export const MAX_PHOTO_COUNT = 10;
export const MAX_CHOICE_COUNT = 6;
export const MAX_OPENING_RANGES_PER_DAY = 4;
export const MAX_ROUTE_POINT_COUNT = 5000;
export const MAX_ROUTE_LENGTH_M = 50_000;

/** A draft may leave either language empty; publication requires both. */
function createTranslationSchema(maxLength: number): z.ZodObject<{en: z.ZodString; fr: z.ZodString}> {
    return z.object({en: createTextSchema(maxLength), fr: createTextSchema(maxLength)});
}

const nameSchema = createTranslationSchema(MAX_NAME_LENGTH);
const shortTextSchema = createTranslationSchema(MAX_SHORT_TEXT_LENGTH);
const longTextSchema = createTranslationSchema(MAX_LONG_TEXT_LENGTH);

export const quizQuestionInputSchema = z.object({
    prompt: shortTextSchema,
    choices: z.array(nameSchema).max(MAX_CHOICE_COUNT),
    correctIndex: z
        .int()
        .min(0)
        .max(MAX_CHOICE_COUNT - 1),
});
export type QuizQuestionInput = z.infer<typeof quizQuestionInputSchema>;

export const stopInputSchema = z.object({
    /** Null for a new stop. The server generates its id and, for a food stop, its `stickerId`. */
    id: idSchema.nullable(),
    type: stopTypeSchema,
    teaserLabel: nameSchema,
    name: nameSchema,
    lat: latitudeSchema.nullable(),
    lng: longitudeSchema.nullable(),
    address: createTextSchema(MAX_SHORT_TEXT_LENGTH),
    description: longTextSchema,
    walkingDirections: shortTextSchema,
    photoIds: z.array(idSchema).max(MAX_PHOTO_COUNT),
    audioIds: z.object({en: idSchema.nullable(), fr: idSchema.nullable()}),
    transcript: longTextSchema.nullable(),
    weeklyHours: z.array(openingRangeSchema).max(7 * MAX_OPENING_RANGES_PER_DAY),
    shopId: idSchema.nullable(),
    tastingText: createTranslationSchema(MAX_TASTING_TEXT_LENGTH).nullable(),
    allergens: allergenDeclarationSchema.nullable(),
    heritage: z.object({story: longTextSchema, knowMore: longTextSchema, visitInfo: longTextSchema}).nullable(),
    quizQuestions: z.array(quizQuestionInputSchema).max(MAX_QUIZ_QUESTION_COUNT),
});
export type StopInput = z.infer<typeof stopInputSchema>;

/** A whole tour as the operator saves it. `stops` is in tour order. */
export const tourInputSchema = z.object({
    status: tourStatusSchema,
    city: createTextSchema(MAX_NAME_LENGTH).min(1),
    neighbourhood: createTextSchema(MAX_NAME_LENGTH).min(1),
    title: nameSchema,
    description: longTextSchema,
    durationMin: z.int().min(1).max(MINUTES_PER_DAY),
    openTime: timeSchema,
    closeTime: timeSchema,
    timezone: z.string().max(64).refine(isKnownTimezone, 'must be an IANA time zone such as Europe/Paris'),
    priceTiers: z.array(priceTierSchema).max(MAX_PARTY_SIZE),
    /** The tour's public photos. The first is the cover. */
    galleryIds: z.array(idSchema).max(MAX_PHOTO_COUNT),
    polyline: polylineSchema
        .max(MAX_ROUTE_POINT_COUNT, {abort: true})
        .refine(
            polyline => measureRouteLengthM(polyline) <= MAX_ROUTE_LENGTH_M,
            `must be at most ${MAX_ROUTE_LENGTH_M} m long`,
        ),
    stops: z.array(stopInputSchema).max(MAX_STOP_COUNT),
});
export type TourInput = z.infer<typeof tourInputSchema>;
