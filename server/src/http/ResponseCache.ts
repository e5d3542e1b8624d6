import {Negotiator} from '@fastify/accept-negotiator';
import type {FastifyReply, FastifyRequest} from 'fastify';
import {LRUCache} from 'lru-cache';
import {createHash} from 'node:crypto';
import {promisify} from 'node:util';
import {gzip} from 'node:zlib';
import type {z} from 'zod';

/** The longest that one process serves a body after another process changed its data. */
const TIME_TO_LIVE_MS = 2000;
const MAX_ENTRY_COUNT = 1000;

const compressGzip = promisify(gzip);
const negotiator = new Negotiator({supportedValues: ['gzip']});

interface CachedBody {
    json: Buffer;
    gzippedJson: Buffer;
    etag: string;
}

type BodyLoader = () => Promise<unknown>;

async function encodeBody(body: unknown): Promise<CachedBody> {
    const json = Buffer.from(JSON.stringify(body));
    const etag = `W/"${createHash('sha256').update(json).digest('base64url')}"`;
    return {json, gzippedJson: await compressGzip(json), etag};
}

/** Holds public response bodies serialised and compressed. Concurrent misses of one key share one load. */
export class ResponseCache {
    private readonly bodies = new LRUCache<string, CachedBody, BodyLoader>({
        max: MAX_ENTRY_COUNT,
        ttl: TIME_TO_LIVE_MS,
        // A request whose load is interrupted by `clearEntries` still gets its body, which is not stored.
        ignoreFetchAbort: true,
        fetchMethod: async (_key, _staleBody, {context: loadBody}) => encodeBody(await loadBody()),
    });

    /** Sends the body cached under `key`. `schema` strips undeclared fields, as a route's serialiser does. */
    async sendResponse<Body>(
        request: FastifyRequest,
        reply: FastifyReply,
        {key, schema, loadBody}: {key: string; schema: z.ZodType<Body>; loadBody: () => Promise<Body>},
    ): Promise<void> {
        const body = await this.bodies.forceFetch(key, {context: async () => schema.parse(await loadBody())});
        reply.headers({etag: body.etag, vary: 'accept-encoding', 'cache-control': 'no-cache'});
        if (request.headers['if-none-match']?.includes(body.etag)) {
            return reply.code(304).send();
        }
        reply.type('application/json; charset=utf-8');
        if (negotiator.negotiate(request.headers['accept-encoding'] ?? '')) {
            return reply.header('content-encoding', 'gzip').send(body.gzippedJson);
        }
        return reply.send(body.json);
    }

    clearEntries(): void {
        this.bodies.clear();
    }
}
