import {Camera, type CameraRef, GeoJSONSource, Layer, Map, Marker} from '@maplibre/maplibre-react-native';
import {type ReactElement, useEffect, useMemo, useRef, useState, useSyncExternalStore} from 'react';
import {
    calculateBounds,
    CAMERA_PADDING,
    createLineData,
    createPointData,
    currentLegLayerStyle,
    MAX_ZOOM,
    positionLayerStyle,
    routeLayerStyle,
} from '../mapLayers';
import type {MapViewProps} from '../MapView';

const PADDING = {top: CAMERA_PADDING, right: CAMERA_PADDING, bottom: CAMERA_PADDING, left: CAMERA_PADDING};
const CAMERA_ANIMATION_MS = 500;

function PositionLayer({positionSource}: Pick<MapViewProps, 'positionSource'>): ReactElement {
    const position = useSyncExternalStore(positionSource.subscribe, positionSource.getPosition);
    return (
        <GeoJSONSource id="miette-position" data={createPointData(position)}>
            <Layer id="miette-position" afterId="miette-route" type="circle" {...positionLayerStyle} />
        </GeoJSONSource>
    );
}

export function MapLibreMapView({
    styleJson,
    route,
    currentLeg,
    markers,
    positionSource,
    cameraPoints,
}: MapViewProps): ReactElement {
    const cameraRef = useRef<CameraRef>(null);
    const [isStyleLoaded, setIsStyleLoaded] = useState(false);
    const [initialViewState] = useState(() => ({bounds: calculateBounds(cameraPoints), padding: PADDING}));
    const routeData = useMemo(() => createLineData(route), [route]);
    const currentLegData = useMemo(() => createLineData(currentLeg), [currentLeg]);

    // The `bounds` prop would ignore a request to return to the same bounds after the user has panned.
    useEffect(() => {
        if (isStyleLoaded) {
            const options = {padding: PADDING, duration: CAMERA_ANIMATION_MS, easing: 'ease'} as const;
            cameraRef.current?.fitBounds(calculateBounds(cameraPoints), options);
        }
    }, [cameraPoints, isStyleLoaded]);

    return (
        <Map
            mapStyle={styleJson}
            // A SurfaceView does not follow the stack's transitions.
            androidView="texture"
            attribution={false}
            logo={false}
            compass={false}
            touchPitch={false}
            touchRotate={false}
            onDidFinishLoadingStyle={() => setIsStyleLoaded(true)}>
            <Camera ref={cameraRef} initialViewState={initialViewState} maxZoom={MAX_ZOOM} />
            <GeoJSONSource id="miette-current-leg" data={currentLegData}>
                <Layer id="miette-current-leg" type="line" {...currentLegLayerStyle} />
            </GeoJSONSource>
            <GeoJSONSource id="miette-route" data={routeData}>
                {/* Without `afterId`, Android restores the layers in arbitrary order when the style changes. */}
                <Layer id="miette-route" afterId="miette-current-leg" type="line" {...routeLayerStyle} />
            </GeoJSONSource>
            <PositionLayer positionSource={positionSource} />
            {markers.map(({id, position, content, onPress}) => (
                <Marker key={id} id={id} lngLat={[position.lng, position.lat]} onPress={() => onPress()}>
                    {content}
                </Marker>
            ))}
        </Map>
    );
}
