import {addDays, getInstant, getLocalDate} from '@miette/domain';
import {spawnServer, type SpawnedServer, type SpawnOptions} from '../../dev/testing/spawnServer';
import type {Clock} from '../../src/adapters/Clock';

const TIMEZONE = 'Europe/Paris';
const TEST_START_TIME = '10:30';

export const JWT_SECRET = 'secret-of-the-test-server-only-0123456789';

/** The real server in a child process, and the clock that it shares with every phone of a test. */
export class TestServer {
    process!: SpawnedServer;

    get clock(): Clock {
        return this.process;
    }

    get apiUrl() {
        return this.process.apiUrl;
    }

    get tourId() {
        return this.process.tourId;
    }

    /** Returns the Paris date `dayOffset` days from today. */
    getDate(dayOffset = 0) {
        return addDays(getLocalDate(this.clock.getNow(), TIMEZONE), dayOffset);
    }

    /** Returns the ISO timestamp of the Paris `time` (`HH:mm`), `dayOffset` days from today. */
    getTimestamp(time: string, dayOffset = 0) {
        return getInstant(this.getDate(dayOffset), time, TIMEZONE).toISOString();
    }

    advanceClock(durationMs: number) {
        return this.process.advanceClock(durationMs);
    }

    advanceClockTo(time: string, dayOffset = 0) {
        return this.advanceClock(Date.parse(this.getTimestamp(time, dayOffset)) - this.clock.getNow().getTime());
    }
}

/** Call once at the top of a test file. Each test starts at 10:30 Paris time on a new day. */
export function setUpTestServer(options: SpawnOptions = {}) {
    const server = new TestServer();
    beforeAll(async () => {
        server.process = await spawnServer({...options, environment: {JWT_SECRET, ...options.environment}});
    });
    beforeEach(() => server.advanceClockTo(TEST_START_TIME, 1));
    afterAll(() => server.process?.stopServer());
    return server;
}
