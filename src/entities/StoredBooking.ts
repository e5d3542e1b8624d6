import type {Booking} from '@miette/domain';
import {EntitySchema} from 'typeorm';

/** The server's latest copy of a booking. */
export interface StoredBooking {
    bookingId: string;
    userId: string;
    booking: Booking;
}

export const StoredBookingEntity = new EntitySchema<StoredBooking>({
    name: 'bookings',
    columns: {
        bookingId: {type: 'text', primary: true},
        userId: {type: 'text'},
        booking: {type: 'simple-json'},
    },
});
