import {BRAND_COLORS} from '@miette/domain';
import {Platform, type TextStyle, type ViewStyle} from 'react-native';

export const colors = {
    ...BRAND_COLORS,
    onPrimary: '#FFFFFF',
    disabled: '#E9E2D6',
    scrim: 'rgba(34, 32, 28, 0.72)',
} as const;

export const spacing = {xs: 4, sm: 8, md: 16, lg: 24, xl: 32} as const;

export const radii = {control: 12, card: 16, pill: 999} as const;

export const MIN_TARGET_SIZE = 48;
export const MAX_FONT_SCALE = 2;
export const PRESSED_OPACITY = 0.7;

export const serifFontFamily = Platform.select({android: 'serif', default: 'Georgia'});

export const textStyles = {
    display: {fontFamily: serifFontFamily, fontSize: 28, lineHeight: 34, fontWeight: '700'},
    title: {fontFamily: serifFontFamily, fontSize: 21, lineHeight: 27, fontWeight: '700'},
    body: {fontSize: 16, lineHeight: 24},
    strong: {fontSize: 16, lineHeight: 24, fontWeight: '600'},
    caption: {fontSize: 14, lineHeight: 20},
    overline: {fontSize: 12, lineHeight: 16, fontWeight: '700', letterSpacing: 0.8, textTransform: 'uppercase'},
} as const satisfies Record<string, TextStyle>;

/** Headings grow less than body text, as in both systems' own type scales, so that long words fit on a line. */
export const maxHeadingFontScales: Partial<Record<keyof typeof textStyles, number>> = {display: 1.4, title: 1.65};

export const cardStyle = {
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderRadius: radii.card,
    borderWidth: 1,
    overflow: 'hidden',
} as const satisfies ViewStyle;

/** Background and text colours of notices and badges. */
export const tones = {
    neutral: {backgroundColor: colors.disabled, color: colors.text},
    warning: {backgroundColor: colors.accentTint, color: colors.text},
    error: {backgroundColor: colors.primaryTint, color: colors.primary},
    success: {backgroundColor: colors.validTint, color: colors.valid},
} as const;
export type Tone = keyof typeof tones;
