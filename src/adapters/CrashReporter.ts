export interface CrashReporter {
    /** Never throws, also when the reporting service is unreachable. */
    reportError(error: unknown): void;
}
