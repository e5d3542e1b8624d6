import {MAX_PARTY_SIZE, MIN_PARTY_SIZE, selectPriceTier, type PriceTier} from '@miette/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AccessibilityInfo, StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {IconButton} from '../../components/IconButton';
import {IconText} from '../../components/IconText';
import {useFormatters} from '../../hooks/useLocale';
import {colors, spacing} from '../../styles/theme';
import {findCheaperTier} from '../../utils/priceRanges';

/** The largest at which no word breaks between the two buttons of a 320 pt screen. */
const MAX_VALUE_FONT_SCALE = 1.7;

interface PartySizeStepperProps {
    partySize: number;
    priceTiers: PriceTier[];
    onChange(partySize: number): void;
}

export function PartySizeStepper({partySize, priceTiers, onChange}: PartySizeStepperProps): ReactElement {
    const {t} = useTranslation();
    const {formatPrice} = useFormatters();
    const {pricePerPersonCents} = selectPriceTier(priceTiers, partySize);
    const cheaperTier = findCheaperTier(priceTiers, partySize);
    const changePartySize = (count: number): void => {
        onChange(count);
        AccessibilityInfo.announceForAccessibility(t('common.people', {count}));
    };
    return (
        <>
            <Card style={styles.stepper}>
                <IconButton
                    icon="minus"
                    label={t('booking.party.decrease')}
                    isDisabled={partySize <= MIN_PARTY_SIZE}
                    onPress={() => changePartySize(partySize - 1)}
                />
                <View style={styles.value} accessible>
                    <AppText variant="strong" maxFontSizeMultiplier={MAX_VALUE_FONT_SCALE} style={styles.text}>
                        {t('common.people', {count: partySize})}
                    </AppText>
                    <AppText
                        variant="caption"
                        maxFontSizeMultiplier={MAX_VALUE_FONT_SCALE}
                        color={colors.secondaryText}
                        style={styles.text}>
                        {t('booking.party.pricePerPerson', {price: formatPrice(pricePerPersonCents)})}
                    </AppText>
                </View>
                <IconButton
                    icon="plus"
                    label={t('booking.party.increase')}
                    isDisabled={partySize >= MAX_PARTY_SIZE}
                    onPress={() => changePartySize(partySize + 1)}
                />
            </Card>
            <IconText
                icon={cheaperTier ? 'tag-outline' : 'account-group-outline'}
                variant="caption"
                color={colors.secondaryText}>
                {cheaperTier
                    ? t('booking.party.cheaperTier', {
                          minParty: cheaperTier.minParty,
                          price: formatPrice(cheaperTier.pricePerPersonCents),
                      })
                    : t('booking.party.hint', {maxPartySize: MAX_PARTY_SIZE})}
            </IconText>
        </>
    );
}

const styles = StyleSheet.create({
    stepper: {flexDirection: 'row', alignItems: 'center', gap: 0, paddingHorizontal: spacing.sm + spacing.xs},
    value: {flex: 1},
    text: {textAlign: 'center'},
});
