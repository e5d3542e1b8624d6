import {changeStop, createProgress} from '../support/builders';
import {createTourWithShop, setUpOperatorTest} from './operatorSupport';

const {server, clients} = setUpOperatorTest();

const getDashboard = async () => (await clients.operator.get('/operator/dashboard')).body;
const listAlerts = async resource => (await clients.operator.get(`/operator/${resource}`)).body.items;

async function createAnomaly() {
    const booking = await clients.customer.createPaidBooking();
    await server.refundBooking(booking.id);
    await server.runJob('submitPendingRefunds');
    await clients.customer.syncProgress(booking.id, [createProgress(server.tour.stops[1])]);
    return {bookingReference: booking.bookingReference, anomalyReason: 'booking_refunded', portionCount: 2};
}

async function createFailedRefund() {
    const booking = await clients.customer.createPaidBooking();
    server.stripeFake.account.refundOutcome = 'refused';
    await server.refundBooking(booking.id);
    await server.runJob('submitPendingRefunds');
    return {bookingReference: booking.bookingReference, amountCents: 7000, status: 'failed'};
}

async function createFailedEmail() {
    const recipient = clients.customer.user.email;
    await clients.customer.createPaidBooking();
    await server.queryRows("UPDATE outbox_emails SET status = 'failed', attemptCount = 30 WHERE recipient = ?", [
        recipient,
    ]);
    return {recipient};
}

describe('GET /operator/dashboard', () => {
    it("counts today's paid bookings and their headcount, by the date in Paris", async () => {
        const date = '2027-08-02';
        await clients.customer.createPaidBooking({date});
        await clients.customer.createPaidBooking({date, partySize: 3, expectedTotalCents: 10_500});
        await server.refundBooking((await clients.customer.createPaidBooking({date})).id);
        await clients.customer.createPendingBooking({date});
        server.setClock('2027-08-01T22:30:00.000Z');

        expect(await getDashboard()).toMatchObject({today: date, todayTours: [{bookingCount: 2, headcount: 5}]});
    });

    it('charts every day from two weeks back to two weeks ahead', async () => {
        await clients.customer.createPaidBooking({date: '2027-06-28'});

        const {bookingsPerDay} = await getDashboard();

        expect(bookingsPerDay).toHaveLength(29);
        expect(bookingsPerDay[0]).toEqual({date: '2027-05-31', bookingCount: 0, headcount: 0});
        expect(bookingsPerDay[28]).toEqual({date: '2027-06-28', bookingCount: 1, headcount: 2});
    });

    it("lists the booked days that a tour's or a shop's closure covers", async () => {
        const {tour, shopId} = await createTourWithShop(server);
        for (const date of ['2027-09-01', '2027-09-02', '2027-09-03']) {
            await clients.customer.createPaidBooking({tourId: tour.id, date});
        }
        await clients.operator.put(`/operator/tours/${tour.id}/calendar`, {
            startDate: '2027-08-30',
            endDate: '2027-09-01',
            isOpen: false,
        });
        await clients.operator.put(`/operator/shops/${shopId}/closures`, {
            startDate: '2027-09-03',
            endDate: '2027-09-05',
            isOpen: false,
        });

        expect((await getDashboard()).bookedClosedDays).toMatchObject([{date: '2027-09-01'}, {date: '2027-09-03'}]);
    });

    it.each([
        ['closes on their weekday', []],
        ["opens on their weekday only after the tour's hours", [{day: 3, open: '21:00', close: '23:00'}]],
    ])('lists the booked days of a shop that now %s', async (_description, wednesdayHours) => {
        const tour = await server.createTour();
        const [tuesday, wednesday] = ['2027-10-05', '2027-10-06'];
        await clients.customer.createPaidBooking({tourId: tour.id, date: tuesday});
        await clients.customer.createPaidBooking({tourId: tour.id, date: wednesday});
        const weeklyHours = [{day: 2, open: '09:00', close: '19:00'}, ...wednesdayHours];

        await server.updateTour(tour, changeStop(tour, 1, {weeklyHours}));

        const {bookedClosedDays} = await getDashboard();
        expect(bookedClosedDays.filter(day => day.tourId === tour.id)).toMatchObject([{date: wednesday}]);
    });

    it('stops counting a backlog at 100', async () => {
        for (let index = 0; index < 101; index++) {
            await (await server.signInCustomer()).post('/contact', {subject: 'Question', body: 'Hello'});
        }

        expect((await getDashboard()).taskCounts.openMessages).toBe(100);
    });
});

describe.each([
    ['anomalies', 'anomalies', createAnomaly],
    ['failed-refunds', 'failedRefunds', createFailedRefund],
    ['failed-emails', 'failedEmails', createFailedEmail],
])('/operator/%s', (resource, taskName, createAlert) => {
    it('lists the newest alert first', async () => {
        const expectedAlert = await createAlert();

        expect((await listAlerts(resource))[0]).toMatchObject(expectedAlert);
    });

    it('removes a resolved alert from the dashboard', async () => {
        await createAlert();
        const alerts = await listAlerts(resource);

        await clients.operator.post(`/operator/${resource}/${alerts[0].id}/resolution`);

        expect((await getDashboard()).taskCounts[taskName]).toBe(alerts.length - 1);
    });
});

describe('POST /operator/failed-emails/:id/retry', () => {
    it('sends the e-mail', async () => {
        const {recipient} = await createFailedEmail();
        const [email] = await listAlerts('failed-emails');

        await clients.operator.post(`/operator/failed-emails/${email.id}/retry`);

        expect(await server.listEmails(recipient)).toHaveLength(1);
    });
});
