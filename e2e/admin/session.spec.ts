import {expect} from '@playwright/test';
import {clickButton, getField, signInByCode, test} from './fixtures';

test("refuses a customer's address", async ({page, backOffice}) => {
    await page.goto(`${backOffice.server.apiUrl}/admin`);

    await signInByCode(page, backOffice.server, 'customer@miette.test');

    await expect(page.getByRole('alert')).toHaveText('This address has no access to the back office.');
});

test('revokes the token at sign-out', async ({page, backOffice}) => {
    const {token} = await backOffice.openScreen(page, '/');

    await clickButton(page, 'Sign out');

    await expect(page).toHaveURL(/#\/login$/);
    await expect(backOffice.sendRequest(token, '/operator/dashboard')).rejects.toThrow('401');
});

test('finishes a save after the operator signs in again', async ({page, backOffice}) => {
    const tour = await backOffice.createTour();
    const {token} = await backOffice.openScreen(page, `/tours/${tour.id}`);
    await getField(page, 'Title (English)').fill('Typed before the session ended');
    await backOffice.sendRequest(token, '/auth/sign-out', {});
    await clickButton(page, 'Save changes');

    await signInByCode(page, backOffice.server, 'operator@miette.test');

    await expect(page.getByRole('heading', {level: 1})).toHaveText('Typed before the session ended');
});

test('keeps the form values when the server cannot be reached', async ({page, context, backOffice}) => {
    await backOffice.openScreen(page, '/tours/create');
    await getField(page, 'Neighbourhood').fill('Belleville');
    await context.setOffline(true);

    await clickButton(page, 'Save draft');

    await expect(page.getByText('Miette cannot be reached.')).toBeVisible();
    await expect(getField(page, 'Neighbourhood')).toHaveValue('Belleville');
});

test('shows an error in French beside its field', async ({page, backOffice}) => {
    await backOffice.openScreen(page, '/shops');
    await clickButton(page, 'Français');
    await clickButton(page, 'Nouveau commerce');
    await getField(page, 'Tarif par portion').fill('1.234');

    await clickButton(page, 'Enregistrer');

    await expect(getField(page, 'Tarif par portion')).toHaveAccessibleDescription(
        'Saisissez un montant, par exemple 39,90',
    );
});
