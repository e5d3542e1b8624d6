import {listStaleDirectionIndexes} from '../src/screens/Tours/staleDirections';

const createStop = (id, text = 'Turn left') => ({id, walkingDirections: {en: text, fr: text}});

const SAVED_STOPS = ['a', 'b', 'c', 'd'].map(id => createStop(id));
const [STOP_A, STOP_B, STOP_C, STOP_D] = SAVED_STOPS;

describe('listStaleDirectionIndexes', () => {
    it.each([
        ['the order is unchanged', SAVED_STOPS, []],
        ['two stops are swapped', [STOP_B, STOP_A, STOP_C, STOP_D], [0, 1, 2]],
        ['a stop is removed', [STOP_A, STOP_C, STOP_D], [1]],
        ['a new stop becomes the first', [createStop(null), ...SAVED_STOPS], [1]],
        ['the directions after a removed stop are rewritten', [STOP_A, createStop('c', 'Turn right'), STOP_D], []],
    ])('returns the affected indexes when %s', (_description, stops, expectedIndexes) => {
        expect(listStaleDirectionIndexes(stops, SAVED_STOPS)).toEqual(expectedIndexes);
    });
});
