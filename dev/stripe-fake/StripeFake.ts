import {fastify, type FastifyReply, type FastifyRequest} from 'fastify';
import {existsSync, readFileSync, writeFileSync} from 'node:fs';
import Stripe from 'stripe';
import {STRIPE_CLIENT_OPTIONS} from '../../server/src/modules/payments/StripeGateway';
import {InvalidRequestError, StripeAccount, type AccountState} from './StripeAccount';
import {createEvent, WebhookSender} from './WebhookSender';

export const FAKE_SECRET_KEY = 'sk_test_fake';

/** `server_error` answers 500; `lost_response` applies the request and then closes the connection. */
export const STRIPE_OUTAGES = ['none', 'server_error', 'lost_response'] as const;
export type StripeOutage = (typeof STRIPE_OUTAGES)[number];

type FormFields = Record<string, string>;
type StripeRequest = FastifyRequest<{Params: {id: string}; Querystring: FormFields; Body: FormFields}>;
type Operation = (request: StripeRequest) => object;

interface StripeResponse {
    statusCode: number;
    body: object;
}

/** Returns the object or array that the SDK encodes as `fieldName[key]=value` fields. */
function readNestedField(fields: FormFields, fieldName: string): FormFields {
    return Object.fromEntries(
        Object.entries(fields)
            .filter(([name]) => name.startsWith(`${fieldName}[`))
            .map(([name, value]) => [name.slice(fieldName.length + 1, -1), value]),
    );
}

function readState(statePath?: string): AccountState {
    return statePath && existsSync(statePath)
        ? JSON.parse(readFileSync(statePath, 'utf8'))
        : {paymentIntents: {}, refunds: []};
}

/** Returns the real SDK, configured as in production but pointed at the fake that listens at `fakeUrl`. */
export function createFakeStripeClient(fakeUrl: string): Stripe {
    const {hostname, port} = new URL(fakeUrl);
    return new Stripe(FAKE_SECRET_KEY, {...STRIPE_CLIENT_OPTIONS, protocol: 'http', host: hostname, port});
}

/** Serves the part of Stripe's HTTP API that the server calls. Any number of server processes can share one. */
export class StripeFake {
    readonly webhooks = new WebhookSender();
    readonly account: StripeAccount;
    outage: StripeOutage = 'none';
    url = '';

    private readonly server = fastify({forceCloseConnections: true});
    private readonly responseByIdempotencyKey = new Map<string, StripeResponse>();

    /** With `statePath`, PaymentIntents and refunds survive a restart. */
    constructor(private readonly statePath?: string) {
        this.account = new StripeAccount(readState(statePath), (type, object) => {
            this.writeState();
            void this.webhooks.publishEvent(createEvent(type, object));
        });
    }

    async startServer(): Promise<void> {
        this.server.addContentTypeParser('application/x-www-form-urlencoded', {parseAs: 'string'}, (_, body, done) =>
            done(null, Object.fromEntries(new URLSearchParams(String(body)))),
        );
        this.registerRoutes();
        this.url = await this.server.listen({host: '127.0.0.1', port: 0});
    }

    async stopServer(): Promise<void> {
        this.webhooks.isHolding = true;
        await this.server.close();
    }

    private registerRoutes(): void {
        const {account} = this;
        this.addRoute('POST', '/v1/payment_intents', ({body}) =>
            account.createPaymentIntent({
                amount: Number(body.amount),
                currency: body.currency,
                payment_method_types: Object.values(readNestedField(body, 'allowed_payment_method_types')),
                metadata: readNestedField(body, 'metadata'),
            }),
        );
        this.addRoute('GET', '/v1/payment_intents/:id', ({params}) => account.getPaymentIntent(params.id));
        this.addRoute('POST', '/v1/payment_intents/:id/cancel', ({params}) => account.cancelPaymentIntent(params.id));
        this.addRoute('POST', '/v1/refunds', ({body}) =>
            account.createRefund({
                payment_intent: body.payment_intent,
                amount: Number(body.amount),
                metadata: readNestedField(body, 'metadata'),
            }),
        );
        this.addRoute('GET', '/v1/refunds', ({query}) => ({
            object: 'list',
            has_more: false,
            data: account.listRefunds(query.payment_intent),
        }));
    }

    private addRoute(method: 'GET' | 'POST', url: string, operation: Operation): void {
        const sendResponse = (request: StripeRequest, reply: FastifyReply): void => {
            const {statusCode, body} = this.runIdempotently(request, operation);
            if (this.outage === 'lost_response') {
                reply.hijack().raw.destroy();
            } else {
                reply.code(statusCode).header('stripe-should-retry', 'false').send(body);
            }
        };
        this.server.route({method, url, handler: sendResponse});
    }

    /** Like Stripe, replays the first response to an idempotency key even when it was an error. */
    private runIdempotently(request: StripeRequest, operation: Operation): StripeResponse {
        const key = request.headers['idempotency-key']?.toString();
        if (!key) {
            return this.runOperation(request, operation);
        }
        const response = this.responseByIdempotencyKey.get(key) ?? this.runOperation(request, operation);
        this.responseByIdempotencyKey.set(key, response);
        this.writeState();
        return response;
    }

    private runOperation(request: StripeRequest, operation: Operation): StripeResponse {
        if (this.outage === 'server_error') {
            return {statusCode: 500, body: {error: {type: 'api_error', message: 'Simulated outage'}}};
        }
        try {
            return {statusCode: 200, body: {...operation(request)}};
        } catch (error) {
            if (!(error instanceof InvalidRequestError)) {
                throw error;
            }
            const {statusCode, code, message} = error;
            return {statusCode, body: {error: {type: 'invalid_request_error', code, message}}};
        }
    }

    private writeState(): void {
        if (this.statePath) {
            writeFileSync(this.statePath, JSON.stringify(this.account.state));
        }
    }
}
