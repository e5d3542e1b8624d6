import {changeStop, createProgress} from '../support/builders';
import {createTourWithShop, requestRefund, setUpOperatorTest} from './operatorSupport';

const {server, clients} = setUpOperatorTest();

const getBooking = async id => (await clients.operator.get(`/operator/bookings/${id}`)).body;
const changeDate = (id, date) => clients.operator.post(`/operator/bookings/${id}/date-changes`, {date});
const listCustomerEmails = () => server.listEmails(clients.customer.user.email);

async function listBookingIds(query) {
    const response = await clients.operator.get(`/operator/bookings?${new URLSearchParams(query)}`);
    return response.body.items.map(booking => booking.id);
}

describe('GET /operator/bookings', () => {
    it('finds a reference typed in lower case with spaces', async () => {
        const {id, bookingReference} = await clients.customer.createPaidBooking();

        expect(await listBookingIds({search: [...bookingReference.toLowerCase()].join(' ')})).toEqual([id]);
    });

    it("finds a customer's bookings by e-mail address, newest first", async () => {
        const first = await clients.customer.createPaidBooking();
        const second = await clients.customer.createPaidBooking({date: '2027-06-15'});

        expect(await listBookingIds({search: clients.customer.user.email.toUpperCase()})).toEqual([
            second.id,
            first.id,
        ]);
    });

    it.each(['%', '%@miette.test', 'nobody@miette.test'])('finds nothing for %s', async search => {
        await clients.customer.createPaidBooking();

        expect(await listBookingIds({search})).toEqual([]);
    });

    it('lists the bookings that visit a shop on a date', async () => {
        const {tour, shopId} = await createTourWithShop(server);
        const {id} = await clients.customer.createPaidBooking({tourId: tour.id});
        await clients.customer.createPaidBooking({tourId: tour.id, date: '2027-06-15'});
        await clients.customer.createPaidBooking();

        expect(await listBookingIds({shopId, date: '2027-06-14'})).toEqual([id]);
    });
});

describe('GET /operator/bookings/:id', () => {
    it('returns the progress of each stop', async () => {
        const {id} = await clients.customer.createPaidBooking();
        await clients.customer.syncProgress(id, [createProgress(server.tour.stops[1])]);

        expect((await getBooking(id)).stops.map(stop => stop.progress)).toEqual([
            null,
            {completedAt: '2027-06-14T09:00:00.000Z', method: 'swipe', quizScore: null},
            null,
            null,
        ]);
    });

    it('has no e-mail address after the account is deleted', async () => {
        const {id} = await clients.customer.createPaidBooking();
        await clients.customer.delete('/me');

        expect(await getBooking(id)).toMatchObject({email: null, totalCents: 7000});
    });
});

describe('POST /operator/bookings/:id/date-changes', () => {
    it('moves the date and the closing time', async () => {
        const {id} = await clients.customer.createPaidBooking();

        await changeDate(id, '2027-11-02');

        expect(await clients.customer.getBooking(id)).toMatchObject({
            date: '2027-11-02',
            closesAt: '2027-11-02T17:00:00.000Z',
        });
    });

    it('stores who changed the date and when, once for a repeated request', async () => {
        const {id} = await clients.customer.createPaidBooking();

        await Promise.all([changeDate(id, '2027-06-16'), changeDate(id, '2027-06-16')]);

        expect((await getBooking(id)).dateChanges).toMatchObject([
            {
                previousDate: '2027-06-14',
                newDate: '2027-06-16',
                changedBy: 'operator@miette.test',
                createdAt: '2027-06-14T08:30:00.000Z',
            },
        ]);
    });

    it('e-mails the customer in their language', async () => {
        const {id} = await clients.customer.createPaidBooking();
        await clients.customer.patch('/me', {locale: 'fr'});

        await changeDate(id, '2027-06-16');

        const text = expect.stringContaining('du lundi 14 juin 2027 au mercredi 16 juin 2027');
        expect(await listCustomerEmails()).toContainEqual(expect.objectContaining({text}));
    });

    it('gives a booking that expired without being started a new day', async () => {
        const {id} = await clients.customer.createPaidBooking();
        server.setClock('2027-06-15T08:00:00.000Z');

        await changeDate(id, '2027-06-16');

        expect((await getBooking(id)).status).toBe('confirmed');
    });

    it('announces an allergen that was added while the booking was expired', async () => {
        const tour = await server.createTour();
        const {id} = await clients.customer.createPaidBooking({tourId: tour.id});
        server.setClock('2027-06-15T08:00:00.000Z');
        await server.updateTour(tour, changeStop(tour, 2, {allergens: {contains: ['sesame'], mayContain: []}}));

        await changeDate(id, '2027-06-16');

        expect(await listCustomerEmails()).toContainEqual(
            expect.objectContaining({text: expect.stringContaining('sesame')}),
        );
    });

    it('refuses a date that is not bookable', async () => {
        const {id} = await clients.customer.createPaidBooking();

        expect((await changeDate(id, '2027-06-13')).body.code).toBe('date_unavailable');
    });

    it('refuses a booking that has started', async () => {
        const {id} = await clients.customer.createPaidBooking();
        await clients.customer.post(`/bookings/${id}/start`);

        expect((await changeDate(id, '2027-06-16')).body.code).toBe('booking_not_movable');
    });
});

describe('POST /operator/bookings/:id/refunds', () => {
    it('cancels the booking with a full refund', async () => {
        const {id} = await clients.customer.createPaidBooking();

        await requestRefund(clients.operator, id, 7000);

        expect(await getBooking(id)).toMatchObject({status: 'cancelled', refundedCents: 7000});
    });

    it('keeps the booking with a partial refund', async () => {
        const {id} = await clients.customer.createPaidBooking();

        await requestRefund(clients.operator, id, 1250);

        expect(await getBooking(id)).toMatchObject({status: 'confirmed', refundedCents: 1250});
    });

    it('stores who refunded and when, once for a repeated request', async () => {
        const {id} = await clients.customer.createPaidBooking();

        await Promise.all([1, 2].map(() => requestRefund(clients.operator, id, 1250, 'key')));

        expect((await getBooking(id)).refunds).toMatchObject([
            {amountCents: 1250, requestedBy: 'operator@miette.test', createdAt: '2027-06-14T08:30:00.000Z'},
        ]);
    });

    it('refuses a used key with another amount', async () => {
        const {id} = await clients.customer.createPaidBooking();
        await requestRefund(clients.operator, id, 1250, 'key');

        expect((await requestRefund(clients.operator, id, 2000, 'key')).body.code).toBe('idempotency_key_reused');
    });

    it('refuses more than the balance', async () => {
        const {id} = await clients.customer.createPaidBooking();

        expect((await requestRefund(clients.operator, id, 7001)).body.code).toBe('refund_exceeds_balance');
    });
});
