import {once} from 'node:events';
import {createServer} from 'node:net';
import {createTransport} from 'nodemailer';
import {createSmtpTransport, Mailer} from '../src/modules/email/Mailer';
import {renderEmail} from '../src/modules/email/renderEmail';
import {runInParallel} from './support/builders';
import {createEmailAddress, setUpTestServer} from './support/TestServer';
import {MS_PER_DAY, MS_PER_HOUR, MS_PER_MINUTE} from './support/time';

const server = setUpTestServer();
const CONTENT = {locale: 'en', subject: 'Hello', heading: 'Hello', paragraphs: []};

describe('the confirmation e-mail', () => {
    it.each([
        ['en', [/Date: Monday,? 14 June 2027/, 'Hours: 10:00–18:00 (Paris time)', 'Amount paid: €70.00']],
        ['fr', ['lundi 14 juin 2027', '10:00–18:00 (heure locale)', 'Montant payé\u00a0: 70,00\u00a0€']],
    ])('has the reference, date, hours, amount and start address in %s', async (locale, expectedLines) => {
        const customer = await server.signInCustomer();
        await customer.patch('/me', {locale});

        const {bookingReference} = await customer.createPaidBooking();

        const [{text}] = await server.listEmails(customer.user.email);
        for (const expected of [bookingReference, '1 Place des Vosges, 75004 Paris', ...expectedLines]) {
            expect(text).toMatch(expected);
        }
    });
});

describe('renderEmail', () => {
    it('escapes HTML in every field', () => {
        const text = '<img src=x>';
        const detail = {label: text, value: text};

        const {html} = renderEmail({
            locale: 'en',
            subject: text,
            heading: text,
            paragraphs: [text],
            highlight: detail,
            details: [detail],
            notes: [text],
        });

        expect([html.match(/<img/g), html.match(/&lt;img src=x&gt;/g).length]).toEqual([null, 8]);
    });
});

describe('Mailer', () => {
    it('keeps a line break in the subject from starting a header', async () => {
        const transport = createTransport({streamTransport: true, buffer: true});
        const sendMail = jest.spyOn(transport, 'sendMail');
        const email = renderEmail({...CONTENT, subject: 'Hello\r\nBcc: other@miette.test'});

        await new Mailer(transport, 'bonjour@miette.test').sendEmail('marie@miette.test', email);

        const {message} = await sendMail.mock.results[0].value;
        expect(message.toString()).toMatch(/^Subject: Hello Bcc: other@miette.test/m);
    });

    it('rejects when the SMTP server refuses service', async () => {
        const smtpServer = createServer(socket => socket.end('421 Service not available\r\n')).listen(0, '127.0.0.1');
        await once(smtpServer, 'listening');
        const mailer = new Mailer(
            createSmtpTransport(`smtp://127.0.0.1:${smtpServer.address().port}`),
            'bonjour@miette.test',
        );

        const delivery = mailer.sendEmail('marie@miette.test', renderEmail(CONTENT)).finally(() => smtpServer.close());

        await expect(delivery).rejects.toThrow('421');
    });
});

describe('Outbox', () => {
    let recipient;

    beforeEach(async () => {
        recipient = createEmailAddress();
        await server.queryRows('DELETE FROM outbox_emails');
        await server.services.outbox.enqueueEmail(server.services.dataSource.manager, recipient, CONTENT);
    });

    async function failDelivery() {
        server.api.inbox.isAvailable = false;
        await server.runJob('sendPendingEmails');
        server.api.inbox.isAvailable = true;
    }

    it('does not send an e-mail again', async () => {
        await server.runJob('sendPendingEmails');
        server.advanceClock(MS_PER_DAY);

        expect(await server.listEmails(recipient)).toHaveLength(1);
    });

    it('sends an e-mail once when two runs overlap', async () => {
        await runInParallel(2, () => server.runJob('sendPendingEmails'));

        expect(await server.listEmails(recipient)).toHaveLength(1);
    });

    it('waits before it retries', async () => {
        await failDelivery();

        expect(await server.listEmails(recipient)).toEqual([]);
    });

    it('sends the e-mail once SMTP is back', async () => {
        await failDelivery();
        server.advanceClock(MS_PER_MINUTE);

        expect(await server.listEmails(recipient)).toHaveLength(1);
    });

    it('marks the e-mail as failed after 30 attempts', async () => {
        for (let attempt = 0; attempt < 30; attempt++) {
            await failDelivery();
            server.advanceClock(MS_PER_HOUR);
        }

        expect(await server.queryRows('SELECT status, failureReason FROM outbox_emails')).toEqual([
            {status: 'failed', failureReason: 'Error: connect ECONNREFUSED'},
        ]);
    });

    it('deletes a sent e-mail after 30 days', async () => {
        await server.runJob('sendPendingEmails');
        server.advanceClock(31 * MS_PER_DAY);

        await server.runJob('deleteExpiredRecords');

        expect(await server.queryRows('SELECT id FROM outbox_emails')).toEqual([]);
    });
});
