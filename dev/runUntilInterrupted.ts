import closeWithGrace from 'close-with-grace';
import {exitWithError} from '../server/src/exitWithError';
import {CleanupStack} from './CleanupStack';

const SHUTDOWN_TIMEOUT_MS = 30_000;

/** Stops what `startServers` has started on Ctrl-C, or at once when it fails. */
export function runUntilInterrupted(startServers: (cleanups: CleanupStack) => Promise<void>): void {
    const cleanups = new CleanupStack();
    startServers(cleanups).catch(error => cleanups.runCleanups().finally(() => exitWithError(error)));
    closeWithGrace({delay: SHUTDOWN_TIMEOUT_MS}, async ({err}) => {
        if (err) {
            console.error(err);
        }
        await cleanups.runCleanups();
    });
}
