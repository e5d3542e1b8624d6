import 'maplibre-gl/dist/maplibre-gl.css';
import {latitudeSchema, longitudeSchema, type Coordinates, type Polyline} from '@miette/domain';
import {Alert, Box, Stack} from '@mui/material';
import {
    Layer,
    Map as MapView,
    Marker,
    NavigationControl,
    ScaleControl,
    Source,
    type MapProps,
    type MapRef,
} from '@vis.gl/react-maplibre';
import {addProtocol, LngLatBounds, type StyleSpecification} from 'maplibre-gl';
import {Protocol} from 'pmtiles';
import {useRef, type ReactElement} from 'react';
import {useFormContext, useWatch} from 'react-hook-form';
import {z} from 'zod';
import {useI18n} from '../../hooks/useI18n';
import {colors} from '../../styles/theme';
import {roundCoordinate} from '../../utils/coordinates';
import {StopNumber} from './StopNumber';
import type {TourFormValues} from './tourFormValues';
import {useCityMapStyle} from './useCityMapStyle';

addProtocol('pmtiles', new Protocol().tile);

const positionSchema = z.object({lat: latitudeSchema, lng: longitudeSchema});

const BLANK_STYLE: StyleSpecification = {version: 8, sources: {}, layers: []};
const EDITED_PIN_STYLE = {zIndex: 1, cursor: 'grab'};

/** Without a route or a pin, the map opens on its style's own centre. */
function getInitialViewState(
    style: StyleSpecification,
    polyline: Polyline,
    pins: Coordinates[],
): MapProps['initialViewState'] {
    const bounds = new LngLatBounds();
    polyline.forEach(([lat, lng]) => bounds.extend([lng, lat]));
    pins.forEach(({lat, lng}) => bounds.extend([lng, lat]));
    return bounds.isEmpty()
        ? {longitude: style.center?.[0], latitude: style.center?.[1], zoom: style.zoom}
        : {bounds, fitBoundsOptions: {padding: 56, maxZoom: 16}};
}

function RouteLine({polyline}: {polyline: Polyline}): ReactElement {
    return (
        <Source type="geojson" data={{type: 'LineString', coordinates: polyline.map(([lat, lng]) => [lng, lat])}}>
            <Layer
                type="line"
                layout={{'line-cap': 'round', 'line-join': 'round'}}
                paint={{'line-color': colors.primary, 'line-width': 4, 'line-dasharray': [0, 1.7]}}
            />
        </Source>
    );
}

interface TourMapProps {
    height: number;
    /** The stop that a click on the map places and whose pin can be dragged. */
    editedStopIndex?: number;
    onSelectStop?: (stopIndex: number) => void;
}

export function TourMap({height, editedStopIndex, onSelectStop}: TourMapProps): ReactElement {
    const {translate} = useI18n();
    const {setValue} = useFormContext<TourFormValues>();
    const {city, polyline, pins} = useWatch({
        compute: (values: TourFormValues) => ({
            city: values.city,
            polyline: values.polyline,
            pins: values.stops.flatMap((stop, index) => {
                const position = positionSchema.safeParse(stop).data;
                return position ? [{...position, index}] : [];
            }),
        }),
    });
    const mapRef = useRef<MapRef>(null);
    const styleQuery = useCityMapStyle(city);
    const mapStyle = styleQuery.data ?? BLANK_STYLE;

    function setEditedStopPosition({lat, lng}: Coordinates): void {
        if (editedStopIndex !== undefined) {
            // A drag leaves the focus where it was, and a focused `NumberInput` does not show a new value.
            mapRef.current?.getCanvas().focus({preventScroll: true});
            setValue(`stops.${editedStopIndex}.lat`, roundCoordinate(lat), {shouldDirty: true});
            setValue(`stops.${editedStopIndex}.lng`, roundCoordinate(lng), {shouldDirty: true});
        }
    }

    return (
        <Stack spacing={1}>
            <Box
                sx={{height, borderRadius: 1.5, overflow: 'hidden', bgcolor: colors.neutralTint, isolation: 'isolate'}}>
                {!styleQuery.isPending && (
                    <MapView
                        ref={mapRef}
                        mapStyle={mapStyle}
                        initialViewState={getInitialViewState(mapStyle, polyline, pins)}
                        locale={{
                            'Map.Title': translate('tours.map.title'),
                            'NavigationControl.ZoomIn': translate('tours.map.zoomIn'),
                            'NavigationControl.ZoomOut': translate('tours.map.zoomOut'),
                        }}
                        cursor={editedStopIndex === undefined ? undefined : 'crosshair'}
                        scrollZoom={false}
                        dragRotate={false}
                        renderWorldCopies={false}
                        onClick={event => setEditedStopPosition(event.lngLat)}>
                        <NavigationControl showCompass={false} />
                        <ScaleControl />
                        {polyline.length > 1 && <RouteLine polyline={polyline} />}
                        {pins.map(({lat, lng, index}) => (
                            <Marker
                                key={index}
                                latitude={lat}
                                longitude={lng}
                                style={index === editedStopIndex ? EDITED_PIN_STYLE : undefined}
                                draggable={index === editedStopIndex}
                                onDragEnd={event => setEditedStopPosition(event.lngLat)}
                                onClick={() => onSelectStop?.(index)}>
                                <StopNumber index={index} isHighlighted={index === editedStopIndex} />
                            </Marker>
                        ))}
                    </MapView>
                )}
            </Box>
            {polyline.length === 0 && editedStopIndex !== undefined && (
                <Alert severity="info" role="note">
                    {translate('tours.map.noRoute')}
                </Alert>
            )}
            {styleQuery.isError && (
                <Alert severity="info" role="note">
                    {translate('tours.map.unavailable', {city})}
                </Alert>
            )}
        </Stack>
    );
}
