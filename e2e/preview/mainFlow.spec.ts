import {expect} from '@playwright/test';
import {swipeRight} from '../../dev/testing/swipeRight';
import {test} from './fixtures';

test('a visitor books, pays, starts a tour and redeems a tasting', async ({environment, page}) => {
    const {dataSource} = environment.server.services;
    const phoneFrame = page.getByTitle('Phone').contentFrame();
    const screen = phoneFrame.locator('.screen:not([inert])');
    const pressButton = (name: string | RegExp) => phoneFrame.getByRole('button', {name, exact: true}).click();

    await test.step('book', async () => {
        await page.goto(environment.previewUrl);
        await pressButton(/Mansions and macarons/);
        await pressButton('Book');
        await pressButton('Add a person');
        await pressButton('Monday 14 June 2027');
        await screen.getByRole('checkbox', {name: /I have read the allergen information/}).click();
        await pressButton('Pay');
    });

    await test.step('sign in with the code shown beside the phone', async () => {
        await screen.getByLabel('E-mail address').fill('visitor@miette.test');
        await pressButton('Send me a code');
        await expect(page.getByText('Newest code, sent to visitor@miette.test')).toBeVisible();
        await screen.getByLabel('Sign-in code').fill(await page.getByLabel('Newest sign-in code').innerText());
        await pressButton('Not now');
    });

    await test.step('pay', async () => {
        await pressButton(/4242/);
        await expect(screen.getByText('You’re booked!')).toBeVisible();
        await pressButton('View booking');
    });

    await test.step('start and redeem', async () => {
        await pressButton('Start');
        await pressButton('All stops');
        await pressButton(/Le Fournil du Héron/);
        await swipeRight(screen.getByRole('button', {name: 'Swipe to redeem'}), 320);
        await expect(screen).toHaveAttribute('data-screen-id', 'Tour/Voucher');
    });

    const queryRedemptions = () =>
        dataSource.query(
            `SELECT bookings.date, bookings.status, totalCents, portionCount, method FROM redemptions
             JOIN bookings ON bookings.id = redemptions.bookingId
             JOIN users ON users.id = bookings.userId WHERE users.email = 'visitor@miette.test'`,
        );
    await expect
        .poll(queryRedemptions)
        .toEqual([{date: '2027-06-14', status: 'started', totalCents: 7000, portionCount: 2, method: 'swipe'}]);
    expect(await page.pageErrors()).toEqual([]);
});
