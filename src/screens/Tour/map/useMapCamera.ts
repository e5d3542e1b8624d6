import type {Polyline, Stop} from '@miette/domain';
import {useMemo, useState} from 'react';
import {useServices} from '../../../hooks/useServices';

interface MapCamera {
    cameraPoints: Polyline;
    /** Frames the customer's position together with the current leg. */
    recentreMap(): void;
    showWholeRoute(): void;
    /** Frames the same points again, which keeps them in view when the panel below the map grows. */
    refitCamera(): void;
}

/** Frames the leg to `nextStop`, or the whole `route` without one, until a button asks for something else. */
export function useMapCamera(route: Polyline, currentLeg: Polyline, nextStop: Stop | null): MapCamera {
    const {positionSource} = useServices().location;
    const defaultPoints = useMemo<Polyline>(
        () => (nextStop ? [...currentLeg, [nextStop.lat, nextStop.lng]] : route),
        [currentLeg, nextStop, route],
    );
    // An override lasts until the next stop changes. The tour begins with one, as an overview.
    const [override, setOverride] = useState(nextStop?.order === 1 ? {defaultPoints, points: route} : null);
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
