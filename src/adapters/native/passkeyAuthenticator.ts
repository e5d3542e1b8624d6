import {Passkey, type PasskeyError} from 'react-native-passkey';
import type {PasskeyAuthenticator} from '../PasskeyAuthenticator';

interface Credential<Response> {
    id: string;
    rawId: string;
    type: 'public-key';
    response: Response;
}

async function awaitCredential<Response>(
    prompt: Promise<{id: string; response: Response}>,
): Promise<Credential<Response> | null> {
    try {
        const {id, response} = await prompt;
        return {id, rawId: id, type: 'public-key', response};
    } catch (rejection) {
        // The library rejects with plain objects.
        const {error, message} = rejection as PasskeyError;
        if (error === 'UserCancelled') {
            return null;
        }
        throw new Error(`Passkey request failed with ${error}: ${message}`);
    }
}

export const passkeyAuthenticator: PasskeyAuthenticator = {
    isSupported: () => Passkey.isSupported(),
    createPasskey: options => awaitCredential(Passkey.create(options)),
    getAssertion: options => awaitCredential(Passkey.get(options)),
};
