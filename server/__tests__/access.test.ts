import {randomUUID} from 'node:crypto';
import {listAudioIds} from '../src/modules/tours/stopQueries';
import {listRoutes} from './support/listRoutes';
import {setUpTestServer} from './support/TestServer';
import {MS_PER_MINUTE} from './support/time';

const server = setUpTestServer();

const PUBLIC_ROUTES = [
    'GET /.well-known/apple-app-site-association',
    'GET /.well-known/assetlinks.json',
    'GET /admin',
    'GET /admin/*',
    'GET /credits',
    'GET /health',
    'GET /maps/*',
    'GET /media/*',
    'GET /openapi.json',
    'GET /posts',
    'GET /posts/:id',
    'GET /ready',
    'GET /tours',
    'GET /tours/:id',
    'GET /tours/:id/availability',
    'GET /tours/:id/reviews',
    'POST /auth/code/request',
    'POST /auth/code/verify',
    'POST /auth/operator/verify',
    'POST /auth/passkey/sign-in/options',
    'POST /auth/passkey/sign-in/verify',
    'POST /webhooks/stripe',
];

/** Calls every route under `urlPrefix` without a body, and returns each route's status. */
async function callEveryRoute(client, urlPrefix = '/') {
    const routes = (await listRoutes(server.services)).filter(({url}) => url.startsWith(urlPrefix));
    return Promise.all(
        routes.map(async ({method, url}) => {
            const {status} = await client.sendRequest({method, url: url.replace(/:\w+|\*/g, randomUUID())});
            return {route: `${method} ${url}`, status};
        }),
    );
}

function callBookingRoutes(client, bookingId) {
    return Promise.all([
        client.get(`/bookings/${bookingId}/content`),
        client.get(`/bookings/${bookingId}`),
        client.post(`/bookings/${bookingId}/payment`),
        client.post(`/bookings/${bookingId}/start`),
        client.post('/progress/sync', {bookingId, progress: []}),
        client.post('/reviews', {bookingId, rating: 5, authorDisplay: 'Marie'}),
        client.post('/contact', {bookingId, subject: 'Hello', body: 'A question'}),
    ]);
}

/** Returns the names, addresses, positions, media URLs and sticker ids that `client` can read on any route. */
async function listRevealedValues(client, bookingId) {
    const {id, stops} = server.tour;
    const responses = [
        await client.get(`/bookings/${bookingId}/content`),
        ...(await callBookingRoutes(client, bookingId)),
        ...(await Promise.all(['/bookings', '/credits', '/tours', `/tours/${id}`].map(url => client.get(url)))),
    ];
    const files = await server.services.media.listFiles(
        stops.flatMap(stop => [...stop.photoIds, ...listAudioIds(stop)]),
    );
    const responseText = JSON.stringify(responses.map(({body}) => body));
    return [
        ...stops.flatMap(stop => [stop.name.en, stop.address, stop.lat, stop.lng, stop.stickerId ?? []].flat()),
        ...files.map(file => file.url),
    ].filter(value => responseText.includes(value));
}

describe('authentication', () => {
    it('is required by every route that is not on the public list', async () => {
        const results = await callEveryRoute(server.visitor);

        const openRoutes = results.filter(({status}) => status !== 401).map(({route}) => route);
        expect(openRoutes.sort()).toEqual(PUBLIC_ROUTES);
    });

    it.each(['customer@miette.test', 'operator@miette.test'])(
        'refuses an app token of %s on every operator route before validation',
        async email => {
            const results = await callEveryRoute(await server.signInCustomer(email), '/operator/');

            expect(new Set(results.map(({status}) => status))).toEqual(new Set([403]));
        },
    );
});

describe("another user's booking", () => {
    it('is a 404 on every route', async () => {
        const booking = await (await server.signInCustomer()).createPaidBooking();

        const responses = await callBookingRoutes(await server.signInCustomer(), booking.id);

        expect(responses.map(({status}) => status)).toEqual(Array(7).fill(404));
    });
});

describe("a stop's name, address, position, media and stickerId", () => {
    let customer;

    beforeEach(async () => {
        customer = await server.signInCustomer();
    });

    it('are revealed for a paid booking', async () => {
        const booking = await customer.createPaidBooking();

        expect(await listRevealedValues(customer, booking.id)).toHaveLength(24);
    });

    it('are hidden from a signed-out visitor', async () => {
        const booking = await customer.createPaidBooking();

        expect(await listRevealedValues(server.visitor, booking.id)).toEqual([]);
    });

    it('are hidden from another user', async () => {
        const booking = await customer.createPaidBooking();

        expect(await listRevealedValues(await server.signInCustomer(), booking.id)).toEqual([]);
    });

    it('are hidden for an unpaid booking', async () => {
        const {booking} = await customer.createPendingBooking();

        expect(await listRevealedValues(customer, booking.id)).toEqual([]);
    });

    it('are hidden for an unpaid booking past closesAt when no job has run', async () => {
        const {booking} = await customer.createPendingBooking();
        server.setClock('2027-06-15T12:00:00Z');

        expect(await listRevealedValues(customer, booking.id)).toEqual([]);
    });

    it('are hidden for a booking cancelled without payment', async () => {
        const {booking} = await customer.createPendingBooking();
        server.advanceClock(30 * MS_PER_MINUTE);
        await server.runJob('cancelUnpaidBookings');

        expect(await listRevealedValues(customer, booking.id)).toEqual([]);
    });

    it('are hidden for a refunded booking', async () => {
        const booking = await customer.createPaidBooking();
        await server.refundBooking(booking.id);

        expect(await listRevealedValues(customer, booking.id)).toEqual([]);
    });
});
