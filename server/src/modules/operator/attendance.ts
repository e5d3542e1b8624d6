import type {BookingStatus} from '@miette/domain';
import type {Attendance} from '@miette/domain/operator';
import {sumBy} from 'es-toolkit';
import {In, type EntityManager} from 'typeorm';
import {BookingEntity} from '../../entities';

/** The stored statuses of a booking that is paid and not cancelled. */
export const ATTENDING_STATUSES: BookingStatus[] = ['confirmed', 'started', 'completed'];

export interface TourAttendance extends Attendance {
    date: string;
    tourId: string;
}

interface AttendanceFilter {
    dates: string[];
    /** Defaults to every tour. */
    tourIds?: string[];
    statuses?: BookingStatus[];
}

/** Returns one row for each date and tour that has bookings. Reads only the `bookings_attendance` index. */
export async function listAttendance(
    manager: EntityManager,
    {dates, tourIds, statuses = ATTENDING_STATUSES}: AttendanceFilter,
): Promise<TourAttendance[]> {
    const rows = await manager
        .createQueryBuilder(BookingEntity, 'booking')
        .select('booking.date', 'date')
        .addSelect('booking.tourId', 'tourId')
        .addSelect('COUNT(*)', 'bookingCount')
        .addSelect('SUM(booking.partySize)', 'headcount')
        .where({date: In(dates), status: In(statuses), ...(tourIds && {tourId: In(tourIds)})})
        .groupBy('booking.date')
        .addGroupBy('booking.tourId')
        .getRawMany<Record<keyof TourAttendance, string>>();
    return rows.map(row => ({...row, bookingCount: Number(row.bookingCount), headcount: Number(row.headcount)}));
}

export function sumAttendance(rows: Attendance[]): Attendance {
    return {bookingCount: sumBy(rows, row => row.bookingCount), headcount: sumBy(rows, row => row.headcount)};
}
