import {getBookingStatus, type Booking} from '@miette/domain';
import {In, type EntityManager} from 'typeorm';
import {requireRecord} from '../../ApiError';
import {ReviewEntity, TourEntity, type BookingRecord} from '../../entities';
import {createOwnReviewResponse} from '../reviews/reviewResponses';
import {createTourResponse} from '../tours/tourResponse';

/** Adds each booking's tour and review with two queries, however many bookings there are. */
export async function loadBookingResponses(
    manager: EntityManager,
    bookings: BookingRecord[],
    now: Date,
): Promise<Booking[]> {
    const tours = await manager.findBy(TourEntity, {id: In(bookings.map(booking => booking.tourId))});
    const reviews = await manager.findBy(ReviewEntity, {bookingId: In(bookings.map(booking => booking.id))});
    return bookings.map(booking => {
        const tour = tours.find(({id}) => id === booking.tourId);
        const review = reviews.find(({bookingId}) => bookingId === booking.id);
        return {
            ...booking,
            userId: requireRecord(booking.userId, `owner of booking ${booking.id}`),
            status: getBookingStatus(booking, now),
            createdAt: booking.createdAt.toISOString(),
            paidAt: booking.paidAt?.toISOString() ?? null,
            startedAt: booking.startedAt?.toISOString() ?? null,
            lastStopOpenedAt: booking.lastStopOpenedAt?.toISOString() ?? null,
            closesAt: booking.closesAt.toISOString(),
            tour: createTourResponse(requireRecord(tour, `tour ${booking.tourId}`)),
            review: review ? createOwnReviewResponse(review) : null,
        };
    });
}

export async function loadBookingResponse(manager: EntityManager, booking: BookingRecord, now: Date): Promise<Booking> {
    const [response] = await loadBookingResponses(manager, [booking], now);
    return response;
}
