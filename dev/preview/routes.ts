/** The preview's server forwards this prefix to the API, which therefore needs no CORS. */
export const API_PATH = '/api';
/** While this cookie is `true`, the preview's server drops every connection under `API_PATH`. */
export const OFFLINE_COOKIE = 'mietteOffline';
/** The service worker serves the phone's files under this prefix, from the cache of the same name. */
export const DOCUMENTS_PATH = '/documents';
/** Forwarded outside `API_PATH`, so that the clock also advances in airplane mode. */
export const CLOCK_PATH = '/dev/clock';
export const PASSKEY_PATH = '/preview/passkey';
export const STATUS_PATH = '/preview/status';

export interface SignInCode {
    email: string;
    code: string;
}

/** Response of `GET STATUS_PATH`. */
export interface PreviewStatus {
    newestCode: SignInCode | null;
    signInHint: string;
    links: {label: string; url: string}[];
}
