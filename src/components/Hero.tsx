import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useHasLargeText} from '../hooks/useHasLargeText';
import {colors, spacing, type Tone} from '../styles/theme';
import {AppText} from './AppText';
import {CrumbTrail, type TrailIcon} from './CrumbTrail';

export interface HeroProps {
    /** Without one, a spinner is shown. */
    icon?: TrailIcon;
    tone?: Tone;
    title: string;
    message?: string | null;
}

/** A centred icon on the dotted trail, above a heading. Large text leaves no room for the icon. */
export function Hero({icon, tone, title, message}: HeroProps): ReactElement {
    const hasLargeText = useHasLargeText();
    return (
        <View style={styles.hero}>
            {!(icon && hasLargeText) && <CrumbTrail icon={icon} tone={tone} />}
            <AppText variant="title" role="heading" style={styles.text}>
                {title}
            </AppText>
            {message ? (
                <AppText color={colors.secondaryText} style={styles.text}>
                    {message}
                </AppText>
            ) : null}
        </View>
    );
}

const styles = StyleSheet.create({
    hero: {gap: spacing.sm, marginBottom: spacing.sm},
    text: {textAlign: 'center'},
});
