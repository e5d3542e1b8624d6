import {useSyncExternalStore} from 'react';

const POLL_INTERVAL_MS = 100;

function subscribeToInterval(listener: () => void): () => void {
    const timer = setInterval(listener, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
}

/** Follows a value that emits no event. `getValue` must return the same reference until the value changes. */
export function usePolledValue<Value>(getValue: () => Value): Value {
    return useSyncExternalStore(subscribeToInterval, getValue);
}
