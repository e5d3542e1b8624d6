import {randomUUID} from 'node:crypto';
import {createProgress} from './support/builders';
import {setUpTestServer} from './support/TestServer';

const server = setUpTestServer();
let customer;
let booking;
let stops;

beforeEach(async () => {
    customer = await server.signInCustomer();
    booking = await customer.createPaidBooking();
    stops = server.tour.stops;
    server.setClock('2027-06-14T12:00:00Z');
});

function syncProgress(progress, fields?) {
    return customer.syncProgress(booking.id, progress, fields);
}

function completeStops(doneStops, completedAt?) {
    return doneStops.map(stop => createProgress(stop, completedAt));
}

describe('POST /progress/sync', () => {
    it('returns the rows that it stored', async () => {
        const progress = [
            createProgress(stops[1], '2027-06-14T09:00:00.123Z'),
            createProgress(stops[3], '2027-06-14T09:30:00.000Z'),
        ];

        const {status, body} = await syncProgress(progress);

        expect([status, body.progress]).toEqual([200, progress]);
    });

    it("returns another phone's progress to a request without rows", async () => {
        const progress = [createProgress(stops[1])];
        await syncProgress(progress);
        const secondPhone = await server.signInCustomer(customer.user.email);

        expect((await secondPhone.syncProgress(booking.id, [])).body.progress).toEqual(progress);
    });

    it('starts the booking at the time of an offline Start', async () => {
        await syncProgress([], {startedAt: '2027-06-14T08:45:00.000Z'});

        expect(await customer.getBooking(booking.id)).toMatchObject({
            status: 'started',
            startedAt: '2027-06-14T08:45:00.000Z',
        });
    });

    it('ignores a Start outside the window', async () => {
        const {body} = await syncProgress([], {startedAt: '2027-06-14T07:59:00.000Z'});

        expect(body.booking).toMatchObject({status: 'confirmed', startedAt: null});
    });

    it('starts the booking at its first progress when no Start was sent', async () => {
        const {body} = await syncProgress([createProgress(stops[0])]);

        expect(body.booking).toMatchObject({status: 'started', startedAt: '2027-06-14T09:00:00.000Z'});
    });

    it('completes the booking when stops done in any order add up', async () => {
        await syncProgress(completeStops([stops[3], stops[1]]));

        const {body} = await syncProgress(completeStops([stops[2], stops[0]]));

        expect(body.booking.status).toBe('completed');
    });

    it('completes an expired booking that was finished at 16:00 and is synced at 23:00', async () => {
        server.setClock('2027-06-14T23:00:00+02:00');

        await syncProgress(completeStops(stops, '2027-06-14T14:00:00.000Z'));

        expect((await customer.getBooking(booking.id)).status).toBe('completed');
    });

    it('leaves a booking expired when its last stop was redeemed after closesAt', async () => {
        server.setClock('2027-06-14T23:00:00+02:00');

        const {body} = await syncProgress([
            ...completeStops([stops[0], stops[2], stops[3]]),
            createProgress(stops[1], '2027-06-14T16:00:00.000Z'),
        ]);

        expect(body.booking.status).toBe('expired');
    });

    it('does not store a visit made after closesAt', async () => {
        const {status, body} = await syncProgress([createProgress(stops[0], '2027-06-14T16:00:00.000Z')]);

        expect([status, body.progress]).toEqual([200, []]);
    });

    it('keeps the first quiz score', async () => {
        await syncProgress([{...createProgress(stops[3]), quizScore: 0}]);

        expect(await syncProgress([{...createProgress(stops[3]), quizScore: 2}])).toMatchObject({
            status: 200,
            body: {progress: [{quizScore: 0}]},
        });
    });

    it('records that the last stop was opened without completing the booking', async () => {
        await syncProgress([], {lastStopOpenedAt: '2027-06-14T11:00:00.000Z'});

        expect(await customer.getBooking(booking.id)).toMatchObject({
            status: 'started',
            lastStopOpenedAt: '2027-06-14T11:00:00.000Z',
        });
    });

    it('leaves a refunded booking cancelled', async () => {
        await server.refundBooking(booking.id);

        expect((await syncProgress(completeStops(stops))).body.booking.status).toBe('cancelled');
    });

    it('returns 403 for an unpaid booking', async () => {
        ({booking} = await customer.createPendingBooking());

        expect(await syncProgress([createProgress(stops[1])])).toMatchObject({
            status: 403,
            body: {code: 'booking_not_paid'},
        });
    });

    it.each([
        ['progress.1.stopId', {stopId: randomUUID()}],
        ['progress.1.redeemedAt', {redeemedAt: null}],
        ['progress.1.redeemedAt', {redeemedAt: '0001-01-01T00:00:00.000Z'}],
        ['progress.1.quizScore', {quizScore: -1}],
    ])('names an invalid %s and stores no row of the request', async (field, changes) => {
        const {status, body} = await syncProgress([
            createProgress(stops[1]),
            {...createProgress(stops[2]), ...changes},
        ]);

        expect([status, body.message]).toEqual([400, expect.stringContaining(field)]);
        expect((await syncProgress([])).body.progress).toEqual([]);
    });

    it('returns 400 for more than 100 rows', async () => {
        const {body} = await syncProgress(Array(101).fill(createProgress(stops[0])));

        expect(body.message).toMatch(/^progress: .*100/);
    });
});

describe("POST /progress/sync from a phone whose clock is set to tomorrow's booked date", () => {
    const TOMORROW = '2027-06-15T09:00:00.000Z';

    beforeEach(async () => {
        booking = await customer.createPaidBooking({date: '2027-06-15'});
    });

    it('does not start the booking', async () => {
        const {body} = await syncProgress(completeStops(stops, TOMORROW), {
            startedAt: TOMORROW,
            lastStopOpenedAt: TOMORROW,
        });

        expect(body.booking).toMatchObject({status: 'confirmed', startedAt: null, lastStopOpenedAt: null});
    });

    it('stores only the redemptions', async () => {
        const {body} = await syncProgress(completeStops(stops, TOMORROW));

        expect(body.progress.map(row => row.stopId)).toEqual([stops[1].id, stops[2].id]);
    });

    it('starts the booking when the clock is at most 15 minutes ahead', async () => {
        server.setClock('2027-06-15T07:45:00Z');

        const {body} = await syncProgress([], {startedAt: '2027-06-15T08:00:00.000Z'});

        expect(body.booking.status).toBe('started');
    });
});

describe('POST /progress/sync after a stop was added to the tour', () => {
    beforeEach(async () => {
        const tour = await server.createTour();
        booking = await customer.createPaidBooking({tourId: tour.id});
        stops = tour.stops;
        await server.updateTour(tour, {stops: [...stops, {...stops[3], id: null}]});
    });

    it('completes the booking from a phone with the older download', async () => {
        expect((await syncProgress(completeStops(stops), {contentVersion: 1})).body.booking.status).toBe('completed');
    });

    it('waits for the new stop from a phone with the newer download', async () => {
        expect((await syncProgress(completeStops(stops), {contentVersion: 2})).body.booking.status).toBe('started');
    });
});
