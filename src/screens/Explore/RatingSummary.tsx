import type {Tour} from '@miette/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Badge} from '../../components/Badge';
import {Icon} from '../../components/Icon';
import {StarRating} from '../../components/StarRating';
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

export function RatingOverview({tour}: {tour: Tour}): ReactElement {
    const {t} = useTranslation();
    const {formatRating} = useFormatters();
    return (
        <View style={styles.overview}>
            <AppText style={styles.average} maxFontSizeMultiplier={1.3} aria-hidden>
                {formatRating(tour.ratingAvg)}
            </AppText>
            <View>
                <StarRating rating={tour.ratingAvg} size={22} />
                <AppText variant="caption" color={colors.secondaryText}>
                    {t('explore.reviews.count', {count: tour.ratingCount})}
                </AppText>
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    overview: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.md},
    average: {fontSize: 40, lineHeight: 48, fontWeight: '700'},
    row: {flexDirection: 'row', alignItems: 'center', gap: spacing.xs},
});
