import {
    idParamsSchema,
    passkeyCreationOptionsSchema,
    passkeyListSchema,
    passkeyRegistrationSchema,
    passkeySchema,
} from '@miette/domain';
import type {Services} from '../../createServices';
import {NO_CONTENT, type ApiServer} from '../../http/ApiServer';

export function registerPasskeyRoutes(scope: ApiServer, {passkeys}: Services): void {
    scope.post(
        '/auth/passkey/register/options',
        {schema: {summary: 'Get a challenge for a new passkey', response: {200: passkeyCreationOptionsSchema}}},
        ({caller}) => passkeys.createRegistrationOptions(caller.user),
    );

    scope.post(
        '/auth/passkey/register/verify',
        {schema: {summary: 'Register a passkey', body: passkeyRegistrationSchema, response: {200: passkeySchema}}},
        ({caller, body}) => passkeys.registerPasskey(caller.user.id, body),
    );

    scope.get(
        '/me/passkeys',
        {schema: {summary: "List the caller's passkeys", response: {200: passkeyListSchema}}},
        ({caller}) => passkeys.listPasskeys(caller.user.id),
    );

    scope.delete(
        '/me/passkeys/:id',
        {schema: {summary: 'Remove a passkey', params: idParamsSchema, response: NO_CONTENT}},
        async ({caller, params}, reply) => {
            await passkeys.deletePasskey(caller.user.id, params.id);
            return reply.code(204).send();
        },
    );
}
