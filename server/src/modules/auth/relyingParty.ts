import type {Config} from '../../config';

export interface RelyingParty {
    id: string;
    origins: string[];
}

/** iOS reports the associated domain as its origin, and Android the hash of the app's signing certificate. */
export function createRelyingParty(config: Config): RelyingParty {
    const androidOrigins = config.ANDROID_CERT_FINGERPRINTS.map(
        fingerprint =>
            `android:apk-key-hash:${Buffer.from(fingerprint.replaceAll(':', ''), 'hex').toString('base64url')}`,
    );
    return {id: config.PASSKEY_RP_ID, origins: [`https://${config.PASSKEY_RP_ID}`, ...androidOrigins]};
}
