import type {Locale} from './schemas/common';

export const LANGUAGE_TAGS: Record<Locale, string> = {en: 'en-GB', fr: 'fr-FR'};

export function formatPrice(amountCents: number, locale: Locale): string {
    return new Intl.NumberFormat(LANGUAGE_TAGS[locale], {style: 'currency', currency: 'EUR'}).format(amountCents / 100);
}

/** Formats `YYYY-MM-DD` as, for example, `Monday, 14 June 2027`, whatever the process's time zone. */
export function formatLongDate(date: string, locale: Locale): string {
    return new Intl.DateTimeFormat(LANGUAGE_TAGS[locale], {dateStyle: 'full', timeZone: 'UTC'}).format(
        Date.parse(date),
    );
}
