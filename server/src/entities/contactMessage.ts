import {EntitySchema} from 'typeorm';
import {allowNull, DATETIME, PRIMARY_STRING, STRING} from './columns';

export type ContactMessageStatus = 'open' | 'closed';

export interface ContactMessageRecord {
    id: string;
    userId: string;
    idempotencyKey: string | null;
    bookingId: string | null;
    subject: string;
    body: string;
    status: ContactMessageStatus;
    createdAt: Date;
}

export const ContactMessageEntity = new EntitySchema<ContactMessageRecord>({
    name: 'contact_messages',
    columns: {
        id: PRIMARY_STRING,
        userId: STRING,
        idempotencyKey: allowNull(STRING),
        bookingId: allowNull(STRING),
        subject: STRING,
        body: STRING,
        status: STRING,
        createdAt: DATETIME,
    },
});

export interface MessageReplyRecord {
    id: string;
    messageId: string;
    body: string;
    /** The operator's e-mail address. */
    repliedBy: string;
    createdAt: Date;
}

export const MessageReplyEntity = new EntitySchema<MessageReplyRecord>({
    name: 'message_replies',
    columns: {
        id: PRIMARY_STRING,
        messageId: STRING,
        body: STRING,
        repliedBy: STRING,
        createdAt: DATETIME,
    },
});
