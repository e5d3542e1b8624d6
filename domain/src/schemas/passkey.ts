import {z} from 'zod';
import {idSchema, timestampSchema} from './common';

const credentialIdSchema = z.string().min(1).max(1400);
const encodedDataSchema = z.string().min(1).max(16_384);
const requirementSchema = z.enum(['discouraged', 'preferred', 'required']);

/** Response of `POST /auth/passkey/register/options`. */
export const passkeyCreationOptionsSchema = z.object({
    challenge: z.string(),
    rp: z.object({id: z.string(), name: z.string()}),
    user: z.object({id: z.string(), name: z.string(), displayName: z.string()}),
    pubKeyCredParams: z.array(z.object({type: z.literal('public-key'), alg: z.int()})),
    timeout: z.int(),
    excludeCredentials: z.array(z.object({type: z.literal('public-key'), id: z.string()})),
    authenticatorSelection: z.object({
        residentKey: requirementSchema,
        requireResidentKey: z.boolean(),
        userVerification: requirementSchema,
    }),
    attestation: z.literal('none'),
});
export type PasskeyCreationOptions = z.infer<typeof passkeyCreationOptionsSchema>;

/** Response of `POST /auth/passkey/sign-in/options`. It lists no credential, so no address is typed. */
export const passkeyRequestOptionsSchema = z.object({
    challenge: z.string(),
    rpId: z.string(),
    timeout: z.int(),
    userVerification: requirementSchema,
});
export type PasskeyRequestOptions = z.infer<typeof passkeyRequestOptionsSchema>;

const credentialSchema = z.object({id: credentialIdSchema, rawId: credentialIdSchema, type: z.literal('public-key')});

/** Body of `POST /auth/passkey/register/verify`, which returns a `Passkey`. */
export const passkeyRegistrationSchema = credentialSchema.extend({
    response: z.object({clientDataJSON: encodedDataSchema, attestationObject: encodedDataSchema}),
});
export type PasskeyRegistration = z.infer<typeof passkeyRegistrationSchema>;

/** Body of `POST /auth/passkey/sign-in/verify`, which returns a `Session`. */
export const passkeyAssertionSchema = credentialSchema.extend({
    response: z.object({
        clientDataJSON: encodedDataSchema,
        authenticatorData: encodedDataSchema,
        signature: encodedDataSchema,
        userHandle: z.string().max(200).optional(),
    }),
});
export type PasskeyAssertion = z.infer<typeof passkeyAssertionSchema>;

export const passkeySchema = z.object({
    id: idSchema,
    createdAt: timestampSchema,
    lastUsedAt: timestampSchema.nullable(),
});
export type Passkey = z.infer<typeof passkeySchema>;

/** Response of `GET /me/passkeys`. `DELETE /me/passkeys/:id` removes one. */
export const passkeyListSchema = z.array(passkeySchema);
