import {randomUUID} from 'node:crypto';
import {insertShop} from '../../../dev/testing/seedFixture';
import {changeStop} from '../support/builders';
import {createEmailAddress, setUpTestServer} from '../support/TestServer';

/** Adds a signed-in `operator`, and a `customer` who is new in each test. */
export function setUpOperatorTest() {
    const server = setUpTestServer();
    const clients = {operator: undefined, customer: undefined};
    beforeEach(async () => {
        clients.operator = await server.signInOperator();
        clients.customer = await server.signInCustomer();
    });
    return {server, clients};
}

/** Returns a copy of the fixture whose bakery, `stop`, belongs to a new shop that is paid 250 cents a portion. */
export async function createTourWithShop(server, shopName = 'Maison Test') {
    const shopEmail = createEmailAddress();
    const shopId = await insertShop(server.services, shopName, shopEmail, 250);
    const tour = await server.createTour(changeStop(server.tour, 1, {shopId}));
    return {tour, stop: tour.stops[1], shopId, shopEmail};
}

export async function uploadFile(client, url, content) {
    const formData = new FormData();
    formData.set('file', new Blob([content]), 'upload');
    const encoded = new Response(formData);
    const headers = {'content-type': encoded.headers.get('content-type')};
    return client.post(url, Buffer.from(await encoded.arrayBuffer()), headers);
}

export function requestRefund(client, bookingId, amountCents, idempotencyKey = randomUUID()) {
    return client.post(`/operator/bookings/${bookingId}/refunds`, {amountCents, idempotencyKey});
}
