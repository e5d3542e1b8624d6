import Geolocation, {type GeolocationError, type GeolocationResponse} from '@react-native-community/geolocation';
import {Linking, PermissionsAndroid, Platform} from 'react-native';
import type {AppLifecycle} from '../AppLifecycle';
import type {LocationProvider, LocationUpdate} from '../LocationProvider';
import type {Unsubscribe} from '../Unsubscribe';
import {permissionMutex} from './permissionMutex';

const WATCH_OPTIONS = {enableHighAccuracy: true, distanceFilter: 3};

function isDenial(error: GeolocationError): boolean {
    // Android reports a missing permission and switched-off location alike, as "No location provider available".
    return error.code === (Platform.OS === 'android' ? error.POSITION_UNAVAILABLE : error.PERMISSION_DENIED);
}

/** All listeners share one watch, because the library reuses the ids of overlapping watches. */
export class GeolocationProvider implements LocationProvider {
    private readonly listeners = new Set<(update: LocationUpdate) => void>();
    private watchId: number | null = null;

    constructor(appLifecycle: AppLifecycle) {
        Geolocation.setRNConfiguration({
            skipPermissionRequests: true,
            authorizationLevel: 'whenInUse',
            enableBackgroundLocationUpdates: false,
            locationProvider: 'android',
        });
        // A denied watch does not resume by itself after Android's permission prompt or a visit to Settings.
        appLifecycle.subscribeToForeground(isForeground => (isForeground ? this.restartWatch() : this.stopWatch()));
    }

    async requestPermission(): Promise<void> {
        if (Platform.OS === 'android') {
            const {ACCESS_COARSE_LOCATION, ACCESS_FINE_LOCATION} = PermissionsAndroid.PERMISSIONS;
            await permissionMutex.runExclusive(() =>
                PermissionsAndroid.requestMultiple([ACCESS_COARSE_LOCATION, ACCESS_FINE_LOCATION]),
            );
        } else {
            // Not awaited: iOS calls neither callback when the user has already answered the prompt.
            Geolocation.requestAuthorization(undefined, this.reportError);
        }
    }

    watchPosition(listener: (update: LocationUpdate) => void): Unsubscribe {
        this.listeners.add(listener);
        this.restartWatch();
        return () => {
            this.listeners.delete(listener);
            if (this.listeners.size === 0) {
                this.stopWatch();
            }
        };
    }

    async openSettings(): Promise<void> {
        const isSwitchedOff =
            Platform.OS === 'android' &&
            (await PermissionsAndroid.check(PermissionsAndroid.PERMISSIONS.ACCESS_FINE_LOCATION));
        await (isSwitchedOff
            ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
            : Linking.openSettings());
    }

    private restartWatch(): void {
        this.stopWatch();
        if (this.listeners.size === 0) {
            return;
        }
        if (Platform.OS === 'ios') {
            // Only this call reports an earlier denial. It must come first, because it ends a running watch.
            Geolocation.getCurrentPosition(this.reportPosition, this.reportError, WATCH_OPTIONS);
        }
        this.watchId = Geolocation.watchPosition(this.reportPosition, this.reportError, WATCH_OPTIONS);
    }

    private stopWatch(): void {
        if (this.watchId !== null) {
            Geolocation.clearWatch(this.watchId);
            this.watchId = null;
        }
    }

    private readonly reportPosition = ({coords}: GeolocationResponse): void => {
        const position = {lat: coords.latitude, lng: coords.longitude};
        this.listeners.forEach(listener => listener({status: 'located', position}));
    };

    private readonly reportError = (error: GeolocationError): void => {
        this.listeners.forEach(listener => listener({status: isDenial(error) ? 'denied' : 'unavailable'}));
    };
}
