import type {Locale} from '@miette/domain';
import {useTranslation} from 'react-i18next';
import {createFormatters, type Formatters} from '../utils/formatters';

/** Constructing an `Intl.NumberFormat` is slow on Hermes, so all components share one set for each locale. */
const formattersByLocale: Partial<Record<Locale, Formatters>> = {};

export function useLocale(): Locale {
    return useTranslation().i18n.language === 'fr' ? 'fr' : 'en';
}

export function useFormatters(): Formatters {
    const locale = useLocale();
    return (formattersByLocale[locale] ??= createFormatters(locale));
}
