import type {Stop} from '@miette/domain';
import {useEffect, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useStore} from 'zustand';
import {AppText} from '../../../components/AppText';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {IconButton} from '../../../components/IconButton';
import {Notice} from '../../../components/Notice';
import {ProgressBar} from '../../../components/ProgressBar';
import type {LocalBooking} from '../../../entities/LocalBooking';
import {useAnnouncement} from '../../../hooks/useAnnouncement';
import {useLocale} from '../../../hooks/useLocale';
import {useServices} from '../../../hooks/useServices';
import {colors, spacing} from '../../../styles/theme';
import {PlaybackButton} from '../PlaybackButton';

const REWIND_SEC = 10;

interface NarrationProps {
    booking: LocalBooking;
    stop: Stop;
    /** The stop's `audioUrl` in the app's language. */
    mediaUrl: string;
}

function formatPlaybackTime(timeSec: number): string {
    return `${Math.floor(timeSec / 60)}:${String(Math.floor(timeSec % 60)).padStart(2, '0')}`;
}

function NarrationPlayer({booking, stop, mediaUrl}: NarrationProps): ReactElement {
    const {t} = useTranslation();
    const locale = useLocale();
    const {backgroundTasks, narration, tourFiles} = useServices();
    const playback = useStore(narration.state, state => (state.narration?.mediaUrl === mediaUrl ? state : null));
    const hasFailed = playback?.status === 'failed';
    useAnnouncement(hasFailed ? t('tour.audio.unavailable') : null);
    // Reopening the stop offers the player again, since the connection may have returned.
    useEffect(() => () => narration.clearFailure(), [narration]);

    function startNarration(): Promise<void> {
        const [photoUrl] = stop.photoUrls;
        return narration.playNarration({
            mediaUrl,
            url: tourFiles.resolveMediaUrl(booking, mediaUrl),
            title: stop.name[locale],
            artist: booking.tour.title[locale],
            artworkUrl: photoUrl && tourFiles.resolveMediaUrl(booking, photoUrl),
        });
    }

    if (hasFailed) {
        return <Notice tone="neutral" icon="headphones-off" message={t('tour.audio.unavailable')} />;
    }
    return (
        <View style={styles.player}>
            <PlaybackButton
                status={playback?.status ?? 'idle'}
                variant="solid"
                onPress={() => backgroundTasks.trackTask(playback ? narration.togglePlayback() : startNarration())}
            />
            {playback && playback.durationSec > 0 ? (
                <>
                    <View style={styles.track}>
                        <ProgressBar
                            fraction={playback.positionSec / playback.durationSec}
                            label={t('tour.audio.position')}
                        />
                        <AppText variant="caption" color={colors.secondaryText} style={styles.time}>
                            {`${formatPlaybackTime(playback.positionSec)} / ${formatPlaybackTime(playback.durationSec)}`}
                        </AppText>
                    </View>
                    <IconButton
                        icon={`rewind-${REWIND_SEC}`}
                        variant="clear"
                        label={t('tour.audio.rewind', {seconds: REWIND_SEC})}
                        onPress={() => backgroundTasks.trackTask(narration.skipSeconds(-REWIND_SEC))}
                    />
                </>
            ) : (
                <AppText variant="strong" style={styles.track}>
                    {t(playback?.status === 'loading' ? 'common.loading' : 'tour.audio.title')}
                </AppText>
            )}
        </View>
    );
}

export function NarrationCard(narrationProps: NarrationProps): ReactElement {
    const {t} = useTranslation();
    const locale = useLocale();
    const [isTranscriptShown, setIsTranscriptShown] = useState(false);
    const transcript = narrationProps.stop.transcript?.[locale];
    return (
        <Card style={Boolean(transcript) && !isTranscriptShown && styles.collapsedCard}>
            <NarrationPlayer {...narrationProps} />
            {transcript ? (
                <Button
                    variant="clear"
                    icon={isTranscriptShown ? 'chevron-up' : 'text-long'}
                    label={t(isTranscriptShown ? 'tour.audio.hideTranscript' : 'tour.audio.showTranscript')}
                    onPress={() => setIsTranscriptShown(!isTranscriptShown)}
                />
            ) : null}
            {isTranscriptShown && <AppText>{transcript}</AppText>}
        </Card>
    );
}

const styles = StyleSheet.create({
    collapsedCard: {paddingBottom: spacing.xs},
    player: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
    track: {flex: 1, gap: spacing.xs},
    time: {fontVariant: ['tabular-nums']},
});
