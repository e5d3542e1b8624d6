import {activateKeepAwake, deactivateKeepAwake} from '@sayem314/react-native-keep-awake';
import type {KeepAwake} from '../KeepAwake';

/** The library has a single flag, so the screen stays on until the last lock is released. */
export function createKeepAwake(): KeepAwake {
    const locks = new Set<symbol>();
    return {
        acquireWakeLock() {
            const lock = Symbol('wakeLock');
            locks.add(lock);
            activateKeepAwake();
            return () => {
                locks.delete(lock);
                if (locks.size === 0) {
                    deactivateKeepAwake();
                }
            };
        },
    };
}
