import type {StopType} from '@miette/domain';
import {
    MaterialDesignIcons,
    type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import type {ReactElement} from 'react';
import {colors} from '../styles/theme';

export type IconName = MaterialDesignIconsIconName;

export const STOP_TYPE_ICONS: Record<StopType, IconName> = {
    food: 'food-croissant',
    heritage: 'bank-outline',
    quiz: 'lightbulb-on-outline',
};

interface IconProps {
    name: IconName;
    size?: number;
    color?: string;
}

/** Decorative: screen readers skip it, so the control that holds it needs its own label. */
export function Icon({name, size = 20, color = colors.secondaryText}: IconProps): ReactElement {
    return <MaterialDesignIcons name={name} size={size} color={color} aria-hidden />;
}
