import type {Services} from './createServices';

/** Returns true once for each account on this phone, if the phone supports passkeys and the account has none. */
export async function claimPasskeyOffer({adapters, api, session}: Services): Promise<boolean> {
    const {keyValueStore, passkeyAuthenticator} = adapters;
    const offerKey = `passkeyOffered.${session.requireUserId()}`;
    if (!passkeyAuthenticator.isSupported() || (await keyValueStore.getItem(offerKey)) !== null) {
        return false;
    }
    const passkeys = await api.listPasskeys();
    await keyValueStore.setItem(offerKey, 'true');
    return passkeys.length === 0;
}
