import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors, spacing} from '../styles/theme';
import {AppText} from './AppText';

/** The bar is pinned, so at the largest text size it would otherwise cover a third of a small screen. */
const MAX_PINNED_FONT_SCALE = 1.3;

/** A price beside the screen's primary button. */
export function PriceBar({label, price, children}: {label: string; price: string; children: ReactNode}): ReactElement {
    return (
        <View style={styles.bar}>
            <View accessible aria-label={`${label}, ${price}`} style={styles.price}>
                <AppText variant="caption" color={colors.secondaryText} maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}>
                    {label}
                </AppText>
                <AppText style={styles.amount} maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}>
                    {price}
                </AppText>
            </View>
            <View style={styles.action}>{children}</View>
        </View>
    );
}

const styles = StyleSheet.create({
    bar: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
    price: {flex: 1},
    amount: {fontSize: 21, lineHeight: 27, fontWeight: '700'},
    action: {minWidth: '50%'},
});
