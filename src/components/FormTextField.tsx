import type {ReactElement} from 'react';
import {useController, type Control, type FieldPath, type FieldValues} from 'react-hook-form';
import {TextField, type TextFieldProps} from './TextField';

interface FormTextFieldProps<Values extends FieldValues, Output> extends Omit<TextFieldProps, 'errorMessage'> {
    control: Control<Values, unknown, Output>;
    name: FieldPath<Values>;
    /** Shown while the form's schema refuses the value. */
    invalidMessage: string;
}

export function FormTextField<Values extends FieldValues, Output>({
    control,
    name,
    invalidMessage,
    ...fieldProps
}: FormTextFieldProps<Values, Output>): ReactElement {
    const {field, fieldState} = useController({control, name});
    return (
        <TextField
            ref={field.ref}
            value={field.value}
            onChangeText={field.onChange}
            onBlur={field.onBlur}
            errorMessage={fieldState.invalid ? invalidMessage : null}
            {...fieldProps}
        />
    );
}
