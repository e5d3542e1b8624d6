import type {LocationProvider, LocationUpdate} from '../../src/adapters/LocationProvider';
import type {Unsubscribe} from '../../src/adapters/Unsubscribe';
import {Emitter} from './Emitter';

export class FakeLocationProvider implements LocationProvider {
    permissionRequestCount = 0;
    settingsOpenCount = 0;
    private update: LocationUpdate = {status: 'unavailable'};
    private readonly updateEmitter = new Emitter<LocationUpdate>();

    get watchCount(): number {
        return this.updateEmitter.listenerCount;
    }

    async requestPermission(): Promise<void> {
        this.permissionRequestCount++;
    }

    watchPosition(listener: (update: LocationUpdate) => void): Unsubscribe {
        listener(this.update);
        return this.updateEmitter.addListener(listener);
    }

    async openSettings(): Promise<void> {
        this.settingsOpenCount++;
    }

    sendUpdate(update: LocationUpdate): void {
        this.update = update;
        this.updateEmitter.emitValue(update);
    }
}
