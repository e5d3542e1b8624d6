import {ALLERGEN_NAMES, formatLongDate, formatPrice, type Allergen, type Locale} from '@miette/domain';
import type {BookingRecord, StopRecord, TourRecord} from '../../entities';
import type {EmailContent, EmailDetail} from './renderEmail';

export interface BookedTour {
    booking: BookingRecord;
    tour: TourRecord;
}

export type RefundKind = 'partial' | 'cancellation' | 'late_payment';

const LABELS = {
    en: {
        reference: 'Booking reference',
        tour: 'Tour',
        date: 'Date',
        partySize: 'Participants',
        hours: 'Hours',
        startingPoint: 'Starting point',
        amountPaid: 'Amount paid',
        refund: 'Refund',
    },
    fr: {
        reference: 'Référence de réservation',
        tour: 'Balade',
        date: 'Date',
        partySize: 'Participants',
        hours: 'Horaires',
        startingPoint: 'Point de départ',
        amountPaid: 'Montant payé',
        refund: 'Remboursement',
    },
};

/** Returns the parts that every e-mail about a booking has: its reference, tour, date and party size. */
export function describeBooking(
    locale: Locale,
    {booking, tour}: BookedTour,
    extraDetails: EmailDetail[] = [],
): Pick<EmailContent, 'locale' | 'highlight' | 'details'> {
    const labels = LABELS[locale];
    return {
        locale,
        highlight: {label: labels.reference, value: booking.bookingReference},
        details: [
            {label: labels.tour, value: tour.title[locale]},
            {label: labels.date, value: formatLongDate(booking.date, locale)},
            {label: labels.partySize, value: String(booking.partySize)},
            ...extraDetails,
        ],
    };
}

export function createConfirmationEmail(locale: Locale, bookedTour: BookedTour, firstStop: StopRecord): EmailContent {
    const {booking, tour} = bookedTour;
    const translations = {
        en: {
            subject: `Your Miette booking ${booking.bookingReference} is confirmed`,
            heading: 'Your tour is booked',
            paragraphs: ['Start whenever you like within the hours below. Every tasting is already paid for.'],
            notes: [
                'Before you set off, open your booking in My Tours and check that it says “Ready offline”.',
                'To change the date or ask a question, contact us from your booking in the app.',
            ],
        },
        fr: {
            subject: `Votre réservation Miette ${booking.bookingReference} est confirmée`,
            heading: 'Votre balade est réservée',
            paragraphs: [
                'Partez quand vous voulez aux horaires ci-dessous. Toutes les dégustations sont déjà réglées.',
            ],
            notes: [
                'Avant de partir, ouvrez votre réservation dans l’application et vérifiez qu’elle est disponible hors ligne.',
                'Pour changer de date ou poser une question, contactez-nous depuis votre réservation.',
            ],
        },
    };
    const timezoneNames = {en: `${tour.city} time`, fr: 'heure locale'};
    const labels = LABELS[locale];
    return {
        ...translations[locale],
        ...describeBooking(locale, bookedTour, [
            {label: labels.hours, value: `${tour.openTime}–${tour.closeTime} (${timezoneNames[locale]})`},
            {label: labels.startingPoint, value: `${firstStop.name[locale]}, ${firstStop.address}`},
            {label: labels.amountPaid, value: formatPrice(booking.totalCents, locale)},
        ]),
    };
}

export function createAllergenEmail(locale: Locale, bookedTour: BookedTour, addedAllergens: Allergen[]): EmailContent {
    const {bookingReference} = bookedTour.booking;
    const names = addedAllergens.map(allergen => ALLERGEN_NAMES[locale][allergen].toLowerCase()).join(', ');
    const translations = {
        en: {
            subject: `Allergen update for your Miette booking ${bookingReference}`,
            heading: 'The allergens on your tour have changed',
            paragraphs: [
                `Since you booked, a tasting has changed. Your tour now also contains or may contain: ${names}.`,
                'If this affects anyone in your group, contact us from your booking in the app before you set off.',
            ],
        },
        fr: {
            subject: `Allergènes mis à jour pour votre réservation Miette ${bookingReference}`,
            heading: 'Les allergènes de votre balade ont changé',
            paragraphs: [
                `Depuis votre réservation, une dégustation a changé. Votre balade contient ou peut contenir aussi\u00a0: ${names}.`,
                'Si une personne de votre groupe est concernée, contactez-nous depuis votre réservation avant de partir.',
            ],
        },
    };
    return {...translations[locale], ...describeBooking(locale, bookedTour)};
}

const REFUND_EXPLANATIONS: Record<Locale, Record<RefundKind, string>> = {
    en: {
        partial: 'We are refunding part of your payment. Your booking is still valid.',
        cancellation: 'Your booking is cancelled, and we are refunding your payment.',
        late_payment: 'Your payment reached us after the booking had lapsed, so we are refunding it in full.',
    },
    fr: {
        partial: 'Nous vous remboursons une partie de votre paiement. Votre réservation reste valable.',
        cancellation: 'Votre réservation est annulée et nous vous remboursons.',
        late_payment:
            'Votre paiement nous est parvenu après l’expiration de la réservation. Nous le remboursons en totalité.',
    },
};

export function createRefundEmail(
    locale: Locale,
    bookedTour: BookedTour,
    {kind, amountCents}: {kind: RefundKind; amountCents: number},
): EmailContent {
    const {bookingReference} = bookedTour.booking;
    const translations = {
        en: {
            subject: `Refund for your Miette booking ${bookingReference}`,
            heading: 'Your refund is on its way',
            notes: ['The money goes back to the card you paid with, usually within 5 to 10 working days.'],
        },
        fr: {
            subject: `Remboursement de votre réservation Miette ${bookingReference}`,
            heading: 'Votre remboursement est en cours',
            notes: ['La somme est recréditée sur la carte utilisée, en général sous 5 à 10 jours ouvrés.'],
        },
    };
    const refundDetail = {label: LABELS[locale].refund, value: formatPrice(amountCents, locale)};
    return {
        ...translations[locale],
        paragraphs: [REFUND_EXPLANATIONS[locale][kind]],
        ...describeBooking(locale, bookedTour, [refundDetail]),
    };
}
