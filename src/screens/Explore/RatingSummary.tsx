import type {Tour} from '@miette/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Badge} from '../../components/Badge';
import {Icon} from '../../components/Icon';
import {useFormatters} from '../../hooks/useLocale';
import {colors, spacing} from '../../styles/theme';

export function RatingSummary({tour}: {tour: Tour}): ReactElement {
    const {t} = useTranslation();
    const rating = useFormatters().formatRating(tour.ratingAvg);
    if (tour.ratingCount === 0) {
        return <Badge tone="warning" label={t('explore.unrated')} />;
    }
    const label = `${t('common.rating', {rating})}, ${t('explore.reviews.count', {count: tour.ratingCount})}`;
    return (
        <View style={styles.row} accessible aria-label={label}>
            <Icon name="star" size={18} color={colors.primary} />
            <AppText variant="strong">{rating}</AppText>
            <AppText variant="caption" color={colors.secondaryText}>{`(${tour.ratingCount})`}</AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    row: {flexDirection: 'row', alignItems: 'center', gap: spacing.xs},
});
