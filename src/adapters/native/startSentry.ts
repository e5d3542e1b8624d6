import {captureException, type ErrorEvent, init} from '@sentry/react-native';
import type {CrashReporter} from '../CrashReporter';

const SENSITIVE_PATTERNS = {
    emailAddress: /[^\s"'<>@]{1,64}@[^\s"'<>@]+/g,
    jwt: /eyJ[\w-]+\.[\w-]+\.[\w-]+/g,
    paymentClientSecret: /pi_\w+_secret_\w+/g,
    signInCode: /\b\d{6}\b/g,
};

function redactText(text: string | undefined): string | undefined {
    return Object.values(SENSITIVE_PATTERNS).reduce((result, pattern) => result?.replace(pattern, '[redacted]'), text);
}

function redactEvent(event: ErrorEvent): ErrorEvent {
    const values = event.exception?.values?.map(exception => ({...exception, value: redactText(exception.value)}));
    // `extra` holds the properties of a thrown value that is not an Error.
    return {...event, message: redactText(event.message), exception: {values}, extra: undefined, user: undefined};
}

/** Also installs Sentry's handlers for unhandled errors. Without `dsn`, nothing is sent. */
export function startSentry(dsn: string | undefined): CrashReporter {
    init({
        dsn,
        sendDefaultPii: false,
        enableAutoSessionTracking: false,
        // Breadcrumbs record console output and request URLs, including those of paid media.
        maxBreadcrumbs: 0,
        beforeSend: redactEvent,
    });
    return {reportError: error => captureException(error)};
}
