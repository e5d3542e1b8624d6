import type {Locale} from '@miette/domain';

export interface DeviceLocale {
    /** Returns the supported language that best matches the system's, or `en`. */
    getLocale(): Locale;
}
