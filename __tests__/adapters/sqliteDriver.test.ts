import {NativeModules} from 'react-native';
import {sqliteDriver} from '../../src/adapters/native/sqliteDriver';

// Only the native module is replaced, so TypeORM's driver and the library's JavaScript both run.
const nativeModule = {
    open: jest.fn((_options, onSuccess) => setImmediate(onSuccess)),
    close: (_options, onSuccess) => setImmediate(onSuccess),
    backgroundExecuteSqlBatch: jest.fn(createBatchHandler('success', {})),
};
NativeModules.SQLite = nativeModule;

/** The library sends each statement in a batch that starts with `SELECT 1`. */
function createBatchHandler(type, result) {
    return (_batch, onSuccess) => setImmediate(onSuccess, [{type: 'success'}, {type, result}]);
}

let dataSource;

beforeEach(() => {
    // The library logs each open and close.
    jest.spyOn(console, 'log').mockImplementation();
    dataSource = sqliteDriver.createDataSource({entities: [], migrations: []});
});

afterEach(async () => {
    if (dataSource.isInitialized) {
        await dataSource.destroy();
    }
});

describe('sqliteDriver', () => {
    it('opens the database in the location that is excluded from backups', async () => {
        await dataSource.initialize();

        expect(nativeModule.open.mock.lastCall[0]).toMatchObject({name: 'miette.sqlite', dblocation: 'nosync'});
    });

    it('returns the rows of a query', async () => {
        await dataSource.initialize();
        nativeModule.backgroundExecuteSqlBatch.mockImplementationOnce(createBatchHandler('success', {rows: [{id: 7}]}));

        expect(await dataSource.query('SELECT 7 AS id')).toEqual([{id: 7}]);
    });

    it('rejects a statement that SQLite refuses', async () => {
        await dataSource.initialize();
        const failure = {message: 'database or disk is full'};
        nativeModule.backgroundExecuteSqlBatch.mockImplementationOnce(createBatchHandler('error', failure));

        await expect(dataSource.query('CREATE TABLE stop (id text)')).rejects.toMatchObject({driverError: failure});
    });

    it('rejects when the file cannot be opened', async () => {
        nativeModule.open.mockImplementationOnce((_options, _onSuccess, onError) => setImmediate(onError));

        await expect(dataSource.initialize()).rejects.toThrow('Could not open database');
    });
});
