import {NativeModules, Platform} from 'react-native';
import {passkeyAuthenticator} from '../../src/adapters/native/passkeyAuthenticator';

jest.mock('react-native-passkey', () => {
    require('react-native').NativeModules.Passkey = {create: jest.fn(), get: jest.fn()};
    return jest.requireActual('react-native-passkey');
});

const nativeModule = NativeModules.Passkey;
const REQUEST_OPTIONS = {challenge: 'YQ', rpId: 'miette.example', timeout: 60_000, userVerification: 'required'};
const CREATION_OPTIONS = {challenge: 'YQ', rp: {id: 'miette.example'}, user: {id: 'dQ'}, pubKeyCredParams: []};

const encodeResult = result => (Platform.OS === 'android' ? JSON.stringify(result) : result);

function setSystemVersion(versions) {
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(Platform.select(versions));
}

beforeEach(() => setSystemVersion({ios: '18.0', android: 34}));

describe('passkeyAuthenticator', () => {
    it('is unsupported before iOS 15 and Android API 28', () => {
        setSystemVersion({ios: '14.8', android: 27});

        expect(passkeyAuthenticator.isSupported()).toBe(false);
    });

    it('returns a registration with the rawId and type that the server requires', async () => {
        const response = {clientDataJSON: 'Yw', attestationObject: 'bw'};
        nativeModule.create.mockResolvedValue(encodeResult({id: 'aWQ', response}));

        const registration = await passkeyAuthenticator.createPasskey(CREATION_OPTIONS);

        expect(registration).toEqual({id: 'aWQ', rawId: 'aWQ', type: 'public-key', response});
    });

    it('passes the request options to the system', async () => {
        nativeModule.get.mockResolvedValue(encodeResult({id: 'aWQ', response: {}}));

        await passkeyAuthenticator.getAssertion(REQUEST_OPTIONS);

        expect(JSON.parse(nativeModule.get.mock.lastCall[0])).toEqual(REQUEST_OPTIONS);
    });

    it('returns null when the user cancels', async () => {
        nativeModule.get.mockRejectedValue({code: 'UserCancelled'});

        expect(await passkeyAuthenticator.getAssertion(REQUEST_OPTIONS)).toBeNull();
    });

    it.each(['NoCredentials', 'TimedOut', 'BadConfiguration'])('rejects with an Error that names %s', async code => {
        nativeModule.get.mockRejectedValue({code});

        await expect(passkeyAuthenticator.getAssertion(REQUEST_OPTIONS)).rejects.toThrow(`failed with ${code}`);
    });
});
