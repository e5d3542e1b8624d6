import {createDecoder, createSigner} from 'fast-jwt';
import {createProgress} from './support/builders';
import {setUpTestServer} from './support/TestServer';
import {advanceRealTime, MS_PER_DAY} from './support/time';

const server = setUpTestServer();

async function dumpDatabase() {
    const tableNames = (await server.queryRows('SHOW TABLES')).flatMap(Object.values);
    return JSON.stringify(await Promise.all(tableNames.map(name => server.queryRows('SELECT * FROM ??', [name]))));
}

async function createActiveCustomer() {
    const tour = await server.createTour();
    const customer = await server.signInCustomer();
    const {id: bookingId} = await customer.createPaidBooking({tourId: tour.id});
    await server.requestCode(customer.user.email);
    await customer.post('/auth/passkey/register/options');
    await customer.syncProgress(
        bookingId,
        tour.stops.map(stop => createProgress(stop)),
    );
    await customer.post('/contact', {subject: 'Hello', body: `Write to ${customer.user.email}`, bookingId});
    const review = await customer.post('/reviews', {
        bookingId,
        rating: 5,
        text: customer.user.email,
        authorDisplay: 'Marie',
    });
    await server.approveReview(review.body.id);
    return {tour, customer, bookingId};
}

describe('a token', () => {
    it.each([
        [29, 200],
        [31, 401],
    ])('that is %i days old gets %i', async (ageDays, status) => {
        const customer = await server.signInCustomer();
        advanceRealTime(ageDays * MS_PER_DAY);

        expect((await customer.get('/me')).status).toBe(status);
    });

    it("does not expire with the server's clock", async () => {
        const customer = await server.signInCustomer();
        server.advanceClock(100 * MS_PER_DAY);

        expect((await customer.get('/me')).status).toBe(200);
    });

    it.each([{key: 'another-secret'}, {algorithm: 'none'}])('signed with %j gets 401', async signerOptions => {
        const {token} = await server.signInCustomer();
        const resignedToken = createSigner(signerOptions)(createDecoder()(token));

        expect((await server.createClient(resignedToken).get('/me')).status).toBe(401);
    });

    it('of an operator who was removed from OPERATOR_EMAILS gets 401', async () => {
        const operator = await server.signInOperator();
        jest.replaceProperty(server.services.config, 'OPERATOR_EMAILS', []);

        expect((await operator.get('/me')).status).toBe(401);
    });
});

describe('POST /auth/token/renew', () => {
    it('returns a token that lasts another 30 days', async () => {
        const customer = await server.signInCustomer();
        advanceRealTime(20 * MS_PER_DAY);

        const {body} = await customer.post('/auth/token/renew');

        advanceRealTime(29 * MS_PER_DAY);
        expect((await server.createClient(body.token).get('/me')).status).toBe(200);
    });

    it('returns 403 for an operator session', async () => {
        const operator = await server.signInOperator();

        expect((await operator.post('/auth/token/renew')).status).toBe(403);
    });
});

describe('POST /auth/sign-out', () => {
    it('revokes the token and the one that it renewed', async () => {
        const customer = await server.signInCustomer();
        const renewedClient = server.createClient((await customer.post('/auth/token/renew')).body.token);

        await renewedClient.post('/auth/sign-out');

        expect([(await customer.get('/me')).status, (await renewedClient.get('/me')).status]).toEqual([401, 401]);
    });

    it("leaves the user's other phone signed in", async () => {
        const firstPhone = await server.signInCustomer();
        const secondPhone = await server.signInCustomer(firstPhone.user.email);

        await firstPhone.post('/auth/sign-out');

        expect((await secondPhone.get('/me')).status).toBe(200);
    });
});

describe('AccountService.findOrCreateUser', () => {
    it('distinguishes addresses that differ only by an accent', async () => {
        await server.services.accounts.findOrCreateUser('jose@miette.test', 'en');

        expect((await server.services.accounts.findOrCreateUser('josé@miette.test', 'en')).email).toBe(
            'josé@miette.test',
        );
    });
});

describe('PATCH /me', () => {
    it('stores the locale and the reminder setting', async () => {
        const customer = await server.signInCustomer();

        await customer.patch('/me', {locale: 'fr', reminderEnabled: false});

        expect((await customer.get('/me')).body).toMatchObject({locale: 'fr', reminderEnabled: false});
    });

    it('ignores any other field', async () => {
        const customer = await server.signInCustomer();

        const {body} = await customer.patch('/me', {email: 'operator@miette.test'});

        expect(body).toEqual(customer.user);
    });
});

describe('DELETE /me', () => {
    it("leaves the user's address and id in no table", async () => {
        const {customer} = await createActiveCustomer();

        await customer.delete('/me');

        expect(await dumpDatabase()).not.toMatch(new RegExp(`${customer.user.email}|${customer.user.id}`));
    });

    it('revokes the token', async () => {
        const customer = await server.signInCustomer();

        await customer.delete('/me');

        expect((await customer.get('/me')).status).toBe(401);
    });

    it("keeps the booking's total and its redemptions", async () => {
        const {customer, bookingId} = await createActiveCustomer();

        await customer.delete('/me');

        const rows = await server.queryRows(
            'SELECT userId, totalCents, portionCount FROM bookings JOIN redemptions ON bookingId = bookings.id WHERE bookingId = ?',
            [bookingId],
        );
        expect(rows).toEqual(Array(2).fill({userId: null, totalCents: 7000, portionCount: 2}));
    });

    it("removes the user's review from the tour's rating", async () => {
        const {customer, tour} = await createActiveCustomer();

        await customer.delete('/me');

        expect((await server.visitor.get(`/tours/${tour.id}`)).body).toMatchObject({ratingAvg: 0, ratingCount: 0});
    });

    it('gives the same address an empty account afterwards', async () => {
        const {customer} = await createActiveCustomer();
        await customer.delete('/me');

        const newCustomer = await server.signInCustomer(customer.user.email);

        expect((await newCustomer.get('/bookings')).body.items).toEqual([]);
    });
});
