import type {Locale} from '../schemas/common';
import type {AnomalyReason} from '../schemas/progress';

/** Shown in the back office and in a statement's CSV. */
export const ANOMALY_DESCRIPTIONS: Record<Locale, Record<AnomalyReason, string>> = {
    en: {
        duplicate_redemption: 'Redeemed again on another phone',
        booking_refunded: 'The booking was refunded',
        booking_moved: 'The booking was moved to another day',
        outside_window: 'Outside the booked day or hours',
        future_timestamp: 'The phone’s clock was ahead',
        stop_archived: 'The stop had been removed from the tour',
    },
    fr: {
        duplicate_redemption: 'Validée une seconde fois sur un autre téléphone',
        booking_refunded: 'La réservation était remboursée',
        booking_moved: 'La réservation était déplacée à un autre jour',
        outside_window: 'En dehors du jour ou des horaires réservés',
        future_timestamp: 'L’horloge du téléphone était en avance',
        stop_archived: 'L’étape avait été retirée de la balade',
    },
};
