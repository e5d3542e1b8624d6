const FIRST_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 5 * 60_000;

/** Calls `retryTask` after a delay that doubles with each failure. */
export class RetryTimer {
    failureCount = 0;
    private isStopped = false;
    private timer: ReturnType<typeof setTimeout> | undefined;

    constructor(private readonly retryTask: () => void) {}

    scheduleRetry(): void {
        this.cancelRetry();
        const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** this.failureCount, MAX_RETRY_DELAY_MS);
        this.failureCount++;
        if (!this.isStopped) {
            this.timer = setTimeout(this.retryTask, delayMs);
        }
    }

    cancelRetry(): void {
        clearTimeout(this.timer);
    }

    resetBackoff(): void {
        this.failureCount = 0;
    }

    /** Also prevents the retry of a task that is still running. */
    stopTimer(): void {
        this.isStopped = true;
        this.cancelRetry();
    }
}
