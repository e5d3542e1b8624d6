import {waitFor} from '@testing-library/react-native';
import {createFormatters} from '../../src/utils/formatters';
import type {FakePhone} from './FakePhone';
import {
    findRole,
    findText,
    getVisibleScreen,
    pressButton,
    pressControl,
    renderApp,
    selectTab,
    typeText,
} from './renderApp';
import type {TestServer} from './testServer';

export const ACKNOWLEDGEMENT_LABEL = 'I have read the allergen information for everyone in my group';

export async function openBookingForm(phone: FakePhone, tourTitle = 'Flavours of the Marais') {
    const services = await renderApp(phone);
    await pressButton(tourTitle);
    await pressButton('Book');
    await findText('Who’s coming?');
    return services;
}

export async function openProfile(phone: FakePhone) {
    await renderApp(phone);
    await selectTab('profile');
}

export async function selectDate(date: string) {
    const {formatLongDate, formatMonth} = createFormatters('en');
    await findRole('button', 'Next month');
    if (!getVisibleScreen().queryByRole('heading', {name: formatMonth(date)})) {
        await pressButton('Next month');
    }
    await pressButton(formatLongDate(date));
}

/** Fills in the open Booking form for two people, and presses Pay. */
export async function submitBookingForm(date: string) {
    await pressButton('Add a person');
    await selectDate(date);
    await pressControl('checkbox', ACKNOWLEDGEMENT_LABEL);
    await pressButton('Pay');
}

export async function requestSignInCode(email: string) {
    await typeText('E-mail address', email);
    await pressButton('Send me a code');
    await findText('Check your inbox');
}

/** Completes the open Sign-in screen. */
export async function signInWithCode(server: TestServer, email: string) {
    await requestSignInCode(email);
    await typeText('Sign-in code', await server.process.readSignInCode(email));
}

/** The query cache is written at most once a second, so a test waits for it before a restart. */
export function waitUntilCached(phone: FakePhone, text: string) {
    return waitFor(async () => expect(await phone.keyValueStore.getItem('queryCache')).toContain(text));
}
