import type {BookingStatus} from '../schemas/booking';
import type {Tour} from '../schemas/tour';
import {getEpochMs, getInstant, type Instant} from './time';

export const PAYMENT_TIMEOUT_MIN = 30;

/** The fields that the API's `Booking` and the server's entity have in common. */
export interface BookingState {
    status: BookingStatus;
    date: string;
    paidAt: Instant | null;
    closesAt: Instant;
}

export type TourHours = Pick<Tour, 'openTime' | 'closeTime' | 'timezone'>;

export function calculateOpensAt(tour: TourHours, date: string): Date {
    return getInstant(date, tour.openTime, tour.timezone);
}

export function calculateClosesAt(tour: TourHours, date: string): Date {
    return getInstant(date, tour.closeTime, tour.timezone);
}

export function isBookingClosed(booking: Pick<BookingState, 'closesAt'>, now: Instant): boolean {
    return getEpochMs(now) >= getEpochMs(booking.closesAt);
}

/** Derives `expired` from `now`, so that it needs neither a job nor the network. */
export function getBookingStatus(booking: Pick<BookingState, 'status' | 'closesAt'>, now: Date): BookingStatus {
    const canExpire = booking.status === 'confirmed' || booking.status === 'started';
    return canExpire && isBookingClosed(booking, now) ? 'expired' : booking.status;
}

/** The condition for revealing a tour's stops, route and media. */
export function canAccessContent(booking: Pick<BookingState, 'status' | 'paidAt'>): boolean {
    return booking.paidAt !== null && booking.status !== 'cancelled';
}

export function isWithinTourWindow(booking: BookingState, tour: TourHours, instant: Instant): boolean {
    return getEpochMs(instant) >= calculateOpensAt(tour, booking.date).getTime() && !isBookingClosed(booking, instant);
}

export function canStartBooking(booking: BookingState, tour: TourHours, now: Date): boolean {
    return booking.status === 'confirmed' && isWithinTourWindow(booking, tour, now);
}

export function canEditProgress(booking: BookingState, now: Date): boolean {
    return getBookingStatus(booking, now) === 'started';
}

export function canReviewBooking(booking: BookingState & {lastStopOpenedAt: Instant | null}): boolean {
    return canAccessContent(booking) && (booking.status === 'completed' || booking.lastStopOpenedAt !== null);
}

export type BookingSection = 'current' | 'upcoming' | 'past';

/** Returns the section of My Tours, or null for a booking that is hidden. */
export function getBookingSection(booking: BookingState, now: Date): BookingSection | null {
    switch (getBookingStatus(booking, now)) {
        case 'pending_payment':
        case 'confirmed':
            return 'upcoming';
        case 'started':
            return 'current';
        case 'completed':
            return isBookingClosed(booking, now) ? 'past' : 'current';
        case 'expired':
            return 'past';
        case 'cancelled':
            return booking.paidAt === null ? null : 'past';
    }
}
