import {waitFor} from '@testing-library/react-native';
import {listRedemptions, sendOperatorRequest} from '../support/backOffice';
import {createDownloadedBooking, createPaidBooking, createStartedBooking} from '../support/customers';
import {findRole, findText, getVisibleScreen, pressButton, renderApp} from '../support/renderApp';
import {setUpTestServer} from '../support/testServer';
import {
    createBookingWithProgress,
    fillReview,
    launchBookingDetail,
    launchMap,
    launchMyTours,
    launchStop,
    listHeadings,
    pressPin,
    queryButton,
    scanSticker,
    setNetworkMode,
    swipeToRedeem,
} from '../support/tourActions';

const server = setUpTestServer();

describe('5. Start window', () => {
    it('disables Start, with the date hint, on a booking for tomorrow', async () => {
        await server.advanceClock(Date.parse('2027-07-13T08:30:00Z') - server.clock.getNow().getTime());
        const {phone} = await createPaidBooking(server, {date: '2027-07-14'});

        await launchBookingDetail(phone);

        expect(await findRole('button', 'Start')).toBeDisabled();
        expect(await findText('Starts on 14 Jul 2027 from 10:00, Paris time')).toBeOnTheScreen();
    });
});

describe('6. Redemption', () => {
    it('shows the voucher with a live clock after a swipe', async () => {
        const {phone} = await createStartedBooking(server);
        await launchStop(phone, 2);

        await swipeToRedeem();
        expect(await findText('10:30:00')).toBeOnTheScreen();
        await server.advanceClock(1000);

        expect(await findText('10:30:01')).toBeOnTheScreen();
    });

    it('shows the redemption time, and no way to redeem again, when the stop is reopened', async () => {
        const {phone, bookingId} = await createStartedBooking(server);
        await launchStop(phone, 2);
        await swipeToRedeem();
        await pressButton('Done');

        await pressPin(2);

        expect(await findText('Redeemed at 10:30')).toBeOnTheScreen();
        expect(queryButton('Swipe to redeem')).toBeNull();
        expect(queryButton('Tap the sticker')).toBeNull();
        await waitFor(async () => expect(await listRedemptions(server, bookingId)).toHaveLength(1));
    });
});

describe('7. Wrong sticker', () => {
    it("redeems nothing when stop 3's sticker is tapped at stop 2", async () => {
        const {phone, bookingId, stops} = await createStartedBooking(server);
        const {bookingStore} = await launchStop(phone, 2);

        await scanSticker(phone, {status: 'read', stickerId: stops[2].stickerId});

        expect(await findRole('alert', 'This sticker belongs to another stop')).toBeOnTheScreen();
        expect(bookingStore.getBooking(bookingId).progress).toEqual([]);
    });
});

describe('8. Offline', () => {
    it('keeps an offline redemption across a restart and syncs it once online', async () => {
        const {phone, bookingId} = await createDownloadedBooking(server);
        phone.network.setMode('offline');
        await launchBookingDetail(phone);
        await pressButton('Start');
        await pressPin(2);
        await swipeToRedeem();

        await launchMap(phone);
        await pressButton('Stop 2, Boulangerie Aubépine, done');
        expect(await findText('Saved on this phone')).toBeOnTheScreen();
        await setNetworkMode(phone, 'online');

        expect(await findText('Progress synced')).toBeOnTheScreen();
        expect(await listRedemptions(server, bookingId)).toHaveLength(1);
    });
});

describe('9. Expiry', () => {
    it('lists a started tour in Past as expired once closesAt has passed', async () => {
        const {phone} = await createStartedBooking(server);
        await server.advanceClockTo('18:01');

        await launchMyTours(phone);

        expect(await findText('Expired')).toBeOnTheScreen();
        expect(listHeadings()).toEqual(['Past']);
    });

    it('makes the map read-only', async () => {
        const {phone} = await createStartedBooking(server);
        await server.advanceClockTo('18:01');

        await launchMap(phone);
        expect(await findText(/^This tour has closed\./)).toBeOnTheScreen();
        expect(queryButton('Open')).toBeNull();
        await pressPin(2);

        expect(await findText('This tour has closed')).toBeOnTheScreen();
        expect(queryButton('Swipe to redeem')).toBeNull();
    });
});

describe('10. Reminder', () => {
    it('delivers a notification 30 minutes before closing', async () => {
        const {phone} = await createDownloadedBooking(server);
        await server.advanceClockTo('17:29');
        await launchBookingDetail(phone);
        await pressButton('Start');
        await waitFor(() => expect(phone.notificationScheduler.listScheduled()).toHaveLength(1));

        await server.advanceClock(60_000);

        expect(phone.notificationScheduler.listDelivered()).toMatchObject([
            {title: 'Your tour closes soon', firesAt: new Date(server.getTimestamp('17:30'))},
        ]);
    });
});

describe('11. Review moderation', () => {
    it('shows a review as pending to its author, and on Tour Detail only after approval', async () => {
        const {api, phone, bookingId} = await createBookingWithProgress(server, 4);
        await launchMap(phone);
        await pressButton('Finish tour');

        await fillReview('Best croissant of our trip.');
        await pressButton('Submit review');
        expect(await findText('Pending')).toBeOnTheScreen();

        await renderApp(phone);
        await pressButton(/Flavours of the Marais/);
        expect(await findText(/No reviews yet/)).toBeOnTheScreen();
        expect(getVisibleScreen().queryByText('Best croissant of our trip.')).toBeNull();

        const {review} = await api.getBooking(bookingId);
        await sendOperatorRequest(server, 'POST', `/reviews/${review!.id}/moderation`, {status: 'approved'});
        await renderApp(phone);
        await pressButton(/Flavours of the Marais/);
        expect(await findText('Best croissant of our trip.')).toBeOnTheScreen();
    });
});
