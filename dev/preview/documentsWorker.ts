import {createPartialResponse} from 'workbox-range-requests';
import {DOCUMENTS_PATH} from './routes';

/** TypeScript's `webworker` library cannot be loaded beside `dom`. */
interface WorkerScope {
    clients: {claim(): Promise<void>};
    skipWaiting(): Promise<void>;
    addEventListener(type: 'install' | 'message', listener: () => void): void;
    addEventListener(
        type: 'fetch',
        listener: (event: {request: Request; respondWith(response: Promise<Response>): void}) => void,
    ): void;
}
declare const self: WorkerScope;

async function readDocument(request: Request): Promise<Response> {
    const response = await caches.match(request.url, {cacheName: DOCUMENTS_PATH});
    if (!response) {
        return new Response(null, {status: 404});
    }
    return request.headers.has('Range') ? createPartialResponse(request, response) : response;
}

self.addEventListener('install', () => self.skipWaiting());
self.addEventListener('message', () => self.clients.claim());
self.addEventListener('fetch', event => {
    if (new URL(event.request.url).pathname.startsWith(`${DOCUMENTS_PATH}/`)) {
        event.respondWith(readDocument(event.request));
    }
});
