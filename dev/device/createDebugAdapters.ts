import {Alert} from 'react-native';
import {Config} from 'react-native-config';
import type {Adapters} from '../../src/adapters/Adapters';
import {readAppConfig} from '../../src/adapters/native/buildSettings';
import {createNativeAdapters} from '../../src/adapters/native/createNativeAdapters';
import {DevClock} from '../stand-ins/DevClock';
import {type FakePaymentChoice, FakePaymentSheet} from '../stand-ins/FakePaymentSheet';

/** An Android alert shows at most three buttons, so there is none for `abandoned`. */
function choosePaymentOutcome(): Promise<FakePaymentChoice> {
    return new Promise(resolve => {
        Alert.alert('Test payment', 'Set STRIPE_PUBLISHABLE_KEY in .env to use Stripe’s sheet.', [
            {text: 'Cancel', style: 'cancel', onPress: () => resolve('cancelled')},
            {text: 'Decline', onPress: () => resolve('declined')},
            {text: 'Pay', onPress: () => resolve('succeeded')},
        ]);
    });
}

export function createDebugAdapters(): Adapters {
    const {apiUrl} = readAppConfig();
    const adapters = createNativeAdapters({
        crashReporter: {reportError: error => console.error(error)},
        paymentSheet: Config.STRIPE_PUBLISHABLE_KEY ? undefined : new FakePaymentSheet(apiUrl, choosePaymentOutcome),
    });
    const clock = new DevClock(apiUrl, adapters.keyValueStore);
    void clock.startPolling();
    return {...adapters, clock};
}
