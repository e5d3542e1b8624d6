import helmet from 'helmet';
import type {ApiServer} from './ApiServer';

/** The headers that matter for JSON and media. `addPageSecurityHeaders` adds those that only apply to a document. */
const API_HEADERS = {
    'content-security-policy': "default-src 'none'; frame-ancestors 'none'",
    'strict-transport-security': 'max-age=31536000; includeSubDomains',
    'x-content-type-options': 'nosniff',
};

const setPageHeaders = helmet({
    contentSecurityPolicy: {
        useDefaults: false,
        directives: {
            defaultSrc: ["'self'"],
            baseUri: ["'self'"],
            formAction: ["'self'"],
            frameAncestors: ["'none'"],
            objectSrc: ["'none'"],
            // MUI injects style elements.
            styleSrc: ["'self'", "'unsafe-inline'"],
            // maplibre-gl loads its worker and images from blob: and data: URLs.
            workerSrc: ["'self'", 'blob:'],
            imgSrc: ["'self'", 'blob:', 'data:'],
        },
    },
});

export function addApiSecurityHeaders(scope: ApiServer): void {
    scope.addHook('onRequest', (_request, reply, done) => {
        reply.headers(API_HEADERS);
        done();
    });
}

export function addPageSecurityHeaders(scope: ApiServer): void {
    scope.addHook('onRequest', (request, reply, done) => setPageHeaders(request.raw, reply.raw, () => done()));
}
