import {act, fireEvent, waitFor} from '@testing-library/react-native';
import type {LocationUpdate} from '../../src/adapters/LocationProvider';
import type {StickerScan} from '../../src/adapters/NfcReader';
import type {NetworkMode} from '../../dev/stand-ins/FakeNetwork';
import {copyTour, editTour} from './backOffice';
import {createStartedBooking, type BookingOptions} from './customers';
import type {FakePhone} from './FakePhone';
import {killServices, launchServices} from './launchServices';
import {findRole, getVisibleScreen, pressButton, pressControl, renderApp, selectTab, typeText} from './renderApp';
import {completeStops} from './serviceActions';
import type {TestServer} from './testServer';

const SWIPE_TRACK_WIDTH = 358;

/** The booking's first `doneStopCount` stops are done and synced. The fixture tour has four. */
export async function createBookingWithProgress(server: TestServer, doneStopCount: number, options?: BookingOptions) {
    const started = await createStartedBooking(server, options);
    const services = await launchServices(started.phone);
    await completeStops(services, started.bookingId, started.stops.slice(0, doneStopCount));
    await services.backgroundTasks.waitUntilIdle();
    killServices(started.phone);
    return started;
}

export async function launchMyTours(phone: FakePhone) {
    const services = await renderApp(phone);
    await selectTab('myTours');
    return services;
}

export async function launchBookingDetail(phone: FakePhone) {
    const services = await launchMyTours(phone);
    await pressButton(/Le Marais/);
    return services;
}

export async function launchMap(phone: FakePhone) {
    const services = await launchBookingDetail(phone);
    await pressButton(/^(Resume tour|View map|Reprendre la balade)$/);
    await waitFor(() => getVisibleScreen().getByTestId('map'));
    return services;
}

export function pressPin(order: number) {
    return pressButton(new RegExp(`^(Stop|Étape) ${order},`));
}

export async function launchStop(phone: FakePhone, order: number) {
    const services = await launchMap(phone);
    await pressPin(order);
    return services;
}

/** Opens the fixture's first food stop on a started booking. */
export async function launchFoodStop(server: TestServer, options?: BookingOptions) {
    const started = await createStartedBooking(server, options);
    const services = await launchStop(started.phone, 2);
    const listProgress = () => services.bookingStore.getBooking(started.bookingId).progress;
    return {...started, services, listProgress};
}

/** Drags the swipe control's thumb, which can travel 286 pt. */
export async function dragThumb(deltaX: number, deltaY: number, endEvent = 'responderRelease') {
    const track = await findRole('button', /^(Swipe to redeem|Glisser pour valider)$/);
    const thumb = getVisibleScreen().getByTestId('swipeThumb');
    const end = {nativeEvent: {pageX: 40 + deltaX, pageY: 700 + deltaY}};
    fireEvent(track, 'layout', {nativeEvent: {layout: {width: SWIPE_TRACK_WIDTH}}});
    fireEvent(thumb, 'responderGrant', {nativeEvent: {pageX: 40, pageY: 700}});
    fireEvent(thumb, 'responderMove', end);
    await act(async () => fireEvent(thumb, endEvent, end));
}

export async function swipeToRedeem() {
    await dragThumb(286, 0);
    await findRole('timer', /./);
}

export async function scanSticker({nfcReader}: FakePhone, scan: StickerScan) {
    await pressButton('Tap the sticker');
    await findRole('button', 'Stop scanning');
    await act(async () => nfcReader.finishScan(scan));
}

/** Starts the fixture's quiz, answers its two questions and opens the score. */
export async function answerQuiz(firstChoice: string, secondChoice: string) {
    await pressButton('Start the quiz');
    await pressControl('radio', firstChoice);
    await pressButton('Next question');
    await pressControl('radio', secondChoice);
    await pressButton('See my score');
}

export async function fillReview(text: string) {
    await pressControl('radio', '5 stars');
    await typeText('Your review (optional)', text);
    await typeText('Name to show', 'Ada');
}

export function sendLocation({locationProvider}: FakePhone, update: LocationUpdate) {
    return act(async () => locationProvider.sendUpdate(update));
}

export function sendPosition(phone: FakePhone, lat: number, lng: number) {
    return sendLocation(phone, {status: 'located', position: {lat, lng}});
}

export function setNetworkMode({network}: FakePhone, mode: NetworkMode) {
    return act(async () => network.setMode(mode));
}

export function queryButton(name: string | RegExp) {
    return getVisibleScreen().queryByRole('button', {name});
}

export function listHeadings() {
    return getVisibleScreen()
        .getAllByRole('heading')
        .map(heading => heading.props.children);
}

/** Returns the id of a copy of the fixture tour whose second stop opens during `ranges` every day. */
export async function createTourWithShopHours(server: TestServer, ...ranges: [open: string, close: string][]) {
    const tourId = await copyTour(server);
    await editTour(server, tourId, tour => {
        tour.stops[1].weeklyHours = [0, 1, 2, 3, 4, 5, 6].flatMap(day =>
            ranges.map(([open, close]) => ({day, open, close})),
        );
    });
    return tourId;
}
