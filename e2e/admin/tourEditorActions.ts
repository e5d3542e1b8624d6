import {clickButton, openTab} from './fixtures';

export async function openEditor(page, backOffice, changes = {}) {
    const tour = await backOffice.createTour(changes);
    await backOffice.openScreen(page, `/tours/${tour.id}`);
    return tour;
}

export async function openStop(page, name) {
    await openTab(page, 'Stops');
    await page.getByRole('region', {name: 'Stops'}).getByRole('button', {name}).click();
}

export async function saveChanges(page) {
    await clickButton(page, 'Save changes');
    await page.getByText('Saved and visible in the app').waitFor();
}

export function getTour(backOffice, {id}) {
    return backOffice.sendOperatorRequest(`/tours/${id}`);
}
