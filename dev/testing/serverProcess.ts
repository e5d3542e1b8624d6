// The child process of `spawnServer`.
import {exitWithError} from '../../server/src/exitWithError';
import {FrozenClock, OffsetClock, setClock} from '../server/clocks';
import {createTemporaryApi, DEFAULT_TEST_NOW} from './createTemporaryApi';
import {seedFixture} from './seedFixture';
import type {ReadyMessage, SpawnOptions} from './spawnServer';
import {registerTestRoutes} from './testRoutes';

async function runServer(options: SpawnOptions): Promise<void> {
    // The channel also closes when the test process crashes, so no server or database is left behind.
    const stopRequest = new Promise(resolve => process.once('disconnect', resolve).once('SIGINT', resolve));
    const clock = options.isClockRunning ? new OffsetClock() : new FrozenClock();
    setClock(clock, options.now ?? DEFAULT_TEST_NOW);
    const api = await createTemporaryApi({clock, environment: options.environment});
    try {
        registerTestRoutes(api);
        const tour = options.isEmpty ? null : await seedFixture(api.services);
        const apiUrl = await api.startListening();
        await api.jobRunner.startJobs();
        const message: ReadyMessage = {
            apiUrl,
            databaseUrl: api.services.config.DATABASE_URL,
            tourId: tour?.id ?? '',
            nowMs: clock.getNow().getTime(),
            offsetMs: clock.getOffsetMs(),
        };
        process.send?.(message);
        await stopRequest;
    } finally {
        await api.stopServer();
    }
}

runServer(JSON.parse(process.argv[2])).then(() => process.exit(), exitWithError);
