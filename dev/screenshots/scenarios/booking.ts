import type {Booking} from '@miette/domain';
import {createErrorResponse} from '../../fake-api/routes';
import type {ScenarioContext, ScenariosByName} from '../Scenario';
import {exploreScenarios} from './explore';
import {profileScenarios} from './profile';

async function fillBookingForm({t, phone}: ScenarioContext): Promise<void> {
    await phone.pressButton(t('booking.party.increase'));
    await phone.pressButton(/ 19 /);
    await phone.pressControl('checkbox', t('booking.acknowledgement.label'));
}

export const bookingScenarios: ScenariosByName = {
    ...exploreScenarios,
    ...profileScenarios,

    checkout: async context => {
        const {t, phone, customer, captureScreen, captureFullLength} = context;
        await customer.signIn();
        await phone.openScreen('Booking/Form', {tourId: (await customer.findTour()).id});
        await captureScreen('booking-form');
        await phone.pressButton(t('booking.pay'));
        await captureScreen('booking-form-no-date');
        await fillBookingForm(context);
        await captureFullLength('booking-form-filled');

        await phone.setDevice({paymentChoice: 'declined'});
        await phone.pressButton(t('booking.pay'));
        await phone.waitForText(t('booking.payment.declined.title'));
        await captureScreen('payment-declined');
        await phone.setDevice({paymentChoice: 'cancelled'});
        await phone.pressButton(t('common.retry'));
        await phone.waitForText(t('booking.payment.cancelled.title'));
        await captureScreen('payment-cancelled');
        await phone.setNetworkMode('unresponsive');
        await phone.pressButton(t('booking.payment.resume'));
        await captureScreen('payment-preparing');
        await phone.setNetworkMode('offline');
        await captureScreen('payment-offline');
        await phone.setDevice({networkMode: 'online', paymentChoice: 'succeeded'});
        await phone.pressButton(t('common.retry'));
        await phone.waitForText(t('myTours.download.ready'));
        await captureScreen('confirmation');
        await captureFullLength('confirmation-full');
    },

    'checkout-changed': async context => {
        const {t, phone, customer, captureScreen} = context;
        await customer.signIn();
        const tour = await phone.runInApp(({services}, id) => services.api.getTour(id), (await customer.findTour()).id);
        await phone.openScreen('Booking/Form', {tourId: tour.id});
        await fillBookingForm(context);
        await phone.setDevice({
            stubbedResponses: {
                'POST /bookings': createErrorResponse('price_changed', ''),
                [`GET /tours/${tour.id}`]: {status: 200, body: {...tour, priceTiers: tour.priceTiers.slice(0, 1)}},
            },
        });
        await phone.pressButton(t('booking.pay'));
        await phone.waitForText(t('booking.payment.rejected.title'));
        await captureScreen('payment-rejected');
        await phone.pressButton(t('booking.payment.backToForm'));
        await phone.pressButton(t('booking.pay'));
        await captureScreen('booking-form-changed');
    },

    'checkout-failed': async ({t, phone, customer, captureScreen}) => {
        const {booking} = await customer.createPendingBooking();
        await phone.runInApp(({adapters}) => {
            adapters.paymentSheet.presentPayment = async () => 'failed';
        });
        await phone.openModal('Booking/Payment', {bookingId: booking.id});
        await phone.waitForText(t('booking.payment.failed.title'));
        await captureScreen('payment-failed');
    },

    'checkout-resumed': async ({t, phone, customer, captureScreen}) => {
        const {booking} = await customer.createPendingBooking();
        const bookingPath = `/bookings/${booking.id}`;
        await phone.setDevice({
            paymentChoice: 'succeeded',
            stubbedResponses: {[`GET ${bookingPath}`]: {status: 200, body: booking}},
        });
        await phone.openModal('Booking/Payment', {bookingId: booking.id});
        await phone.waitForText(t('booking.payment.confirming.title'));
        await captureScreen('payment-confirming');

        for (const [status, paidAt] of [
            ['expired', null],
            ['refunded', booking.createdAt],
        ] as const) {
            const cancelledBooking: Booking = {...booking, status: 'cancelled', paidAt};
            await phone.runInApp(({services}, changed) => services.bookingStore.saveBooking(changed), cancelledBooking);
            await captureScreen(`payment-${status}`);
        }
    },

    'sign-in-steps': async ({t, phone, customer, captureScreen, captureFullLength}) => {
        await phone.openModal('SignIn/Form', {});
        await captureScreen('sign-in');
        await phone.typeText(t('signIn.email.label'), 'camille');
        await phone.pressButton(t('signIn.email.submit'));
        await captureFullLength('sign-in-invalid-address');
        await phone.typeText(t('signIn.email.label'), customer.email);
        await phone.pressButton(t('signIn.email.submit'));
        await phone.waitForText(t('signIn.code.title'));
        await captureScreen('sign-in-code');
        const code = await customer.readSignInCode();
        await phone.typeText(t('signIn.code.label'), code === '012345' ? '543210' : '012345');
        await captureFullLength('sign-in-wrong-code');
        await phone.typeText(t('signIn.code.label'), code);
        await phone.waitForText(t('signIn.passkey.offerTitle'));
        await captureScreen('sign-in-passkey-offer');
    },
};
