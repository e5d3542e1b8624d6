import type {Polyline, Stop, TourContent} from '@miette/domain';
import {useMemo, useState} from 'react';
import {useWindowDimensions} from 'react-native';
import {useServices} from '../../../hooks/useServices';

/** In a shorter window, the pins of the whole route overlap, so the overview has only the first two stops. */
const MIN_OVERVIEW_HEIGHT = 640;

interface MapCamera {
    cameraPoints: Polyline;
    /** Frames the customer's position together with the current leg. */
    recentreMap(): void;
    showWholeRoute(): void;
    /** Frames the same points again, which keeps them in view when the panel below the map grows. */
    refitCamera(): void;
}

/** Frames the leg to `nextStop`, or the whole route without one, until a button asks for something else. */
export function useMapCamera(content: TourContent, currentLeg: Polyline, nextStop: Stop | null): MapCamera {
    const {positionSource} = useServices().location;
    const route = content.route.polyline;
    const defaultPoints = useMemo<Polyline>(
        () => (nextStop ? [...currentLeg, [nextStop.lat, nextStop.lng]] : route),
        [currentLeg, nextStop, route],
    );
    const {height, fontScale} = useWindowDimensions();
    const overviewPoints: Polyline =
        height / fontScale >= MIN_OVERVIEW_HEIGHT ? route : content.stops.slice(0, 2).map(({lat, lng}) => [lat, lng]);
    // An override lasts until the next stop changes. No leg leads to the first stop, so it gets an overview.
    const [override, setOverride] = useState(nextStop?.order === 1 ? {defaultPoints, points: overviewPoints} : null);
    const cameraPoints = override?.defaultPoints === defaultPoints ? override.points : defaultPoints;
    // The map moves only when the array's identity changes.
    const framePoints = (points: Polyline): void => setOverride({defaultPoints, points: [...points]});
    return {
        cameraPoints,
        recentreMap() {
            const position = positionSource.getPosition();
            framePoints(position ? [...defaultPoints, [position.lat, position.lng]] : defaultPoints);
        },
        showWholeRoute: () => framePoints(route),
        refitCamera: () => framePoints(cameraPoints),
    };
}
