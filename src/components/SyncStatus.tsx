import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';
import type {SyncState} from '../entities/StoredStopProgress';
import {useIsOnline} from '../hooks/useIsOnline';
import {useServices} from '../hooks/useServices';
import {useSignInAction} from '../hooks/useSignInAction';
import {colors} from '../styles/theme';
import {IconText} from './IconText';
import {Notice} from './Notice';

export function SyncStatus({syncState}: {syncState: SyncState}): ReactElement {
    const {t} = useTranslation();
    return (
        <IconText
            icon={syncState === 'local' ? 'cellphone-check' : 'cloud-check-outline'}
            variant="caption"
            color={colors.secondaryText}>
            {t(`myTours.sync.${syncState}`)}
        </IconText>
    );
}

/** Offers sign-in after a 401 in the background, without covering the screen. */
export function SignInBanner(): ReactElement | null {
    const {t} = useTranslation();
    const signInAction = useSignInAction();
    const isSignInRequired = useStore(useServices().sync.state, state => state.status === 'sign_in_required');
    if (!useIsOnline() || !isSignInRequired) {
        return null;
    }
    return (
        <Notice
            tone="warning"
            icon="account-outline"
            message={t('myTours.sync.signInRequired')}
            action={signInAction}
        />
    );
}
