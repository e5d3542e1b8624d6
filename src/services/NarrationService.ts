import {createStore} from 'zustand/vanilla';
import type {AudioPlayer, AudioTrack, PlaybackProgress, PlaybackStatus} from '../adapters/AudioPlayer';

export interface Narration extends AudioTrack {
    /** The stop's `audioUrl`. It identifies the narration, since `url` changes when the download finishes. */
    mediaUrl: string;
}

export interface NarrationState extends PlaybackProgress {
    narration: Narration | null;
    status: PlaybackStatus;
}

export function isPlaybackActive(status: PlaybackStatus): boolean {
    return status === 'playing' || status === 'loading';
}

/** The stop audio that is playing. It outlives the screen that started it. */
export class NarrationService {
    readonly state = createStore<NarrationState>(() => ({
        narration: null,
        status: 'idle',
        positionSec: 0,
        durationSec: 0,
    }));
    private isSubscribed = false;

    constructor(private readonly player: AudioPlayer) {}

    async playNarration(narration: Narration): Promise<void> {
        if (!this.isSubscribed) {
            this.isSubscribed = true;
            this.player.subscribeToStatus(status => this.state.setState({status}));
            this.player.subscribeToProgress(progress => this.state.setState(progress));
        }
        this.state.setState({narration, status: 'loading', positionSec: 0, durationSec: 0});
        await this.player.playTrack(narration);
    }

    async togglePlayback(): Promise<void> {
        const {narration, status} = this.state.getState();
        if (isPlaybackActive(status)) {
            await this.player.pausePlayback();
        } else if (status === 'paused') {
            await this.player.resumePlayback();
        } else if (narration) {
            await this.playNarration(narration);
        }
    }

    async skipSeconds(offsetSec: number): Promise<void> {
        const {positionSec, durationSec} = this.state.getState();
        await this.player.seekToPosition(Math.min(Math.max(positionSec + offsetSec, 0), durationSec));
    }

    clearFailure(): void {
        if (this.state.getState().status === 'failed') {
            this.state.setState(this.state.getInitialState());
        }
    }

    async stopNarration(): Promise<void> {
        if (this.state.getState().narration) {
            this.state.setState(this.state.getInitialState());
            await this.player.stopPlayback();
        }
    }
}
