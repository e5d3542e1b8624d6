import {waitFor} from '@testing-library/react-native';
import {queryServerRows} from '../../support/backOffice';
import {openProfile, signInWithCode} from '../../support/bookingActions';
import {
    createCustomer,
    createDownloadedBooking,
    createPaidBooking,
    createPendingBooking,
} from '../../support/customers';
import type {FakePhone} from '../../support/FakePhone';
import {findRole, findText, pressButton, selectTab} from '../../support/renderApp';
import {setUpTestServer} from '../../support/testServer';

const server = setUpTestServer();

const countUsers = async (email: string) =>
    (await queryServerRows(server, 'SELECT id FROM users WHERE email = ?', [email])).length;

/** Presses the button, cancels its dialog and returns the dialog's message. */
async function cancelDialog(phone: FakePhone, buttonName: string) {
    phone.confirmsDialogs = false;
    await pressButton(buttonName);
    await waitFor(() => expect(phone.shownDialogs).toHaveLength(1));
    return phone.shownDialogs[0].message;
}

describe('sign-out', () => {
    it('removes the bookings from My Tours, also offline', async () => {
        const {phone} = await createDownloadedBooking(server);
        phone.network.setMode('offline');
        await openProfile(phone);

        await pressButton('Sign out');
        await selectTab('myTours');

        expect(await findRole('heading', 'Your tours live here')).toBeOnTheScreen();
    });

    it('does nothing when its dialog is cancelled', async () => {
        const {email, phone} = await createCustomer(server);
        await openProfile(phone);

        await cancelDialog(phone, 'Sign out');

        expect(await findText(email)).toBeOnTheScreen();
    });
});

describe('account deletion', () => {
    it('names the paid bookings that would be lost, and no unpaid one', async () => {
        const customer = await createPaidBooking(server);
        await createPendingBooking(server, {customer, partySize: 3});
        await openProfile(customer.phone);

        const message = await cancelDialog(customer.phone, 'Delete account');

        expect(message).toMatch(
            /You will lose this paid booking, with no refund:\n• Flavours of the Marais, .+ \(€70\.00\)$/,
        );
    });

    it('keeps the account when its dialog is cancelled', async () => {
        const {email, phone} = await createCustomer(server);
        await openProfile(phone);

        await cancelDialog(phone, 'Delete account');

        expect(await findText(email)).toBeOnTheScreen();
        expect(await countUsers(email)).toBe(1);
    });

    it('deletes the account once it is confirmed', async () => {
        const {email, phone} = await createCustomer(server);
        await openProfile(phone);

        await pressButton('Delete account');
        await findText('Your account has been deleted.');

        expect(await countUsers(email)).toBe(0);
    });

    it('resumes after signing in at a 401', async () => {
        const {api, email, phone} = await createCustomer(server);
        await api.revokeSession();
        await openProfile(phone);
        await pressButton('Delete account');

        await signInWithCode(server, email);

        expect(await findText('Your account has been deleted.')).toBeOnTheScreen();
    });

    it('reports the missing connection without asking for confirmation', async () => {
        const {phone} = await createCustomer(server);
        phone.network.setMode('offline');
        await openProfile(phone);

        await pressButton('Delete account');

        expect(await findRole('alert', /^We can’t reach Miette/)).toBeOnTheScreen();
        expect(phone.shownDialogs).toEqual([]);
    });
});

describe('Downloads', () => {
    it('shows an empty state to a customer without a paid booking', async () => {
        await openProfile((await createPendingBooking(server)).phone);

        await pressButton('Downloads');

        expect(await findRole('heading', 'No downloads yet')).toBeOnTheScreen();
    });

    it('shows the storage that downloaded tours use', async () => {
        await openProfile((await createDownloadedBooking(server)).phone);

        await pressButton('Downloads');

        expect(await findText('Your tours take up 0.1 MB on this phone.')).toBeOnTheScreen();
    });

    it('offers to download an upcoming tour again after its removal', async () => {
        await openProfile((await createDownloadedBooking(server)).phone);
        await pressButton('Downloads');

        await pressButton('Remove the download of Flavours of the Marais');

        expect(await findRole('button', 'Download for offline')).toBeOnTheScreen();
    });

    it('no longer lists a past tour after its removal', async () => {
        const {phone} = await createDownloadedBooking(server);
        await server.advanceClockTo('19:00');
        await openProfile(phone);
        await pressButton('Downloads');

        await pressButton('Remove the download of Flavours of the Marais');

        expect(await findRole('heading', 'No downloads yet')).toBeOnTheScreen();
    });
});
