/** In display order. Day 0 is Sunday. */
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 0];

/** Returns the first date of each month that has one of the `YYYY-MM-DD` `dates`. */
export function listMonths(dates: string[]): string[] {
    return [...new Set(dates.map(date => `${date.slice(0, 7)}-01`))];
}
