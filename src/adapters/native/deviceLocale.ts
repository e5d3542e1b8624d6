import {findBestLanguageTag} from 'react-native-localize';
import type {DeviceLocale} from '../DeviceLocale';

export const deviceLocale: DeviceLocale = {
    getLocale: () => findBestLanguageTag(['en', 'fr'])?.languageTag ?? 'en',
};
