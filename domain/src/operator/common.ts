import {z} from 'zod';
import {addDays} from '../rules/time';
import {dateSchema, idParamsSchema} from '../schemas/common';

/** The dashboard's "today" and the back office's timestamps. Each tour keeps its own time zone. */
export const OPERATOR_TIMEZONE = 'Europe/Paris';

export const MAX_PAGE_NUMBER = 200;
export const MAX_ROWS_PER_PAGE = 1000;
const MAX_DATE_RANGE_DAYS = 366;

/** `YYYY-MM`. */
export const monthSchema = z.string().regex(/^2\d{3}-(0[1-9]|1[0-2])$/, 'must be a month in YYYY-MM format');

export const monthParamsSchema = idParamsSchema.extend({month: monthSchema});

/** Increases with each save of a record. A `PUT` with a stale `revision` gets `edit_conflict`. */
export const revisionSchema = z.int32();

export const listQuerySchema = z.object({
    page: z.coerce.number().int().min(1).max(MAX_PAGE_NUMBER).default(1),
    perPage: z.coerce.number().int().min(1).max(MAX_ROWS_PER_PAGE).default(25),
});
export type ListQuery = z.infer<typeof listQuerySchema>;

/** A list has no total, because counting grows with the table. */
export interface ListPage<Item> {
    items: Item[];
    hasNextPage: boolean;
}

export function createListSchema<Item>(itemSchema: z.ZodType<Item, Item>): z.ZodType<ListPage<Item>, ListPage<Item>> {
    return z.object({items: z.array(itemSchema), hasNextPage: z.boolean()});
}

/** Both dates are included. */
export const dateRangeSchema = z
    .object({startDate: dateSchema, endDate: dateSchema})
    .refine(({startDate, endDate}) => endDate >= startDate && endDate < addDays(startDate, MAX_DATE_RANGE_DAYS), {
        path: ['endDate'],
        message: `must be startDate or one of the ${MAX_DATE_RANGE_DAYS - 1} days after it`,
    });
export type DateRange = z.infer<typeof dateRangeSchema>;

export function listDates({startDate, endDate}: DateRange): string[] {
    const dates: string[] = [];
    for (let date = startDate; date <= endDate; date = addDays(date, 1)) {
        dates.push(date);
    }
    return dates;
}

export function getMonth(date: string): string {
    return date.slice(0, 7);
}

export function getMonthRange(month: string): DateRange {
    const startDate = `${month}-01`;
    const nextMonth = getMonth(addDays(startDate, 31));
    return {startDate, endDate: addDays(`${nextMonth}-01`, -1)};
}

/** Paid bookings that are not cancelled, and the sum of their party sizes. */
export const attendanceSchema = z.object({bookingCount: z.int(), headcount: z.int()});
export type Attendance = z.infer<typeof attendanceSchema>;
