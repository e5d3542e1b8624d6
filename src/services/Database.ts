import {Mutex} from 'async-mutex';
import type {DataSource, EntityManager} from 'typeorm';
import type {SqliteDriver} from '../adapters/SqliteDriver';
import {BookingProgressEntity} from '../entities/BookingProgress';
import {StoredBookingEntity} from '../entities/StoredBooking';
import {StoredContentEntity} from '../entities/StoredContent';
import {StoredStopProgressEntity} from '../entities/StoredStopProgress';
import {SubmissionEntity} from '../entities/Submission';
import {CreateTables1799366400000} from '../migrations/1799366400000-CreateTables';
import {AppError} from '../utils/AppError';

/** react-native-sqlite-storage passes no result code on Android. */
const SQLITE_FULL_MESSAGE = 'database or disk is full';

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
            try {
                this.dataSource ??= await this.openDataSource();
                return await this.dataSource.transaction(runQueries);
            } catch (error) {
                await this.closeIfRollbackFailed();
                throw String(error).includes(SQLITE_FULL_MESSAGE) ? new AppError('storage_full', String(error)) : error;
            }
        });
    }

    /**
     * On a full disk SQLite rolls back by itself, so TypeORM's ROLLBACK fails and it considers the transaction open.
     * It would then run later transactions as savepoints, and could acknowledge a redemption that is never committed.
     */
    private async closeIfRollbackFailed(): Promise<void> {
        const {dataSource} = this;
        if (dataSource?.createQueryRunner().isTransactionActive) {
            this.dataSource = null;
            await dataSource.destroy();
        }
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
