import {canAccessContent} from '@miette/domain';
import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {useStore} from 'zustand';
import {useShallow} from 'zustand/react/shallow';
import type {LocalBooking} from '../entities/LocalBooking';
import {USER_QUERY} from '../services/queryCache';
import {useServices} from './useServices';

/** Returns null once the booking's user has signed out. */
export function useBooking(bookingId: string): LocalBooking | null {
    return useStore(useServices().bookingStore.state, state => state.bookingsById[bookingId] ?? null);
}

/** Returns the signed-in user's bookings, or none until SQLite has been read. */
export function useBookings(): LocalBooking[] {
    return useStore(
        useServices().bookingStore.state,
        useShallow(state => Object.values(state.bookingsById)),
    );
}

/** Reads the user's bookings from SQLite. The result holds only the loading state, the error and the retry. */
export function useBookingsLoader(): UseQueryResult<null> {
    const {bookingStore} = useServices();
    return useQuery({
        queryKey: [USER_QUERY, 'storedBookings'],
        queryFn: () => bookingStore.loadBookings().then(() => null),
    });
}

/** Loads a paid booking's `content` while the phone has none. The result holds only the error and the retry. */
export function useContentLoader(bookingId: string): UseQueryResult<null> {
    const {downloads, signInPrompt} = useServices();
    const booking = useBooking(bookingId);
    return useQuery({
        queryKey: [USER_QUERY, 'content', bookingId],
        queryFn: () => signInPrompt.runSignedIn(() => downloads.ensureContent(bookingId)).then(() => null),
        enabled: booking !== null && booking.content === null && canAccessContent(booking),
        // Returning to the app is not a user's action on this booking, so it must not open sign-in.
        refetchOnWindowFocus: false,
    });
}
