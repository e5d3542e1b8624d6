import {randomUUID} from 'node:crypto';
import {createEvent} from '../../dev/stripe-fake/WebhookSender';
import {runInParallel} from './support/builders';
import {setUpTestServer} from './support/TestServer';

const server = setUpTestServer();
let customer;
let booking;

beforeEach(async () => {
    await server.queryRows('DELETE FROM refunds');
    customer = await server.signInCustomer();
    booking = await customer.createPaidBooking();
});

function createDashboardRefund(amount, metadata = {}) {
    return server.stripeFake.account.createRefund({payment_intent: booking.paymentRef, amount, metadata});
}

function listStoredRefunds() {
    return server.queryRows('SELECT amountCents, status, requestedBy FROM refunds ORDER BY id');
}

describe("a refund made in Stripe's dashboard", () => {
    it('withdraws the content when it is full', async () => {
        createDashboardRefund(7000);

        await server.deliverWebhooks();

        expect((await customer.get(`/bookings/${booking.id}/content`)).status).toBe(403);
    });

    it('keeps the booking when it is partial', async () => {
        createDashboardRefund(1000);

        await server.deliverWebhooks();

        expect(await customer.getBooking(booking.id)).toMatchObject({status: 'confirmed', refundedCents: 1000});
    });

    it("cancels the booking when it covers the balance left by an operator's refund", async () => {
        await server.refundBooking(booking.id, 1000);
        await server.runJob('submitPendingRefunds');
        createDashboardRefund(6000);

        await server.deliverWebhooks();

        expect(await customer.getBooking(booking.id)).toMatchObject({status: 'cancelled', refundedCents: 7000});
    });

    it('is stored once for parallel copies of its events', async () => {
        createDashboardRefund(1000);
        const events = server.stripeFake.webhooks.takeHeldEvents();

        await runInParallel(5, () => server.deliverWebhooks(events));

        expect(await listStoredRefunds()).toEqual([{amountCents: 1000, status: 'succeeded', requestedBy: 'Stripe'}]);
    });

    it('is announced to the customer once', async () => {
        createDashboardRefund(7000);

        await server.deliverWebhooks();

        expect(await server.listEmails(customer.user.email, 'Refund')).toMatchObject([
            {text: expect.stringContaining('Your booking is cancelled')},
        ]);
    });

    it('is polled, and not submitted again, while it is pending', async () => {
        server.stripeFake.account.refundOutcome = 'pending';
        const stripeRefund = createDashboardRefund(1000);
        await server.deliverWebhooks();
        server.stripeFake.account.settleRefund(stripeRefund, 'succeeded');

        await server.runJob('submitPendingRefunds');

        expect(await listStoredRefunds()).toMatchObject([{status: 'succeeded'}]);
        expect(server.stripeFake.account.listRefunds(booking.paymentRef)).toHaveLength(1);
    });

    it('returns to the balance when it fails', async () => {
        server.stripeFake.account.settleRefund(createDashboardRefund(1000), 'failed');

        await server.deliverWebhooks();

        expect(await listStoredRefunds()).toMatchObject([{status: 'failed'}]);
        expect((await customer.getBooking(booking.id)).refundedCents).toBe(0);
    });

    it('leaves the booking unchanged when its failure arrives first', async () => {
        server.stripeFake.account.settleRefund(createDashboardRefund(7000), 'failed');

        await server.deliverWebhooks(server.stripeFake.webhooks.takeHeldEvents().reverse());

        expect(await customer.getBooking(booking.id)).toMatchObject({status: 'confirmed', refundedCents: 0});
    });

    it('cancels the booking when it arrives before the event of the payment', async () => {
        const payment = await customer.createPendingBooking();
        booking = payment.booking;
        server.stripeFake.account.attemptPayment(payment.paymentClientSecret, 'succeeded');
        createDashboardRefund(7000);

        await server.deliverWebhooks(server.stripeFake.webhooks.takeHeldEvents().reverse());

        expect(await customer.getBooking(booking.id)).toMatchObject({status: 'cancelled', refundedCents: 7000});
    });

    it.each([
        [[4000], {status: 'confirmed', refundedCents: 4000}],
        [[7000], {status: 'cancelled', refundedCents: 7000}],
        [[3500, 3500], {status: 'cancelled', refundedCents: 7000}],
    ])("of %j cents replaces an operator's queued refund that no longer fits", async (amounts, expected) => {
        await server.refundBooking(booking.id, 4000);
        amounts.forEach(amount => createDashboardRefund(amount));

        await server.deliverWebhooks();
        await server.runJob('submitPendingRefunds');

        expect(await customer.getBooking(booking.id)).toMatchObject(expected);
    });

    it.each(['pi_unknown', null])('is ignored for the PaymentIntent %s', async paymentRef => {
        const stripeRefund = {...createDashboardRefund(1000), payment_intent: paymentRef};

        await server.deliverWebhooks([createEvent('refund.created', stripeRefund)]);

        expect(await listStoredRefunds()).toEqual([]);
    });
});

describe('a refund whose row is missing from a restored backup', () => {
    it('is stored again from its event', async () => {
        createDashboardRefund(7000, {refundId: randomUUID()});

        await server.deliverWebhooks();

        expect(await listStoredRefunds()).toMatchObject([{amountCents: 7000, status: 'succeeded'}]);
    });
});
