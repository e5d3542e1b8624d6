import type {Tour} from '@miette/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {IconName} from '../../components/Icon';
import {IconText} from '../../components/IconText';
import {useFormatters} from '../../hooks/useLocale';
import {spacing} from '../../styles/theme';

export function TourFacts({tour}: {tour: Tour}): ReactElement {
    const {t} = useTranslation();
    const {formatDuration, formatKilometres} = useFormatters();
    const {openTime, closeTime, city} = tour;
    const facts: [IconName, string][] = [
        ['timer-sand', formatDuration(tour.durationMin)],
        ['map-marker-outline', t('common.stops', {count: tour.stopCount})],
        ['walk', formatKilometres(tour.distanceM)],
        ['clock-outline', t('common.openingWindow', {openTime, closeTime, city})],
        ['food-croissant', t('common.tastings', {count: tour.tastingCount})],
    ];
    return (
        <View style={styles.facts}>
            {facts.map(([icon, text]) => (
                <IconText key={icon} icon={icon} variant="caption">
                    {text}
                </IconText>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    facts: {flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md, rowGap: spacing.sm},
});
