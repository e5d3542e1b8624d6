import {EntitySchema} from 'typeorm';
import {allowNull, BOOLEAN, DATETIME, INTEGER, PRIMARY_STRING, STRING} from './columns';

export type RefundStatus = 'pending' | 'succeeded' | 'failed';

export interface RefundRecord {
    id: string;
    bookingId: string;
    idempotencyKey: string | null;
    amountCents: number;
    status: RefundStatus;
    /** The operator's e-mail address, `Stripe` for an external refund, or null for the refund of a late payment. */
    requestedBy: string | null;
    /** The id of Stripe's Refund, once Stripe has accepted the request. */
    refundRef: string | null;
    failureReason: string | null;
    attemptCount: number;
    nextAttemptAt: Date;
    createdAt: Date;
    /** Set when the refund fails, until an operator clears it. */
    needsReview: boolean;
}

export const RefundEntity = new EntitySchema<RefundRecord>({
    name: 'refunds',
    columns: {
        id: PRIMARY_STRING,
        bookingId: STRING,
        idempotencyKey: allowNull(STRING),
        amountCents: INTEGER,
        status: STRING,
        requestedBy: allowNull(STRING),
        refundRef: allowNull(STRING),
        failureReason: allowNull(STRING),
        attemptCount: INTEGER,
        nextAttemptAt: DATETIME,
        createdAt: DATETIME,
        needsReview: BOOLEAN,
    },
});
