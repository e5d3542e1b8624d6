import type {Availability, BlogPost, BlogPostSummary, Page, PublicReview, Tour, TourDetail} from '@miette/domain';
import {
    useInfiniteQuery,
    useQuery,
    type InfiniteData,
    type QueryClient,
    type UseInfiniteQueryResult,
    type UseQueryResult,
} from '@tanstack/react-query';
import {PERSISTED_QUERY} from '../services/queryCache';
import {useLocale} from './useLocale';
import {useServices} from './useServices';

const LATEST_REVIEW_COUNT = 3;

type PagedQuery<Item> = UseInfiniteQueryResult<InfiniteData<Page<Item>>>;

const getTourKey = (tourId: string): string[] => [PERSISTED_QUERY, 'tour', tourId];
const getAvailabilityKey = (tourId: string): string[] => ['availability', tourId];

function usePagedQuery<Item>(
    options: {queryKey: string[]; gcTime?: number},
    fetchPage: (cursor: string | null) => Promise<Page<Item>>,
): PagedQuery<Item> {
    return useInfiniteQuery({
        ...options,
        queryFn: ({pageParam}) => fetchPage(pageParam),
        initialPageParam: null as string | null,
        getNextPageParam: page => page.nextCursor,
    });
}

export function useTours(): UseQueryResult<Tour[]> {
    const {api} = useServices();
    return useQuery({queryKey: [PERSISTED_QUERY, 'tours'], queryFn: () => api.listTours()});
}

/** Reads the tour from Explore's cached list, without a request. */
export function useListedTour(tourId: string): Tour | undefined {
    const tours = useServices().queryClient.getQueryData<Tour[]>([PERSISTED_QUERY, 'tours']);
    return tours?.find(({id}) => id === tourId);
}

export function useTourDetail(tourId: string): UseQueryResult<TourDetail> {
    const {api} = useServices();
    return useQuery({queryKey: getTourKey(tourId), queryFn: () => api.getTour(tourId)});
}

export function useAvailability(tourId: string): UseQueryResult<Availability[]> {
    const {api} = useServices();
    return useQuery({queryKey: getAvailabilityKey(tourId), queryFn: () => api.listAvailability(tourId), gcTime: 0});
}

/** Fetches the tour's price, allergens and dates again for the screens that show them. */
export async function refreshTour(queryClient: QueryClient, tourId: string): Promise<void> {
    const queryKeys = [getTourKey(tourId), getAvailabilityKey(tourId)];
    await Promise.all(queryKeys.map(queryKey => queryClient.invalidateQueries({queryKey})));
}

export function useLatestReviews(tourId: string): UseQueryResult<PublicReview[]> {
    const {api} = useServices();
    return useQuery({
        queryKey: [PERSISTED_QUERY, 'latestReviews', tourId],
        queryFn: async () => (await api.listReviews(tourId, null)).items.slice(0, LATEST_REVIEW_COUNT),
    });
}

/** Not cached: a tour can have thousands of reviews, and a cached query fetches all its pages again. */
export function useReviews(tourId: string): PagedQuery<PublicReview> {
    const {api} = useServices();
    return usePagedQuery({queryKey: ['reviews', tourId], gcTime: 0}, cursor => api.listReviews(tourId, cursor));
}

export function usePosts(): PagedQuery<BlogPostSummary> {
    const {api} = useServices();
    const locale = useLocale();
    return usePagedQuery({queryKey: [PERSISTED_QUERY, 'posts', locale]}, cursor => api.listPosts(locale, cursor));
}

export function usePost(postId: string): UseQueryResult<BlogPost> {
    const {api} = useServices();
    return useQuery({queryKey: [PERSISTED_QUERY, 'post', postId], queryFn: () => api.getPost(postId)});
}

export function usePhotoCredits(): UseQueryResult<string[]> {
    const {api} = useServices();
    return useQuery({queryKey: [PERSISTED_QUERY, 'credits'], queryFn: () => api.listCredits()});
}
