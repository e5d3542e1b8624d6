import {addEventListener, configure} from '@react-native-community/netinfo';
import type {NetworkStatus} from '../NetworkStatus';

export function createNetworkStatus(): NetworkStatus {
    // By default NetInfo polls a Google address to calculate `isInternetReachable`, which the app does not read.
    configure({reachabilityShouldRun: () => false});
    return {
        // `isConnected` is null while the state is unknown; a request is then worth trying.
        subscribeToConnection: listener => addEventListener(({isConnected}) => listener(isConnected !== false)),
    };
}
