import {changeStop, createProgress} from '../support/builders';
import {createTourWithShop, setUpOperatorTest} from './operatorSupport';

const {server, clients} = setUpOperatorTest();

const getTour = async id => (await clients.operator.get(`/operator/tours/${id}`)).body;
const updateTour = (tour, changes) => clients.operator.put(`/operator/tours/${tour.id}`, {...tour, ...changes});
const createTour = changes =>
    clients.operator.post('/operator/tours', {
        ...server.tour,
        stops: server.tour.stops.map(stop => ({...stop, id: null})),
        ...changes,
    });
const listPublicTourIds = async () => (await server.visitor.get('/tours')).body.map(tour => tour.id);

describe('POST /operator/tours', () => {
    it('shows a published tour in GET /tours at once', async () => {
        await listPublicTourIds();

        const {body: tour} = await createTour({status: 'published'});

        expect(await listPublicTourIds()).toContain(tour.id);
    });

    it('saves an incomplete draft and hides it from customers', async () => {
        const response = await createTour({status: 'draft', polyline: [], priceTiers: []});

        expect(response.status).toBe(201);
        expect(await listPublicTourIds()).not.toContain(response.body.id);
    });

    it('generates a stickerId for each food stop only', async () => {
        const {body: tour} = await createTour({});

        const stickerId = expect.stringMatching(/^miette-[0-9a-f]{16}$/);
        expect(tour.stops.map(stop => stop.stickerId)).toEqual([null, stickerId, stickerId, null]);
    });

    it('refuses a route of more than 50 km', async () => {
        const response = await createTour({
            status: 'draft',
            polyline: [
                [48, 2],
                [49, 2],
            ],
        });

        expect(response.body).toEqual({code: 'invalid_input', message: 'polyline must be at most 50000 m long'});
    });

    it('returns 400 for a route with a malformed point', async () => {
        expect((await createTour({status: 'draft', polyline: [[48, 2], null]})).status).toBe(400);
    });

    it('names a field that is too long', async () => {
        const response = await createTour({title: {en: 'a'.repeat(121), fr: 'Titre'}});

        expect(response.body).toEqual({code: 'invalid_input', message: 'title.en must have at most 120 characters'});
    });
});

describe('PUT /operator/tours/:id', () => {
    it('refuses to make a published tour incomplete', async () => {
        const tour = await server.createTour();

        const response = await updateTour(tour, {title: {en: 'Renamed', fr: ''}});

        expect(response).toMatchObject({status: 400, body: {code: 'tour_incomplete'}});
        expect((await getTour(tour.id)).title.en).toBe('Flavours of the Marais');
    });

    it('accepts one of two parallel saves of the same revision', async () => {
        const tour = await server.createTour();

        const responses = await Promise.all([
            updateTour(tour, {durationMin: 90}),
            updateTour(tour, {durationMin: 150}),
        ]);

        expect(responses.map(response => response.status).sort()).toEqual([200, 409]);
    });

    it('keeps a download working after its shop is replaced, and pays the old shop', async () => {
        const {tour, shopId} = await createTourWithShop(server);
        const booking = await clients.customer.createPaidBooking({tourId: tour.id});
        await updateTour(tour, changeStop(tour, 1, {shopId: server.tour.stops[1].shopId}));

        const response = await clients.customer.syncProgress(
            booking.id,
            tour.stops.map(stop => createProgress(stop)),
        );

        expect(response.body.booking.status).toBe('completed');
        expect((await clients.operator.get(`/operator/shops/${shopId}/statements/2027-06`)).body.totalCents).toBe(500);
    });
});

describe('GET /operator/tours', () => {
    it('pages without a total', async () => {
        await server.createTour();

        const response = await clients.operator.get('/operator/tours?perPage=1');

        expect(response.body).toEqual({items: [expect.objectContaining({id: server.tour.id})], hasNextPage: true});
    });
});

describe('DELETE /operator/tours/:id', () => {
    it('deletes a tour that was never booked', async () => {
        const tour = await server.createTour({status: 'draft'});

        await clients.operator.delete(`/operator/tours/${tour.id}`);

        expect((await getTour(tour.id)).code).toBe('not_found');
    });

    it('keeps a tour that has a booking', async () => {
        const tour = await server.createTour();
        await clients.customer.createPaidBooking({tourId: tour.id});

        expect((await clients.operator.delete(`/operator/tours/${tour.id}`)).body.code).toBe('tour_in_use');
    });
});
