import {createHash} from 'node:crypto';
import {FakeApi} from '../../fake-api/FakeApi';
import {createErrorResponse, ROUTES} from '../../fake-api/routes';

const api = new FakeApi();

beforeAll(() => api.startServer());
beforeEach(() => api.resetState(new Date('2027-06-14T08:30:00Z')));
afterAll(() => api.stopServer());

function sendRequest(route: string, body?: object, headers: Record<string, string> = {Authorization: 'Bearer token'}) {
    const [method, path] = route.split(' ');
    return fetch(api.apiUrl + path, {method, headers, body: method === 'GET' ? undefined : JSON.stringify(body)});
}

describe('fixtures', () => {
    it.each(Object.keys(ROUTES))('match the response schema of %s', async route => {
        const {bookings, posts, tours} = api.fixtures;
        const concreteRoute = route
            .replace('/tours/:id', `/tours/${tours[0].id}`)
            .replace('/posts/:id', `/posts/${posts[0].id}`)
            .replace(':id', bookings[0].id);
        const body = {bookingId: bookings[0].id, progress: [], rating: 5, text: '', authorDisplay: 'Camille'};

        const response = await sendRequest(concreteRoute, body);

        expect([200, 201, 204]).toContain(response.status);
    });

    it('list the hashes of the files that are served', async () => {
        const {map, media} = api.fixtures.content;
        const files = [...media, ...map.files];

        const texts = await Promise.all(files.map(async ({url}) => (await sendRequest(`GET ${url}`)).text()));

        expect(texts.map(text => createHash('sha256').update(text).digest('hex'))).toEqual(
            files.map(file => file.sha256),
        );
    });

    it('keep a synced start for the next sync', async () => {
        const bookingId = api.fixtures.bookings[0].id;
        await sendRequest('POST /progress/sync', {bookingId, startedAt: '2027-06-14T08:31:00.000Z', progress: []});

        const response = await sendRequest('POST /progress/sync', {bookingId, progress: []});

        expect((await response.json()).booking.startedAt).toBe('2027-06-14T08:31:00.000Z');
    });

    it('can be replaced', async () => {
        api.setFixtures({tours: []});

        const response = await sendRequest('GET /tours');

        expect(await response.json()).toEqual([]);
    });

    it('give an error that names the field when they break the schema', async () => {
        api.setFixtures({tours: [{...api.fixtures.tours[0], openTime: 'noon'}]});

        const response = await sendRequest('GET /tours');

        expect(await response.json()).toEqual({code: 'internal_error', message: expect.stringContaining('openTime')});
    });
});

describe('faults', () => {
    it('fail a public route when errorStatus is 500', async () => {
        api.setFaults({errorStatus: 500});

        expect((await sendRequest('GET /tours', undefined, {})).status).toBe(500);
    });

    it('refuse a token when errorStatus is 401', async () => {
        api.setFaults({errorStatus: 401});

        expect((await sendRequest('GET /bookings')).status).toBe(401);
    });

    it('serve a request without a token when errorStatus is 401', async () => {
        api.setFaults({errorStatus: 401});

        expect((await sendRequest('GET /tours', undefined, {})).status).toBe(200);
    });

    it('stop refusing tokens after a sign-in', async () => {
        api.setFaults({errorStatus: 401});

        await sendRequest('POST /auth/code/verify', {email: 'camille@example.com', code: '012345'}, {});

        expect((await sendRequest('GET /bookings')).status).toBe(200);
    });

    it('withhold the response during delayMs', async () => {
        api.setFaults({delayMs: 600_000});

        const request = fetch(`${api.apiUrl}/tours`, {signal: AbortSignal.timeout(200)});

        await expect(request).rejects.toMatchObject({name: 'TimeoutError'});
    });

    it('are cleared by POST /dev/faults while every other route fails', async () => {
        api.setFaults({delayMs: 600_000, errorStatus: 500});

        await sendRequest('POST /dev/faults', {});

        expect((await sendRequest('GET /tours')).status).toBe(200);
    });

    it('reject an errorStatus of 404', async () => {
        const response = await sendRequest('POST /dev/faults', {errorStatus: 404});

        expect(await response.json()).toEqual({code: 'invalid_input', message: expect.stringContaining('errorStatus')});
    });
});

describe('stubResponse', () => {
    it('replaces the response of a route', async () => {
        api.stubResponse('POST /bookings', createErrorResponse('price_changed', 'totalCents changed'));

        expect((await sendRequest('POST /bookings', {})).status).toBe(409);
    });

    it('throws for an unknown route', () => {
        expect(() => api.stubResponse('GET /tour', null)).toThrow(
            'route must be a key of ROUTES, received "GET /tour"',
        );
    });
});
