import type {OpeningRange, Stop} from '../schemas/stop';
import {
    addDays,
    formatTime,
    getInstant,
    getLocalDate,
    getLocalTime,
    getWeekday,
    MINUTES_PER_DAY,
    parseTime,
} from './time';

export type OpeningSchedule = Pick<Stop, 'weeklyHours' | 'closedDates'>;

/** Wall-clock minutes from a date's midnight: negative on the day before, 1440 or more on the day after. */
export interface MinuteInterval {
    startMinute: number;
    endMinute: number;
}

export type OpeningState =
    | {status: 'always_open'}
    | {status: 'open'; closesAt: Date}
    | {status: 'not_yet_open'; opensAt: Date}
    | {status: 'on_break'; opensAt: Date}
    | {status: 'closed_for_the_day'}
    | {status: 'closed_today'};

export function listRangesOnWeekday(weeklyHours: OpeningRange[], day: number): OpeningRange[] {
    return weeklyHours
        .filter(range => range.day === day)
        .sort((first, second) => parseTime(first.open) - parseTime(second.open));
}

/** Returns the ranges that open on `date`, earliest first. */
export function listRangesOnDate(schedule: OpeningSchedule, date: string): OpeningRange[] {
    return schedule.closedDates.includes(date) ? [] : listRangesOnWeekday(schedule.weeklyHours, getWeekday(date));
}

function convertToInterval(range: OpeningRange, dayOffset: number): MinuteInterval {
    const openMinute = parseTime(range.open);
    const closeMinute = parseTime(range.close);
    const closeDayOffset = closeMinute <= openMinute ? dayOffset + 1 : dayOffset;
    return {
        startMinute: dayOffset * MINUTES_PER_DAY + openMinute,
        endMinute: closeDayOffset * MINUTES_PER_DAY + closeMinute,
    };
}

function mergeIntervals(sortedIntervals: MinuteInterval[]): MinuteInterval[] {
    const merged: MinuteInterval[] = [];
    for (const interval of sortedIntervals) {
        const previous = merged.at(-1);
        if (previous && interval.startMinute <= previous.endMinute) {
            previous.endMinute = Math.max(previous.endMinute, interval.endMinute);
        } else {
            merged.push({...interval});
        }
    }
    return merged;
}

/** Returns the uninterrupted opening intervals that overlap `date`, including those that cross either midnight. */
export function listOpeningIntervals(schedule: OpeningSchedule, date: string): MinuteInterval[] {
    const intervals = [-1, 0, 1].flatMap(dayOffset =>
        listRangesOnDate(schedule, addDays(date, dayOffset)).map(range => convertToInterval(range, dayOffset)),
    );
    return mergeIntervals(intervals).filter(
        ({startMinute, endMinute}) => endMinute > 0 && startMinute < MINUTES_PER_DAY,
    );
}

/** Whether the place is open at some time from `startTime` to `endTime` on `date`. */
export function isOpenBetween(schedule: OpeningSchedule, date: string, startTime: string, endTime: string): boolean {
    return listOpeningIntervals(schedule, date).some(
        ({startMinute, endMinute}) => startMinute < parseTime(endTime) && endMinute > parseTime(startTime),
    );
}

/** Returns the `HH:mm` at which the place closes for the last time before `endTime`, or null if it is open until then. */
export function findEarlyClosingTime(schedule: OpeningSchedule, date: string, endTime: string): string | null {
    const lastInterval = listOpeningIntervals(schedule, date)
        .filter(({startMinute}) => startMinute < parseTime(endTime))
        .at(-1);
    return lastInterval && lastInterval.endMinute < parseTime(endTime) ? formatTime(lastInterval.endMinute) : null;
}

export function getOpeningState(schedule: OpeningSchedule, timezone: string, now: Date): OpeningState {
    if (schedule.weeklyHours.length === 0) {
        return {status: 'always_open'};
    }
    const today = getLocalDate(now, timezone);
    const nowMinute = parseTime(getLocalTime(now, timezone));
    const convertToInstant = (minute: number): Date =>
        getInstant(addDays(today, Math.floor(minute / MINUTES_PER_DAY)), formatTime(minute), timezone);

    const todayRanges = listRangesOnDate(schedule, today);
    const interval = listOpeningIntervals(schedule, today).find(({endMinute}) => endMinute > nowMinute);
    if (!interval) {
        return {status: todayRanges.length === 0 ? 'closed_today' : 'closed_for_the_day'};
    }
    if (interval.startMinute <= nowMinute) {
        return {status: 'open', closesAt: convertToInstant(interval.endMinute)};
    }
    const hasOpenedToday = todayRanges.some(range => parseTime(range.open) <= nowMinute);
    return {status: hasOpenedToday ? 'on_break' : 'not_yet_open', opensAt: convertToInstant(interval.startMinute)};
}
