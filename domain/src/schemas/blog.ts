import {z} from 'zod';
import {createPageSchema, idSchema, localeSchema, pageQuerySchema, timestampSchema} from './common';

export const blogPostSummarySchema = z.object({
    id: idSchema,
    locale: localeSchema,
    title: z.string(),
    coverUrl: z.string().nullable(),
    publishedAt: timestampSchema,
});
export type BlogPostSummary = z.infer<typeof blogPostSummarySchema>;

/** Query of `GET /posts`. */
export const blogQuerySchema = pageQuerySchema.extend({locale: localeSchema});

/** Response of `GET /posts`: published posts, newest first. */
export const blogPageSchema = createPageSchema(blogPostSummarySchema);

/** Response of `GET /posts/:id`. Images in `bodyMarkdown` are media URLs. */
export const blogPostSchema = blogPostSummarySchema.extend({
    bodyMarkdown: z.string(),
    coverCredit: z.string().nullable(),
});
export type BlogPost = z.infer<typeof blogPostSchema>;
