import type {Unsubscribe} from './Unsubscribe';

export interface AppLifecycle {
    /** Reports each change between foreground and background. */
    subscribeToForeground(listener: (isForeground: boolean) => void): Unsubscribe;
}
