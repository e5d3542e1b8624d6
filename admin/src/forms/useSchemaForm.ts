import {useForm, type DefaultValues, type FieldValues, type UseFormReturn} from 'react-hook-form';
import type {z} from 'zod';
import {useI18n} from '../hooks/useI18n';
import {convertToFieldErrors, listSchemaProblems} from './fieldProblems';

/** Unlike react-admin's `Form`, this reads `defaultValues` once, so a refetch never overwrites dirty fields. */
export function useSchemaForm<Values extends FieldValues>(
    schema: z.ZodType<Values>,
    defaultValues: DefaultValues<NoInfer<Values>>,
): UseFormReturn<Values> {
    const i18n = useI18n();
    return useForm<Values>({
        defaultValues,
        resolver: values => {
            const result = schema.safeParse(values);
            return result.success
                ? {values: result.data, errors: {}}
                : {values: {}, errors: convertToFieldErrors<Values>(listSchemaProblems(result.error, i18n))};
        },
    });
}
