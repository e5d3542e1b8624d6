import {appendFileSync, mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import type {Services} from '../../src/services/createServices';
import {copyTour, editTour, listRedemptions, replaceShop, sendOperatorRequest} from '../support/backOffice';
import {launchServices} from '../support/launchServices';
import {dropRequest, holdNextResponse, interceptRequests} from '../support/networkFaults';
import {completeStops, enterForeground, launchWithStartedBooking, reconnectPhone} from '../support/serviceActions';
import {setUpTestServer} from '../support/testServer';

const mapDirectory = mkdtempSync(join(tmpdir(), 'miette-maps-'));
const server = setUpTestServer({environment: {MAP_DIR: mapDirectory}});

afterAll(() => rmSync(mapDirectory, {recursive: true}));

async function launchWithOwnTour() {
    const tourId = await copyTour(server);
    return {...(await launchWithStartedBooking(server, {tourId})), tourId};
}

async function publishChangedMap(tourId: string) {
    appendFileSync(join(mapDirectory, 'paris', 'streets.geojson'), '\n');
    await editTour(server, tourId);
}

function getContent({bookingStore}: Services, bookingId: string) {
    return bookingStore.getBooking(bookingId).content!;
}

describe('a replaced shop', () => {
    it('replaces its stop on an online phone', async () => {
        const {app, phone, bookingId, tourId} = await launchWithOwnTour();
        await replaceShop(server, tourId, 'Maison Perrine');

        await enterForeground(phone, app);

        expect(getContent(app, bookingId).stops[1].name.en).toBe('Maison Perrine');
    });

    it('replaces its stop when the response to a sync has a newer contentVersion', async () => {
        const {app, bookingId, tourId, stops} = await launchWithOwnTour();
        await replaceShop(server, tourId, 'Maison Perrine');

        await app.progress.markVisited(bookingId, stops[0].id);
        await app.backgroundTasks.waitUntilIdle();

        expect(getContent(app, bookingId).stops[1].name.en).toBe('Maison Perrine');
    });

    it('lets an offline phone complete the tour that it downloaded', async () => {
        const {app, api, phone, bookingId, tourId, stops} = await launchWithOwnTour();
        phone.network.setMode('offline');
        await replaceShop(server, tourId, 'Maison Perrine');
        await completeStops(app, bookingId, stops);

        await reconnectPhone(phone, app);

        expect((await api.getBooking(bookingId)).status).toBe('completed');
        expect(await listRedemptions(server, bookingId)).toHaveLength(2);
    });

    it('stays in the refreshed tour, with its photo, once its tasting is redeemed', async () => {
        const {app, phone, bookingId, tourId, stops} = await launchWithOwnTour();
        await replaceShop(server, tourId, 'Maison Perrine');

        await app.progress.redeemTasting(bookingId, stops[1].id, 'swipe');
        await app.backgroundTasks.waitUntilIdle();

        const photoUrl = app.tourFiles.resolveMediaUrl(app.bookingStore.getBooking(bookingId), stops[1].photoUrls[0]);
        expect(getContent(app, bookingId)).toMatchObject({contentVersion: 2, stops});
        expect(phone.fileStore.canOpenUrl(photoUrl)).toBe(true);
    });

    it('leaves no file missing when it was redeemed without a download', async () => {
        const {app, bookingId, tourId, stops} = await launchWithOwnTour();
        await app.downloads.removeDownload(bookingId);
        await app.progress.redeemTasting(bookingId, stops[1].id, 'swipe');
        await replaceShop(server, tourId, 'Maison Perrine');

        await app.downloads.downloadTour(bookingId);

        expect(await app.tourFiles.listMissingFiles(getContent(app, bookingId))).toEqual([]);
    });

    it('cannot be redeemed after the refresh', async () => {
        const {app, phone, bookingId, tourId, stops} = await launchWithOwnTour();
        await replaceShop(server, tourId, 'Maison Perrine');
        await enterForeground(phone, app);

        const redemption = app.progress.redeemTasting(bookingId, stops[1].id, 'nfc');

        await expect(redemption).rejects.toMatchObject({code: 'not_found'});
    });
});

describe('a changed list of stops', () => {
    it('lets an offline phone complete the tour without an added stop', async () => {
        const {app, api, phone, bookingId, tourId, stops} = await launchWithOwnTour();
        phone.network.setMode('offline');
        await editTour(server, tourId, tour => tour.stops.push({...tour.stops[0], id: null}));
        await completeStops(app, bookingId, stops);

        await reconnectPhone(phone, app);

        expect((await api.getBooking(bookingId)).status).toBe('completed');
    });

    it('keeps a removed stop that is done, and the tasting that follows it', async () => {
        const {app, phone, bookingId, tourId, stops} = await launchWithOwnTour();
        await app.progress.redeemTasting(bookingId, stops[1].id, 'swipe');
        await editTour(server, tourId, tour => tour.stops.splice(1, 1));

        await enterForeground(phone, app);

        expect(getContent(app, bookingId)).toMatchObject({contentVersion: 2, stops});
    });
});

describe('a new closure', () => {
    it('reaches the downloaded stop', async () => {
        const tourId = await copyTour(server);
        const shopId = await replaceShop(server, tourId, 'Maison Perrine');
        const {app, phone, bookingId} = await launchWithStartedBooking(server, {tourId});
        const today = server.getDate();
        await sendOperatorRequest(server, 'PUT', `/shops/${shopId}/closures`, {
            startDate: today,
            endDate: today,
            isOpen: false,
        });

        await enterForeground(phone, app);

        expect(getContent(app, bookingId).stops[1].closedDates).toEqual([today]);
    });
});

describe('a changed map', () => {
    it('replaces the previous map', async () => {
        const {app, phone, bookingId, tourId} = await launchWithOwnTour();
        const previousVersion = getContent(app, bookingId).map!.version;
        await publishChangedMap(tourId);

        await enterForeground(phone, app);

        const {version} = getContent(app, bookingId).map!;
        expect(version).not.toBe(previousVersion);
        expect(await phone.fileStore.listDirectory('tours/maps')).toEqual([version]);
    });
});

describe('a refresh that fails', () => {
    it('leaves the previous download complete', async () => {
        const {app, phone, bookingId, tourId} = await launchWithOwnTour();
        await publishChangedMap(tourId);
        interceptRequests(phone, 'style.json', dropRequest);

        await enterForeground(phone, app);

        expect(app.downloads.state.getState()[bookingId]?.status).toBe('failed');
        expect(app.bookingStore.getBooking(bookingId)).toMatchObject({
            fileState: 'verified',
            content: {contentVersion: 1},
        });
        expect(await app.tourFiles.listMissingFiles(getContent(app, bookingId))).toEqual([]);
    });

    it('keeps a redemption made while it was running', async () => {
        const {app, phone, bookingId, tourId, foodStops} = await launchWithOwnTour();
        await publishChangedMap(tourId);
        const heldResponse = holdNextResponse(phone, 'streets.geojson');
        const refresh = app.downloads.downloadTour(bookingId);
        const releaseResponse = await heldResponse;
        phone.network.setMode('offline');

        await app.progress.redeemTasting(bookingId, foodStops[0].id, 'swipe');
        releaseResponse();
        await expect(refresh).rejects.toMatchObject({code: 'network_unavailable'});

        const restartedApp = await launchServices(phone);
        expect(restartedApp.bookingStore.getBooking(bookingId).progress).toMatchObject([{stopId: foodStops[0].id}]);
    });
});
