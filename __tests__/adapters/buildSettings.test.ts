import {readFileSync} from 'node:fs';
import {parseEnv} from 'node:util';
import {Config} from 'react-native-config';
import {readAppConfig, readStripeSettings} from '../../src/adapters/native/buildSettings';

jest.mock('react-native-config', () => ({Config: {}}));

beforeEach(() => {
    Object.assign(Config, parseEnv(readFileSync(`${__dirname}/../../.env.dist`, 'utf8')));
});

describe('buildSettings', () => {
    it('accepts .env.dist as the app configuration', () => {
        expect(readAppConfig()).toMatchObject({apiUrl: 'http://localhost:3000', supportPhone: '+33 1 99 00 12 34'});
    });

    it('removes a trailing slash from API_URL', () => {
        Config.API_URL = 'https://api.example/';

        expect(readAppConfig().apiUrl).toBe('https://api.example');
    });

    it('names a required setting that is empty', () => {
        expect(readStripeSettings).toThrow('STRIPE_PUBLISHABLE_KEY was not set in .env');
    });

    it('leaves both wallets off by default', () => {
        Config.STRIPE_PUBLISHABLE_KEY = 'pk_test_1';

        expect(readStripeSettings()).toEqual({publishableKey: 'pk_test_1', isGooglePayEnabled: false});
    });
});
