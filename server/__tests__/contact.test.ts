import {runInParallel} from './support/builders';
import {setUpTestServer} from './support/TestServer';

const server = setUpTestServer();
const MESSAGE = {subject: 'Another date 🙏', body: 'Can we come on Sunday?\nThank you.'};
const HEADERS = {'idempotency-key': 'message-1'};
let customer;

beforeEach(async () => {
    customer = await server.signInCustomer();
});

function listMessages() {
    return server.queryRows('SELECT subject, body, bookingId, status FROM contact_messages WHERE userId = ?', [
        customer.user.id,
    ]);
}

describe('POST /contact', () => {
    it('stores an open message with its booking', async () => {
        const {id: bookingId} = await customer.createPaidBooking();

        await customer.post('/contact', {...MESSAGE, bookingId});

        expect(await listMessages()).toEqual([{...MESSAGE, bookingId, status: 'open'}]);
    });

    it('stores one message for retries with one Idempotency-Key', async () => {
        const responses = await runInParallel(3, () => customer.post('/contact', MESSAGE, HEADERS));

        expect(responses.map(({status}) => status)).toEqual([204, 204, 204]);
        expect(await listMessages()).toHaveLength(1);
    });

    it('returns 409 when the key is reused for another message', async () => {
        await customer.post('/contact', MESSAGE, HEADERS);

        expect((await customer.post('/contact', {...MESSAGE, body: 'Or Monday?'}, HEADERS)).status).toBe(409);
    });

    it.each([
        ['subject', 151, 'subject must have at most 150 characters'],
        ['body', 5001, 'body must have at most 5000 characters'],
    ])('refuses a %s of %i characters and stores nothing', async (field, length, message) => {
        const {body} = await customer.post('/contact', {...MESSAGE, [field]: 'a'.repeat(length)});

        expect([body.message, await listMessages()]).toEqual([message, []]);
    });
});
