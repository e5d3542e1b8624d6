import {z} from 'zod';
import {createTextSchema, idSchema} from '../schemas/common';

export const MAX_PHOTO_BYTES = 20_000_000;
export const MAX_AUDIO_BYTES = 10_000_000;
const MAX_CREDIT_LENGTH = 200;

/** Response of the upload routes and of `GET /operator/media/:id`. */
export const mediaSchema = z.object({id: idSchema, url: z.string(), credit: z.string().nullable()});
export type Media = z.infer<typeof mediaSchema>;

/** Body of `PUT /operator/media/:id`. An empty `credit` removes it. */
export const mediaUpdateSchema = z.object({credit: createTextSchema(MAX_CREDIT_LENGTH)});
