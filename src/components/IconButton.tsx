import type {ReactElement} from 'react';
import {Pressable, StyleSheet} from 'react-native';
import {colors, MIN_TARGET_SIZE, PRESSED_OPACITY, radii} from '../styles/theme';
import {Icon, type IconName} from './Icon';

interface IconButtonProps {
    icon: IconName;
    label: string;
    onPress(): void;
    variant?: 'solid' | 'outline' | 'clear';
    isDisabled?: boolean;
}

export function IconButton({
    icon,
    label,
    onPress,
    variant = 'outline',
    isDisabled = false,
}: IconButtonProps): ReactElement {
    return (
        <Pressable
            role="button"
            aria-label={label}
            disabled={isDisabled}
            onPress={() => onPress()}
            style={({pressed}) => [
                styles.button,
                styles[variant],
                pressed && styles.pressed,
                isDisabled && styles.disabled,
            ]}>
            <Icon name={icon} size={24} color={variant === 'solid' ? colors.onPrimary : colors.primary} />
        </Pressable>
    );
}

const styles = StyleSheet.create({
    button: {
        width: MIN_TARGET_SIZE,
        height: MIN_TARGET_SIZE,
        borderRadius: radii.pill,
        alignItems: 'center',
        justifyContent: 'center',
    },
    solid: {backgroundColor: colors.primary},
    outline: {backgroundColor: colors.card, borderWidth: 1, borderColor: colors.border},
    clear: {backgroundColor: 'transparent'},
    pressed: {opacity: PRESSED_OPACITY},
    disabled: {opacity: 0.35},
});
