import {listRedemptions} from '../support/backOffice';
import {createCustomer, createDownloadedBooking, createPaidBooking} from '../support/customers';
import {launchServices} from '../support/launchServices';
import {dropRequest, interceptRequests} from '../support/networkFaults';
import {
    backdateToken,
    completeStops,
    launchWithBooking,
    launchWithStartedBooking,
    reconnectPhone,
    signInWithCode,
} from '../support/serviceActions';
import {setUpTestServer} from '../support/testServer';

const server = setUpTestServer();

describe('a tour completed offline with an expired token and a restart after every stop', () => {
    async function completeTourOffline() {
        const downloaded = await createDownloadedBooking(server);
        const {phone, bookingId, stops} = downloaded;
        await backdateToken(phone, 31);
        phone.network.setMode('offline');
        await (await launchServices(phone)).progress.startTour(bookingId);
        for (const stop of stops) {
            await completeStops(await launchServices(phone), bookingId, [stop]);
        }
        return {...downloaded, app: await launchServices(phone)};
    }

    it('completes on the phone', async () => {
        const {app, bookingId} = await completeTourOffline();

        const booking = app.bookingStore.getBooking(bookingId);
        expect(booking.status).toBe('completed');
        expect(booking.progress.map(row => row.syncState)).toEqual(['local', 'local', 'local', 'local']);
    });

    it('waits for a sign-in once the phone is online', async () => {
        const {app, phone, bookingId} = await completeTourOffline();

        await reconnectPhone(phone, app);

        expect(app.sync.state.getState().status).toBe('sign_in_required');
        expect(app.bookingStore.getBooking(bookingId)).toMatchObject({status: 'completed', syncState: 'local'});
    });

    it('completes on the server after the same user signs in again', async () => {
        const {app, api, phone, email, bookingId} = await completeTourOffline();
        await reconnectPhone(phone, app);

        await signInWithCode(server, app, email);
        await app.backgroundTasks.waitUntilIdle();

        expect((await api.getBooking(bookingId)).status).toBe('completed');
        expect(await listRedemptions(server, bookingId)).toHaveLength(2);
        expect(app.sync.state.getState().status).toBe('synced');
    });
});

describe('an unresponsive network', () => {
    it('starts and redeems before any request has settled', async () => {
        const {phone, bookingId, foodStops} = await createDownloadedBooking(server);
        const onRequestSettled = jest.fn();
        interceptRequests(phone, '/', forwardRequest => forwardRequest().finally(onRequestSettled));
        phone.network.setMode('unresponsive');
        const app = await launchServices(phone);

        await app.progress.startTour(bookingId);
        await completeStops(app, bookingId, foodStops);

        expect(app.bookingStore.getBooking(bookingId).progress).toHaveLength(2);
        expect(onRequestSettled).not.toHaveBeenCalled();
    });
});

describe('startTour', () => {
    it('sends an offline start later with its own timestamp', async () => {
        const {app, api, phone, bookingId} = await launchWithBooking(server);
        phone.network.setMode('offline');
        await app.progress.startTour(bookingId);
        await server.advanceClockTo('12:00');

        await reconnectPhone(phone, app);

        expect(await api.getBooking(bookingId)).toMatchObject({
            status: 'started',
            startedAt: server.getTimestamp('10:30'),
        });
    });

    it('rejects a booking for tomorrow', async () => {
        const {app, bookingId} = await launchWithBooking(server, {date: server.getDate(1)});

        await expect(app.progress.startTour(bookingId)).rejects.toMatchObject({code: 'outside_start_window'});
    });

    it('rejects with content_missing offline when nothing was downloaded', async () => {
        const {phone, bookingId} = await createPaidBooking(server);
        interceptRequests(phone, '/content', dropRequest);
        const app = await launchServices(phone);
        phone.network.setMode('offline');

        await expect(app.progress.startTour(bookingId)).rejects.toMatchObject({code: 'content_missing'});
    });

    it('keeps the start time of another phone', async () => {
        const {email, bookingId} = await launchWithStartedBooking(server);
        await server.advanceClockTo('11:00');
        const secondApp = await launchServices((await createCustomer(server, email)).phone);

        await secondApp.progress.startTour(bookingId);

        expect(secondApp.bookingStore.getBooking(bookingId).startedAt).toBe(server.getTimestamp('10:30'));
    });
});

describe('redeemTasting', () => {
    it('accepts only the first of a simultaneous sticker tap and swipe', async () => {
        const {app, bookingId, foodStops} = await launchWithStartedBooking(server);

        const results = await Promise.allSettled([
            app.progress.redeemTasting(bookingId, foodStops[0].id, 'nfc'),
            app.progress.redeemTasting(bookingId, foodStops[0].id, 'swipe'),
        ]);

        expect(results).toMatchObject([{status: 'fulfilled'}, {reason: {code: 'already_done'}}]);
        expect(app.bookingStore.getBooking(bookingId).progress).toMatchObject([{method: 'nfc'}]);
    });

    it('rejects before the start', async () => {
        const {app, bookingId, foodStops} = await launchWithBooking(server);

        const redemption = app.progress.redeemTasting(bookingId, foodStops[0].id, 'swipe');

        await expect(redemption).rejects.toMatchObject({code: 'tour_not_open'});
    });

    it('rejects at closesAt without the network', async () => {
        const {app, phone, bookingId, foodStops} = await launchWithStartedBooking(server);
        phone.network.setMode('offline');
        await server.advanceClockTo('18:00');

        const redemption = app.progress.redeemTasting(bookingId, foodStops[0].id, 'swipe');

        await expect(redemption).rejects.toMatchObject({code: 'tour_not_open'});
    });
});

describe('recordStopOpened', () => {
    it('syncs the opening of the last stop without changing the status', async () => {
        const {app, api, bookingId, stops} = await launchWithStartedBooking(server);
        await server.advanceClockTo('12:00');

        await app.progress.recordStopOpened(bookingId, stops[3].id);
        await app.backgroundTasks.waitUntilIdle();

        expect(await api.getBooking(bookingId)).toMatchObject({
            status: 'started',
            lastStopOpenedAt: server.getTimestamp('12:00'),
        });
    });

    it('records nothing for another stop', async () => {
        const {app, bookingId, stops} = await launchWithStartedBooking(server);

        await app.progress.recordStopOpened(bookingId, stops[2].id);

        expect(app.bookingStore.getBooking(bookingId).lastStopOpenedAt).toBeNull();
    });
});
