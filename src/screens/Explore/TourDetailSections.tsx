import type {PriceTier, StopTeaser, StopType, Tour} from '@miette/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {STOP_TYPE_ICONS} from '../../components/Icon';
import {ListGroup, ListRow} from '../../components/ListGroup';
import {InlineQueryState} from '../../components/QueryStates';
import {Section} from '../../components/Section';
import {SummaryRow} from '../../components/SummaryRow';
import {Timeline} from '../../components/Timeline';
import {useLatestReviews} from '../../hooks/useCatalogue';
import {useFormatters, useLocale} from '../../hooks/useLocale';
import {useNavigation} from '../../hooks/useNavigation';
import {colors, type Tone} from '../../styles/theme';
import {listPriceRanges} from '../../utils/priceRanges';
import {RatingOverview} from './RatingSummary';
import {ModerationNote, ReviewCard} from './ReviewCard';

/** Tastings keep the timeline's filled marker, so that they stand out. */
const MARKER_TONES: Partial<Record<StopType, Tone>> = {heritage: 'warning', quiz: 'warning'};

export function Highlights({tour: {openTime, closeTime, tastingCount}}: {tour: Tour}): ReactElement {
    const {t} = useTranslation();
    return (
        <ListGroup>
            <ListRow
                hasStrongTitle
                icon="food-croissant"
                title={t('explore.highlights.tastings', {count: tastingCount})}
                subtitle={t('explore.highlights.tastingsDetail')}
            />
            <ListRow
                hasStrongTitle
                icon="walk"
                title={t('explore.highlights.pace')}
                subtitle={t('explore.highlights.paceDetail', {openTime, closeTime})}
            />
            <ListRow
                hasStrongTitle
                icon="cloud-check-outline"
                title={t('explore.highlights.offline')}
                subtitle={t('explore.highlights.offlineDetail')}
            />
        </ListGroup>
    );
}

export function Programme({stops}: {stops: StopTeaser[]}): ReactElement {
    const {t} = useTranslation();
    const locale = useLocale();
    const items = stops.map(({teaserLabel, type}, index) => ({
        marker: STOP_TYPE_ICONS[type],
        tone: MARKER_TONES[type],
        title: teaserLabel[locale],
        subtitle: t('explore.programme.stop', {order: index + 1, type: t(`common.stopTypes.${type}`)}),
    }));
    return (
        <Section title={t('explore.programme.title')}>
            <AppText color={colors.secondaryText}>{t('explore.programme.hint')}</AppText>
            <Card>
                <Timeline items={items} />
            </Card>
        </Section>
    );
}

export function PriceTable({priceTiers}: {priceTiers: PriceTier[]}): ReactElement {
    const {t} = useTranslation();
    const {formatPrice} = useFormatters();
    return (
        <Section title={t('explore.prices.title')}>
            <Card>
                {listPriceRanges(priceTiers).map(({minParty, maxParty, pricePerPersonCents}) => (
                    <SummaryRow
                        key={minParty}
                        label={
                            minParty === maxParty
                                ? t('common.people', {count: minParty})
                                : t('explore.prices.partyRange', {minParty, maxParty})
                        }
                        value={formatPrice(pricePerPersonCents)}
                    />
                ))}
            </Card>
        </Section>
    );
}

export function LatestReviews({tour}: {tour: Tour}): ReactElement {
    const {t} = useTranslation();
    const navigation = useNavigation();
    const {data: reviews, error, refetch} = useLatestReviews(tour.id);
    return (
        <Section title={t('explore.reviews.title')}>
            {tour.ratingCount > 0 && <RatingOverview tour={tour} />}
            <ModerationNote />
            {reviews?.map(review => <ReviewCard key={review.id} review={review} />) ?? (
                <InlineQueryState error={error} onRetry={refetch} />
            )}
            {reviews?.length === 0 && (
                <Card>
                    <AppText variant="strong">{t('explore.reviews.empty.title')}</AppText>
                    <AppText color={colors.secondaryText}>{t('explore.reviews.empty.message')}</AppText>
                </Card>
            )}
            {reviews && tour.ratingCount > reviews.length && (
                <Button
                    variant="outline"
                    label={t('explore.reviews.showAll')}
                    onPress={() => navigation.pushScreen('Explore/Reviews', {tourId: tour.id})}
                />
            )}
        </Section>
    );
}
