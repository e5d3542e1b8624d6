export {MS_PER_MINUTE} from '@miette/domain';
export {MS_PER_DAY, MS_PER_HOUR} from '../../src/durations';

/** Moves `Date.now`, which tokens and sign-in codes use in place of the server's clock, until the test ends. */
export function advanceRealTime(durationMs: number): void {
    const nowMs = Date.now() + durationMs;
    jest.spyOn(Date, 'now').mockReturnValue(nowMs);
}

export async function waitUntil(isDone: () => boolean | Promise<boolean>): Promise<void> {
    while (!(await isDone())) {
        await new Promise(resolve => setTimeout(resolve, 20));
    }
}
