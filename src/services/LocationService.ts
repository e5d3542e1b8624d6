import type {Coordinates} from '@miette/domain';
import {createStore} from 'zustand/vanilla';
import type {AppLifecycle} from '../adapters/AppLifecycle';
import type {LocationProvider} from '../adapters/LocationProvider';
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
    private permissionRequest: Promise<void> | null = null;

    constructor(
        private readonly appLifecycle: AppLifecycle,
        private readonly provider: LocationProvider,
    ) {}

    /** Android would otherwise repeat a denied prompt on each return to the map. */
    requestPermissionOnce(): Promise<void> {
        return (this.permissionRequest ??= this.provider.requestPermission());
    }

    /** The position is cleared whenever the watch pauses or ends, because the customer keeps walking. */
    watchPosition(): Unsubscribe {
        const stopWatch = this.provider.watchPosition(update =>
            this.state.setState({
                isDenied: update.status === 'denied',
                position: update.status === 'located' ? update.position : null,
            }),
        );
        const unsubscribeFromForeground = this.appLifecycle.subscribeToForeground(isForeground => {
            if (!isForeground) {
                this.state.setState({position: null});
            }
        });
        return () => {
            unsubscribeFromForeground();
            stopWatch();
            this.state.setState({position: null});
        };
    }
}
