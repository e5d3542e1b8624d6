import {z} from 'zod';
import {idSchema, localeSchema, timestampSchema} from './common';

export const SIGN_IN_CODE_LENGTH = 6;
export const MAX_EMAIL_LENGTH = 254;

export const emailSchema = z
    .string()
    .trim()
    .toLowerCase()
    .max(MAX_EMAIL_LENGTH)
    .pipe(z.email('must be an e-mail address'));

/** A pasted code may contain spaces. It stays a string, which keeps its leading zeros. */
export const signInCodeSchema = z
    .string()
    .max(32)
    .overwrite(code => code.replace(/\s/g, ''))
    .regex(new RegExp(`^\\d{${SIGN_IN_CODE_LENGTH}}$`), `must be ${SIGN_IN_CODE_LENGTH} digits`);

/** Response of `GET /me` and `PATCH /me`. */
export const userSchema = z.object({
    id: idSchema,
    email: z.string(),
    locale: localeSchema,
    reminderEnabled: z.boolean(),
    createdAt: timestampSchema,
});
export type User = z.infer<typeof userSchema>;

/** Body of `PATCH /me`. */
export const userUpdateSchema = userSchema.pick({locale: true, reminderEnabled: true}).partial();
export type UserUpdate = z.infer<typeof userUpdateSchema>;

/** Body of `POST /auth/code/request`. */
export const codeRequestSchema = z.object({email: emailSchema, locale: localeSchema});
export type CodeRequest = z.infer<typeof codeRequestSchema>;

/** Body of `POST /auth/code/verify`, and of the back office's `POST /auth/operator/verify`. */
export const codeVerificationSchema = z.object({email: emailSchema, code: signInCodeSchema});
export type CodeVerification = z.infer<typeof codeVerificationSchema>;

/** Response of every sign-in route and of `POST /auth/token/renew`. */
export const sessionSchema = z.object({token: z.string(), user: userSchema});
export type Session = z.infer<typeof sessionSchema>;
