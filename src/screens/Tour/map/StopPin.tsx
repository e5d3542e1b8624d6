import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {colors, MIN_TARGET_SIZE, radii} from '../../../styles/theme';

interface StopPinProps {
    order: number;
    label: string;
    isDone: boolean;
    isNext: boolean;
}

export function StopPin({order, label, isDone, isNext}: StopPinProps): ReactElement {
    return (
        <View accessible role="button" aria-label={label} style={styles.target}>
            <View style={[styles.pin, isDone && styles.done, isNext && styles.next]}>
                <AppText
                    variant={isNext ? 'strong' : 'caption'}
                    color={colors.onPrimary}
                    maxFontSizeMultiplier={1}
                    style={styles.order}>
                    {order}
                </AppText>
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    target: {width: MIN_TARGET_SIZE, height: MIN_TARGET_SIZE, alignItems: 'center', justifyContent: 'center'},
    pin: {
        width: 30,
        height: 30,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radii.pill,
        borderWidth: 2,
        borderColor: colors.card,
        backgroundColor: colors.primary,
    },
    done: {width: 24, height: 24, backgroundColor: colors.secondaryText},
    next: {width: 42, height: 42, borderWidth: 4, borderColor: colors.accent},
    order: {fontWeight: '700'},
});
