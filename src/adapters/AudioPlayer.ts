import type {Unsubscribe} from './Unsubscribe';

/** `title`, `artist` and `artworkUrl` appear on the lock screen. */
export interface AudioTrack {
    url: string;
    title: string;
    artist: string;
    artworkUrl?: string;
}

export type PlaybackStatus = 'idle' | 'loading' | 'playing' | 'paused' | 'ended' | 'failed';

export interface PlaybackProgress {
    positionSec: number;
    durationSec: number;
}

export interface AudioPlayer {
    /** Replaces the current track and plays. A track that cannot be loaded reports the `failed` status. */
    playTrack(track: AudioTrack): Promise<void>;
    pausePlayback(): Promise<void>;
    resumePlayback(): Promise<void>;
    stopPlayback(): Promise<void>;
    seekToPosition(positionSec: number): Promise<void>;
    /** Also reports changes made from the lock screen. */
    subscribeToStatus(listener: (status: PlaybackStatus) => void): Unsubscribe;
    subscribeToProgress(listener: (progress: PlaybackProgress) => void): Unsubscribe;
}
