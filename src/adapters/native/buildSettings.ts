import {Config} from 'react-native-config';
import {version} from '../../../package.json';
import type {AppConfig} from '../AppConfig';
import type {StripeSettings} from './StripePaymentSheet';

function requireSetting(name: string): string {
    const value = Config[name];
    if (!value) {
        throw new Error(`${name} was not set in .env when the app was built`);
    }
    return value;
}

export function readAppConfig(): AppConfig {
    return {
        apiUrl: requireSetting('API_URL').replace(/\/$/, ''),
        appVersion: version,
        termsUrl: requireSetting('TERMS_URL'),
        privacyUrl: requireSetting('PRIVACY_URL'),
        supportPhone: requireSetting('SUPPORT_PHONE'),
    };
}

export function readStripeSettings(): StripeSettings {
    return {
        publishableKey: requireSetting('STRIPE_PUBLISHABLE_KEY'),
        applePayMerchantId: Config.APPLE_PAY_MERCHANT_ID || undefined,
        isGooglePayEnabled: Config.GOOGLE_PAY_ENABLED === 'true',
    };
}

export function readSentryDsn(): string | undefined {
    return Config.SENTRY_DSN || undefined;
}
