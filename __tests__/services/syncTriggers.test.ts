import type {Services} from '../../src/services/createServices';
import {createPaidBooking} from '../support/customers';
import type {FakePhone} from '../support/FakePhone';
import {killServices, launchServices} from '../support/launchServices';
import {
    createErrorHandler,
    createPortalHandler,
    dropRequest,
    interceptRequests,
    recordRequests,
} from '../support/networkFaults';
import {enterForeground, launchWithStartedBooking, reconnectPhone} from '../support/serviceActions';
import {setUpTestServer} from '../support/testServer';

const server = setUpTestServer();

beforeEach(() => jest.useFakeTimers({doNotFake: ['nextTick', 'setImmediate']}));
afterEach(() => jest.useRealTimers());

/** Leaves one redemption unsynced after one failed attempt. */
async function failFirstAttempt(handleRequest = createErrorHandler('internal_error')) {
    const launched = await launchWithStartedBooking(server);
    const {app, phone, bookingId, foodStops} = launched;
    const removeFault = interceptRequests(phone, '/progress/sync', handleRequest);
    await app.progress.redeemTasting(bookingId, foodStops[0].id, 'swipe');
    await app.backgroundTasks.waitUntilIdle();
    return {...launched, removeFault};
}

/** Runs the next `retryCount` timers, and returns the delay of each in seconds of fake time. */
async function runRetries({backgroundTasks}: Services, retryCount: number) {
    const delaysSec = [];
    for (let index = 0; index < retryCount; index++) {
        const startMs = jest.now();
        jest.advanceTimersToNextTimer();
        delaysSec.push((jest.now() - startMs) / 1000);
        await backgroundTasks.waitUntilIdle();
    }
    return delaysSec;
}

function readQueue({keyValueStore}: FakePhone) {
    return JSON.parse(keyValueStore.values.get('progressQueue')!);
}

describe('sync triggers', () => {
    it('syncs after a write', async () => {
        const {app, bookingId, stops} = await launchWithStartedBooking(server);
        const statuses: string[] = [];
        app.sync.state.subscribe(({status}) => statuses.push(status));

        await app.progress.saveQuizScore(bookingId, stops[3].id, 0);
        await app.backgroundTasks.waitUntilIdle();

        expect(app.bookingStore.getBooking(bookingId).progress).toMatchObject([{quizScore: 0, syncState: 'synced'}]);
        expect(statuses).toEqual(['syncing', 'synced']);
    });

    it.each([
        ['reconnecting', reconnectPhone],
        ['entering the foreground', enterForeground],
    ])('syncs on %s', async (_name, runTrigger) => {
        const {app, phone, bookingId, removeFault} = await failFirstAttempt();
        removeFault();

        await runTrigger(phone, app);

        expect(app.bookingStore.getBooking(bookingId).syncState).toBe('synced');
    });

    it('syncs at launch', async () => {
        const {phone, bookingId, removeFault} = await failFirstAttempt();
        removeFault();

        const app = await launchServices(phone);

        expect(app.bookingStore.getBooking(bookingId).syncState).toBe('synced');
    });

    it.each([200, 401, 409, 511])('keeps a row local when a captive portal answers with status %d', async status => {
        const {app, bookingId} = await failFirstAttempt(createPortalHandler(status));

        expect(app.bookingStore.getBooking(bookingId).syncState).toBe('local');
        expect(app.sync.state.getState().status).toBe('retry_scheduled');
    });
});

describe('sync backoff', () => {
    it('doubles the delay from 2 s to at most 5 min', async () => {
        const {app} = await failFirstAttempt();

        expect(await runRetries(app, 10)).toEqual([2, 4, 8, 16, 32, 64, 128, 256, 300, 300]);
    });

    it('ends when a retry succeeds', async () => {
        const {app, removeFault} = await failFirstAttempt();
        removeFault();

        await runRetries(app, 1);

        expect(app.sync.state.getState().status).toBe('synced');
        expect(jest.getTimerCount()).toBe(0);
    });

    it('continues after a restart', async () => {
        const {app, phone} = await failFirstAttempt();
        await runRetries(app, 2);

        const restartedApp = await launchServices(phone);

        expect(await runRetries(restartedApp, 1)).toEqual([16]);
    });

    it('returns to 2 s on reconnecting', async () => {
        const {app, phone} = await failFirstAttempt();
        await runRetries(app, 5);

        await reconnectPhone(phone, app);

        expect(await runRetries(app, 1)).toEqual([2]);
    });

    it('schedules no retry after a 401', async () => {
        await failFirstAttempt(createErrorHandler('unauthorized'));

        expect(jest.getTimerCount()).toBe(0);
    });
});

describe('download backoff', () => {
    it('resumes an interrupted download', async () => {
        const {phone, bookingId} = await createPaidBooking(server);
        const removeFault = interceptRequests(phone, '.mp3', dropRequest);
        const app = await launchServices(phone);
        removeFault();

        await runRetries(app, 1);

        expect(app.bookingStore.getBooking(bookingId).fileState).toBe('verified');
    });

    it('ends after five retries of a file that never verifies', async () => {
        const {phone} = await createPaidBooking(server);
        interceptRequests(phone, '.mp3', createPortalHandler());
        const requestPaths = recordRequests(phone, '.mp3');
        const app = await launchServices(phone);

        await runRetries(app, 10);

        expect(requestPaths).toHaveLength(6);
    });
});

describe('the AsyncStorage progress queue', () => {
    it('holds the unsynced booking ids and the failure count', async () => {
        const {phone, bookingId} = await failFirstAttempt();

        expect(readQueue(phone)).toEqual({bookingIds: [bookingId], failureCount: 1});
    });

    it('is rebuilt from SQLite at launch', async () => {
        const {phone, bookingId} = await failFirstAttempt();
        killServices(phone);
        await phone.keyValueStore.removeItem('progressQueue');

        await launchServices(phone);

        expect(readQueue(phone).bookingIds).toEqual([bookingId]);
    });

    it('is empty after a successful sync', async () => {
        const {app, phone, removeFault} = await failFirstAttempt();
        removeFault();

        await runRetries(app, 1);

        expect(readQueue(phone)).toEqual({bookingIds: [], failureCount: 0});
    });
});
