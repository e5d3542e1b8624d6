/** An error that the operator sees as the translation of its `code`. The API's errors keep the API's codes. */
export class CodedError extends Error {
    constructor(
        readonly code: string,
        message: string,
        options?: ErrorOptions,
    ) {
        super(message, options);
    }
}

export function hasErrorCode(error: unknown, code: string): boolean {
    return error instanceof CodedError && error.code === code;
}
