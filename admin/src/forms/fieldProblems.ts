import {get, set, type FieldErrors, type FieldValues} from 'react-hook-form';
import type {z} from 'zod';
import type {I18n} from '../hooks/useI18n';

export interface FieldProblem {
    /** The name of the form field, such as `stops.2.name.fr`. */
    path: string;
    /** In the operator's language. */
    message: string;
}

function translateIssue(issue: z.core.$ZodIssue, {translate, formatPrice}: I18n): string {
    const fieldName = String(issue.path.at(-1));
    const isAmount = fieldName.endsWith('Cents');
    const formatLimit = (limit: number | bigint): string => (isAmount ? formatPrice(Number(limit)) : String(limit));
    switch (issue.code) {
        case 'too_small':
            return issue.origin === 'string'
                ? translate('validation.required')
                : translate('validation.minimum', {limit: formatLimit(issue.minimum)});
        case 'too_big':
            return translate('validation.maximum', {limit: formatLimit(issue.maximum)});
        case 'invalid_type':
            if (issue.expected === 'string') {
                return translate('validation.required');
            }
            return translate(isAmount ? 'validation.amount' : 'validation.integer');
        case 'invalid_format':
            if (issue.format === 'email' || issue.format === 'date') {
                return translate(issue.format === 'email' ? 'validation.email' : 'validation.date');
            }
            return translate(fieldName === 'code' ? 'validation.code' : 'validation.time');
        default:
            if (issue.code === 'custom' && issue.params?.maxLength) {
                return translate('validation.maxLength', {limit: issue.params.maxLength});
            }
            return translate(fieldName === 'endDate' ? 'validation.endDate' : 'validation.invalid');
    }
}

export function listSchemaProblems(error: z.ZodError | undefined, i18n: I18n): FieldProblem[] {
    return (error?.issues ?? []).map(issue => ({path: issue.path.join('.'), message: translateIssue(issue, i18n)}));
}

/** A field shows its first problem. A list keeps its own message beside the errors of its items. */
export function convertToFieldErrors<Values extends FieldValues>(problems: FieldProblem[]): FieldErrors<Values> {
    const errors: FieldErrors<Values> = {};
    for (const {path, message} of problems) {
        set(errors, path, Object.assign({type: 'validate', message}, get(errors, path)));
    }
    return errors;
}
