import {createAsyncStoragePersister} from '@tanstack/query-async-storage-persister';
import {QueryClient} from '@tanstack/react-query';
import type {PersistedClient, PersistQueryClientOptions} from '@tanstack/react-query-persist-client';
import type {Adapters} from '../adapters/Adapters';

/** A query whose key starts with this is stored on the phone and shown offline. It must hold only public data. */
export const PERSISTED_QUERY = 'persisted';

/** A query whose key starts with this is reset when the signed-in user changes. */
export const USER_QUERY = 'user';

export function createQueryClient(): QueryClient {
    return new QueryClient({
        defaultOptions: {
            // The default `networkMode` pauses offline; a screen needs the failure to show its offline state.
            queries: {networkMode: 'always', refetchOnReconnect: true, retry: false, gcTime: Infinity},
            mutations: {networkMode: 'always', gcTime: 0},
        },
    });
}

/** Drops each query's last error, which would come back as a plain object and show on a phone that is online again. */
function serializeCache(client: PersistedClient): string {
    const queries = client.clientState.queries.map(query => ({
        ...query,
        state: {...query.state, status: 'success', error: null, fetchFailureReason: null},
    }));
    return JSON.stringify({...client, clientState: {mutations: [], queries}});
}

export function createPersistOptions(
    queryClient: QueryClient,
    {config, keyValueStore}: Adapters,
): PersistQueryClientOptions {
    return {
        queryClient,
        persister: createAsyncStoragePersister({storage: keyValueStore, key: 'queryCache', serialize: serializeCache}),
        maxAge: Infinity,
        // Cached responses are not validated again, so a new version of the app fetches its own.
        buster: config.appVersion,
        dehydrateOptions: {
            // The default drops a query whose last refresh failed, which is every query of an offline phone.
            shouldDehydrateQuery: query => query.queryKey[0] === PERSISTED_QUERY && query.state.data !== undefined,
        },
    };
}
