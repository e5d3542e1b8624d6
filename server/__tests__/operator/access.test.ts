import {setUpOperatorTest} from './operatorSupport';

const {server, clients} = setUpOperatorTest();

/** Sends an invalid request to every operator route in the OpenAPI document, and returns the distinct statuses. */
async function listStatuses(client) {
    const {paths} = (await server.visitor.get('/openapi.json')).body;
    const requests = Object.keys(paths)
        .filter(path => path.startsWith('/operator/'))
        .flatMap(path => Object.keys(paths[path]).map(method => ({method, url: path.replace(/{\w+}/g, 'invalid')})));
    const responses = await Promise.all(requests.map(request => client.sendRequest(request)));
    return [...new Set(responses.map(response => response.status))];
}

describe('every operator route', () => {
    it('returns 401 without a token', async () => {
        expect(await listStatuses(server.visitor)).toEqual([401]);
    });

    it("returns 403 to a customer's token, before validation", async () => {
        expect(await listStatuses(clients.customer)).toEqual([403]);
    });

    it('returns 403 to the token that an operator got in the app', async () => {
        const appClient = await server.signInCustomer('operator@miette.test');

        expect(await listStatuses(appClient)).toEqual([403]);
    });
});
