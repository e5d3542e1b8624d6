import {listRedemptions, moveBooking, refundBooking} from '../support/backOffice';
import {createCustomer, createPendingBooking} from '../support/customers';
import {launchServices} from '../support/launchServices';
import {dropResponse, holdNextResponse, interceptRequests} from '../support/networkFaults';
import {
    completeStops,
    enterForeground,
    launchWithBooking,
    launchWithStartedBooking,
    reconnectPhone,
} from '../support/serviceActions';
import {setUpTestServer} from '../support/testServer';

const server = setUpTestServer();

describe('late and repeated sync', () => {
    it('completes at 23:00 a tour that was finished offline at 16:00', async () => {
        const {app, api, phone, bookingId, stops} = await launchWithStartedBooking(server);
        phone.network.setMode('offline');
        await server.advanceClockTo('16:00');
        await completeStops(app, bookingId, stops);
        await server.advanceClockTo('23:00');
        await server.process.runJobs();
        expect((await api.getBooking(bookingId)).status).toBe('expired');

        await reconnectPhone(phone, app);

        expect((await api.getBooking(bookingId)).status).toBe('completed');
        expect(app.bookingStore.getBooking(bookingId)).toMatchObject({status: 'completed', syncState: 'synced'});
    });

    it('stores one redemption when a response is lost and the request is repeated', async () => {
        const {app, phone, bookingId, foodStops} = await launchWithStartedBooking(server);
        const removeFault = interceptRequests(phone, '/progress/sync', dropResponse);
        await app.progress.redeemTasting(bookingId, foodStops[0].id, 'swipe');
        await app.backgroundTasks.waitUntilIdle();
        removeFault();

        await app.sync.syncAll();

        expect(await listRedemptions(server, bookingId)).toMatchObject([{anomalyReason: null}]);
        expect(app.bookingStore.getBooking(bookingId).syncState).toBe('synced');
    });

    it('sends the progress that was written while an earlier request was in flight', async () => {
        const {app, api, phone, bookingId, stops} = await launchWithBooking(server);
        const heldResponse = holdNextResponse(phone, '/progress/sync');
        await app.progress.startTour(bookingId);
        const releaseResponse = await heldResponse;

        await completeStops(app, bookingId, stops);
        releaseResponse();
        await app.backgroundTasks.waitUntilIdle();

        expect(await api.getBooking(bookingId)).toMatchObject({
            status: 'completed',
            lastStopOpenedAt: server.getTimestamp('10:30'),
        });
    });
});

describe('two phones on one account', () => {
    async function launchTwoPhones() {
        const first = await launchWithStartedBooking(server);
        const {phone} = await createCustomer(server, first.email);
        const second = {phone, app: await launchServices(phone)};
        return {first, second, bookingId: first.bookingId, stopId: first.foodStops[0].id};
    }

    async function redeemOfflineOnBoth() {
        const {first, second, bookingId, stopId} = await launchTwoPhones();
        first.phone.network.setMode('offline');
        second.phone.network.setMode('offline');
        await first.app.progress.redeemTasting(bookingId, stopId, 'nfc');
        await server.advanceClockTo('10:45');
        await second.app.progress.redeemTasting(bookingId, stopId, 'swipe');
        await reconnectPhone(first.phone, first.app);
        return {first, second, bookingId};
    }

    it('both end with the first redemption', async () => {
        const {first, second, bookingId} = await redeemOfflineOnBoth();

        await reconnectPhone(second.phone, second.app);

        const expectedProgress = [{redeemedAt: server.getTimestamp('10:30'), method: 'nfc', syncState: 'synced'}];
        expect(first.app.bookingStore.getBooking(bookingId).progress).toMatchObject(expectedProgress);
        expect(second.app.bookingStore.getBooking(bookingId).progress).toMatchObject(expectedProgress);
    });

    it('records the second redemption for the operator', async () => {
        const {second, bookingId} = await redeemOfflineOnBoth();

        await reconnectPhone(second.phone, second.app);

        expect(await listRedemptions(server, bookingId)).toMatchObject([
            {redeemedAt: server.getTimestamp('10:30'), anomalyReason: null},
            {redeemedAt: server.getTimestamp('10:45'), anomalyReason: 'duplicate_redemption'},
        ]);
    });

    it('applies the other rows of a request that gets a 409', async () => {
        const {first, second, bookingId} = await redeemOfflineOnBoth();
        await second.app.progress.redeemTasting(bookingId, first.foodStops[1].id, 'swipe');

        await reconnectPhone(second.phone, second.app);

        const {progress} = second.app.bookingStore.getBooking(bookingId);
        expect(progress.map(row => row.syncState)).toEqual(['synced', 'synced']);
    });

    it('refuses a tasting that the other phone redeemed, after fetchProgress', async () => {
        const {first, second, bookingId, stopId} = await launchTwoPhones();
        await first.app.progress.redeemTasting(bookingId, stopId, 'swipe');
        await first.app.backgroundTasks.waitUntilIdle();

        await second.app.sync.fetchProgress(bookingId);

        const redemption = second.app.progress.redeemTasting(bookingId, stopId, 'swipe');
        await expect(redemption).rejects.toMatchObject({code: 'already_done'});
    });

    it('fetches the progress of the other phone on entering the foreground', async () => {
        const {first, second, bookingId, stopId} = await launchTwoPhones();
        await first.app.progress.redeemTasting(bookingId, stopId, 'swipe');
        await first.app.backgroundTasks.waitUntilIdle();

        await enterForeground(second.phone, second.app);

        expect(second.app.bookingStore.getBooking(bookingId).progress).toMatchObject([{stopId}]);
    });
});

describe('a booking that is not paid within 30 minutes', () => {
    it('becomes cancelled on the phone, although the list omits it', async () => {
        const {phone, bookingId} = await createPendingBooking(server);
        const app = await launchServices(phone);
        await server.advanceClockTo('11:01');
        await server.process.runJobs();

        await enterForeground(phone, app);

        expect(app.bookingStore.getBooking(bookingId).status).toBe('cancelled');
    });
});

describe('a refunded booking', () => {
    it('still delivers an offline redemption', async () => {
        const {app, phone, booking, bookingId, foodStops} = await launchWithStartedBooking(server);
        phone.network.setMode('offline');
        await refundBooking(server, booking);
        await app.progress.redeemTasting(bookingId, foodStops[0].id, 'swipe');

        await reconnectPhone(phone, app);

        expect(await listRedemptions(server, bookingId)).toMatchObject([{anomalyReason: 'booking_refunded'}]);
        expect(app.bookingStore.getBooking(bookingId)).toMatchObject({status: 'cancelled', syncState: 'synced'});
    });

    it('loses its content and files', async () => {
        const {app, phone, booking, bookingId} = await launchWithBooking(server);
        await refundBooking(server, booking);

        await enterForeground(phone, app);

        expect(app.bookingStore.getBooking(bookingId).content).toBeNull();
        expect(phone.fileStore.filesByPath.size).toBe(0);
    });

    it('keeps its download after a partial refund', async () => {
        const {app, phone, booking, bookingId} = await launchWithBooking(server);
        await refundBooking(server, booking, 500);

        await enterForeground(phone, app);

        expect(app.bookingStore.getBooking(bookingId)).toMatchObject({refundedCents: 500, fileState: 'verified'});
    });

    it('stays cancelled when an older response arrives late', async () => {
        const {app, phone, booking, bookingId} = await launchWithBooking(server);
        const heldResponse = holdNextResponse(phone, '/bookings');
        const olderRefresh = app.bookings.refreshBookings();
        const releaseResponse = await heldResponse;
        await refundBooking(server, booking);
        await app.bookings.fetchBooking(bookingId);

        releaseResponse();
        await olderRefresh;

        expect(app.bookingStore.getBooking(bookingId).status).toBe('cancelled');
    });
});

describe('a booking moved while the phone is offline', () => {
    async function startOnPreviousDate() {
        const launched = await launchWithBooking(server);
        launched.phone.network.setMode('offline');
        await moveBooking(server, launched.bookingId, server.getDate(1));
        await launched.app.progress.startTour(launched.bookingId);
        return launched;
    }

    it('still delivers a redemption from the previous date', async () => {
        const {app, phone, bookingId, foodStops} = await startOnPreviousDate();
        await app.progress.redeemTasting(bookingId, foodStops[0].id, 'swipe');

        await reconnectPhone(phone, app);

        expect(await listRedemptions(server, bookingId)).toMatchObject([{anomalyReason: 'booking_moved'}]);
    });

    it('keeps only the redemptions from the previous date, as the server does', async () => {
        const {app, phone, bookingId, stops} = await startOnPreviousDate();
        await completeStops(app, bookingId, stops);

        await reconnectPhone(phone, app);

        expect(app.bookingStore.getBooking(bookingId)).toMatchObject({
            status: 'confirmed',
            startedAt: null,
            progress: [{method: 'swipe'}, {method: 'swipe'}],
            syncState: 'synced',
        });
    });

    it('starts again on the new date', async () => {
        const {app, api, phone, bookingId} = await startOnPreviousDate();
        await reconnectPhone(phone, app);
        await server.advanceClockTo('11:00', 1);

        await app.progress.startTour(bookingId);
        await app.backgroundTasks.waitUntilIdle();

        expect((await api.getBooking(bookingId)).startedAt).toBe(server.getTimestamp('11:00'));
    });
});
