import type {Allergen, BookingStatus} from '@miette/domain';
import {EntitySchema} from 'typeorm';
import {allowNull, DATE, DATETIME, INTEGER, JSON_VALUE, PRIMARY_STRING, STRING} from './columns';

export interface BookingRecord {
    id: string;
    bookingReference: string;
    /** Null after the account is deleted. */
    userId: string | null;
    idempotencyKey: string | null;
    tourId: string;
    date: string;
    partySize: number;
    totalCents: number;
    /** Sum of the refunds that are pending or have succeeded. */
    refundedCents: number;
    /** The id of the PaymentIntent. */
    paymentRef: string | null;
    /** How many requests to create the PaymentIntent Stripe answered with an error. */
    paymentErrorCount: number;
    /** Never `expired`, which `getBookingStatus` derives from `closesAt`. */
    status: BookingStatus;
    acknowledgedAllergens: Allergen[];
    createdAt: Date;
    paidAt: Date | null;
    startedAt: Date | null;
    lastStopOpenedAt: Date | null;
    closesAt: Date;
}

export const BookingEntity = new EntitySchema<BookingRecord>({
    name: 'bookings',
    columns: {
        id: PRIMARY_STRING,
        bookingReference: STRING,
        userId: allowNull(STRING),
        idempotencyKey: allowNull(STRING),
        tourId: STRING,
        date: DATE,
        partySize: INTEGER,
        totalCents: INTEGER,
        refundedCents: INTEGER,
        paymentRef: allowNull(STRING),
        paymentErrorCount: INTEGER,
        status: STRING,
        acknowledgedAllergens: JSON_VALUE,
        createdAt: DATETIME,
        paidAt: allowNull(DATETIME),
        startedAt: allowNull(DATETIME),
        lastStopOpenedAt: allowNull(DATETIME),
        closesAt: DATETIME,
    },
});

/** A change of a booking's date. */
export interface BookingChangeRecord {
    id: string;
    bookingId: string;
    previousDate: string;
    newDate: string;
    /** The operator's e-mail address. */
    changedBy: string;
    createdAt: Date;
}

export const BookingChangeEntity = new EntitySchema<BookingChangeRecord>({
    name: 'booking_changes',
    columns: {
        id: PRIMARY_STRING,
        bookingId: STRING,
        previousDate: DATE,
        newDate: DATE,
        changedBy: STRING,
        createdAt: DATETIME,
    },
});
