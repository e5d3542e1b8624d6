import type {PasskeyCreationOptions, PasskeyRequestOptions} from '@miette/domain';
import {
    AuthenticatorEmulator,
    deserializeCredential,
    PasskeysCredentialsMemoryRepository,
    serializeCredential,
    WebAuthnEmulator,
} from 'nid-webauthn-emulator';

export type PasskeyCeremony =
    {type: 'create'; options: PasskeyCreationOptions} | {type: 'get'; options: PasskeyRequestOptions};

export interface PasskeyRequest {
    ceremony: PasskeyCeremony;
    storedCredentials: string[];
}

export interface PasskeyResult {
    credential: unknown;
    storedCredentials: string[];
}

/** Answers with the origin that iOS uses. The emulator needs Node, so the phone sends its stored credentials here. */
export function emulatePasskey({ceremony, storedCredentials}: PasskeyRequest): PasskeyResult {
    const credentialsRepository = new PasskeysCredentialsMemoryRepository();
    storedCredentials.forEach(stored => credentialsRepository.saveCredential(deserializeCredential(stored)));
    const emulator = new WebAuthnEmulator(new AuthenticatorEmulator({credentialsRepository}));
    const credential =
        ceremony.type === 'create'
            ? emulator.createJSON(`https://${ceremony.options.rp.id}`, ceremony.options)
            : emulator.getJSON(`https://${ceremony.options.rpId}`, ceremony.options);
    return {credential, storedCredentials: credentialsRepository.loadCredentials().map(serializeCredential)};
}
