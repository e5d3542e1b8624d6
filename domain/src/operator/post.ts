import {z} from 'zod';
import {createTextSchema, idSchema, localeSchema, timestampSchema} from '../schemas/common';
import {MAX_NAME_LENGTH} from './tourInput';

export const MAX_POST_BODY_LENGTH = 50_000;

/** Body of `POST /operator/posts` and `PUT /operator/posts/:id`. */
export const postInputSchema = z.object({
    locale: localeSchema,
    title: createTextSchema(MAX_NAME_LENGTH).min(1),
    bodyMarkdown: createTextSchema(MAX_POST_BODY_LENGTH).min(1),
    coverId: idSchema.nullable(),
    isPublished: z.boolean(),
});
export type PostInput = z.infer<typeof postInputSchema>;

export const editablePostSchema = postInputSchema.extend({id: idSchema, publishedAt: timestampSchema.nullable()});
export type EditablePost = z.infer<typeof editablePostSchema>;
