import {lazy, Suspense, type ReactElement} from 'react';
import type {MapViewProps} from '../../../src/adapters/MapView';

const BrowserMapView = lazy(async () => ({default: (await import('./BrowserMapView')).BrowserMapView}));

/** Loads maplibre-gl only on a screen that has a map. */
export function LazyMapView(props: MapViewProps): ReactElement {
    return (
        <Suspense fallback={<div className="map" data-rendering="" />}>
            <BrowserMapView {...props} />
        </Suspense>
    );
}
