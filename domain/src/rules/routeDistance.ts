import CheapRuler from 'cheap-ruler';
import type {Coordinates} from '../schemas/common';
import type {Polyline} from '../schemas/content';

/** Beyond this distance from the route, the distance to the next stop is a straight line. */
export const OFF_ROUTE_THRESHOLD_M = 200;

/** Two parts of the route whose distances from a position differ by less than this are the same street. */
const SAME_STREET_TOLERANCE_M = 25;

/** `[lng, lat]`, the order that cheap-ruler uses. */
type Point = [number, number];

/** The consecutive segments between two of the route's points. */
interface RouteSection {
    startIndex: number;
    endIndex: number;
}

/** What `measureDistanceToStop` needs, calculated once for a tour. */
export interface RouteIndex {
    ruler: CheapRuler;
    points: Point[];
    /** Distance along the route from its start to each of `points`. */
    pointOffsetsM: number[];
    sections: RouteSection[];
    stopPoints: Point[];
    /** Distance along the route from its start to each stop; never decreases. */
    stopOffsetsM: number[];
    /** The route's length when it ends where it starts, and otherwise `Infinity`. */
    loopLengthM: number;
}

export interface StopDistance {
    distanceM: number;
    isOffRoute: boolean;
}

interface Projection {
    /** Distance along the route from its start to the projected point. */
    offsetM: number;
    /** Distance from the position to the projected point. */
    deviationM: number;
}

type RouteLine = Pick<RouteIndex, 'ruler' | 'points' | 'pointOffsetsM'>;

const convertToPoint = ({lat, lng}: Coordinates): Point => [lng, lat];

function createRouteLine(polyline: Polyline): RouteLine {
    const ruler = new CheapRuler(polyline[0][0], 'meters');
    const points = polyline.map(([lat, lng]): Point => [lng, lat]);
    const pointOffsetsM = [0];
    for (let index = 1; index < points.length; index++) {
        pointOffsetsM.push(pointOffsetsM[index - 1] + ruler.distance(points[index - 1], points[index]));
    }
    return {ruler, points, pointOffsetsM};
}

function projectOntoSegment({ruler, points, pointOffsetsM}: RouteLine, segmentIndex: number, point: Point): Projection {
    const nearestPoint = ruler.pointOnLine([points[segmentIndex], points[segmentIndex + 1]], point).point;
    return {
        offsetM: pointOffsetsM[segmentIndex] + ruler.distance(points[segmentIndex], nearestPoint),
        deviationM: ruler.distance(point, nearestPoint),
    };
}

/** Returns the distance from `point` to each segment. */
function listDeviationsM({ruler, points}: RouteLine, point: Point): number[] {
    const deviationsM: number[] = [];
    for (let index = 0; index < points.length - 1; index++) {
        deviationsM.push(ruler.pointToSegmentDistance(point, points[index], points[index + 1]));
    }
    return deviationsM;
}

const findMinimum = (values: number[]): number => values.reduce((minimum, value) => Math.min(minimum, value), Infinity);

/**
 * Assigns each stop to a segment such that the stops stay in tour order and their total distance from the route is
 * least. The nearest segment alone is wrong where the route passes a stop twice, as at both ends of a loop.
 */
function assignStopsToSegments(line: RouteLine, stopPoints: Point[]): number[] {
    // costsM[stop][segment] is the least total deviation of the stops up to `stop` when `stop` is on `segment`.
    const costsM: number[][] = [];
    stopPoints.forEach((stopPoint, stopIndex) => {
        // Whole metres make two passes along one street tie, and a tie selects the earlier pass.
        const stopCostsM = listDeviationsM(line, stopPoint).map(Math.round);
        let earlierSegmentsCostM = Infinity;
        costsM[stopIndex - 1]?.forEach((previousCostM, segmentIndex) => {
            if (previousCostM >= earlierSegmentsCostM) {
                stopCostsM[segmentIndex] += earlierSegmentsCostM;
                return;
            }
            const previousOffsetM = projectOntoSegment(line, segmentIndex, stopPoints[stopIndex - 1]).offsetM;
            const backtrackM = Math.max(previousOffsetM - projectOntoSegment(line, segmentIndex, stopPoint).offsetM, 0);
            stopCostsM[segmentIndex] += Math.min(earlierSegmentsCostM, previousCostM + backtrackM);
            earlierSegmentsCostM = previousCostM;
        });
        costsM.push(stopCostsM);
    });
    const segmentIndexes: number[] = [];
    for (const stopCostsM of costsM.reverse()) {
        const candidateCostsM = stopCostsM.slice(0, (segmentIndexes[0] ?? Infinity) + 1);
        segmentIndexes.unshift(candidateCostsM.indexOf(findMinimum(candidateCostsM)));
    }
    return segmentIndexes;
}

function createSections(segmentCount: number): RouteSection[] {
    const sectionSize = Math.ceil(Math.sqrt(segmentCount));
    const sections: RouteSection[] = [];
    for (let startIndex = 0; startIndex < segmentCount; startIndex += sectionSize) {
        sections.push({startIndex, endIndex: Math.min(startIndex + sectionSize, segmentCount)});
    }
    return sections;
}

/** Returns the projections onto the nearest segment and those on the same street, in route order. */
function listNearestProjections(route: RouteIndex, point: Point): Projection[] {
    const {ruler, points, pointOffsetsM, sections} = route;
    const startDistancesM = sections.map(({startIndex}) => ruler.distance(point, points[startIndex]));
    const searchRadiusM = findMinimum(startDistancesM) + SAME_STREET_TOLERANCE_M;

    const segments: {index: number; deviationM: number}[] = [];
    sections.forEach(({startIndex, endIndex}, sectionIndex) => {
        // No part of a section is further from its start than the section is long.
        const lengthM = pointOffsetsM[endIndex] - pointOffsetsM[startIndex];
        if (startDistancesM[sectionIndex] - lengthM <= searchRadiusM) {
            for (let index = startIndex; index < endIndex; index++) {
                segments.push({
                    index,
                    deviationM: ruler.pointToSegmentDistance(point, points[index], points[index + 1]),
                });
            }
        }
    });

    const maxDeviationM = findMinimum(segments.map(({deviationM}) => deviationM)) + SAME_STREET_TOLERANCE_M;
    return segments
        .filter(({deviationM}) => deviationM <= maxDeviationM)
        .map(({index}) => projectOntoSegment(route, index, point));
}

/** `polyline` has at least two points and `stops` is in tour order. */
export function createRouteIndex(polyline: Polyline, stops: Coordinates[]): RouteIndex {
    const line = createRouteLine(polyline);
    const stopPoints = stops.map(convertToPoint);
    const stopOffsetsM: number[] = [];
    assignStopsToSegments(line, stopPoints).forEach((segmentIndex, stopIndex) => {
        const {offsetM} = projectOntoSegment(line, segmentIndex, stopPoints[stopIndex]);
        stopOffsetsM.push(Math.max(offsetM, stopOffsetsM.at(-1) ?? 0));
    });
    const lastIndex = polyline.length - 1;
    const isLoop = line.ruler.distance(line.points[0], line.points[lastIndex]) <= SAME_STREET_TOLERANCE_M;
    return {
        ...line,
        sections: createSections(lastIndex),
        stopPoints,
        stopOffsetsM,
        loopLengthM: isLoop ? line.pointOffsetsM[lastIndex] : Infinity,
    };
}

/**
 * Returns the walking distance along the route, forwards or back. Where several parts of the route are about equally
 * near `position`, the nearest one on the leg that leads to the stop is used.
 */
export function measureDistanceToStop(route: RouteIndex, position: Coordinates, stopIndex: number): StopDistance {
    const point = convertToPoint(position);
    const projections = listNearestProjections(route, point);
    const minDeviationM = findMinimum(projections.map(({deviationM}) => deviationM));
    const straightLineM = route.ruler.distance(point, route.stopPoints[stopIndex]);
    if (minDeviationM > OFF_ROUTE_THRESHOLD_M) {
        return {distanceM: straightLineM, isOffRoute: true};
    }

    const legStartM = route.stopOffsetsM[stopIndex - 1] ?? 0;
    const legEndM = route.stopOffsetsM[stopIndex];
    const isOnLeg = ({offsetM}: Projection): boolean => offsetM >= legStartM && offsetM <= legEndM;
    const getWalkingDistanceM = (candidate: Projection): number => {
        const distanceM = Math.abs(legEndM - candidate.offsetM);
        // Away from the leg, the shorter way around a loop may pass through the point where its two ends meet.
        return isOnLeg(candidate) ? distanceM : Math.min(distanceM, route.loopLengthM - distanceM);
    };
    projections.sort(
        (first, second) =>
            Math.round(first.deviationM) - Math.round(second.deviationM) ||
            getWalkingDistanceM(first) - getWalkingDistanceM(second),
    );
    const projection = projections.find(isOnLeg) ?? projections[0];
    // The nearest point of the route can be the stop itself while the position is still a street away.
    return {distanceM: Math.max(getWalkingDistanceM(projection), straightLineM), isOffRoute: false};
}

/** Returns the part of the route from the previous stop, or from the start, to the stop at `stopIndex`. */
export function getLegPolyline(route: RouteIndex, stopIndex: number): Polyline {
    return route.ruler
        .lineSliceAlong(route.stopOffsetsM[stopIndex - 1] ?? 0, route.stopOffsetsM[stopIndex], route.points)
        .map(([lng, lat]) => [lat, lng]);
}

export function measureRouteLengthM(polyline: Polyline): number {
    return polyline.length < 2 ? 0 : Math.round(createRouteLine(polyline).pointOffsetsM[polyline.length - 1]);
}

/** `polyline` has at least two points. */
export function measureDistanceFromRouteM(polyline: Polyline, position: Coordinates): number {
    return findMinimum(listDeviationsM(createRouteLine(polyline), convertToPoint(position)));
}

export function measureStraightLineM(from: Coordinates, to: Coordinates): number {
    return new CheapRuler(from.lat, 'meters').distance(convertToPoint(from), convertToPoint(to));
}
