import {act} from '@testing-library/react-native';
import {queryServerRows} from '../../support/backOffice';
import {openProfile, signInWithCode} from '../../support/bookingActions';
import {createCustomer, createDownloadedBooking, createPhone} from '../../support/customers';
import type {FakePhone} from '../../support/FakePhone';
import {
    findLabel,
    findRole,
    findText,
    pressButton,
    pressTopBarButton,
    renderApp,
    selectTab,
    typeText,
} from '../../support/renderApp';
import {setUpTestServer} from '../../support/testServer';

const MESSAGE = {subject: 'Pushchair', body: 'Are there stairs? 🥐', bookingId: null};

const server = setUpTestServer();

async function openContact(phone: FakePhone) {
    await openProfile(phone);
    await pressButton('Contact us');
}

async function writeMessage() {
    await typeText('Subject', MESSAGE.subject);
    await typeText('Message', MESSAGE.body);
}

async function sendMessage() {
    await writeMessage();
    await pressButton('Send');
}

async function waitForSentMessages(email: string) {
    await findRole('heading', 'Message sent');
    const sql = 'SELECT subject, body, bookingId FROM contact_messages JOIN users ON users.id = userId WHERE email = ?';
    return queryServerRows(server, sql, [email]);
}

describe('Contact', () => {
    it('sends the subject and the message', async () => {
        const {email, phone} = await createCustomer(server);
        await openContact(phone);

        await sendMessage();

        expect(await waitForSentMessages(email)).toEqual([MESSAGE]);
    });

    it('attaches the booking that it was opened from', async () => {
        const {booking, email, phone} = await createDownloadedBooking(server);
        await renderApp(phone);
        await selectTab('myTours');
        await pressButton(/Flavours of the Marais/);
        await pressButton('Contact us');
        await findText(`Booking ${booking.bookingReference}`);

        await sendMessage();

        expect(await waitForSentMessages(email)).toEqual([{...MESSAGE, bookingId: booking.id}]);
    });

    it('sends the message of a visitor after sign-in', async () => {
        await openContact(createPhone(server));
        await sendMessage();

        await signInWithCode(server, 'visitor@example.com');

        expect(await waitForSentMessages('visitor@example.com')).toEqual([MESSAGE]);
    });

    it('sends the message after signing in at a 401', async () => {
        const {api, email, phone} = await createCustomer(server);
        await api.revokeSession();
        await openContact(phone);
        await sendMessage();

        await signInWithCode(server, email);

        expect(await waitForSentMessages(email)).toEqual([MESSAGE]);
    });

    it('keeps a message written offline and sends it when the phone reconnects', async () => {
        const {email, phone} = await createCustomer(server);
        phone.network.setMode('offline');
        await openContact(phone);
        await sendMessage();
        await findRole('heading', 'Message saved');

        await act(async () => phone.network.setMode('online'));

        expect(await waitForSentMessages(email)).toEqual([MESSAGE]);
    });

    it('refuses blank fields', async () => {
        await openContact(createPhone(server));
        await typeText('Subject', '   ');

        await pressButton('Send');

        expect(await findRole('alert', 'Enter a subject.')).toBeOnTheScreen();
        expect(await findRole('alert', 'Enter your message.')).toBeOnTheScreen();
    });

    it('shows the excess character count of a subject, counting an emoji as one', async () => {
        await openContact(createPhone(server));
        await typeText('Subject', '🥐'.repeat(152));

        await pressButton('Send');

        expect(await findRole('alert', 'Remove 2 characters. The limit is 150.')).toBeOnTheScreen();
    });
});

describe('the draft of a message', () => {
    it('survives a restart', async () => {
        const phone = createPhone(server);
        await openContact(phone);
        await writeMessage();

        await openContact(phone);

        expect(await findLabel('Subject')).toHaveDisplayValue(MESSAGE.subject);
        expect(await findLabel('Message')).toHaveDisplayValue(MESSAGE.body);
    });

    it('is deleted once the message is sent', async () => {
        await openContact((await createCustomer(server)).phone);
        await sendMessage();
        await pressButton('Done');

        await pressButton('Contact us');

        expect(await findLabel('Message')).toHaveDisplayValue('');
    });

    it('is deleted at sign-out', async () => {
        await openContact((await createCustomer(server)).phone);
        await writeMessage();
        await pressTopBarButton('back');

        await pressButton('Sign out');
        await findRole('button', 'Sign in');
        await pressButton('Contact us');

        expect(await findLabel('Message')).toHaveDisplayValue('');
    });
});
