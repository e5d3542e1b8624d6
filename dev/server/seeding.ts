import {existsSync} from 'node:fs';
import {basename, join} from 'node:path';
import type {Services} from '../../server/src/createServices';
import {formatDatabaseAddress} from '../../server/src/database/dataSource';
import {MediaFileEntity, TourEntity} from '../../server/src/entities';

/** Exists from the start of a seed to its end, so that an interrupted seed is not taken for a developer's data. */
const SEED_MARKER_TABLE = 'dev_seed_in_progress';

export type Seeder = (services: Services) => Promise<unknown>;

async function verifyMediaDirectory({dataSource, config}: Services): Promise<void> {
    const [file] = await dataSource.manager.find(MediaFileEntity, {take: 1});
    if (file && !existsSync(join(config.MEDIA_DIR, basename(file.url)))) {
        throw new Error(
            `The database at ${formatDatabaseAddress(config.DATABASE_URL)} lists files that ${config.MEDIA_DIR} lacks. ` +
                'Run with DEV_RESET=1 to erase and seed it again, or set DATABASE_URL to another database.',
        );
    }
}

/** Seeds a database without tours. With `shouldReset`, erases the database first. */
export async function seedIfEmpty(services: Services, seed: Seeder, shouldReset: boolean): Promise<void> {
    const {dataSource} = services;
    const markerTables: unknown[] = await dataSource.query('SHOW TABLES LIKE ?', [SEED_MARKER_TABLE]);
    if (shouldReset || markerTables.length > 0) {
        await dataSource.dropDatabase();
        await dataSource.runMigrations();
    }
    if (await dataSource.manager.exists(TourEntity)) {
        await verifyMediaDirectory(services);
        return;
    }
    await dataSource.query(`CREATE TABLE ${SEED_MARKER_TABLE} (id INT PRIMARY KEY)`);
    await seed(services);
    await dataSource.query(`DROP TABLE ${SEED_MARKER_TABLE}`);
}
