import type {InjectOptions} from 'fastify';
import type {ApiServer} from '../../src/http/ApiServer';

/** Sends requests through Fastify's `inject`, and returns `{status, body, headers, rawBody}`. */
export class ApiClient {
    constructor(
        private readonly apiServer: ApiServer,
        readonly token?: string,
    ) {}

    async sendRequest(options: InjectOptions) {
        const headers = {...(this.token && {authorization: `Bearer ${this.token}`}), ...options.headers};
        const response = await this.apiServer.inject({...options, headers});
        const isJson =
            String(response.headers['content-type']).startsWith('application/json') &&
            !response.headers['content-encoding'];
        return {
            status: response.statusCode,
            body: isJson ? response.json() : response.body,
            headers: response.headers,
            rawBody: response.rawPayload,
        };
    }

    get(url: string, headers?: InjectOptions['headers']) {
        return this.sendRequest({method: 'GET', url, headers});
    }

    post(url: string, payload?: InjectOptions['payload'], headers?: InjectOptions['headers']) {
        return this.sendRequest({method: 'POST', url, payload, headers});
    }

    put(url: string, payload?: InjectOptions['payload']) {
        return this.sendRequest({method: 'PUT', url, payload});
    }

    patch(url: string, payload: InjectOptions['payload']) {
        return this.sendRequest({method: 'PATCH', url, payload});
    }

    delete(url: string) {
        return this.sendRequest({method: 'DELETE', url});
    }
}
