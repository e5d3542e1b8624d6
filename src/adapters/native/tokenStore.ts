import {
    ACCESSIBLE,
    getGenericPassword,
    resetGenericPassword,
    setGenericPassword,
    STORAGE_TYPE,
} from 'react-native-keychain';
import type {TokenStore} from '../TokenStore';

const SERVICE = 'fr.miette.app.session';

export const tokenStore: TokenStore = {
    async getToken() {
        // An entry that cannot be decrypted counts as missing, so that signing in replaces it.
        const credentials = await getGenericPassword({service: SERVICE}).catch(() => null);
        return credentials ? credentials.password : null;
    },

    async setToken(token) {
        await setGenericPassword('token', token, {
            service: SERVICE,
            // Progress also syncs while audio plays on a locked phone.
            accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
            storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
        });
    },

    async clearToken() {
        await resetGenericPassword({service: SERVICE});
    },
};
