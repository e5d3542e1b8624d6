import {MenuItem, TextField} from '@mui/material';
import type {ReactElement} from 'react';
import {useController} from 'react-hook-form';

interface ChoiceInputProps {
    source: string;
    label: string;
    hint?: string;
    choices: {value: string | number; label: string}[];
}

/** A drop-down without the empty choice that react-admin's `SelectInput` adds. */
export function ChoiceInput({source, label, hint, choices}: ChoiceInputProps): ReactElement {
    const {field, fieldState} = useController({name: source});
    return (
        <TextField
            select
            name={source}
            label={label}
            value={field.value ?? ''}
            onChange={field.onChange}
            onBlur={field.onBlur}
            error={fieldState.invalid}
            helperText={fieldState.error?.message ?? hint}>
            {choices.map(choice => (
                <MenuItem key={choice.value} value={choice.value}>
                    {choice.label}
                </MenuItem>
            ))}
        </TextField>
    );
}
