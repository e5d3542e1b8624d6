import type {ReactElement} from 'react';
import {Text, type TextProps} from 'react-native';
import {colors, MAX_FONT_SCALE, maxHeadingFontScales, textStyles} from '../styles/theme';

export interface AppTextProps extends TextProps {
    variant?: keyof typeof textStyles;
    color?: string;
}

export function AppText({variant = 'body', color = colors.text, style, ...textProps}: AppTextProps): ReactElement {
    return (
        <Text
            maxFontSizeMultiplier={maxHeadingFontScales[variant] ?? MAX_FONT_SCALE}
            style={[textStyles[variant], {color}, style]}
            {...textProps}
        />
    );
}
