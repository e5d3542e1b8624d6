import {canStartBooking, getBookingStatus, getLocalDate} from '@miette/domain';
import {useMutation} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {AnnouncedNotice, ErrorNotice} from '../../components/Notice';
import type {LocalBooking} from '../../entities/LocalBooking';
import {useFormatters} from '../../hooks/useLocale';
import {useNavigation} from '../../hooks/useNavigation';
import {useServices} from '../../hooks/useServices';
import {colors} from '../../styles/theme';
import {hasErrorCode} from '../../utils/AppError';

interface BookingActionProps {
    booking: LocalBooking;
    now: Date;
}

function StartHint({booking: {date, tour}, now}: BookingActionProps): ReactElement {
    const {t} = useTranslation();
    const {formatShortDate} = useFormatters();
    const values = {date: formatShortDate(date), time: tour.openTime, city: tour.city};
    const isToday = getLocalDate(now, tour.timezone) === date;
    return (
        <AppText variant="caption" color={colors.secondaryText} style={styles.hint}>
            {t(isToday ? 'myTours.detail.startsToday' : 'myTours.detail.startsOnDate', values)}
        </AppText>
    );
}

/** Missing content gets only a hint, because the screen already shows that error with its retry. */
function StartError({booking, error}: {booking: LocalBooking; error: unknown}): ReactElement {
    const {t} = useTranslation();
    return hasErrorCode(error, 'content_missing') ? (
        <AnnouncedNotice tone="neutral" message={booking.content ? null : t('myTours.detail.downloadRequired')} />
    ) : (
        <ErrorNotice error={error} />
    );
}

/** The footer of Booking Detail. */
export function BookingAction({booking, now}: BookingActionProps): ReactElement {
    const {t} = useTranslation();
    const {pushScreen, showModal} = useNavigation();
    const {progress, signInPrompt} = useServices();
    const bookingId = booking.id;
    const openMap = (): Promise<void> => pushScreen('Tour/Map', {bookingId});
    const start = useMutation({mutationFn: () => signInPrompt.runSignedIn(() => progress.startTour(bookingId))});

    switch (getBookingStatus(booking, now)) {
        case 'pending_payment':
            return (
                <Button
                    label={t('myTours.detail.completePayment')}
                    onPress={() => showModal('Booking/Payment', {bookingId})}
                />
            );
        case 'confirmed': {
            const canStart = canStartBooking(booking, booking.tour, now);
            return (
                <>
                    <StartError booking={booking} error={start.error} />
                    {!canStart && <StartHint booking={booking} now={now} />}
                    <Button
                        label={t('myTours.detail.start')}
                        isDisabled={!canStart}
                        isLoading={start.isPending}
                        // A callback passed to `mutate` is dropped when the user has left the screen.
                        onPress={() => start.mutate(undefined, {onSuccess: openMap})}
                    />
                </>
            );
        }
        case 'started':
            return <Button label={t('myTours.detail.resume')} onPress={openMap} />;
        default:
            return <Button label={t('myTours.detail.viewMap')} onPress={openMap} />;
    }
}

const styles = StyleSheet.create({
    hint: {textAlign: 'center'},
});
