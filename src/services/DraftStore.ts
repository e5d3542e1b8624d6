import {Mutex} from 'async-mutex';
import type {KeyValueStore} from '../adapters/KeyValueStore';

const DRAFTS_KEY = 'drafts';

/** Keeps the values of unsent forms across restarts. Sign-out clears them, so they belong to one user. */
export class DraftStore {
    private readonly mutex = new Mutex();

    constructor(private readonly keyValueStore: KeyValueStore) {}

    getDraft<Values>(draftKey: string): Promise<Values | undefined> {
        return this.mutex.runExclusive(async () => (await this.readDrafts<Values>())[draftKey]);
    }

    /** Deletes the draft when `values` is undefined. */
    saveDraft(draftKey: string, values: object | undefined): Promise<void> {
        return this.mutex.runExclusive(async () =>
            this.keyValueStore.setItem(DRAFTS_KEY, JSON.stringify({...(await this.readDrafts()), [draftKey]: values})),
        );
    }

    clearDrafts(): Promise<void> {
        return this.mutex.runExclusive(() => this.keyValueStore.removeItem(DRAFTS_KEY));
    }

    private async readDrafts<Values>(): Promise<Partial<Record<string, Values>>> {
        return JSON.parse((await this.keyValueStore.getItem(DRAFTS_KEY)) ?? '{}');
    }
}
