import type {ReviewStatus} from '@miette/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {LocalBooking} from '../entities/LocalBooking';
import {colors, spacing, type Tone} from '../styles/theme';
import {AppText} from './AppText';
import {Badge} from './Badge';
import {Card} from './Card';
import {Section} from './Section';
import {StarRating} from './StarRating';

const STATUS_TONES: Record<ReviewStatus | 'unsent' | 'refused', Tone> = {
    refused: 'error',
    unsent: 'neutral',
    pending: 'warning',
    approved: 'success',
    rejected: 'error',
};

/** The booking's review as its author sees it. Renders nothing before one is written. */
export function OwnReviewCard({booking}: {booking: LocalBooking}): ReactElement | null {
    const {t} = useTranslation();
    const review = booking.review ?? booking.unsentReview ?? booking.refusedReview;
    if (!review) {
        return null;
    }
    const status = booking.review?.status ?? (booking.unsentReview ? 'unsent' : 'refused');
    return (
        <Section title={t('tour.review.title')}>
            <Card>
                <View style={styles.header}>
                    <StarRating rating={review.rating} size={22} />
                    <Badge label={t(`tour.review.statuses.${status}`)} tone={STATUS_TONES[status]} />
                </View>
                {review.text ? <AppText>{review.text}</AppText> : null}
                <AppText variant="strong">{review.authorDisplay}</AppText>
                <AppText variant="caption" color={colors.secondaryText}>
                    {t(`tour.review.explanations.${status}`, {reason: booking.review?.rejectionReason})}
                </AppText>
            </Card>
        </Section>
    );
}

const styles = StyleSheet.create({
    header: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        justifyContent: 'space-between',
        gap: spacing.sm,
    },
});
