import {waitFor} from '@testing-library/react-native';
import {createStartedBooking} from '../../support/customers';
import {findRole, pressButton, renderApp} from '../../support/renderApp';
import {setUpTestServer} from '../../support/testServer';
import {createBookingWithProgress, queryButton} from '../../support/tourActions';

const server = setUpTestServer();

describe('"Resume tour" on Explore', () => {
    it('opens the map after an offline restart without cached tours', async () => {
        const {phone} = await createBookingWithProgress(server, 2);
        phone.network.setMode('offline');
        await renderApp(phone);
        await findRole('heading', 'No connection');

        await pressButton(/^Resume tour/);

        expect(await findRole('progressbar', '2 of 4 stops')).toBeOnTheScreen();
    });

    it('is removed at closesAt', async () => {
        await renderApp((await createStartedBooking(server)).phone);
        await findRole('button', /^Resume tour/);

        await server.advanceClockTo('18:00');

        await waitFor(() => expect(queryButton(/^Resume tour/)).not.toBeOnTheScreen());
    });
});
