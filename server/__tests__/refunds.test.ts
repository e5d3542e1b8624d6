import {runInParallel} from './support/builders';
import {setUpTestServer} from './support/TestServer';
import {MS_PER_MINUTE} from './support/time';

const server = setUpTestServer();
let customer;
let booking;

beforeEach(async () => {
    await server.queryRows('DELETE FROM refunds');
    customer = await server.signInCustomer();
    booking = await customer.createPaidBooking();
});

function listStoredRefunds() {
    return server.queryRows('SELECT * FROM refunds');
}

function listStripeRefunds() {
    return server.stripeFake.account.listRefunds(booking.paymentRef);
}

async function runRefundJob() {
    server.advanceClock(MS_PER_MINUTE);
    await server.runJob('submitPendingRefunds');
}

describe('RefundService.requestRefund', () => {
    it('cancels the booking on a full refund', async () => {
        await server.refundBooking(booking.id);

        expect(await customer.getBooking(booking.id)).toMatchObject({status: 'cancelled', refundedCents: 7000});
    });

    it('keeps the booking on a partial refund', async () => {
        await server.refundBooking(booking.id, 1000);

        expect(await customer.getBooking(booking.id)).toMatchObject({status: 'confirmed', refundedCents: 1000});
    });

    it('refunds only the balance after a partial refund', async () => {
        await server.refundBooking(booking.id, 1000);

        expect((await server.refundBooking(booking.id)).amountCents).toBe(6000);
    });

    it('stores who requested the refund and when', async () => {
        await server.refundBooking(booking.id);

        expect(await listStoredRefunds()).toMatchObject([
            {requestedBy: 'operator@miette.test', createdAt: new Date('2027-06-14T08:30:00Z')},
        ]);
    });

    it('e-mails the amount to the customer', async () => {
        await server.refundBooking(booking.id, 1050);

        const [email] = await server.listEmails(customer.user.email, 'Refund');
        expect(email.text).toContain('Refund: €10.50');
    });

    it('never lets parallel refunds exceed the total', async () => {
        const results = await runInParallel(3, () => server.refundBooking(booking.id, 3000).catch(error => error.code));

        expect(results.filter(result => result === 'refund_exceeds_balance')).toHaveLength(1);
    });

    it('stores one refund for a repeated idempotency key', async () => {
        await runInParallel(3, () => server.refundBooking(booking.id, 1000, 'double-click'));

        expect(await listStoredRefunds()).toHaveLength(1);
    });

    it('refuses an unpaid booking', async () => {
        const {booking: pendingBooking} = await customer.createPendingBooking();

        await expect(server.refundBooking(pendingBooking.id)).rejects.toMatchObject({code: 'booking_not_paid'});
    });
});

describe('the submitPendingRefunds job', () => {
    beforeEach(() => server.refundBooking(booking.id, 1000));

    it('submits the refund to Stripe', async () => {
        await runRefundJob();

        expect(listStripeRefunds()).toMatchObject([{amount: 1000}]);
        expect(await listStoredRefunds()).toMatchObject([{status: 'succeeded', refundRef: listStripeRefunds()[0].id}]);
    });

    it('submits it after a Stripe outage', async () => {
        server.stripeFake.outage = 'server_error';
        await runRefundJob();
        server.stripeFake.outage = 'none';

        await runRefundJob();

        expect(await listStoredRefunds()).toMatchObject([{status: 'succeeded'}]);
    });

    it('does not submit it again when the process failed after Stripe accepted it', async () => {
        jest.spyOn(server.services.refunds, 'applyStripeRefund').mockRejectedValueOnce(new Error('Connection lost'));
        await runRefundJob();

        await runRefundJob();

        expect(listStripeRefunds()).toHaveLength(1);
    });

    it('submits it once when two runs overlap', async () => {
        await runInParallel(2, () => server.runJob('submitPendingRefunds'));

        expect(listStripeRefunds()).toHaveLength(1);
    });

    it('learns the outcome of a pending refund without its webhook', async () => {
        server.stripeFake.account.refundOutcome = 'pending';
        await runRefundJob();
        server.stripeFake.account.settleRefund(listStripeRefunds()[0], 'succeeded');

        await runRefundJob();

        expect(await listStoredRefunds()).toMatchObject([{status: 'succeeded'}]);
    });

    it.each([
        ['failed', 'expired_or_canceled_card'],
        ['refused', 'charge_disputed'],
    ])('flags a refund that Stripe has %s', async (outcome, failureReason) => {
        server.stripeFake.account.refundOutcome = outcome;

        await runRefundJob();

        expect(await listStoredRefunds()).toMatchObject([{status: 'failed', failureReason, needsReview: 1}]);
    });
});

describe('a refund that fails after it succeeded', () => {
    let events;

    beforeEach(async () => {
        await server.refundBooking(booking.id);
        await runRefundJob();
        server.stripeFake.account.settleRefund(listStripeRefunds()[0], 'failed');
        events = server.stripeFake.webhooks.takeHeldEvents();
    });

    it('stays failed when its webhooks arrive in reverse order', async () => {
        await server.deliverWebhooks(events.reverse());

        expect(await listStoredRefunds()).toMatchObject([{status: 'failed'}]);
    });

    it("restores the booking's balance once when its webhooks repeat", async () => {
        await server.deliverWebhooks([...events, ...events]);

        expect(await customer.getBooking(booking.id)).toMatchObject({status: 'cancelled', refundedCents: 0});
    });

    it('can be requested again', async () => {
        await server.deliverWebhooks(events);

        await server.refundBooking(booking.id);
        await runRefundJob();

        expect(listStripeRefunds()).toMatchObject([{status: 'failed'}, {status: 'succeeded', amount: 7000}]);
    });
});
