import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {createDevApi, type DevApi, type DevApiOptions} from '../server/createDevApi';
import {createTestDatabaseUrl, dropDatabase} from '../server/database';
import {InMemoryInbox} from '../server/InMemoryInbox';

/** Monday 14 June 2027, 10:30 in Paris. */
export const DEFAULT_TEST_NOW = '2027-06-14T08:30:00.000Z';

export interface TemporaryApi extends DevApi {
    inbox: InMemoryInbox;
}

/** Creates a server on its own database and data directory, which `stopServer` removes. */
export async function createTemporaryApi(
    options: Omit<DevApiOptions, 'databaseUrl' | 'dataDirectory' | 'inbox'>,
): Promise<TemporaryApi> {
    const databaseUrl = createTestDatabaseUrl();
    const dataDirectory = await mkdtemp(join(tmpdir(), 'miette-test-'));
    const inbox = new InMemoryInbox();
    const api = await createDevApi({...options, databaseUrl, dataDirectory, inbox});
    return {
        ...api,
        inbox,
        stopServer: async () => {
            api.server.server.closeAllConnections();
            await api.stopServer();
            await dropDatabase(databaseUrl);
            await rm(dataDirectory, {recursive: true});
        },
    };
}
