import type {PasskeyCreationOptions, PasskeyRequestOptions, User} from '@miette/domain';

export const PASSKEY_REQUEST_OPTIONS: PasskeyRequestOptions = {
    challenge: Buffer.from('fixture challenge').toString('base64url'),
    rpId: 'example.com',
    timeout: 60_000,
    userVerification: 'required',
};

export function createPasskeyCreationOptions({id, email}: User): PasskeyCreationOptions {
    const {challenge, rpId, timeout, userVerification} = PASSKEY_REQUEST_OPTIONS;
    return {
        challenge,
        rp: {id: rpId, name: 'Miette'},
        user: {id: Buffer.from(id).toString('base64url'), name: email, displayName: email},
        pubKeyCredParams: [{type: 'public-key', alg: -7}],
        timeout,
        excludeCredentials: [],
        authenticatorSelection: {residentKey: 'required', requireResidentKey: true, userVerification},
        attestation: 'none',
    };
}
