import type {Coordinates} from '@miette/domain';
import type {Unsubscribe} from './Unsubscribe';

export type LocationUpdate =
    | {status: 'located'; position: Coordinates}
    /** The app has no permission, or location is switched off on the device. */
    | {status: 'denied'}
    /** There is no fix at present; the watch continues. */
    | {status: 'unavailable'};

export interface LocationProvider {
    /**
     * Shows the when-in-use prompt if the system still allows it, and may resolve before the user answers.
     * `watchPosition` reports the outcome.
     */
    requestPermission(): Promise<void>;
    /** Pauses while the app is in the background. */
    watchPosition(listener: (update: LocationUpdate) => void): Unsubscribe;
    /** Opens the system screen where the cause of `denied` can be changed. */
    openSettings(): Promise<void>;
}
