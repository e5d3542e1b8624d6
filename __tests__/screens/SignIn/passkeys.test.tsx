import {waitFor} from '@testing-library/react-native';
import {randomUUID} from 'node:crypto';
import {openProfile, requestSignInCode} from '../../support/bookingActions';
import {createFakeApiPhone, setUpFakeApi} from '../../support/fakeApi';
import {recordRequests} from '../../support/networkFaults';
import {findLabel, findRole, findText, getVisibleScreen, pressButton, typeText} from '../../support/renderApp';

const CREDENTIAL = {id: 'id', rawId: 'id', type: 'public-key', response: {}};
const PASSKEY = {id: randomUUID(), createdAt: '2027-05-03T12:00:00.000Z', lastUsedAt: '2027-06-10T12:00:00.000Z'};
const OFFER_TITLE = 'Skip the code next time';

const api = setUpFakeApi();

async function openSignIn({isSupported = true} = {}) {
    const authenticator = {
        isSupported: () => isSupported,
        createPasskey: jest.fn().mockResolvedValue(CREDENTIAL),
        getAssertion: jest.fn().mockResolvedValue(CREDENTIAL),
    };
    const phone = createFakeApiPhone(api);
    phone.passkeyAuthenticator = authenticator;
    api.setFixtures({bookings: []});
    await openProfile(phone);
    await pressButton('Sign in');
    return {authenticator, phone};
}

async function enterCode() {
    await requestSignInCode('camille@example.com');
    await typeText('Sign-in code', '012345');
}

const findSignedInProfile = () => findRole('button', 'Sign out');

describe('Sign-in by passkey', () => {
    it('signs in without an address', async () => {
        await openSignIn();

        await pressButton('Sign in with a passkey');

        expect(await findText('camille@example.com')).toBeOnTheScreen();
    });

    it('can be tried again after the system prompt is cancelled', async () => {
        const {authenticator} = await openSignIn();
        authenticator.getAssertion.mockResolvedValueOnce(null);
        await pressButton('Sign in with a passkey');
        await waitFor(() => expect(authenticator.getAssertion).toHaveBeenCalled());

        await pressButton('Sign in with a passkey');

        expect(await findSignedInProfile()).toBeOnTheScreen();
    });

    it('suggests an e-mail code when the phone has no passkey', async () => {
        const {authenticator} = await openSignIn();
        authenticator.getAssertion.mockRejectedValue(new Error('NoCredentials'));

        await pressButton('Sign in with a passkey');

        expect(await findRole('alert', /Sign in with an e-mail code instead/)).toBeOnTheScreen();
    });
});

describe('the passkey offer', () => {
    it('registers a passkey after the first code sign-in', async () => {
        const paths = recordRequests((await openSignIn()).phone, '/register');
        await enterCode();

        await pressButton('Create a passkey');
        await findSignedInProfile();

        expect(paths).toEqual(['/auth/passkey/register/options', '/auth/passkey/register/verify']);
    });

    it('is not repeated at the next sign-in', async () => {
        await openSignIn();
        await enterCode();
        await findRole('heading', OFFER_TITLE);
        await pressButton('Not now');
        await pressButton('Sign out');

        await pressButton('Sign in');
        await enterCode();

        expect(await findSignedInProfile()).toBeOnTheScreen();
    });

    it('is skipped for an account that has a passkey', async () => {
        api.setFixtures({passkeys: [PASSKEY]});
        await openSignIn();

        await enterCode();

        expect(await findSignedInProfile()).toBeOnTheScreen();
    });
});

describe('a phone without passkey support', () => {
    it('has no passkey button on Sign-in', async () => {
        await openSignIn({isSupported: false});
        await findLabel('E-mail address');

        expect(getVisibleScreen().queryByText(/passkey/i)).toBeNull();
    });

    it('has neither the offer nor the row in Profile', async () => {
        await openSignIn({isSupported: false});

        await enterCode();
        await findSignedInProfile();

        expect(getVisibleScreen().queryByText(/passkey/i)).toBeNull();
    });
});

describe('Passkeys', () => {
    async function openPasskeys() {
        const {phone} = await openSignIn();
        await pressButton('Sign in with a passkey');
        await pressButton('Passkeys');
        return phone;
    }

    it('lists a passkey once it is created', async () => {
        await openPasskeys();
        await findRole('heading', 'No passkeys yet');
        api.setFixtures({passkeys: [PASSKEY]});

        await pressButton('Create a passkey');

        expect(await findText('Created 3 May 2027')).toBeOnTheScreen();
        expect(await findText('Last used 10 Jun 2027')).toBeOnTheScreen();
    });

    it('removes a passkey', async () => {
        api.setFixtures({passkeys: [PASSKEY]});
        const paths = recordRequests(await openPasskeys(), '/me/passkeys/');
        await findText('Created 3 May 2027');
        api.setFixtures({passkeys: []});

        await pressButton('Remove the passkey created 3 May 2027');
        await findRole('heading', 'No passkeys yet');

        expect(paths).toEqual([`/me/passkeys/${PASSKEY.id}`]);
    });
});
