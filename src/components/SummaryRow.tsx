import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors, spacing} from '../styles/theme';
import {AppText} from './AppText';

/** The value moves below its label when both do not fit on one line. */
export function SummaryRow({label, value}: {label: string; value: string}): ReactElement {
    return (
        <View style={styles.row} accessible aria-label={`${label}, ${value}`}>
            <AppText color={colors.secondaryText} style={styles.text}>
                {label}
            </AppText>
            <AppText variant="strong" style={styles.text}>
                {value}
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    row: {flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: spacing.md},
    text: {flexShrink: 1},
});
