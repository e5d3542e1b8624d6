import {ShopClosureEntity} from '../src/entities';
import {runInParallel} from './support/builders';
import {setUpTestServer} from './support/TestServer';
import {MS_PER_MINUTE} from './support/time';

const server = setUpTestServer();
let customer;

beforeEach(async () => {
    customer = await server.signInCustomer();
});

describe('GET /bookings', () => {
    it('lists the latest date first', async () => {
        for (const date of ['2027-06-15', '2027-06-20', '2027-06-14']) {
            await customer.createPaidBooking({date});
        }

        const {body} = await customer.get('/bookings');

        expect(body.items.map(({date}) => date)).toEqual(['2027-06-20', '2027-06-15', '2027-06-14']);
    });

    it('pages through bookings of one date without a gap or a repeat', async () => {
        await runInParallel(23, () => customer.createPendingBooking());

        const {body: firstPage} = await customer.get('/bookings');
        const {body: secondPage} = await customer.get(`/bookings?cursor=${firstPage.nextCursor}`);

        expect([firstPage.items.length, secondPage.items.length, secondPage.nextCursor]).toEqual([20, 3, null]);
        expect(new Set([...firstPage.items, ...secondPage.items].map(({id}) => id)).size).toBe(23);
    });

    it('accepts a cursor with the largest timestamp', async () => {
        await customer.createPaidBooking();

        const {body} = await customer.get(`/bookings?cursor=99999999999999_${customer.user.id}`);

        expect(body.items).toHaveLength(1);
    });

    it.each(['2', '', '%00', `-1_${'0'.repeat(36)}`])('returns 400 for the cursor "%s"', async cursor => {
        expect((await customer.get(`/bookings?cursor=${cursor}`)).body).toEqual({
            code: 'invalid_input',
            message: 'cursor must be the nextCursor of a previous page',
        });
    });

    it('hides a booking that was not paid in time', async () => {
        await customer.createPendingBooking();
        server.advanceClock(30 * MS_PER_MINUTE);

        expect((await customer.get('/bookings')).body.items).toEqual([]);
    });

    it('lists a refunded booking', async () => {
        await server.refundBooking((await customer.createPaidBooking()).id);

        expect((await customer.get('/bookings')).body.items).toMatchObject([{status: 'cancelled'}]);
    });

    it("omits other users' bookings", async () => {
        await (await server.signInCustomer()).createPaidBooking();

        expect((await customer.get('/bookings')).body.items).toEqual([]);
    });
});

describe('GET /bookings/:id', () => {
    it('reports a paid booking that was never started as expired at closesAt', async () => {
        const booking = await customer.createPaidBooking();
        server.setClock('2027-06-14T16:00:00Z');

        expect((await customer.getBooking(booking.id)).status).toBe('expired');
    });

    it('reports a started booking as expired at closesAt', async () => {
        const booking = await customer.createPaidBooking();
        await customer.post(`/bookings/${booking.id}/start`);
        server.setClock('2027-06-14T16:00:00Z');

        expect((await customer.getBooking(booking.id)).status).toBe('expired');
    });

    it('calculates closesAt on the day that daylight saving time ends', async () => {
        expect(await customer.createPaidBooking({date: '2027-10-31'})).toMatchObject({
            date: '2027-10-31',
            closesAt: '2027-10-31T17:00:00.000Z',
        });
    });
});

describe('POST /bookings/:id/start', () => {
    it.each(['2027-06-15T08:00:00.000Z', '2027-06-15T15:59:00.000Z'])('starts the tour at %s', async now => {
        const booking = await customer.createPaidBooking({date: '2027-06-15'});
        server.setClock(now);

        expect((await customer.post(`/bookings/${booking.id}/start`)).body).toMatchObject({
            status: 'started',
            startedAt: now,
        });
    });

    it.each(['2027-06-14T12:00+02:00', '2027-06-15T09:59+02:00', '2027-06-15T18:00+02:00'])(
        'returns 409 at %s',
        async now => {
            const booking = await customer.createPaidBooking({date: '2027-06-15'});
            server.setClock(now);

            expect(await customer.post(`/bookings/${booking.id}/start`)).toMatchObject({
                status: 409,
                body: {code: 'outside_start_window'},
            });
        },
    );

    it('keeps the first startedAt when it is repeated', async () => {
        const booking = await customer.createPaidBooking();
        await customer.post(`/bookings/${booking.id}/start`);
        server.advanceClock(MS_PER_MINUTE);

        expect((await customer.post(`/bookings/${booking.id}/start`)).body.startedAt).toBe('2027-06-14T08:30:00.000Z');
    });

    it('returns 403 for an unpaid booking', async () => {
        const {booking} = await customer.createPendingBooking();

        expect(await customer.post(`/bookings/${booking.id}/start`)).toMatchObject({
            status: 403,
            body: {code: 'booking_not_paid'},
        });
    });

    it('returns 403 for a refunded booking', async () => {
        const booking = await customer.createPaidBooking();
        await server.refundBooking(booking.id);

        expect((await customer.post(`/bookings/${booking.id}/start`)).status).toBe(403);
    });
});

describe('GET /bookings/:id/content', () => {
    async function getPaidContent() {
        return (await customer.get(`/bookings/${(await customer.createPaidBooking()).id}/content`)).body;
    }

    it('reveals a food stop in both languages', async () => {
        expect((await getPaidContent()).stops[1]).toMatchObject({
            order: 2,
            name: {en: 'Boulangerie Aubépine'},
            address: '12 Rue de Sévigné, 75004 Paris',
            lat: 48.856,
            lng: 2.362,
            stickerId: server.tour.stops[1].stickerId,
            walkingDirections: {en: 'Walk west for 300 m.', fr: 'Marchez 300 m vers l’ouest.'},
            tastingText: {en: 'A butter croissant', fr: 'Un croissant au beurre'},
            allergens: {contains: ['gluten', 'milk'], mayContain: ['nuts']},
        });
    });

    it('returns the route as [lat, lng] points', async () => {
        expect((await getPaidContent()).route.polyline[0]).toEqual([48.856, 2.366]);
    });

    it('gives an audio URL for each language only to a stop with audio', async () => {
        const url = expect.stringMatching(/^\/media\/[0-9a-f]{32}\.mp3$/);

        expect((await getPaidContent()).stops.map(stop => stop.audioUrl)).toEqual([
            {en: url, fr: url},
            null,
            null,
            null,
        ]);
    });

    it("lists the dated closures of a stop's shop", async () => {
        await server.services.dataSource.manager.insert(ShopClosureEntity, {
            shopId: server.tour.stops[1].shopId,
            date: '2027-08-15',
        });

        expect((await getPaidContent()).stops.map(stop => stop.closedDates)).toEqual([[], ['2027-08-15'], [], []]);
    });

    it('serves a tour that was unpublished after the payment', async () => {
        const tour = await server.createTour();
        const booking = await customer.createPaidBooking({tourId: tour.id});

        await server.updateTour(tour, {status: 'draft'});

        expect((await customer.get(`/bookings/${booking.id}/content`)).body.stops).toHaveLength(4);
    });

    it('serves an expired booking', async () => {
        const booking = await customer.createPaidBooking();
        server.setClock('2027-07-01T12:00:00Z');

        expect((await customer.get(`/bookings/${booking.id}/content`)).status).toBe(200);
    });
});
