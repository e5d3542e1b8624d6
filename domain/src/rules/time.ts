// This build is 44 kB against 740 kB for the full zone data. A test fails a year before its data ends.
import moment from 'moment-timezone/builds/moment-timezone-with-data-10-year-range.js';

const DATE_FORMAT = 'YYYY-MM-DD';

export const MS_PER_MINUTE = 60_000;
export const MINUTES_PER_DAY = 24 * 60;

/** A `Date` from the database or an ISO timestamp from the API. */
export type Instant = Date | string;

export function getEpochMs(instant: Instant): number {
    return new Date(instant).getTime();
}

export function isKnownTimezone(timezone: string): boolean {
    return moment.tz.zone(timezone) !== null;
}

/** Returns the `YYYY-MM-DD` date of `instant` in `timezone`. */
export function getLocalDate(instant: Instant, timezone: string): string {
    return moment.tz(getEpochMs(instant), timezone).format(DATE_FORMAT);
}

/** Returns the `HH:mm` wall-clock time of `instant` in `timezone`. */
export function getLocalTime(instant: Instant, timezone: string): string {
    return moment.tz(getEpochMs(instant), timezone).format('HH:mm');
}

/** Returns the instant at which clocks in `timezone` show `time` on `date`. `24:00` is the next midnight. */
export function getInstant(date: string, time: string, timezone: string): Date {
    return moment.tz(`${date}T${time}`, timezone).toDate();
}

// Calendar arithmetic is in UTC, where the device's time zone cannot shift a day. It avoids moment, because one
// availability request makes thousands of these calls.
export function addDays(date: string, dayCount: number): string {
    const epochMs = Date.parse(date) + dayCount * MINUTES_PER_DAY * MS_PER_MINUTE;
    return new Date(epochMs).toISOString().slice(0, DATE_FORMAT.length);
}

/** Returns 0 for Sunday to 6 for Saturday. */
export function getWeekday(date: string): number {
    return new Date(date).getUTCDay();
}

/** Converts `HH:mm` to minutes after midnight. */
export function parseTime(time: string): number {
    return Number(time.slice(0, 2)) * 60 + Number(time.slice(3, 5));
}

/** Converts minutes after midnight, which may lie on another day, to `HH:mm`. */
export function formatTime(minute: number): string {
    return moment.utc(minute * MS_PER_MINUTE).format('HH:mm');
}
