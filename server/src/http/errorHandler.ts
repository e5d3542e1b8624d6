import type {ErrorCode} from '@miette/domain';
import type {FastifyError, FastifyReply, FastifyRequest} from 'fastify';
import {ApiError} from '../ApiError';

const MAX_REPORTED_ISSUE_COUNT = 5;

/** The codes of the client errors that Fastify and its plugins throw. */
const CODE_BY_STATUS: Partial<Record<number, ErrorCode>> = {
    403: 'forbidden',
    404: 'not_found',
    413: 'payload_too_large',
    415: 'unsupported_media_type',
    429: 'rate_limited',
};

function formatValidationMessage({validation = [], validationContext}: FastifyError): string {
    return validation
        .slice(0, MAX_REPORTED_ISSUE_COUNT)
        .map(({instancePath, message = ''}) => {
            const field = instancePath.slice(1).replaceAll('/', '.') || validationContext;
            return message.startsWith('must ') ? `${field} ${message}` : `${field}: ${message}`;
        })
        .join('; ');
}

function describeError(
    error: FastifyError,
    request: FastifyRequest,
): Pick<ApiError, 'statusCode' | 'code' | 'message'> {
    if (error instanceof ApiError) {
        return error;
    }
    if (error.validation) {
        return new ApiError('invalid_input', formatValidationMessage(error));
    }
    if (error.code === 'FST_ERR_CTP_BODY_TOO_LARGE') {
        return new ApiError('payload_too_large', `body must have at most ${request.routeOptions.bodyLimit} bytes`);
    }
    const {statusCode = 500, message} = error;
    if (statusCode >= 400 && statusCode < 500) {
        return {statusCode, code: CODE_BY_STATUS[statusCode] ?? 'invalid_input', message};
    }
    return new ApiError('internal_error', `request ${request.id} failed on the server`);
}

export function sendError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
    const {statusCode, code, message} = describeError(error, request);
    if (statusCode >= 500) {
        request.log.error({req: request, err: error}, 'request failed');
    }
    // A string bypasses the route's own schema for this status.
    reply.code(statusCode).type('application/json').send(JSON.stringify({code, message}));
}

export function sendNotFound(request: FastifyRequest, reply: FastifyReply): void {
    sendError(new ApiError('not_found', `no route or file matches this ${request.method} request`), request, reply);
}
