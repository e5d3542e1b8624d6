import {
    calculateClosesAt,
    formatLongDate,
    isBookingClosed,
    listUnacknowledgedAllergens,
    type Locale,
} from '@miette/domain';
import type {DataSource} from 'typeorm';
import {v7 as createUuid} from 'uuid';
import {ApiError} from '../../../ApiError';
import type {Clock} from '../../../Clock';
import {runTransaction} from '../../../database/queries';
import {BookingChangeEntity, BookingEntity, TourEntity, type BookingRecord} from '../../../entities';
import {lockBooking} from '../../bookings/bookingQueries';
import {createAllergenEmail, describeBooking, type BookedTour} from '../../email/bookingEmails';
import type {Outbox} from '../../email/Outbox';
import type {EmailContent} from '../../email/renderEmail';
import {isDateAvailable} from '../../tours/availability';

/** A booking that expired without being started is still stored as `confirmed`, so a missed day can be moved. */
export function isBookingMovable(booking: BookingRecord): boolean {
    return booking.status === 'confirmed';
}

function createDateChangeEmail(locale: Locale, bookedTour: BookedTour, previousDate: string): EmailContent {
    const {bookingReference, date} = bookedTour.booking;
    const [previousDateText, dateText] = [previousDate, date].map(value => formatLongDate(value, locale));
    const translations = {
        en: {
            subject: `Your Miette booking ${bookingReference} has a new date`,
            heading: 'Your tour has a new date',
            paragraphs: [`We have moved your tour from ${previousDateText} to ${dateText}.`],
            notes: [
                'Open the app once while you are online, so that your phone has the new date.',
                'If this date does not suit you, contact us from your booking in the app.',
            ],
        },
        fr: {
            subject: `Votre réservation Miette ${bookingReference} change de date`,
            heading: 'Votre balade change de date',
            paragraphs: [`Nous avons déplacé votre balade du ${previousDateText} au ${dateText}.`],
            notes: [
                'Ouvrez l’application une fois avec du réseau pour que votre téléphone reçoive la nouvelle date.',
                'Si cette date ne vous convient pas, contactez-nous depuis votre réservation.',
            ],
        },
    };
    return {...translations[locale], ...describeBooking(locale, bookedTour)};
}

export class DateChangeService {
    constructor(
        private readonly dataSource: DataSource,
        private readonly clock: Clock,
        private readonly outbox: Outbox,
    ) {}

    /** Moves a booking to a bookable `date` and e-mails its customer. A repeated request changes nothing. */
    async changeDate(bookingId: string, date: string, changedBy: string): Promise<void> {
        await runTransaction(this.dataSource, async manager => {
            const booking = await lockBooking(manager, {id: bookingId});
            if (!isBookingMovable(booking)) {
                throw new ApiError('booking_not_movable', `booking ${bookingId} has the status ${booking.status}`);
            }
            const now = this.clock.getNow();
            const tour = await manager.findOneByOrFail(TourEntity, {id: booking.tourId});
            // A draft without upcoming bookings may have been saved incomplete.
            if (tour.status !== 'published' || !(await isDateAvailable(manager, tour, date, now))) {
                throw new ApiError('date_unavailable', `date ${date} is not bookable for tour ${tour.id}`);
            }
            if (date === booking.date) {
                return;
            }

            await manager.update(BookingEntity, bookingId, {date, closesAt: calculateClosesAt(tour, date)});
            await manager.insert(BookingChangeEntity, {
                id: createUuid(),
                bookingId,
                previousDate: booking.date,
                newDate: date,
                changedBy,
                createdAt: now,
            });
            const bookedTour = {booking: {...booking, date}, tour};
            await this.outbox.enqueueCustomerEmail(manager, booking.userId, locale =>
                createDateChangeEmail(locale, bookedTour, booking.date),
            );

            // Added allergens are announced to upcoming bookings only, so an expired one may have missed some.
            const addedAllergens = listUnacknowledgedAllergens(tour.allergens, booking.acknowledgedAllergens);
            if (isBookingClosed(booking, now) && addedAllergens.length > 0) {
                await this.outbox.enqueueCustomerEmail(manager, booking.userId, locale =>
                    createAllergenEmail(locale, bookedTour, addedAllergens),
                );
            }
        });
    }
}
