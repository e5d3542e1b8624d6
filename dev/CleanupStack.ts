type Cleanup = () => Promise<unknown>;

/** What `AsyncDisposableStack` does from Node 24 on. */
export class CleanupStack {
    private readonly cleanups: Cleanup[] = [];

    addCleanup(cleanup: Cleanup): void {
        this.cleanups.push(cleanup);
    }

    /** Runs every cleanup, newest first, also after one has failed. */
    async runCleanups(): Promise<void> {
        await this.cleanups
            .pop()?.()
            .finally(() => this.runCleanups());
    }
}
