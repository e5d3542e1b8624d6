import {parseOptions} from '../../screenshots/parseOptions';

describe('parseOptions', () => {
    it('selects both locales and both sizes by default', () => {
        expect(parseOptions([])).toMatchObject({locales: ['en', 'fr'], sizeNames: ['390x844', '320x568']});
    });

    it('collects a repeated --name', () => {
        expect(parseOptions(['--name', 'map', '--name', 'quiz']).nameFilters).toEqual(['map', 'quiz']);
    });

    it('names the option whose value is invalid', () => {
        expect(() => parseOptions(['--locale', 'de'])).toThrow('--locale: Invalid option: expected one of "en"|"fr"');
    });
});
