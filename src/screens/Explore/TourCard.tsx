import {getLowestPriceCents, type Tour} from '@miette/domain';
import {memo, type ReactElement} from 'react';
import {Trans} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AllergyWarning} from '../../components/AllergyWarning';
import {AppText} from '../../components/AppText';
import {CoverCard} from '../../components/CoverCard';
import {useFormatters, useLocale} from '../../hooks/useLocale';
import {useNavigation} from '../../hooks/useNavigation';
import {colors, spacing} from '../../styles/theme';
import {formatTourArea} from '../../utils/tourFilters';
import {RatingSummary} from './RatingSummary';
import {TourFacts} from './TourFacts';

export const TourCard = memo(function TourCardContent({tour}: {tour: Tour}): ReactElement {
    const locale = useLocale();
    const navigation = useNavigation();
    const price = useFormatters().formatPrice(getLowestPriceCents(tour.priceTiers));
    return (
        <CoverCard
            coverUrl={tour.coverUrl}
            overline={formatTourArea(tour)}
            title={tour.title[locale]}
            onPress={() => navigation.pushScreen('Explore/TourDetail', {tourId: tour.id})}>
            <TourFacts tour={tour} />
            <AllergyWarning allergens={tour.allergens} />
            <View style={styles.footer}>
                <AppText variant="caption" color={colors.secondaryText} style={styles.price}>
                    <Trans
                        i18nKey="explore.priceFrom"
                        values={{price}}
                        components={{amount: <AppText variant="strong" />}}
                    />
                </AppText>
                <RatingSummary tour={tour} />
            </View>
        </CoverCard>
    );
});

const styles = StyleSheet.create({
    footer: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        justifyContent: 'space-between',
        columnGap: spacing.sm,
        paddingTop: spacing.sm + spacing.xs,
        borderTopWidth: 1,
        borderTopColor: colors.border,
    },
    price: {flexShrink: 1, lineHeight: 24},
});
