import {getLowestPriceCents, type Tour, type TourDetail} from '@miette/domain';
import type {UseQueryResult} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AllergyWarning} from '../../components/AllergyWarning';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {hasQueryRefreshFailed, OfflineBanner} from '../../components/OfflineBanner';
import {CoverPhoto} from '../../components/Photo';
import {GALLERY_ASPECT_RATIO, PhotoGallery} from '../../components/PhotoGallery';
import {PriceBar} from '../../components/PriceBar';
import {InlineQueryState, QueryContent} from '../../components/QueryStates';
import {Screen} from '../../components/Screen';
import {Section} from '../../components/Section';
import {TourAllergens} from '../../components/TourAllergens';
import type {ScreenParams} from '../../definitions/screens';
import {useListedTour, useTourDetail} from '../../hooks/useCatalogue';
import {useFormatters, useLocale} from '../../hooks/useLocale';
import {useNavigation, useScreenTitle} from '../../hooks/useNavigation';
import {useRefreshControl} from '../../hooks/useRefreshControl';
import {useServices} from '../../hooks/useServices';
import {colors, spacing} from '../../styles/theme';
import {formatTourArea} from '../../utils/tourFilters';
import {RatingSummary} from './RatingSummary';
import {Highlights, LatestReviews, PriceTable, Programme} from './TourDetailSections';
import {TourFacts} from './TourFacts';

function TourDetailContent({tour, query}: {tour: Tour; query: UseQueryResult<TourDetail>}): ReactElement {
    const {t} = useTranslation();
    const locale = useLocale();
    const navigation = useNavigation();
    const {apiUrl} = useServices().adapters.config;
    const lowestPrice = useFormatters().formatPrice(getLowestPriceCents(tour.priceTiers));
    const detail = query.data;
    const photos = detail?.gallery.map(photo => ({...photo, url: apiUrl + photo.url})) ?? [];
    return (
        <Screen
            refreshControl={useRefreshControl(query.refetch)}
            header={
                photos.length > 0 ? (
                    <PhotoGallery photos={photos} />
                ) : (
                    <CoverPhoto coverUrl={tour.coverUrl} style={styles.cover} />
                )
            }
            footer={
                <PriceBar label={t('explore.prices.from')} price={lowestPrice}>
                    <Button
                        label={t('explore.book')}
                        onPress={() => navigation.pushScreen('Booking/Form', {tourId: tour.id})}
                    />
                </PriceBar>
            }>
            <OfflineBanner hasRefreshFailed={hasQueryRefreshFailed(query)} />
            <View style={styles.heading}>
                <AppText variant="overline" color={colors.primary}>
                    {formatTourArea(tour)}
                </AppText>
                <AppText variant="display" role="heading">
                    {tour.title[locale]}
                </AppText>
                <RatingSummary tour={tour} />
            </View>
            <TourFacts tour={tour} />
            <AppText>{tour.description[locale]}</AppText>
            <Highlights tour={tour} />
            {detail ? (
                <>
                    <Programme stops={detail.stops} />
                    <Section title={t('explore.allergens.title')}>
                        <TourAllergens tour={detail} />
                    </Section>
                </>
            ) : (
                <Section title={t('explore.programme.titleWithAllergens')}>
                    <AllergyWarning allergens={tour.allergens} />
                    <InlineQueryState error={query.error} onRetry={query.refetch} />
                </Section>
            )}
            <PriceTable priceTiers={tour.priceTiers} />
            <LatestReviews tour={tour} />
        </Screen>
    );
}

/** Opens at once with what Explore knows of the tour, and adds the rest when it arrives. */
export function TourDetailScreen({tourId}: ScreenParams['Explore/TourDetail']): ReactElement {
    const {t} = useTranslation();
    const query = useTourDetail(tourId);
    const listedTour = useListedTour(tourId);
    const knownTour = query.data ?? listedTour;
    useScreenTitle(knownTour?.neighbourhood ?? t('common.appName'));
    return (
        <QueryContent query={{data: knownTour, error: query.error, refetch: query.refetch}}>
            {tour => <TourDetailContent tour={tour} query={query} />}
        </QueryContent>
    );
}

const styles = StyleSheet.create({
    cover: {aspectRatio: GALLERY_ASPECT_RATIO},
    heading: {gap: spacing.xs},
});
