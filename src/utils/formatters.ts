import type {Locale} from '@miette/domain';
import moment from 'moment';
import 'moment/locale/fr';

const NO_BREAK_SPACE = '\u00a0';
/** In French, `Do` writes `1er` and leaves the other days as they are. */
const DAY_PATTERNS: Record<Locale, string> = {en: 'D', fr: 'Do'};
const MEGABYTE_UNITS: Record<Locale, string> = {en: 'MB', fr: 'Mo'};

export interface Formatters {
    /** `€70.00`, `70,00 €` */
    formatPrice(cents: number): string;
    /** `Friday 8 January 2027`, from a `YYYY-MM-DD` date. */
    formatLongDate(date: string): string;
    /** `8 Jan 2027`, from a `YYYY-MM-DD` date. */
    formatShortDate(date: string): string;
    /** `8 Jan 2027`: the day of an ISO timestamp in the phone's time zone. Not for a booking's date. */
    formatInstantDate(timestamp: string): string;
    /** `January 2027`, from a `YYYY-MM-DD` date. */
    formatMonth(date: string): string;
    /** `Sunday` for day 0. */
    formatWeekday(day: number): string;
    /** `45 min`, `2 h`, `2 h 30` */
    formatDuration(durationMin: number): string;
    /** `350 m`, `2.4 km` */
    formatDistance(distanceM: number): string;
    /** `0.8 km` */
    formatKilometres(distanceM: number): string;
    /** `4.5` */
    formatRating(rating: number): string;
    /** `6.2 MB` */
    formatFileSize(sizeBytes: number): string;
}

export function createFormatters(locale: Locale): Formatters {
    const priceFormat = new Intl.NumberFormat(locale, {style: 'currency', currency: 'EUR'});
    const decimalFormat = new Intl.NumberFormat(locale, {minimumFractionDigits: 1, maximumFractionDigits: 1});
    const joinWords = (...words: (string | number)[]): string => words.join(NO_BREAK_SPACE);
    const shortDatePattern = joinWords(DAY_PATTERNS[locale], 'MMM', 'YYYY');
    const formatDate = (date: string, pattern: string): string => moment.utc(date).locale(locale).format(pattern);
    const formatKilometres = (distanceM: number): string => joinWords(decimalFormat.format(distanceM / 1000), 'km');

    return {
        formatPrice: cents => priceFormat.format(cents / 100),
        formatLongDate: date => formatDate(date, `dddd ${DAY_PATTERNS[locale]} MMMM YYYY`),
        formatShortDate: date => formatDate(date, shortDatePattern),
        formatInstantDate: timestamp => moment(timestamp).locale(locale).format(shortDatePattern),
        formatMonth: date => formatDate(date, 'MMMM YYYY'),
        formatWeekday: day => moment.localeData(locale).weekdays()[day],
        formatDuration(durationMin) {
            const hours = Math.floor(durationMin / 60);
            const minutes = durationMin % 60;
            if (hours === 0) {
                return joinWords(minutes, 'min');
            }
            return minutes === 0 ? joinWords(hours, 'h') : joinWords(hours, 'h', String(minutes).padStart(2, '0'));
        },
        formatDistance(distanceM) {
            const roundedM = Math.round(distanceM / 10) * 10;
            return roundedM < 1000 ? joinWords(roundedM, 'm') : formatKilometres(distanceM);
        },
        formatKilometres,
        formatRating: rating => decimalFormat.format(rating),
        formatFileSize: sizeBytes =>
            joinWords(decimalFormat.format(Math.ceil(sizeBytes / 100_000) / 10), MEGABYTE_UNITS[locale]),
    };
}
