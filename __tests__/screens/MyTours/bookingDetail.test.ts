import {act, waitFor} from '@testing-library/react-native';
import {copyTour, editTour, refundBooking} from '../../support/backOffice';
import {createDownloadedBooking, createPaidBooking, createPendingBooking} from '../../support/customers';
import {dropRequest, holdNextResponse, interceptRequests} from '../../support/networkFaults';
import {findLabel, findRole, findText, getVisibleScreen, pressButton} from '../../support/renderApp';
import {setUpTestServer} from '../../support/testServer';
import {createTourWithShopHours, launchBookingDetail, queryButton, setNetworkMode} from '../../support/tourActions';

const START_HINT = 'You can start once this tour has loaded.';

const server = setUpTestServer();

describe('Booking Detail', () => {
    it('shows the reference, party size, amount and addresses offline', async () => {
        const {phone, booking} = await createDownloadedBooking(server);
        phone.network.setMode('offline');

        await launchBookingDetail(phone);

        expect(await findLabel(`Reference, ${booking.bookingReference}`)).toBeOnTheScreen();
        expect(await findText('2 people')).toBeOnTheScreen();
        expect(await findLabel('Amount paid, €70.00')).toBeOnTheScreen();
        expect(await findText('12 Rue de Sévigné, 75004 Paris')).toBeOnTheScreen();
    });

    it('shows a refunded booking without addresses or Start', async () => {
        const {phone, booking} = await createDownloadedBooking(server);
        await refundBooking(server, booking);

        await launchBookingDetail(phone);

        expect(await findLabel('Refunded, €70.00')).toBeOnTheScreen();
        expect(getVisibleScreen().queryByText('Your addresses')).toBeNull();
        expect(queryButton('Start')).toBeNull();
    });

    it('resumes a pending payment', async () => {
        const {api, phone, bookingId} = await createPendingBooking(server);
        await launchBookingDetail(phone);
        await findText('Pay before 11:00, Paris time, to keep this booking.');

        await pressButton('Complete payment');

        await waitFor(async () => expect((await api.getBooking(bookingId)).status).toBe('confirmed'));
    });

    it("calls the operator's phone number offline", async () => {
        const {phone} = await createDownloadedBooking(server);
        phone.network.setMode('offline');
        await launchBookingDetail(phone);

        await pressButton('Call Miette, +33 1 99 00 12 34');

        await waitFor(() => expect(phone.openedUrls).toEqual(['tel:+33199001234']));
    });

    it('opens the contact form with the booking attached', async () => {
        const {phone, booking} = await createDownloadedBooking(server);
        await launchBookingDetail(phone);

        await pressButton(/^Contact us/);

        await findLabel('Subject');
        expect(await findText(new RegExp(booking.bookingReference))).toBeOnTheScreen();
    });

    it('names an allergen added since booking', async () => {
        const tourId = await copyTour(server);
        const {phone} = await createDownloadedBooking(server, {tourId});
        await editTour(server, tourId, tour => {
            tour.stops[2].allergens = {contains: ['milk', 'mustard'], mayContain: []};
        });

        await launchBookingDetail(phone);

        expect(await findRole('alert', /^Allergens added since you booked: Mustard\./)).toBeOnTheScreen();
    });
});

describe('Download for offline', () => {
    it('shows the storage_full error, and succeeds on retry', async () => {
        const {phone} = await createPaidBooking(server);
        phone.fileStore.freeBytes = 0;
        await launchBookingDetail(phone);
        await findRole('alert', /storage is full/);

        phone.fileStore.freeBytes = 1_000_000_000;
        await pressButton('Retry download');

        expect(await findText('Ready offline')).toBeOnTheScreen();
    });

    it('downloads a removed tour again and shows its size', async () => {
        const {phone, bookingId} = await createDownloadedBooking(server);
        const {downloads} = await launchBookingDetail(phone);
        await act(() => downloads.removeDownload(bookingId));

        await pressButton('Download for offline');

        expect(await findText('Ready offline')).toBeOnTheScreen();
        expect(await findText(/0\.1\sMB/)).toBeOnTheScreen();
    });

    it('shows a progress bar while a file is downloading', async () => {
        const {phone} = await createPaidBooking(server);
        const heldResponse = holdNextResponse(phone, '/media/');

        await launchBookingDetail(phone);

        expect(await findRole('progressbar', 'Downloading your tour')).toBeOnTheScreen();
        (await heldResponse)();
        await findText('Ready offline');
    });
});

describe('Start', () => {
    it('becomes enabled at openTime', async () => {
        const {phone} = await createDownloadedBooking(server, {date: server.getDate(1)});
        await server.advanceClockTo('09:59', 1);
        await launchBookingDetail(phone);
        await findText('Starts today from 10:00, Paris time');

        await server.advanceClockTo('10:00');

        await waitFor(() => expect(queryButton('Start')).toBeEnabled());
    });

    it('stays enabled, with a warning, when less than durationMin remains', async () => {
        const {phone} = await createDownloadedBooking(server);
        await server.advanceClockTo('16:01');

        await launchBookingDetail(phone);

        expect(await findText(/^This tour takes about 2\sh and closes at 18:00/)).toBeOnTheScreen();
        expect(queryButton('Start')).toBeEnabled();
    });

    it.each([
        ['12:59', 'Boulangerie Aubépine closes early, at 13:00.'],
        ['13:00', 'Boulangerie Aubépine has already closed, at 13:00.'],
    ])('at %s warns "%s"', async (time, expectedText) => {
        const tourId = await createTourWithShopHours(server, ['07:00', '13:00']);
        const {phone} = await createDownloadedBooking(server, {tourId});
        await server.advanceClockTo(time);

        await launchBookingDetail(phone);

        expect(await findText(expectedText)).toBeOnTheScreen();
    });

    it('shows "Connect once to load this tour" offline when nothing was downloaded', async () => {
        const {phone, bookingId} = await createPaidBooking(server);
        interceptRequests(phone, '/content', dropRequest);
        const {bookingStore} = await launchBookingDetail(phone);
        await setNetworkMode(phone, 'offline');

        await pressButton('Start');

        await findText(START_HINT);
        expect(await findText('Connect once to load this tour')).toBeOnTheScreen();
        expect(queryButton('Try again')).toBeNull();
        expect(bookingStore.getBooking(bookingId).status).toBe('confirmed');
    });

    it('removes that message once the tour has been downloaded', async () => {
        const {phone} = await createPaidBooking(server);
        const removeFault = interceptRequests(phone, '/content', dropRequest);
        await launchBookingDetail(phone);
        await setNetworkMode(phone, 'offline');
        await pressButton('Start');
        await findText(START_HINT);

        removeFault();
        await setNetworkMode(phone, 'online');

        await findText('Ready offline');
        expect(getVisibleScreen().queryByText('Connect once to load this tour')).toBeNull();
        expect(getVisibleScreen().queryByText(START_HINT)).toBeNull();
    });
});
