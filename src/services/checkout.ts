import type {Booking, BookingPayment, BookingRequest} from '@miette/domain';
import type {Services} from './createServices';

type CheckoutServices = Pick<Services, 'bookingStore' | 'payments'>;

function isPendingFor(booking: Booking, request: BookingRequest): boolean {
    return (
        booking.status === 'pending_payment' &&
        booking.tourId === request.tourId &&
        booking.date === request.date &&
        booking.partySize === request.partySize &&
        booking.totalCents === request.expectedTotalCents &&
        booking.acknowledgedAllergens.join() === request.acknowledgedAllergens.join()
    );
}

/**
 * Returns the one booking for `request`, however often it is called. A pending booking from an earlier visit to the
 * form is resumed, and one that was cancelled unpaid is replaced.
 */
export async function openCheckout(
    services: CheckoutServices,
    request: BookingRequest,
    idempotencyKey: string,
): Promise<BookingPayment> {
    const {bookingStore, payments} = services;
    await bookingStore.loadBookings();
    const pendingBooking = bookingStore.listBookings().find(booking => isPendingFor(booking, request));
    let payment = pendingBooking
        ? await payments.resumePayment(pendingBooking.id)
        : await payments.createBooking(request, idempotencyKey);
    while (payment.booking.status === 'cancelled' && payment.booking.paidAt === null) {
        // The cancelled booking's id is its replacement's idempotency key, so a retry finds the same replacement.
        payment = await payments.createBooking(request, payment.booking.id);
    }
    return payment;
}
