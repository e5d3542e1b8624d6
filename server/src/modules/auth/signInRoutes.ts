import {
    codeRequestSchema,
    codeVerificationSchema,
    passkeyAssertionSchema,
    passkeyRequestOptionsSchema,
    sessionSchema,
} from '@miette/domain';
import {ApiError} from '../../ApiError';
import type {Services} from '../../createServices';
import {NO_CONTENT, type ApiServer} from '../../http/ApiServer';

export function registerSignInRoutes(scope: ApiServer, {accounts, passkeys, sessions, signInCodes}: Services): void {
    const response = {200: sessionSchema};

    scope.post(
        '/auth/code/request',
        {schema: {summary: 'Send a sign-in code by e-mail', body: codeRequestSchema, response: NO_CONTENT}},
        async (request, reply) => {
            await signInCodes.sendCode(request.body);
            return reply.code(204).send();
        },
    );

    scope.post(
        '/auth/code/verify',
        {schema: {summary: 'Sign in with a code', body: codeVerificationSchema, response}},
        async ({body}) => {
            const locale = await signInCodes.consumeCode(body);
            return sessions.createSession(await accounts.findOrCreateUser(body.email, locale), 'app');
        },
    );

    scope.post(
        '/auth/operator/verify',
        {schema: {summary: 'Sign in to the back office with a code', body: codeVerificationSchema, response}},
        async ({body}) => {
            // The code is checked first, so that only the owner of an address learns whether it is an operator's.
            const locale = await signInCodes.consumeCode(body);
            if (!sessions.isOperatorEmail(body.email)) {
                throw new ApiError('forbidden', 'email is not listed in OPERATOR_EMAILS');
            }
            return sessions.createSession(await accounts.findOrCreateUser(body.email, locale), 'operator');
        },
    );

    scope.post(
        '/auth/passkey/sign-in/options',
        {schema: {summary: 'Get a challenge for a passkey sign-in', response: {200: passkeyRequestOptionsSchema}}},
        () => passkeys.createSignInOptions(),
    );

    scope.post(
        '/auth/passkey/sign-in/verify',
        {schema: {summary: 'Sign in with a passkey', body: passkeyAssertionSchema, response}},
        async ({body}) => sessions.createSession(await passkeys.verifyAssertion(body), 'app'),
    );
}
