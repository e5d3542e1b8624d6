import {errorResponseSchema} from '@miette/domain';
import type {z} from 'zod';
import {getSession, waitForSignIn} from '../auth/sessionStore';
import {CodedError, hasErrorCode} from '../utils/CodedError';

const REQUEST_TIMEOUT_MS = 30_000;
const UPLOAD_TIMEOUT_MS = 300_000;

type HttpMethod = 'GET' | 'POST' | 'PUT' | 'DELETE';

function createRequestInit(method: HttpMethod, body: object | undefined): RequestInit {
    const session = getSession();
    const headers = new Headers(session ? {Authorization: `Bearer ${session.token}`} : {});
    if (body instanceof FormData) {
        return {method, headers, body, signal: AbortSignal.timeout(UPLOAD_TIMEOUT_MS)};
    }
    if (body) {
        headers.set('Content-Type', 'application/json');
    }
    return {method, headers, body: JSON.stringify(body), signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS)};
}

/** Throws a `CodedError` unless the response has a 2xx status. */
export async function sendRequest(method: HttpMethod, path: string, body?: object): Promise<Response> {
    const response = await fetch(path, createRequestInit(method, body)).catch((error: Error) => {
        throw new CodedError('network_error', `${method} ${path} failed: ${error.message}`);
    });
    if (response.ok) {
        return response;
    }
    const error = errorResponseSchema.safeParse(await response.json().catch(() => null)).data;
    throw new CodedError(error?.code ?? 'internal_error', error?.message ?? `${path} returned ${response.status}`);
}

/** After a 401 the request waits for a new session and is sent again, so the screen and its form stay as they are. */
export async function sendOperatorRequest(method: HttpMethod, path: string, body?: object): Promise<Response> {
    try {
        return await sendRequest(method, `/operator${path}`, body);
    } catch (error) {
        if (hasErrorCode(error, 'unauthorized') && getSession() && (await waitForSignIn())) {
            return sendOperatorRequest(method, path, body);
        }
        throw error;
    }
}

export async function requestJson<Result>(
    schema: z.ZodType<Result>,
    method: HttpMethod,
    path: string,
    body?: object,
): Promise<Result> {
    const response = await sendOperatorRequest(method, path, body);
    return schema.parse(await response.json());
}
