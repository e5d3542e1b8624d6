/** Day 0 is Sunday, and a European week starts on Monday. */
export const WEEKDAYS_FROM_MONDAY = [1, 2, 3, 4, 5, 6, 0];
