import type {SqlJsStatic} from 'sql.js';
import {DataSource} from 'typeorm';
import type {DatabaseSchema, SqliteDriver} from '../../src/adapters/SqliteDriver';

/** SQLite compiled to WebAssembly. A new data source opens `databaseFile`, which holds the last commit. */
export class SqlJsDriver implements SqliteDriver {
    constructor(
        private readonly loadSqlJs: () => Promise<SqlJsStatic>,
        public databaseFile?: Uint8Array,
        private readonly onCommit?: (databaseFile: Uint8Array) => Promise<void>,
    ) {}

    createDataSource(schema: DatabaseSchema): DataSource {
        return new DataSource({
            ...schema,
            type: 'sqljs',
            driver: this.loadSqlJs,
            database: this.databaseFile?.slice(),
            autoSave: true,
            autoSaveCallback: async (databaseFile: Uint8Array) => {
                this.databaseFile = databaseFile;
                await this.onCommit?.(databaseFile);
            },
        });
    }
}
