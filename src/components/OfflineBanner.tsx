import type {UseQueryResult} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useIsOnline} from '../hooks/useIsOnline';
import {Notice} from './Notice';

/** A cached query keeps the error of an earlier visit until its refresh ends, and that error does not count. */
export function hasQueryRefreshFailed(query: Pick<UseQueryResult, 'isFetchedAfterMount' | 'isRefetchError'>): boolean {
    return query.isFetchedAfterMount && query.isRefetchError;
}

/** Shown above cached data while the phone is offline or the last refresh has failed. */
export function OfflineBanner({hasRefreshFailed}: {hasRefreshFailed: boolean}): ReactElement | null {
    const {t} = useTranslation();
    const isOnline = useIsOnline();
    if (isOnline && !hasRefreshFailed) {
        return null;
    }
    return <Notice tone="warning" icon="cloud-off-outline" message={t('common.offlineBanner')} />;
}
