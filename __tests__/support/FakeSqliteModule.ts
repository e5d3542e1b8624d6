import {Database} from 'sql.js-sqlite-3.8';

interface SqlRequest {
    sql: string;
    params: (string | number | null)[];
}

/**
 * The Android module of react-native-sqlite-storage, on SQLite 3.8.7. The oldest supported Android has SQLite 3.9, so
 * it accepts every statement that this does.
 */
export class FakeSqliteModule {
    isDiskFull = false;
    private readonly database = new Database();

    open(_options: object, onSuccess: () => void) {
        setImmediate(onSuccess);
    }

    close(_options: object, onSuccess: () => void) {
        this.discardUncommittedChanges();
        setImmediate(onSuccess);
    }

    backgroundExecuteSqlBatch({executes}: {executes: SqlRequest[]}, onSuccess: (results: object[]) => void) {
        const results = executes.map(request => {
            try {
                return {type: 'success', result: {rows: this.runStatement(request)}};
            } catch (error) {
                return {type: 'error', result: {message: String(error)}};
            }
        });
        setImmediate(onSuccess, results);
    }

    /** Has the effect of the end of the app's process. The savepoint lets ROLLBACK succeed outside a transaction. */
    discardUncommittedChanges() {
        this.database.exec('SAVEPOINT discard; ROLLBACK');
    }

    private runStatement({sql, params}: SqlRequest) {
        if (this.isDiskFull && sql.startsWith('INSERT')) {
            this.discardUncommittedChanges();
            throw new Error('database or disk is full (code 13)');
        }
        // Android binds every parameter of a SELECT as a string.
        const values = sql.startsWith('SELECT') ? params.map(value => String(value ?? '')) : params;
        const statement = this.database.prepare(sql, values);
        try {
            const rows = [];
            while (statement.step()) {
                rows.push(statement.getAsObject());
            }
            return rows;
        } finally {
            statement.free();
        }
    }
}
