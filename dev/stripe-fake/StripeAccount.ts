import {randomBytes} from 'node:crypto';
import type Stripe from 'stripe';

export type FakePaymentIntent = Pick<
    Stripe.PaymentIntent,
    | 'id'
    | 'object'
    | 'amount'
    | 'amount_received'
    | 'currency'
    | 'status'
    | 'client_secret'
    | 'metadata'
    | 'payment_method_types'
>;
export type FakeRefund = Pick<
    Stripe.Refund,
    'id' | 'object' | 'amount' | 'payment_intent' | 'status' | 'failure_reason' | 'metadata'
>;

/** `abandoned` leaves a 3-D Secure challenge unanswered. Passing the challenge is a later `succeeded`. */
export const PAYMENT_OUTCOMES = ['succeeded', 'declined', 'abandoned'] as const;
export type PaymentOutcome = (typeof PAYMENT_OUTCOMES)[number];
export type RefundOutcome = 'succeeded' | 'pending' | 'failed' | 'refused';

export interface AccountState {
    paymentIntents: Record<string, FakePaymentIntent>;
    refunds: FakeRefund[];
}

const MIN_AMOUNT_CENTS = 50;

const PAYMENT_RESULTS = {
    succeeded: {status: 'succeeded', eventType: 'payment_intent.succeeded'},
    declined: {status: 'requires_payment_method', eventType: 'payment_intent.payment_failed'},
    abandoned: {status: 'requires_action', eventType: 'payment_intent.requires_action'},
} as const;

export class InvalidRequestError extends Error {
    constructor(
        readonly code: string,
        message: string,
        readonly statusCode: number = 400,
    ) {
        super(message);
    }
}

export function createStripeId(prefix: string): string {
    return `${prefix}_${randomBytes(12).toString('hex')}`;
}

/** The state transitions of PaymentIntents and Refunds, as Stripe documents them. */
export class StripeAccount {
    /** What happens to each new refund. */
    refundOutcome: RefundOutcome = 'succeeded';

    constructor(
        readonly state: AccountState,
        private readonly emitEvent: (type: Stripe.Event.Type, object: object) => void,
    ) {}

    createPaymentIntent(
        params: Pick<FakePaymentIntent, 'amount' | 'currency' | 'metadata' | 'payment_method_types'>,
    ): FakePaymentIntent {
        if (params.amount < MIN_AMOUNT_CENTS) {
            throw new InvalidRequestError('amount_too_small', 'Amount must be at least €0.50 eur');
        }
        const id = createStripeId('pi');
        this.state.paymentIntents[id] = {
            ...params,
            id,
            object: 'payment_intent',
            amount_received: 0,
            status: 'requires_payment_method',
            client_secret: createStripeId(`${id}_secret`),
        };
        return this.state.paymentIntents[id];
    }

    getPaymentIntent(id: string): FakePaymentIntent {
        if (!Object.hasOwn(this.state.paymentIntents, id)) {
            throw new InvalidRequestError('resource_missing', `No such payment_intent: '${id}'`, 404);
        }
        return this.state.paymentIntents[id];
    }

    listPaymentIntents(): FakePaymentIntent[] {
        return Object.values(this.state.paymentIntents);
    }

    /** Does what the payment sheet does with a client secret. */
    attemptPayment(clientSecret: string, outcome: PaymentOutcome): FakePaymentIntent {
        const intent = this.getOpenPaymentIntent(clientSecret.split('_secret_')[0]);
        if (intent.client_secret !== clientSecret) {
            throw new InvalidRequestError('payment_intent_invalid_parameter', 'The client_secret does not match');
        }
        intent.status = PAYMENT_RESULTS[outcome].status;
        intent.amount_received = outcome === 'succeeded' ? intent.amount : 0;
        this.emitEvent(PAYMENT_RESULTS[outcome].eventType, intent);
        return intent;
    }

    cancelPaymentIntent(id: string): FakePaymentIntent {
        const intent = this.getOpenPaymentIntent(id);
        intent.status = 'canceled';
        this.emitEvent('payment_intent.canceled', intent);
        return intent;
    }

    createRefund(params: {payment_intent: string; amount: number; metadata: Stripe.Metadata}): FakeRefund {
        const intent = this.getPaymentIntent(params.payment_intent);
        if (this.refundOutcome === 'refused') {
            throw new InvalidRequestError('charge_disputed', 'The charge has been charged back');
        }
        const refundedCents = this.listRefunds(intent.id)
            .filter(refund => refund.status !== 'failed')
            .reduce((sum, refund) => sum + refund.amount, 0);
        if (params.amount > intent.amount_received - refundedCents) {
            throw new InvalidRequestError('amount_too_large', 'Refund amount is greater than the unrefunded amount');
        }
        const refund: FakeRefund = {...params, id: createStripeId('re'), object: 'refund', status: 'pending'};
        this.state.refunds.push(refund);
        this.emitEvent('refund.created', refund);
        if (this.refundOutcome !== 'pending') {
            this.settleRefund(refund, this.refundOutcome);
        }
        return refund;
    }

    listRefunds(paymentIntentId: string): FakeRefund[] {
        return this.state.refunds.filter(refund => refund.payment_intent === paymentIntentId);
    }

    /** A refund can fail after it has succeeded. */
    settleRefund(refund: FakeRefund, status: 'succeeded' | 'failed'): void {
        refund.status = status;
        refund.failure_reason = status === 'failed' ? 'expired_or_canceled_card' : undefined;
        this.emitEvent(status === 'failed' ? 'refund.failed' : 'refund.updated', refund);
    }

    private getOpenPaymentIntent(id: string): FakePaymentIntent {
        const intent = this.getPaymentIntent(id);
        if (intent.status === 'succeeded' || intent.status === 'canceled') {
            throw new InvalidRequestError(
                'payment_intent_unexpected_state',
                `PaymentIntent status is ${intent.status}`,
            );
        }
        return intent;
    }
}
