import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors, spacing} from '../styles/theme';
import {AppText} from './AppText';

/** The large title at the top of a screen's content. */
export function ScreenHeading({title, subtitle}: {title: string; subtitle: string}): ReactElement {
    return (
        <View style={styles.heading}>
            <AppText variant="display" role="heading">
                {title}
            </AppText>
            <AppText color={colors.secondaryText}>{subtitle}</AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    heading: {gap: spacing.xs},
});
