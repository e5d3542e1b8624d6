import {useInfiniteQuery} from '@tanstack/react-query';
import {useEffect, useState} from 'react';
import {useServices} from '../../hooks/useServices';
import {USER_QUERY} from '../../services/queryCache';

const QUERY_KEY = [USER_QUERY, 'bookingPages'];

interface BookingPages {
    /** True until the first page has arrived or failed. */
    isPending: boolean;
    hasNextPage: boolean;
    error: Error | null;
    fetchNextPage(): void;
    refreshPages(): Promise<void>;
    handleEndReached(): void;
}

/** Fetches pages of bookings into SQLite. `rowCount` is the length of the list that is read from there. */
export function useBookingPages(rowCount: number): BookingPages {
    const {bookings, queryClient, session} = useServices();
    const [rowCountAtEnd, setRowCountAtEnd] = useState<number | null>(null);
    const {error, fetchNextPage, hasNextPage, isFetching, isPending, data} = useInfiniteQuery({
        queryKey: QUERY_KEY,
        queryFn: ({pageParam}) => (pageParam === '' ? bookings.refreshBookings() : bookings.fetchPage(pageParam)),
        initialPageParam: '',
        getNextPageParam: nextCursor => nextCursor,
        // The services already refresh the first page on each return to the foreground.
        refetchOnWindowFocus: query => query.state.status === 'error',
    });

    // A page that SQLite already holds does not lengthen the list, so its end is not reached again.
    const needsNextPage = rowCountAtEnd === rowCount && hasNextPage && !isFetching && error === null;
    const pageCount = data?.pages.length;
    useEffect(() => {
        if (needsNextPage) {
            void fetchNextPage();
        }
    }, [fetchNextPage, needsNextPage, pageCount]);

    // Signing in again as the same user ends a 401.
    useEffect(
        () =>
            session.state.subscribe((current, previous) => {
                if (current.token !== null && current.token !== previous.token) {
                    void queryClient.resetQueries({queryKey: QUERY_KEY});
                }
            }),
        [queryClient, session],
    );

    return {
        isPending,
        hasNextPage,
        error,
        fetchNextPage,
        refreshPages() {
            setRowCountAtEnd(null);
            return queryClient.resetQueries({queryKey: QUERY_KEY});
        },
        handleEndReached: () => setRowCountAtEnd(rowCount),
    };
}
