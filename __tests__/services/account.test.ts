import initSqlJs from 'sql.js';
import {listRedemptions, queryServerRows} from '../support/backOffice';
import {createCustomer, createPaidBooking, createPendingBooking} from '../support/customers';
import type {FakePhone} from '../support/FakePhone';
import {launchServices} from '../support/launchServices';
import {
    createErrorHandler,
    dropRequest,
    holdNextResponse,
    interceptRequests,
    recordRequests,
} from '../support/networkFaults';
import {completeStops, launchWithBooking, launchWithStartedBooking, signInWithCode} from '../support/serviceActions';
import {setUpTestServer} from '../support/testServer';

const TABLE_NAMES = ['bookings', 'tour_contents', 'booking_progress', 'stop_progress', 'submissions'];
const MESSAGE = {type: 'contact', request: {subject: 'Closed shop', body: 'It was closed.', bookingId: null}} as const;

const server = setUpTestServer();

async function listNonEmptyTables(phone: FakePhone) {
    const {Database} = await initSqlJs();
    const database = new Database(phone.sqliteDriver.databaseFile);
    return TABLE_NAMES.filter(tableName => database.exec(`SELECT 1 FROM ${tableName}`).length > 0);
}

async function launchWithRedemption() {
    const launched = await launchWithStartedBooking(server);
    const stopId = launched.foodStops[0].id;
    await launched.app.progress.redeemTasting(launched.bookingId, stopId, 'swipe');
    await launched.app.backgroundTasks.waitUntilIdle();
    return {...launched, stopId};
}

/** Signs out offline with an unsynced redemption and message, then reconnects. */
async function signOutWithUnsyncedRows() {
    const launched = await launchWithStartedBooking(server);
    const {app, phone, bookingId, foodStops} = launched;
    phone.network.setMode('offline');
    await app.progress.redeemTasting(bookingId, foodStops[0].id, 'swipe');
    await app.sync.queueSubmission(MESSAGE);
    await app.account.signOut();
    await app.backgroundTasks.waitUntilIdle();
    phone.network.setMode('online');
    return launched;
}

describe('signOut', () => {
    it("removes the user's rows, files, token, allergies and drafts", async () => {
        const {app, phone} = await launchWithRedemption();
        await app.settings.updateSettings({allergens: ['peanuts']});
        await app.drafts.saveDraft('contact', {subject: 'Closed shop'});

        await app.account.signOut();
        await app.backgroundTasks.waitUntilIdle();

        expect(await listNonEmptyTables(phone)).toEqual([]);
        expect(phone.fileStore.filesByPath.size).toBe(0);
        expect(await phone.tokenStore.getToken()).toBeNull();
        expect([...phone.keyValueStore.values.values()].join()).not.toMatch(/@example.com|peanuts|Closed shop/);
    });

    it('revokes the session', async () => {
        const {app, api} = await launchWithBooking(server);

        await app.account.signOut();
        await app.backgroundTasks.waitUntilIdle();

        await expect(api.listPasskeys()).rejects.toMatchObject({code: 'unauthorized'});
    });

    it('keeps only the unsynced rows', async () => {
        const {phone} = await signOutWithUnsyncedRows();

        expect(await listNonEmptyTables(phone)).toEqual(['stop_progress', 'submissions']);
    });

    it.each(['/bookings', '/content', '/progress/sync', '.mp3'])(
        'stores nothing from a response to %s that arrives afterwards',
        async pathPart => {
            const {phone} = await createPaidBooking(server);
            phone.network.setMode('offline');
            const app = await launchServices(phone);
            const heldResponse = holdNextResponse(phone, pathPart);
            phone.network.setMode('online');
            const releaseResponse = await heldResponse;
            await app.account.signOut();
            await signInWithCode(server, app, (await createCustomer(server)).email);

            releaseResponse();
            await app.backgroundTasks.waitUntilIdle();

            expect(app.bookingStore.listBookings()).toEqual([]);
            expect(await listNonEmptyTables(phone)).toEqual([]);
            expect(phone.fileStore.filesByPath.size).toBe(0);
        },
    );
});

describe('signing in again as the same user', () => {
    it('restores and sends an unsynced redemption', async () => {
        const {app, email, bookingId, foodStops} = await signOutWithUnsyncedRows();

        await signInWithCode(server, app, email);
        await app.backgroundTasks.waitUntilIdle();

        expect(app.bookingStore.getBooking(bookingId).progress).toMatchObject([{stopId: foodStops[0].id}]);
        expect(await listRedemptions(server, bookingId)).toMatchObject([{stopId: foodStops[0].id}]);
    });

    it('does not offer a synced redemption again', async () => {
        const {app, email, bookingId, stopId} = await launchWithRedemption();
        await app.account.signOut();

        await signInWithCode(server, app, email);
        await app.backgroundTasks.waitUntilIdle();

        await expect(app.progress.redeemTasting(bookingId, stopId, 'swipe')).rejects.toMatchObject({
            code: 'already_done',
        });
    });

    it('offers no tasting until the progress has been fetched', async () => {
        const {app, phone, email, bookingId, stopId} = await launchWithRedemption();
        await app.account.signOut();
        interceptRequests(phone, '/progress/sync', dropRequest);

        await signInWithCode(server, app, email);
        await app.backgroundTasks.waitUntilIdle();

        await expect(app.progress.redeemTasting(bookingId, stopId, 'swipe')).rejects.toMatchObject({
            code: 'content_missing',
        });
    });

    it('does not take the content, without its progress, from a download of the previous session', async () => {
        const {app, phone, email, bookingId} = await launchWithRedemption();
        await app.downloads.removeDownload(bookingId);
        const heldResponse = holdNextResponse(phone, '.mp3');
        app.backgroundTasks.trackTask(app.downloads.downloadTour(bookingId));
        const releaseResponse = await heldResponse;
        await app.account.signOut();
        await signInWithCode(server, app, email);
        await app.bookings.refreshBookings();

        releaseResponse();
        await app.backgroundTasks.waitUntilIdle();

        expect(app.bookingStore.getBooking(bookingId)).toMatchObject({
            fileState: 'verified',
            progress: [{method: 'swipe'}],
        });
    });
});

describe('another user on the same phone', () => {
    it("neither sees nor sends the previous user's unsynced rows", async () => {
        const {app, phone} = await signOutWithUnsyncedRows();
        const requestPaths = recordRequests(phone);

        await signInWithCode(server, app, 'second.user@example.com');
        await app.backgroundTasks.waitUntilIdle();

        expect(app.bookingStore.listBookings()).toEqual([]);
        expect(requestPaths).toEqual(['/auth/code/request', '/auth/code/verify', '/bookings']);
    });

    it('signs out the previous user by signing in', async () => {
        const {app, phone} = await launchWithRedemption();

        await signInWithCode(server, app, 'third.user@example.com');
        await app.backgroundTasks.waitUntilIdle();

        expect(await listNonEmptyTables(phone)).toEqual([]);
    });

    it("does not read the previous user's cached queries", async () => {
        const {app} = await launchWithBooking(server);
        await app.queryClient.fetchQuery({queryKey: ['user', 'passkeys'], queryFn: () => app.api.listPasskeys()});

        await signInWithCode(server, app, 'fourth.user@example.com');

        expect(app.queryClient.getQueryData(['user', 'passkeys'])).toBeUndefined();
    });
});

describe('prepareDeletion', () => {
    it('first sends an unsynced redemption', async () => {
        const {app, phone, bookingId, foodStops} = await launchWithStartedBooking(server);
        const removeFault = interceptRequests(phone, '/progress/sync', dropRequest);
        await app.progress.redeemTasting(bookingId, foodStops[0].id, 'swipe');
        await app.backgroundTasks.waitUntilIdle();
        removeFault();

        await app.account.prepareDeletion();

        expect(await listRedemptions(server, bookingId)).toHaveLength(1);
    });

    it('returns only the paid bookings that are still usable', async () => {
        const customer = await launchWithStartedBooking(server);
        await completeStops(customer.app, customer.bookingId, customer.stops);
        await createPendingBooking(server, {customer, date: server.getDate(1)});
        const upcoming = await createPaidBooking(server, {customer, date: server.getDate(2)});

        const bookings = await customer.app.account.prepareDeletion();

        expect(bookings.map(({id}) => id)).toEqual([upcoming.bookingId]);
    });

    it('includes the bookings after the first page', async () => {
        const customer = await createCustomer(server);
        const app = await launchServices(customer.phone);
        interceptRequests(customer.phone, '/content', dropRequest);
        await Promise.all(Array.from({length: 21}, () => createPaidBooking(server, {customer})));

        expect(await app.account.prepareDeletion()).toHaveLength(21);
    });

    it('rejects offline', async () => {
        const {app, phone} = await launchWithBooking(server);
        phone.network.setMode('offline');

        await expect(app.account.prepareDeletion()).rejects.toMatchObject({code: 'network_unavailable'});
    });

    it('is not blocked by a message that the server refuses', async () => {
        const app = await launchServices((await createCustomer(server)).phone);
        await app.sync.queueSubmission({...MESSAGE, request: {...MESSAGE.request, subject: ''}});

        expect(await app.account.prepareDeletion()).toEqual([]);
    });
});

describe('deleteAccount', () => {
    it('also removes the unsynced rows from the phone', async () => {
        const {app, phone} = await launchWithRedemption();
        interceptRequests(phone, '/contact', dropRequest);
        await app.sync.queueSubmission(MESSAGE);

        await app.account.deleteAccount();

        expect(app.session.getUserId()).toBeNull();
        expect(await listNonEmptyTables(phone)).toEqual([]);
    });

    it('changes nothing on the phone when the server fails', async () => {
        const {app, phone, bookingId} = await launchWithBooking(server);
        interceptRequests(phone, '/me', createErrorHandler('internal_error'));

        await expect(app.account.deleteAccount()).rejects.toMatchObject({code: 'internal_error'});

        expect(app.bookingStore.getBooking(bookingId).fileState).toBe('verified');
    });
});

describe('syncProfile', () => {
    it('ends with the second of two quick language changes', async () => {
        const {phone, user} = await createCustomer(server);
        const app = await launchServices(phone);
        const heldResponse = holdNextResponse(phone, '/me');
        await app.settings.updateSettings({language: 'fr'});
        const releaseResponse = await heldResponse;

        await app.settings.updateSettings({language: 'en'});
        releaseResponse();
        await app.backgroundTasks.waitUntilIdle();

        expect(await queryServerRows(server, 'SELECT locale FROM users WHERE id = ?', [user.id])).toEqual([
            {locale: 'en'},
        ]);
    });
});
