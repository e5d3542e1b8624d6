import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import type {CleanupStack} from '../CleanupStack';
import type {DevServerOptions} from '../server';
import {createDatabase, createTestDatabaseUrl, dropDatabase} from '../server/database';
import {DEFAULT_TEST_NOW} from './createTemporaryApi';
import {seedWithImageCache} from './seedWithImageCache';

/** Creates an empty database and data directory, and returns the options of a dev server that shares nothing. */
export async function createTemporaryServerOptions(cleanups: CleanupStack): Promise<Required<DevServerOptions>> {
    const databaseUrl = createTestDatabaseUrl();
    await createDatabase(databaseUrl);
    cleanups.addCleanup(() => dropDatabase(databaseUrl));
    const dataDirectory = await mkdtemp(join(tmpdir(), 'miette-'));
    cleanups.addCleanup(() => rm(dataDirectory, {recursive: true}));
    return {
        databaseUrl,
        dataDirectory,
        host: '127.0.0.1',
        apiPort: 0,
        inboxPort: 0,
        now: DEFAULT_TEST_NOW,
        seed: seedWithImageCache,
    };
}
