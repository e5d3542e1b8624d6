import type {Passkey} from '@miette/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Hero} from '../../components/Hero';
import {IconButton} from '../../components/IconButton';
import {ListGroup, ListRow} from '../../components/ListGroup';
import {ErrorNotice} from '../../components/Notice';
import {hasQueryRefreshFailed, OfflineBanner} from '../../components/OfflineBanner';
import {QueryContent} from '../../components/QueryStates';
import {Screen} from '../../components/Screen';
import {useFormatters} from '../../hooks/useLocale';
import {useScreenTitle} from '../../hooks/useNavigation';
import {usePasskeys, type Passkeys} from '../../hooks/usePasskeys';
import {colors} from '../../styles/theme';

function PasskeyRow({passkey, removal}: {passkey: Passkey; removal: Passkeys['removal']}): ReactElement {
    const {t} = useTranslation();
    const {formatInstantDate} = useFormatters();
    const date = formatInstantDate(passkey.createdAt);
    return (
        <ListRow
            icon="account-key-outline"
            title={t('profile.passkeys.created', {date})}
            subtitle={
                passkey.lastUsedAt === null
                    ? t('profile.passkeys.neverUsed')
                    : t('profile.passkeys.lastUsed', {date: formatInstantDate(passkey.lastUsedAt)})
            }
            trailing={
                <IconButton
                    variant="clear"
                    icon="trash-can-outline"
                    label={t('profile.passkeys.remove', {date})}
                    isDisabled={removal.isPending}
                    onPress={() => removal.mutate(passkey.id)}
                />
            }
        />
    );
}

export function PasskeysScreen(): ReactElement {
    const {t} = useTranslation();
    const {query, creation, removal} = usePasskeys();
    useScreenTitle(t('profile.passkeys.title'));
    return (
        <QueryContent query={query}>
            {passkeys => (
                <Screen
                    isCentred={passkeys.length === 0}
                    footer={
                        <Button
                            label={t('signIn.passkey.create')}
                            isLoading={creation.isPending}
                            onPress={creation.mutate}
                        />
                    }>
                    <OfflineBanner hasRefreshFailed={hasQueryRefreshFailed(query)} />
                    {passkeys.length === 0 ? (
                        <Hero
                            icon="account-key-outline"
                            title={t('profile.passkeys.empty')}
                            message={t('signIn.passkey.explanation')}
                        />
                    ) : (
                        <>
                            <AppText color={colors.secondaryText}>{t('signIn.passkey.explanation')}</AppText>
                            <ListGroup>
                                {passkeys.map(passkey => (
                                    <PasskeyRow key={passkey.id} passkey={passkey} removal={removal} />
                                ))}
                            </ListGroup>
                        </>
                    )}
                    <ErrorNotice error={creation.error} fallbackMessage={t('signIn.passkey.creationFailed')} />
                    <ErrorNotice error={removal.error} />
                </Screen>
            )}
        </QueryContent>
    );
}
