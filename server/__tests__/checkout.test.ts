import {AvailabilityEntity} from '../src/entities';
import * as references from '../src/modules/bookings/bookingReference';
import {runInParallel} from './support/builders';
import {setUpTestServer} from './support/TestServer';
import {MS_PER_MINUTE, waitUntil} from './support/time';

const server = setUpTestServer();
let customer;

beforeEach(async () => {
    customer = await server.signInCustomer();
});

function listStoredBookings() {
    return server.queryRows('SELECT id FROM bookings WHERE userId = ?', [customer.user.id]);
}

function listPaymentIntents(bookingId) {
    return server.stripeFake.account.listPaymentIntents().filter(({metadata}) => metadata.bookingId === bookingId);
}

/** Without this barrier, the first request stores its PaymentIntent before any other request reaches Stripe. */
function delayIntentCreation(expectedCallCount) {
    const {stripeGateway} = server.services;
    const createPaymentIntent = stripeGateway.createPaymentIntent.bind(stripeGateway);
    const spy = jest.spyOn(stripeGateway, 'createPaymentIntent').mockImplementation(async booking => {
        await waitUntil(() => spy.mock.calls.length >= expectedCallCount);
        return createPaymentIntent(booking);
    });
}

describe('POST /bookings', () => {
    it('creates a pending booking that closes at closeTime in the time zone of the tour', async () => {
        const {status, body} = await customer.requestBooking();

        expect(status).toBe(201);
        expect(body.booking).toMatchObject({
            bookingReference: expect.stringMatching(/^[2-9A-Z]{6}$/),
            date: '2027-06-14',
            partySize: 2,
            status: 'pending_payment',
            acknowledgedAllergens: ['gluten', 'milk', 'nuts'],
            paidAt: null,
            closesAt: '2027-06-14T16:00:00.000Z',
        });
    });

    it.each([
        [1, 4000],
        [2, 7000],
        [6, 21_000],
    ])('charges a party of %i %i cents', async (partySize, totalCents) => {
        const {booking} = await customer.createPendingBooking({partySize, expectedTotalCents: totalCents});

        expect(listPaymentIntents(booking.id)).toMatchObject([{amount: totalCents, currency: 'eur'}]);
    });

    it('allows payment by card only', async () => {
        const {booking} = await customer.createPendingBooking();

        expect(listPaymentIntents(booking.id)).toMatchObject([{payment_method_types: ['card']}]);
    });

    it.each([
        [{partySize: 7}, 'partySize must be an integer from 1 to 6, received 7'],
        [{partySize: 0}, 'partySize must be an integer from 1 to 6, received 0'],
        [{partySize: 1.5}, 'partySize must be an integer from 1 to 6, received 1.5'],
        [{partySize: '2'}, 'partySize must be an integer from 1 to 6, received string'],
        [{date: '2027-02-30'}, 'date: Invalid ISO date'],
        [{date: '0000-01-01'}, 'date must have a year from 2000 to 2999'],
        [{expectedTotalCents: 1e21}, expect.stringMatching(/^expectedTotalCents/)],
        [{acknowledgedAllergens: ['kiwi']}, expect.stringMatching(/^acknowledgedAllergens\.0/)],
        [{tourId: '1'}, 'tourId: Invalid UUID'],
    ])('returns 400 and stores nothing for %j', async (changes, message) => {
        expect(await customer.requestBooking(changes)).toMatchObject({
            status: 400,
            body: {code: 'invalid_input', message},
        });
        expect(await listStoredBookings()).toEqual([]);
    });

    it('returns 400 for an empty Idempotency-Key', async () => {
        const {body} = await customer.requestBooking({}, '');

        expect(body.message).toBe('idempotency-key must be 1 to 100 visible ASCII characters');
    });

    it.each([
        [{expectedTotalCents: 100}, 'price_changed'],
        [{acknowledgedAllergens: ['gluten', 'milk']}, 'allergens_changed'],
        [{acknowledgedAllergens: ['gluten', 'milk', 'nuts', 'fish']}, 'allergens_changed'],
        [{date: '2027-06-13'}, 'date_unavailable'],
        [{date: '2027-12-12'}, 'date_unavailable'],
        [{date: '2999-12-31'}, 'date_unavailable'],
    ])('returns 409 and stores nothing for %j', async (changes, code) => {
        expect(await customer.requestBooking(changes)).toMatchObject({status: 409, body: {code}});
        expect(await listStoredBookings()).toEqual([]);
    });

    it('accepts the allergens in any order', async () => {
        expect((await customer.requestBooking({acknowledgedAllergens: ['nuts', 'gluten', 'milk']})).status).toBe(201);
    });

    it('returns 404 for a draft', async () => {
        const draft = await server.createTour({status: 'draft'});

        expect((await customer.requestBooking({tourId: draft.id})).status).toBe(404);
    });

    it('gives 50 parallel identical requests one booking and one PaymentIntent', async () => {
        delayIntentCreation(50);

        const responses = await runInParallel(50, () => customer.requestBooking({}, 'double-tap'));

        const {booking, paymentClientSecret} = responses[0].body;
        expect(responses.map(({body}) => body.paymentClientSecret)).toEqual(Array(50).fill(paymentClientSecret));
        expect(await listStoredBookings()).toEqual([{id: booking.id}]);
        expect(listPaymentIntents(booking.id)).toMatchObject([{client_secret: paymentClientSecret}]);
    });

    it('returns the paid booking without a secret to a retry after the payment', async () => {
        const {body} = await customer.requestBooking({}, 'retry');
        server.stripeFake.account.attemptPayment(body.paymentClientSecret, 'succeeded');

        expect((await customer.requestBooking({}, 'retry')).body).toMatchObject({
            booking: {id: body.booking.id, status: 'confirmed'},
            paymentClientSecret: null,
        });
    });

    it('returns 409 to a retry after the tour was unpublished', async () => {
        const tour = await server.createTour();
        await customer.requestBooking({tourId: tour.id}, 'retry');
        await server.updateTour(tour, {status: 'draft'});

        expect((await customer.requestBooking({tourId: tour.id}, 'retry')).body.code).toBe('booking_not_payable');
    });

    it('returns 409 when the key is reused with another body', async () => {
        await customer.requestBooking({}, 'reused');

        expect((await customer.requestBooking({date: '2027-06-15'}, 'reused')).body.code).toBe(
            'idempotency_key_reused',
        );
    });

    it("keeps two users' keys apart", async () => {
        await (await server.signInCustomer()).requestBooking({}, 'shared');

        expect((await customer.requestBooking({}, 'shared')).body.booking.userId).toBe(customer.user.id);
    });

    it('draws another reference when the first is taken', async () => {
        const {booking} = await customer.createPendingBooking();
        jest.spyOn(references, 'createBookingReference')
            .mockReturnValueOnce(booking.bookingReference)
            .mockReturnValueOnce('AAAAAA');

        expect((await customer.createPendingBooking()).booking.bookingReference).toBe('AAAAAA');
    });

    it('returns 503 payment_unavailable while Stripe is down', async () => {
        server.stripeFake.outage = 'server_error';

        expect(await customer.requestBooking()).toMatchObject({status: 503, body: {code: 'payment_unavailable'}});
    });

    it.each(['server_error', 'lost_response'])(
        'gives a retry after a Stripe %s one booking and one PaymentIntent',
        async outage => {
            server.stripeFake.outage = outage;
            await customer.requestBooking({}, 'outage');
            server.stripeFake.outage = 'none';

            const {body} = await customer.requestBooking({}, 'outage');

            expect(await listStoredBookings()).toEqual([{id: body.booking.id}]);
            expect(listPaymentIntents(body.booking.id)).toMatchObject([{client_secret: body.paymentClientSecret}]);
        },
    );
});

describe('POST /bookings/:id/payment', () => {
    it.each(['declined', 'abandoned'])('gives one charge when a %s payment is retried', async outcome => {
        const {booking, paymentClientSecret} = await customer.createPendingBooking();
        server.stripeFake.account.attemptPayment(paymentClientSecret, outcome);
        await server.deliverWebhooks();

        const {body} = await customer.post(`/bookings/${booking.id}/payment`);
        server.stripeFake.account.attemptPayment(body.paymentClientSecret, 'succeeded');
        await server.deliverWebhooks();

        expect(await server.readStoredStatus(booking.id)).toBe('confirmed');
        expect(listPaymentIntents(booking.id)).toMatchObject([{amount_received: 7000}]);
    });

    it('cancels the booking and returns no secret after 30 minutes', async () => {
        const {booking} = await customer.createPendingBooking();
        server.advanceClock(30 * MS_PER_MINUTE);

        const {body} = await customer.post(`/bookings/${booking.id}/payment`);

        expect(body).toMatchObject({booking: {status: 'cancelled'}, paymentClientSecret: null});
    });

    it('returns 409 when the operator has closed the date since', async () => {
        const {booking} = await customer.createPendingBooking({date: '2027-07-14'});
        await server.services.dataSource.manager.insert(AvailabilityEntity, {
            tourId: booking.tourId,
            date: '2027-07-14',
            bookable: false,
        });

        expect((await customer.post(`/bookings/${booking.id}/payment`)).body.code).toBe('booking_not_payable');
    });
});
