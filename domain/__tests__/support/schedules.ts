import type {OpeningRange, OpeningSchedule} from '../../src';

export const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6];

/** Each of `ranges` is written `HH:mm-HH:mm`. */
export function createRanges(days: number[], ...ranges: string[]): OpeningRange[] {
    return days.flatMap(day => ranges.map(range => ({day, open: range.slice(0, 5), close: range.slice(6)})));
}

export function createSchedule(...rangeGroups: OpeningRange[][]): OpeningSchedule {
    return {weeklyHours: rangeGroups.flat(), closedDates: []};
}
