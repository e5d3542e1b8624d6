import {useMutation} from '@tanstack/react-query';
import {useState, type ReactElement} from 'react';
import {RefreshControl, type RefreshControlProps} from 'react-native';
import {colors} from '../styles/theme';

/** Pull to refresh. The spinner shows only for the user's own pull, not for a refresh in the background. */
export function useRefreshControl(refreshData: () => Promise<unknown>): ReactElement<RefreshControlProps> {
    // RefreshControl retracts unless `refreshing` changes in the render that follows `onRefresh`.
    const [isRefreshing, setIsRefreshing] = useState(false);
    const {mutate} = useMutation({mutationFn: () => refreshData(), onSettled: () => setIsRefreshing(false)});
    const handleRefresh = (): void => {
        setIsRefreshing(true);
        mutate();
    };
    return (
        <RefreshControl
            refreshing={isRefreshing}
            onRefresh={handleRefresh}
            tintColor={colors.primary}
            colors={[colors.primary]}
        />
    );
}
