import {idSchema} from '@miette/domain';
import type {Logger} from 'pino';
import type Stripe from 'stripe';
import {LessThanOrEqual, Not, type DataSource, type EntityManager} from 'typeorm';
import {v7 as createUuid} from 'uuid';
import {ApiError, requireRecord} from '../../ApiError';
import type {Clock} from '../../Clock';
import {BookingEntity, RefundEntity, TourEntity, type RefundRecord} from '../../entities';
import {claimAttempt} from '../../jobs/claimAttempt';
import {lockBooking, requirePayment} from '../bookings/bookingQueries';
import {createRefundEmail, type RefundKind} from '../email/bookingEmails';
import type {Outbox} from '../email/Outbox';
import {findRefusalReason, type StripeGateway} from './StripeGateway';

const BATCH_SIZE = 10;

export interface RefundRequest {
    bookingId: string;
    /** Null for all that has not been refunded yet. */
    amountCents: number | null;
    /** The operator's e-mail address, or null for the automatic refund of a late payment. */
    requestedBy: string | null;
    /** A second request for the booking with the same key returns the first refund. */
    idempotencyKey: string | null;
}

function getRefundKind(request: RefundRequest, isCancelled: boolean): RefundKind {
    if (request.requestedBy === null) {
        return 'late_payment';
    }
    return isCancelled ? 'cancellation' : 'partial';
}

/** Records refunds in the caller's transaction. A job submits them to Stripe, which can fail them days later. */
export class RefundService {
    constructor(
        private readonly dataSource: DataSource,
        private readonly clock: Clock,
        private readonly gateway: StripeGateway,
        private readonly outbox: Outbox,
        private readonly logger: Logger,
    ) {}

    /** Queues the refund and its e-mail in `manager`'s transaction. Refunding the whole balance cancels the booking. */
    async requestRefund(manager: EntityManager, request: RefundRequest): Promise<RefundRecord> {
        const {bookingId, idempotencyKey} = request;
        const booking = await lockBooking(manager, {id: bookingId});
        requirePayment(booking);
        const earlierRefund = idempotencyKey && (await manager.findOneBy(RefundEntity, {bookingId, idempotencyKey}));
        if (earlierRefund) {
            return earlierRefund;
        }
        const balanceCents = booking.totalCents - booking.refundedCents;
        const amountCents = request.amountCents ?? balanceCents;
        if (amountCents < 1 || amountCents > balanceCents) {
            throw new ApiError(
                'refund_exceeds_balance',
                `amountCents must be positive and at most the balance of ${balanceCents}, received ${amountCents}`,
            );
        }

        const now = this.clock.getNow();
        const refund: RefundRecord = {
            ...request,
            id: createUuid(),
            amountCents,
            status: 'pending',
            refundRef: null,
            failureReason: null,
            attemptCount: 0,
            nextAttemptAt: now,
            createdAt: now,
            needsReview: false,
        };
        const status = amountCents === balanceCents ? 'cancelled' : booking.status;
        await manager.insert(RefundEntity, refund);
        await manager.update(BookingEntity, bookingId, {status, refundedCents: booking.refundedCents + amountCents});

        const tour = await manager.findOneByOrFail(TourEntity, {id: booking.tourId});
        const kind = getRefundKind(request, status === 'cancelled');
        await this.outbox.enqueueCustomerEmail(manager, booking.userId, locale =>
            createRefundEmail(locale, {booking, tour}, {kind, amountCents}),
        );
        return refund;
    }

    /** Also polls the refunds that Stripe holds as pending, in case their webhook is lost. */
    async submitPendingRefunds(): Promise<void> {
        const refunds = await this.dataSource.manager.find(RefundEntity, {
            where: {status: 'pending', nextAttemptAt: LessThanOrEqual(this.clock.getNow())},
            order: {nextAttemptAt: 'ASC'},
            take: BATCH_SIZE,
        });
        await Promise.all(refunds.map(refund => this.submitRefund(refund)));
    }

    /** The status only moves from pending to succeeded to failed, so the order of webhooks does not matter. */
    async applyStripeRefund(stripeRefund: Stripe.Refund): Promise<void> {
        const refunds = this.dataSource.getRepository(RefundEntity);
        const {data: refundId} = idSchema.safeParse(stripeRefund.metadata?.refundId);
        const refund = refundId && (await refunds.findOneBy({id: refundId}));
        if (!refund) {
            return;
        }
        await refunds.update(refund.id, {refundRef: stripeRefund.id});
        if (stripeRefund.status === 'succeeded') {
            await refunds.update({id: refund.id, status: 'pending'}, {status: 'succeeded'});
        } else if (stripeRefund.status === 'failed' || stripeRefund.status === 'canceled') {
            await this.recordFailure(refund, stripeRefund.failure_reason ?? stripeRefund.status);
        }
    }

    private async submitRefund(refund: RefundRecord): Promise<void> {
        const {manager} = this.dataSource;
        if (!(await claimAttempt(manager, RefundEntity, refund, this.clock.getNow()))) {
            return;
        }
        try {
            const booking = await manager.findOneByOrFail(BookingEntity, {id: refund.bookingId});
            const paymentRef = requireRecord(booking.paymentRef, `PaymentIntent of booking ${booking.id}`);
            await this.applyStripeRefund(await this.gateway.findOrCreateRefund(paymentRef, refund));
        } catch (error) {
            this.logger.warn({err: error, refundId: refund.id}, 'refund submission failed');
            const refusalReason = findRefusalReason(error);
            if (refusalReason && refund.refundRef === null) {
                await this.recordFailure(refund, refusalReason);
            }
        }
    }

    /** Returns the amount to the booking's balance, so that it can be refunded again. A cancellation stays. */
    private async recordFailure(refund: RefundRecord, failureReason: string): Promise<void> {
        await this.dataSource.transaction(async manager => {
            await lockBooking(manager, {id: refund.bookingId});
            const {affected} = await manager.update(
                RefundEntity,
                {id: refund.id, status: Not('failed')},
                {status: 'failed', failureReason, needsReview: true},
            );
            if (affected === 1) {
                await manager.decrement(BookingEntity, {id: refund.bookingId}, 'refundedCents', refund.amountCents);
            }
        });
    }
}
