import {z} from 'zod';

/** The HTTP status of each error code. */
export const ERROR_STATUS = {
    invalid_input: 400,
    invalid_code: 400,
    invalid_passkey: 400,
    invalid_signature: 400,
    unauthorized: 401,
    forbidden: 403,
    booking_not_paid: 403,
    review_not_allowed: 403,
    not_found: 404,
    allergens_changed: 409,
    booking_not_payable: 409,
    date_unavailable: 409,
    idempotency_key_reused: 409,
    outside_start_window: 409,
    price_changed: 409,
    redemption_conflict: 409,
    review_exists: 409,
    payload_too_large: 413,
    unsupported_media_type: 415,
    rate_limited: 429,
    too_many_attempts: 429,
    internal_error: 500,
    email_unavailable: 503,
    payment_unavailable: 503,
} as const;
export type ErrorCode = keyof typeof ERROR_STATUS;

/** The HTTP status of the error codes that only the back office receives. */
export const OPERATOR_ERROR_STATUS = {
    tour_incomplete: 400,
    booking_not_movable: 409,
    edit_conflict: 409,
    refund_exceeds_balance: 409,
    shop_in_use: 409,
    tour_in_use: 409,
} as const;
export type OperatorErrorCode = keyof typeof OPERATOR_ERROR_STATUS;

/** `code` is any string, so that an installed app can read the errors of a newer server. */
export const errorResponseSchema = z.object({code: z.string(), message: z.string()});
export type ErrorResponse = z.infer<typeof errorResponseSchema>;
