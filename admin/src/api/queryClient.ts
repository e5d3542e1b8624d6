import {QueryClient} from '@tanstack/react-query';

// With the default `networkMode`, a request made offline would wait with no message.
export const queryClient = new QueryClient({
    defaultOptions: {queries: {retry: false, networkMode: 'always'}, mutations: {networkMode: 'always'}},
});
