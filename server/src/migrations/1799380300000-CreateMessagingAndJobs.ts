import type {MigrationInterface, QueryRunner} from 'typeorm';
import {BINARY_COLLATION, TABLE_OPTIONS, UUID} from './sqlFragments';

export class CreateMessagingAndJobs1799380300000 implements MigrationInterface {
    readonly name = 'CreateMessagingAndJobs1799380300000';

    async up(queryRunner: QueryRunner): Promise<void> {
        await queryRunner.query(`CREATE TABLE contact_messages (
            id ${UUID} PRIMARY KEY,
            userId ${UUID} NOT NULL,
            idempotencyKey VARCHAR(100) ${BINARY_COLLATION},
            bookingId ${UUID},
            subject VARCHAR(150) NOT NULL,
            body TEXT NOT NULL,
            status VARCHAR(20) NOT NULL,
            createdAt DATETIME(3) NOT NULL,
            UNIQUE KEY contact_messages_idempotency (userId, idempotencyKey),
            KEY contact_messages_status (status, id),
            FOREIGN KEY (userId) REFERENCES users (id) ON DELETE CASCADE,
            FOREIGN KEY (bookingId) REFERENCES bookings (id)
        ) ${TABLE_OPTIONS}`);
        await queryRunner.query(`CREATE TABLE message_replies (
            id ${UUID} PRIMARY KEY,
            messageId ${UUID} NOT NULL,
            body TEXT NOT NULL,
            repliedBy VARCHAR(254) NOT NULL,
            createdAt DATETIME(3) NOT NULL,
            FOREIGN KEY (messageId) REFERENCES contact_messages (id) ON DELETE CASCADE
        ) ${TABLE_OPTIONS}`);
        await queryRunner.query(`CREATE TABLE outbox_emails (
            id ${UUID} PRIMARY KEY,
            userId ${UUID},
            recipient VARCHAR(254) ${BINARY_COLLATION} NOT NULL,
            subject TEXT NOT NULL,
            text MEDIUMTEXT NOT NULL,
            html MEDIUMTEXT NOT NULL,
            status VARCHAR(20) NOT NULL,
            attemptCount INT NOT NULL,
            nextAttemptAt DATETIME(3) NOT NULL,
            failureReason TEXT,
            createdAt DATETIME(3) NOT NULL,
            sentAt DATETIME(3),
            KEY outbox_emails_due (status, nextAttemptAt),
            KEY outbox_emails_sent (sentAt),
            FOREIGN KEY (userId) REFERENCES users (id) ON DELETE CASCADE
        ) ${TABLE_OPTIONS}`);
        await queryRunner.query(`CREATE TABLE shop_notices (
            shopId ${UUID} NOT NULL,
            date DATE NOT NULL,
            entries JSON NOT NULL,
            sentAt DATETIME(3) NOT NULL,
            PRIMARY KEY (shopId, date),
            KEY shop_notices_date (date),
            FOREIGN KEY (shopId) REFERENCES shops (id) ON DELETE CASCADE
        ) ${TABLE_OPTIONS}`);
        await queryRunner.query(`CREATE TABLE job_schedules (
            name VARCHAR(100) ${BINARY_COLLATION} PRIMARY KEY,
            nextRunAt DATETIME(3) NOT NULL
        ) ${TABLE_OPTIONS}`);
    }

    async down(queryRunner: QueryRunner): Promise<void> {
        await queryRunner.query('DROP TABLE job_schedules');
        await queryRunner.query('DROP TABLE shop_notices');
        await queryRunner.query('DROP TABLE outbox_emails');
        await queryRunner.query('DROP TABLE message_replies');
        await queryRunner.query('DROP TABLE contact_messages');
    }
}
