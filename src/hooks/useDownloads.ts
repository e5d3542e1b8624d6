import {canAccessContent, getEpochMs, isBookingClosed} from '@miette/domain';
import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {useStore} from 'zustand';
import type {LocalBooking} from '../entities/LocalBooking';
import {createDownloadFiles, sumSizeBytes} from '../factories/downloadFileFactory';
import {USER_QUERY} from '../services/queryCache';
import {useNow} from './useNow';
import {useServices} from './useServices';

export interface Downloads {
    /** Holds only the loading state, the error and the retry. */
    loader: UseQueryResult<null>;
    /** Those that are downloaded, and the paid ones that have not closed. Latest first. */
    bookings: LocalBooking[];
    /** A file that several downloads share counts once. */
    totalBytes: number;
}

export function useDownloads(): Downloads {
    const {bookingStore} = useServices();
    const now = useNow();
    const loader = useQuery({
        queryKey: [USER_QUERY, 'downloads'],
        queryFn: () => bookingStore.loadBookings().then(() => null),
    });
    const bookings = Object.values(useStore(bookingStore.state, state => state.bookingsById))
        .filter(
            booking =>
                canAccessContent(booking) && (booking.fileState === 'verified' || !isBookingClosed(booking, now)),
        )
        .sort((first, second) => getEpochMs(second.closesAt) - getEpochMs(first.closesAt));
    const files = bookings.flatMap(({content, fileState}) =>
        content && fileState === 'verified' ? createDownloadFiles(content) : [],
    );
    return {loader, bookings, totalBytes: sumSizeBytes([...new Map(files.map(file => [file.path, file])).values()])};
}
