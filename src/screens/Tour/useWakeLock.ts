import {useEffect} from 'react';
import {useServices} from '../../hooks/useServices';

/** Keeps the screen on while the calling component is mounted. */
export function useWakeLock(): void {
    const {keepAwake} = useServices().adapters;
    useEffect(() => keepAwake.acquireWakeLock(), [keepAwake]);
}
