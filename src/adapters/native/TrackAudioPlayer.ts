import {Mutex} from 'async-mutex';
import TrackPlayer, {
    AndroidAudioContentType,
    AppKilledPlaybackBehavior,
    Capability,
    Event,
    IOSCategoryMode,
    State,
} from 'react-native-track-player';
import type {AudioPlayer, AudioTrack, PlaybackProgress, PlaybackStatus} from '../AudioPlayer';
import type {Unsubscribe} from '../Unsubscribe';
import {hasErrorCode} from './hasErrorCode';

const PROGRESS_INTERVAL_SEC = 1;

const STATUS_BY_STATE: Record<`${State}`, PlaybackStatus> = {
    none: 'idle',
    stopped: 'idle',
    loading: 'loading',
    buffering: 'loading',
    ready: 'paused',
    paused: 'paused',
    playing: 'playing',
    ended: 'ended',
    error: 'failed',
};

async function setUpPlayer(): Promise<void> {
    try {
        await TrackPlayer.setupPlayer({
            autoHandleInterruptions: true,
            androidAudioContentType: AndroidAudioContentType.Speech,
            iosCategoryMode: IOSCategoryMode.SpokenAudio,
        });
    } catch (error) {
        if (!hasErrorCode(error, 'player_already_initialized')) {
            throw error;
        }
    }
    await TrackPlayer.updateOptions({
        capabilities: [Capability.Play, Capability.Pause, Capability.SeekTo],
        compactCapabilities: [Capability.Play, Capability.Pause],
        progressUpdateEventInterval: PROGRESS_INTERVAL_SEC,
        android: {appKilledPlaybackBehavior: AppKilledPlaybackBehavior.StopPlaybackAndRemoveNotification},
    });
}

async function resumeTrack(): Promise<void> {
    const {state} = await TrackPlayer.getPlaybackState();
    if (state === State.Ended) {
        await TrackPlayer.seekTo(0);
    }
    await TrackPlayer.play();
}

/** The playback service: it applies commands from the lock screen and from headphones. */
export async function handleRemoteCommands(): Promise<void> {
    TrackPlayer.addEventListener(Event.RemotePlay, resumeTrack);
    TrackPlayer.addEventListener(Event.RemotePause, () => TrackPlayer.pause());
    TrackPlayer.addEventListener(Event.RemoteSeek, ({position}) => TrackPlayer.seekTo(position));
}

export class TrackAudioPlayer implements AudioPlayer {
    private readonly statusListeners = new Set<(status: PlaybackStatus) => void>();
    /** Android's `reset` clears the queue after a delay, which would remove a track loaded in the meantime. */
    private readonly commandMutex = new Mutex();
    private isSetUp = false;

    playTrack({url, title, artist, artworkUrl}: AudioTrack): Promise<void> {
        return this.commandMutex.runExclusive(async () => {
            try {
                // Not done at launch: Android refuses the setup while the app is in the background.
                if (!this.isSetUp) {
                    await setUpPlayer();
                    this.isSetUp = true;
                }
                await TrackPlayer.load({url, title, artist, artwork: artworkUrl});
                await TrackPlayer.play();
            } catch {
                this.statusListeners.forEach(listener => listener('failed'));
            }
        });
    }

    pausePlayback(): Promise<void> {
        return this.runCommand(() => TrackPlayer.pause());
    }

    resumePlayback(): Promise<void> {
        return this.runCommand(resumeTrack);
    }

    stopPlayback(): Promise<void> {
        return this.runCommand(() => TrackPlayer.reset());
    }

    seekToPosition(positionSec: number): Promise<void> {
        return this.runCommand(() => TrackPlayer.seekTo(positionSec));
    }

    subscribeToStatus(listener: (status: PlaybackStatus) => void): Unsubscribe {
        this.statusListeners.add(listener);
        const subscription = TrackPlayer.addEventListener(Event.PlaybackState, ({state}) =>
            listener(STATUS_BY_STATE[state]),
        );
        return () => {
            this.statusListeners.delete(listener);
            subscription.remove();
        };
    }

    subscribeToProgress(listener: (progress: PlaybackProgress) => void): Unsubscribe {
        const subscription = TrackPlayer.addEventListener(Event.PlaybackProgressUpdated, ({position, duration}) =>
            listener({positionSec: position, durationSec: duration}),
        );
        return () => subscription.remove();
    }

    private runCommand(command: () => Promise<void>): Promise<void> {
        return this.commandMutex.runExclusive(async () => {
            if (this.isSetUp) {
                await command();
            }
        });
    }
}
