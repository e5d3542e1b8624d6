import {expect, type Page} from '@playwright/test';
import {test} from './fixtures';

function canLoadImage(page: Page, url: string) {
    return page.evaluate(
        src =>
            Object.assign(new Image(), {src})
                .decode()
                .then(() => true)
                .catch(() => false),
        url,
    );
}

test('airplane mode blocks an image that was shown but not downloaded', async ({customer, page, phone}) => {
    const coverUrl = `/api${(await customer.findTour()).coverUrl}`;
    expect(await canLoadImage(page, coverUrl)).toBe(true);

    await phone.setNetworkMode('offline');
    await phone.restartApp();

    expect(await canLoadImage(page, coverUrl)).toBe(false);
});

test('a downloaded file answers a range request after an offline restart', async ({customer, phone}) => {
    const coverUrl = `/api${(await customer.findTour()).coverUrl}`;
    await phone.runInApp(({adapters}, url) => adapters.fileStore.downloadFile(url, 'a b.webp', () => {}), coverUrl);
    await phone.setNetworkMode('offline');
    await phone.restartApp();

    const signature = await phone.runInApp(async ({adapters}) => {
        const response = await fetch(adapters.fileStore.getFileUrl('a b.webp'), {headers: {Range: 'bytes=8-11'}});
        return response.text();
    });

    expect(signature).toBe('WEBP');
});

test('a passkey signs in after a restart', async ({customer, phone}) => {
    await customer.signIn();
    await Promise.all([
        phone.runInApp(({services}) => services.auth.createPasskey()),
        phone.pressDialogButton('Continue'),
    ]);
    await phone.runInApp(({services}) => services.account.signOut());
    await phone.restartApp();
    await phone.selectTab('profile');

    await phone.pressButton('Sign in');
    await phone.pressButton('Sign in with a passkey');
    await phone.pressDialogButton('Continue');

    await expect(phone.screen.getByText(customer.email)).toBeVisible();
});

test('the app fills a phone-sized window', async ({environment, page}) => {
    await page.setViewportSize({width: 360, height: 740});

    await page.goto(environment.previewUrl);

    expect(await page.getByTitle('Phone').boundingBox()).toEqual({x: 0, y: 0, width: 360, height: 740});
});

test('downloaded narration plays in airplane mode', async ({customer, phone}) => {
    const {bookingId, stops} = await customer.createStartedBooking();
    await phone.setNetworkMode('offline');
    await phone.openModal('Tour/StopDetail', {bookingId, stopId: stops[0].id});

    await phone.pressButton('Play audio');

    const getPositionSec = () => phone.runInApp(({services}) => services.narration.state.getState().positionSec);
    await expect.poll(getPositionSec).toBeGreaterThan(0);
});
