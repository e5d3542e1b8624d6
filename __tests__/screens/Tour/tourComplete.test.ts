import {waitFor} from '@testing-library/react-native';
import {refundBooking, sendOperatorRequest} from '../../support/backOffice';
import {findLabel, findRole, findText, getVisibleScreen, pressButton} from '../../support/renderApp';
import {setUpTestServer} from '../../support/testServer';
import {
    createBookingWithProgress,
    fillReview,
    launchBookingDetail,
    queryButton,
    setNetworkMode,
} from '../../support/tourActions';

const server = setUpTestServer();

async function launchReviewForm() {
    const completed = await createBookingWithProgress(server, 4);
    await launchBookingDetail(completed.phone);
    await pressButton('Write a review');
    return completed;
}

describe('Tour Complete', () => {
    it('summarises the stops, tastings and quiz', async () => {
        await launchReviewForm();

        expect(await findLabel('Stops: 4 of 4')).toBeOnTheScreen();
        expect(await findLabel('Tastings: 2 of 2')).toBeOnTheScreen();
        expect(await findLabel('Quiz: 2 of 2')).toBeOnTheScreen();
    });
});

describe('review', () => {
    it('is not offered before the last stop', async () => {
        const {phone} = await createBookingWithProgress(server, 3);

        await launchBookingDetail(phone);

        await findRole('button', 'Resume tour');
        expect(queryButton('Write a review')).toBeNull();
    });

    it('needs a rating and a name', async () => {
        await launchReviewForm();

        await pressButton('Submit review');

        expect(await findRole('alert', 'Choose from 1 to 5 stars.')).toBeOnTheScreen();
        expect(await findRole('alert', /^Enter a name/)).toBeOnTheScreen();
    });

    it('accepts 1,000 emoji', async () => {
        const {api, bookingId} = await launchReviewForm();

        await fillReview('🥐'.repeat(1000));
        await pressButton('Submit review');

        await findText('Pending');
        expect((await api.getBooking(bookingId)).review).toMatchObject({rating: 5, text: '🥐'.repeat(1000)});
    });

    it('refuses 1,001 characters and keeps them', async () => {
        await launchReviewForm();

        await fillReview('a'.repeat(1001));
        await pressButton('Submit review');

        expect(await findRole('alert', 'Please keep your review to 1000 characters.')).toBeOnTheScreen();
        expect(await findLabel('Your review (optional)')).toHaveDisplayValue('a'.repeat(1001));
    });

    it('restores the draft on the next day, from the past booking', async () => {
        const {phone} = await launchReviewForm();
        await fillReview('We loved the');
        await server.advanceClockTo('09:00', 1);

        await launchBookingDetail(phone);
        await pressButton('Write a review');

        await waitFor(() => expect(getVisibleScreen().getByDisplayValue('We loved the')).toBeOnTheScreen());
        expect(await findRole('radio', '5 stars')).toBeChecked();
    });

    it('is kept offline and sent once online', async () => {
        const {phone} = await launchReviewForm();
        await setNetworkMode(phone, 'offline');
        await fillReview('Lovely.');
        await pressButton('Submit review');
        await findText('Waiting to send');

        await setNetworkMode(phone, 'online');

        expect(await findText('Pending')).toBeOnTheScreen();
    });

    it('keeps its text when the server refuses it after a refund', async () => {
        const {phone, booking} = await launchReviewForm();
        await setNetworkMode(phone, 'offline');
        await fillReview('Lovely.');
        await pressButton('Submit review');
        await findText('Waiting to send');

        await refundBooking(server, booking);
        await setNetworkMode(phone, 'online');

        expect(await findText('Not sent')).toBeOnTheScreen();
        expect(await findText('Lovely.')).toBeOnTheScreen();
    });

    it('shows its author a rejection with the reason, and allows no second review', async () => {
        const {api, phone, bookingId} = await createBookingWithProgress(server, 4);
        const review = await api.createReview({bookingId, rating: 1, text: 'Wrong city.', authorDisplay: 'Ada'});
        const moderation = {status: 'rejected', rejectionReason: 'It is about another tour.'};
        await sendOperatorRequest(server, 'POST', `/reviews/${review.id}/moderation`, moderation);

        await launchBookingDetail(phone);

        expect(await findText('Reason: It is about another tour.')).toBeOnTheScreen();
        expect(queryButton('Write a review')).toBeNull();
    });
});
