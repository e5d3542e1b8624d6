import {once} from 'node:events';
import {mkdtemp, rm} from 'node:fs/promises';
import {createServer} from 'node:net';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {OffsetClock} from '../server/clocks';
import {createDatabase} from '../server/database';
import {seedIfEmpty} from '../server/seeding';
import {createFakeStripeClient, StripeFake} from '../stripe-fake/StripeFake';
import {createTemporaryApi} from '../testing/createTemporaryApi';
import {seedFixture} from '../testing/seedFixture';

describe('createDatabase', () => {
    it('names the address and DATABASE_URL, and not the password, when MySQL is unreachable', async () => {
        const closingServer = createServer(socket => socket.destroy()).listen(0, '127.0.0.1');
        await once(closingServer, 'listening');
        const address = `127.0.0.1:${closingServer.address().port}/miette`;

        const {message} = await createDatabase(`mysql://root:hunter2@${address}`).catch(error => error);
        closingServer.close();

        expect(message).toMatch(new RegExp(`^Cannot connect to MySQL at ${address} .* set DATABASE_URL`));
        expect(message).not.toContain('hunter2');
    });
});

describe('seedIfEmpty', () => {
    let api;

    beforeEach(async () => {
        api = await createTemporaryApi({clock: new OffsetClock()});
    });

    afterEach(() => api.stopServer());

    async function seedAndListTourIds(shouldReset = false) {
        await seedIfEmpty(api.services, seedFixture, shouldReset);
        return (await api.services.catalogue.listTours()).map(tour => tour.id);
    }

    it('keeps the data of an earlier run', async () => {
        const [tourId] = await seedAndListTourIds();

        expect(await seedAndListTourIds()).toEqual([tourId]);
    });

    it('replaces the data on a reset', async () => {
        const [tourId] = await seedAndListTourIds();

        expect(await seedAndListTourIds(true)).toEqual([expect.not.stringContaining(tourId)]);
    });

    it('starts again after an interrupted seed', async () => {
        const seedAndFail = async services => Promise.reject(await seedFixture(services));
        const partialTour = await seedIfEmpty(api.services, seedAndFail, false).catch(tour => tour);

        expect(await seedAndListTourIds()).toEqual([expect.not.stringContaining(partialTour.id)]);
    });

    it("says how to recover when the database's media files are missing", async () => {
        await seedAndListTourIds();
        await rm(api.services.config.MEDIA_DIR, {recursive: true});

        await expect(seedAndListTourIds()).rejects.toThrow('DEV_RESET=1');
    });
});

describe('a restart', () => {
    let stateDirectory;

    beforeAll(async () => {
        stateDirectory = await mkdtemp(join(tmpdir(), 'miette-test-'));
    });

    afterAll(() => rm(stateDirectory, {recursive: true}));

    it("keeps the clock's offset", () => {
        const statePath = join(stateDirectory, 'clock');

        new OffsetClock(statePath).advanceClock(5000);

        expect(new OffsetClock(statePath).getOffsetMs()).toBe(5000);
    });

    it("keeps the Stripe fake's PaymentIntents", async () => {
        const statePath = join(stateDirectory, 'stripe.json');
        const stripeFake = new StripeFake(statePath);
        await stripeFake.startServer();

        const {id} = await createFakeStripeClient(stripeFake.url).paymentIntents.create({
            amount: 7000,
            currency: 'eur',
        });
        await stripeFake.stopServer();

        expect(new StripeFake(statePath).account.getPaymentIntent(id).amount).toBe(7000);
    });
});
