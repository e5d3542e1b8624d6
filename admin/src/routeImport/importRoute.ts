import {measureRouteLengthM, type Polyline} from '@miette/domain';
import {MAX_ROUTE_LENGTH_M, MAX_ROUTE_POINT_COUNT} from '@miette/domain/operator';
import {chunk, isEqual} from 'es-toolkit';
import simplify from 'simplify-js';
import {CodedError} from '../utils/CodedError';
import {roundCoordinate} from '../utils/coordinates';
import {MAX_ROUTE_GAP_M} from './limits';
import {readRouteLines} from './routeFile';

/** About 2 m, which also removes the GPS noise that would lengthen a recorded walk. */
const INITIAL_TOLERANCE_DEGREES = 0.00002;

/** Douglas-Peucker is recursive and, at worst, quadratic in the number of points that it is given. */
const SIMPLIFICATION_CHUNK_SIZE = 1000;

function joinLines(lines: Polyline[]): Polyline {
    lines.slice(1).forEach((line, previousIndex) => {
        const gapM = measureRouteLengthM([...lines[previousIndex].slice(-1), line[0]]);
        if (gapM > MAX_ROUTE_GAP_M) {
            throw new CodedError(
                'route_discontinuous',
                `line ${previousIndex + 2} must start within ${MAX_ROUTE_GAP_M} m of the end of the previous line, received ${gapM} m`,
            );
        }
    });
    const points: Polyline = lines.flat().map(([lat, lng]) => [roundCoordinate(lat), roundCoordinate(lng)]);
    return points.filter((point, index) => !isEqual(point, points[index - 1]));
}

function limitPointCount(polyline: Polyline): Polyline {
    let points = polyline.map(([lat, lng]) => ({x: lng, y: lat}));
    for (let tolerance = INITIAL_TOLERANCE_DEGREES; points.length > MAX_ROUTE_POINT_COUNT; tolerance *= 2) {
        points = chunk(points, SIMPLIFICATION_CHUNK_SIZE).flatMap(chunkPoints =>
            simplify(chunkPoints, tolerance, true),
        );
    }
    return points.map(({x, y}) => [y, x]);
}

/** Converts a GPX, KML or GeoJSON file to one polyline that a tour can store. */
export async function importRoute(file: Blob): Promise<Polyline> {
    const polyline = limitPointCount(joinLines(readRouteLines(await file.text())));
    if (polyline.length < 2) {
        throw new CodedError('route_without_line', 'file must contain a track, route or line with two distinct points');
    }
    const distanceM = measureRouteLengthM(polyline);
    if (distanceM > MAX_ROUTE_LENGTH_M) {
        throw new CodedError(
            'route_too_long',
            `route must be at most ${MAX_ROUTE_LENGTH_M} m long, received ${distanceM} m`,
        );
    }
    return polyline;
}
