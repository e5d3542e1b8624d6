import {z} from 'zod';
import {createTextSchema, idSchema, localeSchema, timestampSchema} from '../schemas/common';
import {revisionSchema} from './common';
import {MAX_NAME_LENGTH} from './tourInput';

const MAX_POST_BODY_LENGTH = 50_000;

/** Body of `POST /operator/posts`. */
export const postInputSchema = z.object({
    locale: localeSchema,
    title: createTextSchema(MAX_NAME_LENGTH).min(1),
    bodyMarkdown: createTextSchema(MAX_POST_BODY_LENGTH).min(1),
    coverId: idSchema.nullable(),
    isPublished: z.boolean(),
});
export type PostInput = z.infer<typeof postInputSchema>;

/** Body of `PUT /operator/posts/:id`. */
export const postUpdateSchema = postInputSchema.extend({revision: revisionSchema});

export const editablePostSchema = postUpdateSchema.extend({id: idSchema, publishedAt: timestampSchema.nullable()});
export type EditablePost = z.infer<typeof editablePostSchema>;
