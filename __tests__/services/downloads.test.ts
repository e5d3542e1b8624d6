import {copyTour} from '../support/backOffice';
import {createDownloadedBooking, createPaidBooking, createPendingBooking} from '../support/customers';
import {launchServices} from '../support/launchServices';
import {
    createPortalHandler,
    dropRequest,
    holdNextResponse,
    interceptRequests,
    recordRequests,
} from '../support/networkFaults';
import {completeStops, launchWithBooking, launchWithStartedBooking} from '../support/serviceActions';
import {setUpTestServer} from '../support/testServer';

/** The fixture tour has two map files, five photos and two audio files. */
const FILE_COUNT = 9;

const server = setUpTestServer();

describe('downloading', () => {
    it('starts automatically after payment', async () => {
        const {phone, bookingId, paymentClientSecret} = await createPendingBooking(server);
        const app = await launchServices(phone);
        await app.adapters.paymentSheet.presentPayment(paymentClientSecret);

        await app.bookings.fetchBooking(bookingId);
        await app.backgroundTasks.waitUntilIdle();

        expect(app.bookingStore.getBooking(bookingId).fileState).toBe('verified');
        expect(phone.fileStore.filesByPath.size).toBe(FILE_COUNT);
    });

    it('requests no content for an unpaid booking', async () => {
        const {phone} = await createPendingBooking(server);
        const requestPaths = recordRequests(phone, '/content');

        await launchServices(phone);

        expect(requestPaths).toEqual([]);
    });

    it('reports the bytes that remain', async () => {
        const {app, phone, bookingId} = await launchWithBooking(server);
        const [audioPath] = [...phone.fileStore.filesByPath].find(([, data]) => data.length === 10_400)!;
        await phone.fileStore.deletePath(audioPath);
        const remainingBytes: number[] = [];
        app.downloads.state.subscribe(({[bookingId]: activity}) => {
            if (activity?.status === 'downloading' && activity.totalBytes > 0) {
                remainingBytes.push(activity.totalBytes - activity.downloadedBytes);
            }
        });

        await app.downloads.downloadTour(bookingId);

        expect(remainingBytes).toEqual([10_400, 0]);
    });

    it('is not verified while a file is missing', async () => {
        const {phone, bookingId} = await createPaidBooking(server);
        interceptRequests(phone, '.mp3', dropRequest);

        const app = await launchServices(phone);

        expect(app.bookingStore.getBooking(bookingId).fileState).toBe('missing');
        expect(app.downloads.state.getState()[bookingId]).toMatchObject({error: {code: 'network_unavailable'}});
    });

    it('resumes after a restart without downloading any file twice', async () => {
        const {phone, bookingId} = await createPaidBooking(server);
        const removeFault = interceptRequests(phone, '.mp3', dropRequest);
        await launchServices(phone);
        removeFault();

        const app = await launchServices(phone);

        expect(app.bookingStore.getBooking(bookingId).fileState).toBe('verified');
        expect(phone.fileStore.downloadedUrls).toHaveLength(FILE_COUNT);
    });

    it('discards the page that a captive portal returns in place of a file', async () => {
        const {phone, bookingId} = await createPaidBooking(server);
        interceptRequests(phone, '/maps/', createPortalHandler());

        const app = await launchServices(phone);

        expect(app.bookingStore.getBooking(bookingId).fileState).toBe('missing');
        expect(phone.fileStore.filesByPath.size).toBe(0);
    });

    it('joins a running download of the same booking', async () => {
        const {app, phone, bookingId} = await launchWithBooking(server);
        const requestPaths = recordRequests(phone, '/content');

        await Promise.all([app.downloads.downloadTour(bookingId), app.downloads.downloadTour(bookingId)]);

        expect(requestPaths).toHaveLength(1);
    });

    it('reuses the map for a second tour in the city', async () => {
        const customer = await createDownloadedBooking(server);
        const {bookingId} = await createPaidBooking(server, {customer, tourId: await copyTour(server)});
        const requestPaths = recordRequests(customer.phone, '/maps/');

        const app = await launchServices(customer.phone);

        expect(app.bookingStore.getBooking(bookingId).fileState).toBe('verified');
        expect(requestPaths).toEqual([]);
    });
});

describe('full storage', () => {
    it('downloads no file when less than 5 MB would remain', async () => {
        const {phone, bookingId} = await createPaidBooking(server);
        phone.fileStore.freeBytes = 5_000_000;

        const app = await launchServices(phone);

        expect(app.downloads.state.getState()[bookingId]).toMatchObject({error: {code: 'storage_full'}});
        expect(phone.fileStore.downloadedUrls).toEqual([]);
    });

    it('reports storage_full when the disk fills during a download', async () => {
        const {phone, bookingId} = await createPaidBooking(server);
        interceptRequests(phone, '.mp3', forwardRequest => {
            phone.fileStore.freeBytes = 0;
            return forwardRequest();
        });

        const app = await launchServices(phone);

        expect(app.downloads.state.getState()[bookingId]).toMatchObject({error: {code: 'storage_full'}});
    });

    it('still allows the whole tour offline', async () => {
        const {phone, bookingId, stops} = await createPaidBooking(server);
        phone.fileStore.freeBytes = 5_000_000;
        const app = await launchServices(phone);
        phone.network.setMode('offline');

        await app.progress.startTour(bookingId);
        await completeStops(app, bookingId, stops);

        expect(app.bookingStore.getBooking(bookingId).status).toBe('completed');
    });
});

describe('removeDownload', () => {
    it('deletes the files, and keeps the stops and the progress', async () => {
        const {app, phone, bookingId, foodStops} = await launchWithStartedBooking(server);
        await completeStops(app, bookingId, foodStops);

        await app.downloads.removeDownload(bookingId);

        expect(phone.fileStore.filesByPath.size).toBe(0);
        expect(app.bookingStore.getBooking(bookingId).content?.stops).toHaveLength(4);
        expect(app.bookingStore.getBooking(bookingId).progress).toHaveLength(2);
    });

    it('keeps the files that another booking uses', async () => {
        const customer = await createDownloadedBooking(server);
        const {app, phone, bookingId} = await launchWithBooking(server, {customer});

        await app.downloads.removeDownload(bookingId);

        expect(phone.fileStore.filesByPath.size).toBe(FILE_COUNT);
    });

    it('is not undone by the next launch', async () => {
        const {app, phone, bookingId} = await launchWithBooking(server);
        await app.downloads.removeDownload(bookingId);

        const restartedApp = await launchServices(phone);

        expect(restartedApp.bookingStore.getBooking(bookingId).fileState).toBe('removed');
    });

    it('is not undone by a running download', async () => {
        const {app, phone, bookingId} = await launchWithBooking(server);
        const heldResponse = holdNextResponse(phone, '/content');
        const download = app.downloads.downloadTour(bookingId);
        const releaseResponse = await heldResponse;

        const removal = app.downloads.removeDownload(bookingId);
        releaseResponse();
        await Promise.all([download, removal]);

        expect(app.bookingStore.getBooking(bookingId).fileState).toBe('removed');
    });

    it('is undone by starting the tour', async () => {
        const {app, bookingId} = await launchWithBooking(server);
        await app.downloads.removeDownload(bookingId);

        await app.progress.startTour(bookingId);
        await app.backgroundTasks.waitUntilIdle();

        expect(app.bookingStore.getBooking(bookingId).fileState).toBe('verified');
    });
});

describe('after the documents directory moves', () => {
    async function launchAfterMove() {
        const {phone, bookingId} = await createDownloadedBooking(server);
        phone.fileStore.documentsUrl = 'file:///containers/2/Documents';
        phone.network.setMode('offline');
        const {tourFiles, bookingStore} = await launchServices(phone);
        return {fileStore: phone.fileStore, tourFiles, booking: bookingStore.getBooking(bookingId)};
    }

    it('opens the photos and the audio', async () => {
        const {fileStore, tourFiles, booking} = await launchAfterMove();
        const [{photoUrls, audioUrl}] = booking.content!.stops;

        const fileUrls = [photoUrls[0], audioUrl!.en, audioUrl!.fr].map(url => tourFiles.resolveMediaUrl(booking, url));

        expect(fileUrls.map(url => fileStore.canOpenUrl(url))).toEqual([true, true, true]);
    });

    it('opens the files that the map style references', async () => {
        const {fileStore, tourFiles, booking} = await launchAfterMove();

        const style = JSON.parse((await tourFiles.readMapStyle(booking))!);

        expect(fileStore.canOpenUrl(style.sources.streets.data)).toBe(true);
    });
});

describe('after a restore from a backup without the files', () => {
    it('is no longer verified, also offline', async () => {
        const {phone, bookingId} = await createDownloadedBooking(server);
        phone.fileStore.filesByPath.clear();
        phone.network.setMode('offline');

        const app = await launchServices(phone);

        expect(app.bookingStore.getBooking(bookingId).fileState).toBe('missing');
    });

    it('downloads the files again online', async () => {
        const {phone, bookingId} = await createDownloadedBooking(server);
        phone.fileStore.filesByPath.clear();

        const app = await launchServices(phone);

        expect(app.bookingStore.getBooking(bookingId).fileState).toBe('verified');
        expect(phone.fileStore.filesByPath.size).toBe(FILE_COUNT);
    });
});
