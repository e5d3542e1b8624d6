import fc from 'fast-check';
import {areAllStopsDone, findNextStop} from '../../src';

const STOP_IDS = ['a', 'b', 'c', 'd'];
const STOPS = STOP_IDS.map(id => ({id}));

describe('findNextStop', () => {
    it('returns the first stop when none is done', () => {
        expect(findNextStop(STOPS, new Set())).toEqual({id: 'a'});
    });

    it('continues after the furthest done stop when one was skipped', () => {
        expect(findNextStop(STOPS, new Set(['a', 'c']))).toEqual({id: 'd'});
    });

    it('returns to the skipped stop once the last is done', () => {
        expect(findNextStop(STOPS, new Set(['a', 'c', 'd']))).toEqual({id: 'b'});
    });

    it('returns null exactly when all stops are done', () => {
        const property = fc.property(fc.subarray(STOP_IDS), doneStopIds => {
            expect(findNextStop(STOPS, new Set(doneStopIds)) === null).toBe(doneStopIds.length === 4);
        });
        fc.assert(property, {seed: 1});
    });
});

describe('areAllStopsDone', () => {
    it('returns false for a tour whose stops are not loaded', () => {
        expect(areAllStopsDone([], new Set(['a']))).toBe(false);
    });

    it('ignores progress on a stop that is no longer in the tour', () => {
        expect(areAllStopsDone(STOPS, new Set(['a', 'b', 'c', 'archived']))).toBe(false);
    });
});
