import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {Icon} from '../../components/Icon';
import {Screen} from '../../components/Screen';
import {EmptyState} from '../../components/StateViews';
import {useNavigation, useScreenTitle} from '../../hooks/useNavigation';
import {useSettings} from '../../hooks/useSettings';
import {staffText} from '../../locales/staffText';
import {colors, spacing} from '../../styles/theme';
import {formatAllergens} from '../../utils/formatAllergens';
import {StaffText} from './StaffText';
import {useWakeLock} from './useWakeLock';

export function AllergyCardScreen(): ReactElement {
    const {t} = useTranslation();
    const {pushScreen} = useNavigation();
    const {allergens} = useSettings();
    const editAllergies = (): Promise<void> => pushScreen('Profile/Allergies', {});
    useScreenTitle(t('tour.allergyCard.title'));
    useWakeLock();

    if (allergens.length === 0) {
        return (
            <EmptyState
                icon="card-account-details-outline"
                title={t('tour.allergyCard.emptyTitle')}
                message={t('tour.allergyCard.emptyMessage')}
                action={{label: t('tour.allergyCard.emptyAction'), onPress: editAllergies}}
            />
        );
    }
    return (
        <Screen>
            <Card accessible accessibilityLanguage="fr" style={styles.card}>
                <StaffText variant="title">{staffText.allergyIntroduction}</StaffText>
                {allergens.map(allergen => (
                    <View key={allergen} style={styles.row}>
                        <Icon name="cancel" size={32} color={colors.primary} />
                        <StaffText color={colors.primary} style={styles.allergen}>
                            {t(`common.allergens.${allergen}`, {lng: 'fr'})}
                        </StaffText>
                    </View>
                ))}
                <StaffText style={styles.question}>{staffText.allergyQuestion}</StaffText>
            </Card>
            <AppText color={colors.secondaryText}>
                {t('tour.allergyCard.instructions', {allergens: formatAllergens(t, allergens)})}
            </AppText>
            <Button variant="outline" label={t('tour.allergyCard.edit')} onPress={editAllergies} />
        </Screen>
    );
}

const styles = StyleSheet.create({
    card: {padding: spacing.lg, gap: spacing.md, borderWidth: 3, borderColor: colors.primary},
    row: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
    allergen: {flex: 1, fontSize: 28, lineHeight: 34, fontWeight: '700'},
    question: {fontSize: 20, lineHeight: 28},
});
