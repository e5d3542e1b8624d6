import {expect} from '@playwright/test';
import {cancelNavigation, clickButton, getField, test} from './fixtures';
import {openEditor, openStop, saveChanges} from './tourEditorActions';

test('asks before leaving unsaved changes', async ({page, backOffice}) => {
    await backOffice.openScreen(page, '/tours/create');
    await getField(page, 'Neighbourhood').fill('Belleville');

    await cancelNavigation(page, 'Shops');

    await expect(getField(page, 'Neighbourhood')).toHaveValue('Belleville');
});

test('keeps the language while there are unsaved changes', async ({page, backOffice}) => {
    await backOffice.openScreen(page, '/tours/create');
    await getField(page, 'Neighbourhood').fill('Belleville');

    await clickButton(page, 'Français');

    await expect(page.getByText('Save your changes or leave this screen first.')).toBeVisible();
    await expect(getField(page, 'Neighbourhood')).toHaveValue('Belleville');
});

test('asks before leaving changes made after a save', async ({page, backOffice}) => {
    await openEditor(page, backOffice);
    await saveChanges(page);
    await getField(page, 'Neighbourhood').fill('Belleville');

    await cancelNavigation(page, 'Shops');

    await expect(getField(page, 'Neighbourhood')).toHaveValue('Belleville');
});

test("asks before the browser's back button discards a dialog's input", async ({page, backOffice}) => {
    await backOffice.openScreen(page, '/tours');
    await page.getByRole('link', {name: 'Shops'}).click();
    await clickButton(page, 'New shop');
    await getField(page, 'Shop name').fill('Chez Odile');

    await page.goBack();
    await clickButton(page, 'Keep editing');

    await expect(getField(page, 'Shop name')).toHaveValue('Chez Odile');
});

test('asks before the tab closes with unsaved changes', async ({page, backOffice}) => {
    await backOffice.openScreen(page, '/tours/create');
    await clickButton(page, 'Add a price');

    const [dialog] = await Promise.all([page.waitForEvent('dialog'), page.close({runBeforeUnload: true})]);

    expect(dialog.type()).toBe('beforeunload');
});

test('leaves unsaved changes after a confirmation', async ({page, backOffice}) => {
    await backOffice.openScreen(page, '/posts/create');
    await getField(page, 'Title').fill('Markets');
    await page.getByRole('link', {name: 'Shops'}).click();

    await clickButton(page, 'Leave');

    await expect(page.getByRole('heading', {level: 1})).toHaveText('Shops');
});

test('leaves without asking after the stops were only viewed', async ({page, backOffice}) => {
    const tour = await openEditor(page, backOffice);
    for (const stop of tour.stops) {
        await openStop(page, stop.name.en);
    }

    await page.getByRole('link', {name: 'Shops'}).click();

    await expect(page).toHaveURL(/#\/shops$/);
});

test('returns to the list without asking after an edited draft is deleted', async ({page, backOffice}) => {
    await openEditor(page, backOffice, {status: 'draft'});
    await getField(page, 'Neighbourhood').fill('Belleville');

    await clickButton(page, 'Delete');
    await clickButton(page.getByRole('dialog'), 'Delete');

    await expect(page).toHaveURL(/#\/tours$/);
});
