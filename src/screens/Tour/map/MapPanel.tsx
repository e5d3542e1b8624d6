import type {ReactElement, ReactNode} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {SignInBanner, SyncStatus} from '../../../components/SyncStatus';
import type {SyncState} from '../../../entities/StoredStopProgress';
import {colors, spacing} from '../../../styles/theme';
import {MiniPlayer} from './MiniPlayer';

interface MapPanelProps {
    syncState: SyncState;
    /** Scrolls when it would leave too little of the map. */
    children: ReactNode;
    /** Pinned above the bottom inset. */
    action: ReactNode;
}

export function MapPanel({syncState, children, action}: MapPanelProps): ReactElement {
    const paddingBottom = useSafeAreaInsets().bottom + spacing.md;
    return (
        <View style={[styles.panel, {paddingBottom}]}>
            <ScrollView alwaysBounceVertical={false} persistentScrollbar>
                <MiniPlayer />
                <View style={styles.content}>
                    {children}
                    <SignInBanner />
                    <SyncStatus syncState={syncState} />
                </View>
            </ScrollView>
            <View style={styles.action}>{action}</View>
        </View>
    );
}

const styles = StyleSheet.create({
    panel: {
        flexShrink: 1,
        maxHeight: '58%',
        backgroundColor: colors.card,
        borderTopWidth: 1,
        borderTopColor: colors.border,
    },
    content: {paddingHorizontal: spacing.md, paddingTop: spacing.md, gap: spacing.sm + spacing.xs},
    action: {paddingHorizontal: spacing.md, paddingTop: spacing.sm + spacing.xs},
});
