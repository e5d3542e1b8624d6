import type {TourDetail} from '@miette/domain';
import {act, waitFor} from '@testing-library/react-native';
import {randomUUID} from 'node:crypto';
import {waitUntilCached} from '../../support/bookingActions';
import {createFakeApiPhone, setUpFakeApi} from '../../support/fakeApi';
import {
    findRole,
    findText,
    getVisibleScreen,
    pressButton,
    pressControl,
    pullToRefresh,
    renderApp,
} from '../../support/renderApp';

const TOUR_TITLE = 'A short taste of the Marais';
const OFFLINE_BANNER = /^You’re offline/;

const api = setUpFakeApi();

function setTours(changes: Partial<TourDetail>[]) {
    const [tour] = api.fixtures.tours;
    api.setFixtures({
        tours: changes.map((change, index) => ({
            ...tour,
            id: randomUUID(),
            title: {en: `Tour ${index + 1}`, fr: ''},
            ...change,
        })),
    });
}

const listTourTitles = () =>
    getVisibleScreen()
        .queryAllByText(/^Tour \d+$/)
        .map(title => title.children.join(''));

async function createPhoneWithCachedTours() {
    const phone = createFakeApiPhone(api);
    await renderApp(phone);
    await waitUntilCached(phone, TOUR_TITLE);
    return phone;
}

describe('Explore', () => {
    it('shows the neighbourhood, duration, stops, distance, hours, lowest price and rating on a card', async () => {
        await renderApp(createFakeApiPhone(api));

        expect(await findRole('button', TOUR_TITLE)).toHaveTextContent(
            /Paris · Le Marais.*45 min.*3 stops.*0\.4 km.*00:00–24:00, Paris time.*From €35\.00 per person.*5\.0\(1\)/,
        );
    });

    it('shows "New" in place of the rating of a tour without reviews', async () => {
        setTours([{ratingAvg: 0, ratingCount: 0}]);

        await renderApp(createFakeApiPhone(api));

        expect(await findRole('button', 'Tour 1')).toHaveTextContent(/per personNew$/);
    });

    it('renders only the first cards of 200 tours', async () => {
        setTours(Array(200).fill({}));

        await renderApp(createFakeApiPhone(api));
        await findText('Tour 1');

        expect(listTourTitles()).toEqual(['Tour 1', 'Tour 2', 'Tour 3']);
    });

    it('shows "No tours available yet" without tours', async () => {
        setTours([]);

        await renderApp(createFakeApiPhone(api));

        expect(await findRole('heading', 'No tours available yet')).toBeOnTheScreen();
    });

    it('shows a loading state until the first response', async () => {
        const phone = createFakeApiPhone(api);
        phone.network.setMode('unresponsive');

        await renderApp(phone);

        expect(await findRole('progressbar', 'Loading')).toBeOnTheScreen();
    });

    it('shows the tours when a retry follows a 500', async () => {
        api.setFaults({errorStatus: 500});
        await renderApp(createFakeApiPhone(api));
        await findRole('heading', 'That didn’t work');
        api.setFaults({errorStatus: null});

        await pressButton('Try again');

        expect(await findText(TOUR_TITLE)).toBeOnTheScreen();
    });

    it('shows a new tour after a pull to refresh', async () => {
        await renderApp(createFakeApiPhone(api));
        await findText(TOUR_TITLE);
        setTours([{}]);

        await pullToRefresh();

        expect(await findText('Tour 1')).toBeOnTheScreen();
    });
});

describe('Explore filters', () => {
    beforeEach(() =>
        setTours([{durationMin: 90}, {durationMin: 150}, {neighbourhood: 'Montmartre', durationMin: 150}]),
    );

    it('filters by neighbourhood', async () => {
        await renderApp(createFakeApiPhone(api));

        await pressControl('radio', 'Le Marais');

        expect(listTourTitles()).toEqual(['Tour 1', 'Tour 2']);
    });

    it('filters by duration', async () => {
        await renderApp(createFakeApiPhone(api));

        await pressControl('radio', '2 to 3 h');

        expect(listTourTitles()).toEqual(['Tour 2', 'Tour 3']);
    });

    it('offers to clear two filters that together match nothing', async () => {
        await renderApp(createFakeApiPhone(api));
        await pressControl('radio', 'Montmartre');
        await pressControl('radio', 'Up to 2 h');

        await pressButton('Clear filters');

        await waitFor(() => expect(listTourTitles()).toEqual(['Tour 1', 'Tour 2', 'Tour 3']));
    });

    it('distinguishes neighbourhoods of the same name in two cities', async () => {
        setTours([{neighbourhood: 'Centre'}, {city: 'Lyon', neighbourhood: 'Centre'}]);
        await renderApp(createFakeApiPhone(api));

        await pressControl('radio', 'Lyon · Centre');

        expect(listTourTitles()).toEqual(['Tour 2']);
    });
});

describe('Explore without a connection', () => {
    it('shows cached tours with the offline banner after a restart', async () => {
        const phone = await createPhoneWithCachedTours();
        phone.network.setMode('offline');

        await renderApp(phone);

        expect(await findText(OFFLINE_BANNER)).toBeOnTheScreen();
        expect(await findText(TOUR_TITLE)).toBeOnTheScreen();
    });

    it('shows cached tours while the request is pending', async () => {
        const phone = await createPhoneWithCachedTours();
        phone.network.setMode('unresponsive');

        await renderApp(phone);

        expect(getVisibleScreen().getByText(TOUR_TITLE)).toBeOnTheScreen();
    });

    it('falls back to cached tours with the banner when the server fails', async () => {
        const phone = await createPhoneWithCachedTours();
        api.setFaults({errorStatus: 500});

        await renderApp(phone);

        expect(await findText(OFFLINE_BANNER)).toBeOnTheScreen();
        expect(await findText(TOUR_TITLE)).toBeOnTheScreen();
    });

    it('replaces "No connection" with the tours when the phone reconnects', async () => {
        const phone = createFakeApiPhone(api);
        phone.network.setMode('offline');
        await renderApp(phone);
        await findRole('heading', 'No connection');

        await act(async () => phone.network.setMode('online'));

        expect(await findText(TOUR_TITLE)).toBeOnTheScreen();
    });
});
