import type {ReactElement} from 'react';
import {AppText, type AppTextProps} from '../../components/AppText';

/** Text sized for reading across a counter. The customer's text size must not push it off the screen. */
export function StaffText(textProps: AppTextProps): ReactElement {
    return <AppText maxFontSizeMultiplier={1} {...textProps} />;
}
