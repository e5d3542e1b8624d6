import {canAccessContent, type BookingPayment} from '@miette/domain';
import {skipToken, useMutation, useQuery} from '@tanstack/react-query';
import {useEffect, useEffectEvent, useState} from 'react';
import type {PaymentOutcome} from '../adapters/PaymentSheet';
import type {ScreenParams} from '../definitions/screens';
import type {LocalBooking} from '../entities/LocalBooking';
import {openCheckout} from '../services/checkout';
import {USER_QUERY} from '../services/queryCache';
import {hasErrorCode} from '../utils/AppError';
import {useBooking} from './useBooking';
import {refreshTour} from './useCatalogue';
import {useServices} from './useServices';

const POLL_INTERVAL_MS = 2000;

/**
 * `rejected`: the server refuses the booking as it is, so a retry cannot succeed.
 * `unavailable`: the request failed before the sheet opened.
 * `expired` and `refunded`: the booking is cancelled, without or with a payment.
 */
export type PaymentStatus =
    | 'preparing'
    | 'confirming'
    | 'paid'
    | 'rejected'
    | 'unavailable'
    | 'expired'
    | 'refunded'
    | Exclude<PaymentOutcome, 'succeeded'>;

export interface Payment {
    status: PaymentStatus;
    /** Null until the server has created the booking. */
    booking: LocalBooking | null;
    /** The failure of the last request. While `confirming`, polling continues after it. */
    error: unknown;
    attemptPayment(): void;
}

function isRejection(error: unknown): boolean {
    return hasErrorCode(
        error,
        'price_changed',
        'allergens_changed',
        'date_unavailable',
        'booking_not_payable',
        'not_found',
    );
}

/** Creates or resumes the booking, shows the payment sheet at once, and polls until the server confirms. */
export function usePayment(params: ScreenParams['Booking/Payment']): Payment {
    const services = useServices();
    const {adapters, bookings, payments, queryClient, signInPrompt} = services;
    const [bookingId, setBookingId] = useState('bookingId' in params ? params.bookingId : '');
    const booking = useBooking(bookingId);

    const preparePayment = (): Promise<BookingPayment> =>
        'request' in params && bookingId === ''
            ? openCheckout(services, params.request, params.idempotencyKey)
            : payments.resumePayment(bookingId);
    const preparation = useMutation({
        mutationFn: () => signInPrompt.runSignedIn(preparePayment),
        onSuccess: payment => setBookingId(payment.booking.id),
        onError: error => 'request' in params && isRejection(error) && refreshTour(queryClient, params.request.tourId),
    });
    const sheet = useMutation({mutationFn: (secret: string) => adapters.paymentSheet.presentPayment(secret)});

    // A refresh in the background can find the payment first. The screen is not replaced beneath an open sheet.
    const isConfirming = sheet.data === 'succeeded' || (!sheet.isPending && Boolean(booking?.paidAt));
    // Reading a pending booking makes the server check its payment.
    const confirmation = useQuery({
        queryKey: [USER_QUERY, 'payment', bookingId],
        queryFn:
            isConfirming && booking?.status !== 'cancelled'
                ? () => bookings.fetchBooking(bookingId).then(canAccessContent)
                : skipToken,
        // With data, the query keeps its last error during the next poll.
        initialData: false,
        refetchInterval: POLL_INTERVAL_MS,
        gcTime: 0,
    });

    const attemptPayment = (): void =>
        // This callback runs only for the latest call, and not after the screen has closed.
        preparation.mutate(undefined, {
            onSuccess: ({paymentClientSecret}) => paymentClientSecret !== null && sheet.mutate(paymentClientSecret),
        });
    const handleMount = useEffectEvent(attemptPayment);
    useEffect(() => handleMount(), []);

    function getStatus(): PaymentStatus {
        if (booking?.status === 'cancelled') {
            return booking.paidAt === null ? 'expired' : 'refunded';
        }
        if (isConfirming) {
            return confirmation.data ? 'paid' : 'confirming';
        }
        if (preparation.isError) {
            return isRejection(preparation.error) ? 'rejected' : 'unavailable';
        }
        return preparation.isPending || sheet.data === undefined || sheet.data === 'succeeded'
            ? 'preparing'
            : sheet.data;
    }

    return {status: getStatus(), booking, error: isConfirming ? confirmation.error : preparation.error, attemptPayment};
}
