import {setTimeout as waitForTimeout} from 'node:timers/promises';
import Stripe from 'stripe';
import {createStripeId} from './StripeAccount';

export const FAKE_WEBHOOK_SECRET = 'whsec_fake';

const RETRY_DELAY_MS = 1000;

export interface FakeEvent {
    id: string;
    object: 'event';
    type: Stripe.Event.Type;
    data: {object: object};
}

export function createEvent(type: Stripe.Event.Type, object: object): FakeEvent {
    return {id: createStripeId('evt'), object: 'event', type, data: {object: {...object}}};
}

/**
 * Sends signed events, and retries each until it is acknowledged. To drop, repeat or reorder events, set `isHolding`,
 * take them with `takeHeldEvents`, and pass any of them to `deliverEvent`.
 */
export class WebhookSender {
    /** Deliveries rotate through these URLs, as behind a load balancer. */
    endpointUrls: string[] = [];
    isHolding = false;

    private heldEvents: FakeEvent[] = [];
    private deliveryCount = 0;

    /** Resolves when the event is held or acknowledged. */
    async publishEvent(event: FakeEvent): Promise<void> {
        if (this.isHolding) {
            this.heldEvents.push(event);
            return;
        }
        const statusCode = await this.deliverEvent(event).catch(() => null);
        if (statusCode === null || statusCode >= 300) {
            await waitForTimeout(RETRY_DELAY_MS, undefined, {ref: false});
            await this.publishEvent(event);
        }
    }

    takeHeldEvents(): FakeEvent[] {
        return this.heldEvents.splice(0);
    }

    /** Makes one attempt and returns its HTTP status. The signature carries the real time, as the SDK requires. */
    async deliverEvent(event: FakeEvent, secret: string = FAKE_WEBHOOK_SECRET): Promise<number> {
        const payload = JSON.stringify(event, null, 2);
        const response = await fetch(this.endpointUrls[this.deliveryCount++ % this.endpointUrls.length], {
            method: 'POST',
            headers: {
                'content-type': 'application/json; charset=utf-8',
                'stripe-signature': Stripe.webhooks.generateTestHeaderString({payload, secret}),
            },
            body: payload,
        });
        await response.arrayBuffer();
        return response.status;
    }
}
