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
    replies: z.array(z.object({id: idSchema, body: z.string(), repliedBy: z.string(), createdAt: timestampSchema})),
});
export type OperatorMessage = z.infer<typeof operatorMessageSchema>;

/** Body of `POST /operator/messages/:id/replies`, which e-mails the customer and closes the message. */
export const messageReplySchema = z.object({body: createTextSchema(MAX_CONTACT_BODY_LENGTH).min(1)});

/** Body of `PUT /operator/messages/:id/status`. */
export const messageStatusChangeSchema = z.object({status: messageStatusSchema});
