import {act} from '@testing-library/react-native';
import {listRedemptions} from '../../support/backOffice';
import {createDownloadedBooking, createStartedBooking} from '../../support/customers';
import {findRole, findText, pressButton} from '../../support/renderApp';
import {backdateToken, signInWithCode} from '../../support/serviceActions';
import {setUpTestServer} from '../../support/testServer';
import {
    answerQuiz,
    fillReview,
    launchBookingDetail,
    launchMap,
    launchStop,
    pressPin,
    setNetworkMode,
    swipeToRedeem,
} from '../../support/tourActions';

const server = setUpTestServer();

describe('a downloaded tour', () => {
    it('is completed offline with an expired token and a restart after every stop', async () => {
        const {api, email, phone, bookingId} = await createDownloadedBooking(server);
        await backdateToken(phone, 31);
        phone.network.setMode('offline');

        await launchBookingDetail(phone);
        await pressButton('Start');
        await pressButton('Open');
        await pressButton('Mark visited');
        await findRole('progressbar', '1 of 4 stops');
        for (const expectedTasting of ['Un croissant au beurre', 'Une tranche de comté']) {
            await launchMap(phone);
            await pressButton('Open');
            await swipeToRedeem();
            expect(await findText(expectedTasting)).toBeOnTheScreen();
        }
        await launchMap(phone);
        await pressButton('Open');
        await answerQuiz('Henri IV', 'Cow');
        await pressButton('Back to the map');
        await findRole('progressbar', '4 of 4 stops');
        const services = await launchMap(phone);
        await pressButton('Finish tour');
        await fillReview('No signal, no problem.');
        await pressButton('Submit review');
        await findText('Waiting to send');

        await server.advanceClockTo('23:00');
        await setNetworkMode(phone, 'online');
        await act(() => signInWithCode(server, services, email));

        await findText('Pending');
        expect((await api.getBooking(bookingId)).status).toBe('completed');
        expect(await listRedemptions(server, bookingId)).toMatchObject([{anomalyReason: null}, {anomalyReason: null}]);
    });

    it('starts and shows a voucher while every request is pending', async () => {
        const {phone} = await createDownloadedBooking(server);
        const settledPaths: string[] = [];
        phone.network.setMode('unresponsive');
        // Without the abort signal no request times out, so a screen that awaited one would never appear.
        const sendRequest = phone.network.sendRequest.bind(phone.network);
        phone.network.sendRequest = url => sendRequest(url).finally(() => settledPaths.push(url));

        await launchBookingDetail(phone);
        await pressButton('Start');
        await pressPin(2);
        await swipeToRedeem();

        expect(await findRole('img', 'Valid voucher')).toBeOnTheScreen();
        expect(settledPaths).toEqual([]);
    });

    it('redeems a tasting with the locale fr', async () => {
        const {phone} = await createStartedBooking(server);
        phone.locale = 'fr';
        phone.network.setMode('offline');
        await launchStop(phone, 2);

        await swipeToRedeem();
        await pressButton('Terminé');

        expect(await findRole('progressbar', '1 étape sur 4')).toBeOnTheScreen();
    });
});
