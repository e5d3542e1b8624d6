import type {
    PasskeyAssertion,
    PasskeyCreationOptions,
    PasskeyRegistration,
    PasskeyRequestOptions,
} from '@miette/domain';

/** Both prompts resolve with null when the user cancels, and reject on any other failure. */
export interface PasskeyAuthenticator {
    isSupported(): boolean;
    createPasskey(options: PasskeyCreationOptions): Promise<PasskeyRegistration | null>;
    getAssertion(options: PasskeyRequestOptions): Promise<PasskeyAssertion | null>;
}
