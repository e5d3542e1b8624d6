import type {Unsubscribe} from './Unsubscribe';

export interface NetworkStatus {
    /** Reports the current state, then each change. A connected network may still not reach the server. */
    subscribeToConnection(listener: (isConnected: boolean) => void): Unsubscribe;
}
