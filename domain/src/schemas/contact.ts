import {z} from 'zod';
import {createTextSchema, idSchema} from './common';

export const MAX_CONTACT_SUBJECT_LENGTH = 150;
export const MAX_CONTACT_BODY_LENGTH = 5000;

/** Body of `POST /contact`, which returns 204. With an `Idempotency-Key` header, a retry stores no second message. */
export const contactRequestSchema = z.object({
    subject: createTextSchema(MAX_CONTACT_SUBJECT_LENGTH).min(1),
    body: createTextSchema(MAX_CONTACT_BODY_LENGTH).min(1),
    bookingId: idSchema.nullable().default(null),
});
export type ContactRequest = z.infer<typeof contactRequestSchema>;
