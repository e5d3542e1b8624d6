import type {BookingPayment, BookingRequest} from '@miette/domain';
import type {ApiClient} from './ApiClient';
import type {BookingStore} from './BookingStore';

export class PaymentService {
    constructor(
        private readonly api: ApiClient,
        private readonly bookingStore: BookingStore,
    ) {}

    /** Repeating the call with the same `idempotencyKey` returns the same booking and payment. */
    async createBooking(request: BookingRequest, idempotencyKey: string): Promise<BookingPayment> {
        const payment = await this.api.createBooking(request, idempotencyKey);
        await this.bookingStore.saveBooking(payment.booking);
        return payment;
    }

    async resumePayment(bookingId: string): Promise<BookingPayment> {
        const payment = await this.api.resumePayment(bookingId);
        await this.bookingStore.saveBooking(payment.booking);
        return payment;
    }
}
