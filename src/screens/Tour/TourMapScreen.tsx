import {createRouteIndex, type Stop} from '@miette/domain';
import {useCallback, useEffect, useMemo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {IconButton} from '../../components/IconButton';
import {TourProgressBar} from '../../components/StepProgressBar';
import type {ScreenParams} from '../../definitions/screens';
import {useBooking} from '../../hooks/useBooking';
import {useIsOnline} from '../../hooks/useIsOnline';
import {useIsScreenVisible, useNavigation, useScreenTitle} from '../../hooks/useNavigation';
import {useServices} from '../../hooks/useServices';
import {colors, spacing} from '../../styles/theme';
import {EndOfTourCard} from './map/EndOfTourCard';
import {NextStopCard} from './map/NextStopCard';
import {RouteMap} from './map/RouteMap';
import {TourGuard, type TourProps} from './TourGuard';
import {useNextStop} from './useNextStop';

function usePositionWatch(isEnabled: boolean): void {
    const {backgroundTasks, location} = useServices();
    useEffect(() => {
        if (isEnabled) {
            backgroundTasks.trackTask(location.requestPermissionOnce());
            return location.watchPosition();
        }
    }, [backgroundTasks, isEnabled, location]);
}

/** Fetches the progress made on another phone each time `isEnabled` becomes true. */
function useRemoteProgress(bookingId: string, isEnabled: boolean): void {
    const {backgroundTasks, sync} = useServices();
    useEffect(() => {
        if (isEnabled) {
            backgroundTasks.trackTask(sync.fetchProgress(bookingId));
        }
    }, [backgroundTasks, bookingId, isEnabled, sync]);
}

function TourMap({booking, content}: TourProps): ReactElement {
    const {t} = useTranslation();
    const {pushScreen, showModal} = useNavigation();
    const isVisible = useIsScreenVisible();
    const isOnline = useIsOnline();
    const nextStop = useNextStop({booking, content});
    const routeIndex = useMemo(() => createRouteIndex(content.route.polyline, content.stops), [content]);
    const bookingId = booking.id;
    const openStop = useCallback(
        (stop: Stop) => showModal('Tour/StopDetail', {bookingId, stopId: stop.id}),
        [bookingId, showModal],
    );
    usePositionWatch(isVisible && nextStop !== null);
    useRemoteProgress(bookingId, isVisible && isOnline);

    const sharedProps = {booking, content, routeIndex, onOpenStop: openStop};
    return (
        <>
            <View style={styles.header}>
                <View style={styles.progress}>
                    <TourProgressBar stops={content.stops} progress={booking.progress} />
                </View>
                <IconButton
                    icon="format-list-numbered"
                    label={t('tour.stops.title')}
                    onPress={() => showModal('Tour/Stops', {bookingId})}
                />
                <IconButton
                    icon="help"
                    label={t('tour.help.title')}
                    onPress={() => pushScreen('Tour/Help', {bookingId})}
                />
            </View>
            <RouteMap {...sharedProps} nextStop={nextStop} />
            {nextStop ? <NextStopCard {...sharedProps} stop={nextStop} /> : <EndOfTourCard booking={booking} />}
        </>
    );
}

export function TourMapScreen({bookingId}: ScreenParams['Tour/Map']): ReactElement {
    useScreenTitle(useBooking(bookingId)?.tour.neighbourhood ?? '');
    return <TourGuard bookingId={bookingId}>{tourProps => <TourMap {...tourProps} />}</TourGuard>;
}

const styles = StyleSheet.create({
    header: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.sm,
        paddingHorizontal: spacing.md,
        paddingBottom: spacing.sm,
        borderBottomWidth: 1,
        borderBottomColor: colors.border,
    },
    progress: {flex: 1, marginRight: spacing.sm},
});
