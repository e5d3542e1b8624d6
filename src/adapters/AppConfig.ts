export interface AppConfig {
    /** Without a trailing slash. */
    apiUrl: string;
    appVersion: string;
    termsUrl: string;
    privacyUrl: string;
    /** In international format, as it is displayed. */
    supportPhone: string;
}
