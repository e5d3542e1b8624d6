import fc from 'fast-check';
import {createRouteIndex, getLegPolyline, measureDistanceToStop, measureRouteLengthM} from '../../src';

/** Converts metres east and north of a point in Paris to coordinates. */
const createPosition = ([eastM, northM]: number[]) => ({lat: 48.85 + northM / 111_207, lng: 2.35 + eastM / 73_391});
const createPolyline = (points: number[][]) =>
    points.map(createPosition).map(({lat, lng}): [number, number] => [lat, lng]);
const createRoute = (points: number[][], stops: number[][]) =>
    createRouteIndex(createPolyline(points), stops.map(createPosition));
const measureDistanceM = (route, point: number[], stopIndex: number) =>
    Math.round(measureDistanceToStop(route, createPosition(point), stopIndex).distanceM);

const START = [0, 0];
const EAST = [400, 0];
const NORTH_EAST = [400, 300];
const NORTH = [0, 300];

describe('measureDistanceToStop', () => {
    const corner = createRoute([START, EAST, NORTH_EAST], [START, [200, 0], NORTH_EAST]);

    it('follows the streets around a corner', () => {
        expect(measureDistanceM(corner, START, 2)).toBe(700);
    });

    it('returns the distance back for a position past the stop', () => {
        expect(measureDistanceM(corner, [400, 100], 1)).toBe(300);
    });

    it('returns the distance back for a position just past a stop on a corner', () => {
        const route = createRoute([START, EAST, NORTH_EAST], [START, EAST, NORTH_EAST]);

        expect(measureDistanceM(route, [400, 20], 1)).toBe(20);
    });

    it('stays on the route 199 m away from it', () => {
        expect(measureDistanceToStop(corner, createPosition([0, -199]), 2).isOffRoute).toBe(false);
    });

    it('falls back to a straight line more than 200 m from the route', () => {
        expect(measureDistanceToStop(corner, createPosition([400, -201]), 2)).toEqual({
            distanceM: expect.closeTo(501, 0),
            isOffRoute: true,
        });
    });

    it('does not return 0 for a position in a side street level with the stop', () => {
        expect(measureDistanceM(corner, [200, -150], 1)).toBe(150);
    });

    it('finds the middle of a long street whose ends are further away than another street', () => {
        const laterStreet = [1000, 800, 600, 500, 400, 200, 0].map(eastM => [eastM, 100]);
        const route = createRoute([START, [1000, 0], ...laterStreet], [[0, 100]]);

        expect(measureDistanceM(route, [500, 0], 0)).toBe(1600);
    });

    describe('on a loop', () => {
        const loop = createRoute([START, EAST, NORTH_EAST, NORTH, START], [START, NORTH, START]);

        it('places the first stop at the start', () => {
            expect(measureDistanceM(loop, [50, 0], 0)).toBe(50);
        });

        it('places the last stop at the end', () => {
            expect(measureDistanceM(loop, [0, 100], 2)).toBe(100);
        });

        it('does not send a position beside the last stop around the loop again', () => {
            expect(measureDistanceM(loop, [10, 0], 2)).toBe(10);
        });

        it('returns the distance back for a position past the last stop', () => {
            expect(measureDistanceM(loop, [80, 0], 2)).toBe(80);
        });

        it('does not send a position that approaches the first stop along the last street around the loop', () => {
            expect(measureDistanceM(loop, [0, 80], 0)).toBe(80);
        });
    });

    describe('on an out-and-back street', () => {
        const street = createRoute([START, EAST, START, NORTH], [START, EAST, [100, 0], NORTH]);

        it('uses the outward pass for the stop at its end', () => {
            expect(measureDistanceM(street, [300, 5], 1)).toBe(100);
        });

        it('uses the return pass for the stop after it', () => {
            expect(measureDistanceM(street, [300, 5], 2)).toBe(200);
        });

        it('returns the distance back for a position past the stop on the return pass', () => {
            expect(measureDistanceM(street, [50, 5], 2)).toBe(50);
        });
    });

    it('does not depend on how many points a straight street has', () => {
        const positionsM = fc.integer({min: 0, max: 400});
        const property = fc.property(fc.array(positionsM), positionsM, (waypointsM, eastM) => {
            const waypoints = waypointsM.sort((first, second) => first - second).map(waypointM => [waypointM, 0]);
            const route = createRoute([START, ...waypoints, EAST], [START, [250, 0]]);
            expect(measureDistanceM(route, [eastM, 0], 1)).toBe(Math.abs(250 - eastM));
        });
        fc.assert(property, {seed: 1});
    });
});

describe('getLegPolyline', () => {
    it('returns the route between the previous stop and the given one', () => {
        const route = createRoute(
            [START, EAST, NORTH_EAST],
            [
                [100, 0],
                [400, 50],
            ],
        );

        expect(measureRouteLengthM(getLegPolyline(route, 1))).toBe(350);
    });
});
