import {Alert, Button, FormHelperText, type ButtonProps} from '@mui/material';
import type {ReactElement, ReactNode, SyntheticEvent} from 'react';
import {RecordContextProvider} from 'react-admin';
import {FormProvider, useFormContext, useFormState, type FieldValues, type UseFormReturn} from 'react-hook-form';
import {useI18n} from '../hooks/useI18n';
import {useIsUploading} from './UploadButton';

export interface SchemaFormProps<Values extends FieldValues> {
    form: UseFormReturn<Values>;
    /** `SubmitError` shows a rejection, and the form keeps its values. */
    onSubmit: (values: Values) => Promise<unknown>;
    onInvalid?: () => void;
    children: ReactNode;
}

export function SchemaForm<Values extends FieldValues>(props: SchemaFormProps<Values>): ReactElement {
    const {form, onSubmit, onInvalid, children} = props;
    const {translateError} = useI18n();

    async function submitValues(values: Values): Promise<void> {
        try {
            await onSubmit(values);
        } catch (error) {
            form.setError('root.submit', {message: translateError(error)});
        }
    }

    function handleSubmit(event: SyntheticEvent): Promise<void> {
        // React events bubble through portals, from a dialog's form to the form behind it.
        event.stopPropagation();
        return form.handleSubmit(submitValues, onInvalid)(event);
    }

    return (
        // Without a record, react-admin's inputs take their values from the form alone.
        <RecordContextProvider value={undefined}>
            <FormProvider {...form}>
                <form noValidate onSubmit={handleSubmit}>
                    {children}
                </form>
            </FormProvider>
        </RecordContextProvider>
    );
}

export function SubmitButton(props: ButtonProps): ReactElement {
    const {isSubmitting} = useFormState();
    const isUploading = useIsUploading();
    return <Button type="submit" variant="contained" loading={isSubmitting} disabled={isUploading} {...props} />;
}

export function SubmitError(): ReactNode {
    const message = useFormState().errors.root?.submit?.message;
    return message && <Alert severity="error">{message}</Alert>;
}

/** The error of a field that has no text input of its own, such as a list. */
export function FieldError({name}: {name: string}): ReactNode {
    const message = useFormContext().getFieldState(name, useFormState()).error?.message;
    return (
        message && (
            <FormHelperText error data-field={name}>
                {message}
            </FormHelperText>
        )
    );
}
