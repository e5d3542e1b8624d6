import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ListGroup, ListRow} from '../../components/ListGroup';
import {AnnouncedNotice, ErrorNotice} from '../../components/Notice';
import {Screen} from '../../components/Screen';
import {useAccountDeletion, useSignOut} from '../../hooks/useAccountActions';
import {useNavigation, useScreenTitle} from '../../hooks/useNavigation';
import {useServices} from '../../hooks/useServices';
import {useUser} from '../../hooks/useUser';
import {AccountCard} from './AccountCard';
import {PreferenceRows} from './PreferenceRows';

export function ProfileScreen(): ReactElement {
    const {t} = useTranslation();
    const navigation = useNavigation();
    const {passkeyAuthenticator} = useServices().adapters;
    const user = useUser();
    const signOut = useSignOut();
    const deletion = useAccountDeletion();
    useScreenTitle(t('common.tabs.profile'));

    function handleSignOut(): void {
        deletion.reset();
        signOut.mutate();
    }

    return (
        // A change of user scrolls back to the account card.
        <Screen key={user?.id}>
            {!user && deletion.data && <AnnouncedNotice tone="success" message={t('profile.deletion.done')} />}
            <AccountCard />
            <PreferenceRows />
            {user && (
                <ListGroup title={t('profile.groups.account')}>
                    <ListRow
                        icon="download-outline"
                        title={t('profile.downloads.title')}
                        onPress={() => navigation.pushScreen('Profile/Downloads', {})}
                    />
                    {passkeyAuthenticator.isSupported() && (
                        <ListRow
                            icon="account-key-outline"
                            title={t('profile.passkeys.title')}
                            onPress={() => navigation.pushScreen('Profile/Passkeys', {})}
                        />
                    )}
                </ListGroup>
            )}
            <ListGroup title={t('profile.groups.help')}>
                <ListRow
                    icon="message-text-outline"
                    title={t('profile.contact.title')}
                    onPress={() => navigation.pushScreen('Profile/Contact', {})}
                />
                <ListRow
                    icon="information-outline"
                    title={t('profile.about.title')}
                    onPress={() => navigation.pushScreen('Profile/About', {})}
                />
            </ListGroup>
            <ErrorNotice error={signOut.error ?? deletion.error} />
            {user && (
                <ListGroup>
                    <ListRow
                        icon="logout"
                        title={t('profile.signOut.confirmLabel')}
                        trailing={null}
                        isBusy={signOut.isPending}
                        onPress={handleSignOut}
                    />
                    <ListRow
                        icon="trash-can-outline"
                        title={t('profile.deletion.confirmLabel')}
                        trailing={null}
                        isDestructive
                        isBusy={deletion.isPending}
                        onPress={deletion.mutate}
                    />
                </ListGroup>
            )}
        </Screen>
    );
}
