import {MS_PER_MINUTE} from '@miette/domain';
import {useMemo, useSyncExternalStore} from 'react';
import {useServices} from './useServices';

export const MS_PER_SECOND = 1000;

/** Shorter than a second, so that a clock with seconds skips none. */
const POLL_INTERVAL_MS = 500;

function subscribeToTicks(listener: () => void): () => void {
    const timer = setInterval(listener, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
}

/** Returns the time rounded down to `resolutionMs`, and renders again only when that value changes. */
export function useNow(resolutionMs: number = MS_PER_MINUTE): Date {
    const {clock} = useServices().adapters;
    const epochMs = useSyncExternalStore(
        subscribeToTicks,
        () => Math.floor(clock.getNow().getTime() / resolutionMs) * resolutionMs,
    );
    return useMemo(() => new Date(epochMs), [epochMs]);
}
