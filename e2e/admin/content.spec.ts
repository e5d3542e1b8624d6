import {expect} from '@playwright/test';
import {clickButton, getField, test} from './fixtures';

const HTML_TEXT = '<b>Superb</b> & <i>tasty</i>';

async function submitReview(backOffice, authorDisplay, text) {
    const booking = await backOffice.createPaidBooking();
    const {id: bookingId, token} = booking;
    await backOffice.sendRequest(token, '/progress/sync', {
        bookingId,
        progress: [],
        lastStopOpenedAt: backOffice.server.getNow(),
    });
    await backOffice.sendRequest(token, '/reviews', {bookingId, rating: 5, text, authorDisplay});
    return booking;
}

async function sendMessage(backOffice, subject, body) {
    const {token} = await backOffice.server.signInCustomer('writer@miette.test');
    await backOffice.sendRequest(token, '/contact', {subject, body});
}

test('approves a review', async ({page, backOffice}) => {
    const {tourId} = await submitReview(backOffice, 'Ana', 'A lovely walk');
    await backOffice.openScreen(page, '/reviews');

    await clickButton(page.getByRole('region', {name: 'Ana'}), 'Approve');

    await expect(page.getByRole('region', {name: 'Ana'})).toBeHidden();
    expect((await backOffice.getPublicJson(`/tours/${tourId}/reviews`)).items).toMatchObject([{text: 'A lovely walk'}]);
});

test('rejects a review with a reason', async ({page, backOffice}) => {
    const booking = await submitReview(backOffice, 'Bruno', 'Go to number 12');
    await backOffice.openScreen(page, '/reviews');

    await clickButton(page.getByRole('region', {name: 'Bruno'}), 'Reject');
    await getField(page, 'Reason').fill('It gives an address away.');
    await clickButton(page.getByRole('dialog'), 'Reject');

    await expect(page.getByText('The review is rejected')).toBeVisible();
    expect((await backOffice.getBooking(booking)).review.rejectionReason).toBe('It gives an address away.');
});

test('shows HTML in a review as text', async ({page, backOffice}) => {
    await submitReview(backOffice, 'Carla', HTML_TEXT);

    await backOffice.openScreen(page, '/reviews');

    await expect(page.getByText(HTML_TEXT)).toBeVisible();
});

test('shows HTML in a message as text', async ({page, backOffice}) => {
    await sendMessage(backOffice, 'Praise', HTML_TEXT);

    await backOffice.openScreen(page, '/messages');

    await expect(page.getByText(HTML_TEXT)).toBeVisible();
});

test('replies to a message by e-mail', async ({page, backOffice}) => {
    await sendMessage(backOffice, 'Pushchair', 'Can we bring one?');
    await backOffice.openScreen(page, '/messages');

    await clickButton(page.getByRole('region', {name: 'Pushchair'}), 'Reply');
    await getField(page, 'Your reply').fill('Yes, of course.');
    await clickButton(page, 'Send by e-mail');

    await expect.poll(() => backOffice.listEmailSubjects('writer@miette.test')).toEqual(['Re: Pushchair']);
});

test("previews a post with the app's rules for HTML and links", async ({page, backOffice}) => {
    await backOffice.openScreen(page, '/posts/create');

    await getField(page, 'Text').fill(
        `## Markets\n\n${HTML_TEXT} [Write](mailto:a@miette.test) [Call](tel:0100000000)`,
    );

    const preview = page.getByRole('region', {name: 'Preview'});
    await expect(preview.getByRole('heading', {name: 'Markets'})).toBeVisible();
    await expect(preview).toContainText(HTML_TEXT);
    await expect(preview.getByRole('link')).toHaveText(['Write']);
});

test('publishes a post', async ({page, backOffice}) => {
    await backOffice.openScreen(page, '/posts/create');
    await getField(page, 'Title').fill('Market days');
    await getField(page, 'Text').fill('Come **early**.');
    await getField(page, 'Visible in the app').check();

    await clickButton(page, 'Save');

    await expect(page.getByRole('link', {name: 'Market days'})).toBeVisible();
    expect((await backOffice.getPublicJson('/posts?locale=en')).items[0].title).toBe('Market days');
});
