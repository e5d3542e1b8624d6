import {expect} from '@playwright/test';
import {clickButton, getField, test} from './fixtures';
import {getTour, openEditor, openStop, saveChanges} from './tourEditorActions';

const WEDNESDAY = '2027-06-16';

async function openBookedBakeryStop(page, backOffice) {
    const tour = await openEditor(page, backOffice);
    const booking = await backOffice.createPaidBooking({tourId: tour.id, date: WEDNESDAY});
    await openStop(page, 'Boulangerie Aubépine');
    return {tour, booking};
}

async function selectShop(page, name) {
    await page.getByRole('combobox', {name: 'Shop'}).click();
    await page.getByRole('option', {name}).click();
}

test("warns that a stop with another shop keeps the previous shop's allergens", async ({page, backOffice}) => {
    await openBookedBakeryStop(page, backOffice);

    await selectShop(page, 'Fromagerie Célestin');

    await expect(page.getByRole('alert')).toContainText('Before you save, check its allergens');
});

test('shows the new sticker id after the shop is replaced', async ({page, backOffice}) => {
    const {tour} = await openBookedBakeryStop(page, backOffice);

    await selectShop(page, 'Fromagerie Célestin');
    await saveChanges(page);

    const {stickerId} = (await getTour(backOffice, tour)).stops[1];
    expect(stickerId).not.toBe(tour.stops[1].stickerId);
    await expect(getField(page, 'Sticker code')).toHaveValue(stickerId);
});

test("links to the bookings on a weekday that a shop's new hours close", async ({page, backOffice}) => {
    const {booking} = await openBookedBakeryStop(page, backOffice);
    await clickButton(page.getByRole('group', {name: 'Wednesday'}), 'Remove these hours');
    await saveChanges(page);

    await page.getByRole('link', {name: 'Move or refund'}).click();

    await expect(page.getByRole('link', {name: booking.bookingReference})).toBeVisible();
    await expect(page.getByRole('button', {name: 'Move all'})).toBeVisible();
});
