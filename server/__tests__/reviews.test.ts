import {createProgress, runInParallel} from './support/builders';
import {setUpTestServer} from './support/TestServer';
import {MS_PER_DAY} from './support/time';

const server = setUpTestServer();
let tour;
let customer;

beforeEach(async () => {
    tour = await server.createTour();
    customer = await server.signInCustomer();
});

async function walkTour(doneStops = tour.stops, fields = {}) {
    const {id} = await customer.createPaidBooking({tourId: tour.id});
    await customer.syncProgress(
        id,
        doneStops.map(stop => createProgress(stop)),
        fields,
    );
    return id;
}

function postReview(bookingId, changes = {}) {
    return customer.post('/reviews', {bookingId, rating: 5, text: 'Delicious', authorDisplay: 'Marie', ...changes});
}

async function createReview(changes = {}) {
    return (await postReview(await walkTour(), changes)).body;
}

function rejectReview(reviewId) {
    return server.services.reviews.moderateReview(reviewId, {
        status: 'rejected',
        rejectionReason: 'Names a shop',
        moderatedBy: 'operator@miette.test',
    });
}

async function getReviewPage(query = '') {
    return (await server.visitor.get(`/tours/${tour.id}/reviews${query}`)).body;
}

describe('POST /reviews', () => {
    it('shows the review as pending to its author', async () => {
        const {bookingId} = await createReview();

        expect((await customer.getBooking(bookingId)).review).toMatchObject({
            status: 'pending',
            rating: 5,
            text: 'Delicious',
        });
    });

    it('accepts a review once the last stop has been opened', async () => {
        const bookingId = await walkTour([], {lastStopOpenedAt: '2027-06-14T09:00:00.000Z'});

        expect((await postReview(bookingId)).status).toBe(201);
    });

    it('returns 403 before the last stop', async () => {
        const bookingId = await walkTour(tour.stops.slice(0, 3));

        expect(await postReview(bookingId)).toMatchObject({status: 403, body: {code: 'review_not_allowed'}});
    });

    it('returns the same review to a retry', async () => {
        const review = await createReview();

        expect((await postReview(review.bookingId)).body).toEqual(review);
    });

    it('returns 409 for a second review of the booking', async () => {
        const {bookingId} = await createReview();

        expect(await postReview(bookingId, {rating: 1})).toMatchObject({status: 409, body: {code: 'review_exists'}});
    });

    it.each([
        ['1,000 emoji', '🥐'.repeat(1000)],
        ['a NUL character', 'before\0after'],
        ['SQL and HTML', `'); DROP TABLE reviews; -- <b>\\?:id</b>`],
    ])('stores %s unchanged', async (_description, text) => {
        expect((await createReview({text})).text).toBe(text);
    });

    it('accepts text that ends in half an emoji', async () => {
        expect((await createReview({text: 'Miam \ud83e'})).text).toBe('Miam \ufffd');
    });

    it.each([
        ['rating', 0],
        ['rating', 6],
        ['text', 'a'.repeat(1001)],
        ['authorDisplay', ' '],
        ['authorDisplay', 'marie@miette.test'],
    ])('returns 400 that names an invalid %s', async (field, value) => {
        const {status, body} = await postReview(await walkTour(), {[field]: value});

        expect([status, body.message]).toEqual([400, expect.stringMatching(`^${field}`)]);
    });
});

describe('GET /tours/:id/reviews', () => {
    it('omits pending and rejected reviews', async () => {
        await createReview();
        await rejectReview((await createReview()).id);

        expect((await getReviewPage()).items).toEqual([]);
    });

    it('shows an approved review with its publication date and the date of the tour', async () => {
        const {id} = await createReview();
        server.advanceClock(MS_PER_DAY);

        await server.approveReview(id);

        expect((await getReviewPage()).items).toEqual([
            {
                id,
                authorDisplay: 'Marie',
                rating: 5,
                text: 'Delicious',
                tourDate: '2027-06-14',
                publishedAt: '2027-06-15T08:30:00.000Z',
            },
        ]);
    });

    it('puts the oldest of 21 reviews on the second page', async () => {
        for (const {id} of await runInParallel(21, index => createReview({text: `Review ${index}`}))) {
            server.advanceClock(1);
            await server.approveReview(id);
        }

        const {nextCursor} = await getReviewPage();

        expect(await getReviewPage(`?cursor=${nextCursor}`)).toMatchObject({
            items: [{text: 'Review 0'}],
            nextCursor: null,
        });
    });
});

describe('ReviewService.moderateReview', () => {
    async function getTour() {
        return (await server.visitor.get(`/tours/${tour.id}`)).body;
    }

    it('counts only approved reviews in the rating', async () => {
        await createReview({rating: 1});

        for (const rating of [5, 4, 4]) {
            await server.approveReview((await createReview({rating})).id);
        }

        expect(await getTour()).toMatchObject({ratingAvg: 4.33, ratingCount: 3});
    });

    it('counts a review once when two operators approve it', async () => {
        const {id} = await createReview();

        await runInParallel(2, () => server.approveReview(id));

        expect(await getTour()).toMatchObject({ratingAvg: 5, ratingCount: 1});
    });

    it('withdraws an approved review that is rejected later', async () => {
        const {id} = await createReview();
        await server.approveReview(id);

        await rejectReview(id);

        expect([(await getTour()).ratingCount, (await getReviewPage()).items]).toEqual([0, []]);
    });

    it('shows the reason for a rejection to the author', async () => {
        const {id, bookingId} = await createReview();

        await rejectReview(id);

        expect((await customer.getBooking(bookingId)).review).toMatchObject({
            status: 'rejected',
            rejectionReason: 'Names a shop',
        });
    });
});
