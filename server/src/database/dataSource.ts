import {DataSource} from 'typeorm';
import * as entities from '../entities';
import {MIGRATIONS} from '../migrations';

export const CONNECT_TIMEOUT_MS = 3000;
/** Must exceed the number of jobs, each of which holds one connection for its lock while it runs. */
const POOL_SIZE = 12;

/** Returns the host, port and database name of `databaseUrl`, without its credentials. */
export function formatDatabaseAddress(databaseUrl: string): string {
    const {hostname, port, pathname} = new URL(databaseUrl);
    return `${hostname}:${port || 3306}${pathname}`;
}

export function createConnectionError(databaseUrl: string, cause: unknown): Error {
    return new Error(
        `Cannot connect to MySQL at ${formatDatabaseAddress(databaseUrl)} (${cause}). ` +
            'Start MySQL there, or set DATABASE_URL to mysql://user:password@host:port/database.',
    );
}

export async function connectDatabase(databaseUrl: string): Promise<DataSource> {
    const dataSource = new DataSource({
        type: 'mysql',
        url: databaseUrl,
        // TypeORM discards the URL's query string. mysql2 reads options such as `ssl` from it.
        extra: {uri: databaseUrl},
        charset: 'utf8mb4_unicode_ci',
        timezone: 'Z',
        // Without this, a DATE passes through `Date` and is read a day early west of UTC.
        dateStrings: ['DATE'],
        // Transactions lock rows explicitly. This level takes no gap locks and reads what the previous holder wrote.
        isolationLevel: 'READ COMMITTED',
        connectTimeout: CONNECT_TIMEOUT_MS,
        poolSize: POOL_SIZE,
        entities: Object.values(entities),
        migrations: MIGRATIONS,
        // MySQL commits each DDL statement.
        migrationsTransactionMode: 'none',
    });
    try {
        return await dataSource.initialize();
    } catch (error) {
        throw createConnectionError(databaseUrl, error);
    }
}
