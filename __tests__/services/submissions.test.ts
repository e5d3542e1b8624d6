import type {Services} from '../../src/services/createServices';
import {queryServerRows, refundBooking} from '../support/backOffice';
import {createCustomer} from '../support/customers';
import {launchServices} from '../support/launchServices';
import {createErrorHandler, dropResponse, interceptRequests, recordRequests} from '../support/networkFaults';
import {completeStops, launchWithStartedBooking, reconnectPhone} from '../support/serviceActions';
import {setUpTestServer} from '../support/testServer';

const REVIEW = {rating: 5, text: 'Délicieux 🥐', authorDisplay: 'Ana'};

const server = setUpTestServer();

describe('a review written offline', () => {
    async function reviewOffline() {
        const launched = await launchWithStartedBooking(server);
        const {app, phone, bookingId, stops} = launched;
        phone.network.setMode('offline');
        await completeStops(app, bookingId, stops);
        await app.sync.queueSubmission({type: 'review', request: {...REVIEW, bookingId}});
        return {...launched, app: await launchServices(phone)};
    }

    it('survives a restart', async () => {
        const {app, bookingId} = await reviewOffline();

        expect(app.bookingStore.getBooking(bookingId).unsentReview).toMatchObject(REVIEW);
    });

    it('becomes pending once the phone is online', async () => {
        const {app, phone, bookingId} = await reviewOffline();

        await reconnectPhone(phone, app);

        expect(app.bookingStore.getBooking(bookingId)).toMatchObject({
            review: {...REVIEW, status: 'pending'},
            unsentReview: null,
        });
    });

    it('is not sent while the progress on which it depends is unsynced', async () => {
        const {app, phone} = await reviewOffline();
        interceptRequests(phone, '/progress/sync', createErrorHandler('internal_error'));
        const requestPaths = recordRequests(phone, '/reviews');

        await reconnectPhone(phone, app);

        expect(requestPaths).toEqual([]);
    });

    it('leaves the queue when it is repeated after a lost response', async () => {
        const {app, phone, bookingId} = await reviewOffline();
        const removeFault = interceptRequests(phone, '/reviews', dropResponse);
        await reconnectPhone(phone, app);
        removeFault();

        await app.sync.syncAll();

        expect(app.bookingStore.getBooking(bookingId)).toMatchObject({review: REVIEW, unsentReview: null});
    });

    it('is replaced by the review that another phone sent first', async () => {
        const {app, api, phone, bookingId} = await reviewOffline();
        const timestamp = server.getTimestamp('10:30');
        await api.syncProgress({bookingId, startedAt: timestamp, lastStopOpenedAt: timestamp, progress: []});
        await api.createReview({bookingId, rating: 4, text: '', authorDisplay: 'Ben'});

        await reconnectPhone(phone, app);

        expect(app.bookingStore.getBooking(bookingId)).toMatchObject({
            review: {authorDisplay: 'Ben'},
            unsentReview: null,
        });
    });

    it('keeps its text and stops retrying when the booking was refunded', async () => {
        const {app, phone, booking, bookingId} = await reviewOffline();
        await refundBooking(server, booking);

        await reconnectPhone(phone, app);

        expect(app.bookingStore.getBooking(bookingId)).toMatchObject({unsentReview: null, refusedReview: REVIEW});
        expect(app.sync.state.getState().status).toBe('synced');
    });
});

describe('a message written offline', () => {
    function queueMessage({sync}: Services, subject: string) {
        return sync.queueSubmission({type: 'contact', request: {subject, body: 'It was closed.', bookingId: null}});
    }

    async function writeMessageOffline(subject: string) {
        const {phone, user} = await createCustomer(server);
        phone.network.setMode('offline');
        await queueMessage(await launchServices(phone), subject);
        const listMessages = () =>
            queryServerRows(server, 'SELECT subject FROM contact_messages WHERE userId = ?', [user.id]);
        return {app: await launchServices(phone), phone, listMessages};
    }

    it('is sent after a restart, once the phone is online', async () => {
        const {app, phone, listMessages} = await writeMessageOffline('Closed shop');

        await reconnectPhone(phone, app);

        expect(await listMessages()).toEqual([{subject: 'Closed shop'}]);
    });

    it('is stored once when it is repeated after a lost response', async () => {
        const {app, phone, listMessages} = await writeMessageOffline('Closed shop');
        const removeFault = interceptRequests(phone, '/contact', dropResponse);
        await reconnectPhone(phone, app);
        removeFault();

        await app.sync.syncAll();

        expect(await listMessages()).toEqual([{subject: 'Closed shop'}]);
    });

    it('is never reported as sent while the server refuses it', async () => {
        const {app, phone} = await writeMessageOffline('');

        await reconnectPhone(phone, app);

        expect(app.sync.state.getState().status).toBe('retry_scheduled');
    });

    it('does not block a later message when the server refuses it', async () => {
        const {app, phone, listMessages} = await writeMessageOffline('');
        await server.advanceClockTo('10:31');
        await queueMessage(app, 'Closed shop');

        await reconnectPhone(phone, app);

        expect(await listMessages()).toEqual([{subject: 'Closed shop'}]);
    });
});
