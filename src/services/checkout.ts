import type {Booking, BookingPayment, BookingRequest} from '@miette/domain';
import {v4 as createUuid} from 'uuid';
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

/** Returns a new key, or the id of the pending booking that an earlier visit to the form made for `request`. */
export function selectIdempotencyKey({bookingStore}: CheckoutServices, request: BookingRequest): string {
    return bookingStore.listBookings().find(booking => isPendingFor(booking, request))?.id ?? createUuid();
}

/** Returns the one booking of `idempotencyKey`, however often it is called. One that was cancelled unpaid is replaced. */
export async function openCheckout(
    {bookingStore, payments}: CheckoutServices,
    request: BookingRequest,
    idempotencyKey: string,
): Promise<BookingPayment> {
    const isBookingId = bookingStore.listBookings().some(({id}) => id === idempotencyKey);
    let payment = isBookingId
        ? await payments.resumePayment(idempotencyKey)
        : await payments.createBooking(request, idempotencyKey);
    while (payment.booking.status === 'cancelled' && payment.booking.paidAt === null) {
        // The cancelled booking's id is its replacement's idempotency key, so a retry finds the same replacement.
        payment = await payments.createBooking(request, payment.booking.id);
    }
    return payment;
}
