import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {useHasLargeText} from '../../hooks/useHasLargeText';
import {useSignInAction} from '../../hooks/useSignInAction';
import {useUser} from '../../hooks/useUser';
import {colors, radii, spacing} from '../../styles/theme';

export function AccountCard(): ReactElement {
    const {t} = useTranslation();
    const signInAction = useSignInAction();
    const hasLargeText = useHasLargeText();
    const user = useUser();
    if (!user) {
        return (
            <Card>
                <AppText variant="title" role="heading">
                    {t('profile.visitor.title')}
                </AppText>
                <AppText color={colors.secondaryText} style={styles.message}>
                    {t('profile.visitor.message')}
                </AppText>
                <Button {...signInAction} />
            </Card>
        );
    }
    return (
        <Card style={styles.account}>
            {!hasLargeText && (
                <View style={styles.avatar} aria-hidden>
                    <AppText variant="title" color={colors.onPrimary}>
                        {user.email[0].toUpperCase()}
                    </AppText>
                </View>
            )}
            <View style={styles.identity} accessible>
                <AppText variant="caption" color={colors.secondaryText}>
                    {t('profile.signedInAs')}
                </AppText>
                <AppText variant="strong">{user.email}</AppText>
            </View>
        </Card>
    );
}

const styles = StyleSheet.create({
    message: {marginBottom: spacing.sm},
    account: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
    avatar: {
        width: 56,
        height: 56,
        borderRadius: radii.pill,
        alignItems: 'center',
        justifyContent: 'center',
        backgroundColor: colors.primary,
    },
    identity: {flex: 1},
});
