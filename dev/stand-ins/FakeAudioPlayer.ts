import type {AudioPlayer, AudioTrack, PlaybackProgress, PlaybackStatus} from '../../src/adapters/AudioPlayer';
import type {Unsubscribe} from '../../src/adapters/Unsubscribe';
import {Emitter} from './Emitter';

const TRACK_DURATION_SEC = 60;

export class FakeAudioPlayer implements AudioPlayer {
    canLoadTrack = true;
    track: AudioTrack | null = null;
    status: PlaybackStatus = 'idle';
    private readonly statusEmitter = new Emitter<PlaybackStatus>();
    private readonly progressEmitter = new Emitter<PlaybackProgress>();

    async playTrack(track: AudioTrack): Promise<void> {
        this.track = track;
        this.setStatus(this.canLoadTrack ? 'playing' : 'failed');
        await this.seekToPosition(0);
    }

    async pausePlayback(): Promise<void> {
        this.setStatus('paused');
    }

    async resumePlayback(): Promise<void> {
        this.setStatus('playing');
    }

    async stopPlayback(): Promise<void> {
        this.track = null;
        this.setStatus('idle');
    }

    async seekToPosition(positionSec: number): Promise<void> {
        this.progressEmitter.emitValue({positionSec, durationSec: TRACK_DURATION_SEC});
    }

    subscribeToStatus(listener: (status: PlaybackStatus) => void): Unsubscribe {
        return this.statusEmitter.addListener(listener);
    }

    subscribeToProgress(listener: (progress: PlaybackProgress) => void): Unsubscribe {
        return this.progressEmitter.addListener(listener);
    }

    setStatus(status: PlaybackStatus): void {
        this.status = status;
        this.statusEmitter.emitValue(status);
    }
}
