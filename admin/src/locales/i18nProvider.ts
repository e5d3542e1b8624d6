import {localeSchema} from '@miette/domain';
import polyglotI18nProvider from 'ra-i18n-polyglot';
import englishMessages from 'ra-language-english';
import frenchMessages from 'ra-language-french';
import {resolveBrowserLocale} from 'react-admin';
import {en} from './en';
import {fr} from './fr';

type KeyPath<Tree> = {
    [Key in keyof Tree & string]: Tree[Key] extends string ? Key : `${Key}.${KeyPath<Tree[Key]>}`;
}[keyof Tree & string];

export type MessageKey = KeyPath<typeof en>;

export const i18nProvider = polyglotI18nProvider(
    locale => (locale === 'fr' ? {...frenchMessages, ...fr} : {...englishMessages, ...en}),
    localeSchema.catch('en').parse(resolveBrowserLocale()),
);
