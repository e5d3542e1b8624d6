import {addDays, getInstant, getLocalDate, getLocalTime} from '@miette/domain';
import {existsSync, readFileSync, writeFileSync} from 'node:fs';
import type {Clock} from '../../server/src/Clock';

const TIMEZONE = 'Europe/Paris';

export interface AdjustableClock extends Clock {
    /** Returns how far this clock is ahead of the real time. */
    getOffsetMs(): number;
    advanceClock(durationMs: number): void;
}

/** The real time plus an offset. With `statePath`, the offset survives a restart. */
export class OffsetClock implements AdjustableClock {
    private offsetMs: number;

    constructor(private readonly statePath?: string) {
        this.offsetMs = statePath && existsSync(statePath) ? Number(readFileSync(statePath, 'utf8')) : 0;
    }

    getNow(): Date {
        return new Date(Date.now() + this.offsetMs);
    }

    getOffsetMs(): number {
        return this.offsetMs;
    }

    advanceClock(durationMs: number): void {
        this.offsetMs += durationMs;
        if (this.statePath) {
            writeFileSync(this.statePath, String(this.offsetMs));
        }
    }
}

/** Stands still until it is advanced. */
export class FrozenClock implements AdjustableClock {
    private nowMs = Date.now();

    getNow(): Date {
        return new Date(this.nowMs);
    }

    getOffsetMs(): number {
        return this.nowMs - Date.now();
    }

    advanceClock(durationMs: number): void {
        this.nowMs += durationMs;
    }
}

export function setClock(clock: AdjustableClock, now: Date | string): void {
    clock.advanceClock(new Date(now).getTime() - clock.getNow().getTime());
}

/** Outside 10:00–14:00 Paris time, advances to the next 10:30, so that a tour can be booked and started at once. */
export function advanceToTourHours(clock: AdjustableClock): void {
    const time = getLocalTime(clock.getNow(), TIMEZONE);
    const today = getLocalDate(clock.getNow(), TIMEZONE);
    if (time < '10:00' || time >= '14:00') {
        setClock(clock, getInstant(time < '10:00' ? today : addDays(today, 1), '10:30', TIMEZONE));
    }
}
