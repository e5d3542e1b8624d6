import type {Locale} from '@miette/domain';
import {EntitySchema} from 'typeorm';
import {allowNull, BINARY, BOOLEAN, DATETIME, INTEGER, PRIMARY_STRING, STRING} from './columns';

export type SessionKind = 'app' | 'operator';

export interface UserRecord {
    id: string;
    email: string;
    locale: Locale;
    reminderEnabled: boolean;
    createdAt: Date;
}

export const UserEntity = new EntitySchema<UserRecord>({
    name: 'users',
    columns: {
        id: PRIMARY_STRING,
        email: STRING,
        locale: STRING,
        reminderEnabled: BOOLEAN,
        createdAt: DATETIME,
    },
});

export interface SessionRecord {
    id: string;
    userId: string;
    kind: SessionKind;
    createdAt: Date;
    expiresAt: Date;
}

export const SessionEntity = new EntitySchema<SessionRecord>({
    name: 'sessions',
    columns: {
        id: PRIMARY_STRING,
        userId: STRING,
        kind: STRING,
        createdAt: DATETIME,
        expiresAt: DATETIME,
    },
});

export interface PasskeyRecord {
    id: string;
    userId: string;
    credentialId: Buffer;
    publicKey: Buffer;
    signatureCount: number;
    createdAt: Date;
    lastUsedAt: Date | null;
}

export const PasskeyEntity = new EntitySchema<PasskeyRecord>({
    name: 'passkeys',
    columns: {
        id: PRIMARY_STRING,
        userId: STRING,
        credentialId: BINARY,
        publicKey: BINARY,
        signatureCount: INTEGER,
        createdAt: DATETIME,
        lastUsedAt: allowNull(DATETIME),
    },
});

export interface PasskeyChallengeRecord {
    challenge: string;
    /** The user who registers a passkey, or null for a sign-in challenge. */
    userId: string | null;
    expiresAt: Date;
}

export const PasskeyChallengeEntity = new EntitySchema<PasskeyChallengeRecord>({
    name: 'passkey_challenges',
    columns: {
        challenge: PRIMARY_STRING,
        userId: allowNull(STRING),
        expiresAt: DATETIME,
    },
});
