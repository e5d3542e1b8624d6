import {Button as BaseButton} from '@rneui/themed';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {colors, MIN_TARGET_SIZE, radii, spacing} from '../styles/theme';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';

interface ButtonProps {
    label: string;
    onPress(): void;
    /** A screen has at most one `solid` button. */
    variant?: 'solid' | 'outline' | 'clear';
    icon?: IconName;
    isDisabled?: boolean;
    /** Shows a spinner and ignores presses. */
    isLoading?: boolean;
}

export function Button({
    label,
    onPress,
    variant = 'solid',
    icon,
    isDisabled = false,
    isLoading = false,
}: ButtonProps): ReactElement {
    const enabledColor = variant === 'solid' ? colors.onPrimary : colors.primary;
    const color = isDisabled ? colors.secondaryText : enabledColor;
    return (
        <BaseButton
            type={variant}
            radius={radii.control}
            aria-label={label}
            disabled={isDisabled}
            loading={isLoading}
            onPress={() => onPress()}
            buttonStyle={[styles.button, variant === 'outline' && styles.outline]}>
            {icon && <Icon name={icon} color={color} />}
            <AppText variant="strong" color={color} style={styles.label}>
                {label}
            </AppText>
        </BaseButton>
    );
}

const styles = StyleSheet.create({
    button: {minHeight: MIN_TARGET_SIZE + spacing.xs, paddingHorizontal: spacing.md, gap: spacing.sm},
    outline: {borderWidth: 1.5},
    label: {flexShrink: 1, textAlign: 'center'},
});
