import {act, fireEvent, waitFor, within} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';
import {AppError} from '../../../src/utils/AppError';
import {refundBooking} from '../../support/backOffice';
import {createCustomer, createStartedBooking, type BookingOptions} from '../../support/customers';
import {launchServices} from '../../support/launchServices';
import {
    findRole,
    findText,
    getVisibleScreen,
    pressButton,
    pressTopBarButton,
    setFontScale,
} from '../../support/renderApp';
import {completeStops} from '../../support/serviceActions';
import {setUpTestServer} from '../../support/testServer';
import {
    createTourWithBakeryHours,
    createWalkedBooking,
    dragThumb,
    launchStop,
    queryButton,
    scanSticker,
    swipeToRedeem,
} from '../../support/walkActions';

const server = setUpTestServer();

async function launchBakery(options?: BookingOptions) {
    const started = await createStartedBooking(server, options);
    const services = await launchStop(started.phone, 2);
    const listProgress = () => services.bookingStore.getBooking(started.bookingId).progress;
    return {...started, services, listProgress};
}

function getStaffBlock() {
    return getVisibleScreen().getByTestId('staffBlock');
}

describe('Redeem panel', () => {
    it("repeats the tasting's allergens", async () => {
        await launchBakery();

        expect(await findText('Allergens: Gluten, Milk, Tree nuts')).toBeOnTheScreen();
        expect(await findText('Contains: Gluten, Milk')).toBeOnTheScreen();
        expect(await findText('May contain: Tree nuts')).toBeOnTheScreen();
    });

    it("warns about the customer's allergies", async () => {
        const {services} = await launchBakery();

        await act(() => services.settings.updateSettings({allergens: ['nuts', 'fish']}));

        expect(await findRole('alert', 'Matches your allergies: Tree nuts')).toBeOnTheScreen();
    });

    it('opens the allergy card in French', async () => {
        const {services} = await launchBakery();
        await act(() => services.settings.updateSettings({allergens: ['nuts']}));

        await pressButton('Allergy card');

        expect(await findText(/^Bonjour/)).toBeOnTheScreen();
        expect(await findText('Fruits à coque')).toBeOnTheScreen();
    });

    it('shows no voucher when the redemption cannot be stored, and allows another swipe', async () => {
        const {services} = await launchBakery();
        jest.spyOn(services.progress, 'redeemTasting').mockRejectedValueOnce(
            new AppError('storage_full', 'SQLITE_FULL'),
        );

        await dragThumb(286, 0);
        await findRole('alert', /storage is full/);
        await swipeToRedeem();

        expect(getStaffBlock()).toBeOnTheScreen();
    });
});

describe('swipe', () => {
    it.each([
        {gesture: 'a tap', deltaX: 0, deltaY: 0},
        {gesture: 'a drag released halfway', deltaX: 150, deltaY: 0},
        {gesture: 'a diagonal scroll', deltaX: 260, deltaY: -400},
        {gesture: 'a drag that the system interrupts', deltaX: 286, deltaY: 0, endEvent: 'responderTerminate'},
    ])('does not redeem on $gesture', async ({deltaX, deltaY, endEvent}) => {
        const {services} = await launchBakery();
        const redeemTasting = jest.spyOn(services.progress, 'redeemTasting');

        await dragThumb(deltaX, deltaY, endEvent);

        expect(redeemTasting).not.toHaveBeenCalled();
    });

    it.each(['accessibilityAction', 'accessibilityTap'])('redeems on %s after a confirmation', async eventName => {
        const {phone, listProgress} = await launchBakery();
        const control = await findRole('button', 'Swipe to redeem');

        await act(async () => fireEvent(control, eventName));

        await findRole('img', 'Valid voucher');
        expect(phone.shownDialogs).toMatchObject([{title: 'Redeem this tasting?'}]);
        expect(listProgress()).toMatchObject([{method: 'swipe'}]);
    });

    it('redeems at 200% text, where the control scrolls with the stop', async () => {
        setFontScale(2);
        await launchBakery();

        await swipeToRedeem();
        await pressButton('Done');

        expect(await findRole('progressbar', '1 of 4 stops')).toBeOnTheScreen();
    });

    it('asks before redeeming at a shop that is closed', async () => {
        const tourId = await createTourWithBakeryHours(server, ['15:00', '20:00']);
        const {phone, services} = await launchBakery({tourId});
        const redeemTasting = jest.spyOn(services.progress, 'redeemTasting');
        phone.confirmsDialogs = false;

        await dragThumb(286, 0);

        expect(phone.shownDialogs[0].message).toMatch(/^This shop is usually closed now/);
        expect(redeemTasting).not.toHaveBeenCalled();
    });
});

describe('sticker', () => {
    it("redeems with the stop's own sticker", async () => {
        const {phone, stops, listProgress} = await launchBakery();

        await scanSticker(phone, {status: 'read', stickerId: stops[1].stickerId});

        await findRole('img', 'Valid voucher');
        expect(listProgress()).toMatchObject([{method: 'nfc'}]);
    });

    it('announces an unknown sticker with its own message', async () => {
        const {phone} = await launchBakery();
        const expectedMessage = 'This sticker isn’t part of your tour. Swipe instead.';

        await scanSticker(phone, {status: 'read', stickerId: 'unknown-sticker'});

        expect(await findRole('alert', expectedMessage)).toBeOnTheScreen();
        expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(expectedMessage);
    });

    it.each(['cancelled', 'failed'] as const)('scans again after a %s scan', async status => {
        const {phone, stops} = await launchBakery();
        await scanSticker(phone, {status});

        await scanSticker(phone, {status: 'read', stickerId: stops[1].stickerId});

        expect(await findRole('img', 'Valid voucher')).toBeOnTheScreen();
    });

    it.each(['cancelled', 'failed'] as const)('allows a swipe after a %s scan', async status => {
        const {phone, listProgress} = await launchBakery();
        await scanSticker(phone, {status});

        await swipeToRedeem();

        expect(listProgress()).toMatchObject([{method: 'swipe'}]);
    });

    it('ends a running scan when the stop is closed', async () => {
        const {phone} = await launchBakery();
        await pressButton('Tap the sticker');
        await findRole('button', 'Stop scanning');

        await pressTopBarButton('close');

        expect(phone.nfcReader.isScanning).toBe(false);
    });

    it('shows only the swipe on a device without NFC', async () => {
        const {phone} = await createStartedBooking(server);
        phone.nfcReader.availability = 'unsupported';

        const {queryClient} = await launchStop(phone, 2);

        await waitFor(() => expect(queryClient.isFetching()).toBe(0));
        expect(queryButton('Swipe to redeem')).toBeOnTheScreen();
        expect(queryButton(/sticker|NFC/)).toBeNull();
    });

    it('offers the sticker after NFC is turned on in Settings', async () => {
        const {phone} = await createStartedBooking(server);
        phone.nfcReader.availability = 'disabled';
        await launchStop(phone, 2);

        await pressButton('Turn on NFC');
        await act(async () => phone.appLifecycle.setForeground(false));
        await act(async () => phone.appLifecycle.setForeground(true));

        expect(await findRole('button', 'Tap the sticker')).toBeOnTheScreen();
    });
});

describe('Voucher', () => {
    it('shows staff the shop, portions, tasting, reference and date in French', async () => {
        const {booking} = await launchBakery({partySize: 4});

        await swipeToRedeem();

        const texts = within(getStaffBlock()).getAllByText(/./);
        expect(texts.map(text => text.props.children)).toEqual([
            'Bon Miette · déjà réglé',
            'Boulangerie Aubépine',
            4,
            'portions',
            'Un croissant au beurre',
            `Réf. ${booking.bookingReference}`,
            expect.stringMatching(/^\w+ \d+(er)? (juin|juillet) 2027 à\s10:30$/),
        ]);
    });

    it("shows the tasting, party size and redemption time in the app's language", async () => {
        await launchBakery();

        await swipeToRedeem();

        expect(await findText(/A butter croissant\s2 people · Redeemed at 10:30/)).toBeOnTheScreen();
    });

    it('keeps the screen awake until Done returns to the map', async () => {
        const {phone} = await launchBakery();
        await swipeToRedeem();
        expect(phone.wakeLockCount).toBe(1);

        await pressButton('Done');

        expect(await findRole('progressbar', '1 of 4 stops')).toBeOnTheScreen();
        expect(phone.wakeLockCount).toBe(0);
    });

    it('can be shown again after a restart, marked with the time elapsed', async () => {
        const {phone} = await launchBakery();
        await swipeToRedeem();
        await server.advanceClockTo('10:39');

        await launchStop(phone, 2);
        await pressButton('Show voucher again');

        expect(await findText(/^Réaffiché · validé il y a 9\smin$/)).toBeOnTheScreen();
    });

    it('cannot be shown again after 10 minutes', async () => {
        const {phone} = await createWalkedBooking(server, 2);
        await launchStop(phone, 2);
        await findRole('button', 'Show voucher again');

        await server.advanceClockTo('10:40');

        await waitFor(() => expect(queryButton('Show voucher again')).not.toBeOnTheScreen());
        expect(await findText('Redeemed at 10:30')).toBeOnTheScreen();
    });

    it('stays open past 10 minutes, and tells staff its age', async () => {
        await launchBakery();
        await swipeToRedeem();

        await server.advanceClockTo('10:55');

        expect(await findText(/^Validé il y a 25\smin$/)).toBeOnTheScreen();
    });

    it('is not covered by sign-in after a 401 on sync', async () => {
        const {api, services} = await launchBakery();
        await api.revokeSession();

        await swipeToRedeem();
        await act(() => services.backgroundTasks.waitUntilIdle());

        expect(getStaffBlock()).toBeOnTheScreen();
        await pressButton('Done');
        expect(await findText(/^Sign in again to sync/)).toBeOnTheScreen();
    });

    it('tells staff when another phone has already redeemed the tasting', async () => {
        const {email, bookingId, stops, services} = await launchBakery();
        await act(() => services.backgroundTasks.waitUntilIdle());
        const otherApp = await launchServices((await createCustomer(server, email)).phone);
        await completeStops(otherApp, bookingId, [stops[1]]);
        await otherApp.backgroundTasks.waitUntilIdle();
        await server.advanceClockTo('10:33');

        await swipeToRedeem();

        expect(await findText(/^Réaffiché · validé il y a 3\smin$/)).toBeOnTheScreen();
    });

    it('stays open when sync reports a refund', async () => {
        const {booking, bookingId, services} = await launchBakery();
        await act(() => services.backgroundTasks.waitUntilIdle());
        await refundBooking(server, booking);

        await swipeToRedeem();

        await waitFor(() => expect(services.bookingStore.getBooking(bookingId).status).toBe('cancelled'));
        expect(getStaffBlock()).toHaveTextContent(/Un croissant au beurre/);
    });

    it('is withdrawn when its user signs out', async () => {
        const {services} = await launchBakery();
        await swipeToRedeem();

        await act(() => services.account.signOut());

        expect(await findText('You’re signed out')).toBeOnTheScreen();
        expect(getVisibleScreen().queryByTestId('staffBlock')).toBeNull();
    });
});
