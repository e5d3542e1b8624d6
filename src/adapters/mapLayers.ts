import type {CircleLayerSpecification, LineLayerSpecification} from '@maplibre/maplibre-gl-style-spec';
import type {Coordinates, Polyline} from '@miette/domain';
import type {FeatureCollection, Geometry} from 'geojson';
import {colors} from '../styles/theme';

type LayerStyle<Layer extends {paint?: unknown; layout?: unknown}> = Pick<Layer, 'paint' | 'layout'>;

export const CAMERA_PADDING = 48;
export const MAX_ZOOM = 18;

/** A zero-length dash with a round cap is a dot. */
export const routeLayerStyle: LayerStyle<LineLayerSpecification> = {
    layout: {'line-cap': 'round', 'line-join': 'round'},
    paint: {'line-color': colors.primary, 'line-width': 4.5, 'line-dasharray': [0, 1.7]},
};

export const currentLegLayerStyle: LayerStyle<LineLayerSpecification> = {
    layout: {'line-cap': 'round', 'line-join': 'round'},
    paint: {'line-color': colors.accent, 'line-width': 11},
};

export const positionLayerStyle: LayerStyle<CircleLayerSpecification> = {
    paint: {
        'circle-radius': 8,
        'circle-color': '#1A66D2',
        'circle-stroke-width': 3,
        'circle-stroke-color': colors.card,
    },
};

function createFeatureCollection(geometry: Geometry | null): FeatureCollection {
    return {type: 'FeatureCollection', features: geometry ? [{type: 'Feature', properties: {}, geometry}] : []};
}

export function createLineData(polyline: Polyline): FeatureCollection {
    const coordinates = polyline.map(([lat, lng]) => [lng, lat]);
    return createFeatureCollection(coordinates.length < 2 ? null : {type: 'LineString', coordinates});
}

export function createPointData(position: Coordinates | null): FeatureCollection {
    return createFeatureCollection(position && {type: 'Point', coordinates: [position.lng, position.lat]});
}

export function calculateBounds(points: Polyline): [west: number, south: number, east: number, north: number] {
    const latitudes = points.map(([lat]) => lat);
    const longitudes = points.map(([, lng]) => lng);
    return [Math.min(...longitudes), Math.min(...latitudes), Math.max(...longitudes), Math.max(...latitudes)];
}
