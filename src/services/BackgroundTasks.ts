import type {CrashReporter} from '../adapters/CrashReporter';
import {AppError} from '../utils/AppError';

/** Tracks the work that no screen waits for. */
export class BackgroundTasks {
    private readonly pendingTasks = new Set<Promise<unknown>>();

    constructor(private readonly crashReporter: CrashReporter) {}

    /** An `AppError` is expected, as when offline, and the task's next trigger retries it. Other errors are reported. */
    trackTask(task: Promise<unknown>): void {
        const settledTask = task
            .catch(error => {
                if (!(error instanceof AppError)) {
                    this.crashReporter.reportError(error);
                }
            })
            .finally(() => this.pendingTasks.delete(settledTask));
        this.pendingTasks.add(settledTask);
    }

    async waitUntilIdle(): Promise<void> {
        while (this.pendingTasks.size > 0) {
            await Promise.all(this.pendingTasks);
        }
    }
}
