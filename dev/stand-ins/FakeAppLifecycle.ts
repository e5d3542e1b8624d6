import type {AppLifecycle} from '../../src/adapters/AppLifecycle';
import type {Unsubscribe} from '../../src/adapters/Unsubscribe';
import {Emitter} from './Emitter';

export class FakeAppLifecycle implements AppLifecycle {
    private readonly foregroundEmitter = new Emitter<boolean>();

    subscribeToForeground(listener: (isForeground: boolean) => void): Unsubscribe {
        return this.foregroundEmitter.addListener(listener);
    }

    setForeground(isForeground: boolean): void {
        this.foregroundEmitter.emitValue(isForeground);
    }
}
