import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useStore} from 'zustand';
import {AppText} from '../../../components/AppText';
import {Icon} from '../../../components/Icon';
import {IconButton} from '../../../components/IconButton';
import {useServices} from '../../../hooks/useServices';
import {colors, spacing} from '../../../styles/theme';
import {PlaybackButton} from '../PlaybackButton';

/** Controls the narration that a stop's screen has started. */
export function MiniPlayer(): ReactElement | null {
    const {t} = useTranslation();
    const {backgroundTasks, narration} = useServices();
    const title = useStore(narration.state, state => state.narration?.title);
    const status = useStore(narration.state, state => state.status);
    if (title === undefined || status === 'ended') {
        return null;
    }
    const hasFailed = status === 'failed';
    return (
        <View style={styles.player}>
            <Icon name={hasFailed ? 'headphones-off' : 'headphones'} color={colors.primary} />
            <AppText variant="caption" numberOfLines={hasFailed ? undefined : 1} style={styles.title}>
                {hasFailed ? t('tour.audio.unavailable') : title}
            </AppText>
            {!hasFailed && (
                <PlaybackButton
                    status={status}
                    variant="clear"
                    onPress={() => backgroundTasks.trackTask(narration.togglePlayback())}
                />
            )}
            <IconButton
                icon="close"
                variant="clear"
                label={t('tour.audio.stop')}
                onPress={() => backgroundTasks.trackTask(narration.stopNarration())}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    player: {
        flexDirection: 'row',
        alignItems: 'center',
        paddingLeft: spacing.md,
        paddingRight: spacing.sm,
        backgroundColor: colors.primaryTint,
    },
    title: {flex: 1, marginLeft: spacing.sm, fontWeight: '600'},
});
