import {ALLERGENS} from '@miette/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {IconText} from '../../components/IconText';
import {ChoiceRow, ListGroup} from '../../components/ListGroup';
import {ErrorNotice} from '../../components/Notice';
import {Screen} from '../../components/Screen';
import {useNavigation, useScreenTitle} from '../../hooks/useNavigation';
import {useSettings, useSettingsUpdate} from '../../hooks/useSettings';
import {colors} from '../../styles/theme';
import {toggleAllergen} from '../../utils/toggleAllergen';

export function AllergiesScreen(): ReactElement {
    const {t} = useTranslation();
    const navigation = useNavigation();
    const {allergens} = useSettings();
    const update = useSettingsUpdate();
    useScreenTitle(t('profile.allergies.title'));
    return (
        <Screen
            footer={
                <>
                    <ErrorNotice error={update.error} />
                    <Button
                        label={t('profile.allergies.showCard')}
                        isDisabled={allergens.length === 0}
                        onPress={() => navigation.pushScreen('Tour/AllergyCard', {})}
                    />
                </>
            }>
            <AppText color={colors.secondaryText}>{t('profile.allergies.hint')}</AppText>
            <IconText icon="cellphone-lock" variant="caption" color={colors.secondaryText}>
                {t('profile.allergies.privacy')}
            </IconText>
            <ListGroup>
                {ALLERGENS.map(allergen => (
                    <ChoiceRow
                        key={allergen}
                        role="checkbox"
                        title={t(`common.allergens.${allergen}`)}
                        isChecked={allergens.includes(allergen)}
                        onPress={() => update.mutate({allergens: toggleAllergen(allergens, allergen)})}
                    />
                ))}
            </ListGroup>
        </Screen>
    );
}
