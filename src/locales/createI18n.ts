// Hermes has no Intl.PluralRules, which i18next needs for plurals.
import 'intl-pluralrules';
import type {Locale} from '@miette/domain';
import {createInstance, type i18n as I18n} from 'i18next';
import {en} from './en';
import {fr} from './fr';

declare module 'i18next' {
    interface CustomTypeOptions {
        resources: {translation: typeof en};
    }
}

export function createI18n(locale: Locale): I18n {
    const i18n = createInstance();
    void i18n.init({
        lng: locale,
        resources: {en: {translation: en}, fr: {translation: fr}},
        initAsync: false,
        // React Native renders strings as text, so there is no markup to escape.
        interpolation: {escapeValue: false},
    });
    return i18n;
}
