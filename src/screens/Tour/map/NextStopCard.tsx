import {
    canReviewBooking,
    getStopOpeningState,
    hasArrivedAtStop,
    measureDistanceToStop,
    needsShopWarning,
    type RouteIndex,
    type Stop,
} from '@miette/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useStore} from 'zustand';
import {AppText} from '../../../components/AppText';
import {Badge} from '../../../components/Badge';
import {Button} from '../../../components/Button';
import {IconText} from '../../../components/IconText';
import {Photo} from '../../../components/Photo';
import {useAnnouncement} from '../../../hooks/useAnnouncement';
import {useHasLargeText} from '../../../hooks/useHasLargeText';
import {useFormatters, useLocale} from '../../../hooks/useLocale';
import {useNavigation} from '../../../hooks/useNavigation';
import {useNow} from '../../../hooks/useNow';
import {useServices} from '../../../hooks/useServices';
import {colors, radii, spacing} from '../../../styles/theme';
import {OpeningBadge} from '../OpeningBadge';
import type {StopProps} from '../TourGuard';
import {MapPanel} from './MapPanel';

interface NextStopCardProps extends StopProps {
    routeIndex: RouteIndex;
    onOpenStop(stop: Stop): void;
}

/** The only part of the card that renders on every GPS fix. */
function StopDistance({routeIndex, stopIndex}: {routeIndex: RouteIndex; stopIndex: number}): ReactElement {
    const {t} = useTranslation();
    const {formatDistance} = useFormatters();
    const position = useStore(useServices().location.state, state => state.position);
    const measurement = position && measureDistanceToStop(routeIndex, position, stopIndex);
    useAnnouncement(measurement?.isOffRoute ? t('tour.map.offRoute') : null);
    if (!measurement) {
        return <AppText color={colors.secondaryText}>{t('tour.map.locating')}</AppText>;
    }
    const {distanceM, isOffRoute} = measurement;
    return (
        <>
            <IconText icon="walk">
                {t(isOffRoute ? 'tour.map.straightLineDistance' : 'tour.map.distance', {
                    distance: formatDistance(distanceM),
                })}
            </IconText>
            {isOffRoute && <Badge tone="warning" icon="map-marker-alert-outline" label={t('tour.map.offRoute')} />}
        </>
    );
}

export function NextStopCard({booking, content, stop, routeIndex, onOpenStop}: NextStopCardProps): ReactElement {
    const {t} = useTranslation();
    const locale = useLocale();
    const hasLargeText = useHasLargeText();
    const {pushScreen} = useNavigation();
    const {adapters, backgroundTasks, location, tourFiles} = useServices();
    const isLocationDenied = useStore(location.state, state => state.isDenied);
    const hasArrived = useStore(location.state, ({position}) => position !== null && hasArrivedAtStop(position, stop));
    const {timezone} = booking.tour;
    const openingState = getStopOpeningState(stop, timezone, useNow());
    const [photoUrl] = stop.photoUrls;
    useAnnouncement(hasArrived ? t('tour.map.arrived') : null);

    const openLabel = hasArrived ? t(`tour.map.arrivalActions.${stop.type}`) : t('tour.map.open');
    const finishButton = canReviewBooking(booking) && (
        <Button
            variant="outline"
            label={t('tour.map.finish')}
            onPress={() => pushScreen('Tour/Complete', {bookingId: booking.id})}
        />
    );
    const action = (
        <View style={styles.actions}>
            {!hasLargeText && finishButton && <View style={styles.action}>{finishButton}</View>}
            <View style={styles.action}>
                <Button label={openLabel} onPress={() => onOpenStop(stop)} />
            </View>
        </View>
    );
    return (
        <MapPanel syncState={booking.syncState} action={action}>
            <View style={styles.row}>
                {!hasLargeText && (
                    <Photo url={photoUrl ? tourFiles.resolveMediaUrl(booking, photoUrl) : null} style={styles.photo} />
                )}
                <View style={styles.text}>
                    {!hasLargeText && (
                        <AppText variant="overline" color={colors.primary}>
                            {t('tour.map.nextStop', {type: t(`common.stopTypes.${stop.type}`)})}
                        </AppText>
                    )}
                    <AppText variant={hasLargeText ? 'strong' : 'title'} role="heading">
                        {stop.name[locale]}
                    </AppText>
                    {hasArrived && <Badge tone="success" icon="map-marker-check" label={t('tour.map.arrived')} />}
                    {!hasArrived && !isLocationDenied && (
                        <StopDistance routeIndex={routeIndex} stopIndex={content.stops.indexOf(stop)} />
                    )}
                    {needsShopWarning(stop, openingState) && <OpeningBadge state={openingState} timezone={timezone} />}
                </View>
            </View>
            {isLocationDenied && (
                <Button
                    variant="outline"
                    icon="crosshairs-off"
                    label={t('tour.map.enableLocation')}
                    onPress={() => backgroundTasks.trackTask(adapters.locationProvider.openSettings())}
                />
            )}
            {hasLargeText && finishButton}
        </MapPanel>
    );
}

const styles = StyleSheet.create({
    row: {flexDirection: 'row', gap: spacing.md},
    actions: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
    action: {flexGrow: 1, maxWidth: '100%'},
    photo: {width: 72, height: 72, borderRadius: radii.control},
    text: {flex: 1, justifyContent: 'center', gap: spacing.xs},
});
