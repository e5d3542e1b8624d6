import type {IncomingMessage} from 'node:http';
import {join} from 'node:path';
import {text} from 'node:stream/consumers';
import type {Connect, InlineConfig, ProxyOptions} from 'vite';
import {PROJECT_ROOT} from '../../../scripts/projectRoot';
import {API_PATH, CLOCK_PATH, OFFLINE_COOKIE, PASSKEY_PATH, STATUS_PATH, type PreviewStatus} from '../routes';
import {emulatePasskey} from './emulatePasskey';

export interface PreviewOptions {
    apiUrl: string;
    /** Feeds the controls beside the phone. */
    getStatus?(): Promise<PreviewStatus>;
}

function createJsonHandler(getBody: (request: IncomingMessage) => Promise<unknown>): Connect.SimpleHandleFunction {
    return async (request, response) => {
        try {
            const body = JSON.stringify(await getBody(request));
            response.writeHead(200, {'Content-Type': 'application/json'}).end(body);
        } catch (error) {
            response.writeHead(500, {'Content-Type': 'text/plain'}).end(String(error));
        }
    };
}

const dropOfflineRequest: Connect.NextHandleFunction = (request, _response, next) => {
    if (request.headers.cookie?.includes(`${OFFLINE_COOKIE}=true`)) {
        request.socket.destroy();
    } else {
        next();
    }
};

function createApiProxy(apiUrl: string): ProxyOptions {
    return {
        target: apiUrl,
        rewrite: path => path.slice(API_PATH.length),
        configure(proxy) {
            // In airplane mode, the browser's cache would serve files that the app never downloaded.
            proxy.on('proxyRes', ({headers}) => {
                headers['cache-control'] = 'no-store';
            });
        },
    };
}

/** Adds the routes of routes.ts to vite.config.mts. */
export function createPreviewConfig({apiUrl, getStatus}: PreviewOptions): InlineConfig {
    const addRoutes = ({middlewares}: {middlewares: Connect.Server}): void => {
        middlewares.use(API_PATH, dropOfflineRequest);
        middlewares.use(
            PASSKEY_PATH,
            createJsonHandler(async request => emulatePasskey(JSON.parse(await text(request)))),
        );
        if (getStatus) {
            middlewares.use(STATUS_PATH, createJsonHandler(getStatus));
        }
    };
    return {
        root: join(PROJECT_ROOT, 'dev/preview'),
        plugins: [{name: 'preview-routes', configureServer: addRoutes, configurePreviewServer: addRoutes}],
        server: {proxy: {[`${API_PATH}/`]: createApiProxy(apiUrl), [CLOCK_PATH]: apiUrl}},
    };
}
