import {setUpOperatorTest} from './operatorSupport';

const {server, clients} = setUpOperatorTest();

async function submitReview() {
    const tour = await server.createTour();
    const booking = await clients.customer.createPaidBooking({tourId: tour.id});
    await clients.customer.syncProgress(booking.id, [], {lastStopOpenedAt: '2027-06-14T08:30:00.000Z'});
    return (
        await clients.customer.post('/reviews', {
            bookingId: booking.id,
            rating: 4,
            text: 'Lovely',
            authorDisplay: 'Ana',
        })
    ).body;
}

const moderateReview = (review, body) => clients.operator.post(`/operator/reviews/${review.id}/moderation`, body);
const listPublicReviews = async review => (await server.visitor.get(`/tours/${review.tourId}/reviews`)).body.items;

describe('GET /operator/reviews', () => {
    it('lists pending reviews oldest first', async () => {
        const reviews = [await submitReview(), await submitReview()];

        const {items} = (await clients.operator.get('/operator/reviews')).body;

        expect(items.slice(-2)).toMatchObject(reviews);
    });
});

describe('POST /operator/reviews/:id/moderation', () => {
    it('publishes an approved review', async () => {
        const review = await submitReview();

        await moderateReview(review, {status: 'approved'});

        expect(await listPublicReviews(review)).toMatchObject([{authorDisplay: 'Ana', text: 'Lovely'}]);
    });

    it('shows the author the reason for a rejection', async () => {
        const review = await submitReview();

        await moderateReview(review, {status: 'rejected', rejectionReason: 'It names a shop.'});

        expect((await clients.customer.getBooking(review.bookingId)).review).toMatchObject({
            status: 'rejected',
            rejectionReason: 'It names a shop.',
        });
    });

    it('withdraws an approved review that is then rejected', async () => {
        const review = await submitReview();
        await moderateReview(review, {status: 'approved'});

        await moderateReview(review, {status: 'rejected', rejectionReason: 'It names a shop.'});

        expect(await listPublicReviews(review)).toEqual([]);
    });

    it('returns 400 for a rejection without a reason', async () => {
        const review = await submitReview();

        expect((await moderateReview(review, {status: 'rejected', rejectionReason: ' '})).status).toBe(400);
    });
});
