import {randomUUID} from 'node:crypto';
import {connectDatabase} from '../src/database/dataSource';
import {JobRunner} from '../src/jobs/JobRunner';
import {runInParallel} from './support/builders';
import {setUpTestServer} from './support/TestServer';
import {MS_PER_HOUR, waitUntil} from './support/time';

const server = setUpTestServer();

describe('JobRunner', () => {
    // Each runner has its own connection pool, which is all that distinguishes two processes for MySQL.
    let dataSources;

    beforeAll(async () => {
        dataSources = [server.services.dataSource, await connectDatabase(server.services.config.DATABASE_URL)];
    });

    afterAll(() => dataSources[1].destroy());

    function createRunners(intervalMs, run) {
        const job = {name: randomUUID(), intervalMs, run};
        return dataSources.map(dataSource => new JobRunner(dataSource, server.services.logger, [job]));
    }

    /** Makes `runner` check its job exactly once. */
    async function pollOnce(runner) {
        await runner.startJobs();
        await runner.stopJobs();
    }

    it('runs a job once per interval across two processes', async () => {
        const run = jest.fn(async () => {});

        await Promise.all(createRunners(MS_PER_HOUR, run).map(pollOnce));

        expect(run).toHaveBeenCalledTimes(1);
    });

    it('skips a due job that another process is still running', async () => {
        let finishRun;
        const run = jest.fn(() => new Promise(resolve => (finishRun = resolve)));
        const [firstRunner, secondRunner] = createRunners(0, run);
        const firstPoll = pollOnce(firstRunner);
        await waitUntil(() => run.mock.calls.length > 0);

        await pollOnce(secondRunner);
        finishRun();
        await firstPoll;

        expect(run).toHaveBeenCalledTimes(1);
    });

    it('lets another process repeat a run that failed', async () => {
        const run = jest.fn(async () => {}).mockRejectedValueOnce(new Error('Connection lost'));
        const [firstRunner, secondRunner] = createRunners(MS_PER_HOUR, run);
        await pollOnce(firstRunner);

        await pollOnce(secondRunner);

        expect(run).toHaveBeenCalledTimes(2);
    });

    it('runs the job again after its connection to MySQL is killed', async () => {
        const createQueryRunner = jest.spyOn(dataSources[1], 'createQueryRunner');
        const run = jest
            .fn(async () => {})
            .mockImplementationOnce(async () => {
                const lockHolder = createQueryRunner.mock.results.at(-1).value;
                const [{connectionId}] = await lockHolder.query('SELECT CONNECTION_ID() AS connectionId');
                await server.queryRows('KILL ?', [Number(connectionId)]);
            });
        const [, runner] = createRunners(1, run);

        await runner.startJobs();
        await waitUntil(() => run.mock.calls.length > 1);
        await runner.stopJobs();

        await expect(run.mock.results[0].value).resolves.toBeUndefined();
        expect(run.mock.calls.length).toBeGreaterThan(1);
    });

    it('logs a failure and keeps running the job', async () => {
        const run = jest.fn(async () => {}).mockRejectedValueOnce(new Error('Deadlock found'));
        const [runner] = createRunners(1, run);

        await runner.startJobs();
        await waitUntil(() => run.mock.calls.length > 1);
        await runner.stopJobs();

        expect(server.logLines.filter(line => line.includes('Deadlock found'))).toHaveLength(1);
    });
});

describe('the deleteExpiredRecords job', () => {
    it.each(['sessions', 'sign_in_states', 'passkey_challenges'])(
        'deletes only the expired rows of %s',
        async table => {
            await server.queryRows('DELETE FROM ??', [table]);
            await runInParallel(2, async () => {
                const customer = await server.signInCustomer();
                await server.requestCode(customer.user.email);
                await customer.post('/auth/passkey/register/options');
            });
            await server.queryRows("UPDATE ?? SET expiresAt = '2020-01-01' LIMIT 1", [table]);

            await server.runJob('deleteExpiredRecords');

            const rows = await server.queryRows('SELECT expiresAt FROM ??', [table]);
            expect(rows.map(({expiresAt}) => expiresAt > new Date())).toEqual([true]);
        },
    );
});
