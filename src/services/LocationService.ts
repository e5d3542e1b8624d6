import type {Coordinates} from '@miette/domain';
import {createStore} from 'zustand/vanilla';
import type {AppLifecycle} from '../adapters/AppLifecycle';
import type {LocationProvider, LocationUpdate} from '../adapters/LocationProvider';
import type {PositionSource} from '../adapters/MapView';
import type {Unsubscribe} from '../adapters/Unsubscribe';

export interface LocationState {
    isDenied: boolean;
    position: Coordinates | null;
}

export class LocationService {
    readonly state = createStore<LocationState>(() => ({isDenied: false, position: null}));
    readonly positionSource: PositionSource = {
        subscribe: this.state.subscribe,
        getPosition: () => this.state.getState().position,
    };

    constructor(
        private readonly appLifecycle: AppLifecycle,
        private readonly provider: LocationProvider,
    ) {}

    /** Watches only in the foreground. Watching again on return also detects a permission granted in Settings. */
    watchPosition(): Unsubscribe {
        const startWatch = (): Unsubscribe => this.provider.watchPosition(update => this.applyUpdate(update));
        let stopWatch: Unsubscribe | null = startWatch();
        const unsubscribeFromForeground = this.appLifecycle.subscribeToForeground(isForeground => {
            stopWatch?.();
            stopWatch = isForeground ? startWatch() : null;
        });
        return () => {
            unsubscribeFromForeground();
            stopWatch?.();
        };
    }

    private applyUpdate(update: LocationUpdate): void {
        this.state.setState({
            isDenied: update.status === 'denied',
            position: update.status === 'located' ? update.position : null,
        });
    }
}
