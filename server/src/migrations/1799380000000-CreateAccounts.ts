import type {MigrationInterface, QueryRunner} from 'typeorm';
import {BINARY_COLLATION, TABLE_OPTIONS, UUID} from './sqlFragments';

export class CreateAccounts1799380000000 implements MigrationInterface {
    readonly name = 'CreateAccounts1799380000000';

    async up(queryRunner: QueryRunner): Promise<void> {
        await queryRunner.query(`CREATE TABLE users (
            id ${UUID} PRIMARY KEY,
            email VARCHAR(254) ${BINARY_COLLATION} NOT NULL,
            locale VARCHAR(2) NOT NULL,
            reminderEnabled BOOLEAN NOT NULL,
            createdAt DATETIME(3) NOT NULL,
            UNIQUE KEY users_email (email)
        ) ${TABLE_OPTIONS}`);
        await queryRunner.query(`CREATE TABLE sessions (
            id ${UUID} PRIMARY KEY,
            userId ${UUID} NOT NULL,
            kind VARCHAR(20) NOT NULL,
            createdAt DATETIME(3) NOT NULL,
            expiresAt DATETIME(3) NOT NULL,
            KEY sessions_expiry (expiresAt),
            FOREIGN KEY (userId) REFERENCES users (id) ON DELETE CASCADE
        ) ${TABLE_OPTIONS}`);
        await queryRunner.query(`CREATE TABLE sign_in_states (
            emailHash CHAR(64) ${BINARY_COLLATION} PRIMARY KEY,
            codes JSON NOT NULL,
            wrongAttemptCount INT NOT NULL,
            wrongAttemptTimesMs JSON NOT NULL,
            expiresAt DATETIME(3) NOT NULL,
            KEY sign_in_states_expiry (expiresAt)
        ) ${TABLE_OPTIONS}`);
        await queryRunner.query(`CREATE TABLE passkeys (
            id ${UUID} PRIMARY KEY,
            userId ${UUID} NOT NULL,
            credentialId VARBINARY(1050) NOT NULL,
            publicKey BLOB NOT NULL,
            signatureCount INT UNSIGNED NOT NULL,
            createdAt DATETIME(3) NOT NULL,
            lastUsedAt DATETIME(3),
            UNIQUE KEY passkeys_credential (credentialId),
            FOREIGN KEY (userId) REFERENCES users (id) ON DELETE CASCADE
        ) ${TABLE_OPTIONS}`);
        await queryRunner.query(`CREATE TABLE passkey_challenges (
            challenge VARCHAR(100) ${BINARY_COLLATION} PRIMARY KEY,
            userId ${UUID},
            expiresAt DATETIME(3) NOT NULL,
            KEY passkey_challenges_expiry (expiresAt),
            FOREIGN KEY (userId) REFERENCES users (id) ON DELETE CASCADE
        ) ${TABLE_OPTIONS}`);
    }

    async down(queryRunner: QueryRunner): Promise<void> {
        await queryRunner.query('DROP TABLE passkey_challenges');
        await queryRunner.query('DROP TABLE passkeys');
        await queryRunner.query('DROP TABLE sign_in_states');
        await queryRunner.query('DROP TABLE sessions');
        await queryRunner.query('DROP TABLE users');
    }
}
