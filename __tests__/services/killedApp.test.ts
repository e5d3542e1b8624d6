import {MS_PER_MINUTE} from '@miette/domain';
import fc from 'fast-check';
import type {Services} from '../../src/services/createServices';
import {AppError} from '../../src/utils/AppError';
import {AppProcess} from '../support/AppProcess';
import {editTour, listRedemptions} from '../support/backOffice';
import {createCustomer, createPaidBooking, createStartedBooking} from '../support/customers';
import type {FakePhone} from '../support/FakePhone';
import {killServices, launchServices} from '../support/launchServices';
import {
    createErrorHandler,
    createPortalHandler,
    dropRequest,
    dropResponse,
    interceptRequests,
} from '../support/networkFaults';
import {setUpTestServer} from '../support/testServer';

const SEED = Number(process.env.PROPERTY_SEED ?? 20270614);
const RUN_COUNT = Number(process.env.PROPERTY_RUN_COUNT ?? 40);
const TIMEOUT_MS = 600_000;

const NETWORK_HANDLERS = {
    healthy: (forwardRequest: () => Promise<Response>) => forwardRequest(),
    dropRequest,
    dropResponse,
    captivePortal: createPortalHandler(),
    serverError: createErrorHandler('internal_error'),
};

const server = setUpTestServer();

/** Runs `runAction` and the background work that follows it, until they end or `appProcess` is killed. */
async function runUntilKilled(appProcess: AppProcess, runAction: (app: Services) => unknown) {
    const runToIdle = async () => {
        await runAction(appProcess.services);
        await appProcess.services.backgroundTasks.waitUntilIdle();
    };
    await appProcess.rejectOnKill(runToIdle()).catch(error => {
        if (!appProcess.isKilled && !(error instanceof AppError)) {
            throw error;
        }
    });
}

async function launchProcess(phone: FakePhone, killStep = Infinity) {
    const appProcess = new AppProcess(phone);
    appProcess.killAfterSteps(killStep);
    await runUntilKilled(appProcess, () => appProcess.startProcess());
    return appProcess;
}

/** A started booking, and the redemptions for which its customer was shown a voucher. */
async function createTestContext() {
    return {...(await createStartedBooking(server)), vouchers: [] as {stopId: string; redeemedAt: string}[]};
}
type TestContext = Awaited<ReturnType<typeof createTestContext>>;

async function redeemStop({progress}: Services, context: TestContext, stopIndex: number) {
    const stopId = context.foodStops[stopIndex].id;
    const redeemedAt = server.clock.getNow().toISOString();
    await progress.redeemTasting(context.bookingId, stopId, 'swipe');
    context.vouchers.push({stopId, redeemedAt});
}

async function signInIfNeeded({session}: Services, {email}: TestContext) {
    if (session.state.getState().token === null) {
        await session.saveSession(await server.process.signInCustomer(email));
    }
}

/** Launches the app on a healthy network, then compares the vouchers with the phone's and the server's rows. */
async function expectVouchersStoredOnce(context: TestContext) {
    const app = await launchServices(context.phone);
    await signInIfNeeded(app, context);
    await app.backgroundTasks.waitUntilIdle();
    killServices(context.phone);

    const redemptions = await listRedemptions(server, context.bookingId);
    const {progress, syncState} = app.bookingStore.getBooking(context.bookingId);
    for (const voucher of context.vouchers) {
        expect(redemptions.filter(({stopId}) => stopId === voucher.stopId)).toMatchObject([voucher]);
        expect(progress.filter(({stopId}) => stopId === voucher.stopId)).toMatchObject([voucher]);
    }
    expect(redemptions.filter(({anomalyReason}) => anomalyReason !== null)).toEqual([]);
    expect(syncState).toBe('synced');
}

const ACTIONS = {
    redeemFirst: (app: Services, context: TestContext) => redeemStop(app, context, 0),
    redeemSecond: (app: Services, context: TestContext) => redeemStop(app, context, 1),
    async redeemDuringSync(app: Services, context: TestContext) {
        await new Promise<void>(resolveOnRequest => {
            interceptRequests(context.phone, '/progress/sync', forwardRequest => {
                resolveOnRequest();
                return forwardRequest();
            });
            app.backgroundTasks.trackTask(app.sync.fetchProgress(context.bookingId));
        });
        await redeemStop(app, context, 1);
    },
    markVisited: ({progress}: Services, {bookingId, stops}: TestContext) =>
        progress.markVisited(bookingId, stops[0].id),
    downloadTour: ({downloads}: Services, {bookingId}: TestContext) => downloads.downloadTour(bookingId),
    removeDownload: ({downloads}: Services, {bookingId}: TestContext) => downloads.removeDownload(bookingId),
    async refreshContent(_app: Services, {phone}: TestContext) {
        await editTour(server, server.tourId);
        phone.appLifecycle.setForeground(true);
    },
    signOut: ({account}: Services) => account.signOut(),
    async redeemInNewSession(app: Services, context: TestContext) {
        await app.account.signOut();
        await signInIfNeeded(app, context);
        await app.backgroundTasks.waitUntilIdle();
        await Promise.allSettled([redeemStop(app, context, 0), redeemStop(app, context, 1)]);
    },
};

function generateKey<Key extends string>(record: Record<Key, unknown>) {
    return fc.constantFrom(...(Object.keys(record) as Key[]));
}

const commandArbitrary = fc.record({
    action: generateKey(ACTIONS),
    network: generateKey(NETWORK_HANDLERS),
    faultPathPart: fc.oneof(fc.constant('/progress/sync'), fc.constantFrom('/', '/content', '/media/')),
    killStep: fc.oneof({arbitrary: fc.constant(Infinity), weight: 2}, fc.nat(15), fc.nat(100)),
});

it(
    'loses and duplicates no redemption in any sequence of actions, faults and kills',
    async () => {
        const commandsArbitrary = fc.array(commandArbitrary, {minLength: 1, maxLength: 12, size: 'max'});
        const property = fc.asyncProperty(commandsArbitrary, async commands => {
            await server.advanceClockTo('10:30', 1);
            const context = await createTestContext();
            let appProcess = await launchProcess(context.phone);

            for (const {action, network, faultPathPart, killStep} of commands) {
                // A later timestamp distinguishes a second redemption from the replay of the first.
                await server.advanceClock(MS_PER_MINUTE);
                const removeHandler = interceptRequests(context.phone, faultPathPart, NETWORK_HANDLERS[network]);
                if (appProcess.isKilled) {
                    appProcess = await launchProcess(context.phone);
                }
                await runUntilKilled(appProcess, app => signInIfNeeded(app, context));
                appProcess.killAfterSteps(killStep);
                await runUntilKilled(appProcess, app => ACTIONS[action](app, context));
                appProcess.killAfterSteps(Infinity);
                removeHandler();
            }
            appProcess.killProcess();

            await expectVouchersStoredOnce(context);
        });

        await fc.assert(property, {seed: SEED, numRuns: RUN_COUNT});
    },
    TIMEOUT_MS,
);

it(
    'stores one redemption when the customer swipes again after a kill at each step of redeem and sync',
    async () => {
        for (let killStep = 0, wasKilled = true; wasKilled; killStep++) {
            const context = await createTestContext();
            const firstProcess = await launchProcess(context.phone);
            firstProcess.killAfterSteps(killStep);
            await runUntilKilled(firstProcess, app => redeemStop(app, context, 0));
            wasKilled = firstProcess.isKilled;
            firstProcess.killProcess();

            await server.advanceClock(MS_PER_MINUTE);
            const secondProcess = await launchProcess(context.phone);
            await runUntilKilled(secondProcess, app => redeemStop(app, context, 0));
            secondProcess.killProcess();

            await expectVouchersStoredOnce(context);
            expect(await listRedemptions(server, context.bookingId)).toHaveLength(1);
        }
    },
    TIMEOUT_MS,
);

it(
    'completes a download after a kill at each of its steps',
    async () => {
        const {email, bookingId, phone: referencePhone} = await createPaidBooking(server);
        await launchServices(referencePhone);

        for (let killStep = 0, wasKilled = true; wasKilled; killStep++) {
            const {phone} = await createCustomer(server, email);
            const appProcess = await launchProcess(phone, killStep);
            wasKilled = appProcess.isKilled;
            appProcess.killProcess();

            const app = await launchServices(phone);

            expect(app.bookingStore.getBooking(bookingId).fileState).toBe('verified');
            expect(new Set(phone.fileStore.filesByPath.keys())).toEqual(
                new Set(referencePhone.fileStore.filesByPath.keys()),
            );
        }
    },
    TIMEOUT_MS,
);
