import {z} from 'zod';
import {allergenDeclarationSchema} from './allergen';
import {dateSchema, idSchema, latitudeSchema, localizedTextSchema, longitudeSchema, timeSchema} from './common';

export const STOP_TYPES = ['food', 'heritage', 'quiz'] as const;
export const stopTypeSchema = z.enum(STOP_TYPES);
export type StopType = z.infer<typeof stopTypeSchema>;

export const MAX_QUIZ_QUESTION_COUNT = 20;

/** Day 0 is Sunday. A range with `close <= open` ends on the next day. */
export const openingRangeSchema = z.object({day: z.int().min(0).max(6), open: timeSchema, close: timeSchema});
export type OpeningRange = z.infer<typeof openingRangeSchema>;

/** All that a caller without a paid booking may see of a stop. */
export const stopTeaserSchema = z.object({teaserLabel: localizedTextSchema, type: stopTypeSchema});
export type StopTeaser = z.infer<typeof stopTeaserSchema>;

export const quizQuestionSchema = z.object({
    id: idSchema,
    stopId: idSchema,
    prompt: localizedTextSchema,
    choices: z.array(localizedTextSchema),
    correctIndex: z.int(),
});
export type QuizQuestion = z.infer<typeof quizQuestionSchema>;

export const stopSchema = stopTeaserSchema.extend({
    id: idSchema,
    tourId: idSchema,
    /** Position in the tour, from 1. */
    order: z.int(),
    name: localizedTextSchema,
    lat: latitudeSchema,
    lng: longitudeSchema,
    address: z.string(),
    description: localizedTextSchema,
    /** From the previous stop; for the first stop, how to reach it. */
    walkingDirections: localizedTextSchema,
    photoUrls: z.array(z.string()),
    /** Credit by photo URL, for the photos that have one. */
    photoCredits: z.record(z.string(), z.string()),
    audioUrl: localizedTextSchema.nullable(),
    transcript: localizedTextSchema.nullable(),
    /** Empty for a place that is always accessible, such as a street. A food stop always has hours. */
    weeklyHours: z.array(openingRangeSchema),
    /** Dated closures of the stop's shop. */
    closedDates: z.array(dateSchema),
    tastingText: localizedTextSchema.nullable(),
    allergens: allergenDeclarationSchema.nullable(),
    stickerId: z.string().nullable(),
    heritage: z
        .object({story: localizedTextSchema, knowMore: localizedTextSchema, visitInfo: localizedTextSchema})
        .nullable(),
    quizQuestions: z.array(quizQuestionSchema),
});
export type Stop = z.infer<typeof stopSchema>;
