import {getWeekday} from '@miette/domain';
import {act} from '@testing-library/react-native';
import {copyTour, editTour, replaceShop} from '../../support/backOffice';
import {createStartedBooking} from '../../support/customers';
import {
    findLabel,
    findRole,
    findText,
    getVisibleScreen,
    pressButton,
    pressControl,
    pressTopBarButton,
} from '../../support/renderApp';
import {enterForeground} from '../../support/serviceActions';
import {setUpTestServer} from '../../support/testServer';
import {
    answerQuiz,
    createTourWithShopHours,
    createBookingWithProgress,
    launchStop,
    pressPin,
    queryButton,
} from '../../support/tourActions';

const server = setUpTestServer();

describe('Stop Detail', () => {
    it("shows a heritage stop's directions, story, things to know and visiting information", async () => {
        const {phone} = await createStartedBooking(server);

        await launchStop(phone, 1);

        expect(await findText('Enter by the south arch.')).toBeOnTheScreen();
        expect(await findText('Henri IV ordered it in 1605.')).toBeOnTheScreen();
        expect(await findText('Victor Hugo lived at number 6.')).toBeOnTheScreen();
        expect(await findText('The garden is free.')).toBeOnTheScreen();
    });

    it("shows today's and weekly hours", async () => {
        const tourId = await createTourWithShopHours(server, ['07:00', '13:00'], ['15:00', '20:00']);
        const {phone} = await createStartedBooking(server, {tourId});

        await launchStop(phone, 2);

        expect(await findText('Open until 13:00')).toBeOnTheScreen();
        expect(await findLabel('Today, 07:00–13:00, 15:00–20:00')).toBeOnTheScreen();
        expect(await findLabel('Sunday, 07:00–13:00, 15:00–20:00')).toBeOnTheScreen();
    });

    it('shows "Closed today" on a stop without hours on this weekday', async () => {
        const tourId = await copyTour(server);
        await editTour(server, tourId, tour => {
            tour.stops[0].weeklyHours = [{day: getWeekday(server.getDate(1)), open: '10:00', close: '18:00'}];
        });
        const {phone} = await createStartedBooking(server, {tourId});

        await launchStop(phone, 1);

        expect(await findText('Closed today')).toBeOnTheScreen();
    });

    it('shows the time of the visit in place of "Mark visited"', async () => {
        const {phone} = await createBookingWithProgress(server, 1);

        await launchStop(phone, 1);

        expect(await findText('Visited at 10:30')).toBeOnTheScreen();
        expect(queryButton('Mark visited')).toBeNull();
    });

    it('shows "The route has changed" when a content refresh removes the open stop', async () => {
        const tourId = await copyTour(server);
        const {phone} = await createStartedBooking(server, {tourId});
        const services = await launchStop(phone, 2);

        await replaceShop(server, tourId, 'Le Nouveau Fournil');
        await act(() => enterForeground(phone, services));

        expect(await findText('The route has changed')).toBeOnTheScreen();
    });
});

describe('audio', () => {
    it('plays the downloaded file offline', async () => {
        const {phone} = await createStartedBooking(server);
        phone.network.setMode('offline');
        await launchStop(phone, 1);

        await pressButton('Play audio');

        expect(phone.audioPlayer.track).toMatchObject({title: 'Place des Vosges', artist: 'Flavours of the Marais'});
        expect(phone.fileStore.canOpenUrl(phone.audioPlayer.track!.url)).toBe(true);
    });

    it('rewinds by 10 seconds', async () => {
        const {phone} = await createStartedBooking(server);
        await launchStop(phone, 1);
        await pressButton('Play audio');
        await act(() => phone.audioPlayer.seekToPosition(25));

        await pressButton('Back 10 seconds');

        expect(await findText('0:15 / 1:00')).toBeOnTheScreen();
    });

    it('keeps playing on the map, whose mini player pauses it', async () => {
        const {phone} = await createStartedBooking(server);
        await launchStop(phone, 1);
        await pressButton('Play audio');
        await pressTopBarButton('close');
        expect(phone.audioPlayer.status).toBe('playing');

        await pressButton('Pause audio');

        expect(phone.audioPlayer.status).toBe('paused');
    });

    it('stops when the language changes', async () => {
        const {phone} = await createStartedBooking(server);
        const {settings} = await launchStop(phone, 1);
        await pressButton('Play audio');
        await findRole('button', 'Pause audio');

        await settings.updateSettings({language: 'fr'});

        expect(phone.audioPlayer.status).toBe('idle');
    });

    it('shows "Audio unavailable" in place of the player, and keeps the transcript', async () => {
        const {phone} = await createStartedBooking(server);
        phone.audioPlayer.canLoadTrack = false;
        await launchStop(phone, 1);

        await pressButton('Play audio');
        await pressButton('Read the transcript');

        expect(await findText('Audio unavailable')).toBeOnTheScreen();
        expect(queryButton('Play audio')).toBeNull();
        expect(await findText('Look up at the brick fronts.')).toBeOnTheScreen();
    });

    it('offers the player again when the stop is reopened after a failure', async () => {
        const {phone} = await createStartedBooking(server);
        phone.audioPlayer.canLoadTrack = false;
        await launchStop(phone, 1);
        await pressButton('Play audio');

        await pressTopBarButton('close');
        await pressPin(1);

        expect(await findRole('button', 'Play audio')).toBeOnTheScreen();
    });
});

describe('Quiz', () => {
    it.each([
        ['Henri IV', 'Correct!'],
        ['Louis XIV', 'Not quite. The answer is: Henri IV'],
    ])('answers the choice "%s" with "%s"', async (choice, expectedFeedback) => {
        const {phone} = await createStartedBooking(server);
        await launchStop(phone, 4);
        await pressButton('Start the quiz');

        await pressControl('radio', choice);

        expect(await findText(expectedFeedback)).toBeOnTheScreen();
        expect(getVisibleScreen().queryByRole('radio', {disabled: false})).toBeNull();
    });

    it('ends with the score, which the stop then shows', async () => {
        const {phone} = await createStartedBooking(server);
        await launchStop(phone, 4);

        await answerQuiz('Henri IV', 'Goat');
        await findRole('heading', 'Score: 1 of 2');
        await pressButton('Back to the map');
        await pressPin(4);

        expect(await findText('Score: 1 of 2')).toBeOnTheScreen();
        expect(queryButton('Start the quiz')).toBeNull();
    });
});
