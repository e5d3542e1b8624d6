import {act, waitFor, within} from '@testing-library/react-native';
import type {Services} from '../../../src/services/createServices';
import {refundBooking} from '../../support/backOffice';
import {createCustomer} from '../../support/customers';
import {launchServices} from '../../support/launchServices';
import {findRole, findText, getVisibleScreen, pressButton} from '../../support/renderApp';
import {completeStops} from '../../support/serviceActions';
import {setUpTestServer} from '../../support/testServer';
import {
    createBookingWithProgress,
    launchFoodStop,
    launchStop,
    queryButton,
    swipeToRedeem,
} from '../../support/tourActions';

const server = setUpTestServer();

function getStaffBlock() {
    return getVisibleScreen().getByTestId('staffBlock');
}

/** Reproduces a phone on which a sync finishes before the next modal has mounted. */
function delayModalUntilSynced({adapters: {navigator}, backgroundTasks}: Services) {
    const showModal = navigator.showModal.bind(navigator);
    jest.spyOn(navigator, 'showModal').mockImplementationOnce(async (...modalArguments) => {
        await backgroundTasks.waitUntilIdle();
        await showModal(...modalArguments);
    });
}

/** Opens a food stop that another phone redeems 3 minutes before this one, without this phone fetching that. */
async function launchStopRedeemedRemotely() {
    const {email, bookingId, stops, services} = await launchFoodStop(server);
    await services.backgroundTasks.waitUntilIdle();
    const otherApp = await launchServices((await createCustomer(server, email)).phone);
    await completeStops(otherApp, bookingId, [stops[1]]);
    await otherApp.backgroundTasks.waitUntilIdle();
    await server.advanceClockTo('10:33');
    return services;
}

describe('Voucher', () => {
    it('shows staff the shop, portions, tasting, reference and date in French', async () => {
        const {booking} = await launchFoodStop(server, {partySize: 4});

        await swipeToRedeem();

        const texts = within(getStaffBlock()).getAllByText(/./);
        expect(texts.map(text => text.props.children)).toEqual([
            'Bon Miette · déjà réglé',
            'Boulangerie Aubépine',
            4,
            'portions',
            'Dans chaque portion',
            'Un croissant au beurre',
            `Réf. ${booking.bookingReference}`,
            expect.stringMatching(/^\w+ \d+(er)? (juin|juillet) 2027 à\s10:30$/),
        ]);
    });

    it("shows the tasting, party size and redemption time in the app's language", async () => {
        await launchFoodStop(server);

        await swipeToRedeem();

        expect(await findText(/A butter croissant\s2 people · Redeemed at 10:30/)).toBeOnTheScreen();
    });

    it('keeps the screen awake until Done returns to the map', async () => {
        const {phone} = await launchFoodStop(server);
        await swipeToRedeem();
        expect(phone.wakeLockCount).toBe(1);

        await pressButton('Done');

        expect(await findRole('progressbar', '1 of 4 stops')).toBeOnTheScreen();
        expect(phone.wakeLockCount).toBe(0);
    });

    it('can be shown again after a restart, marked with the time elapsed', async () => {
        const {phone} = await launchFoodStop(server);
        await swipeToRedeem();
        await server.advanceClockTo('10:39');

        await launchStop(phone, 2);
        await pressButton('Show voucher again');

        expect(await findText(/^Réaffiché · validé il y a 9\smin$/)).toBeOnTheScreen();
    });

    it('cannot be shown again after 10 minutes', async () => {
        const {phone} = await createBookingWithProgress(server, 2);
        await launchStop(phone, 2);
        await findRole('button', 'Show voucher again');

        await server.advanceClockTo('10:40');

        await waitFor(() => expect(queryButton('Show voucher again')).not.toBeOnTheScreen());
        expect(await findText('Redeemed at 10:30')).toBeOnTheScreen();
    });

    it('stays open past 10 minutes, and tells staff its age', async () => {
        await launchFoodStop(server);
        await swipeToRedeem();

        await server.advanceClockTo('10:55');

        expect(await findText(/^Validé il y a 25\smin$/)).toBeOnTheScreen();
    });

    it('is not covered by sign-in after a 401 on sync', async () => {
        const {api, services} = await launchFoodStop(server);
        await api.revokeSession();

        await swipeToRedeem();
        await act(() => services.backgroundTasks.waitUntilIdle());

        expect(getStaffBlock()).toBeOnTheScreen();
        await pressButton('Done');
        expect(await findText(/^Sign in again to sync/)).toBeOnTheScreen();
    });

    it('tells staff when another phone has already redeemed the tasting', async () => {
        await launchStopRedeemedRemotely();

        await swipeToRedeem();

        expect(await findText(/^Réaffiché · validé il y a 3\smin$/)).toBeOnTheScreen();
    });

    it("tells staff about another phone's redemption when sync finishes before the screen mounts", async () => {
        delayModalUntilSynced(await launchStopRedeemedRemotely());

        await swipeToRedeem();

        expect(getStaffBlock()).toHaveTextContent(/^Réaffiché · validé il y a 3\smin/);
    });

    it('opens when sync reports a refund before the screen mounts', async () => {
        const {booking, services} = await launchFoodStop(server);
        await services.backgroundTasks.waitUntilIdle();
        await refundBooking(server, booking);
        delayModalUntilSynced(services);

        await swipeToRedeem();

        expect(getStaffBlock()).toHaveTextContent(/Un croissant au beurre/);
    });

    it('stays valid after closesAt for a tasting redeemed in the last minute', async () => {
        await launchFoodStop(server);
        await server.advanceClockTo('17:59');
        await swipeToRedeem();

        await server.advanceClockTo('18:01');

        await findRole('timer', /^18:01:00/);
        expect(getStaffBlock()).toHaveTextContent(/^Bon Miette · déjà réglé/);
    });

    it('stays open when sync reports a refund', async () => {
        const {booking, bookingId, services} = await launchFoodStop(server);
        await act(() => services.backgroundTasks.waitUntilIdle());
        await refundBooking(server, booking);

        await swipeToRedeem();

        await waitFor(() => expect(services.bookingStore.getBooking(bookingId).status).toBe('cancelled'));
        expect(getStaffBlock()).toHaveTextContent(/Un croissant au beurre/);
    });

    it('is withdrawn when its user signs out', async () => {
        const {services} = await launchFoodStop(server);
        await swipeToRedeem();

        await act(() => services.account.signOut());

        expect(await findText('You’re signed out')).toBeOnTheScreen();
        expect(getVisibleScreen().queryByTestId('staffBlock')).toBeNull();
    });
});
