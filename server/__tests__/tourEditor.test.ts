import {randomUUID} from 'node:crypto';
import {insertShop} from '../../dev/testing/seedFixture';
import {changeStop} from './support/builders';
import {setUpTestServer} from './support/TestServer';

const server = setUpTestServer();

const WITH_SESAME = {allergens: {contains: ['milk', 'sesame'], mayContain: []}};

async function createBookedTour(date = '2027-06-20') {
    const tour = await server.createTour();
    const customer = await server.signInCustomer();
    return {tour, customer, booking: await customer.createPaidBooking({tourId: tour.id, date})};
}

function findStoredStops(stopId) {
    return server.queryRows('SELECT archivedAt FROM stops WHERE id = ?', [stopId]);
}

describe('TourEditor.createTour', () => {
    it('generates a stickerId for food stops only', async () => {
        const {stops} = await server.createTour();

        const stickerId = expect.stringMatching(/^miette-[0-9a-f]{16}$/);
        expect(stops.map(stop => stop.stickerId)).toEqual([null, stickerId, stickerId, null]);
    });

    it('stores the explicit allergen declaration "none"', async () => {
        const {id} = await server.createTour(changeStop(server.tour, 1, {allergens: 'none'}));

        const tour = await server.services.tourEditor.getTour(id);

        expect([tour.stops[1].allergens, tour.allergens]).toEqual(['none', ['milk']]);
    });

    it('discards the tasting fields of a stop that is not a food stop', async () => {
        const tour = await server.createTour(changeStop(server.tour, 0, WITH_SESAME));

        expect(tour.allergens).toEqual(['gluten', 'milk', 'nuts']);
    });

    it('stores 30 stops whose texts have the maximum length', async () => {
        const text = {en: '🥐'.repeat(5000), fr: '🧀'.repeat(5000)};
        const stop = {
            ...server.tour.stops[0],
            description: text,
            transcript: text,
            heritage: {story: text, knowMore: text, visitInfo: text},
        };
        const {id} = await server.createTour({description: text, stops: Array(30).fill(stop)});

        const {stops} = await server.services.tourEditor.getTour(id);

        expect(stops[29].heritage.story).toEqual(text);
    });

    it('stores a NUL character, quotes and a backslash in a JSON column unchanged', async () => {
        const title = {en: 'before\0after', fr: '"l\'été" \\ :id ?'};
        const {id} = await server.createTour({title});

        expect((await server.services.tourEditor.getTour(id)).title).toEqual(title);
    });

    it('saves an incomplete draft', async () => {
        const tour = await server.createTour({
            status: 'draft',
            stops: [],
            polyline: [],
            galleryIds: [],
            priceTiers: [],
        });

        expect(tour).toMatchObject({stopCount: 0, distanceM: 0, coverUrl: null});
    });

    it('refuses to publish an incomplete tour', async () => {
        await expect(server.createTour(changeStop(server.tour, 1, {allergens: null}))).rejects.toMatchObject({
            code: 'tour_incomplete',
            message: expect.stringContaining('stops.1.allergens'),
        });
    });

    it.each([
        ['stops.1.shopId', {shopId: randomUUID()}],
        ['stops.1.photoIds', {photoIds: [randomUUID()]}],
        ['stops.1.audioIds', {audioIds: {en: randomUUID(), fr: null}}],
    ])('names %s when it holds an unknown id', async (field, changes) => {
        await expect(server.createTour(changeStop(server.tour, 1, changes))).rejects.toThrow(`${field} must name`);
    });
});

describe('TourEditor.updateTour', () => {
    it('increments contentVersion and revision', async () => {
        const tour = await server.updateTour(await server.createTour(), {durationMin: 90});

        expect(tour).toMatchObject({durationMin: 90, contentVersion: 2, revision: 2});
    });

    it('keeps the id and stickerId of an edited stop', async () => {
        const {tour} = await createBookedTour();

        await server.updateTour(tour, changeStop(tour, 1, {address: '14 Rue de Sévigné'}));

        const {id, stickerId} = tour.stops[1];
        expect((await server.services.tourEditor.getTour(tour.id)).stops[1]).toMatchObject({
            id,
            stickerId,
            address: '14 Rue de Sévigné',
        });
    });

    it('accepts only one of two saves of the same revision', async () => {
        const tour = await server.createTour();

        const results = await Promise.allSettled([
            server.updateTour(tour, {durationMin: 90}),
            server.updateTour(tour, {durationMin: 60}),
        ]);

        expect(results.filter(({status}) => status === 'rejected')).toMatchObject([{reason: {code: 'edit_conflict'}}]);
    });

    it("refuses another tour's stop and changes nothing", async () => {
        const tour = await server.createTour();

        const update = server.updateTour(tour, changeStop(tour, 0, {id: server.tour.stops[0].id}));

        await expect(update).rejects.toThrow('stops.0.id must name a stop of this tour');
        expect((await server.services.tourEditor.getTour(tour.id)).revision).toBe(1);
    });

    it('deletes a stop removed from a tour that was never booked', async () => {
        const tour = await server.createTour();

        await server.updateTour(tour, {stops: tour.stops.slice(1)});

        expect(await findStoredStops(tour.stops[0].id)).toEqual([]);
    });

    it('archives a stop removed from a booked tour', async () => {
        const {tour} = await createBookedTour();

        await server.updateTour(tour, {stops: tour.stops.slice(1)});

        expect(await findStoredStops(tour.stops[0].id)).toEqual([{archivedAt: new Date('2027-06-14T08:30:00Z')}]);
    });

    it('gives a new id to the stop of a booked tour whose shop is replaced', async () => {
        const {tour} = await createBookedTour();
        const shopId = await insertShop(server.services, 'Crêperie', 'crepes@miette.test', 300);

        const {stops} = await server.updateTour(tour, changeStop(tour, 1, {shopId}));

        expect(stops.map(({id}, index) => id === tour.stops[index].id)).toEqual([true, false, true, true]);
    });

    it('refuses an incomplete draft while the tour has an upcoming booking', async () => {
        const {tour} = await createBookedTour();

        await expect(server.updateTour(tour, {status: 'draft', stops: []})).rejects.toMatchObject({
            code: 'tour_incomplete',
        });
    });

    it('updates closesAt of an upcoming booking when closeTime changes', async () => {
        const {tour, customer, booking} = await createBookedTour('2027-11-02');

        await server.updateTour(tour, {closeTime: '19:00'});

        expect((await customer.getBooking(booking.id)).closesAt).toBe('2027-11-02T18:00:00.000Z');
    });

    it('leaves closesAt of a past booking', async () => {
        const {tour, customer, booking} = await createBookedTour();
        server.setClock('2027-06-21T08:00:00Z');

        await server.updateTour(tour, {closeTime: '19:00'});

        expect((await customer.getBooking(booking.id)).closesAt).toBe('2027-06-20T16:00:00.000Z');
    });

    it('e-mails an added allergen to an upcoming booking once', async () => {
        const {tour, customer} = await createBookedTour();

        const updatedTour = await server.updateTour(tour, changeStop(tour, 2, WITH_SESAME));
        await server.updateTour(updatedTour, {durationMin: 90});

        expect(await server.listEmails(customer.user.email, 'Allergen')).toMatchObject([
            {text: expect.stringContaining('may contain: sesame.')},
        ]);
    });

    it('sends no allergen e-mail to a past booking', async () => {
        const {tour, customer} = await createBookedTour();
        server.setClock('2027-06-21T08:00:00Z');

        await server.updateTour(tour, changeStop(tour, 2, WITH_SESAME));

        expect(await server.listEmails(customer.user.email, 'Allergen')).toEqual([]);
    });
});

describe('TourEditor.incrementContentVersions', () => {
    it("increments contentVersion, and not revision, of a shop's tours", async () => {
        const shopId = await insertShop(server.services, 'Crêperie', 'crepes@miette.test', 300);
        const tour = await server.createTour(changeStop(server.tour, 1, {shopId}));
        const {tourEditor, dataSource} = server.services;

        await tourEditor.incrementContentVersions(dataSource.manager, shopId);

        expect(await tourEditor.getTour(tour.id)).toMatchObject({contentVersion: 2, revision: 1});
    });
});
