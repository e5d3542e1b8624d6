import {z} from 'zod';
import type {Services} from '../../createServices';
import {NO_CONTENT, type ApiServer} from '../../http/ApiServer';

const headersSchema = z.object({'stripe-signature': z.string().default('')});

/** Needs its own scope, because it replaces the JSON parser: the signature covers the raw body. */
export function registerWebhookRoutes(scope: ApiServer, {payments, stripeGateway}: Services): void {
    scope.removeAllContentTypeParsers();
    scope.addContentTypeParser('application/json', {parseAs: 'string'}, (_request, body, done) => done(null, body));

    scope.post(
        '/webhooks/stripe',
        {
            schema: {
                summary: 'Receive a signed Stripe event',
                headers: headersSchema,
                body: z.string(),
                response: NO_CONTENT,
            },
        },
        async ({body, headers}, reply) => {
            const event = stripeGateway.verifyEvent(body, headers['stripe-signature']);
            switch (event.type) {
                case 'payment_intent.succeeded':
                case 'payment_intent.canceled':
                    await payments.applyPaymentIntent(event.data.object);
                    break;
                case 'refund.created':
                case 'refund.updated':
                case 'refund.failed':
                    await payments.applyRefundEvent(event.data.object);
                    break;
            }
            return reply.code(204).send();
        },
    );
}
