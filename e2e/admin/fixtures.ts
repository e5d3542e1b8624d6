import {test as baseTest, expect} from '@playwright/test';
import {join} from 'node:path';
import {spawnServer, type SpawnOptions} from '../../dev/testing/spawnServer';
import {BackOffice} from './BackOffice';

export const ROUTE_FILE_PATH = join(__dirname, 'files/marais.gpx');
export const PHOTO_FILE_PATH = join(__dirname, '../../assets/icons/explore@3x.png');

export const test = baseTest.extend<object, {serverOptions: SpawnOptions; backOffice: BackOffice}>({
    serverOptions: [{}, {option: true, scope: 'worker'}],
    backOffice: [
        async ({serverOptions}, runTests) => {
            const server = await spawnServer(serverOptions);
            await runTests(new BackOffice(server));
            await server.stopServer();
        },
        {scope: 'worker'},
    ],
    /** Fails a test whose page throws or requests anything from another origin. */
    page: async ({page, backOffice}, runTest) => {
        const errors = [];
        const origins = new Set();
        page.on('pageerror', error => errors.push(error.message));
        page.on('request', request => origins.add(new URL(request.url()).origin));
        await runTest(page);
        expect(errors).toEqual([]);
        expect([...origins]).toEqual([backOffice.server.apiUrl]);
    },
});

export function clickButton(scope, name) {
    return scope.getByRole('button', {name, exact: true}).click();
}

export function getField(scope, label) {
    return scope.getByLabel(label, {exact: true});
}

export function openTab(page, name) {
    return page.getByRole('tab', {name}).click();
}

export async function uploadFile(page, buttonName, file) {
    const [chooser] = await Promise.all([page.waitForEvent('filechooser'), clickButton(page, buttonName)]);
    await chooser.setFiles(file);
}

export async function signInByCode(page, server, email) {
    await getField(page, 'E-mail address').fill(email);
    await clickButton(page, 'Send me a code');
    await getField(page, 'Code').waitFor();
    await getField(page, 'Code').fill(await server.readSignInCode(email));
    await clickButton(page, 'Sign in');
}

/** Follows a link and cancels the confirmation about unsaved changes. */
export async function cancelNavigation(page, linkName) {
    await page.getByRole('link', {name: linkName}).click();
    await clickButton(page, 'Keep editing');
}
