import type {AudioPlayer, AudioTrack, PlaybackProgress, PlaybackStatus} from '../../../src/adapters/AudioPlayer';
import type {Unsubscribe} from '../../../src/adapters/Unsubscribe';
import {Emitter} from '../../stand-ins/Emitter';

const STATUS_BY_EVENT: Record<string, PlaybackStatus> = {
    waiting: 'loading',
    playing: 'playing',
    pause: 'paused',
    ended: 'ended',
    error: 'failed',
};

export class HtmlAudioPlayer implements AudioPlayer {
    private readonly audio = new Audio();
    private readonly statusEmitter = new Emitter<PlaybackStatus>();
    private readonly progressEmitter = new Emitter<PlaybackProgress>();

    constructor() {
        for (const [eventName, status] of Object.entries(STATUS_BY_EVENT)) {
            this.audio.addEventListener(eventName, () => this.statusEmitter.emitValue(status));
        }
        this.audio.addEventListener('timeupdate', () =>
            this.progressEmitter.emitValue({
                positionSec: this.audio.currentTime,
                durationSec: this.audio.duration || 0,
            }),
        );
    }

    async playTrack({url}: AudioTrack): Promise<void> {
        this.audio.src = url;
        await this.resumePlayback();
    }

    async pausePlayback(): Promise<void> {
        this.audio.pause();
    }

    async resumePlayback(): Promise<void> {
        // `play` rejects after an `error` or `pause` event, which has already reported the status.
        await this.audio.play().catch(() => undefined);
    }

    async stopPlayback(): Promise<void> {
        this.audio.removeAttribute('src');
        this.audio.load();
        this.statusEmitter.emitValue('idle');
    }

    async seekToPosition(positionSec: number): Promise<void> {
        this.audio.currentTime = positionSec;
    }

    subscribeToStatus(listener: (status: PlaybackStatus) => void): Unsubscribe {
        return this.statusEmitter.addListener(listener);
    }

    subscribeToProgress(listener: (progress: PlaybackProgress) => void): Unsubscribe {
        return this.progressEmitter.addListener(listener);
    }
}
