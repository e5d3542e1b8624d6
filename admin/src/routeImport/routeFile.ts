import {latitudeSchema, longitudeSchema, type Polyline} from '@miette/domain';
import {gpx, kml} from '@tmcw/togeojson';
import {DOMParser, onErrorStopParsing} from '@xmldom/xmldom';
import type {GeoJSON, Position} from 'geojson';
import {z} from 'zod';
import {CodedError} from '../utils/CodedError';

/** A GeoJSON position is `[lng, lat]`, optionally followed by an elevation and a time. */
const lineSchema = z.array(
    z.tuple([longitudeSchema, latitudeSchema], z.unknown()).transform(([lng, lat]): Polyline[number] => [lat, lng]),
);

function convertXmlToGeoJson(text: string): GeoJSON {
    const xmlDocument = new DOMParser({onError: onErrorStopParsing}).parseFromString(text, 'text/xml');
    const rootName = xmlDocument.documentElement?.localName;
    if (rootName === 'kml') {
        const geometries = kml(xmlDocument).features.flatMap(feature => feature.geometry ?? []);
        return {type: 'GeometryCollection', geometries};
    }
    if (rootName !== 'gpx') {
        throw new SyntaxError('the root element is neither gpx nor kml');
    }
    // Route planners export one walk twice: as a detailed `trk` and as a coarse `rte`.
    const {features} = gpx(xmlDocument);
    const tracks = features.filter(feature => feature.properties?._gpxType === 'trk');
    return {type: 'FeatureCollection', features: tracks.length > 0 ? tracks : features};
}

function listLines(geoJson: GeoJSON | null): Position[][] {
    switch (geoJson?.type) {
        case 'FeatureCollection':
            return geoJson.features.flatMap(listLines);
        case 'GeometryCollection':
            return geoJson.geometries.flatMap(listLines);
        case 'Feature':
            return listLines(geoJson.geometry);
        case 'MultiLineString':
            return geoJson.coordinates;
        case 'LineString':
            return [geoJson.coordinates];
        default:
            return [];
    }
}

function parseLines(text: string): Position[][] {
    try {
        return listLines(text.startsWith('{') ? JSON.parse(text) : convertXmlToGeoJson(text));
    } catch (error) {
        throw new CodedError('route_file_unreadable', 'file must be well-formed GPX, KML or GeoJSON in UTF-8', {
            cause: error,
        });
    }
}

/** Returns the lines of a GPX, KML or GeoJSON file in the file's order. Points and areas are ignored. */
export function readRouteLines(text: string): Polyline[] {
    const lines = z.array(lineSchema).safeParse(parseLines(text.trim()));
    if (!lines.success) {
        throw new CodedError(
            'route_invalid_coordinates',
            'file must give each position as a WGS 84 longitude and latitude',
        );
    }
    return lines.data.filter(line => line.length >= 2);
}
