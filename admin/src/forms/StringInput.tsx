import {LOCALES} from '@miette/domain';
import {identity} from 'es-toolkit';
import type {ReactElement} from 'react';
import {TextInput, type TextInputProps} from 'react-admin';
import {Columns} from '../components/Columns';
import {useI18n} from '../hooks/useI18n';

/** An empty value stays `''`, where react-admin's `TextInput` stores null. */
export function StringInput(props: TextInputProps): ReactElement {
    return <TextInput parse={identity} helperText={false} {...props} />;
}

/** The browser's own picker. The value is `YYYY-MM-DD` or `HH:mm`, and never a `Date`. */
export function PickerInput(props: TextInputProps & {type: 'date' | 'time'}): ReactElement {
    return <StringInput slotProps={{inputLabel: {shrink: true}}} {...props} />;
}

interface TranslatedInputProps {
    source: string;
    label: string;
    hint?: string;
    minRows?: number;
}

/** English and French side by side. */
export function TranslatedInput({source, label, hint, minRows}: TranslatedInputProps): ReactElement {
    const {translate} = useI18n();
    return (
        <Columns>
            {LOCALES.map((locale, index) => (
                <StringInput
                    key={locale}
                    source={`${source}.${locale}`}
                    label={translate(`common.inLanguage.${locale}`, {label})}
                    helperText={(index === 0 && hint) ?? false}
                    multiline={minRows !== undefined}
                    minRows={minRows}
                    slotProps={{htmlInput: {lang: locale}}}
                />
            ))}
        </Columns>
    );
}
