import {createFormatters} from '../../src/utils/formatters';

const english = createFormatters('en');
const french = createFormatters('fr');

describe('createFormatters', () => {
    it('formats a price for each language', () => {
        expect([english.formatPrice(7000), french.formatPrice(7000)]).toEqual(['€70.00', '70,00\u00a0€']);
    });

    it('formats a booking date for each language', () => {
        expect([english.formatLongDate('2027-08-01'), french.formatLongDate('2027-08-02')]).toEqual([
            'Sunday 1 August 2027',
            'lundi 2 août 2027',
        ]);
    });

    it('writes the first of a month as an ordinal in French', () => {
        expect(french.formatLongDate('2027-08-01')).toBe('dimanche 1er août 2027');
    });

    it.each([
        [45, '45\u00a0min'],
        [120, '2\u00a0h'],
        [125, '2\u00a0h\u00a005'],
    ])('formats a duration of %d minutes', (durationMin, expected) => {
        expect(english.formatDuration(durationMin)).toBe(expected);
    });

    it.each([
        [344, '340\u00a0m'],
        [996, '1,0\u00a0km'],
        [2440, '2,4\u00a0km'],
    ])('formats a distance of %d m', (distanceM, expected) => {
        expect(french.formatDistance(distanceM)).toBe(expected);
    });

    it('rounds a file size up', () => {
        expect([english.formatFileSize(1), french.formatFileSize(6_110_000)]).toEqual(['0.1\u00a0MB', '6,2\u00a0Mo']);
    });
});
