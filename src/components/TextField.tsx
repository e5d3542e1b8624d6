import type {ReactElement, Ref} from 'react';
import {StyleSheet, TextInput, View, type TextInputProps} from 'react-native';
import {colors, MAX_FONT_SCALE, MIN_TARGET_SIZE, radii, spacing, textStyles} from '../styles/theme';
import {AppText} from './AppText';
import {FieldError} from './FieldError';

export interface TextFieldProps extends TextInputProps {
    ref?: Ref<TextInput>;
    label: string;
    hint?: string;
    errorMessage?: string | null;
}

export function TextField({label, hint, errorMessage, style, ...inputProps}: TextFieldProps): ReactElement {
    return (
        <View style={styles.field}>
            <AppText variant="strong" aria-hidden>
                {label}
            </AppText>
            <TextInput
                aria-label={label}
                maxFontSizeMultiplier={MAX_FONT_SCALE}
                placeholderTextColor={colors.secondaryText}
                style={[
                    styles.input,
                    inputProps.multiline && styles.multiline,
                    Boolean(errorMessage) && styles.invalid,
                    style,
                ]}
                {...inputProps}
            />
            <FieldError message={errorMessage} />
            {hint ? (
                <AppText variant="caption" color={colors.secondaryText}>
                    {hint}
                </AppText>
            ) : null}
        </View>
    );
}

const styles = StyleSheet.create({
    field: {gap: spacing.xs},
    input: {
        minHeight: MIN_TARGET_SIZE + spacing.xs,
        paddingHorizontal: spacing.md,
        paddingVertical: spacing.sm + spacing.xs,
        borderWidth: 1,
        borderColor: colors.secondaryText,
        borderRadius: radii.control,
        backgroundColor: colors.card,
        color: colors.text,
        fontSize: textStyles.body.fontSize,
    },
    // A fixed height makes the field scroll to its caret. A growing one would push the caret under the keyboard.
    multiline: {height: 144, textAlignVertical: 'top'},
    invalid: {borderColor: colors.primary, borderWidth: 2},
});
