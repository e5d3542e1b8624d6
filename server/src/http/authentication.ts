import {ApiError} from '../ApiError';
import type {Caller, SessionService} from '../modules/auth/SessionService';
import type {ApiServer} from './ApiServer';

declare module 'fastify' {
    interface FastifyRequest {
        /** Set in the scopes that call `requireSession` or `requireOperatorSession`. */
        caller: Caller;
    }
}

/** Makes every route of `scope` answer 401 without a valid token, before its body is read or validated. */
export function requireSession(scope: ApiServer, sessions: SessionService): void {
    scope.decorateRequest('caller');
    scope.addHook('onRoute', route => {
        route.schema = {...route.schema, security: [{bearerToken: []}]};
    });
    scope.addHook('onRequest', async (request, reply) => {
        const token = request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
        if (!token) {
            throw new ApiError('unauthorized', 'Authorization header must hold a bearer token');
        }
        request.caller = await sessions.authenticateToken(token);
        reply.header('cache-control', 'no-store');
    });
}

/** Like `requireSession`, and answers 403 to any token that was not issued to the back office. */
export function requireOperatorSession(scope: ApiServer, sessions: SessionService): void {
    requireSession(scope, sessions);
    scope.addHook('onRequest', async request => {
        if (request.caller.sessionKind !== 'operator') {
            throw new ApiError('forbidden', 'token must belong to an operator session');
        }
    });
}
