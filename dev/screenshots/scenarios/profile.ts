import type {ScenariosByName} from '../Scenario';

const MESSAGES = {
    en: {subject: 'Coming with a pushchair', body: 'Hello! Are there any stairs on the route?'},
    fr: {subject: 'Avec une poussette', body: 'Bonjour, y a-t-il des escaliers sur le parcours ?'},
};

export const profileScenarios: ScenariosByName = {
    'profile-visitor': async ({t, phone, captureScreen, captureFullLength}) => {
        await phone.selectTab('profile');
        await captureScreen('profile-signed-out');
        await phone.setDevice({areNotificationsAllowed: false});
        await phone.runInApp(({services}) => services.settings.updateSettings({reminderEnabled: false}));
        await phone.pressControl('switch', new RegExp(t('profile.reminder.title')));
        await captureFullLength('profile-notifications-denied');
        await phone.openScreen('Profile/Language', {});
        await captureScreen('language');
        await phone.openScreen('Profile/Allergies', {});
        await phone.pressControl('checkbox', t('common.allergens.gluten'));
        await captureFullLength('allergies');
        await phone.openScreen('Profile/About', {});
        await captureFullLength('about');
    },

    'profile-customer': async ({t, page, phone, customer, captureScreen, captureFullLength}) => {
        await customer.signIn();
        await phone.selectTab('profile');
        await captureFullLength('profile');
        await phone.pressButton(t('profile.passkeys.title'));
        await captureScreen('passkeys-empty');
        await phone.pressButton(t('signIn.passkey.create'));
        await phone.pressDialogButton('Continue');
        await phone.waitForText(t('profile.passkeys.neverUsed'));
        await captureFullLength('passkeys');
        await phone.pressButton(t('common.back'));

        await phone.pressButton(t('profile.downloads.title'));
        await captureScreen('downloads-empty');
        await customer.createPaidBooking();
        await captureFullLength('downloads');
        await phone.pressButton(t('common.back'));

        await phone.pressButton(t('profile.deletion.confirmLabel'));
        await page.getByRole('alertdialog').waitFor();
        await captureScreen('profile-deletion');
        await phone.pressDialogButton(t('profile.deletion.confirmLabel'));
        await phone.waitForText(t('profile.deletion.done'));
        await captureScreen('profile-deleted');
    },

    'profile-contact': async ({t, locale, phone, customer, captureScreen, captureFullLength}) => {
        const {booking} = await customer.createPendingBooking();
        await phone.openScreen('Profile/Contact', {bookingId: booking.id});
        await phone.pressButton(t('profile.contact.send'));
        await captureFullLength('contact-invalid');
        await phone.typeText(t('profile.contact.subject'), MESSAGES[locale].subject);
        await phone.typeText(t('profile.contact.body'), MESSAGES[locale].body);
        await phone.setNetworkMode('offline');
        await captureFullLength('contact-offline');
        await phone.pressButton(t('profile.contact.send'));
        await phone.waitForText(t('profile.contact.delivery.retry_scheduled.title'));
        await captureScreen('contact-saved');
        await phone.setNetworkMode('online');
        await phone.waitForText(t('profile.contact.delivery.synced.title'));
        await captureScreen('contact-sent');
    },
};
