import {connectDatabase} from '../src/database/dataSource';
import {runTransaction} from '../src/database/queries';
import {changeStop, createProgress} from './support/builders';
import {setUpTestServer} from './support/TestServer';
import {waitUntil} from './support/time';

const server = setUpTestServer();

/** Runs `sql` in a transaction that keeps its locks, and returns the function that commits it. */
async function holdLocks(sql, parameters) {
    const queryRunner = server.services.dataSource.createQueryRunner();
    await queryRunner.startTransaction();
    await queryRunner.query(sql, parameters);
    return () => queryRunner.commitTransaction().finally(() => queryRunner.release());
}

function waitForRunningQuery(pattern) {
    return waitUntil(async () => {
        const rows = await server.queryRows('SELECT INFO FROM information_schema.PROCESSLIST WHERE DB = DATABASE()');
        return rows.some(row => pattern.test(row.INFO));
    });
}

describe('connectDatabase', () => {
    it('reads a DATE as a string, which no time zone can shift', async () => {
        expect(await server.queryRows("SELECT DATE('2027-06-14') AS date")).toEqual([{date: '2027-06-14'}]);
    });

    it('fails when DATABASE_URL requires TLS and the certificate cannot be verified', async () => {
        const connection = connectDatabase(`${server.services.config.DATABASE_URL}?ssl={"ca":"none"}`);

        await expect(connection.then(dataSource => dataSource.destroy())).rejects.toThrow(
            /certificate|secure connection/,
        );
    });
});

describe('runTransaction', () => {
    it('does not retry after an error other than a deadlock', async () => {
        const runQueries = jest.fn(manager => manager.query('SELECT unknownColumn'));

        await expect(runTransaction(server.services.dataSource, runQueries)).rejects.toThrow('Unknown column');

        expect(runQueries).toHaveBeenCalledTimes(1);
    });
});

describe('saving a tour', () => {
    let tour;
    let customer;
    let booking;

    beforeEach(async () => {
        tour = await server.createTour();
        customer = await server.signInCustomer();
        booking = await customer.createPaidBooking({tourId: tour.id});
    });

    it('does not fail a sync with which it deadlocks', async () => {
        const [, bakery, cheeseShop] = tour.stops;
        const releaseLocks = await holdLocks('SELECT id FROM shops WHERE id = ? FOR UPDATE', [bakery.shopId]);
        const sync = customer.syncProgress(booking.id, [createProgress(bakery), createProgress(cheeseShop)]);
        await waitForRunningQuery(/^INSERT INTO `redemptions`/);
        const save = server.updateTour(tour, {closeTime: '19:00', ...changeStop(tour, 2, {address: '1 Rue Pavée'})});
        await waitForRunningQuery(/^UPDATE `bookings`/);

        await releaseLocks();

        expect(await Promise.all([sync, save])).toMatchObject([{status: 200}, {closeTime: '19:00'}]);
        expect(await server.queryRows('SELECT id FROM redemptions WHERE bookingId = ?', [booking.id])).toHaveLength(2);
    });

    it('gives its new closeTime to a date change with which it deadlocks', async () => {
        const operator = await server.signInOperator();
        const releaseLocks = await holdLocks('SELECT id FROM stops WHERE id = ? FOR UPDATE', [tour.stops[2].id]);
        const save = server.updateTour(tour, {closeTime: '19:00', ...changeStop(tour, 2, {address: '1 Rue Pavée'})});
        await waitForRunningQuery(/^UPDATE `stops`/);
        const dateChange = operator.post(`/operator/bookings/${booking.id}/date-changes`, {date: '2027-06-20'});
        await waitForRunningQuery(/^UPDATE `bookings`/);

        await Promise.all([releaseLocks(), save, dateChange]);

        expect((await customer.getBooking(booking.id)).closesAt).toBe('2027-06-20T17:00:00.000Z');
    });

    it('succeeds while a customer whom it must e-mail is being deleted', async () => {
        const commitDeletion = await holdLocks('DELETE FROM users WHERE id = ?', [customer.user.id]);
        const save = server.updateTour(tour, changeStop(tour, 1, {allergens: {contains: ['fish'], mayContain: []}}));
        await waitForRunningQuery(/`users`.*SHARE MODE|^INSERT INTO `outbox_emails`/);

        await commitDeletion();

        expect((await save).allergens).toEqual(['fish', 'milk']);
    });
});
