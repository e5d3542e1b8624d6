import {en} from '../../src/locales/en';

/** i18next shows a missing key as its path, such as `tour.map.title`, and a missing value as `{{name}}`. */
const UNTRANSLATED_PATTERN = new RegExp(`(?<![\\w@./-])(${Object.keys(en).join('|')})(\\.\\w+)+|{{.*?}}`, 'g');

export function findUntranslatedText(texts: string[]): string[] {
    return [...new Set(texts.flatMap(text => text.match(UNTRANSLATED_PATTERN) ?? []))];
}
