import type {Coordinates, Polyline} from '@miette/domain';
import type {ComponentType, ReactElement} from 'react';

export interface MapMarker {
    id: string;
    position: Coordinates;
    /** A view of fixed size, centred on `position`. */
    content: ReactElement;
    onPress(): void;
}

/** A position that changes without rendering the map's parent again; read it with `useSyncExternalStore`. */
export interface PositionSource {
    subscribe: (listener: () => void) => () => void;
    getPosition: () => Coordinates | null;
}

export interface MapViewProps {
    /** A MapLibre style whose URLs are absolute. */
    styleJson: string;
    route: Polyline;
    /** Empty when no leg is highlighted. */
    currentLeg: Polyline;
    markers: MapMarker[];
    positionSource: PositionSource;
    /** The camera moves to contain these points, at least one, whenever the array's identity changes. */
    cameraPoints: Polyline;
}

/** Fills its parent. The screen draws the attribution and the controls. */
export type MapView = ComponentType<MapViewProps>;
