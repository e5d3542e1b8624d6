import {randomUUID} from 'node:crypto';
import {insertShop} from '../../dev/testing/seedFixture';
import {BookingChangeEntity, BookingEntity, RedemptionEntity} from '../src/entities';
import {changeStop, createProgress, runInParallel} from './support/builders';
import {setUpTestServer} from './support/TestServer';

const server = setUpTestServer();
let tour;
let bakery;
let customer;
let booking;

beforeEach(async () => {
    tour = await server.createTour();
    bakery = tour.stops[1];
    customer = await server.signInCustomer();
    booking = await customer.createPaidBooking({tourId: tour.id});
    server.setClock('2027-06-14T12:00:00Z');
});

function redeemTasting(redeemedAt = '2027-06-14T09:00:00.000Z', method = 'swipe') {
    return customer.syncProgress(booking.id, [{...createProgress(bakery, redeemedAt), method}]);
}

function listRedemptions() {
    return server.services.dataSource.manager.find(RedemptionEntity, {
        where: {bookingId: booking.id},
        order: {id: 'ASC'},
    });
}

async function listAnomalyReasons() {
    return (await listRedemptions()).map(redemption => redemption.anomalyReason);
}

describe('a redemption', () => {
    it('is stored with its shop, portions and rate', async () => {
        await redeemTasting();

        expect(await listRedemptions()).toMatchObject([
            {
                shopId: bakery.shopId,
                portionCount: 2,
                ratePerPortionCents: 250,
                redeemedAt: new Date('2027-06-14T09:00:00Z'),
                receivedAt: new Date('2027-06-14T12:00:00Z'),
                anomalyReason: null,
                needsReview: false,
            },
        ]);
    });

    it('goes on the statement of the month in which it arrives in Paris', async () => {
        server.setClock('2027-06-30T22:30:00Z');

        await redeemTasting();

        expect(await listRedemptions()).toMatchObject([{statementMonth: '2027-07', anomalyReason: null}]);
    });

    it('is stored once, with 200, however often it is replayed', async () => {
        const responses = await runInParallel(10, () => redeemTasting('2027-06-14T09:00:00.987Z'));

        expect(responses.map(({status}) => status)).toEqual(Array(10).fill(200));
        expect(await listAnomalyReasons()).toEqual([null]);
    });

    it('has no anomaly after a partial refund', async () => {
        await server.refundBooking(booking.id, 1000);

        await redeemTasting();

        expect(await listAnomalyReasons()).toEqual([null]);
    });
});

describe('a second redemption of one stop', () => {
    it('gets a 409 with the first redemption', async () => {
        await redeemTasting('2027-06-14T09:05:00.000Z');

        expect(await redeemTasting('2027-06-14T09:00:00.000Z')).toMatchObject({
            status: 409,
            body: {
                code: 'redemption_conflict',
                booking: {id: booking.id},
                progress: [{redeemedAt: '2027-06-14T09:05:00.000Z'}],
            },
        });
    });

    it('is not a replay when only its method differs', async () => {
        await redeemTasting();

        expect((await redeemTasting('2027-06-14T09:00:00.000Z', 'nfc')).status).toBe(409);
    });

    it('does not block the other rows of its request', async () => {
        await redeemTasting();

        const {status, body} = await customer.syncProgress(
            booking.id,
            tour.stops.map(stop => createProgress(stop, '2027-06-14T10:00:00.000Z')),
        );

        expect([status, body.booking.status]).toEqual([409, 'completed']);
    });

    it('is recorded once as a duplicate when it is replayed', async () => {
        await redeemTasting();

        await runInParallel(2, () => redeemTasting('2027-06-14T09:05:00.000Z'));

        expect(await listAnomalyReasons()).toEqual([null, 'duplicate_redemption']);
    });

    it('leaves two phones that sync at once with the same redemption', async () => {
        const [first, second] = await runInParallel(2, index => redeemTasting(`2027-06-14T09:0${index}:00.000Z`));

        expect([first.status, second.status].sort()).toEqual([200, 409]);
        expect(first.body.progress).toEqual(second.body.progress);
    });
});

describe('an irregular redemption is stored for review', () => {
    it('for a refunded booking', async () => {
        await server.refundBooking(booking.id);

        await redeemTasting();

        expect(await listRedemptions()).toMatchObject([{anomalyReason: 'booking_refunded', needsReview: true}]);
    });

    it('on the old date of a moved booking', async () => {
        const {manager} = server.services.dataSource;
        await manager.update(BookingEntity, booking.id, {date: '2027-06-20', closesAt: new Date('2027-06-20T16:00Z')});
        await manager.insert(BookingChangeEntity, {
            id: randomUUID(),
            bookingId: booking.id,
            previousDate: '2027-06-14',
            newDate: '2027-06-20',
            changedBy: 'operator@miette.test',
            createdAt: new Date(),
        });

        await redeemTasting();

        expect(await listAnomalyReasons()).toEqual(['booking_moved']);
    });

    it.each([
        ['2027-06-14T07:59:00.000Z', 'outside_window'],
        ['2027-06-14T16:00:00.000Z', 'outside_window'],
        ['1970-01-01T00:00:00.000Z', 'outside_window'],
        ['9999-12-31T23:59:59.9999999Z', 'outside_window'],
        ['2027-06-14T15:00:00.000Z', 'future_timestamp'],
    ])('at %s as %s', async (redeemedAt, anomalyReason) => {
        await redeemTasting(redeemedAt);

        expect(await listAnomalyReasons()).toEqual([anomalyReason]);
    });
});

describe('a phone that downloaded the tour before a shop was replaced', () => {
    beforeEach(async () => {
        const shopId = await insertShop(server.services, 'Crêperie', 'crepes@miette.test', 900);
        await server.updateTour(tour, changeStop(tour, 1, {shopId}));
    });

    it('still completes the booking', async () => {
        const {body} = await customer.syncProgress(
            booking.id,
            tour.stops.map(stop => createProgress(stop)),
        );

        expect(body.booking.status).toBe('completed');
    });

    it('credits the old shop and flags the archived stop', async () => {
        await redeemTasting('2027-06-14T12:01:00.000Z');

        expect(await listRedemptions()).toMatchObject([
            {shopId: bakery.shopId, ratePerPortionCents: 250, anomalyReason: 'stop_archived'},
        ]);
    });

    it('causes no anomaly with a redemption from before the replacement', async () => {
        await redeemTasting('2027-06-14T11:59:00.000Z');

        expect(await listAnomalyReasons()).toEqual([null]);
    });
});
