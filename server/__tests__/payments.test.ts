import Stripe from 'stripe';
import {createEvent, FAKE_WEBHOOK_SECRET} from '../../dev/stripe-fake/WebhookSender';
import {runInParallel} from './support/builders';
import {setUpTestServer} from './support/TestServer';
import {advanceRealTime, MS_PER_MINUTE} from './support/time';

const server = setUpTestServer();
let customer;
let booking;
let paymentClientSecret;

beforeEach(async () => {
    await server.queryRows("UPDATE bookings SET status = 'cancelled' WHERE status = 'pending_payment'");
    customer = await server.signInCustomer();
    ({booking, paymentClientSecret} = await customer.createPendingBooking());
});

/** Returns the webhook event of the attempt without delivering it. */
function attemptPayment(outcome = 'succeeded') {
    server.stripeFake.account.attemptPayment(paymentClientSecret, outcome);
    return server.stripeFake.webhooks.takeHeldEvents()[0];
}

function deliverEvent(event, secret?) {
    return server.stripeFake.webhooks.deliverEvent(event, secret);
}

function readStatus() {
    return server.readStoredStatus(booking.id);
}

async function submitRefunds() {
    await server.runJob('submitPendingRefunds');
    return server.stripeFake.account.listRefunds(booking.paymentRef);
}

describe('POST /webhooks/stripe', () => {
    it('confirms the booking', async () => {
        await deliverEvent(attemptPayment());

        expect(await readStatus()).toBe('confirmed');
    });

    it('keeps a declined booking pending', async () => {
        await deliverEvent(attemptPayment('declined'));

        expect(await readStatus()).toBe('pending_payment');
    });

    it('ignores a decline that arrives after the success', async () => {
        const declineEvent = attemptPayment('declined');
        await deliverEvent(attemptPayment());

        await deliverEvent(declineEvent);

        expect(await readStatus()).toBe('confirmed');
    });

    it('leaves a started booking started when the event repeats', async () => {
        const event = attemptPayment();
        await deliverEvent(event);
        await customer.post(`/bookings/${booking.id}/start`);

        await deliverEvent(event);

        expect(await readStatus()).toBe('started');
    });

    it('sends one e-mail for parallel copies of the event under different ids', async () => {
        const {type, data} = attemptPayment();

        await runInParallel(10, () => deliverEvent(createEvent(type, data.object)));

        expect(await server.listEmails(customer.user.email)).toHaveLength(1);
    });

    it('returns 500 and rolls the status back when the e-mail cannot be queued', async () => {
        jest.spyOn(server.services.outbox, 'enqueueCustomerEmail').mockRejectedValueOnce(new Error('Connection lost'));

        const statusCode = await deliverEvent(attemptPayment());

        expect([statusCode, await readStatus()]).toEqual([500, 'pending_payment']);
    });

    it('gives one confirmation and one e-mail when a failed event is replayed twice', async () => {
        const event = attemptPayment();
        jest.spyOn(server.services.outbox, 'enqueueCustomerEmail').mockRejectedValueOnce(new Error('Connection lost'));
        await deliverEvent(event);

        await deliverEvent(event);
        await deliverEvent(event);

        expect(await readStatus()).toBe('confirmed');
        expect(await server.listEmails(customer.user.email)).toHaveLength(1);
    });

    it("confirms the booking on Stripe's own retry of a failed event", async () => {
        const event = attemptPayment();
        jest.spyOn(server.services.outbox, 'enqueueCustomerEmail').mockRejectedValueOnce(new Error('Connection lost'));
        server.stripeFake.webhooks.isHolding = false;

        await server.stripeFake.webhooks.publishEvent(event);

        expect(await readStatus()).toBe('confirmed');
    });

    it('returns 400 and confirms nothing for a wrong signature', async () => {
        const statusCode = await deliverEvent(attemptPayment(), 'whsec_wrong');

        expect([statusCode, await readStatus()]).toEqual([400, 'pending_payment']);
    });

    it('returns 400 without a signature', async () => {
        const {body} = await server.visitor.post('/webhooks/stripe', attemptPayment());

        expect(body.code).toBe('invalid_signature');
    });

    it.each([
        [1, 204],
        [6, 400],
    ])('answers a signature that is %i minutes old with %i', async (ageMin, status) => {
        const payload = JSON.stringify(attemptPayment());
        const signature = Stripe.webhooks.generateTestHeaderString({payload, secret: FAKE_WEBHOOK_SECRET});
        const headers = {'content-type': 'application/json', 'stripe-signature': signature};
        advanceRealTime(ageMin * MS_PER_MINUTE);

        expect((await server.visitor.post('/webhooks/stripe', payload, headers)).status).toBe(status);
    });

    it.each([{amount_received: 50}, {amount: 50}, {currency: 'usd'}, {id: 'pi_unknown'}])(
        'confirms nothing for %j',
        async changes => {
            const {type, data} = attemptPayment();

            const statusCode = await deliverEvent(createEvent(type, {...data.object, ...changes}));

            expect([statusCode, await readStatus()]).toEqual([204, 'pending_payment']);
        },
    );

    it('confirms a payment at minute 29 whose webhook arrives at minute 31', async () => {
        server.advanceClock(29 * MS_PER_MINUTE);
        const event = attemptPayment();
        server.advanceClock(2 * MS_PER_MINUTE);

        await deliverEvent(event);

        expect(await readStatus()).toBe('confirmed');
    });

    it('confirms once, and refunds nothing, when that webhook races the cancellation job and a read', async () => {
        server.advanceClock(29 * MS_PER_MINUTE);
        const event = attemptPayment();
        server.advanceClock(2 * MS_PER_MINUTE);

        await Promise.all([
            server.runJob('cancelUnpaidBookings'),
            deliverEvent(event),
            customer.getBooking(booking.id),
        ]);

        expect(await server.listEmails(customer.user.email)).toMatchObject([
            {subject: expect.stringMatching(/is confirmed$/)},
        ]);
        expect(await submitRefunds()).toEqual([]);
    });

    it('confirms the booking while SMTP is down', async () => {
        server.api.inbox.isAvailable = false;

        await deliverEvent(attemptPayment());

        expect(await readStatus()).toBe('confirmed');
    });
});

describe('a payment whose webhook is lost', () => {
    it('is confirmed by GET /bookings/:id', async () => {
        attemptPayment();

        expect(await customer.getBooking(booking.id)).toMatchObject({
            status: 'confirmed',
            paidAt: '2027-06-14T08:30:00.000Z',
        });
    });

    it('is confirmed by GET /bookings', async () => {
        attemptPayment();

        expect((await customer.get('/bookings')).body.items).toMatchObject([{status: 'confirmed'}]);
    });

    it('is read as pending while Stripe is down', async () => {
        attemptPayment();
        server.stripeFake.outage = 'server_error';

        expect((await customer.getBooking(booking.id)).status).toBe('pending_payment');
    });
});

describe('the cancelUnpaidBookings job', () => {
    it.each([
        [29, 'pending_payment'],
        [30, 'cancelled'],
    ])('at minute %i leaves an unpaid booking %s', async (minute, status) => {
        server.advanceClock(minute * MS_PER_MINUTE);

        await server.runJob('cancelUnpaidBookings');

        expect(await readStatus()).toBe(status);
    });

    it('makes a declined PaymentIntent unpayable', async () => {
        attemptPayment('declined');
        server.advanceClock(30 * MS_PER_MINUTE);

        await server.runJob('cancelUnpaidBookings');

        expect(() => attemptPayment()).toThrow('PaymentIntent status is canceled');
    });

    it('confirms a payment at minute 29 whose webhook never arrives', async () => {
        server.advanceClock(29 * MS_PER_MINUTE);
        attemptPayment();
        server.advanceClock(MS_PER_MINUTE);

        await server.runJob('cancelUnpaidBookings');

        expect(await readStatus()).toBe('confirmed');
    });

    it('cancels nothing while Stripe is down', async () => {
        server.advanceClock(30 * MS_PER_MINUTE);
        server.stripeFake.outage = 'server_error';

        await server.runJob('cancelUnpaidBookings');

        expect(await readStatus()).toBe('pending_payment');
    });

    it('cancels a booking that never got a PaymentIntent', async () => {
        await server.queryRows('UPDATE bookings SET paymentRef = NULL WHERE id = ?', [booking.id]);
        server.advanceClock(30 * MS_PER_MINUTE);

        await server.runJob('cancelUnpaidBookings');

        expect(await readStatus()).toBe('cancelled');
    });
});

describe.each([
    [
        'for a cancelled booking',
        () => server.queryRows("UPDATE bookings SET status = 'cancelled' WHERE id = ?", [booking.id]),
    ],
    ['after closesAt', () => server.setClock('2027-06-14T16:00:00Z')],
    ['after the account is deleted', () => customer.delete('/me')],
])('a payment that succeeds %s', (_description, makePaymentLate) => {
    it('is refunded in full, once', async () => {
        await makePaymentLate();
        const event = attemptPayment();

        await deliverEvent(event);
        await deliverEvent(event);

        expect(await submitRefunds()).toMatchObject([{amount: 7000, status: 'succeeded'}]);
    });

    it('leaves the booking cancelled', async () => {
        await makePaymentLate();

        await deliverEvent(attemptPayment());

        expect(await readStatus()).toBe('cancelled');
    });
});
