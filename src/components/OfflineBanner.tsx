import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useIsOnline} from '../hooks/useIsOnline';
import {Notice} from './Notice';

/** Shown above cached data while the phone is offline or the last refresh has failed. */
export function OfflineBanner({hasRefreshFailed}: {hasRefreshFailed: boolean}): ReactElement | null {
    const {t} = useTranslation();
    const isOnline = useIsOnline();
    if (isOnline && !hasRefreshFailed) {
        return null;
    }
    return <Notice tone="warning" icon="cloud-off-outline" message={t('common.offlineBanner')} />;
}
