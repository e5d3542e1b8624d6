import {DataSource} from 'typeorm';
import type {SqliteDriver} from '../SqliteDriver';

/** TypeORM loads react-native-sqlite-storage itself. On iOS, the `default` location is excluded from backups. */
export const sqliteDriver: SqliteDriver = {
    createDataSource: schema =>
        new DataSource({type: 'react-native', database: 'miette.sqlite', location: 'default', ...schema}),
};
