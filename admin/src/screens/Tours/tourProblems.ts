import {LOCALES} from '@miette/domain';
import {MAX_STOP_DISTANCE_FROM_ROUTE_M, tourInputSchema, validateTourForPublication} from '@miette/domain/operator';
import {uniqBy} from 'es-toolkit';
import {listSchemaProblems, type FieldProblem} from '../../forms/fieldProblems';
import type {I18n} from '../../hooks/useI18n';
import {en} from '../../locales/en';
import {convertToTourInput, type TourFormValues} from './tourFormValues';

/** A draft only has to fit the schema. A published tour must also be complete. */
export function listTourProblems(values: TourFormValues, i18n: I18n): FieldProblem[] {
    const input = convertToTourInput(values);
    const schemaProblems = listSchemaProblems(tourInputSchema.safeParse(input).error, i18n);
    if (values.status === 'draft') {
        return schemaProblems;
    }
    const publicationProblems = validateTourForPublication(input).map(({code, path, distanceM = 0}) => ({
        path,
        message: i18n.translate(`tours.problems.${code}`, {distanceM, limit: MAX_STOP_DISTANCE_FROM_ROUTE_M}),
    }));
    return uniqBy([...schemaProblems, ...publicationProblems], problem => problem.path);
}

const isLabelledField = (key: string): key is keyof typeof en.tours.fields => key in en.tours.fields;
const isNumberedList = (key: string): key is keyof typeof en.tours.listItems => key in en.tours.listItems;

/** Turns `stops.2.name.fr` into "Stop 3 · Name (French)". */
export function describeField(path: string, {translate}: I18n): string {
    const keys = path.split('.');
    const label = keys
        .flatMap((key, index) => {
            if (isNumberedList(key) && index + 1 < keys.length) {
                return [translate(`tours.listItems.${key}`, {number: Number(keys[index + 1]) + 1})];
            }
            return isLabelledField(key) ? [translate(`tours.fields.${key}`)] : [];
        })
        .join(' · ');
    const locale = LOCALES.find(candidate => candidate === keys.at(-1));
    return locale ? translate(`common.inLanguage.${locale}`, {label}) : label;
}
