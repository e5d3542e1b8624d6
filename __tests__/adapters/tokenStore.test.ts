import {getGenericPassword, resetGenericPassword, setGenericPassword} from 'react-native-keychain';
import {tokenStore} from '../../src/adapters/native/tokenStore';

jest.mock('react-native-keychain', () => ({
    ACCESSIBLE: {AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly'},
    STORAGE_TYPE: {AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth'},
    getGenericPassword: jest.fn(),
    setGenericPassword: jest.fn(),
    resetGenericPassword: jest.fn(),
}));

describe('tokenStore', () => {
    it('stores the token on this device only, without a biometric prompt', async () => {
        await tokenStore.setToken('jwt');

        expect(setGenericPassword).toHaveBeenCalledWith('token', 'jwt', {
            service: 'fr.miette.app.session',
            accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
            storage: 'KeystoreAESGCM_NoAuth',
        });
    });

    it.each([
        [{username: 'token', password: 'jwt'}, 'jwt'],
        [false, null],
    ])('reads the entry %j as %s', async (entry, expected) => {
        getGenericPassword.mockResolvedValue(entry);

        expect(await tokenStore.getToken()).toBe(expected);
    });

    it('returns null when the entry cannot be read', async () => {
        getGenericPassword.mockRejectedValue({code: 'E_STORAGE_ACCESS_ERROR'});

        expect(await tokenStore.getToken()).toBeNull();
    });

    it('clears the entry', async () => {
        await tokenStore.clearToken();

        expect(resetGenericPassword).toHaveBeenCalledWith({service: 'fr.miette.app.session'});
    });
});
