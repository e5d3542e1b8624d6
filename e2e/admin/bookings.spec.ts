import {expect} from '@playwright/test';
import {readFile} from 'node:fs/promises';
import {clickButton, getField, test} from './fixtures';

test('finds a booking by its reference and refunds it in full', async ({page, backOffice}) => {
    const booking = await backOffice.createPaidBooking();
    await backOffice.createPaidBooking();
    await backOffice.openScreen(page, '/bookings');
    await getField(page, 'Reference or e-mail address').fill(booking.bookingReference.toLowerCase());
    await expect(page.getByRole('row')).toHaveCount(2);
    await page.getByRole('link', {name: booking.bookingReference}).click();

    await clickButton(page, 'Refund');
    await clickButton(page.getByRole('dialog'), 'Refund');

    await expect(page.getByRole('region', {name: 'History'})).toContainText(/Refund of €70.00.*operator@miette.test/);
    expect(await backOffice.getBooking(booking)).toMatchObject({status: 'cancelled', refundedCents: 7000});
});

test('refunds an amount typed with a comma', async ({page, backOffice}) => {
    const booking = await backOffice.createPaidBooking();
    await backOffice.openScreen(page, `/bookings/${booking.id}`);
    await clickButton(page, 'Refund');

    await getField(page, 'Amount to refund').fill('12,5');
    await clickButton(page.getByRole('dialog'), 'Refund');

    await expect(page.getByRole('group', {name: 'Refunded'})).toContainText('€12.50');
});

for (const [buttonName, submitDialog, expectedFields, expectedSubject] of [
    [
        'Move all',
        async dialog => {
            await getField(dialog, 'New date').fill('2027-06-22');
            await clickButton(dialog, 'Change date');
        },
        {date: '2027-06-22'},
        'has a new date',
    ],
    ['Refund all', dialog => clickButton(dialog, 'Refund'), {status: 'cancelled'}, 'Refund for your Miette booking'],
]) {
    test(`offers "${buttonName}" for a closed day and e-mails each customer`, async ({page, backOffice}) => {
        const day = {tourId: (await backOffice.createTour()).id, date: '2027-06-20'};
        const bookings = [await backOffice.createPaidBooking(day), await backOffice.createPaidBooking(day)];
        await backOffice.openScreen(page, `/calendar?tourId=${day.tourId}`);
        await page.getByRole('button', {name: '20 June 2027'}).click();
        await page.getByRole('heading', {name: '20 June 2027'}).waitFor();

        await clickButton(page, 'Close this day');
        await clickButton(page, buttonName);
        await submitDialog(page.getByRole('dialog'));

        await expect(page.getByText('No bookings on this day.')).toBeVisible();
        for (const booking of bookings) {
            expect(await backOffice.getBooking(booking)).toMatchObject(expectedFields);
            await expect
                .poll(() => backOffice.listEmailSubjects(booking.email))
                .toContainEqual(expect.stringContaining(expectedSubject));
        }
    });
}

function redeemStop(backOffice, booking, stopId) {
    const redeemedAt = '2027-06-14T08:30:00.000Z';
    const progress = [{stopId, state: 'done', completedAt: redeemedAt, redeemedAt, method: 'swipe', quizScore: null}];
    return backOffice.sendRequest(booking.token, '/progress/sync', {bookingId: booking.id, progress});
}

test("shows a statement's total on screen and in the CSV", async ({page, backOffice}) => {
    const [, bakery] = (await backOffice.sendOperatorRequest(`/tours/${backOffice.server.tourId}`)).stops;
    for (const changes of [{}, {partySize: 3, expectedTotalCents: 10_500}]) {
        const booking = await backOffice.createPaidBooking(changes);
        await redeemStop(backOffice, booking, bakery.id);
    }
    await backOffice.openScreen(page, `/shops/${bakery.shopId}`);

    const [download] = await Promise.all([page.waitForEvent('download'), clickButton(page, 'Download CSV')]);

    await expect(page.getByRole('group', {name: 'Total to pay'})).toContainText('€12.50');
    expect(await readFile(await download.path(), 'utf8')).toContain('Boulangerie Aubépine,Total,,5,,12.50');
});

test("shows a redemption's anomalyReason on the statement", async ({page, backOffice}) => {
    const cheeseStop = (await backOffice.sendOperatorRequest(`/tours/${backOffice.server.tourId}`)).stops[2];
    const booking = await backOffice.createPaidBooking({date: '2027-06-15'});
    await redeemStop(backOffice, booking, cheeseStop.id);

    await backOffice.openScreen(page, `/shops/${cheeseStop.shopId}`);

    await expect(page.getByRole('row', {name: booking.bookingReference})).toContainText(
        'Outside the booked day or hours',
    );
});

test("lists the bookings that a shop's closure affects", async ({page, backOffice}) => {
    const [, bakery] = (await backOffice.sendOperatorRequest(`/tours/${backOffice.server.tourId}`)).stops;
    const booking = await backOffice.createPaidBooking({date: '2027-08-03'});
    await backOffice.openScreen(page, `/shops/${bakery.shopId}`);

    await clickButton(page, 'Add a closure');
    await getField(page, 'First day').fill('2027-08-02');
    await getField(page, 'Last day').fill('2027-08-04');
    await clickButton(page, 'Save');

    await expect(page.getByRole('region', {name: 'Closures'})).toContainText(booking.bookingReference);
});
