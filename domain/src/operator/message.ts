import {z} from 'zod';
import {createTextSchema, idSchema, localeSchema, timestampSchema} from '../schemas/common';
import {MAX_CONTACT_BODY_LENGTH} from '../schemas/contact';
import {listQuerySchema} from './common';

export const messageStatusSchema = z.enum(['open', 'closed']);
export type MessageStatus = z.infer<typeof messageStatusSchema>;

export const messageListQuerySchema = listQuerySchema.extend({status: messageStatusSchema.default('open')});
export type MessageListQuery = z.infer<typeof messageListQuerySchema>;

/** Item of `GET /operator/messages`. */
export const operatorMessageSchema = z.object({
    id: idSchema,
    status: messageStatusSchema,
    email: z.string(),
    locale: localeSchema,
    subject: z.string(),
    body: z.string(),
    bookingId: idSchema.nullable(),
    createdAt: timestampSchema,
    replyBody: z.string().nullable(),
    repliedBy: z.string().nullable(),
    repliedAt: timestampSchema.nullable(),
});
export type OperatorMessage = z.infer<typeof operatorMessageSchema>;

/** Body of `POST /operator/messages/:id/reply`, which e-mails the customer and closes the message. */
export const messageReplySchema = z.object({replyBody: createTextSchema(MAX_CONTACT_BODY_LENGTH).min(1)});

/** Body of `PUT /operator/messages/:id/status`. */
export const messageStatusChangeSchema = z.object({status: messageStatusSchema});
