import {findStopProgress, getLegPolyline, type RouteIndex, type Stop} from '@miette/domain';
import {memo, useMemo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {MapMarker} from '../../../adapters/MapView';
import {AppText} from '../../../components/AppText';
import {IconButton} from '../../../components/IconButton';
import {useLocale} from '../../../hooks/useLocale';
import {useServices} from '../../../hooks/useServices';
import {colors, spacing} from '../../../styles/theme';
import type {TourProps} from '../TourGuard';
import {StopPin} from './StopPin';
import {useMapCamera} from './useMapCamera';
import {useMapStyle} from './useMapStyle';

interface RouteMapProps extends TourProps {
    routeIndex: RouteIndex;
    nextStop: Stop | null;
    onOpenStop(stop: Stop): void;
}

function RouteMapView({booking, content, routeIndex, nextStop, onOpenStop}: RouteMapProps): ReactElement {
    const {t} = useTranslation();
    const locale = useLocale();
    const {adapters, location} = useServices();
    const mapStyle = useMapStyle(booking);
    const {stops, route} = content;
    const currentLeg = useMemo(
        () => (nextStop ? getLegPolyline(routeIndex, stops.indexOf(nextStop)) : []),
        [nextStop, routeIndex, stops],
    );
    const {cameraPoints, recentreMap, refitCamera, showWholeRoute} = useMapCamera(content, currentLeg, nextStop);

    function createMarker(stop: Stop): MapMarker {
        const isDone = findStopProgress(booking.progress, stop.id) !== null;
        const label = t(isDone ? 'tour.map.donePin' : 'tour.map.pin', {order: stop.order, name: stop.name[locale]});
        return {
            id: stop.id,
            position: stop,
            content: <StopPin order={stop.order} label={label} isDone={isDone} isNext={stop === nextStop} />,
            onPress: () => onOpenStop(stop),
        };
    }

    if (!mapStyle) {
        return <View style={styles.map} />;
    }
    const {styleJson, attribution} = mapStyle;
    return (
        <View style={styles.map} onLayout={refitCamera}>
            <adapters.MapView
                styleJson={styleJson}
                route={route.polyline}
                currentLeg={currentLeg}
                markers={stops.map(createMarker)}
                positionSource={location.positionSource}
                cameraPoints={cameraPoints}
            />
            <View style={styles.controls}>
                <IconButton icon="map-marker-path" label={t('tour.map.showRoute')} onPress={showWholeRoute} />
                {nextStop && <IconButton icon="crosshairs-gps" label={t('tour.map.recentre')} onPress={recentreMap} />}
            </View>
            {attribution ? (
                <AppText color={colors.secondaryText} maxFontSizeMultiplier={1.2} style={styles.attribution}>
                    {attribution}
                </AppText>
            ) : null}
        </View>
    );
}

/** Memoised, because its parent renders again every minute. */
export const RouteMap = memo(RouteMapView);

const styles = StyleSheet.create({
    map: {flex: 1, minHeight: 200, overflow: 'hidden'},
    controls: {position: 'absolute', right: spacing.sm, bottom: spacing.sm, gap: spacing.sm},
    attribution: {
        position: 'absolute',
        left: 0,
        bottom: 0,
        maxWidth: '80%',
        paddingHorizontal: spacing.sm,
        fontSize: 11,
        lineHeight: 18,
        backgroundColor: colors.card,
    },
});
