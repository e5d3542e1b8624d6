import {createProgress, runInParallel} from '../support/builders';
import {createTourWithShop, setUpOperatorTest} from './operatorSupport';

const {server, clients} = setUpOperatorTest();

const getStatement = async (shopId, month) =>
    (await clients.operator.get(`/operator/shops/${shopId}/statements/${month}`)).body;
const getCsv = async (shopId, locale) =>
    (await clients.operator.get(`/operator/shops/${shopId}/statements/2027-06/csv?locale=${locale}`)).body;

/** Books the tour for two people and redeems `stop`. */
async function redeemStop({tour, stop}) {
    const booking = await clients.customer.createPaidBooking({tourId: tour.id});
    await clients.customer.syncProgress(booking.id, [createProgress(stop)]);
    return booking;
}

describe('/operator/shops', () => {
    it('deletes a shop that belongs to no stop', async () => {
        const input = {name: 'Chez Odile', email: 'odile@miette.test', ratePerPortionCents: 300};
        const {body: shop} = await clients.operator.post('/operator/shops', input);

        await clients.operator.delete(`/operator/shops/${shop.id}`);

        expect((await clients.operator.get(`/operator/shops/${shop.id}`)).status).toBe(404);
    });

    it('accepts only one of several parallel saves of one revision', async () => {
        const input = {name: 'Chez Léon', email: 'leon@miette.test', ratePerPortionCents: 300};
        const {body: shop} = await clients.operator.post('/operator/shops', input);

        const responses = await runInParallel(3, index =>
            clients.operator.put(`/operator/shops/${shop.id}`, {...shop, ratePerPortionCents: index}),
        );

        expect(responses.map(response => response.status).sort()).toEqual([200, 409, 409]);
    });

    it('keeps a shop that belongs to a stop', async () => {
        const {shopId} = await createTourWithShop(server);

        expect((await clients.operator.delete(`/operator/shops/${shopId}`)).body.code).toBe('shop_in_use');
    });
});

describe('GET /operator/shops/:id/statements/:month', () => {
    it('uses the rate that was stored with each redemption', async () => {
        const fixture = await createTourWithShop(server);
        await redeemStop(fixture);
        await clients.operator.put(`/operator/shops/${fixture.shopId}`, {
            name: 'Maison Test',
            email: fixture.shopEmail,
            ratePerPortionCents: 310,
            revision: 1,
        });
        await redeemStop(fixture);

        expect(await getStatement(fixture.shopId, '2027-06')).toMatchObject({
            portionCount: 4,
            totalCents: 1120,
        });
    });

    it('puts a redemption that syncs after midnight in Paris on the next statement', async () => {
        const {tour, stop, shopId} = await createTourWithShop(server);
        const booking = await clients.customer.createPaidBooking({tourId: tour.id});
        server.setClock('2027-06-30T22:01:00.000Z');

        await clients.customer.syncProgress(booking.id, [createProgress(stop)]);

        expect((await getStatement(shopId, '2027-06')).totalCents).toBe(0);
        expect((await getStatement(shopId, '2027-07')).totalCents).toBe(500);
    });

    it('pays for a tasting that was served on a refunded booking', async () => {
        const {tour, stop, shopId} = await createTourWithShop(server);
        const booking = await clients.customer.createPaidBooking({tourId: tour.id});
        await server.refundBooking(booking.id);

        await clients.customer.syncProgress(booking.id, [createProgress(stop)]);

        expect((await getStatement(shopId, '2027-06')).totalCents).toBe(500);
    });
});

describe('GET /operator/shops/:id/statements/:month/lines', () => {
    it('pages the redemptions, oldest first', async () => {
        const fixture = await createTourWithShop(server);
        await redeemStop(fixture);
        const {bookingReference} = await redeemStop(fixture);

        const response = await clients.operator.get(
            `/operator/shops/${fixture.shopId}/statements/2027-06/lines?perPage=1&page=2`,
        );

        expect(response.body).toMatchObject({
            items: [{bookingReference, portionCount: 2, amountCents: 500}],
            hasNextPage: false,
        });
    });
});

describe('GET /operator/shops/:id/statements/:month/csv', () => {
    // After each `redeemedAt`, which would otherwise be noted as a `future_timestamp`.
    beforeEach(() => server.setClock('2027-06-14T10:00:00.000Z'));

    it('keeps a shop named =1+1 as text', async () => {
        const fixture = await createTourWithShop(server, '=1+1');
        const {bookingReference} = await redeemStop(fixture);

        expect((await getCsv(fixture.shopId, 'en')).split('\n')).toEqual([
            '\ufeffShop,Redeemed (Paris time),Booking,Portions,Rate (EUR),Amount (EUR),Note',
            `'=1+1,2027-06-14 11:00,${bookingReference},2,2.50,5.00,`,
            "'=1+1,Total,,2,,5.00,",
            '',
        ]);
    });

    it('marks only the second redemption of a stop as a duplicate', async () => {
        const fixture = await createTourWithShop(server);
        const {id, bookingReference} = await redeemStop(fixture);

        await clients.customer.syncProgress(id, [createProgress(fixture.stop, '2027-06-14T09:05:00.000Z')]);

        expect((await getCsv(fixture.shopId, 'en')).split('\n').slice(1, 3)).toEqual([
            `Maison Test,2027-06-14 11:00,${bookingReference},2,2.50,5.00,`,
            `Maison Test,2027-06-14 11:05,${bookingReference},2,2.50,5.00,Redeemed again on another phone`,
        ]);
    });

    it('uses semicolons and decimal commas in French', async () => {
        const fixture = await createTourWithShop(server, 'Pain; "Crème"');
        await redeemStop(fixture);

        expect(await getCsv(fixture.shopId, 'fr')).toContain('"Pain; ""Crème""";Total;;2;;5,00;\n');
    });
});
