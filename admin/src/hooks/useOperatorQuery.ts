import {createListSchema, MAX_ROWS_PER_PAGE} from '@miette/domain/operator';
import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import type {z} from 'zod';
import {requestJson} from '../api/apiClient';

export function useOperatorQuery<Result>(schema: z.ZodType<Result>, path: string): UseQueryResult<Result> {
    // `gcTime: 0` evicts the response on unmount, so an editor never opens on a cached copy.
    return useQuery({queryKey: ['operator', path], queryFn: () => requestJson(schema, 'GET', path), gcTime: 0});
}

/** For the short lists that fill a drop-down. */
export function useAllItems<Item>(itemSchema: z.ZodType<Item, Item>, resource: string): UseQueryResult<Item[]> {
    const schema = createListSchema(itemSchema).transform(page => page.items);
    return useOperatorQuery(schema, `/${resource}?perPage=${MAX_ROWS_PER_PAGE}`);
}
