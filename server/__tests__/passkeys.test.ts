import {AuthenticatorEmulator, PasskeysCredentialsMemoryRepository, WebAuthnEmulator} from 'nid-webauthn-emulator';
import {createRelyingParty} from '../src/modules/auth/relyingParty';
import {runInParallel} from './support/builders';
import {setUpTestServer} from './support/TestServer';

const ORIGIN = 'https://app.miette.example.com';
const FOREIGN_ORIGIN = 'https://other.app.miette.example.com';
const FINGERPRINT = Array(32).fill('FB').join(':');
const ANDROID_ORIGIN = 'android:apk-key-hash:-_v7-_v7-_v7-_v7-_v7-_v7-_v7-_v7-_v7-_v7-_s';
const REJECTION = {status: 400, body: {code: 'invalid_passkey'}};

const server = setUpTestServer({
    PASSKEY_RP_ID: 'app.miette.example.com',
    IOS_APP_IDS: 'ABCDE12345.com.example.miette',
    ANDROID_PACKAGE_NAME: 'com.example.miette',
    ANDROID_CERT_FINGERPRINTS: FINGERPRINT,
});
let authenticator;
let customer;

beforeEach(async () => {
    const credentialsRepository = new PasskeysCredentialsMemoryRepository();
    authenticator = new WebAuthnEmulator(new AuthenticatorEmulator({credentialsRepository}));
    customer = await server.signInCustomer();
});

async function createRegistration(origin = ORIGIN) {
    return authenticator.createJSON(origin, (await customer.post('/auth/passkey/register/options')).body);
}

async function registerPasskey(origin = ORIGIN) {
    return customer.post('/auth/passkey/register/verify', await createRegistration(origin));
}

async function createAssertion(origin = ORIGIN) {
    return authenticator.getJSON(origin, (await server.visitor.post('/auth/passkey/sign-in/options')).body);
}

function verifyAssertion(assertion) {
    return server.visitor.post('/auth/passkey/sign-in/verify', assertion);
}

describe('passkey registration', () => {
    it('adds the passkey to the list', async () => {
        const {body: passkey} = await registerPasskey();

        expect((await customer.get('/me/passkeys')).body).toEqual([
            {id: passkey.id, createdAt: '2027-06-14T08:30:00.000Z', lastUsedAt: null},
        ]);
    });

    it('excludes the credentials that are already registered', async () => {
        const registration = await createRegistration();
        await customer.post('/auth/passkey/register/verify', registration);

        const {body} = await customer.post('/auth/passkey/register/options');

        expect(body.excludeCredentials).toEqual([{type: 'public-key', id: registration.id}]);
    });

    it('refuses a foreign origin', async () => {
        expect(await registerPasskey(FOREIGN_ORIGIN)).toMatchObject(REJECTION);
    });

    it("refuses another user's challenge", async () => {
        const otherCustomer = await server.signInCustomer();

        expect(await otherCustomer.post('/auth/passkey/register/verify', await createRegistration())).toMatchObject(
            REJECTION,
        );
    });

    it('refuses a malformed attestation', async () => {
        const registration = await createRegistration();
        registration.response.attestationObject = 'AAAA';

        expect(await customer.post('/auth/passkey/register/verify', registration)).toMatchObject(REJECTION);
    });
});

describe('passkey sign-in', () => {
    let passkeyId;

    beforeEach(async () => {
        passkeyId = (await registerPasskey()).body.id;
    });

    it('signs in without an address', async () => {
        const {body} = await verifyAssertion(await createAssertion());

        expect((await server.createClient(body.token).get('/me')).body).toEqual(customer.user);
    });

    it('records when the passkey was last used', async () => {
        server.setClock('2027-07-01T12:00:00Z');

        await verifyAssertion(await createAssertion());

        expect((await customer.get('/me/passkeys')).body[0].lastUsedAt).toBe('2027-07-01T12:00:00.000Z');
    });

    it('refuses a replayed challenge', async () => {
        const {body: options} = await server.visitor.post('/auth/passkey/sign-in/options');
        await verifyAssertion(authenticator.getJSON(ORIGIN, options));

        expect(await verifyAssertion(authenticator.getJSON(ORIGIN, options))).toMatchObject(REJECTION);
    });

    it('accepts one of five parallel copies of an assertion', async () => {
        const assertion = await createAssertion();

        const responses = await runInParallel(5, () => verifyAssertion(assertion));

        expect(responses.map(({status}) => status).sort()).toEqual([200, 400, 400, 400, 400]);
    });

    it('refuses an expired challenge', async () => {
        const assertion = await createAssertion();
        await server.queryRows("UPDATE passkey_challenges SET expiresAt = '2020-01-01'");

        expect(await verifyAssertion(assertion)).toMatchObject(REJECTION);
    });

    it('refuses a foreign origin', async () => {
        expect(await verifyAssertion(await createAssertion(FOREIGN_ORIGIN))).toMatchObject(REJECTION);
    });

    it('refuses the signature of another assertion', async () => {
        const assertion = await createAssertion();
        assertion.response.signature = (await createAssertion()).response.signature;

        expect(await verifyAssertion(assertion)).toMatchObject(REJECTION);
    });

    it('refuses a removed passkey', async () => {
        await customer.delete(`/me/passkeys/${passkeyId}`);

        expect(await verifyAssertion(await createAssertion())).toMatchObject(REJECTION);
    });

    it('refuses the passkey of a deleted account', async () => {
        await customer.delete('/me');

        expect(await verifyAssertion(await createAssertion())).toMatchObject(REJECTION);
    });
});

describe('DELETE /me/passkeys/:id', () => {
    it("returns 404 for another user's passkey", async () => {
        const {body: passkey} = await registerPasskey();
        const otherCustomer = await server.signInCustomer();

        expect((await otherCustomer.delete(`/me/passkeys/${passkey.id}`)).status).toBe(404);
    });
});

describe('app association', () => {
    it('derives an Android origin from each certificate fingerprint', () => {
        expect(createRelyingParty(server.services.config).origins).toEqual([ORIGIN, ANDROID_ORIGIN]);
    });

    it('serves apple-app-site-association as JSON without a redirect', async () => {
        expect(await server.visitor.get('/.well-known/apple-app-site-association')).toMatchObject({
            status: 200,
            body: {webcredentials: {apps: ['ABCDE12345.com.example.miette']}},
        });
    });

    it('serves assetlinks.json', async () => {
        expect((await server.visitor.get('/.well-known/assetlinks.json')).body).toEqual([
            {
                relation: expect.arrayContaining(['delegate_permission/common.get_login_creds']),
                target: {
                    namespace: 'android_app',
                    package_name: 'com.example.miette',
                    sha256_cert_fingerprints: [FINGERPRINT],
                },
            },
        ]);
    });
});
