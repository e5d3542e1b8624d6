import {addProtocol, Map as MapLibreMap, Marker, type GeoJSONSource} from 'maplibre-gl';
import 'maplibre-gl/dist/maplibre-gl.css';
import {Protocol} from 'pmtiles';
import {useEffect, useRef, useState, useSyncExternalStore, type ReactElement} from 'react';
import {createPortal} from 'react-dom';
import * as mapLayers from '../../../src/adapters/mapLayers';
import type {MapMarker, MapViewProps} from '../../../src/adapters/MapView';

function createMap(container: HTMLElement, styleJson: string, bounds: [number, number, number, number]): MapLibreMap {
    // A `Protocol` caches a failed request, so each map has its own.
    addProtocol('pmtiles', new Protocol().tile);
    const map = new MapLibreMap({
        container,
        style: JSON.parse(styleJson),
        bounds,
        fitBoundsOptions: {padding: mapLayers.CAMERA_PADDING},
        maxZoom: mapLayers.MAX_ZOOM,
        attributionControl: false,
        dragRotate: false,
        touchPitch: false,
        fadeDuration: 0,
    });
    map.touchZoomRotate.disableRotation();
    map.on('error', ({error}) => console.warn(error));
    // Screenshots wait until the attribute is removed.
    map.on('render', () => container.setAttribute('data-rendering', ''));
    map.on('idle', () => container.removeAttribute('data-rendering'));
    return map;
}

function addOverlayLayers(map: MapLibreMap): void {
    const source = {type: 'geojson', data: mapLayers.createPointData(null)} as const;
    map.addLayer({id: 'miette-current-leg', type: 'line', source, ...mapLayers.currentLegLayerStyle});
    map.addLayer({id: 'miette-route', type: 'line', source, ...mapLayers.routeLayerStyle});
    map.addLayer({id: 'miette-position', type: 'circle', source, ...mapLayers.positionLayerStyle});
}

function MarkerPortal({map, marker}: {map: MapLibreMap; marker: MapMarker}): ReactElement {
    const [element] = useState(() => document.createElement('div'));
    const {lat, lng} = marker.position;
    useEffect(() => {
        const mapMarker = new Marker({element}).setLngLat([lng, lat]).addTo(map);
        // The marker's content has its own role and label.
        element.removeAttribute('role');
        element.removeAttribute('aria-label');
        return () => {
            mapMarker.remove();
        };
    }, [element, lat, lng, map]);
    return createPortal(<div onClick={() => marker.onPress()}>{marker.content}</div>, element);
}

function MapOverlays({map, ...props}: MapViewProps & {map: MapLibreMap}): ReactElement[] {
    const {route, currentLeg, markers, positionSource, cameraPoints} = props;
    const position = useSyncExternalStore(positionSource.subscribe, positionSource.getPosition);
    useEffect(() => {
        map.getSource<GeoJSONSource>('miette-route')?.setData(mapLayers.createLineData(route));
        map.getSource<GeoJSONSource>('miette-current-leg')?.setData(mapLayers.createLineData(currentLeg));
    }, [currentLeg, map, route]);
    useEffect(() => {
        map.getSource<GeoJSONSource>('miette-position')?.setData(mapLayers.createPointData(position));
    }, [map, position]);
    useEffect(() => {
        map.fitBounds(mapLayers.calculateBounds(cameraPoints), {padding: mapLayers.CAMERA_PADDING, linear: true});
    }, [cameraPoints, map]);
    return markers.map(marker => <MarkerPortal key={marker.id} map={map} marker={marker} />);
}

function StyledMap(props: MapViewProps): ReactElement {
    const {styleJson, cameraPoints} = props;
    const containerRef = useRef<HTMLDivElement>(null);
    const [initialBounds] = useState(() => mapLayers.calculateBounds(cameraPoints));
    const [loadedMap, setLoadedMap] = useState<MapLibreMap | null>(null);
    useEffect(() => {
        const map = createMap(containerRef.current!, styleJson, initialBounds);
        map.once('style.load', () => {
            addOverlayLayers(map);
            setLoadedMap(map);
        });
        return () => map.remove();
    }, [initialBounds, styleJson]);
    return (
        <div ref={containerRef} className="map" data-rendering="">
            {loadedMap && <MapOverlays map={loadedMap} {...props} />}
        </div>
    );
}

export function BrowserMapView(props: MapViewProps): ReactElement {
    return <StyledMap key={props.styleJson} {...props} />;
}
