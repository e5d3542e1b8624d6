import {sessionSchema} from '@miette/domain';
import type {Services} from '../../createServices';
import {NO_CONTENT, type ApiServer} from '../../http/ApiServer';

export function registerSessionRoutes(scope: ApiServer, {sessions}: Services): void {
    scope.post(
        '/auth/token/renew',
        {schema: {summary: 'Extend the session and get a new token', response: {200: sessionSchema}}},
        ({caller}) => sessions.renewSession(caller),
    );

    scope.post(
        '/auth/sign-out',
        {schema: {summary: 'Revoke the session', response: NO_CONTENT}},
        async ({caller}, reply) => {
            await sessions.revokeSession(caller.sessionId);
            return reply.code(204).send();
        },
    );
}
