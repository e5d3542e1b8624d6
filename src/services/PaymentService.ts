import {canAccessContent, type BookingPayment, type BookingRequest} from '@miette/domain';
import type {LocalBooking} from '../entities/LocalBooking';
import type {ApiClient} from './ApiClient';
import type {BackgroundTasks} from './BackgroundTasks';
import type {BookingService} from './BookingService';
import type {BookingStore} from './BookingStore';
import type {DownloadService} from './DownloadService';

export class PaymentService {
    constructor(
        private readonly api: ApiClient,
        private readonly backgroundTasks: BackgroundTasks,
        private readonly bookings: BookingService,
        private readonly bookingStore: BookingStore,
        private readonly downloads: DownloadService,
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

    /** Reads the booking, which makes the server check its payment, and starts the download once it is paid. */
    async checkPayment(bookingId: string): Promise<LocalBooking> {
        const booking = await this.bookings.fetchBooking(bookingId);
        if (canAccessContent(booking)) {
            this.backgroundTasks.trackTask(this.downloads.downloadTour(bookingId));
        }
        return booking;
    }
}
