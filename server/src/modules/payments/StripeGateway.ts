import Stripe from 'stripe';
import {ApiError} from '../../ApiError';
import type {BookingRecord, RefundRecord} from '../../entities';

/** The SDK's default timeout is 80 seconds; all three attempts must fit in the app's 15 seconds. */
export const STRIPE_CLIENT_OPTIONS = {timeout: 4000, maxNetworkRetries: 2, telemetry: false};

const MAX_LIST_LENGTH = 100;

function rejectAsUnavailable(error: unknown): never {
    throw new ApiError('payment_unavailable', 'Stripe did not complete the request', {cause: error});
}

/** Whether Stripe answered with a 5xx, which it replays to every request with the same idempotency key. */
export function isStripeServerError(error: unknown): boolean {
    return (
        error instanceof ApiError &&
        error.cause instanceof Stripe.errors.StripeError &&
        (error.cause.statusCode ?? 0) >= 500
    );
}

/** Returns Stripe's reason for refusing a request that no retry can make succeed, or null for any other error. */
export function findRefusalReason(error: unknown): string | null {
    const cause = error instanceof ApiError ? error.cause : null;
    return cause instanceof Stripe.errors.StripeInvalidRequestError ? (cause.code ?? cause.message) : null;
}

/** The metadata identifies a submitted refund before its `refundRef` is stored. */
export function isSameRefund(refund: RefundRecord, stripeRefund: Stripe.Refund): boolean {
    return refund.refundRef === stripeRefund.id || refund.id === stripeRefund.metadata?.refundId;
}

/** Makes every call to Stripe. A failed call throws `payment_unavailable` with the SDK's error as its cause. */
export class StripeGateway {
    constructor(
        private readonly stripe: Stripe,
        private readonly webhookSecret: string,
    ) {}

    createPaymentIntent(booking: BookingRecord): Promise<Stripe.PaymentIntent> {
        return this.stripe.paymentIntents
            .create(
                {
                    amount: booking.totalCents,
                    currency: 'eur',
                    allowed_payment_method_types: ['card'],
                    description: `Miette ${booking.bookingReference}`,
                    metadata: {bookingId: booking.id},
                },
                {idempotencyKey: `booking-${booking.id}-${booking.paymentErrorCount}`},
            )
            .catch(rejectAsUnavailable);
    }

    /** Makes one attempt, because a booking read waits for it. */
    getPaymentIntent(paymentRef: string): Promise<Stripe.PaymentIntent> {
        return this.stripe.paymentIntents.retrieve(paymentRef, {}, {maxNetworkRetries: 0}).catch(rejectAsUnavailable);
    }

    /** Returns the intent as it is afterwards: Stripe refuses to cancel one that has succeeded or is processing. */
    cancelPaymentIntent(paymentRef: string): Promise<Stripe.PaymentIntent> {
        return this.stripe.paymentIntents
            .cancel(paymentRef, {cancellation_reason: 'abandoned'})
            .catch(error =>
                error.code === 'payment_intent_unexpected_state'
                    ? this.getPaymentIntent(paymentRef)
                    : rejectAsUnavailable(error),
            );
    }

    /** Lists the refunds first, because an idempotency key expires after a day and replays a 5xx until then. */
    async findOrCreateRefund(paymentRef: string, refund: RefundRecord): Promise<Stripe.Refund> {
        const {data: stripeRefunds} = await this.stripe.refunds
            .list({payment_intent: paymentRef, limit: MAX_LIST_LENGTH})
            .catch(rejectAsUnavailable);
        return (
            stripeRefunds.find(stripeRefund => isSameRefund(refund, stripeRefund)) ??
            this.stripe.refunds
                .create(
                    {payment_intent: paymentRef, amount: refund.amountCents, metadata: {refundId: refund.id}},
                    {idempotencyKey: `refund-${refund.id}-${refund.attemptCount}`},
                )
                .catch(rejectAsUnavailable)
        );
    }

    verifyEvent(rawBody: string, signature: string): Stripe.Event {
        try {
            return this.stripe.webhooks.constructEvent(rawBody, signature, this.webhookSecret);
        } catch {
            throw new ApiError('invalid_signature', 'Stripe-Signature header is expired or does not match the body');
        }
    }
}
