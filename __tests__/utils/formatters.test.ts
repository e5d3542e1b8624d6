import {createFormatters} from '../../src/utils/formatters';

describe('createFormatters', () => {
    it.each([
        ['formatPrice', 7000, '€70.00', '70,00 €'],
        ['formatLongDate', '2027-01-08', 'Friday 8 January 2027', 'vendredi 8 janvier 2027'],
        ['formatShortDate', '2027-01-08', '8 Jan 2027', '8 janv. 2027'],
        ['formatWeekday', 0, 'Sunday', 'dimanche'],
        ['formatDuration', 45, '45 min', '45 min'],
        ['formatDuration', 120, '2 h', '2 h'],
        ['formatDuration', 125, '2 h 05', '2 h 05'],
        ['formatDistance', 347, '350 m', '350 m'],
        ['formatDistance', 996, '1.0 km', '1,0 km'],
        ['formatFileSize', 20_000, '0.1 MB', '0,1 Mo'],
    ])('%s formats %j as %s in English and %s in French', (formatterName, value, expectedEnglish, expectedFrench) => {
        const results = [createFormatters('en'), createFormatters('fr')].map(formatters =>
            formatters[formatterName](value).replace(/\s/g, ' '),
        );

        expect(results).toEqual([expectedEnglish, expectedFrench]);
    });
});
