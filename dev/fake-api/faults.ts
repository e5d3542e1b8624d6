import type {ErrorResponse} from '@miette/domain';
import {z} from 'zod';

const MAX_DELAY_MS = 600_000;

export const apiFaultsSchema = z.object({
    delayMs: z.int().min(0).max(MAX_DELAY_MS).default(0),
    /** 500 fails every request. 401 acts as an expired token: it fails requests with a token until the next sign-in. */
    errorStatus: z.literal([401, 500, null]).default(null),
});
export type ApiFaults = z.infer<typeof apiFaultsSchema>;

export interface JsonResponse {
    status: number;
    body?: unknown;
}

export const NO_FAULTS = apiFaultsSchema.parse({});

const SIGN_IN_PATHS = ['/auth/code/verify', '/auth/passkey/sign-in/verify'];

const ERROR_BODIES: Record<401 | 500, ErrorResponse> = {
    401: {code: 'unauthorized', message: 'errorStatus is set to 401'},
    500: {code: 'internal_error', message: 'errorStatus is set to 500'},
};

/** Returns the response that replaces the real one, or null. */
export function selectFaultResponse({errorStatus}: ApiFaults, hasToken: boolean): JsonResponse | null {
    const isFailing = errorStatus === 500 || (errorStatus === 401 && hasToken);
    return isFailing ? {status: errorStatus, body: ERROR_BODIES[errorStatus]} : null;
}

export function getFaultsAfterRequest(faults: ApiFaults, path: string): ApiFaults {
    return faults.errorStatus === 401 && SIGN_IN_PATHS.includes(path) ? {...faults, errorStatus: null} : faults;
}
