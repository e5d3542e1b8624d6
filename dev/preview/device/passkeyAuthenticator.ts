import {passkeyAssertionSchema, passkeyRegistrationSchema} from '@miette/domain';
import type {z} from 'zod';
import type {PasskeyAuthenticator} from '../../../src/adapters/PasskeyAuthenticator';
import {PASSKEY_PATH} from '../routes';
import type {PasskeyCeremony, PasskeyResult} from '../server/emulatePasskey';
import {confirmPasskey} from '../system/prompts';
import {deviceStore} from './deviceStore';

const CREDENTIALS_KEY = 'passkeys';

async function runCeremony<Credential>(
    ceremony: PasskeyCeremony,
    schema: z.ZodType<Credential>,
): Promise<Credential | null> {
    if (!(await confirmPasskey(ceremony.type))) {
        return null;
    }
    const storedCredentials: string[] = JSON.parse(localStorage.getItem(CREDENTIALS_KEY) ?? '[]');
    const response = await fetch(PASSKEY_PATH, {method: 'POST', body: JSON.stringify({ceremony, storedCredentials})});
    if (!response.ok) {
        throw new Error(`Passkey ceremony "${ceremony.type}" failed: ${await response.text()}`);
    }
    const result: PasskeyResult = await response.json();
    localStorage.setItem(CREDENTIALS_KEY, JSON.stringify(result.storedCredentials));
    return schema.parse(result.credential);
}

/** The browser's own WebAuthn refuses an IP address, and would add test passkeys to the developer's keychain. */
export const passkeyAuthenticator: PasskeyAuthenticator = {
    isSupported: () => deviceStore.getState().supportsPasskeys,
    createPasskey: options => runCeremony({type: 'create', options}, passkeyRegistrationSchema),
    getAssertion: options => runCeremony({type: 'get', options}, passkeyAssertionSchema),
};
