import {canReviewBooking, isBookingClosed} from '@miette/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../../components/AppText';
import {Button} from '../../../components/Button';
import {Notice} from '../../../components/Notice';
import type {LocalBooking} from '../../../entities/LocalBooking';
import {useHasLargeText} from '../../../hooks/useHasLargeText';
import {useNavigation} from '../../../hooks/useNavigation';
import {useNow} from '../../../hooks/useNow';
import {MapPanel} from './MapPanel';

/** Replaces the next-stop card once every stop is done or the tour has closed. */
export function EndOfTourCard({booking}: {booking: LocalBooking}): ReactElement {
    const {t} = useTranslation();
    const {pushScreen} = useNavigation();
    const hasLargeText = useHasLargeText();
    const isClosed = isBookingClosed(booking, useNow());
    const action = canReviewBooking(booking) && (
        <Button
            label={t(isClosed ? 'tour.map.viewSummary' : 'tour.map.finish')}
            onPress={() => pushScreen('Tour/Complete', {bookingId: booking.id})}
        />
    );
    return (
        <MapPanel syncState={booking.syncState} action={action}>
            {booking.status === 'completed' ? (
                <AppText variant={hasLargeText ? 'strong' : 'title'} role="heading">
                    {t('tour.map.allDone')}
                </AppText>
            ) : (
                <Notice tone="neutral" icon="lock-outline" message={t('tour.readOnly')} />
            )}
        </MapPanel>
    );
}
