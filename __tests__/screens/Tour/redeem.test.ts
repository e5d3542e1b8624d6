import {act, fireEvent, waitFor} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';
import {AppError} from '../../../src/utils/AppError';
import {createStartedBooking} from '../../support/customers';
import {findRole, findText, pressButton, pressTopBarButton, setFontScale} from '../../support/renderApp';
import {setUpTestServer} from '../../support/testServer';
import {
    createTourWithShopHours,
    dragThumb,
    launchFoodStop,
    launchStop,
    queryButton,
    scanSticker,
    swipeToRedeem,
} from '../../support/tourActions';

const server = setUpTestServer();

describe('Redeem panel', () => {
    it("repeats the tasting's allergens", async () => {
        await launchFoodStop(server);

        expect(await findText('Allergens: Gluten, Milk, Tree nuts')).toBeOnTheScreen();
        expect(await findText('Contains: Gluten, Milk')).toBeOnTheScreen();
        expect(await findText('May contain: Tree nuts')).toBeOnTheScreen();
    });

    it("warns about the customer's allergies", async () => {
        const {services} = await launchFoodStop(server);

        await act(() => services.settings.updateSettings({allergens: ['nuts', 'fish']}));

        expect(await findRole('alert', 'Allergy warning: Tree nuts')).toBeOnTheScreen();
    });

    it('opens the allergy card in French', async () => {
        const {services} = await launchFoodStop(server);
        await act(() => services.settings.updateSettings({allergens: ['nuts']}));

        await pressButton('Allergy card');

        expect(await findText(/^Bonjour/)).toBeOnTheScreen();
        expect(await findText('Fruits à coque')).toBeOnTheScreen();
    });

    it('shows no voucher when the redemption cannot be stored, and allows another swipe', async () => {
        const {services} = await launchFoodStop(server);
        jest.spyOn(services.progress, 'redeemTasting').mockRejectedValueOnce(
            new AppError('storage_full', 'SQLITE_FULL'),
        );

        await dragThumb(286, 0);
        await findRole('alert', /storage is full/);
        await swipeToRedeem();

        expect(await findRole('img', 'Valid voucher')).toBeOnTheScreen();
    });
});

describe('swipe', () => {
    it.each([
        {gesture: 'a tap', deltaX: 0, deltaY: 0},
        {gesture: 'a drag released halfway', deltaX: 150, deltaY: 0},
        {gesture: 'a diagonal scroll', deltaX: 260, deltaY: -400},
        {gesture: 'a drag that the system interrupts', deltaX: 286, deltaY: 0, endEvent: 'responderTerminate'},
    ])('does not redeem on $gesture', async ({deltaX, deltaY, endEvent}) => {
        const {services} = await launchFoodStop(server);
        const redeemTasting = jest.spyOn(services.progress, 'redeemTasting');

        await dragThumb(deltaX, deltaY, endEvent);

        expect(redeemTasting).not.toHaveBeenCalled();
    });

    it.each(['accessibilityAction', 'accessibilityTap'])('redeems on %s after a confirmation', async eventName => {
        const {phone, listProgress} = await launchFoodStop(server);
        const control = await findRole('button', 'Swipe to redeem');

        await act(async () => fireEvent(control, eventName));

        await findRole('img', 'Valid voucher');
        expect(phone.shownDialogs).toMatchObject([{title: 'Redeem this tasting?'}]);
        expect(listProgress()).toMatchObject([{method: 'swipe'}]);
    });

    it('redeems at 200% text, where the control scrolls with the stop', async () => {
        setFontScale(2);
        await launchFoodStop(server);

        await swipeToRedeem();
        await pressButton('Done');

        expect(await findRole('progressbar', '1 of 4 stops')).toBeOnTheScreen();
    });

    it('requires confirmation before redeeming at a shop that is closed', async () => {
        const tourId = await createTourWithShopHours(server, ['15:00', '20:00']);
        const {phone, services} = await launchFoodStop(server, {tourId});
        const redeemTasting = jest.spyOn(services.progress, 'redeemTasting');
        phone.confirmsDialogs = false;

        await dragThumb(286, 0);

        expect(phone.shownDialogs[0].message).toMatch(/^This shop is usually closed now/);
        expect(redeemTasting).not.toHaveBeenCalled();
    });

    it('warns about a closed shop on the screen-reader action', async () => {
        const tourId = await createTourWithShopHours(server, ['15:00', '20:00']);
        const {phone} = await launchFoodStop(server, {tourId});
        phone.confirmsDialogs = false;
        const control = await findRole('button', 'Swipe to redeem');

        await act(async () => fireEvent(control, 'accessibilityTap'));

        expect(phone.shownDialogs[0].message).toMatch(/^This shop is usually closed now/);
    });
});

describe('sticker', () => {
    it('shows the scan error after a redemption has failed', async () => {
        const {phone, stops, services} = await launchFoodStop(server);
        jest.spyOn(services.progress, 'redeemTasting').mockRejectedValueOnce(new AppError('storage_full', ''));
        await dragThumb(286, 0);
        await findText(/^Your phone’s storage is full/);

        await scanSticker(phone, {status: 'read', stickerId: stops[2].stickerId});

        expect(await findText('This sticker belongs to another stop')).toBeOnTheScreen();
    });

    it("redeems with the stop's own sticker", async () => {
        const {phone, stops, listProgress} = await launchFoodStop(server);

        await scanSticker(phone, {status: 'read', stickerId: stops[1].stickerId});

        await findRole('img', 'Valid voucher');
        expect(listProgress()).toMatchObject([{method: 'nfc'}]);
    });

    it('announces an unknown sticker with its own message', async () => {
        const {phone} = await launchFoodStop(server);
        const expectedMessage = 'This sticker isn’t part of your tour. Swipe instead.';

        await scanSticker(phone, {status: 'read', stickerId: 'unknown-sticker'});

        expect(await findRole('alert', expectedMessage)).toBeOnTheScreen();
        expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(expectedMessage);
    });

    it.each(['cancelled', 'failed'] as const)('scans again after a %s scan', async status => {
        const {phone, stops} = await launchFoodStop(server);
        await scanSticker(phone, {status});

        await scanSticker(phone, {status: 'read', stickerId: stops[1].stickerId});

        expect(await findRole('img', 'Valid voucher')).toBeOnTheScreen();
    });

    it.each(['cancelled', 'failed'] as const)('allows a swipe after a %s scan', async status => {
        const {phone, listProgress} = await launchFoodStop(server);
        await scanSticker(phone, {status});

        await swipeToRedeem();

        expect(listProgress()).toMatchObject([{method: 'swipe'}]);
    });

    it('ends a running scan when the stop is closed', async () => {
        const {phone} = await launchFoodStop(server);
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
