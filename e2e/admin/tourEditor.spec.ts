import {expect} from '@playwright/test';
import {createSilentMp3} from '../../dev/testing/seedFixture';
import {cancelNavigation, clickButton, getField, openTab, test, uploadFile} from './fixtures';

async function openEditor(page, backOffice, changes = {}) {
    const tour = await backOffice.createTour(changes);
    await backOffice.openScreen(page, `/tours/${tour.id}`);
    return tour;
}

async function openStop(page, name) {
    await openTab(page, 'Stops');
    await page.getByRole('region', {name: 'Stops'}).getByRole('button', {name}).click();
}

async function saveChanges(page) {
    await clickButton(page, 'Save changes');
    await page.getByText('Saved and visible in the app').waitFor();
}

const getTour = (backOffice, {id}) => backOffice.sendOperatorRequest(`/tours/${id}`);

test('saves an unedited tour unchanged', async ({page, backOffice}) => {
    const tour = await openEditor(page, backOffice);
    for (const stop of tour.stops) {
        await openStop(page, stop.name.en);
    }

    await saveChanges(page);

    expect(await getTour(backOffice, tour)).toEqual({...tour, revision: 2});
});

test('moves a stop with all its content', async ({page, backOffice}) => {
    const tour = await openEditor(page, backOffice);
    await openStop(page, 'Jardin des Archives');

    await clickButton(page, 'Move this stop earlier');
    await saveChanges(page);

    expect((await getTour(backOffice, tour)).stops).toEqual([0, 1, 3, 2].map(index => tour.stops[index]));
});

test('removes a stop after a confirmation', async ({page, backOffice}) => {
    const tour = await openEditor(page, backOffice);
    await openStop(page, 'Jardin des Archives');

    await clickButton(page, 'Remove this stop');
    await clickButton(page.getByRole('dialog'), 'Remove this stop');
    await saveChanges(page);

    expect((await getTour(backOffice, tour)).stops).toEqual(tour.stops.slice(0, 3));
});

test('keeps the right quiz answer when an earlier one is removed', async ({page, backOffice}) => {
    const tour = await openEditor(page, backOffice);
    await openStop(page, 'Jardin des Archives');
    const question = page.getByRole('group', {name: 'Question 2'});
    await clickButton(question, 'Add an answer');
    await getField(question, 'Answer 3 (English)').fill('Sheep');
    await getField(question, 'Answer 3 (French)').fill('Brebis');

    await question.getByRole('button', {name: 'Remove this answer'}).first().click();
    await saveChanges(page);

    expect((await getTour(backOffice, tour)).stops[3].quizQuestions[1]).toMatchObject({
        choices: [{en: 'Cow'}, {en: 'Sheep'}],
        correctIndex: 0,
    });
});

test('opens the stop that keeps a published tour from being saved', async ({page, backOffice}) => {
    await openEditor(page, backOffice);
    await openStop(page, 'Fromagerie Célestin');
    await getField(page, 'Latitude').fill('48.86');
    await openTab(page, 'Details');

    await clickButton(page, 'Save changes');

    await expect(getField(page, 'Latitude')).toHaveAccessibleDescription(
        'The pin is 111 m from the route; the limit is 50 m',
    );
    await expect(getField(page, 'Latitude')).toBeInViewport();
});

test('opens a missing field from the checklist of a draft', async ({page, backOffice}) => {
    await openEditor(page, backOffice, {status: 'draft', polyline: []});

    await clickButton(page, '1 thing to complete');
    await page.getByRole('menuitem', {name: 'Import the route'}).click();

    await expect(page.getByRole('region', {name: 'Route'})).toContainText('Import the route');
});

test('deletes a draft', async ({page, backOffice}) => {
    const tour = await openEditor(page, backOffice, {status: 'draft'});

    await clickButton(page, 'Delete');
    await clickButton(page.getByRole('dialog'), 'Delete');

    await expect(page).toHaveURL(/#\/tours$/);
    await expect(getTour(backOffice, tour)).rejects.toThrow('404');
});

test("saves a photo's credit and keeps the tour's unsaved typing", async ({page, backOffice}) => {
    await openEditor(page, backOffice);
    await getField(page, 'Neighbourhood').fill('Belleville');

    await clickButton(page, 'Credit');
    await getField(page, 'Credit').fill('Inès Roy');
    await clickButton(page, 'Save');

    await expect(page.getByRole('region', {name: 'Gallery'})).toContainText('Inès Roy');
    await expect(getField(page, 'Neighbourhood')).toHaveValue('Belleville');
});

test('attaches uploaded audio to a stop', async ({page, backOffice}) => {
    const tour = await openEditor(page, backOffice, {status: 'draft'});
    await openStop(page, 'Jardin des Archives');

    await uploadFile(page, 'Add audio (French)', {
        name: 'quiz.mp3',
        mimeType: 'audio/mpeg',
        buffer: createSilentMp3(50),
    });
    await clickButton(page, 'Save draft');

    await expect
        .poll(async () => (await getTour(backOffice, tour)).stops[3].audioIds)
        .toEqual({en: null, fr: expect.any(String)});
});

test('copies the sticker id', async ({page, context, backOffice}) => {
    await context.grantPermissions(['clipboard-read', 'clipboard-write']);
    const tour = await openEditor(page, backOffice);
    await openStop(page, 'Boulangerie Aubépine');

    await clickButton(page, 'Copy');

    await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe(tour.stops[1].stickerId);
});

for (const [description, buffer, expectedMessage] of [
    ['has no line', Buffer.from('<gpx><wpt lat="48.85" lon="2.36"/></gpx>'), 'This file has no line.'],
    ['is too large', Buffer.alloc(10_000_001), 'This file is larger than 10 MB.'],
]) {
    test(`names the cause and keeps the route when a file ${description}`, async ({page, backOffice}) => {
        await openEditor(page, backOffice);
        await openTab(page, 'Route');

        await uploadFile(page, 'Replace the route', {name: 'walk.gpx', mimeType: 'application/gpx+xml', buffer});

        await expect(page.getByRole('alert')).toContainText(expectedMessage);
        await expect(page.getByText('Walking distance: 0.9 km')).toBeVisible();
    });
}

test.describe('two operators editing one tour', () => {
    async function saveAsColleague(browser, backOffice, tour, label, text) {
        const page = await browser.newPage();
        await backOffice.openScreen(page, `/tours/${tour.id}`, 'operator2@miette.test');
        await getField(page, label).fill(text);
        await saveChanges(page);
        await page.close();
    }

    test("get a conflict message, and the next save has both operators' typing", async ({
        page,
        browser,
        backOffice,
    }) => {
        const tour = await openEditor(page, backOffice);
        await openStop(page, 'Place des Vosges');
        await getField(page, 'Story (English)').fill('Written by the first operator');
        await saveAsColleague(browser, backOffice, tour, 'Title (French)', 'Écrit par le second');

        await clickButton(page, 'Save changes');
        await expect(page.getByRole('alert')).toContainText('a colleague saved this tour while you were editing');
        await saveChanges(page);

        const savedTour = await getTour(backOffice, tour);
        expect(savedTour.title.fr).toBe('Écrit par le second');
        expect(savedTour.stops[0].heritage.story.en).toBe('Written by the first operator');
    });

    test('are asked before leaving merged changes unsaved', async ({page, browser, backOffice}) => {
        const tour = await openEditor(page, backOffice);
        await getField(page, 'Neighbourhood').fill('Belleville');
        await saveAsColleague(browser, backOffice, tour, 'Title (English)', 'Second title');
        await clickButton(page, 'Save changes');
        await page.getByRole('alert').waitFor();

        await cancelNavigation(page, 'Shops');

        await expect(getField(page, 'Neighbourhood')).toHaveValue('Belleville');
    });

    test('choose between two versions of one field', async ({page, browser, backOffice}) => {
        const tour = await openEditor(page, backOffice);
        await getField(page, 'Title (English)').fill('First title');
        await saveAsColleague(browser, backOffice, tour, 'Title (English)', 'Second title');
        await clickButton(page, 'Save changes');
        await expect(page.getByRole('dialog')).toContainText(/Title \(English\).*First title.*Second title/);

        await clickButton(page, 'Keep their version');

        await expect(getField(page, 'Title (English)')).toHaveValue('Second title');
    });
});
