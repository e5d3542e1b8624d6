import {formatLongDate, formatPrice, LANGUAGE_TAGS, type Locale} from '@miette/domain';
import {OPERATOR_TIMEZONE} from '@miette/domain/operator';
import {upperFirst} from 'es-toolkit';

export interface Formatters {
    formatPrice: (amountCents: number) => string;
    /** An amount as it is typed: no symbol and no thousands separator. */
    formatAmount: (amountCents: number) => string;
    formatDecimal: (value: number) => string;
    /** `date` is `YYYY-MM-DD`. */
    formatDate: (date: string, options?: Intl.DateTimeFormatOptions) => string;
    formatLongDate: (date: string) => string;
    formatTimestamp: (timestamp: string) => string;
    formatWeekday: (day: number, width: 'long' | 'short') => string;
}

export function createFormatters(locale: Locale): Formatters {
    const tag = LANGUAGE_TAGS[locale];
    return {
        formatPrice: amountCents => formatPrice(amountCents, locale),
        formatAmount: amountCents =>
            (amountCents / 100).toLocaleString(tag, {minimumFractionDigits: 2, useGrouping: false}),
        formatDecimal: value => value.toLocaleString(tag, {minimumFractionDigits: 1, maximumFractionDigits: 1}),
        // A date-only string parses as midnight UTC, so formatting in UTC shows the same day in every time zone.
        formatDate: (date, options = {weekday: 'short', day: 'numeric', month: 'short', year: 'numeric'}) =>
            new Date(date).toLocaleDateString(tag, {...options, timeZone: 'UTC'}),
        formatLongDate: date => upperFirst(formatLongDate(date, locale)),
        formatTimestamp: timestamp =>
            new Date(timestamp).toLocaleString(tag, {
                dateStyle: 'medium',
                timeStyle: 'short',
                timeZone: OPERATOR_TIMEZONE,
            }),
        // 1 January 2023 was a Sunday, which is day 0.
        formatWeekday: (day, width) => new Date(2023, 0, 1 + day).toLocaleDateString(tag, {weekday: width}),
    };
}
