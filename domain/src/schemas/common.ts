import {z} from 'zod';

export const LOCALES = ['en', 'fr'] as const;
export const localeSchema = z.enum(LOCALES);
export type Locale = z.infer<typeof localeSchema>;

export const localizedTextSchema = z.object({en: z.string(), fr: z.string()});
export type LocalizedText = z.infer<typeof localizedTextSchema>;

export const idSchema = z.uuid();

const isSupportedYear = (value: string): boolean => value >= '2000' && value < '3000';
const YEAR_MESSAGE = 'must have a year from 2000 to 2999';

/** `YYYY-MM-DD` in the tour's time zone. `abort` keeps a malformed date from the refinements of an enclosing schema. */
export const dateSchema = z.iso.date({abort: true}).refine(isSupportedYear, YEAR_MESSAGE);

/** An instant in UTC, as `Date.prototype.toISOString` writes it. */
export const timestampSchema = z.iso
    .datetime()
    .max(30)
    .refine(value => value >= '1970', 'must not be earlier than 1970');

/** Wall-clock time from `00:00` to `24:00`. */
export const timeSchema = z.string().regex(/^(([01]\d|2[0-3]):[0-5]\d|24:00)$/, 'must be a time in HH:mm format');

export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);

export interface Coordinates {
    lat: number;
    lng: number;
}

export const idParamsSchema = z.object({id: idSchema});

/** Counts Unicode code points, as MySQL does for a utf8mb4 column. */
export function countCharacters(text: string): number {
    return Array.from(text).length;
}

/** A text field that truncates an emoji leaves half of a surrogate pair, which MySQL cannot store. */
function replaceLoneSurrogates(text: string): string {
    return text.replace(/[\ud800-\udbff][\udc00-\udfff]|[\ud800-\udfff]/g, match =>
        match.length === 2 ? match : '\ufffd',
    );
}

/** Trimmed text of at most `maxLength` characters, as `countCharacters` counts them. */
export function createTextSchema(maxLength: number): z.ZodString {
    return z
        .string()
        .trim()
        .overwrite(replaceLoneSurrogates)
        .refine(text => countCharacters(text) <= maxLength, {
            message: `must have at most ${maxLength} characters`,
            params: {maxLength},
        });
}

export const PAGE_SIZE = 20;

export const pageQuerySchema = z.object({cursor: z.string().max(200).optional()});

export interface Page<Item> {
    items: Item[];
    /** The `cursor` of the next page, or null on the last page. */
    nextCursor: string | null;
}

export function createPageSchema<Item>(itemSchema: z.ZodType<Item, Item>): z.ZodType<Page<Item>, Page<Item>> {
    return z.object({items: z.array(itemSchema), nextCursor: z.string().nullable()});
}
