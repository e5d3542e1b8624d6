import {mkdir, writeFile} from 'node:fs/promises';
import {join} from 'node:path';
import {buildServer} from '../src/buildServer';
import {ApiClient} from './support/ApiClient';
import {listRoutes} from './support/listRoutes';
import {createEmailAddress, setUpTestServer} from './support/TestServer';

const server = setUpTestServer();

function createConfiguredClient(config) {
    return new ApiClient(buildServer({...server.services, config: {...server.services.config, ...config}}));
}

describe('errors', () => {
    it.each([
        ['malformed JSON', '{"email":', 'application/json', 400, 'invalid_input'],
        ['a body that is not an object', 'null', 'application/json', 400, 'invalid_input'],
        ['an unknown content type', '<a/>', 'application/xml', 415, 'unsupported_media_type'],
    ])('answer %s with a code and a message', async (_description, payload, contentType, status, code) => {
        const response = await server.visitor.post('/auth/code/request', payload, {'content-type': contentType});

        expect([response.status, response.body]).toEqual([status, {code, message: expect.any(String)}]);
    });

    it('name the limit of an oversized body', async () => {
        expect(await server.visitor.post('/auth/code/request', {email: 'a'.repeat(100_000)})).toMatchObject({
            status: 413,
            body: {code: 'payload_too_large', message: 'body must have at most 100000 bytes'},
        });
    });

    it.each([
        ['/unknown', 404, 'not_found'],
        ['/tours/%zz', 400, 'invalid_input'],
        ['/tours/1', 400, 'invalid_input'],
    ])('answer GET %s with %i %s', async (url, status, code) => {
        expect(await server.visitor.get(url)).toMatchObject({status, body: {code}});
    });

    it('hide the cause of a 500', async () => {
        jest.spyOn(server.services.catalogue, 'listTours').mockRejectedValueOnce(new Error('Table tours is missing'));

        expect((await server.visitor.get('/tours')).body).toEqual({
            code: 'internal_error',
            message: expect.stringMatching(/^request \S+ failed on the server$/),
        });
    });
});

describe('the rate limit', () => {
    async function listStatuses(config, url, forwardedAddresses) {
        const client = createConfiguredClient({RATE_LIMIT_PER_MINUTE: 1, ...config});
        const statuses = [];
        for (const address of forwardedAddresses) {
            statuses.push((await client.get(url, {'x-forwarded-for': address})).status);
        }
        return statuses;
    }

    it('counts each client behind a trusted proxy separately', async () => {
        const addresses = ['192.0.2.1', '192.0.2.2', '192.0.2.1'];

        expect(await listStatuses({TRUSTED_PROXIES: ['127.0.0.1']}, '/posts?locale=en', addresses)).toEqual([
            200, 200, 429,
        ]);
    });

    it('ignores the addresses that a client puts before its own', async () => {
        const addresses = ['192.0.2.8, 192.0.2.1', '192.0.2.9, 192.0.2.1'];

        expect(await listStatuses({TRUSTED_PROXIES: ['127.0.0.1']}, '/posts?locale=en', addresses)).toEqual([200, 429]);
    });

    it('ignores X-Forwarded-For without a trusted proxy', async () => {
        expect(await listStatuses({}, '/posts?locale=en', ['192.0.2.1', '192.0.2.2'])).toEqual([200, 429]);
    });

    it('does not apply to cached catalogue reads', async () => {
        expect(await listStatuses({}, '/tours', ['192.0.2.1', '192.0.2.1'])).toEqual([200, 200]);
    });

    it('has a separate limit for sign-in, and says when to retry', async () => {
        const client = createConfiguredClient({SIGN_IN_RATE_LIMIT_PER_MINUTE: 1});
        await client.post('/auth/passkey/sign-in/options');

        expect(await client.post('/auth/code/request', {email: createEmailAddress(), locale: 'en'})).toMatchObject({
            status: 429,
            body: {code: 'rate_limited'},
            headers: {'retry-after': expect.stringMatching(/^\d+$/)},
        });
    });
});

describe('logs', () => {
    it('hold no token, code or e-mail address after a sign-in', async () => {
        const email = createEmailAddress();
        const code = await server.requestCode(email);
        const {token} = (await server.visitor.post('/auth/code/verify', {email, code})).body;

        await server.createClient(token).get(`/me?search=${email}`);

        const log = server.logLines.join('');
        expect(log).toContain('"route":"/auth/code/verify"');
        expect(log).not.toMatch(new RegExp(`${token}|"${code}|${email}`));
    });

    it('hold no e-mail address from a database error', async () => {
        const {user} = await server.signInCustomer();
        const error = await server
            .queryRows("INSERT INTO users VALUES (UUID(), ?, 'en', TRUE, NOW())", [user.email])
            .catch(queryError => queryError);

        server.services.logger.error({err: error}, 'query failed');

        expect(server.logLines.at(-1)).toContain("Duplicate entry '[e-mail address]'");
        expect(server.logLines.at(-1)).not.toContain(user.email);
    });
});

describe('health checks', () => {
    it.each(['/health', '/ready'])('return 200 at %s', async url => {
        expect(await server.visitor.get(url)).toMatchObject({status: 200, body: {status: 'ok'}});
    });

    it('report a live process that is not ready while MySQL fails', async () => {
        jest.spyOn(server.services.dataSource, 'query').mockRejectedValue(new Error('connect ECONNREFUSED'));

        expect([(await server.visitor.get('/health')).status, (await server.visitor.get('/ready')).status]).toEqual([
            200, 503,
        ]);
    });
});

describe('GET /openapi.json', () => {
    it('lists every route except the static files', async () => {
        const routes = await listRoutes(server.services);

        const {paths} = (await server.visitor.get('/openapi.json')).body;

        const unlistedRoutes = routes.filter(
            ({method, url}) => !paths[url.replace(/:(\w+)/g, '{$1}')]?.[method.toLowerCase()],
        );
        expect(unlistedRoutes.map(({url}) => url).sort()).toEqual(['/admin', '/admin/*', '/maps/*', '/media/*']);
    });

    it("describes a route's body, response and authentication", async () => {
        const {paths} = (await server.visitor.get('/openapi.json')).body;

        expect(paths['/bookings'].post).toMatchObject({
            security: [{bearerToken: []}],
            requestBody: {content: {'application/json': {schema: {properties: {partySize: {minimum: 1, maximum: 6}}}}}},
            responses: {201: expect.any(Object), default: expect.any(Object)},
        });
    });
});

describe('GET /admin', () => {
    let client;

    beforeAll(async () => {
        const adminDirectory = join(server.services.config.MEDIA_DIR, '../admin');
        await mkdir(adminDirectory);
        await writeFile(join(adminDirectory, 'index.html'), '<title>Miette</title>');
        client = createConfiguredClient({ADMIN_DIR: adminDirectory});
    });

    it('redirects to /admin/', async () => {
        expect(await client.get('/admin')).toMatchObject({status: 301, headers: {location: '/admin/'}});
    });

    it('serves the back office with a policy that allows its styles and its map worker', async () => {
        const {body, headers} = await client.get('/admin/');

        expect(body).toBe('<title>Miette</title>');
        expect(headers['content-security-policy'].split(';')).toEqual(
            expect.arrayContaining([
                "default-src 'self'",
                "style-src 'self' 'unsafe-inline'",
                "worker-src 'self' blob:",
            ]),
        );
    });
});
