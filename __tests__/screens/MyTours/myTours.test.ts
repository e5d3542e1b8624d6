import {PAGE_SIZE, type Booking} from '@miette/domain';
import {act, waitFor} from '@testing-library/react-native';
import {randomUUID} from 'node:crypto';
import {
    createCustomer,
    createDownloadedBooking,
    createPaidBooking,
    createPendingBooking,
    createPhone,
    createStartedBooking,
} from '../../support/customers';
import type {FakePhone} from '../../support/FakePhone';
import {killServices, launchServices} from '../../support/launchServices';
import {createErrorHandler, dropRequest, interceptRequests} from '../../support/networkFaults';
import {findLabel, findRole, findText, getVisibleScreen, pressButton, scrollToListEnd} from '../../support/renderApp';
import {signInWithCode} from '../../support/serviceActions';
import {setUpTestServer} from '../../support/testServer';
import {launchMyTours, queryButton} from '../../support/tourActions';

const server = setUpTestServer();

/** Answers `GET /bookings` with `bookingCount` past copies of `booking`, and returns the offsets requested. */
function stubBookingPages(phone: FakePhone, booking: Booking, bookingCount: number) {
    const bookings = Array.from({length: bookingCount}, (_item, index) => ({
        ...booking,
        id: randomUUID(),
        date: server.getDate(-1 - index),
        closesAt: server.getTimestamp('18:00', -1 - index),
    }));
    const requestedOffsets: number[] = [];
    interceptRequests(phone, '/bookings', async (_forwardRequest, path) => {
        const offset = Number(path.split('cursor=')[1] ?? 0);
        const nextOffset = offset + PAGE_SIZE;
        requestedOffsets.push(offset);
        const nextCursor = nextOffset < bookingCount ? String(nextOffset) : null;
        return new Response(JSON.stringify({items: bookings.slice(offset, nextOffset), nextCursor}));
    });
    return {bookings, requestedOffsets};
}

describe('My Tours', () => {
    it('offers sign-in to a visitor', async () => {
        await launchMyTours(createPhone(server));

        await pressButton('Sign in');

        expect(await findLabel(/e-mail address/i)).toBeOnTheScreen();
    });

    it('links to Explore when the customer has no booking', async () => {
        const {phone} = await createCustomer(server);
        await launchMyTours(phone);

        await pressButton('Explore tours');

        expect(await findText('Flavours of the Marais')).toBeOnTheScreen();
    });

    it('distinguishes two equal bookings on one date by bookingReference', async () => {
        const customer = await createCustomer(server);
        const first = await createPaidBooking(server, {customer, partySize: 4});
        const second = await createPaidBooking(server, {customer, partySize: 4});

        await launchMyTours(customer.phone);

        expect(await findText(`Booking ${first.booking.bookingReference}`)).toBeOnTheScreen();
        expect(await findText(`Booking ${second.booking.bookingReference}`)).toBeOnTheScreen();
    });

    it('lists bookings under Current, Upcoming and Past', async () => {
        const customer = await createCustomer(server);
        await createPaidBooking(server, {customer});
        await server.advanceClockTo('10:30', 1);
        await createStartedBooking(server, {customer});
        await createPendingBooking(server, {customer, date: server.getDate(1)});

        await launchMyTours(customer.phone);
        await findText('Payment pending');

        const texts = getVisibleScreen().getAllByText(/^(Current|Upcoming|Past|In progress|Payment pending|Expired)$/);
        expect(texts.map(text => text.props.children)).toEqual([
            'Current',
            'In progress',
            'Upcoming',
            'Payment pending',
            'Past',
            'Expired',
        ]);
    });

    it('shows stored bookings on an unresponsive network', async () => {
        const {phone} = await createDownloadedBooking(server);
        phone.network.setMode('unresponsive');

        await launchMyTours(phone);

        expect(await findText('Ready offline')).toBeOnTheScreen();
        expect(getVisibleScreen().queryByText(/You’re offline/)).toBeNull();
    });

    it('shows the offline banner above stored bookings', async () => {
        const {phone} = await createDownloadedBooking(server);
        phone.network.setMode('offline');

        await launchMyTours(phone);

        expect(await findText(/You’re offline/)).toBeOnTheScreen();
        expect(await findText('Flavours of the Marais')).toBeOnTheScreen();
    });

    it('loads the list on retry after a server error', async () => {
        const {phone} = await createPaidBooking(server);
        const removeFault = interceptRequests(phone, '/bookings', createErrorHandler('internal_error'));
        await launchMyTours(phone);
        await findText('That didn’t work');

        removeFault();
        await pressButton('Try again');

        expect(await findText('Confirmed')).toBeOnTheScreen();
    });

    it('shows a sign-in banner, and keeps the bookings, after a 401', async () => {
        const {api, phone} = await createDownloadedBooking(server);
        await api.revokeSession();

        await launchMyTours(phone);

        expect(await findText(/^Sign in again to sync/)).toBeOnTheScreen();
        expect(await findText('Flavours of the Marais')).toBeOnTheScreen();
    });

    it('removes the banner when the customer signs in again', async () => {
        const {api, email, phone} = await createDownloadedBooking(server);
        await api.revokeSession();
        const services = await launchMyTours(phone);
        await findText(/^Sign in again to sync/);

        await act(() => signInWithCode(server, services, email));

        await waitFor(() => expect(queryButton('Sign in')).not.toBeOnTheScreen());
    });

    it('moves a tour to Past when closesAt passes on screen', async () => {
        const {phone} = await createStartedBooking(server);
        await launchMyTours(phone);
        await findRole('heading', 'Current');

        await server.advanceClockTo('18:00');

        expect(await findRole('heading', 'Past')).toBeOnTheScreen();
    });
});

describe('My Tours with 500 bookings', () => {
    async function launchWithStoredBookings(storedCount: number) {
        const {phone, booking} = await createPaidBooking(server);
        const {bookings, requestedOffsets} = stubBookingPages(phone, booking, 500);
        const {bookingStore} = await launchServices(phone);
        await bookingStore.saveBookings(booking.userId, bookings.slice(0, storedCount));
        killServices(phone);
        const services = await launchMyTours(phone);
        await findRole('heading', 'Past');
        return {phone, services, requestedOffsets};
    }

    it('renders only the first rows', async () => {
        await launchWithStoredBookings(500);

        expect(getVisibleScreen().getAllByText('Expired')).toHaveLength(8);
    });

    it('retries a page that has failed', async () => {
        const {phone, services} = await launchWithStoredBookings(20);
        const removeFault = interceptRequests(phone, 'cursor=', dropRequest);
        await scrollToListEnd();
        await findRole('alert', /can’t reach Miette/);

        removeFault();
        await pressButton('Try again');

        await waitFor(() => expect(services.bookingStore.listBookings()).toHaveLength(40));
    });

    it.each([
        {storedCount: 20, expectedOffsets: [20]},
        {storedCount: 60, expectedOffsets: [20, 40, 60]},
    ])(
        'fetches up to the first new page at the end of $storedCount stored bookings',
        async ({storedCount, expectedOffsets}) => {
            const {services, requestedOffsets} = await launchWithStoredBookings(storedCount);

            await scrollToListEnd();

            await waitFor(() => expect(services.bookingStore.listBookings()).toHaveLength(storedCount + PAGE_SIZE));
            expect(requestedOffsets.filter(offset => offset > 0)).toEqual(expectedOffsets);
        },
    );
});
