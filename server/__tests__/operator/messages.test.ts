import {setUpOperatorTest} from './operatorSupport';

const {server, clients} = setUpOperatorTest();

async function findMessage(status) {
    const {items} = (await clients.operator.get(`/operator/messages?status=${status}`)).body;
    return items.find(message => message.email === clients.customer.user.email);
}

async function sendMessage(body = 'Can we bring a pushchair?') {
    await clients.customer.post('/contact', {subject: 'Pushchair', body});
    return findMessage('open');
}

const sendReply = message =>
    clients.operator.post(`/operator/messages/${message.id}/replies`, {body: 'Yes, of course.'});

describe('POST /operator/messages/:id/replies', () => {
    it('e-mails the reply once, also when the request is repeated', async () => {
        const message = await sendMessage();

        await Promise.all([sendReply(message), sendReply(message)]);

        expect(await server.listEmails(message.email)).toMatchObject([
            {subject: 'Re: Pushchair', text: expect.stringContaining('Yes, of course.')},
        ]);
    });

    it('closes the message and stores who replied', async () => {
        await sendReply(await sendMessage());

        expect((await findMessage('closed')).replies).toMatchObject([
            {body: 'Yes, of course.', repliedBy: 'operator@miette.test'},
        ]);
    });

    it("escapes the customer's HTML in the quoted message", async () => {
        const message = await sendMessage('<b>Hello</b>');

        await sendReply(message);

        expect((await server.listEmails(message.email))[0].html).toContain('&lt;b&gt;Hello&lt;/b&gt;');
    });
});

describe('PUT /operator/messages/:id/status', () => {
    it('closes a message without an e-mail', async () => {
        const message = await sendMessage();

        await clients.operator.put(`/operator/messages/${message.id}/status`, {status: 'closed'});

        expect(await findMessage('open')).toBeUndefined();
        expect(await server.listEmails(message.email)).toEqual([]);
    });
});
