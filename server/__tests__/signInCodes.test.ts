import crypto from 'node:crypto';
import {runInParallel} from './support/builders';
import {createEmailAddress, setUpTestServer} from './support/TestServer';
import {advanceRealTime, MS_PER_DAY, MS_PER_HOUR, MS_PER_MINUTE} from './support/time';

const server = setUpTestServer();
const WRONG_CODE = '999999';
let email;

beforeEach(() => {
    email = createEmailAddress();
    let nextCode = 12_345;
    jest.spyOn(crypto, 'randomInt').mockImplementation(() => nextCode++);
});

function postCodeRequest(address = email) {
    return server.visitor.post('/auth/code/request', {email: address, locale: 'en'});
}

function verifyCode(code, address = email) {
    return server.visitor.post('/auth/code/verify', {email: address, code});
}

function sendWrongCodes(count) {
    return runInParallel(count, () => verifyCode(WRONG_CODE));
}

function countStatus(responses, status) {
    return responses.filter(response => response.status === status).length;
}

describe('POST /auth/code/request', () => {
    it.each([
        ['en', '012345 is your Miette sign-in code'],
        ['fr', '012345 est votre code de connexion Miette'],
    ])('sends the code with its leading zero in %s', async (locale, subject) => {
        await server.requestCode(email, locale);

        expect(await server.listEmails(email)).toMatchObject([{subject}]);
    });

    it('stores the code only as an HMAC', async () => {
        await server.requestCode(email);

        const expectedHash = crypto
            .createHmac('sha256', server.services.config.SIGN_IN_CODE_SECRET)
            .update(`${email}\n012345`)
            .digest('hex');
        const storedRows = JSON.stringify(await server.queryRows('SELECT * FROM sign_in_states'));
        expect(storedRows).toContain(expectedHash);
        expect(storedRows).not.toMatch(/\b012345\b/);
    });

    it('answers the same with and without an account', async () => {
        const {user} = await server.signInCustomer();

        const responses = [await postCodeRequest(user.email), await postCodeRequest()];

        expect(responses).toMatchObject([
            {status: 204, body: ''},
            {status: 204, body: ''},
        ]);
    });

    it.each([
        'marie',
        'a@miette.test\r\nBcc: b@miette.test',
        'a@miette.test,b@miette.test',
        `${'a'.repeat(250)}@miette.test`,
    ])('returns 400 that names email for %j', async address => {
        expect(await postCodeRequest(address)).toMatchObject({
            status: 400,
            body: {message: expect.stringMatching(/^email/)},
        });
    });

    it('accepts five of 12 parallel requests for one address', async () => {
        const responses = await runInParallel(12, () => postCodeRequest());

        expect([countStatus(responses, 204), countStatus(responses, 429)]).toEqual([5, 7]);
    });

    it('accepts a sixth request after an hour', async () => {
        await runInParallel(5, () => postCodeRequest());
        advanceRealTime(MS_PER_HOUR);

        expect((await postCodeRequest()).status).toBe(204);
    });

    it('returns 503 email_unavailable while SMTP is down', async () => {
        server.api.inbox.isAvailable = false;

        expect(await postCodeRequest()).toMatchObject({status: 503, body: {code: 'email_unavailable'}});
    });

    it('lets the user sign in after any number of requests that SMTP failed', async () => {
        server.api.inbox.isAvailable = false;
        await runInParallel(6, () => postCodeRequest());
        server.api.inbox.isAvailable = true;

        expect((await verifyCode(await server.requestCode(email))).status).toBe(200);
    });
});

describe('POST /auth/code/verify', () => {
    it('creates the account with the locale of the request', async () => {
        const {body} = await verifyCode(await server.requestCode(email, 'fr'));

        expect((await server.createClient(body.token).get('/me')).body).toMatchObject({email, locale: 'fr'});
    });

    it('signs in to the same account whatever the case and padding of the address', async () => {
        const {user} = await server.signInCustomer(email);

        const {body} = await verifyCode(await server.requestCode(email), ` ${email.toUpperCase()} `);

        expect(body.user.id).toBe(user.id);
    });

    it('reads " 012 345 " as 012345', async () => {
        await server.requestCode(email);

        expect((await verifyCode(' 012 345 ')).status).toBe(200);
    });

    it("refuses another address's code", async () => {
        const code = await server.requestCode(createEmailAddress());
        await server.requestCode(email);

        expect(await verifyCode(code)).toMatchObject({status: 400, body: {code: 'invalid_code'}});
    });

    it('accepts the first of two requested codes', async () => {
        const firstCode = await server.requestCode(email);
        await server.requestCode(email);

        expect((await verifyCode(firstCode)).status).toBe(200);
    });

    it('refuses the first of three requested codes', async () => {
        const firstCode = await server.requestCode(email);
        await runInParallel(2, () => postCodeRequest());

        expect((await verifyCode(firstCode)).status).toBe(400);
    });

    it('consumes both codes on a sign-in', async () => {
        const firstCode = await server.requestCode(email);
        await verifyCode(await server.requestCode(email));

        expect((await verifyCode(firstCode)).status).toBe(400);
    });

    it('accepts a code once when it is sent in parallel', async () => {
        const code = await server.requestCode(email);

        expect(countStatus(await runInParallel(5, () => verifyCode(code)), 200)).toBe(1);
    });

    it.each([
        [8, 200],
        [10, 400],
    ])('answers a code that is %i minutes old with %i', async (ageMin, status) => {
        const code = await server.requestCode(email);
        advanceRealTime(ageMin * MS_PER_MINUTE);

        expect((await verifyCode(code)).status).toBe(status);
    });

    it('accepts the code after four wrong attempts', async () => {
        const code = await server.requestCode(email);
        await sendWrongCodes(4);

        expect((await verifyCode(code)).status).toBe(200);
    });

    it('invalidates both codes after five parallel wrong attempts', async () => {
        const codes = [await server.requestCode(email), await server.requestCode(email)];
        await sendWrongCodes(5);

        expect([(await verifyCode(codes[0])).status, (await verifyCode(codes[1])).status]).toEqual([400, 400]);
    });

    it('accepts a new code after five wrong attempts', async () => {
        await server.requestCode(email);
        await sendWrongCodes(5);
        const code = await server.requestCode(email);
        await sendWrongCodes(1);

        expect((await verifyCode(code)).status).toBe(200);
    });

    it('checks only ten of 50 parallel guesses', async () => {
        await server.requestCode(email);

        const responses = await sendWrongCodes(50);

        expect([countStatus(responses, 400), countStatus(responses, 429)]).toEqual([10, 40]);
    });

    it('refuses the right code after ten wrong attempts in a day', async () => {
        await server.requestCode(email);
        await sendWrongCodes(9);
        const code = await server.requestCode(email);
        await sendWrongCodes(1);

        expect(await verifyCode(code)).toMatchObject({status: 429, body: {code: 'too_many_attempts'}});
    });

    it('forgets wrong attempts after a day', async () => {
        await server.requestCode(email);
        await sendWrongCodes(10);
        advanceRealTime(MS_PER_DAY);

        expect((await verifyCode(await server.requestCode(email))).status).toBe(200);
    });
});

describe('POST /auth/operator/verify', () => {
    it('returns a token that lasts 12 hours to an operator', async () => {
        const operatorEmail = 'operator@miette.test';
        const code = await server.requestCode(operatorEmail);
        const {body} = await server.visitor.post('/auth/operator/verify', {email: operatorEmail, code});
        const operator = server.createClient(body.token);

        advanceRealTime(11 * MS_PER_HOUR);
        const earlyResponse = await operator.get('/me');
        advanceRealTime(MS_PER_HOUR + 1);

        expect([earlyResponse.status, (await operator.get('/me')).status]).toEqual([200, 401]);
    });

    it('returns 403 for an address that is not in OPERATOR_EMAILS', async () => {
        const code = await server.requestCode(email);

        expect((await server.visitor.post('/auth/operator/verify', {email, code})).status).toBe(403);
    });

    it("does not reveal, without the code, whether an address is an operator's", async () => {
        const {body} = await server.visitor.post('/auth/operator/verify', {email, code: WRONG_CODE});

        expect(body.code).toBe('invalid_code');
    });
});
