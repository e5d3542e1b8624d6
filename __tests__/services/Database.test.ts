// Runs TypeORM's React Native driver and the JavaScript of react-native-sqlite-storage, which other tests replace.
import {NativeModules} from 'react-native';
import {sqliteDriver} from '../../src/adapters/native/sqliteDriver';
import {BookingProgressEntity} from '../../src/entities/BookingProgress';
import {createServices} from '../../src/services/createServices';
import {Database} from '../../src/services/Database';
import {restoreServices} from '../../src/services/startServices';
import {createMockNavigator} from '../support/AppProcess';
import {editTour, refundBooking} from '../support/backOffice';
import {createPaidBooking, createPhone} from '../support/customers';
import type {FakePhone} from '../support/FakePhone';
import {FakeSqliteModule} from '../support/FakeSqliteModule';
import {completeStops, signInWithCode} from '../support/serviceActions';
import {setUpTestServer} from '../support/testServer';

const REVIEW = {rating: 5, text: "C'était délicieux ?", authorDisplay: 'Ana'};

const server = setUpTestServer();
let sqliteModule: FakeSqliteModule;

beforeEach(() => {
    sqliteModule = new FakeSqliteModule();
    NativeModules.SQLite = sqliteModule;
});

async function createNativeServices(phone: FakePhone) {
    const services = createServices({...phone.createAdapters(createMockNavigator()), sqliteDriver});
    await restoreServices(services);
    await services.bookingStore.loadBookings();
    return services;
}

async function startTour() {
    const paid = await createPaidBooking(server);
    const app = await createNativeServices(paid.phone);
    await app.bookings.refreshBookings();
    await app.progress.startTour(paid.bookingId);
    await app.backgroundTasks.waitUntilIdle();
    return {...paid, app};
}

describe('migrations', () => {
    it('create the schema that the entities describe', async () => {
        const database = new Database(createPhone(server).sqliteDriver);
        const dataSource = await database.runTransaction(async manager => manager.dataSource);

        const {upQueries} = await dataSource.driver.createSchemaBuilder().log();

        expect(upQueries).toEqual([]);
    });
});

describe('runTransaction', () => {
    it('commits a transaction while a concurrent one rolls back', async () => {
        const database = new Database(sqliteDriver);
        const row = {userId: 'user', startedAt: null, lastStopOpenedAt: null, syncState: 'local' as const};

        await Promise.allSettled([
            database.runTransaction(async manager => {
                await manager.insert(BookingProgressEntity, {...row, bookingId: 'duplicate'});
                await manager.insert(BookingProgressEntity, {...row, bookingId: 'duplicate'});
            }),
            database.runTransaction(manager => manager.insert(BookingProgressEntity, {...row, bookingId: 'committed'})),
        ]);

        const rows = await database.runTransaction(manager => manager.find(BookingProgressEntity));
        expect(rows).toEqual([{...row, bookingId: 'committed'}]);
    });
});

describe('a full disk', () => {
    it('rejects a redemption with storage_full', async () => {
        const {app, bookingId, foodStops} = await startTour();
        sqliteModule.isDiskFull = true;

        const redemption = app.progress.redeemTasting(bookingId, foodStops[0].id, 'swipe');

        await expect(redemption).rejects.toMatchObject({code: 'storage_full'});
        expect(app.bookingStore.getBooking(bookingId).progress).toEqual([]);
    });

    it('leaves later redemptions durable, also after another transaction has rolled back', async () => {
        const {app, phone, bookingId, stops, foodStops} = await startTour();
        const markVisited = () => app.progress.markVisited(bookingId, stops[0].id);
        sqliteModule.isDiskFull = true;
        await expect(markVisited()).rejects.toMatchObject({code: 'storage_full'});
        sqliteModule.isDiskFull = false;
        await markVisited();
        await expect(markVisited()).rejects.toMatchObject({code: 'already_done'});

        await completeStops(app, bookingId, foodStops);
        await app.backgroundTasks.waitUntilIdle();
        sqliteModule.discardUncommittedChanges();

        const restartedApp = await createNativeServices(phone);
        expect(restartedApp.bookingStore.getBooking(bookingId).progress).toHaveLength(3);
    });
});

describe('on a version of SQLite older than 3.9', () => {
    it('runs the statements of download, refresh, progress, review and removal', async () => {
        const {app, phone, bookingId, stops} = await startTour();

        await editTour(server, server.tourId);
        await app.downloads.downloadTour(bookingId);
        await completeStops(app, bookingId, stops);
        await app.sync.queueSubmission({type: 'review', request: {...REVIEW, bookingId}});
        await app.downloads.removeDownload(bookingId);
        await app.backgroundTasks.waitUntilIdle();

        expect(phone.reportedErrors).toEqual([]);
        expect(app.bookingStore.getBooking(bookingId)).toMatchObject({
            status: 'completed',
            syncState: 'synced',
            fileState: 'removed',
            content: {stops},
            review: REVIEW,
        });
    });

    it('runs the statements of a refused review', async () => {
        const {app, booking, bookingId} = await startTour();
        await refundBooking(server, booking);

        await app.sync.queueSubmission({type: 'review', request: {...REVIEW, bookingId}});
        await app.bookings.refreshBookings();
        await app.backgroundTasks.waitUntilIdle();

        expect(app.bookingStore.getBooking(bookingId)).toMatchObject({content: null, refusedReview: REVIEW});
    });

    it('runs the statements of sign-out, an empty list of bookings and account deletion', async () => {
        const {app, phone} = await startTour();

        await signInWithCode(server, app, 'second.user@example.com');
        await app.account.prepareDeletion();
        await app.account.deleteAccount();
        await app.backgroundTasks.waitUntilIdle();

        expect(phone.reportedErrors).toEqual([]);
        expect(app.session.getUserId()).toBeNull();
    });
});
