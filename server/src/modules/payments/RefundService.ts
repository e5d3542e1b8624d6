import type {Logger} from 'pino';
import type Stripe from 'stripe';
import {LessThanOrEqual, Not, type DataSource, type EntityManager} from 'typeorm';
import {v7 as createUuid} from 'uuid';
import {ApiError, requireRecord} from '../../ApiError';
import type {Clock} from '../../Clock';
import {runTransaction} from '../../database/queries';
import {BookingEntity, RefundEntity, TourEntity, type BookingRecord, type RefundRecord} from '../../entities';
import {claimAttempt} from '../../jobs/claimAttempt';
import {lockBooking, requirePayment} from '../bookings/bookingQueries';
import {createRefundEmail, type RefundKind} from '../email/bookingEmails';
import type {Outbox} from '../email/Outbox';
import {findRefusalReason, isSameRefund, type StripeGateway} from './StripeGateway';

const BATCH_SIZE = 10;
/** The `requestedBy` of a refund that the server first learns of from Stripe, such as one made in its dashboard. */
const EXTERNAL_REQUESTER = 'Stripe';

export interface RefundRequest {
    bookingId: string;
    /** Null for all that has not been refunded yet. */
    amountCents: number | null;
    /** The operator's e-mail address, or null for the automatic refund of a late payment. */
    requestedBy: string | null;
    /** A second request for the booking with the same key returns the first refund. */
    idempotencyKey: string | null;
}

type NewRefund = Pick<RefundRecord, 'amountCents' | 'requestedBy' | 'idempotencyKey'>;

function getRefundKind(refund: RefundRecord, isCancelled: boolean): RefundKind {
    if (refund.requestedBy === null) {
        return 'late_payment';
    }
    return isCancelled ? 'cancellation' : 'partial';
}

function findFailureReason({status, failure_reason: failureReason}: Stripe.Refund): string | null {
    return status === 'failed' || status === 'canceled' ? (failureReason ?? status) : null;
}

/**
 * Adds `deltaCents` to the locked booking's `refundedCents`, and cancels the booking once its total is refunded. An
 * external refund can push the sum past the total, until the refund that Stripe will not pay is recorded as failed.
 */
async function updateRefundedCents(
    manager: EntityManager,
    booking: BookingRecord,
    deltaCents: number,
): Promise<BookingRecord> {
    const refundedCents = booking.refundedCents + deltaCents;
    const isFullyRefunded = refundedCents === booking.totalCents || deltaCents === booking.totalCents;
    const changes = {refundedCents, status: isFullyRefunded ? 'cancelled' : booking.status};
    await manager.update(BookingEntity, booking.id, changes);
    return {...booking, ...changes};
}

/** Returns the amount to the locked booking's balance, so that it can be refunded again. A cancellation stays. */
async function recordFailure(
    manager: EntityManager,
    booking: BookingRecord,
    refund: RefundRecord,
    failureReason: string,
): Promise<void> {
    const {affected} = await manager.update(
        RefundEntity,
        {id: refund.id, status: Not('failed')},
        {status: 'failed', failureReason, needsReview: true},
    );
    if (affected === 1) {
        await updateRefundedCents(manager, booking, -refund.amountCents);
    }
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
        const refund = this.createRefundRecord(bookingId, {...request, amountCents});
        await this.recordRefund(manager, booking, refund);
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
    async applyStripeRefund(bookingId: string, stripeRefund: Stripe.Refund): Promise<void> {
        await runTransaction(this.dataSource, async manager => {
            const booking = await lockBooking(manager, {id: bookingId});
            const refunds = await manager.findBy(RefundEntity, {bookingId});
            const refund = refunds.find(storedRefund => isSameRefund(storedRefund, stripeRefund));
            if (!refund) {
                await this.importRefund(manager, booking, stripeRefund);
                return;
            }
            await manager.update(RefundEntity, refund.id, {refundRef: stripeRefund.id});
            const failureReason = findFailureReason(stripeRefund);
            if (failureReason) {
                await recordFailure(manager, booking, refund, failureReason);
            } else if (stripeRefund.status === 'succeeded' && refund.status === 'pending') {
                await manager.update(RefundEntity, refund.id, {status: 'succeeded'});
            }
        });
    }

    private createRefundRecord(bookingId: string, fields: NewRefund): RefundRecord {
        const now = this.clock.getNow();
        return {
            ...fields,
            id: createUuid(),
            bookingId,
            status: 'pending',
            refundRef: null,
            failureReason: null,
            attemptCount: 0,
            nextAttemptAt: now,
            createdAt: now,
            needsReview: false,
        };
    }

    /** Stores `refund`, deducts it from the locked booking's balance and queues the customer's e-mail. */
    private async recordRefund(manager: EntityManager, booking: BookingRecord, refund: RefundRecord): Promise<void> {
        const {amountCents} = refund;
        await manager.insert(RefundEntity, refund);
        const {status} = await updateRefundedCents(manager, booking, amountCents);
        const tour = await manager.findOneByOrFail(TourEntity, {id: booking.tourId});
        const kind = getRefundKind(refund, status === 'cancelled');
        await this.outbox.enqueueCustomerEmail(manager, booking.userId, locale =>
            createRefundEmail(locale, {booking, tour}, {kind, amountCents}),
        );
    }

    /** A failed refund is stored too, so that an older event that arrives later cannot import it as valid. */
    private async importRefund(
        manager: EntityManager,
        booking: BookingRecord,
        stripeRefund: Stripe.Refund,
    ): Promise<void> {
        const fields = {amountCents: stripeRefund.amount, requestedBy: EXTERNAL_REQUESTER, idempotencyKey: null};
        const refund = {...this.createRefundRecord(booking.id, fields), refundRef: stripeRefund.id};
        const failureReason = findFailureReason(stripeRefund);
        if (failureReason) {
            await manager.insert(RefundEntity, {...refund, status: 'failed', failureReason, needsReview: true});
        } else {
            const status = stripeRefund.status === 'succeeded' ? 'succeeded' : 'pending';
            await this.recordRefund(manager, booking, {...refund, status});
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
            await this.applyStripeRefund(booking.id, await this.gateway.findOrCreateRefund(paymentRef, refund));
        } catch (error) {
            this.logger.warn({err: error, refundId: refund.id}, 'refund submission failed');
            const refusalReason = findRefusalReason(error);
            if (refusalReason && refund.refundRef === null) {
                await this.recordRefusal(refund, refusalReason);
            }
        }
    }

    private recordRefusal(refund: RefundRecord, refusalReason: string): Promise<void> {
        return runTransaction(this.dataSource, async manager => {
            const booking = await lockBooking(manager, {id: refund.bookingId});
            await recordFailure(manager, booking, refund, refusalReason);
        });
    }
}
