import {changeStop} from '../support/builders';
import {createEmailAddress} from '../support/TestServer';
import {createTourWithShop, setUpOperatorTest} from './operatorSupport';

const {server, clients} = setUpOperatorTest();

/** 18:00 in Paris on the day before the bookings. */
const EVENING = '2027-06-14T16:00:00.000Z';
/** 11:00 in Paris on the day of the bookings. */
const MORNING = '2027-06-15T09:00:00.000Z';

let fixture;
let booking;

const createBooking = () => clients.customer.createPaidBooking({tourId: fixture.tour.id, date: '2027-06-15'});
const replaceShop = () =>
    server.updateTour(fixture.tour, changeStop(fixture.tour, 1, {shopId: server.tour.stops[1].shopId}));

/** Returns every e-mail that the shop has received so far. */
async function runJobAt(now) {
    server.setClock(now);
    await server.runJob('sendShopNotices');
    return server.listEmails(fixture.shopEmail);
}

beforeEach(async () => {
    fixture = await createTourWithShop(server);
    booking = await createBooking();
});

describe('sendShopNotices', () => {
    it('sends nothing before 18:00 on the day before', async () => {
        expect(await runJobAt('2027-06-14T15:59:00.000Z')).toEqual([]);
    });

    it('sends the portions and references in French at 18:00', async () => {
        const [email] = await runJobAt(EVENING);

        expect(email.subject).toBe('Miette, mardi 15 juin 2027\u00a0: 2 portions');
        expect(email.text).toContain('Un croissant au beurre (2 portions)');
        expect(email.text).toContain(`Réservation ${booking.bookingReference}\u00a0: 2 portions`);
    });

    it('leaves out an unpaid booking', async () => {
        await clients.customer.createPendingBooking({tourId: fixture.tour.id, date: '2027-06-15'});

        expect((await runJobAt(EVENING))[0].subject).toMatch(/ 2 portions$/);
    });

    it('sends nothing to a shop that expects nobody', async () => {
        await server.refundBooking(booking.id);

        expect(await runJobAt(EVENING)).toEqual([]);
    });

    it('does not repeat a list that has not changed', async () => {
        await runJobAt(EVENING);

        expect(await runJobAt(MORNING)).toHaveLength(1);
    });

    it('sends an update that names a later booking', async () => {
        await runJobAt(EVENING);
        const {bookingReference} = await createBooking();

        const [, update] = await runJobAt(MORNING);

        expect(update.subject).toBe('Miette, mardi 15 juin 2027\u00a0: 4 portions (mise à jour)');
        expect(update.text).toContain(`En plus\u00a0: ${bookingReference}\n`);
    });

    it('sends an update when the last booking is moved', async () => {
        await runJobAt(EVENING);
        await clients.operator.post(`/operator/bookings/${booking.id}/date-changes`, {date: '2027-06-20'});

        const [, update] = await runJobAt(MORNING);

        expect(update.text).toContain(`En moins\u00a0: ${booking.bookingReference}`);
        expect(update.text).toContain('Plus aucun client Miette n’est attendu ce jour-là.');
    });

    it('sends no update after the tour has closed', async () => {
        await runJobAt(EVENING);
        await server.refundBooking(booking.id);

        expect(await runJobAt('2027-06-15T16:00:00.000Z')).toHaveLength(1);
    });

    it('tells a replaced shop that nobody is coming', async () => {
        await runJobAt(EVENING);
        await replaceShop();

        expect((await runJobAt(MORNING))[1].subject).toMatch(/ 0 portion \(mise à jour\)$/);
    });

    it("keeps a group that has already started on a replaced shop's list", async () => {
        await runJobAt(MORNING);
        await clients.customer.post(`/bookings/${booking.id}/start`);
        server.advanceClock(60_000);
        await replaceShop();

        expect(await runJobAt('2027-06-15T09:05:00.000Z')).toHaveLength(1);
    });

    it('sends the list again to a corrected address', async () => {
        await runJobAt(EVENING);
        const email = createEmailAddress();
        await clients.operator.put(`/operator/shops/${fixture.shopId}`, {
            name: 'Maison Test',
            email,
            ratePerPortionCents: 250,
            revision: 1,
        });

        await runJobAt(MORNING);

        expect(await server.listEmails(email)).toHaveLength(1);
    });
});
