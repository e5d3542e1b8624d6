import {getDurationRange, listNeighbourhoodOptions} from '../../src/utils/tourFilters';

describe('getDurationRange', () => {
    it.each([
        [120, 'short'],
        [121, 'medium'],
        [180, 'medium'],
        [181, 'long'],
    ])('returns the range of %d minutes', (durationMin, expected) => {
        expect(getDurationRange(durationMin)).toBe(expected);
    });
});

describe('listNeighbourhoodOptions', () => {
    it('lists each neighbourhood once, in alphabetical order', () => {
        const tours = ['Montmartre', 'Île de la Cité', 'Montmartre'].map(neighbourhood => ({
            city: 'Paris',
            neighbourhood,
        }));

        expect(listNeighbourhoodOptions(tours, 'fr').map(({label}) => label)).toEqual(['Île de la Cité', 'Montmartre']);
    });
});
