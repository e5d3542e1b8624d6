import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import type {CleanupStack} from '../CleanupStack';
import {createDatabase, createTestDatabaseUrl, dropDatabase} from '../server/database';

export interface TemporaryStorage {
    databaseUrl: string;
    dataDirectory: string;
}

/** Creates an empty database and data directory for one dev server. */
export async function createTemporaryStorage(cleanups: CleanupStack): Promise<TemporaryStorage> {
    const databaseUrl = createTestDatabaseUrl();
    await createDatabase(databaseUrl);
    cleanups.addCleanup(() => dropDatabase(databaseUrl));
    const dataDirectory = await mkdtemp(join(tmpdir(), 'miette-'));
    cleanups.addCleanup(() => rm(dataDirectory, {recursive: true}));
    return {databaseUrl, dataDirectory};
}
