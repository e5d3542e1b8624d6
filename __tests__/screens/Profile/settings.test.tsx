import {createFakeApiPhone, setUpFakeApi} from '../../support/fakeApi';
import {
    findRole,
    findText,
    getVisibleScreen,
    pressButton,
    pressControl,
    pressTopBarButton,
    selectTab,
} from '../../support/renderApp';
import {openProfile} from '../../support/bookingActions';

const api = setUpFakeApi();

describe('Language', () => {
    it('follows the phone by default', async () => {
        const phone = createFakeApiPhone(api);
        phone.locale = 'fr';

        await openProfile(phone);
        await pressButton('Langue');

        expect(await findRole('radio', 'Langue du téléphone')).toBeChecked();
    });

    it('changes the top bar of the open screen', async () => {
        await openProfile(createFakeApiPhone(api));
        await pressButton('Language');

        await pressControl('radio', 'Français');

        expect(await findText('Langue')).toBeOnTheScreen();
    });

    it('keeps the choice after a restart', async () => {
        const phone = createFakeApiPhone(api);
        await openProfile(phone);
        await pressButton('Language');
        await pressControl('radio', 'Français');

        await openProfile(phone);

        expect(await findRole('button', 'Langue, Français')).toBeOnTheScreen();
    });
});

describe('the reminder switch', () => {
    it('stays off after a restart', async () => {
        const phone = createFakeApiPhone(api);
        await openProfile(phone);
        await pressControl('switch', 'Closing reminder');

        await openProfile(phone);

        expect(await findRole('switch', 'Closing reminder')).not.toBeChecked();
    });

    it('shows no warning when it is switched on and notifications are allowed', async () => {
        await openProfile(createFakeApiPhone(api));
        await pressControl('switch', 'Closing reminder');

        await pressControl('switch', 'Closing reminder');

        expect(await findRole('switch', 'Closing reminder')).toBeChecked();
        expect(getVisibleScreen().queryByRole('button', {name: 'Open Settings'})).toBeNull();
    });

    it('offers Settings when it is switched on and notifications are denied', async () => {
        const phone = createFakeApiPhone(api);
        phone.notificationScheduler.isAllowed = false;
        await openProfile(phone);
        await pressControl('switch', 'Closing reminder');
        await pressControl('switch', 'Closing reminder');

        await pressButton('Open Settings');

        expect(phone.notificationScheduler.settingsOpenCount).toBe(1);
    });
});

describe('Allergies', () => {
    beforeEach(async () => {
        await openProfile(createFakeApiPhone(api));
        await pressButton('Allergies');
    });

    it('warns on Explore about the chosen allergens that a tour has', async () => {
        await pressControl('checkbox', 'Gluten');
        await pressControl('checkbox', 'Lupin');

        await pressTopBarButton('back');
        await selectTab('explore');

        expect(await findText('Allergy warning: Gluten')).toBeOnTheScreen();
    });

    it('clears an allergen on a second press', async () => {
        await pressControl('checkbox', 'Milk');

        await pressControl('checkbox', 'Milk');

        expect(await findRole('checkbox', 'Milk')).not.toBeChecked();
    });

    it('opens the card that names the allergens in French', async () => {
        await pressControl('checkbox', 'Peanuts');

        await pressButton('Show allergy card');

        expect(await findText(/Arachides/i)).toBeOnTheScreen();
    });
});

describe('About', () => {
    it('shows the version and the map and photo credits', async () => {
        api.setFixtures({credits: ['Camille Martin']});
        await openProfile(createFakeApiPhone(api));

        await pressButton('About');

        expect(await findText('Version 1.2.3')).toBeOnTheScreen();
        expect(await findText('© OpenStreetMap contributors')).toBeOnTheScreen();
        expect(await findText('Camille Martin')).toBeOnTheScreen();
    });

    it.each([
        ['Terms and conditions', 'https://example.com/terms'],
        ['Privacy policy', 'https://example.com/privacy'],
    ])('opens "%s" at the configured URL', async (linkName, expectedUrl) => {
        const phone = createFakeApiPhone(api);
        await openProfile(phone);
        await pressButton('About');

        await pressControl('link', linkName);

        expect(phone.openedUrls).toEqual([expectedUrl]);
    });
});
