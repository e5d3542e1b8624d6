import {localeSchema, type Locale, type LocalizedText} from '@miette/domain';
import {MAX_ROUTE_LENGTH_M, type Attendance} from '@miette/domain/operator';
import {useMemo} from 'react';
import {useLocaleState, useTranslate} from 'react-admin';
import type {MessageKey} from '../locales/i18nProvider';
import {MAX_ROUTE_GAP_M} from '../routeImport/limits';
import {CodedError} from '../utils/CodedError';
import {createFormatters, type Formatters} from '../utils/formatters';

const ERROR_VALUES = {maxGapM: MAX_ROUTE_GAP_M, maxLengthKm: MAX_ROUTE_LENGTH_M / 1000};

export interface I18n extends Formatters {
    locale: Locale;
    /** `values.smart_count` selects the plural form. */
    translate: (key: MessageKey, values?: Record<string, string | number>) => string;
    translateError: (error: unknown) => string;
    formatAttendance: (attendance: Attendance) => string;
    /** Falls back to the other language, which may be all that a draft has. */
    selectText: (text: LocalizedText) => string;
}

export function useI18n(): I18n {
    const translate = useTranslate();
    const locale = localeSchema.parse(useLocaleState()[0]);
    return useMemo(
        () => ({
            ...createFormatters(locale),
            locale,
            translate,
            translateError: error =>
                translate(`errors.${error instanceof CodedError ? error.code : 'internal_error'}`, {
                    ...ERROR_VALUES,
                    _: translate('errors.internal_error'),
                }),
            formatAttendance: ({bookingCount, headcount}) =>
                [
                    translate('common.bookingCount', {smart_count: bookingCount}),
                    translate('common.personCount', {smart_count: headcount}),
                ].join(' · '),
            selectText: text => text[locale] || text.en || text.fr || translate('common.untitled'),
        }),
        [locale, translate],
    );
}
