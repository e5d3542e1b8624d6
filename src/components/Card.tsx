import type {ReactElement} from 'react';
import {StyleSheet, View, type ViewProps} from 'react-native';
import {cardStyle, spacing} from '../styles/theme';

export function Card({style, ...viewProps}: ViewProps): ReactElement {
    return <View style={[styles.card, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
    card: {...cardStyle, padding: spacing.md, gap: spacing.sm},
});
