import {ERROR_STATUS, OPERATOR_ERROR_STATUS, type ErrorCode, type OperatorErrorCode} from '@miette/domain';

const STATUS_BY_CODE = {...ERROR_STATUS, ...OPERATOR_ERROR_STATUS};

/** An error whose `code` and `message` are sent to the caller. */
export class ApiError extends Error {
    readonly statusCode: number;

    constructor(
        readonly code: ErrorCode | OperatorErrorCode,
        message: string,
        options?: ErrorOptions,
    ) {
        super(message, options);
        this.statusCode = STATUS_BY_CODE[code];
    }
}

/** Returns `record`, or throws `not_found` with `description`, such as `booking <id>`. */
export function requireRecord<Value>(record: Value | null | undefined, description: string): Value {
    if (record === null || record === undefined) {
        throw new ApiError('not_found', `${description} does not exist`);
    }
    return record;
}
