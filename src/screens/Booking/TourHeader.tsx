import type {Tour} from '@miette/domain';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {CoverPhoto} from '../../components/Photo';
import {useHasLargeText} from '../../hooks/useHasLargeText';
import {useLocale} from '../../hooks/useLocale';
import {colors, radii, spacing} from '../../styles/theme';
import {formatTourArea} from '../../utils/tourFilters';

export function TourHeader({tour}: {tour: Tour}): ReactElement {
    const locale = useLocale();
    const hasLargeText = useHasLargeText();
    return (
        <View style={styles.header}>
            {!hasLargeText && <CoverPhoto coverUrl={tour.coverUrl} style={styles.cover} />}
            <View style={styles.text}>
                <AppText variant="overline" color={colors.primary}>
                    {formatTourArea(tour)}
                </AppText>
                <AppText variant="strong">{tour.title[locale]}</AppText>
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    header: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
    cover: {width: 64, height: 64, borderRadius: radii.control},
    text: {flex: 1, gap: 2},
});
