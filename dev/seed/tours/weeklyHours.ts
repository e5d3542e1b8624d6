import type {OpeningRange} from '@miette/domain';

export const SUNDAY = [0];
export const WEEKEND = [0, 6];
export const MONDAY_TO_FRIDAY = [1, 2, 3, 4, 5];
export const MONDAY_TO_SATURDAY = [1, 2, 3, 4, 5, 6];
export const TUESDAY_TO_SATURDAY = [2, 3, 4, 5, 6];
export const TUESDAY_TO_SUNDAY = [0, 2, 3, 4, 5, 6];
export const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6];

export function createHours(days: number[], ...ranges: [open: string, close: string][]): OpeningRange[] {
    return days.flatMap(day => ranges.map(([open, close]) => ({day, open, close})));
}
