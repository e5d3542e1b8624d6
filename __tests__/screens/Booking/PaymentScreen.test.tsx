import {act, fireEvent} from '@testing-library/react-native';
import type {FakePaymentChoice} from '../../../dev/stand-ins/FakePaymentSheet';
import {queryServerRows} from '../../support/backOffice';
import {
    ACKNOWLEDGEMENT_LABEL,
    selectDate,
    openBookingForm,
    signInWithCode,
    submitBookingForm,
} from '../../support/bookingActions';
import {createCustomer, createPendingBooking, type Customer} from '../../support/customers';
import {dropRequest, dropResponse, holdNextResponse, interceptRequests} from '../../support/networkFaults';
import {
    findRole,
    findText,
    getVisibleScreen,
    pressButton,
    pressControl,
    pressTopBarButton,
    renderApp,
    selectTab,
} from '../../support/renderApp';
import {setUpTestServer} from '../../support/testServer';

const FAILED_HEADING = 'The payment didn’t go through';

const server = setUpTestServer();

afterEach(() => server.process.setFaults({}));

const findConfirmation = () => findRole('heading', 'You’re booked!');

async function openFormSignedIn() {
    const customer = await createCustomer(server);
    const {adapters} = await openBookingForm(customer.phone);
    return {...customer, paymentSheet: adapters.paymentSheet};
}

/** The sheet answers `paymentChoice` once, and succeeds afterwards. */
async function payUnsuccessfully(paymentChoice: FakePaymentChoice, expectedHeading: string) {
    const customer = await openFormSignedIn();
    customer.phone.paymentChoice = paymentChoice;
    await submitBookingForm(server.getDate());
    await findRole('heading', expectedHeading);
    customer.phone.paymentChoice = 'succeeded';
    return customer;
}

async function listBookingStatuses({user}: Customer) {
    const rows = await queryServerRows(server, 'SELECT status FROM bookings WHERE userId = ? ORDER BY id', [user.id]);
    return rows.map(({status}) => status);
}

describe('Payment', () => {
    it('keeps the booking pending after a decline', async () => {
        const customer = await payUnsuccessfully('declined', 'Your card was declined');

        expect(await listBookingStatuses(customer)).toEqual(['pending_payment']);
    });

    it.each([
        ['declined', 'Your card was declined', 'Try again'],
        ['cancelled', 'Payment not finished', 'Continue to payment'],
        ['abandoned', 'Payment not finished', 'Continue to payment'],
    ] as const)('confirms the same booking when a %s payment is retried', async (choice, heading, buttonName) => {
        const customer = await payUnsuccessfully(choice, heading);

        await pressButton(buttonName);
        await findConfirmation();

        expect(await listBookingStatuses(customer)).toEqual(['confirmed']);
    });

    it('shows the failed state with a retry when the payment sheet fails', async () => {
        const {paymentSheet} = await openFormSignedIn();
        jest.spyOn(paymentSheet, 'presentPayment').mockResolvedValueOnce('failed');

        await submitBookingForm(server.getDate());

        expect(await findRole('heading', FAILED_HEADING)).toBeOnTheScreen();
        expect(await findRole('button', 'Try again')).toBeEnabled();
    });

    it('confirms the same booking when a failed payment is retried', async () => {
        const customer = await openFormSignedIn();
        jest.spyOn(customer.paymentSheet, 'presentPayment').mockResolvedValueOnce('failed');
        await submitBookingForm(server.getDate());

        await pressButton('Try again');
        await findConfirmation();

        expect(await listBookingStatuses(customer)).toEqual(['confirmed']);
    });

    it('presents no second sheet on retry when the card was charged before the sheet failed', async () => {
        const {paymentSheet} = await openFormSignedIn();
        const chargeCard = paymentSheet.presentPayment.bind(paymentSheet);
        jest.spyOn(paymentSheet, 'presentPayment').mockImplementation(secret =>
            chargeCard(secret).then(() => 'failed'),
        );
        await submitBookingForm(server.getDate());
        await findRole('heading', FAILED_HEADING);

        await pressButton('Try again');
        await findConfirmation();

        expect(paymentSheet.presentPayment).toHaveBeenCalledTimes(1);
    });

    it('shows the refunded state, without a retry, when the payment succeeds after closesAt', async () => {
        const {paymentSheet} = await openFormSignedIn();
        const chargeCard = paymentSheet.presentPayment.bind(paymentSheet);
        jest.spyOn(paymentSheet, 'presentPayment').mockImplementation(async secret => {
            await server.advanceClockTo('18:01');
            return chargeCard(secret);
        });

        await submitBookingForm(server.getDate());

        expect(await findText('Your payment is being refunded in full to your card.')).toBeOnTheScreen();
        expect(getVisibleScreen().queryByRole('button', {name: 'Try again'})).toBeNull();
    });

    it('makes one booking for a double tap on Pay', async () => {
        const customer = await openFormSignedIn();
        await selectDate(server.getDate());
        await pressControl('checkbox', ACKNOWLEDGEMENT_LABEL);
        const payButton = await findRole('button', 'Pay');

        await act(async () => {
            fireEvent.press(payButton);
            fireEvent.press(payButton);
        });
        await findConfirmation();

        expect(await listBookingStatuses(customer)).toEqual(['confirmed']);
    });

    it('makes one booking when a response is lost and the customer closes Payment and pays again', async () => {
        const customer = await openFormSignedIn();
        const restoreNetwork = interceptRequests(customer.phone, '/bookings', dropResponse);
        await submitBookingForm(server.getDate());
        await findRole('heading', 'We couldn’t start your payment');
        restoreNetwork();

        await pressTopBarButton('close');
        await pressButton('Pay');
        await findConfirmation();

        expect(await listBookingStatuses(customer)).toEqual(['confirmed']);
    });

    it('resumes the pending booking when the same form is filled in after a restart', async () => {
        const customer = await payUnsuccessfully('cancelled', 'Payment not finished');

        await openBookingForm(customer.phone);
        await submitBookingForm(server.getDate());
        await findConfirmation();

        expect(await listBookingStatuses(customer)).toEqual(['confirmed']);
    });

    it('makes no second booking when a resumed one is confirmed after Payment was closed', async () => {
        const customer = await payUnsuccessfully('cancelled', 'Payment not finished');
        const {bookings} = await openBookingForm(customer.phone);
        const restoreNetwork = interceptRequests(customer.phone, '/bookings/', (forwardRequest, path) =>
            path.endsWith('/payment') ? forwardRequest() : dropRequest(forwardRequest, path),
        );
        await submitBookingForm(server.getDate());
        await findRole('heading', 'Confirming your payment');
        await pressTopBarButton('close');
        restoreNetwork();
        await bookings.refreshBookings();

        await pressButton('Pay');
        await findConfirmation();

        expect(await listBookingStatuses(customer)).toEqual(['confirmed']);
    });

    it('does not show the sheet when Payment was closed before the booking arrived', async () => {
        const customer = await openFormSignedIn();
        const heldResponse = holdNextResponse(customer.phone, '/bookings');
        await submitBookingForm(server.getDate());
        const releaseResponse = await heldResponse;

        await pressTopBarButton('close');
        releaseResponse();
        await pressTopBarButton('back');
        await pressTopBarButton('back');
        await selectTab('myTours');
        await findText('Payment pending');

        expect(await listBookingStatuses(customer)).toEqual(['pending_payment']);
    });

    it('confirms the same booking when a retry follows an outage of the processor', async () => {
        const customer = await openFormSignedIn();
        await server.process.setFaults({stripeOutage: 'server_error'});
        await submitBookingForm(server.getDate());
        await findText('Payments are unavailable right now. Please try again in a moment.');
        await server.process.setFaults({});

        await pressButton('Try again');
        await findConfirmation();

        expect(await listBookingStatuses(customer)).toEqual(['confirmed']);
    });

    it('polls, with no way to pay again, until a payment whose webhook is lost is confirmed', async () => {
        const {phone} = await openFormSignedIn();
        await server.process.setFaults({areWebhooksDropped: true});
        const restoreNetwork = interceptRequests(phone, '/bookings/', dropRequest);
        await submitBookingForm(server.getDate());
        await findRole('heading', 'Confirming your payment');
        expect(getVisibleScreen().queryByRole('button', {name: /Try again|Continue/})).toBeNull();

        restoreNetwork();

        expect(await findConfirmation()).toBeOnTheScreen();
    });

    it('resumes the payment after signing in at a 401', async () => {
        const {api, email} = await openFormSignedIn();
        await api.revokeSession();
        await submitBookingForm(server.getDate());

        await signInWithCode(server, email);

        expect(await findConfirmation()).toBeOnTheScreen();
    });

    it('shows the expired state when a retry comes after 30 minutes', async () => {
        await payUnsuccessfully('declined', 'Your card was declined');
        await server.advanceClockTo('11:01');

        await pressButton('Try again');

        expect(await findText(/^It wasn’t paid within 30 minutes/)).toBeOnTheScreen();
    });

    it('replaces a cancelled booking when the same form is paid after 30 minutes', async () => {
        const customer = await payUnsuccessfully('declined', 'Your card was declined');
        await pressTopBarButton('close');
        await server.advanceClockTo('11:01');

        await pressButton('Pay');
        await findConfirmation();

        expect(await listBookingStatuses(customer)).toEqual(['cancelled', 'confirmed']);
    });
});

describe('Confirmation', () => {
    async function payForTour() {
        const customer = await openFormSignedIn();
        await submitBookingForm(server.getDate());
        await findConfirmation();
        return customer;
    }

    it('downloads the tour automatically', async () => {
        await payForTour();

        expect(await findText('Ready offline')).toBeOnTheScreen();
    });

    it('leads to the booking in My Tours', async () => {
        await payForTour();

        await pressButton('View booking');

        expect(await findRole('button', 'Start')).toBeEnabled();
    });

    it('closes to Explore, not to the form that was paid', async () => {
        await payForTour();

        await pressTopBarButton('close');

        expect(await findRole('radio', 'All neighbourhoods')).toBeOnTheScreen();
    });

    it('leaves one Booking Detail above My Tours after a resumed payment', async () => {
        await renderApp((await createPendingBooking(server)).phone);
        await selectTab('myTours');
        await pressButton(/Flavours of the Marais/);
        await pressButton('Complete payment');
        await pressButton('View booking');
        await findRole('button', 'Start');

        await pressTopBarButton('back');

        expect(await findRole('heading', 'Upcoming')).toBeOnTheScreen();
    });
});
