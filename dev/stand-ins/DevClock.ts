import type {Clock} from '../../src/adapters/Clock';
import type {KeyValueStore} from '../../src/adapters/KeyValueStore';

const OFFSET_KEY = 'dev.clockOffsetMs';
const POLL_INTERVAL_MS = 5000;

/** Follows the dev server's clock, and caches its offset for a restart without the network. */
export class DevClock implements Clock {
    private offsetMs = 0;

    constructor(
        private readonly apiUrl: string,
        private readonly keyValueStore: KeyValueStore,
    ) {}

    getNow(): Date {
        return new Date(Date.now() + this.offsetMs);
    }

    async startPolling(): Promise<void> {
        this.offsetMs = Number(await this.keyValueStore.getItem(OFFSET_KEY));
        setInterval(() => this.fetchOffset(), POLL_INTERVAL_MS);
        await this.fetchOffset();
    }

    /** Keeps the cached offset while the dev server is unreachable. */
    async fetchOffset(): Promise<void> {
        const response = await fetch(`${this.apiUrl}/dev/clock`).catch(() => null);
        if (response?.ok) {
            this.offsetMs = (await response.json()).offsetMs;
            await this.keyValueStore.setItem(OFFSET_KEY, String(this.offsetMs));
        }
    }
}
