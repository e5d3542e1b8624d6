import type {DataSource, DataSourceOptions} from 'typeorm';

export type DatabaseSchema = Pick<DataSourceOptions, 'entities' | 'migrations'>;

export interface SqliteDriver {
    /** Returns an uninitialised data source on the app's database file. */
    createDataSource(schema: DatabaseSchema): DataSource;
}
