import {ERROR_STATUS, errorResponseSchema, type ErrorCode} from '@miette/domain';
import type {z} from 'zod';
import type {HttpRequest, HttpTransport} from '../adapters/HttpTransport';
import {AppError} from '../utils/AppError';

export const REQUEST_TIMEOUT_MS = 15_000;

export interface RequestOptions {
    body?: unknown;
    token?: string | null;
    idempotencyKey?: string;
}

export interface HttpResponse {
    status: number;
    text: string;
}

function isErrorCode(code: string): code is ErrorCode {
    return code in ERROR_STATUS;
}

export function parseBody<Body>({status, text}: HttpResponse, schema: z.ZodType<Body>): Body {
    try {
        return schema.parse(JSON.parse(text));
    } catch {
        // A captive portal or a proxy answers with its own page.
        throw new AppError('invalid_response', `Body of a response with status ${status} does not match its schema`);
    }
}

export function createResponseError(response: HttpResponse): AppError {
    const {code, message} = parseBody(response, errorResponseSchema);
    return new AppError(isErrorCode(code) ? code : 'internal_error', message);
}

export function parseSuccess<Body>(response: HttpResponse, schema: z.ZodType<Body>): Body {
    if (response.status >= 300) {
        throw createResponseError(response);
    }
    return parseBody(response, schema);
}

export function assertNoContent(response: HttpResponse): void {
    if (response.status !== 204) {
        throw createResponseError(response);
    }
}

export class HttpClient {
    constructor(
        private readonly transport: HttpTransport,
        private readonly apiUrl: string,
    ) {}

    /** Rejects with `network_unavailable` when no whole response arrives within `REQUEST_TIMEOUT_MS`. */
    async sendRequest(
        method: HttpRequest['method'],
        path: string,
        options: RequestOptions = {},
    ): Promise<HttpResponse> {
        const {body, token, idempotencyKey} = options;
        const headers = {
            ...(body !== undefined && {'Content-Type': 'application/json'}),
            ...(token && {Authorization: `Bearer ${token}`}),
            ...(idempotencyKey && {'Idempotency-Key': idempotencyKey}),
        };
        const controller = new AbortController();
        const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
        try {
            const request = {method, headers, body: JSON.stringify(body), signal: controller.signal};
            const response = await this.transport(this.apiUrl + path, request);
            return {status: response.status, text: await response.text()};
        } catch (error) {
            throw new AppError('network_unavailable', `${method} ${path} failed: ${String(error)}`);
        } finally {
            clearTimeout(timer);
        }
    }
}
