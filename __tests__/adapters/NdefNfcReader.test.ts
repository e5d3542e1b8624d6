import {NativeModules, Platform} from 'react-native';
import {NdefNfcReader} from '../../src/adapters/native/NdefNfcReader';

// Only the native module is replaced, so the library's own error mapping and NDEF decoding run.
jest.mock('react-native-nfc-manager', () => {
    require('react-native').NativeModules.NfcManager = {addListener: jest.fn(), removeListeners: jest.fn()};
    return jest.requireActual('react-native-nfc-manager');
});

const nativeModule = NativeModules.NfcManager;
const TEXT_RECORD = {tnf: 1, type: [0x54], payload: [2, ...Buffer.from('enSTICKER-42')]};
const URI_RECORD = {tnf: 1, type: [0x55], payload: [4, ...Buffer.from('miette.example')]};
const CANCELLATION = Platform.select({ios: 'NFCError:200', android: 'cancelled'});

const createMethod = (error, result) => jest.fn((...args) => args.at(-1)(error, result));

function keepRequestPending() {
    nativeModule.requestTechnology.mockImplementationOnce((_techs, _options, settleRequest) => {
        nativeModule.cancelTechnologyRequest.mockImplementationOnce(callback => {
            settleRequest(CANCELLATION);
            callback();
        });
    });
}

beforeEach(() => {
    jest.useFakeTimers();
    Object.assign(nativeModule, {
        start: createMethod(),
        isSupported: createMethod(null, true),
        isEnabled: createMethod(null, true),
        hasTagEventRegistration: createMethod(null, false),
        registerTagEvent: createMethod(),
        unregisterTagEvent: createMethod(),
        requestTechnology: createMethod(null, 'Ndef'),
        cancelTechnologyRequest: createMethod(),
        getTag: createMethod(null, {ndefMessage: [URI_RECORD, TEXT_RECORD]}),
        goToNfcSetting: createMethod(null, true),
    });
});

afterEach(() => jest.clearAllTimers());

describe('NdefNfcReader', () => {
    it('is unsupported without NFC hardware', async () => {
        nativeModule.isSupported = createMethod(null, false);

        expect(await new NdefNfcReader().getAvailability()).toBe('unsupported');
    });

    it('is disabled when NFC is switched off, which only Android allows', async () => {
        nativeModule.isEnabled = createMethod(null, false);

        const availability = await new NdefNfcReader().getAvailability();

        expect(availability).toBe(Platform.select({ios: 'available', android: 'disabled'}));
    });

    it('reads stickerId from the text record of a tag without an id', async () => {
        expect(await new NdefNfcReader().scanSticker('Touch')).toEqual({status: 'read', stickerId: 'STICKER-42'});
    });

    it('passes the prompt to the NDEF request', async () => {
        await new NdefNfcReader().scanSticker('Touch the sticker');

        const [techs, options] = nativeModule.requestTechnology.mock.lastCall;
        expect([techs, options.alertMessage]).toEqual([['Ndef'], 'Touch the sticker']);
    });

    it.each([{}, {ndefMessage: [URI_RECORD]}])(
        'reads no stickerId from a tag without a text record (%#)',
        async tag => {
            nativeModule.getTag = createMethod(null, tag);

            expect(await new NdefNfcReader().scanSticker('Touch')).toEqual({status: 'read', stickerId: null});
        },
    );

    it.each([
        [CANCELLATION, 'cancelled'],
        [Platform.select({ios: 'NFCError:201', android: 'You can only issue one request at a time'}), 'failed'],
    ])('ends the session after the error "%s" and reports %s', async (error, status) => {
        nativeModule.requestTechnology = createMethod(error);

        expect(await new NdefNfcReader().scanSticker('Touch')).toEqual({status});
        expect(nativeModule.cancelTechnologyRequest).toHaveBeenCalledTimes(1);
    });

    it('cancels a scan that is waiting for a tag', async () => {
        keepRequestPending();
        const reader = new NdefNfcReader();
        const scan = reader.scanSticker('Touch');
        await jest.runAllTimersAsync();

        void reader.cancelScan();

        expect(await scan).toEqual({status: 'cancelled'});
    });

    it('opens no session for a scan that is cancelled immediately', async () => {
        const reader = new NdefNfcReader();
        const scan = reader.scanSticker('Touch');

        await reader.cancelScan();

        expect(await scan).toEqual({status: 'cancelled'});
        expect(nativeModule.requestTechnology).not.toHaveBeenCalled();
    });

    it('starts the next scan only after the previous session has ended', async () => {
        nativeModule.cancelTechnologyRequest.mockImplementationOnce(callback => setTimeout(callback, 500));
        const reader = new NdefNfcReader();
        await reader.scanSticker('Touch');

        const nextScan = reader.scanSticker('Touch');
        await jest.advanceTimersByTimeAsync(499);
        const earlyRequestCount = nativeModule.requestTechnology.mock.calls.length;
        await jest.runAllTimersAsync();

        expect(earlyRequestCount).toBe(1);
        expect(await nextScan).toEqual({status: 'read', stickerId: 'STICKER-42'});
    });

    it('opens the NFC settings on Android only', async () => {
        await new NdefNfcReader().openSettings();

        expect(nativeModule.goToNfcSetting).toHaveBeenCalledTimes(Platform.select({ios: 0, android: 1}));
    });
});
