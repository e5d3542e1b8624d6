import {OPERATOR_ERROR_STATUS} from '@miette/domain';
import {flattenObject, mapValues} from 'es-toolkit';
import {en} from '../src/locales/en';
import {fr} from '../src/locales/fr';

const listPlaceholders = messages =>
    mapValues(flattenObject(messages), text => text.match(/%{\w+}|\|{4}/g)?.sort() ?? []);

describe('locales', () => {
    it('have the same keys, values and plural forms in both languages', () => {
        expect(listPlaceholders(fr)).toEqual(listPlaceholders(en));
    });

    it('translate every operator error code', () => {
        expect(Object.keys(en.errors)).toEqual(expect.arrayContaining(Object.keys(OPERATOR_ERROR_STATUS)));
    });
});
