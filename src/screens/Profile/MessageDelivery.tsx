import {useEffect, useEffectEvent, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';
import {Button} from '../../components/Button';
import {Hero, type HeroProps} from '../../components/Hero';
import {Screen} from '../../components/Screen';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {useIsScreenVisible, useNavigation} from '../../hooks/useNavigation';
import {useServices} from '../../hooks/useServices';
import {useSignInAction} from '../../hooks/useSignInAction';
import {useUser} from '../../hooks/useUser';
import type {SyncStatus} from '../../services/SyncService';

const STATUS_ICONS: Record<SyncStatus, Pick<HeroProps, 'icon' | 'tone'>> = {
    syncing: {},
    synced: {icon: 'email-check-outline', tone: 'success'},
    retry_scheduled: {icon: 'email-fast-outline', tone: 'warning'},
    sign_in_required: {icon: 'account-lock-outline', tone: 'warning'},
};

/** Follows a queued message until the server has it. */
export function MessageDelivery(): ReactElement {
    const {t} = useTranslation();
    const navigation = useNavigation();
    const isVisible = useIsScreenVisible();
    const signInAction = useSignInAction();
    const syncStatus = useStore(useServices().sync.state, state => state.status);
    const [status, setStatus] = useState(syncStatus);
    const userId = useUser()?.id;
    const [authorId] = useState(userId);
    // Neither the syncs after the first successful one nor those of another user concern this message.
    if (status !== 'synced' && userId === authorId && status !== syncStatus) {
        setStatus(syncStatus);
    }
    const {title, message} = t(`profile.contact.delivery.${status}`, {returnObjects: true});
    useAnnouncement(title);

    const needsSignIn = status === 'sign_in_required';
    const handleSignInRequired = useEffectEvent(() => isVisible && signInAction.onPress());
    useEffect(() => {
        if (needsSignIn) {
            handleSignInRequired();
        }
    }, [needsSignIn]);

    return (
        <Screen
            isCentred
            footer={
                needsSignIn ? (
                    <Button {...signInAction} />
                ) : (
                    <Button label={t('common.done')} onPress={navigation.popScreen} />
                )
            }>
            <Hero {...STATUS_ICONS[status]} title={title} message={message} />
        </Screen>
    );
}
