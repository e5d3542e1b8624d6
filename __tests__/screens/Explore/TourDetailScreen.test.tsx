import {randomUUID} from 'node:crypto';
import {waitUntilCached} from '../../support/bookingActions';
import {createFakeApiPhone, setUpFakeApi} from '../../support/fakeApi';
import {recordRequests} from '../../support/networkFaults';
import {
    findLabel,
    findRole,
    findText,
    getVisibleScreen,
    pressButton,
    pressTopBarButton,
    pullToRefresh,
    renderApp,
    scrollToListEnd,
} from '../../support/renderApp';

const TOUR_TITLE = 'A short taste of the Marais';

const api = setUpFakeApi();

async function openTourDetail(phone = createFakeApiPhone(api)) {
    await renderApp(phone);
    await pressButton(TOUR_TITLE);
    return phone;
}

describe('Tour Detail', () => {
    it('shows the price of each range of party sizes', async () => {
        await openTourDetail();

        expect(await findLabel('1 person, €40.00')).toBeOnTheScreen();
        expect(await findLabel('2 to 6 people, €35.00')).toBeOnTheScreen();
    });

    it('names the teaser labels in which an allergen occurs', async () => {
        const contains = [{en: 'Pastry tasting', fr: ''}];
        const mayContain = [{en: 'Chocolate tasting', fr: ''}];
        api.setFixtures({
            tours: [
                {
                    ...api.fixtures.tours[0],
                    allergens: ['nuts'],
                    allergenOccurrences: [{allergen: 'nuts', contains, mayContain}],
                },
            ],
        });

        await openTourDetail();

        expect(await findText('Tree nuts')).toBeOnTheScreen();
        expect(await findText('In: Pastry tasting May be in: Chocolate tasting')).toBeOnTheScreen();
    });

    it('shows a notice when the tour declares no allergen', async () => {
        api.setFixtures({tours: [{...api.fixtures.tours[0], allergens: [], allergenOccurrences: []}]});

        await openTourDetail();

        expect(await findText(/^None of the 14 regulated allergens/)).toBeOnTheScreen();
    });

    it('shows the tour date and the publication date of a review', async () => {
        await openTourDetail();

        expect(await findText('Tour taken 7 Jun 2027 · Published 14 Jun 2027')).toBeOnTheScreen();
    });

    it('shows the moderation note', async () => {
        await openTourDetail();

        expect(await findText(/moderated by our team/)).toBeOnTheScreen();
    });

    it('shows the programme of a tour that was opened before, offline after a restart', async () => {
        const phone = await openTourDetail();
        await waitUntilCached(phone, 'teaserLabel');
        phone.network.setMode('offline');

        await openTourDetail(phone);

        expect(await findText('Stop 1 · Tasting')).toBeOnTheScreen();
    });

    it('shows the listed description of a tour that was never opened, offline', async () => {
        const phone = createFakeApiPhone(api);
        await renderApp(phone);
        await waitUntilCached(phone, TOUR_TITLE);
        phone.network.setMode('offline');

        await openTourDetail(phone);

        expect(await findText(/^A croissant, a mansion and a quiz/)).toBeOnTheScreen();
    });

    it('shows no offline banner for a refresh that failed on an earlier visit', async () => {
        const phone = await openTourDetail();
        await findRole('heading', 'Programme');
        api.setFaults({errorStatus: 500});
        await pullToRefresh();
        await findText(/^You’re offline/);
        await pressTopBarButton('back');
        phone.network.setMode('unresponsive');

        await pressButton(TOUR_TITLE);
        await findRole('heading', 'Programme');

        expect(getVisibleScreen().queryByText(/^You’re offline/)).toBeNull();
    });

    it('does not offer to book a listed tour that was withdrawn', async () => {
        await renderApp(createFakeApiPhone(api));
        await findText(TOUR_TITLE);
        api.setFixtures({tours: []});

        await pressButton(TOUR_TITLE);

        expect(await findText('This is no longer available.')).toBeOnTheScreen();
        expect(getVisibleScreen().queryByRole('button', {name: 'Book'})).toBeNull();
    });
});

describe('Reviews', () => {
    function stubReviewPage(authorDisplay: string, nextCursor: string | null) {
        const items = [{...api.fixtures.reviews[0], id: randomUUID(), authorDisplay}];
        api.stubResponse('GET /tours/:id/reviews', {status: 200, body: {items, nextCursor}});
    }

    async function openFirstPage() {
        api.setFixtures({tours: [{...api.fixtures.tours[0], ratingCount: 2}]});
        stubReviewPage('Hannah', 'second');
        const phone = await openTourDetail();
        await pressButton('See all reviews');
        await findText('Hannah');
        stubReviewPage('Kenji', null);
        return phone;
    }

    it('appends the next page at the end of the list', async () => {
        const paths = recordRequests(await openFirstPage());

        await scrollToListEnd();

        expect(await findText('Kenji')).toBeOnTheScreen();
        expect(await findText('Hannah')).toBeOnTheScreen();
        expect(paths).toEqual([expect.stringMatching(/\/reviews\?cursor=second$/)]);
    });

    it('offers a retry when the next page fails', async () => {
        await openFirstPage();
        api.setFaults({errorStatus: 500});
        await scrollToListEnd();
        await findRole('alert', 'Something went wrong. Please try again.');
        api.setFaults({errorStatus: null});

        await pressButton('Try again');

        expect(await findText('Kenji')).toBeOnTheScreen();
    });
});
