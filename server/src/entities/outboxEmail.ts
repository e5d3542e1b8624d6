import {EntitySchema} from 'typeorm';
import {allowNull, DATETIME, INTEGER, PRIMARY_STRING, STRING} from './columns';

export type OutboxEmailStatus = 'pending' | 'sent' | 'failed';

export interface OutboxEmailRecord {
    id: string;
    /** The customer with whose account the row is deleted, or null for an e-mail to a shop. */
    userId: string | null;
    recipient: string;
    subject: string;
    text: string;
    html: string;
    status: OutboxEmailStatus;
    attemptCount: number;
    nextAttemptAt: Date;
    failureReason: string | null;
    createdAt: Date;
    sentAt: Date | null;
}

export const OutboxEmailEntity = new EntitySchema<OutboxEmailRecord>({
    name: 'outbox_emails',
    columns: {
        id: PRIMARY_STRING,
        userId: allowNull(STRING),
        recipient: STRING,
        subject: STRING,
        text: STRING,
        html: STRING,
        status: STRING,
        attemptCount: INTEGER,
        nextAttemptAt: DATETIME,
        failureReason: allowNull(STRING),
        createdAt: DATETIME,
        sentAt: allowNull(DATETIME),
    },
});
