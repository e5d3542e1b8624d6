import type {MigrationInterface, QueryRunner} from 'typeorm';

// The SQL must run on SQLite 3.9, the system version on Android API 24.
export class CreateTables1799366400000 implements MigrationInterface {
    // TypeORM falls back to the class name, which a minifier may change.
    name = 'CreateTables1799366400000';

    async up(queryRunner: QueryRunner): Promise<void> {
        await queryRunner.query(`CREATE TABLE "bookings" (
            "bookingId" text PRIMARY KEY NOT NULL,
            "userId" text NOT NULL,
            "booking" text NOT NULL
        )`);
        await queryRunner.query(`CREATE TABLE "tour_contents" (
            "bookingId" text PRIMARY KEY NOT NULL,
            "userId" text NOT NULL,
            "content" text NOT NULL,
            "fileState" text NOT NULL
        )`);
        await queryRunner.query(`CREATE TABLE "booking_progress" (
            "bookingId" text PRIMARY KEY NOT NULL,
            "userId" text NOT NULL,
            "startedAt" text,
            "lastStopOpenedAt" text,
            "syncState" text NOT NULL
        )`);
        await queryRunner.query(`CREATE TABLE "stop_progress" (
            "bookingId" text NOT NULL,
            "stopId" text NOT NULL,
            "userId" text NOT NULL,
            "state" text NOT NULL,
            "completedAt" text NOT NULL,
            "redeemedAt" text,
            "method" text,
            "quizScore" integer,
            "syncState" text NOT NULL,
            PRIMARY KEY ("bookingId", "stopId")
        )`);
        await queryRunner.query(`CREATE TABLE "submissions" (
            "id" text PRIMARY KEY NOT NULL,
            "userId" text NOT NULL,
            "bookingId" text,
            "payload" text NOT NULL,
            "createdAt" text NOT NULL,
            "isRefused" boolean NOT NULL
        )`);
    }

    async down(queryRunner: QueryRunner): Promise<void> {
        for (const tableName of ['submissions', 'stop_progress', 'booking_progress', 'tour_contents', 'bookings']) {
            await queryRunner.query(`DROP TABLE "${tableName}"`);
        }
    }
}
