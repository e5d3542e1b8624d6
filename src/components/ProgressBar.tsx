import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors, radii} from '../styles/theme';

/** `fraction` runs from 0 to 1. */
export function ProgressBar({fraction, label}: {fraction: number; label: string}): ReactElement {
    const percent = Math.round(Math.min(fraction, 1) * 100);
    return (
        <View
            accessible
            role="progressbar"
            aria-label={label}
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={percent}
            style={styles.track}>
            <View style={[styles.fill, {width: `${percent}%`}]} />
        </View>
    );
}

const styles = StyleSheet.create({
    track: {height: 6, borderRadius: radii.pill, overflow: 'hidden', backgroundColor: colors.disabled},
    fill: {flex: 1, borderRadius: radii.pill, backgroundColor: colors.primary},
});
