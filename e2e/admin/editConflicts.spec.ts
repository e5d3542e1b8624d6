import {expect} from '@playwright/test';
import {cancelNavigation, clickButton, getField, test} from './fixtures';
import {getTour, openEditor, openStop, saveChanges} from './tourEditorActions';

test.describe('two operators editing one tour', () => {
    async function saveAsSecondOperator(browser, backOffice, tour, label, text) {
        const page = await browser.newPage();
        await backOffice.openScreen(page, `/tours/${tour.id}`, 'operator2@miette.test');
        await getField(page, label).fill(text);
        await saveChanges(page);
        await page.close();
    }

    test("get a conflict message, and the next save has both operators' changes", async ({
        page,
        browser,
        backOffice,
    }) => {
        const tour = await openEditor(page, backOffice);
        await openStop(page, 'Place des Vosges');
        await getField(page, 'Story (English)').fill('Written by the first operator');
        await saveAsSecondOperator(browser, backOffice, tour, 'Title (French)', 'Écrit par le second');

        await clickButton(page, 'Save changes');
        await expect(page.getByRole('alert')).toContainText('a colleague saved this while you were editing');
        await saveChanges(page);

        const savedTour = await getTour(backOffice, tour);
        expect(savedTour.title.fr).toBe('Écrit par le second');
        expect(savedTour.stops[0].heritage.story.en).toBe('Written by the first operator');
    });

    test('are asked before leaving merged changes unsaved', async ({page, browser, backOffice}) => {
        const tour = await openEditor(page, backOffice);
        await getField(page, 'Neighbourhood').fill('Belleville');
        await saveAsSecondOperator(browser, backOffice, tour, 'Title (English)', 'Second title');
        await clickButton(page, 'Save changes');
        await page.getByRole('alert').waitFor();

        await cancelNavigation(page, 'Shops');

        await expect(getField(page, 'Neighbourhood')).toHaveValue('Belleville');
    });

    test('choose between two versions of one field', async ({page, browser, backOffice}) => {
        const tour = await openEditor(page, backOffice);
        await getField(page, 'Title (English)').fill('First title');
        await saveAsSecondOperator(browser, backOffice, tour, 'Title (English)', 'Second title');
        await clickButton(page, 'Save changes');
        await expect(page.getByRole('dialog')).toContainText(/Title \(English\).*First title.*Second title/);

        await clickButton(page, 'Keep their version');

        await expect(getField(page, 'Title (English)')).toHaveValue('Second title');
    });
});

test.describe('two operators editing one post', () => {
    /** Edits the text, and saves it after `remoteChanges` were saved. Returns the post's path. */
    async function saveStalePost(page, backOffice, remoteChanges) {
        const input = {locale: 'en', title: 'Markets', bodyMarkdown: 'Base text', coverId: null, isPublished: false};
        const post = await backOffice.sendOperatorRequest('/posts', input);
        const path = `/posts/${post.id}`;
        await backOffice.openScreen(page, path);
        await getField(page, 'Text').fill('Local text');
        await backOffice.sendOperatorRequest(path, {...post, ...remoteChanges}, 'PUT');
        await clickButton(page, 'Save');
        await page.getByText('a colleague saved this while you were editing').waitFor();
        return path;
    }

    test("save both operators' changes on the second attempt", async ({page, backOffice}) => {
        const path = await saveStalePost(page, backOffice, {title: 'Remote title'});

        await clickButton(page, 'Save');

        await expect(page).toHaveURL(/#\/posts$/);
        expect(await backOffice.sendOperatorRequest(path)).toMatchObject({
            title: 'Remote title',
            bodyMarkdown: 'Local text',
        });
    });

    test('see both versions of a text that both changed', async ({page, backOffice}) => {
        await saveStalePost(page, backOffice, {bodyMarkdown: 'Remote text'});

        await expect(page.getByRole('dialog')).toContainText(/Text.*Local text.*Remote text/);
    });
});

test.describe('two operators editing one shop', () => {
    for (const [buttonName, expectedRateCents] of [
        ['Keep my version', 350],
        ['Keep their version', 400],
    ]) {
        test(`save the merged shop after "${buttonName}"`, async ({page, backOffice}) => {
            const input = {name: 'Chez Odile', email: 'odile@miette.test', ratePerPortionCents: 300};
            const shop = await backOffice.sendOperatorRequest('/shops', input);
            const path = `/shops/${shop.id}`;
            await backOffice.openScreen(page, path);
            await clickButton(page, 'Edit shop');
            await getField(page, 'Rate per portion').fill('3.50');
            await backOffice.sendOperatorRequest(path, {...shop, name: 'Chez Léon', ratePerPortionCents: 400}, 'PUT');
            await clickButton(page, 'Save');

            await clickButton(page, buttonName);
            await clickButton(page, 'Save');

            await expect(page.getByRole('heading', {level: 1})).toHaveText('Chez Léon');
            expect((await backOffice.sendOperatorRequest(path)).ratePerPortionCents).toBe(expectedRateCents);
        });
    }
});
