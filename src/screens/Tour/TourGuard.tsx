import {canAccessContent, type Stop, type TourContent} from '@miette/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {BookingGuard} from '../../components/BookingGuard';
import {EmptyState, ErrorState, LoadingState} from '../../components/StateViews';
import type {LocalBooking} from '../../entities/LocalBooking';
import {useContentLoader} from '../../hooks/useBooking';
import {useNavigation} from '../../hooks/useNavigation';

export interface TourProps {
    booking: LocalBooking;
    content: TourContent;
}

export interface StopProps extends TourProps {
    stop: Stop;
}

function MissingContent({booking}: {booking: LocalBooking}): ReactElement {
    const {t} = useTranslation();
    const loader = useContentLoader(booking.id);
    if (!canAccessContent(booking)) {
        return (
            <EmptyState
                icon="calendar-remove-outline"
                title={t('myTours.statuses.cancelled')}
                message={t('myTours.detail.cancelledRefunded')}
            />
        );
    }
    return loader.isError ? <ErrorState error={loader.error} onRetry={loader.refetch} /> : <LoadingState />;
}

interface TourGuardProps {
    bookingId: string;
    children(tourProps: TourProps): ReactElement;
}

/** Renders `children` while the phone has the booking's stops and route. */
export function TourGuard({bookingId, children}: TourGuardProps): ReactElement {
    return (
        <BookingGuard bookingId={bookingId}>
            {booking =>
                booking.content ? children({booking, content: booking.content}) : <MissingContent booking={booking} />
            }
        </BookingGuard>
    );
}

function RemovedStop(): ReactElement {
    const {t} = useTranslation();
    const {dismissModal} = useNavigation();
    return (
        <EmptyState
            icon="map-marker-off-outline"
            title={t('tour.stop.removedTitle')}
            message={t('tour.stop.removedMessage')}
            action={{label: t('tour.backToMap'), onPress: dismissModal}}
        />
    );
}

interface StopGuardProps {
    bookingId: string;
    stopId: string;
    children(stopProps: StopProps): ReactElement;
}

/** A content refresh can remove the stop that is open on screen. */
export function StopGuard({bookingId, stopId, children}: StopGuardProps): ReactElement {
    return (
        <TourGuard bookingId={bookingId}>
            {tourProps => {
                const stop = tourProps.content.stops.find(({id}) => id === stopId);
                return stop ? children({...tourProps, stop}) : <RemovedStop />;
            }}
        </TourGuard>
    );
}
