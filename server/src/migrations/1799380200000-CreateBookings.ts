import type {MigrationInterface, QueryRunner} from 'typeorm';
import {BINARY_COLLATION, TABLE_OPTIONS, UUID} from './sqlFragments';

export class CreateBookings1799380200000 implements MigrationInterface {
    readonly name = 'CreateBookings1799380200000';

    async up(queryRunner: QueryRunner): Promise<void> {
        await queryRunner.query(`CREATE TABLE bookings (
            id ${UUID} PRIMARY KEY,
            bookingReference VARCHAR(12) ${BINARY_COLLATION} NOT NULL,
            userId ${UUID},
            idempotencyKey VARCHAR(100) ${BINARY_COLLATION},
            tourId ${UUID} NOT NULL,
            date DATE NOT NULL,
            partySize INT NOT NULL,
            totalCents INT NOT NULL,
            refundedCents INT NOT NULL DEFAULT 0,
            paymentRef VARCHAR(255) ${BINARY_COLLATION},
            paymentErrorCount INT NOT NULL DEFAULT 0,
            status VARCHAR(20) NOT NULL,
            acknowledgedAllergens JSON NOT NULL,
            createdAt DATETIME(3) NOT NULL,
            paidAt DATETIME(3),
            startedAt DATETIME(3),
            lastStopOpenedAt DATETIME(3),
            closesAt DATETIME(3) NOT NULL,
            UNIQUE KEY bookings_reference (bookingReference),
            UNIQUE KEY bookings_idempotency (userId, idempotencyKey),
            UNIQUE KEY bookings_payment (paymentRef),
            KEY bookings_user (userId, closesAt, id),
            KEY bookings_tour (tourId, date),
            KEY bookings_reference_by_id (id, bookingReference),
            KEY bookings_date (date, id),
            KEY bookings_attendance (date, tourId, status, partySize),
            KEY bookings_status (status, createdAt),
            FOREIGN KEY (userId) REFERENCES users (id) ON DELETE SET NULL,
            FOREIGN KEY (tourId) REFERENCES tours (id)
        ) ${TABLE_OPTIONS}`);
        await queryRunner.query(`CREATE TABLE booking_changes (
            id ${UUID} PRIMARY KEY,
            bookingId ${UUID} NOT NULL,
            previousDate DATE NOT NULL,
            newDate DATE NOT NULL,
            changedBy VARCHAR(254) NOT NULL,
            createdAt DATETIME(3) NOT NULL,
            FOREIGN KEY (bookingId) REFERENCES bookings (id)
        ) ${TABLE_OPTIONS}`);
        await queryRunner.query(`CREATE TABLE refunds (
            id ${UUID} PRIMARY KEY,
            bookingId ${UUID} NOT NULL,
            idempotencyKey VARCHAR(100) ${BINARY_COLLATION},
            amountCents INT NOT NULL,
            status VARCHAR(20) NOT NULL,
            requestedBy VARCHAR(254),
            refundRef VARCHAR(255) ${BINARY_COLLATION},
            failureReason TEXT,
            attemptCount INT NOT NULL,
            nextAttemptAt DATETIME(3) NOT NULL,
            createdAt DATETIME(3) NOT NULL,
            needsReview BOOLEAN NOT NULL,
            KEY refunds_due (status, nextAttemptAt),
            KEY refunds_review (needsReview, id),
            UNIQUE KEY refunds_idempotency (bookingId, idempotencyKey),
            FOREIGN KEY (bookingId) REFERENCES bookings (id)
        ) ${TABLE_OPTIONS}`);
        await queryRunner.query(`CREATE TABLE stop_progress (
            bookingId ${UUID} NOT NULL,
            stopId ${UUID} NOT NULL,
            completedAt DATETIME(3) NOT NULL,
            redeemedAt DATETIME(3),
            method VARCHAR(10),
            quizScore INT,
            PRIMARY KEY (bookingId, stopId),
            FOREIGN KEY (bookingId) REFERENCES bookings (id),
            FOREIGN KEY (stopId) REFERENCES stops (id)
        ) ${TABLE_OPTIONS}`);
        await queryRunner.query(`CREATE TABLE redemptions (
            id ${UUID} PRIMARY KEY,
            bookingId ${UUID} NOT NULL,
            stopId ${UUID} NOT NULL,
            shopId ${UUID},
            portionCount INT NOT NULL,
            ratePerPortionCents INT NOT NULL,
            method VARCHAR(10) NOT NULL,
            redeemedAt DATETIME(3) NOT NULL,
            receivedAt DATETIME(3) NOT NULL,
            statementMonth CHAR(7) NOT NULL,
            anomalyReason VARCHAR(30),
            needsReview BOOLEAN NOT NULL,
            UNIQUE KEY redemptions_replay (bookingId, stopId, redeemedAt, method),
            KEY redemptions_statement (
                shopId, statementMonth, redeemedAt, id, bookingId, portionCount, ratePerPortionCents, anomalyReason
            ),
            KEY redemptions_review (needsReview, id),
            FOREIGN KEY (bookingId) REFERENCES bookings (id),
            FOREIGN KEY (stopId) REFERENCES stops (id),
            FOREIGN KEY (shopId) REFERENCES shops (id)
        ) ${TABLE_OPTIONS}`);
        await queryRunner.query(`CREATE TABLE reviews (
            id ${UUID} PRIMARY KEY,
            bookingId ${UUID} NOT NULL,
            tourId ${UUID} NOT NULL,
            userId ${UUID} NOT NULL,
            authorDisplay VARCHAR(40) NOT NULL,
            rating INT NOT NULL,
            text VARCHAR(1000) NOT NULL,
            tourDate DATE NOT NULL,
            status VARCHAR(20) NOT NULL,
            rejectionReason TEXT,
            moderatedBy VARCHAR(254),
            createdAt DATETIME(3) NOT NULL,
            publishedAt DATETIME(3),
            UNIQUE KEY reviews_booking (bookingId),
            KEY reviews_published (tourId, publishedAt, id),
            KEY reviews_status (status, id),
            FOREIGN KEY (bookingId) REFERENCES bookings (id),
            FOREIGN KEY (tourId) REFERENCES tours (id),
            FOREIGN KEY (userId) REFERENCES users (id) ON DELETE CASCADE
        ) ${TABLE_OPTIONS}`);
    }

    async down(queryRunner: QueryRunner): Promise<void> {
        await queryRunner.query('DROP TABLE reviews');
        await queryRunner.query('DROP TABLE redemptions');
        await queryRunner.query('DROP TABLE stop_progress');
        await queryRunner.query('DROP TABLE refunds');
        await queryRunner.query('DROP TABLE booking_changes');
        await queryRunner.query('DROP TABLE bookings');
    }
}
