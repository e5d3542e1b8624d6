import type {FastifyRequest} from 'fastify';
import {pino, type DestinationStream, type LevelWithSilent, type Logger} from 'pino';

const EMAIL_ADDRESS_PATTERN = /\w[\w.'+-]{0,253}@[\w-]+\.[\w.-]+/g;

/** Keeps only the stack and the code: database and SMTP errors also carry query parameters and recipients. */
function serializeError(error: unknown): object {
    if (!(error instanceof Object && 'stack' in error)) {
        return {type: typeof error};
    }
    return {
        code: 'code' in error ? error.code : undefined,
        stack: String(error.stack).replace(EMAIL_ADDRESS_PATTERN, '[e-mail address]'),
        cause: 'cause' in error && error.cause ? serializeError(error.cause) : undefined,
    };
}

/** Logs the route pattern, because a URL can hold a searched e-mail address or the secret name of a media file. */
function serializeRequest(request: FastifyRequest): object {
    return {method: request.method, route: request.routeOptions.url};
}

export function createLogger(level: LevelWithSilent, destination?: DestinationStream): Logger {
    return pino({level, serializers: {err: serializeError, req: serializeRequest}}, destination);
}
