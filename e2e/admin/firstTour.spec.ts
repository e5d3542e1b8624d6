import {expect} from '@playwright/test';
import {
    clickButton,
    getField,
    openTab,
    PHOTO_FILE_PATH,
    ROUTE_FILE_PATH,
    signInByCode,
    test,
    uploadFile,
} from './fixtures';

test.use({serverOptions: {isEmpty: true}});

async function fillTranslations(page, label, english, french) {
    await getField(page, `${label} (English)`).fill(english);
    await getField(page, `${label} (French)`).fill(french);
}

async function fillDetails(page) {
    await fillTranslations(page, 'Title', 'Marais bakeries', 'Boulangeries du Marais');
    await fillTranslations(page, 'Description', 'Bread and old stones.', 'Du pain et de vieilles pierres.');
    await getField(page, 'Neighbourhood').fill('Le Marais');
    await clickButton(page, 'Add a price');
    await getField(page, 'Price per person').fill('39,90');
    await uploadFile(page, 'Add a photo', PHOTO_FILE_PATH);
    await page.getByRole('img', {name: 'Cover'}).waitFor();
}

async function importRoute(page) {
    await openTab(page, 'Route');
    await uploadFile(page, 'Import a route file', ROUTE_FILE_PATH);
    await page.getByText('Walking distance: 0.9 km').waitFor();
}

async function createShop(page) {
    await clickButton(page, 'New shop');
    await getField(page, 'Shop name').fill('Chez Odile');
    await getField(page, 'E-mail address').fill('odile@miette.test');
    await getField(page, 'Rate per portion').fill('2.5');
    await clickButton(page, 'Save');
    await page.getByRole('dialog').waitFor({state: 'hidden'});
}

async function addFoodStop(page) {
    await openTab(page, 'Stops');
    await clickButton(page, 'Add a stop');
    await getField(page, 'Address').fill('12 Rue de Sévigné');
    await fillTranslations(page, 'Name', 'Chez Odile', 'Chez Odile');
    await fillTranslations(page, 'Label before booking', 'Bakery tasting', 'Dégustation en boulangerie');
    await fillTranslations(page, 'Description', 'A family bakery.', 'Une boulangerie familiale.');
    await fillTranslations(page, 'Walking directions', 'Métro Saint-Paul.', 'Métro Saint-Paul.');
    // The city has no map directory. The route passes through the centre of the blank map.
    await page.getByRole('region', {name: 'Map of the tour'}).click();
    await createShop(page);
    await fillTranslations(page, 'One portion', 'A croissant', 'Un croissant');
    await clickButton(page.getByRole('group', {name: 'Contains'}), 'Gluten');
    await clickButton(page.getByRole('group', {name: 'Monday'}), 'Add hours');
    await clickButton(page.getByRole('group', {name: 'Monday'}), 'Copy to every day');
}

test('publishes a first tour from an empty database', async ({page, backOffice}) => {
    await page.goto(`${backOffice.server.apiUrl}/admin`);
    await signInByCode(page, backOffice.server, 'operator@miette.test');
    await page.getByRole('link', {name: 'New tour'}).click();
    await fillDetails(page);
    await importRoute(page);
    await addFoodStop(page);

    await clickButton(page, 'Publish');

    await expect(page).toHaveURL(/#\/tours\/[0-9a-f-]{36}$/);
    expect(await backOffice.getPublicJson('/tours')).toMatchObject([
        {
            title: {en: 'Marais bakeries', fr: 'Boulangeries du Marais'},
            priceTiers: [{minParty: 1, pricePerPersonCents: 3990}],
            distanceM: 921,
            stopCount: 1,
            allergens: ['gluten'],
        },
    ]);
});
