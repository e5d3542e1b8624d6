import notifee from '@notifee/react-native';
import TrackPlayer from 'react-native-track-player';
import {handleRemoteCommands} from './TrackAudioPlayer';

/** Call at the top level of the entry point: Android can start these handlers without an activity. */
export function registerBackgroundHandlers(): void {
    TrackPlayer.registerPlaybackService(() => handleRemoteCommands);
    // Notifee requires a handler. A reminder only opens the app, which needs no code.
    notifee.onBackgroundEvent(() => Promise.resolve());
}
