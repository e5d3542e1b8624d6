import {randomUUID} from 'node:crypto';
import {openProfile, requestSignInCode, signInWithCode} from '../../support/bookingActions';
import {createPhone} from '../../support/customers';
import {findLabel, findRole, findText, pressButton, typeText} from '../../support/renderApp';
import {setUpTestServer} from '../../support/testServer';

const server = setUpTestServer();
let email: string;

beforeEach(async () => {
    email = `${randomUUID()}@example.com`;
    await server.process.setFaults({});
    await openProfile(createPhone(server));
    await pressButton('Sign in');
});

describe('Sign-in by e-mail code', () => {
    it('returns to the previous screen as soon as the whole code is typed', async () => {
        await signInWithCode(server, email);

        expect(await findRole('button', 'Sign out')).toBeOnTheScreen();
    });

    it('trims and lower-cases the address', async () => {
        await requestSignInCode(' Camille@Example.COM ');

        expect(await findText(/code to camille@example\.com\./)).toBeOnTheScreen();
    });

    it('refuses text that is not an address', async () => {
        await typeText('E-mail address', 'camille');

        await pressButton('Send me a code');

        expect(await findRole('alert', 'Enter an address like name@example.com.')).toBeOnTheScreen();
    });

    it('lets the system fill in the code', async () => {
        await requestSignInCode(email);

        expect(await findLabel('Sign-in code')).toHaveProp('autoComplete', 'one-time-code');
    });

    it('accepts a pasted code with spaces', async () => {
        await requestSignInCode(email);
        const code = await server.process.readSignInCode(email);

        await typeText('Sign-in code', ` ${code.slice(0, 3)} ${code.slice(3)} `);

        expect(await findRole('button', 'Sign out')).toBeOnTheScreen();
    });

    it('shows a validation error for an incomplete code', async () => {
        await requestSignInCode(email);
        await typeText('Sign-in code', '123');

        await pressButton('Sign in');

        expect(await findRole('alert', 'Enter the 6 digits from the e-mail.')).toBeOnTheScreen();
    });

    it('reports a wrong code', async () => {
        await requestSignInCode(email);
        const code = await server.process.readSignInCode(email);

        await typeText('Sign-in code', code === '000000' ? '000001' : '000000');

        expect(await findRole('alert', 'That code is wrong or has expired.')).toBeOnTheScreen();
    });

    it('sends a second code on request', async () => {
        await requestSignInCode(email);

        await pressButton('Send a new code');
        await findText(/^A new code is on its way/);

        expect((await server.process.listEmails()).filter(({to}) => to === email)).toHaveLength(2);
    });

    it('keeps the address for correction when the user goes back to it', async () => {
        await requestSignInCode(email);

        await pressButton('Use another address');

        expect(await findLabel('E-mail address')).toHaveDisplayValue(email);
    });

    it('sends the code when a retry follows an e-mail outage', async () => {
        await server.process.setFaults({isSmtpDown: true});
        await typeText('E-mail address', email);
        await pressButton('Send me a code');
        await findRole('alert', /^We can’t send e-mails right now/);
        await server.process.setFaults({});

        await pressButton('Send me a code');

        expect(await findLabel('Sign-in code')).toBeOnTheScreen();
    });
});
