import type {ErrorCode} from '@miette/domain';

export type AppErrorCode =
    | ErrorCode
    | 'already_done'
    | 'content_missing'
    | 'invalid_response'
    | 'network_unavailable'
    | 'sign_in_cancelled'
    | 'storage_full'
    | 'tour_not_open'
    | 'user_changed';

/** An expected failure. The user sees the translation of `code`, never `message`. */
export class AppError extends Error {
    override name = 'AppError';

    constructor(
        readonly code: AppErrorCode,
        message: string,
    ) {
        super(message);
    }
}

export function hasErrorCode(error: unknown, ...codes: AppErrorCode[]): boolean {
    return error instanceof AppError && codes.includes(error.code);
}

/** No response arrived, or it came from a captive portal or a proxy. */
export function isConnectionError(error: unknown): boolean {
    return hasErrorCode(error, 'network_unavailable', 'invalid_response');
}

/** The server refused the request itself, so repeating it gives the same error. */
export function isRefusal(error: unknown): boolean {
    return hasErrorCode(error, 'invalid_input', 'not_found', 'payload_too_large');
}
