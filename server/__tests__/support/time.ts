export {MS_PER_MINUTE} from '@miette/domain';
export {MS_PER_DAY, MS_PER_HOUR} from '../../src/durations';

const WAIT_TIMEOUT_MS = 100_000;

/** Moves `Date.now`, which tokens and sign-in codes use in place of the server's clock, until the test ends. */
export function advanceRealTime(durationMs: number): void {
    const nowMs = Date.now() + durationMs;
    jest.spyOn(Date, 'now').mockReturnValue(nowMs);
}

export async function waitUntil(isDone: () => boolean | Promise<boolean>): Promise<void> {
    const deadlineMs = performance.now() + WAIT_TIMEOUT_MS;
    while (!(await isDone())) {
        if (performance.now() > deadlineMs) {
            throw new Error(`Condition is still false after ${WAIT_TIMEOUT_MS} ms: ${isDone}`);
        }
        await new Promise(resolve => setTimeout(resolve, 20));
    }
}
