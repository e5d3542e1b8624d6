import {once} from 'node:events';
import {createServer, type IncomingMessage, type ServerResponse} from 'node:http';
import type {AddressInfo} from 'node:net';
import {parse as parseQuery} from 'node:querystring';
import {text} from 'node:stream/consumers';
import {setTimeout} from 'node:timers/promises';
import {z} from 'zod';
import {
    apiFaultsSchema,
    getFaultsAfterRequest,
    NO_FAULTS,
    selectFaultResponse,
    type ApiFaults,
    type JsonResponse,
} from './faults';
import {FILES_BY_URL} from './fixtureFiles';
import {createFixtures, type Fixtures} from './fixtures';
import {createErrorResponse, ROUTES} from './routes';

const UUID_PATTERN = /[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}/;

/** Serves the API's routes from fixtures, with no database and no business logic. */
export class FakeApi {
    fixtures: Fixtures = createFixtures(new Date());
    private clockOffsetMs = 0;
    private faults = NO_FAULTS;
    private readonly stubbedResponses = new Map<string, JsonResponse>();
    private readonly server = createServer((request, response) => this.handleRequest(request, response));

    get apiUrl(): string {
        return `http://127.0.0.1:${(this.server.address() as AddressInfo).port}`;
    }

    /** Port 0 selects a free port. */
    async startServer(port = 0): Promise<void> {
        await once(this.server.listen(port, '127.0.0.1'), 'listening');
    }

    async stopServer(): Promise<void> {
        const closed = once(this.server.close(), 'close');
        this.server.closeAllConnections();
        await closed;
    }

    setFixtures(changes: Partial<Fixtures>): void {
        this.fixtures = {...this.fixtures, ...changes};
    }

    setFaults(changes: Partial<ApiFaults>): void {
        this.faults = {...this.faults, ...changes};
    }

    /** Replaces the response of one `route`, such as `POST /bookings` or `GET /tours/:id`. Null restores it. */
    stubResponse(route: string, response: JsonResponse | null): void {
        if (!ROUTES[route]) {
            throw new Error(`route must be a key of ROUTES, received "${route}"`);
        }
        if (response) {
            this.stubbedResponses.set(route, response);
        } else {
            this.stubbedResponses.delete(route);
        }
    }

    /** Restores the default fixtures, dated by `now`, and removes every fault and stubbed response. */
    resetState(now = new Date()): void {
        this.fixtures = createFixtures(now);
        this.faults = NO_FAULTS;
        this.stubbedResponses.clear();
    }

    private async handleRequest(request: IncomingMessage, response: ServerResponse): Promise<void> {
        const url = request.url ?? '';
        if (!url.startsWith('/dev/')) {
            await setTimeout(this.faults.delayMs, undefined, {ref: false});
        }
        const file = FILES_BY_URL.get(url);
        if (file && this.faults.errorStatus !== 500) {
            response.writeHead(200, {'Content-Type': file.contentType}).end(file.text);
            return;
        }
        const {status, body} = await this.createJsonResponse(request).catch(error =>
            createErrorResponse('internal_error', String(error)),
        );
        response.writeHead(status, {'Content-Type': 'application/json'}).end(JSON.stringify(body));
    }

    private async createJsonResponse(request: IncomingMessage): Promise<JsonResponse> {
        const [path, query] = (request.url ?? '').split('?');
        const route = `${request.method} ${path.replace(UUID_PATTERN, ':id')}`;
        const body = JSON.parse((await text(request)) || '{}');
        this.faults = getFaultsAfterRequest(this.faults, path);
        return (
            this.handleDevRoute(route, body) ??
            selectFaultResponse(this.faults, request.headers.authorization !== undefined) ??
            this.stubbedResponses.get(route) ??
            ROUTES[route]?.(this.fixtures, {id: path.match(UUID_PATTERN)?.[0], query: parseQuery(query), body}) ??
            createErrorResponse('not_found', `The fake API has no route ${route}`)
        );
    }

    private handleDevRoute(route: string, body: {advanceMs?: number}): JsonResponse | null {
        if (route === 'GET /dev/clock' || route === 'POST /dev/clock') {
            this.clockOffsetMs += body.advanceMs ?? 0;
            return {status: 200, body: {offsetMs: this.clockOffsetMs}};
        }
        if (route === 'POST /dev/faults') {
            const {data: faults, error} = apiFaultsSchema.safeParse(body);
            if (error) {
                return createErrorResponse('invalid_input', z.prettifyError(error));
            }
            this.setFaults(faults);
            return {status: 200, body: faults};
        }
        return null;
    }
}
