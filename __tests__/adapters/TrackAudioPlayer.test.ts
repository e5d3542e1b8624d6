import {DeviceEventEmitter, NativeModules} from 'react-native';
import {handleRemoteCommands, TrackAudioPlayer} from '../../src/adapters/native/TrackAudioPlayer';

jest.mock('react-native-track-player', () => {
    require('react-native').NativeModules.TrackPlayerModule ??= {addListener: jest.fn(), removeListeners: jest.fn()};
    return jest.requireActual('react-native-track-player');
});

const nativeModule = NativeModules.TrackPlayerModule;
const TRACK = {url: 'file:///audio.mp3', title: 'Place des Vosges', artist: 'Miette', artworkUrl: 'file:///photo.jpg'};

const createNativeError = code => Object.assign(new Error(code), {code});
const flushPromises = () => new Promise(setImmediate);

function createPlayer() {
    const player = new TrackAudioPlayer();
    const statuses = [];
    const unsubscribe = player.subscribeToStatus(status => statuses.push(status));
    return {player, statuses, unsubscribe};
}

beforeEach(() => {
    DeviceEventEmitter.removeAllListeners();
    for (const methodName of ['setupPlayer', 'updateOptions', 'load', 'play', 'pause', 'reset', 'seekTo']) {
        nativeModule[methodName] = jest.fn();
    }
    nativeModule.getPlaybackState = jest.fn(async () => ({state: 'paused'}));
});

describe('TrackAudioPlayer', () => {
    it('plays a track with its lock-screen metadata', async () => {
        await createPlayer().player.playTrack(TRACK);

        expect(nativeModule.load).toHaveBeenCalledWith({
            url: 'file:///audio.mp3',
            title: 'Place des Vosges',
            artist: 'Miette',
            artwork: 'file:///photo.jpg',
        });
        expect(nativeModule.play).toHaveBeenCalledTimes(1);
    });

    it('sets the player up once for concurrent tracks', async () => {
        const {player} = createPlayer();

        await Promise.all([player.playTrack(TRACK), player.playTrack(TRACK)]);

        expect(nativeModule.setupPlayer).toHaveBeenCalledTimes(1);
    });

    it('reports a refused setup as failed and repeats it for the next track', async () => {
        nativeModule.setupPlayer.mockRejectedValueOnce(createNativeError('android_cannot_setup_player_in_background'));
        const {player, statuses} = createPlayer();

        await player.playTrack(TRACK);
        await player.playTrack(TRACK);

        expect(statuses).toEqual(['failed']);
        expect(nativeModule.setupPlayer).toHaveBeenCalledTimes(2);
    });

    it('plays when the native player was already set up', async () => {
        nativeModule.setupPlayer.mockRejectedValue(createNativeError('player_already_initialized'));

        await createPlayer().player.playTrack(TRACK);

        expect(nativeModule.play).toHaveBeenCalledTimes(1);
    });

    it('sends no command before the first track', async () => {
        await createPlayer().player.stopPlayback();

        expect(nativeModule.reset).not.toHaveBeenCalled();
    });

    it('does not load a track while a reset is pending', async () => {
        nativeModule.reset.mockReturnValue(new Promise(() => {}));
        const {player} = createPlayer();
        await player.playTrack(TRACK);

        void player.stopPlayback();
        void player.playTrack(TRACK);
        await flushPromises();

        expect(nativeModule.load).toHaveBeenCalledTimes(1);
    });

    it('resumes an ended track from its start', async () => {
        nativeModule.getPlaybackState.mockResolvedValue({state: 'ended'});
        const {player} = createPlayer();
        await player.playTrack(TRACK);

        await player.resumePlayback();

        expect(nativeModule.seekTo).toHaveBeenCalledWith(0);
    });

    it.each([
        ['none', 'idle'],
        ['buffering', 'loading'],
        ['playing', 'playing'],
        ['ready', 'paused'],
        ['ended', 'ended'],
        ['error', 'failed'],
    ])('reports the state %s as %s', (state, expected) => {
        const {statuses} = createPlayer();

        DeviceEventEmitter.emit('playback-state', {state});

        expect(statuses).toEqual([expected]);
    });

    it('reports no status after unsubscribing', () => {
        const {statuses, unsubscribe} = createPlayer();

        unsubscribe();
        DeviceEventEmitter.emit('playback-state', {state: 'playing'});

        expect(statuses).toEqual([]);
    });

    it('reports progress in seconds', () => {
        const listener = jest.fn();
        createPlayer().player.subscribeToProgress(listener);

        DeviceEventEmitter.emit('playback-progress-updated', {position: 12, duration: 95, buffered: 95, track: 0});

        expect(listener).toHaveBeenCalledWith({positionSec: 12, durationSec: 95});
    });
});

describe('handleRemoteCommands', () => {
    it.each([
        ['remote-play', 'play', []],
        ['remote-pause', 'pause', []],
        ['remote-seek', 'seekTo', [30]],
    ])('applies %s', async (eventName, methodName, expectedArgs) => {
        await handleRemoteCommands();

        DeviceEventEmitter.emit(eventName, {position: 30});
        await flushPromises();

        expect(nativeModule[methodName].mock.calls).toEqual([expectedArgs]);
    });
});
