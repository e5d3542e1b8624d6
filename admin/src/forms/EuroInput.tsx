import {InputAdornment, TextField} from '@mui/material';
import {useState, type ReactElement} from 'react';
import {useController} from 'react-hook-form';
import {useI18n} from '../hooks/useI18n';
import {parseEuros} from '../utils/euros';

/** The operator types euros, and the field holds cents, or NaN while the text is not an amount. */
export function EuroInput({source, label, hint}: {source: string; label: string; hint?: string}): ReactElement {
    const {formatAmount} = useI18n();
    const {field, fieldState} = useController<Record<string, number>>({name: source});
    const [typedText, setTypedText] = useState('');
    return (
        <TextField
            name={source}
            label={label}
            inputRef={field.ref}
            value={Object.is(parseEuros(typedText), field.value) ? typedText : formatAmount(field.value)}
            onChange={event => {
                setTypedText(event.target.value);
                field.onChange(parseEuros(event.target.value));
            }}
            onBlur={field.onBlur}
            error={fieldState.invalid}
            helperText={fieldState.error?.message ?? hint}
            slotProps={{
                htmlInput: {inputMode: 'decimal'},
                input: {endAdornment: <InputAdornment position="end">€</InputAdornment>},
            }}
        />
    );
}
