import {readFileSync} from 'node:fs';
import {parseEnv} from 'node:util';

jest.mock('@dr.pogodin/react-native-fs', () => ({}));
jest.mock('@maplibre/maplibre-react-native', () => ({}));
jest.mock('@notifee/react-native', () => ({onBackgroundEvent: jest.fn()}));
jest.mock('@react-native-async-storage/async-storage', () => ({createAsyncStorage: jest.fn()}));
jest.mock('@react-native-community/geolocation', () => ({setRNConfiguration: jest.fn()}));
jest.mock('@react-native-community/netinfo', () => ({configure: jest.fn()}));
jest.mock('@sayem314/react-native-keep-awake', () => ({}));
jest.mock('@sentry/react-native', () => ({init: jest.fn()}));
jest.mock('@stripe/stripe-react-native', () => ({}));
jest.mock('react-native-config', () => ({Config: {}}));
jest.mock('react-native-keychain', () => ({}));
jest.mock('react-native-localize', () => ({}));
jest.mock('react-native-navigation', () => ({}));
jest.mock('react-native-nfc-manager', () => ({}));
jest.mock('react-native-track-player', () => ({registerPlaybackService: jest.fn()}));
jest.mock('../../dev/stand-ins/DevClock');
jest.mock('../../src/startApp', () => ({startApp: jest.fn()}));

/** Returns the adapters that the entry point passes to `startApp`. */
function runEntryPoint(entryPath, stripePublishableKey = 'pk_test_1') {
    const settings = parseEnv(readFileSync(`${__dirname}/../../.env.dist`, 'utf8'));
    Object.assign(require('react-native-config').Config, settings, {STRIPE_PUBLISHABLE_KEY: stripePublishableKey});
    require(`../../${entryPath}`);
    return require('../../src/startApp').startApp.mock.lastCall[0];
}

beforeEach(() => {
    jest.resetModules();
});

describe.each(['index.js', 'dev/index.js'])('%s', entryPath => {
    it('registers the playback service and the notification handler', () => {
        runEntryPoint(entryPath);

        expect(require('react-native-track-player').registerPlaybackService).toHaveBeenCalledTimes(1);
        expect(require('@notifee/react-native').onBackgroundEvent).toHaveBeenCalledTimes(1);
    });

    it('uses the Stripe sheet when a key is set', () => {
        expect(runEntryPoint(entryPath).paymentSheet.constructor.name).toBe('StripePaymentSheet');
    });
});

describe('a release build', () => {
    it('starts Sentry', () => {
        runEntryPoint('index.js');

        expect(require('@sentry/react-native').init).toHaveBeenCalledTimes(1);
    });

    it('throws without a Stripe key', () => {
        expect(() => runEntryPoint('index.js', '')).toThrow('STRIPE_PUBLISHABLE_KEY');
    });
});

describe('a debug build', () => {
    it('does not start Sentry', () => {
        runEntryPoint('dev/index.js');

        expect(require('@sentry/react-native').init).not.toHaveBeenCalled();
    });

    it('uses the fake sheet without a Stripe key', () => {
        expect(runEntryPoint('dev/index.js', '').paymentSheet.constructor.name).toBe('FakePaymentSheet');
    });
});
