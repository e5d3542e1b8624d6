import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors, spacing, type Tone} from '../styles/theme';
import {AppText} from './AppText';
import {CrumbTrail} from './CrumbTrail';
import type {IconName} from './Icon';

export interface HeroProps {
    /** Without one, a spinner is shown. */
    icon?: IconName;
    tone?: Tone;
    title: string;
    message?: string | null;
}

/** A centred icon on the dotted trail, above a heading. */
export function Hero({icon, tone, title, message}: HeroProps): ReactElement {
    return (
        <View style={styles.hero}>
            <CrumbTrail icon={icon} tone={tone} />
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
