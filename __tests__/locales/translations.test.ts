import {createI18n} from '../../src/locales/createI18n';
import {en} from '../../src/locales/en';
import {fr} from '../../src/locales/fr';

function listEntries(resource: object, keyPrefix = ''): [string, string][] {
    return Object.entries(resource).flatMap(([key, value]) =>
        typeof value === 'string' ? [[keyPrefix + key, value]] : listEntries(value, `${keyPrefix}${key}.`),
    );
}

const listKeys = (resource: object) =>
    listEntries(resource)
        .map(([key]) => key)
        .sort();

const listPlaceholdersByKey = (resource: object) =>
    Object.fromEntries(listEntries(resource).map(([key, text]) => [key, new Set(text.match(/{{.*?}}|<.*?>/g))]));

describe('translations', () => {
    it('has the same keys in English and French', () => {
        expect(listKeys(fr)).toEqual(listKeys(en));
    });

    it('has the same placeholders and tags in English and French', () => {
        expect(listPlaceholdersByKey(fr)).toEqual(listPlaceholdersByKey(en));
    });

    it('has no empty text', () => {
        expect(listEntries({en, fr}).filter(([, text]) => text.trim() === '')).toEqual([]);
    });

    it('has a singular and a plural of every counted text', () => {
        const listStems = (suffix: string) =>
            listKeys(en)
                .filter(key => key.endsWith(suffix))
                .map(key => key.slice(0, -suffix.length));

        expect(listStems('_one')).toEqual(listStems('_other'));
    });

    it('never lets French punctuation wrap onto its own line', () => {
        expect(listEntries(fr).filter(([, text]) => / [?!:;»]|« /.test(text))).toEqual([]);
    });

    it.each([
        ['en', 0, '0 stops'],
        ['en', 1, '1 stop'],
        ['fr', 0, '0 étape'],
        ['fr', 2, '2 étapes'],
    ] as const)('applies the plural rules of %s to %d', (locale, count, expected) => {
        expect(createI18n(locale).t('common.stops', {count})).toBe(expected);
    });
});
