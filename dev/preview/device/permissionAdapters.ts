import type {Clock} from '../../../src/adapters/Clock';
import type {LocationUpdate} from '../../../src/adapters/LocationProvider';
import {FakeAppLifecycle} from '../../stand-ins/FakeAppLifecycle';
import {FakeLocationProvider} from '../../stand-ins/FakeLocationProvider';
import {FakeNfcReader} from '../../stand-ins/FakeNfcReader';
import {FakeNotificationScheduler} from '../../stand-ins/FakeNotificationScheduler';
import {confirmSetting} from '../system/prompts';
import {deviceStore, observeDevice, type DeviceState} from './deviceStore';

export const appLifecycle = new FakeAppLifecycle();
document.addEventListener('visibilitychange', () => appLifecycle.setForeground(!document.hidden));
// The app reads the system's language when it returns to the foreground.
observeDevice('systemLocale', () => appLifecycle.setForeground(true));

/** As on a phone, the app is in the background while Settings is open. */
async function openSystemSettings(settingName: string, changes: Partial<DeviceState>): Promise<void> {
    appLifecycle.setForeground(false);
    if (await confirmSetting(settingName)) {
        deviceStore.setState(changes);
    }
    appLifecycle.setForeground(true);
}

function getLocationUpdate(): LocationUpdate {
    const {isLocationAllowed, position} = deviceStore.getState();
    if (!isLocationAllowed) {
        return {status: 'denied'};
    }
    return position ? {status: 'located', position} : {status: 'unavailable'};
}

export class BrowserLocationProvider extends FakeLocationProvider {
    constructor() {
        super();
        observeDevice('isLocationAllowed', () => this.sendUpdate(getLocationUpdate()));
        observeDevice('position', () => this.sendUpdate(getLocationUpdate()));
        // A phone's watch resumes with a new fix.
        appLifecycle.subscribeToForeground(isForeground => isForeground && this.sendUpdate(getLocationUpdate()));
    }

    override openSettings(): Promise<void> {
        return openSystemSettings('location', {isLocationAllowed: true});
    }
}

export class BrowserNfcReader extends FakeNfcReader {
    constructor() {
        super();
        observeDevice('nfcAvailability', availability => {
            this.availability = availability;
        });
    }

    override openSettings(): Promise<void> {
        return openSystemSettings('NFC', {nfcAvailability: 'available'});
    }
}

export class BrowserNotificationScheduler extends FakeNotificationScheduler {
    constructor(clock: Clock) {
        super(clock);
        observeDevice('areNotificationsAllowed', isAllowed => {
            this.isAllowed = isAllowed;
        });
    }

    override openSettings(): Promise<void> {
        return openSystemSettings('notifications', {areNotificationsAllowed: true});
    }
}
