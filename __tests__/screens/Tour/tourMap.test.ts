import {act, screen} from '@testing-library/react-native';
import {Text} from 'react-native';
import {FakeMapView} from '../../../dev/stand-ins/FakeMapView';
import type {MapViewProps} from '../../../src/adapters/MapView';
import {createCustomer, createPaidBooking, createStartedBooking} from '../../support/customers';
import {launchServices} from '../../support/launchServices';
import {dropRequest, interceptRequests} from '../../support/networkFaults';
import {findRole, findText, getVisibleScreen, pressButton, pressTopBarButton} from '../../support/renderApp';
import {completeStops} from '../../support/serviceActions';
import {setUpTestServer} from '../../support/testServer';
import {
    createTourWithShopHours,
    createBookingWithProgress,
    launchBookingDetail,
    launchMap,
    launchStop,
    listHeadings,
    pressPin,
    queryButton,
    sendLocation,
    sendPosition,
    swipeToRedeem,
} from '../../support/tourActions';

const server = setUpTestServer();

function getMapProps(): MapViewProps {
    return screen.UNSAFE_getByType(FakeMapView).props;
}

/** React gives an element new props whenever its parent renders. */
function listTextProps() {
    return getVisibleScreen()
        .UNSAFE_getAllByType(Text)
        .map(text => text.props);
}

describe('Tour Map', () => {
    it('shows the progress, done pins and the next stop', async () => {
        const {phone} = await createBookingWithProgress(server, 1);

        await launchMap(phone);

        expect(await findRole('progressbar', '1 of 4 stops')).toHaveAccessibilityValue({now: 1, max: 4});
        expect(queryButton('Stop 1, Place des Vosges, done')).toBeOnTheScreen();
        expect(listHeadings()).toEqual(['Boulangerie Aubépine']);
    });

    it('highlights the leg to the next stop', async () => {
        const {phone} = await createBookingWithProgress(server, 1);

        await launchMap(phone);

        expect(getMapProps().currentLeg).toEqual([
            [48.856, 2.366],
            [48.856, 2.362],
        ]);
    });

    it('offers the stop after the furthest done one when a shop is skipped', async () => {
        const {phone} = await createBookingWithProgress(server, 1);
        await launchStop(phone, 3);

        await swipeToRedeem();
        await pressButton('Done');

        expect(await findRole('heading', 'Jardin des Archives')).toBeOnTheScreen();
    });

    it('uses the downloaded style, with its attribution, offline', async () => {
        const {phone} = await createStartedBooking(server);
        phone.network.setMode('offline');

        await launchMap(phone);

        expect(await findText('© OpenStreetMap contributors')).toBeOnTheScreen();
        expect(phone.fileStore.canOpenUrl(JSON.parse(getMapProps().styleJson).sources.streets.data)).toBe(true);
    });

    it('shows the route and pins on a plain background when the style cannot be loaded', async () => {
        const {phone} = await createPaidBooking(server);
        interceptRequests(phone, '/maps/', dropRequest);
        await launchBookingDetail(phone);

        await pressButton('Start');

        await findRole('button', 'Stop 4, Jardin des Archives');
        expect(getMapProps().route).toHaveLength(4);
        expect(JSON.parse(getMapProps().styleJson).layers).toMatchObject([{type: 'background'}]);
    });

    it('fetches the progress made on another phone', async () => {
        const {email, phone, bookingId, stops} = await createStartedBooking(server);
        const {backgroundTasks} = await launchBookingDetail(phone);
        await act(() => backgroundTasks.waitUntilIdle());
        const otherApp = await launchServices((await createCustomer(server, email)).phone);
        await completeStops(otherApp, bookingId, stops.slice(0, 2));
        await otherApp.backgroundTasks.waitUntilIdle();

        await pressButton('Resume tour');

        expect(await findRole('progressbar', '2 of 4 stops')).toBeOnTheScreen();
    });

    it.each([
        ['12:30', 'Closes soon, at 13:00'],
        ['13:00', 'On a break until 15:00'],
    ])('at %s warns "%s" about the next shop', async (time, expectedText) => {
        const tourId = await createTourWithShopHours(server, ['07:00', '13:00'], ['15:00', '20:00']);
        const {phone} = await createBookingWithProgress(server, 1, {tourId});
        await server.advanceClockTo(time);

        await launchMap(phone);

        expect(await findText(expectedText)).toBeOnTheScreen();
    });

    it('offers "Finish tour" once the last stop has been opened', async () => {
        const {phone} = await createStartedBooking(server);
        await launchMap(phone);
        expect(queryButton('Finish tour')).toBeNull();

        await pressPin(4);
        await pressTopBarButton('close');
        await pressButton('Finish tour');

        expect(await findText('You still have 2 tastings to enjoy before 18:00.')).toBeOnTheScreen();
    });

    it('returns to the map from a stop opened in the stop list', async () => {
        const {phone} = await createStartedBooking(server);
        await launchMap(phone);

        await pressButton('All stops');
        await pressButton(/Royal square/);
        await pressButton('Mark visited');

        expect(await findRole('progressbar', '1 of 4 stops')).toBeOnTheScreen();
    });

    it("shows the booking reference and the operator's number in Help offline", async () => {
        const {phone, booking} = await createStartedBooking(server);
        phone.network.setMode('offline');
        await launchMap(phone);

        await pressButton('Help');

        expect(await findText(booking.bookingReference)).toBeOnTheScreen();
        expect(await findText('+33 1 99 00 12 34')).toBeOnTheScreen();
    });

    it('hides the tour when its user signs out', async () => {
        const {phone} = await createStartedBooking(server);
        const {account} = await launchStop(phone, 2);

        await act(() => account.signOut());

        expect(await findText('You’re signed out')).toBeOnTheScreen();
        expect(screen.queryByText('Boulangerie Aubépine')).toBeNull();
    });
});

describe('location', () => {
    async function launchMapAfterFirstStop() {
        const {phone} = await createBookingWithProgress(server, 1);
        await launchMap(phone);
        return phone;
    }

    it('shows the walking distance along the route', async () => {
        const phone = await launchMapAfterFirstStop();

        await sendPosition(phone, 48.856, 2.365);

        expect(await findText(/^220\sm on foot$/)).toBeOnTheScreen();
    });

    it('shows the straight-line distance and a notice more than 200 m from the route', async () => {
        const phone = await launchMapAfterFirstStop();

        await sendPosition(phone, 48.853, 2.362);

        expect(await findText(/^330\sm in a straight line$/)).toBeOnTheScreen();
        expect(await findText('You’re off the route')).toBeOnTheScreen();
    });

    it('opens the stop from the arrival prompt', async () => {
        const phone = await launchMapAfterFirstStop();

        await sendPosition(phone, 48.856, 2.3622);
        await findText('You’ve arrived');
        await pressButton('Get your tasting');

        expect(await findRole('button', 'Swipe to redeem')).toBeOnTheScreen();
    });

    it('replaces the distance with "Enable location", which opens Settings, after a denial', async () => {
        const phone = await launchMapAfterFirstStop();
        await sendPosition(phone, 48.856, 2.365);

        await sendLocation(phone, {status: 'denied'});
        await pressButton('Enable location');

        expect(getVisibleScreen().queryByText(/on foot/)).toBeNull();
        expect(phone.locationProvider.settingsOpenCount).toBe(1);
    });

    it('includes the position in the camera on Recentre', async () => {
        const phone = await launchMapAfterFirstStop();
        await sendPosition(phone, 48.853, 2.362);

        await pressButton('Recentre');

        expect(getMapProps().cameraPoints).toContainEqual([48.853, 2.362]);
    });

    it('renders only the position and the distance again on a GPS fix', async () => {
        const {phone} = await createBookingWithProgress(server, 1);
        const {backgroundTasks} = await launchMap(phone);
        await findText('© OpenStreetMap contributors');
        await act(() => backgroundTasks.waitUntilIdle());
        await sendPosition(phone, 48.856, 2.365);
        const previousMapProps = getMapProps();
        const previousTextProps = listTextProps();

        await sendPosition(phone, 48.856, 2.364);

        const renderedTexts = listTextProps().filter(
            props => !previousTextProps.includes(props) && !props['aria-hidden'],
        );
        expect(renderedTexts.map(props => props.children)).toEqual(['150\u00a0m on foot']);
        expect(getMapProps()).toBe(previousMapProps);
        expect(getMapProps().positionSource.getPosition()).toEqual({lat: 48.856, lng: 2.364});
    });

    it('is not watched while another screen covers the map', async () => {
        const phone = await launchMapAfterFirstStop();
        expect(phone.locationProvider.watchCount).toBe(1);

        await pressButton('Help');

        expect(phone.locationProvider.watchCount).toBe(0);
    });

    it('is watched again, without a second prompt, on return to the map', async () => {
        const phone = await launchMapAfterFirstStop();

        await pressButton('Help');
        await pressTopBarButton('back');

        expect(phone.locationProvider.watchCount).toBe(1);
        expect(phone.locationProvider.permissionRequestCount).toBe(1);
    });

    it('is not watched once the tour has closed', async () => {
        const phone = await launchMapAfterFirstStop();

        await server.advanceClockTo('18:00');

        await findText(/^This tour has closed\./);
        expect(phone.locationProvider.watchCount).toBe(0);
    });

    it('drops the last position when the app enters the background', async () => {
        const phone = await launchMapAfterFirstStop();
        await sendPosition(phone, 48.856, 2.365);

        await act(async () => phone.appLifecycle.setForeground(false));

        expect(await findText('Finding your position…')).toBeOnTheScreen();
    });
});
