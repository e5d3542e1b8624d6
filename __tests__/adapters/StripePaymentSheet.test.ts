import {handleURLCallback, initPaymentSheet, initStripe, presentPaymentSheet} from '@stripe/stripe-react-native';
import {Linking} from 'react-native';
import {modalPresentationMutex} from '../../src/adapters/native/modalPresentationMutex';
import {StripePaymentSheet} from '../../src/adapters/native/StripePaymentSheet';

jest.mock('@stripe/stripe-react-native', () => ({
    handleURLCallback: jest.fn(),
    initStripe: jest.fn(),
    initPaymentSheet: jest.fn(async () => ({})),
    presentPaymentSheet: jest.fn(async () => ({})),
    PaymentSheet: {LinkDisplay: {NEVER: 'never'}},
    PaymentSheetError: {Canceled: 'Canceled'},
}));

const crashReporter = {reportError: jest.fn()};

function presentPayment(overrides) {
    const settings = {publishableKey: 'pk_test_1', isGooglePayEnabled: false, ...overrides};
    return new StripePaymentSheet(settings, crashReporter).presentPayment('pi_1_secret_2');
}

beforeEach(() => {
    jest.clearAllMocks();
});

describe('StripePaymentSheet', () => {
    it('sets the sheet up for the PaymentIntent with a return URL', async () => {
        await presentPayment();

        expect(initStripe).toHaveBeenCalledWith({publishableKey: 'pk_test_1'});
        expect(initPaymentSheet.mock.lastCall[0]).toMatchObject({
            paymentIntentClientSecret: 'pi_1_secret_2',
            returnURL: 'fr.miette.app://stripe-redirect',
        });
    });

    it.each(['applePay', 'googlePay'])('omits %s by default', async wallet => {
        await presentPayment();

        expect(initPaymentSheet.mock.lastCall[0]).not.toHaveProperty(wallet);
    });

    it('offers the configured wallets', async () => {
        await presentPayment({
            publishableKey: 'pk_live_1',
            applePayMerchantId: 'merchant.fr',
            isGooglePayEnabled: true,
        });

        expect(initPaymentSheet.mock.lastCall[0]).toMatchObject({
            applePay: {merchantCountryCode: 'FR'},
            googlePay: {merchantCountryCode: 'FR', testEnv: false},
        });
    });

    it.each([
        [{}, 'succeeded'],
        [{error: {code: 'Canceled'}}, 'cancelled'],
        [{error: {code: 'Failed', type: 'card_error'}}, 'declined'],
        [{error: {code: 'Failed', type: 'api_connection_error'}}, 'failed'],
        [{error: {code: 'Timeout'}}, 'failed'],
    ])('maps the result %j to %s', async (result, expected) => {
        presentPaymentSheet.mockResolvedValueOnce(result);

        expect(await presentPayment()).toBe(expected);
    });

    it('presents the sheet only after a modal has finished appearing', async () => {
        const finishPresentation = await modalPresentationMutex.acquire();

        const payment = presentPayment();
        await new Promise(setImmediate);
        const callCountWhileAppearing = presentPaymentSheet.mock.calls.length;
        finishPresentation();

        expect(callCountWhileAppearing).toBe(0);
        expect(await payment).toBe('succeeded');
    });

    it('fails without presenting when the setup fails', async () => {
        initPaymentSheet.mockResolvedValueOnce({error: {code: 'Failed'}});

        expect(await presentPayment()).toBe('failed');
        expect(presentPaymentSheet).not.toHaveBeenCalled();
    });

    it('fails and reports the error when the SDK rejects', async () => {
        initStripe.mockRejectedValueOnce(new Error('Invalid key'));

        expect(await presentPayment()).toBe('failed');
        expect(crashReporter.reportError).toHaveBeenCalledWith(new Error('Invalid key'));
    });

    it('forwards the 3-D Secure return URL to the SDK', async () => {
        presentPaymentSheet.mockImplementationOnce(async () => {
            Linking.addEventListener.mock.lastCall[1]({url: 'fr.miette.app://stripe-redirect?id=1'});
            return {};
        });

        await presentPayment();

        expect(handleURLCallback).toHaveBeenCalledWith('fr.miette.app://stripe-redirect?id=1');
    });

    it('removes its URL listener when the sheet closes', async () => {
        await presentPayment();

        expect(Linking.addEventListener.mock.results[0].value.remove).toHaveBeenCalledTimes(1);
    });
});
