import {canAccessContent, getEpochMs, isBookingClosed} from '@miette/domain';
import type {LocalBooking} from '../entities/LocalBooking';
import {createDownloadFiles, sumSizeBytes} from '../factories/downloadFileFactory';
import {useBookings} from './useBooking';
import {useNow} from './useNow';

export interface Downloads {
    /** Those that are downloaded, and the paid ones that have not closed. Latest first. */
    bookings: LocalBooking[];
    /** A file that several downloads share counts once. */
    totalBytes: number;
}

export function useDownloads(): Downloads {
    const now = useNow();
    const bookings = useBookings()
        .filter(
            booking =>
                canAccessContent(booking) && (booking.fileState === 'verified' || !isBookingClosed(booking, now)),
        )
        .sort((first, second) => getEpochMs(second.closesAt) - getEpochMs(first.closesAt));
    const contents = bookings.flatMap(({content, fileState}) => (content && fileState === 'verified' ? [content] : []));
    return {bookings, totalBytes: sumSizeBytes(createDownloadFiles(...contents))};
}
