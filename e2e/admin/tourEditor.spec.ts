import {expect} from '@playwright/test';
import sharp from 'sharp';
import {createSilentMp3} from '../../dev/testing/seedFixture';
import {clickButton, getField, openTab, test, uploadFile} from './fixtures';
import {getTour, openEditor, openStop, saveChanges} from './tourEditorActions';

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

for (const removedIndex of [1, 3]) {
    test(`removes the stop at index ${removedIndex} after a confirmation`, async ({page, backOffice}) => {
        const tour = await openEditor(page, backOffice);
        await openStop(page, tour.stops[removedIndex].name.en);

        await clickButton(page, 'Remove this stop');
        await clickButton(page.getByRole('dialog'), 'Remove this stop');
        await saveChanges(page);

        expect((await getTour(backOffice, tour)).stops).toEqual(tour.stops.toSpliced(removedIndex, 1));
    });
}

test('keeps the correct choice when an earlier choice is removed', async ({page, backOffice}) => {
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

test("saves a photo's credit and keeps the tour's unsaved input", async ({page, backOffice}) => {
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

for (const [description, buffer, expectedMessage] of [
    ['has another format', Buffer.from('RIFF....WAVEfmt '), 'This file is not an MP3 or M4A recording.'],
    ['is too large', Buffer.alloc(10_000_001), 'This file is larger than 10 MB.'],
]) {
    test(`names the cause when an audio file ${description}`, async ({page, backOffice}) => {
        await openEditor(page, backOffice);
        await openStop(page, 'Jardin des Archives');

        await uploadFile(page, 'Add audio (English)', {name: 'quiz.mp3', mimeType: 'audio/mpeg', buffer});

        await expect(page.getByRole('alert')).toContainText(expectedMessage);
    });
}

test('shows a photo with an EXIF orientation upright', async ({page, backOffice}) => {
    const landscapeImage = sharp({create: {width: 400, height: 300, channels: 3, background: 'tan'}});
    const buffer = await landscapeImage.withMetadata({orientation: 6}).jpeg().toBuffer();
    await openEditor(page, backOffice);

    await uploadFile(page, 'Add a photo', {name: 'IMG_0001.JPG', mimeType: 'image/jpeg', buffer});

    await expect(page.getByRole('img', {name: 'Photo 2'})).toHaveJSProperty('naturalHeight', 400);
});

async function dragFirstPinWest(page) {
    const pin = page.getByRole('region', {name: 'Position'}).getByText('1', {exact: true});
    await pin.hover();
    const {x, y, height} = await pin.boundingBox();
    await page.mouse.down();
    await page.mouse.move(x - 45, y + height / 2, {steps: 3});
    await page.mouse.up();
}

test('saves the position of a dragged pin', async ({page, backOffice}) => {
    const tour = await openEditor(page, backOffice);
    await openStop(page, 'Place des Vosges');

    await dragFirstPinWest(page);
    await saveChanges(page);

    expect((await getTour(backOffice, tour)).stops[0].lng).toBeCloseTo(2.365, 3);
});

test('updates a focused coordinate field when the pin is dragged', async ({page, backOffice}) => {
    await openEditor(page, backOffice);
    await openStop(page, 'Place des Vosges');
    await getField(page, 'Longitude').focus();

    await dragFirstPinWest(page);

    await expect(getField(page, 'Longitude')).toHaveValue(/^2\.36[45]/);
});

test('names the stops whose directions a reordering invalidates', async ({page, backOffice}) => {
    await openEditor(page, backOffice);
    await openStop(page, 'Jardin des Archives');

    await clickButton(page, 'Move this stop earlier');

    await expect(page.getByRole('alert')).toContainText('the walking directions of stops 3, 4.');
});
