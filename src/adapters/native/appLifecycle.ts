import {AppState} from 'react-native';
import type {AppLifecycle} from '../AppLifecycle';

export const appLifecycle: AppLifecycle = {
    subscribeToForeground(listener) {
        // iOS is `inactive` under a system sheet, such as the NFC prompt, while the app is still on screen.
        let wasForeground = AppState.currentState !== 'background';
        const subscription = AppState.addEventListener('change', state => {
            const isForeground = state !== 'background';
            if (isForeground !== wasForeground) {
                wasForeground = isForeground;
                listener(isForeground);
            }
        });
        return () => subscription.remove();
    },
};
