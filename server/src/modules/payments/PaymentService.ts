import {isBookingClosed, MS_PER_MINUTE, PAYMENT_TIMEOUT_MIN} from '@miette/domain';
import type {Logger} from 'pino';
import type Stripe from 'stripe';
import {IsNull, LessThanOrEqual, type DataSource, type EntityManager} from 'typeorm';
import type {Clock} from '../../Clock';
import {runTransaction} from '../../database/queries';
import {BookingEntity, TourEntity, type BookingRecord} from '../../entities';
import {lockBooking} from '../bookings/bookingQueries';
import {createConfirmationEmail} from '../email/bookingEmails';
import type {Outbox} from '../email/Outbox';
import {listActiveStops} from '../tours/stopQueries';
import type {RefundService} from './RefundService';
import {isStripeServerError, type StripeGateway} from './StripeGateway';

const BATCH_SIZE = 25;

export interface PreparedPayment {
    booking: BookingRecord;
    /** Null when the booking is no longer `pending_payment`. */
    paymentClientSecret: string | null;
}

function isPaidInFull(intent: Stripe.PaymentIntent, {totalCents}: BookingRecord): boolean {
    return intent.amount === totalCents && intent.amount_received === totalCents && intent.currency === 'eur';
}

/** Keeps each booking consistent with its one PaymentIntent. It holds no booking's lock during a call to Stripe. */
export class PaymentService {
    constructor(
        private readonly dataSource: DataSource,
        private readonly clock: Clock,
        private readonly gateway: StripeGateway,
        private readonly refunds: RefundService,
        private readonly outbox: Outbox,
        private readonly logger: Logger,
    ) {}

    /** Creates the PaymentIntent on the first call, and returns the same client secret on every later one. */
    async preparePayment(booking: BookingRecord): Promise<PreparedPayment> {
        if (booking.status !== 'pending_payment') {
            return {booking, paymentClientSecret: null};
        }
        if (booking.paymentRef === null && !this.isOverdue(booking)) {
            return this.attachPaymentIntent(booking);
        }
        const intent = await this.synchronizePayment(booking);
        const currentBooking = await this.reloadBooking(booking);
        const isPayable = intent !== null && currentBooking.status === 'pending_payment';
        return {booking: currentBooking, paymentClientSecret: isPayable ? intent.client_secret : null};
    }

    /** Returns `booking` with the outcome of a payment whose webhook has not arrived. Stripe being down is no error. */
    async refreshBooking(booking: BookingRecord): Promise<BookingRecord> {
        if (booking.status !== 'pending_payment') {
            return booking;
        }
        try {
            await this.synchronizePayment(booking);
        } catch (error) {
            this.logger.warn({err: error, bookingId: booking.id}, 'payment check failed');
        }
        return this.reloadBooking(booking);
    }

    async cancelUnpaidBookings(): Promise<void> {
        const bookings = await this.dataSource.manager.find(BookingEntity, {
            where: {status: 'pending_payment', createdAt: LessThanOrEqual(this.getOverdueCutoff())},
            // Newest first, so that intents that Stripe keeps refusing to cancel cannot fill every batch.
            order: {createdAt: 'DESC'},
            take: BATCH_SIZE,
        });
        await Promise.all(bookings.map(booking => this.refreshBooking(booking)));
    }

    /** Acts only on the two final statuses, so that repeated and reordered webhooks have no further effect. */
    async applyPaymentIntent(intent: Stripe.PaymentIntent): Promise<void> {
        if (intent.status !== 'succeeded' && intent.status !== 'canceled') {
            return;
        }
        const booking = await this.dataSource.manager.findOneBy(BookingEntity, {paymentRef: intent.id});
        if (!booking) {
            return;
        }
        if (intent.status === 'canceled') {
            await this.cancelPendingBooking(booking);
        } else if (isPaidInFull(intent, booking)) {
            await runTransaction(this.dataSource, manager => this.recordPayment(manager, booking.id));
        } else {
            const {amount_received: receivedCents, currency} = intent;
            this.logger.error({bookingId: booking.id, receivedCents, currency}, 'payment does not match totalCents');
        }
    }

    /** Records the payment first when the event of its refund arrives before its own. */
    async applyRefundEvent(stripeRefund: Stripe.Refund): Promise<void> {
        const paymentRef = stripeRefund.payment_intent;
        const booking =
            typeof paymentRef === 'string' && (await this.dataSource.manager.findOneBy(BookingEntity, {paymentRef}));
        if (!booking) {
            return;
        }
        if (booking.paidAt === null) {
            await this.synchronizePayment(booking);
        }
        await this.refunds.applyStripeRefund(booking.id, stripeRefund);
    }

    /** Only the secret of the stored intent is ever returned, so an intent that loses a race cannot be paid. */
    private async attachPaymentIntent(booking: BookingRecord): Promise<PreparedPayment> {
        const bookings = this.dataSource.getRepository(BookingEntity);
        const intent = await this.gateway.createPaymentIntent(booking).catch(async error => {
            if (isStripeServerError(error)) {
                await bookings.increment({id: booking.id}, 'paymentErrorCount', 1);
            }
            throw error;
        });
        const {affected} = await bookings.update(
            {id: booking.id, status: 'pending_payment', paymentRef: IsNull()},
            {paymentRef: intent.id},
        );
        if (affected === 0) {
            return this.preparePayment(await this.reloadBooking(booking));
        }
        return {booking: {...booking, paymentRef: intent.id}, paymentClientSecret: intent.client_secret};
    }

    /** Applies the state of a pending booking's PaymentIntent and the payment timeout, and returns the intent. */
    private async synchronizePayment(booking: BookingRecord): Promise<Stripe.PaymentIntent | null> {
        if (booking.paymentRef === null) {
            if (this.isOverdue(booking)) {
                await this.cancelPendingBooking(booking);
            }
            return null;
        }
        // Cancel the PaymentIntent before the booking: a declined intent stays payable.
        const intent = this.isOverdue(booking)
            ? await this.gateway.cancelPaymentIntent(booking.paymentRef)
            : await this.gateway.getPaymentIntent(booking.paymentRef);
        await this.applyPaymentIntent(intent);
        return intent;
    }

    private async recordPayment(manager: EntityManager, bookingId: string): Promise<void> {
        const booking = await lockBooking(manager, {id: bookingId});
        if (booking.paidAt !== null) {
            return;
        }
        const now = this.clock.getNow();
        if (booking.status === 'cancelled' || booking.userId === null || isBookingClosed(booking, now)) {
            await manager.update(BookingEntity, bookingId, {paidAt: now});
            await this.refunds.requestRefund(manager, {
                bookingId,
                amountCents: null,
                requestedBy: null,
                idempotencyKey: null,
            });
            return;
        }
        await manager.update(BookingEntity, bookingId, {paidAt: now, status: 'confirmed'});
        const tour = await manager.findOneByOrFail(TourEntity, {id: booking.tourId});
        const [firstStop] = await listActiveStops(manager, tour.id);
        await this.outbox.enqueueCustomerEmail(manager, booking.userId, locale =>
            createConfirmationEmail(locale, {booking, tour}, firstStop),
        );
    }

    private async cancelPendingBooking({id, paymentRef}: BookingRecord): Promise<void> {
        await this.dataSource.manager.update(
            BookingEntity,
            {id, status: 'pending_payment', paymentRef: paymentRef ?? IsNull()},
            {status: 'cancelled'},
        );
    }

    private reloadBooking({id}: BookingRecord): Promise<BookingRecord> {
        return this.dataSource.manager.findOneByOrFail(BookingEntity, {id});
    }

    private isOverdue(booking: BookingRecord): boolean {
        return booking.createdAt <= this.getOverdueCutoff();
    }

    private getOverdueCutoff(): Date {
        return new Date(this.clock.getNow().getTime() - PAYMENT_TIMEOUT_MIN * MS_PER_MINUTE);
    }
}
