import type {Services} from '../../src/services/createServices';
import {createCustomer, createDownloadedBooking, createPhone} from '../support/customers';
import {launchServices} from '../support/launchServices';
import {dropResponse, holdNextResponse, interceptRequests, recordRequests} from '../support/networkFaults';
import {backdateToken, enterForeground, launchWithStartedBooking, signInWithCode} from '../support/serviceActions';
import {setUpTestServer} from '../support/testServer';

const server = setUpTestServer();

afterEach(() => jest.restoreAllMocks());

async function launchWithRevokedSession() {
    const customer = await createCustomer(server);
    const app = await launchServices(customer.phone);
    await customer.api.revokeSession();
    return {...customer, app};
}

/** When the Sign-in screen opens, `email` signs in; with null, the user closes it. */
function stubSignInScreen(app: Services, email: string | null) {
    return jest.mocked(app.adapters.navigator.showModal).mockImplementation(async () => {
        if (email !== null) {
            await signInWithCode(server, app, email);
        }
        app.signInPrompt.handleScreenClosed();
    });
}

describe('token renewal', () => {
    it('keeps a token with 16 of its 30 days left', async () => {
        const {phone} = await createCustomer(server);
        await backdateToken(phone, 14);
        const token = await phone.tokenStore.getToken();

        await launchServices(phone);

        expect(await phone.tokenStore.getToken()).toBe(token);
    });

    it('replaces a token with 14 days left', async () => {
        const {phone} = await createCustomer(server);
        await backdateToken(phone, 16);
        const token = await phone.tokenStore.getToken();

        const app = await launchServices(phone);

        expect(await phone.tokenStore.getToken()).not.toBe(token);
        expect(await app.api.listPasskeys()).toEqual([]);
    });

    it('stays signed in when the response is lost', async () => {
        const {phone} = await createCustomer(server);
        await backdateToken(phone, 16);
        interceptRequests(phone, '/auth/token/renew', dropResponse);

        const app = await launchServices(phone);

        expect(await app.api.listPasskeys()).toEqual([]);
    });

    it('renews once for each trigger on a phone whose clock is 20 days ahead', async () => {
        const {phone} = await createCustomer(server);
        await backdateToken(phone, 1);
        const requestPaths = recordRequests(phone, '/auth/token/renew');
        jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 20 * 86_400_000);

        await launchServices(phone);

        expect(requestPaths).toHaveLength(1);
    });

    it('does not sign the user back in when the response arrives after sign-out', async () => {
        const {phone} = await createCustomer(server);
        await backdateToken(phone, 16);
        phone.network.setMode('offline');
        const app = await launchServices(phone);
        const heldResponse = holdNextResponse(phone, '/auth/token/renew');
        phone.network.setMode('online');
        const releaseResponse = await heldResponse;
        await app.account.signOut();

        releaseResponse();
        await app.backgroundTasks.waitUntilIdle();

        expect(app.session.state.getState()).toEqual({user: null, token: null});
    });
});

describe('restoring the session', () => {
    it('ignores a token that the Keychain kept across a reinstall', async () => {
        const {phone} = await createCustomer(server);
        phone.keyValueStore.values.clear();

        const app = await launchServices(phone);

        expect(app.session.state.getState()).toEqual({user: null, token: null});
    });

    it('opens a downloaded tour without a token', async () => {
        const {phone, bookingId} = await createDownloadedBooking(server);
        await phone.tokenStore.clearToken();
        const app = await launchServices(phone);

        await app.progress.startTour(bookingId);

        expect(app.bookingStore.getBooking(bookingId).status).toBe('started');
    });
});

describe('a 401 in the background', () => {
    it('requires sign-in without opening a screen over the voucher', async () => {
        const {app, api, bookingId, foodStops} = await launchWithStartedBooking(server);
        await api.revokeSession();

        await app.progress.redeemTasting(bookingId, foodStops[0].id, 'swipe');
        await app.backgroundTasks.waitUntilIdle();

        expect(app.sync.state.getState().status).toBe('sign_in_required');
        expect(app.adapters.navigator.showModal).not.toHaveBeenCalled();
    });

    it('requires sign-in also when nothing is unsynced', async () => {
        const {app, phone} = await launchWithRevokedSession();

        await enterForeground(phone, app);

        expect(app.sync.state.getState().status).toBe('sign_in_required');
    });

    it('keeps a token that is newer than the rejected one', async () => {
        const {app, phone, email} = await launchWithRevokedSession();
        const heldResponse = holdNextResponse(phone, '/bookings');
        phone.appLifecycle.setForeground(true);
        const releaseResponse = await heldResponse;
        await signInWithCode(server, app, email);

        releaseResponse();
        await app.backgroundTasks.waitUntilIdle();

        expect(app.session.needsSignIn()).toBe(false);
    });
});

describe("a 401 on a user's action", () => {
    it('opens sign-in and then resumes the action', async () => {
        const {app, email} = await launchWithRevokedSession();
        const showModal = stubSignInScreen(app, email);

        const passkeys = await app.signInPrompt.runSignedIn(() => app.api.listPasskeys());

        expect(passkeys).toEqual([]);
        expect(showModal.mock.calls).toEqual([['SignIn/Form', {}]]);
    });

    it('opens one screen for two actions of a signed-out visitor', async () => {
        const app = await launchServices(createPhone(server));
        const showModal = stubSignInScreen(app, 'visitor@example.com');
        const listPasskeys = () => app.signInPrompt.runSignedIn(() => app.api.listPasskeys());

        const results = await Promise.all([listPasskeys(), listPasskeys()]);

        expect(results).toEqual([[], []]);
        expect(showModal).toHaveBeenCalledTimes(1);
    });

    it('rejects with sign_in_cancelled when the user closes the screen', async () => {
        const {app} = await launchWithRevokedSession();
        stubSignInScreen(app, null);

        const action = app.signInPrompt.runSignedIn(() => app.api.listPasskeys());

        await expect(action).rejects.toMatchObject({code: 'sign_in_cancelled'});
    });

    it('does not delete the account of another user who signs in', async () => {
        const {app} = await launchWithRevokedSession();
        const otherCustomer = await createCustomer(server);
        stubSignInScreen(app, otherCustomer.email);

        const deletion = app.signInPrompt.runSignedIn(() => app.account.deleteAccount());

        await expect(deletion).rejects.toMatchObject({code: 'user_changed'});
        expect(await otherCustomer.api.listPasskeys()).toEqual([]);
    });
});
