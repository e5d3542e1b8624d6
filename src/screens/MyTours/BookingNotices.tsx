import {
    calculatePaymentDeadline,
    findEarlyClosing,
    findStopProgress,
    getBookingStatus,
    getLocalTime,
    hasTimeToFinish,
    listUnacknowledgedAllergens,
} from '@miette/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AllergyWarning} from '../../components/AllergyWarning';
import {Notice} from '../../components/Notice';
import type {LocalBooking} from '../../entities/LocalBooking';
import {useFormatters, useLocale} from '../../hooks/useLocale';
import {formatAllergens} from '../../utils/formatAllergens';

interface BookingNoticesProps {
    booking: LocalBooking;
    now: Date;
}

function AddedAllergensNotice({booking}: {booking: LocalBooking}): ReactElement | null {
    const {t} = useTranslation();
    const allergens = listUnacknowledgedAllergens(booking.tour.allergens, booking.acknowledgedAllergens);
    return allergens.length === 0 ? null : (
        <Notice tone="error" message={t('myTours.detail.allergensAdded', {allergens: formatAllergens(t, allergens)})} />
    );
}

function EarlyClosingNotices({booking, now}: BookingNoticesProps): ReactElement[] {
    const {t} = useTranslation();
    const locale = useLocale();
    const todoStops = booking.content?.stops.filter(stop => !findStopProgress(booking.progress, stop.id)) ?? [];
    return todoStops.flatMap(stop => {
        const closing = findEarlyClosing(stop, booking.tour, booking.date, now);
        if (!closing) {
            return [];
        }
        return (
            <Notice
                key={stop.id}
                tone={closing.status === 'closes_early' ? 'warning' : 'error'}
                icon="store-clock-outline"
                message={t(`myTours.detail.earlyClosing.${closing.status}`, {...closing, name: stop.name[locale]})}
            />
        );
    });
}

/** What the customer should know before paying, starting or resuming. */
export function BookingNotices({booking, now}: BookingNoticesProps): ReactElement | null {
    const {t} = useTranslation();
    const {formatDuration} = useFormatters();
    const {tour} = booking;
    const status = getBookingStatus(booking, now);
    switch (status) {
        case 'pending_payment': {
            const time = getLocalTime(calculatePaymentDeadline(booking.createdAt), tour.timezone);
            return (
                <Notice
                    tone="warning"
                    icon="timer-sand"
                    message={t('myTours.detail.payBefore', {time, city: tour.city})}
                />
            );
        }
        case 'cancelled': {
            const key = booking.paidAt === null ? 'cancelledUnpaid' : 'cancelledRefunded';
            return <Notice tone="neutral" message={t(`myTours.detail.${key}`)} />;
        }
        case 'confirmed':
        case 'started':
            return (
                <>
                    {status === 'confirmed' && !hasTimeToFinish(tour, booking.date, now) && (
                        <Notice
                            tone="warning"
                            icon="timer-sand"
                            message={t('myTours.detail.insufficientTime', {
                                duration: formatDuration(tour.durationMin),
                                time: tour.closeTime,
                            })}
                        />
                    )}
                    <AddedAllergensNotice booking={booking} />
                    <AllergyWarning allergens={tour.allergens} />
                    <EarlyClosingNotices booking={booking} now={now} />
                </>
            );
        default:
            return null;
    }
}
