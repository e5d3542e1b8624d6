import type {Stop} from '../schemas/stop';
import {getEpochMs, MS_PER_MINUTE, type Instant} from './time';

export const VOUCHER_REOPEN_WINDOW_MIN = 10;

export type StickerMatch = 'current_stop' | 'other_stop' | 'unknown';

/** `stickerId` is null for a tag without a text record, which must not match a stop that has no sticker. */
export function matchSticker(
    stops: Pick<Stop, 'id' | 'stickerId'>[],
    currentStopId: string,
    stickerId: string | null,
): StickerMatch {
    const owner = stickerId === null ? undefined : stops.find(stop => stop.stickerId === stickerId);
    if (!owner) {
        return 'unknown';
    }
    return owner.id === currentStopId ? 'current_stop' : 'other_stop';
}

/** Returns whole minutes, and 0 when `redeemedAt` comes from a phone whose clock is ahead. */
export function calculateVoucherAgeMin(redeemedAt: Instant, now: Date): number {
    return Math.max(Math.floor((now.getTime() - getEpochMs(redeemedAt)) / MS_PER_MINUTE), 0);
}

export function canReopenVoucher(redeemedAt: Instant, now: Date): boolean {
    return calculateVoucherAgeMin(redeemedAt, now) < VOUCHER_REOPEN_WINDOW_MIN;
}
