import type {MigrationInterface, QueryRunner} from 'typeorm';
import {BINARY_COLLATION, TABLE_OPTIONS, UUID} from './sqlFragments';

export class CreateCatalogue1799380100000 implements MigrationInterface {
    readonly name = 'CreateCatalogue1799380100000';

    async up(queryRunner: QueryRunner): Promise<void> {
        await queryRunner.query(`CREATE TABLE media_files (
            id ${UUID} PRIMARY KEY,
            kind VARCHAR(20) NOT NULL,
            url VARCHAR(100) ${BINARY_COLLATION} NOT NULL,
            sizeBytes INT NOT NULL,
            sha256 CHAR(64) NOT NULL,
            credit VARCHAR(500),
            createdAt DATETIME(3) NOT NULL,
            UNIQUE KEY media_files_url (url)
        ) ${TABLE_OPTIONS}`);
        await queryRunner.query(`CREATE TABLE shops (
            id ${UUID} PRIMARY KEY,
            name VARCHAR(120) NOT NULL,
            email VARCHAR(254) ${BINARY_COLLATION} NOT NULL,
            ratePerPortionCents INT NOT NULL,
            revision INT NOT NULL DEFAULT 1,
            createdAt DATETIME(3) NOT NULL
        ) ${TABLE_OPTIONS}`);
        await queryRunner.query(`CREATE TABLE shop_closures (
            shopId ${UUID} NOT NULL,
            date DATE NOT NULL,
            PRIMARY KEY (shopId, date),
            FOREIGN KEY (shopId) REFERENCES shops (id) ON DELETE CASCADE
        ) ${TABLE_OPTIONS}`);
        await queryRunner.query(`CREATE TABLE tours (
            id ${UUID} PRIMARY KEY,
            status VARCHAR(20) NOT NULL,
            city VARCHAR(120) NOT NULL,
            neighbourhood VARCHAR(120) NOT NULL,
            title JSON NOT NULL,
            description JSON NOT NULL,
            durationMin INT NOT NULL,
            distanceM INT NOT NULL,
            stopCount INT NOT NULL,
            tastingCount INT NOT NULL,
            openTime CHAR(5) NOT NULL,
            closeTime CHAR(5) NOT NULL,
            timezone VARCHAR(64) NOT NULL,
            coverUrl VARCHAR(100) ${BINARY_COLLATION},
            galleryIds JSON NOT NULL,
            allergens JSON NOT NULL,
            priceTiers JSON NOT NULL,
            ratingSum INT NOT NULL,
            ratingCount INT NOT NULL,
            contentVersion INT NOT NULL,
            revision INT NOT NULL,
            createdAt DATETIME(3) NOT NULL,
            updatedAt DATETIME(3) NOT NULL
        ) ${TABLE_OPTIONS}`);
        await queryRunner.query(`CREATE TABLE route_paths (
            tourId ${UUID} PRIMARY KEY,
            polyline JSON NOT NULL,
            FOREIGN KEY (tourId) REFERENCES tours (id) ON DELETE CASCADE
        ) ${TABLE_OPTIONS}`);
        await queryRunner.query(`CREATE TABLE stops (
            id ${UUID} PRIMARY KEY,
            tourId ${UUID} NOT NULL,
            \`order\` INT NOT NULL,
            type VARCHAR(20) NOT NULL,
            teaserLabel JSON NOT NULL,
            name JSON NOT NULL,
            lat DOUBLE,
            lng DOUBLE,
            address VARCHAR(500) NOT NULL,
            description JSON NOT NULL,
            walkingDirections JSON NOT NULL,
            photoIds JSON NOT NULL,
            audioIds JSON NOT NULL,
            transcript JSON,
            weeklyHours JSON NOT NULL,
            shopId ${UUID},
            tastingText JSON,
            allergens TEXT,
            stickerId VARCHAR(64) ${BINARY_COLLATION},
            heritage JSON,
            quizQuestions JSON NOT NULL,
            firstContentVersion INT NOT NULL,
            lastContentVersion INT,
            archivedAt DATETIME(3),
            UNIQUE KEY stops_sticker (stickerId),
            FOREIGN KEY (tourId) REFERENCES tours (id) ON DELETE CASCADE,
            FOREIGN KEY (shopId) REFERENCES shops (id)
        ) ${TABLE_OPTIONS}`);
        await queryRunner.query(`CREATE TABLE availabilities (
            tourId ${UUID} NOT NULL,
            date DATE NOT NULL,
            bookable BOOLEAN NOT NULL,
            PRIMARY KEY (tourId, date),
            FOREIGN KEY (tourId) REFERENCES tours (id) ON DELETE CASCADE
        ) ${TABLE_OPTIONS}`);
        await queryRunner.query(`CREATE TABLE blog_posts (
            id ${UUID} PRIMARY KEY,
            locale VARCHAR(2) NOT NULL,
            title VARCHAR(200) NOT NULL,
            bodyMarkdown MEDIUMTEXT NOT NULL,
            coverId ${UUID},
            publishedAt DATETIME(3),
            revision INT NOT NULL DEFAULT 1,
            createdAt DATETIME(3) NOT NULL,
            KEY blog_posts_feed (locale, publishedAt, id),
            FOREIGN KEY (coverId) REFERENCES media_files (id)
        ) ${TABLE_OPTIONS}`);
    }

    async down(queryRunner: QueryRunner): Promise<void> {
        await queryRunner.query('DROP TABLE blog_posts');
        await queryRunner.query('DROP TABLE availabilities');
        await queryRunner.query('DROP TABLE stops');
        await queryRunner.query('DROP TABLE route_paths');
        await queryRunner.query('DROP TABLE tours');
        await queryRunner.query('DROP TABLE shop_closures');
        await queryRunner.query('DROP TABLE shops');
        await queryRunner.query('DROP TABLE media_files');
    }
}
