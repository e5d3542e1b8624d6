import {getAllergenLists, type Stop} from '@miette/domain';
import {Divider} from '@rneui/themed';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../../components/AppText';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {IconText} from '../../../components/IconText';
import {useLocale} from '../../../hooks/useLocale';
import {useNavigation} from '../../../hooks/useNavigation';
import {colors} from '../../../styles/theme';
import {formatAllergens} from '../../../utils/formatAllergens';

export function TastingCard({stop, partySize}: {stop: Stop; partySize: number}): ReactElement {
    const {t} = useTranslation();
    const locale = useLocale();
    const {pushScreen} = useNavigation();
    const {contains, mayContain} = getAllergenLists(stop.allergens);
    return (
        <Card>
            <AppText variant="overline" role="heading" color={colors.secondaryText}>
                {t('tour.redeem.title')}
            </AppText>
            <AppText variant="title">{stop.tastingText?.[locale]}</AppText>
            <IconText icon="account-multiple-outline">{t('tour.redeem.portions', {count: partySize})}</IconText>
            <Divider />
            {stop.allergens === 'none' && <AppText>{t('tour.redeem.noAllergens')}</AppText>}
            {contains.length > 0 && (
                <AppText variant="strong">
                    {t('tour.redeem.contains', {allergens: formatAllergens(t, contains)})}
                </AppText>
            )}
            {mayContain.length > 0 && (
                <AppText>{t('tour.redeem.mayContain', {allergens: formatAllergens(t, mayContain)})}</AppText>
            )}
            <Button
                variant="outline"
                icon="card-account-details-outline"
                label={t('tour.allergyCard.title')}
                onPress={() => pushScreen('Tour/AllergyCard', {})}
            />
        </Card>
    );
}
