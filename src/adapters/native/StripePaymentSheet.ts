import {
    handleURLCallback,
    initPaymentSheet,
    initStripe,
    PaymentSheet as StripeSheet,
    PaymentSheetError,
    presentPaymentSheet,
} from '@stripe/stripe-react-native';
import {Linking} from 'react-native';
import {colors, radii} from '../../styles/theme';
import type {CrashReporter} from '../CrashReporter';
import type {PaymentOutcome, PaymentSheet} from '../PaymentSheet';
import {modalPresentationMutex} from './modalPresentationMutex';

/** Registered in Info.plist. On Android, Stripe's SDK registers a return URL of its own. */
const RETURN_URL = 'fr.miette.app://stripe-redirect';
const MERCHANT_COUNTRY_CODE = 'FR';

export interface StripeSettings {
    publishableKey: string;
    applePayMerchantId?: string;
    isGooglePayEnabled: boolean;
}

export class StripePaymentSheet implements PaymentSheet {
    constructor(
        private readonly settings: StripeSettings,
        private readonly crashReporter: CrashReporter,
    ) {}

    async presentPayment(paymentClientSecret: string): Promise<PaymentOutcome> {
        const subscription = Linking.addEventListener('url', ({url}) => handleURLCallback(url));
        try {
            return await this.collectPayment(paymentClientSecret);
        } catch (error) {
            this.crashReporter.reportError(error);
            return 'failed';
        } finally {
            subscription.remove();
        }
    }

    private async collectPayment(paymentClientSecret: string): Promise<PaymentOutcome> {
        const {publishableKey, applePayMerchantId} = this.settings;
        await initStripe({publishableKey, merchantIdentifier: applePayMerchantId});
        const setup = await initPaymentSheet(this.createSheetOptions(paymentClientSecret));
        if (setup.error) {
            return 'failed';
        }

        // The Payment modal requests the sheet when it mounts, which is before it has appeared.
        await modalPresentationMutex.waitForUnlock();
        const {error} = await presentPaymentSheet();
        if (!error) {
            return 'succeeded';
        }
        // The sheet shows most declines itself and stays open; closing it afterwards is a cancellation.
        if (error.code === PaymentSheetError.Canceled) {
            return 'cancelled';
        }
        return error.type === 'card_error' ? 'declined' : 'failed';
    }

    private createSheetOptions(paymentIntentClientSecret: string): StripeSheet.SetupParams {
        const {publishableKey, applePayMerchantId, isGooglePayEnabled} = this.settings;
        const wallet = {merchantCountryCode: MERCHANT_COUNTRY_CODE};
        const testEnv = publishableKey.startsWith('pk_test_');
        return {
            paymentIntentClientSecret,
            merchantDisplayName: 'Miette',
            returnURL: RETURN_URL,
            style: 'alwaysLight',
            appearance: {colors: {primary: colors.primary}, shapes: {borderRadius: radii.control}},
            link: {display: StripeSheet.LinkDisplay.NEVER},
            ...(applePayMerchantId && {applePay: wallet}),
            ...(isGooglePayEnabled && {googlePay: {...wallet, testEnv}}),
        };
    }
}
