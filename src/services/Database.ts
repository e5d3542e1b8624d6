import {Mutex} from 'async-mutex';
import type {DataSource, EntityManager} from 'typeorm';
import type {SqliteDriver} from '../adapters/SqliteDriver';
import {BookingProgressEntity} from '../entities/BookingProgress';
import {StoredBookingEntity} from '../entities/StoredBooking';
import {StoredContentEntity} from '../entities/StoredContent';
import {StoredStopProgressEntity} from '../entities/StoredStopProgress';
import {SubmissionEntity} from '../entities/Submission';
import {CreateTables1799366400000} from '../migrations/1799366400000-CreateTables';

/** The phone's SQLite database. It opens and migrates on first use. */
export class Database {
    private readonly mutex = new Mutex();
    private dataSource: DataSource | null = null;

    constructor(private readonly driver: SqliteDriver) {}

    /**
     * TypeORM shares one query runner on SQLite, so without the mutex a failing transaction would roll back a
     * concurrent one. `runQueries` must do no network or file I/O: a redemption may be waiting for the mutex.
     */
    runTransaction<Result>(runQueries: (manager: EntityManager) => Promise<Result>): Promise<Result> {
        return this.mutex.runExclusive(async () => {
            this.dataSource ??= await this.openDataSource();
            return this.dataSource.transaction(runQueries);
        });
    }

    private async openDataSource(): Promise<DataSource> {
        const dataSource = this.driver.createDataSource({
            entities: [
                BookingProgressEntity,
                StoredBookingEntity,
                StoredContentEntity,
                StoredStopProgressEntity,
                SubmissionEntity,
            ],
            migrations: [CreateTables1799366400000],
        });
        await dataSource.initialize();
        await dataSource.runMigrations();
        return dataSource;
    }
}
