import type {Clock} from '../../src/adapters/Clock';

/** Stands still until it is advanced. */
export class FakeClock implements Clock {
    private epochMs: number;

    constructor(now: Date | string) {
        this.epochMs = new Date(now).getTime();
    }

    getNow(): Date {
        return new Date(this.epochMs);
    }

    advanceClock(durationMs: number): void {
        this.epochMs += durationMs;
    }
}
