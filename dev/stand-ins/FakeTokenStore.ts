import type {KeyValueStore} from '../../src/adapters/KeyValueStore';
import type {TokenStore} from '../../src/adapters/TokenStore';

const TOKEN_KEY = 'dev.token';

export class FakeTokenStore implements TokenStore {
    constructor(private readonly keyValueStore: KeyValueStore) {}

    getToken(): Promise<string | null> {
        return this.keyValueStore.getItem(TOKEN_KEY);
    }

    setToken(token: string): Promise<void> {
        return this.keyValueStore.setItem(TOKEN_KEY, token);
    }

    clearToken(): Promise<void> {
        return this.keyValueStore.removeItem(TOKEN_KEY);
    }
}
