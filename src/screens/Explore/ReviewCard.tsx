import type {PublicReview} from '@miette/domain';
import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {IconText} from '../../components/IconText';
import {StarRating} from '../../components/StarRating';
import {useFormatters} from '../../hooks/useLocale';
import {colors, spacing} from '../../styles/theme';

export const ReviewCard = memo(function ReviewCardContent({review}: {review: PublicReview}): ReactElement {
    const {t} = useTranslation();
    const {formatInstantDate, formatShortDate} = useFormatters();
    const dates = {tourDate: formatShortDate(review.tourDate), publicationDate: formatInstantDate(review.publishedAt)};
    return (
        <Card>
            <View style={styles.heading}>
                <AppText variant="strong" style={styles.author}>
                    {review.authorDisplay}
                </AppText>
                <StarRating rating={review.rating} />
            </View>
            {review.text ? <AppText>{review.text}</AppText> : null}
            <AppText variant="caption" color={colors.secondaryText}>
                {t('explore.reviews.dates', dates)}
            </AppText>
        </Card>
    );
});

export function ModerationNote(): ReactElement {
    const {t} = useTranslation();
    return (
        <IconText icon="shield-check-outline" variant="caption" color={colors.secondaryText}>
            {t('explore.reviews.moderation')}
        </IconText>
    );
}

const styles = StyleSheet.create({
    heading: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        justifyContent: 'space-between',
        columnGap: spacing.sm,
    },
    author: {flexShrink: 1},
});
