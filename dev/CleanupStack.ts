type Cleanup = () => Promise<unknown>;

/** What `AsyncDisposableStack` does from Node 24 on. */
export class CleanupStack {
    private readonly cleanups: Cleanup[] = [];
    private completion: Promise<void> | null = null;

    addCleanup(cleanup: Cleanup): void {
        this.cleanups.push(cleanup);
    }

    /** Runs every cleanup, newest first, also after one has failed. A second call joins the first. */
    runCleanups(): Promise<void> {
        return (this.completion ??= this.runRemainingCleanups());
    }

    private async runRemainingCleanups(): Promise<void> {
        const runCleanup = this.cleanups.pop();
        await runCleanup?.().finally(() => this.runRemainingCleanups());
    }
}
