import type {Session, User} from '@miette/domain';
import {createStore} from 'zustand/vanilla';
import type {KeyValueStore} from '../adapters/KeyValueStore';
import type {TokenStore} from '../adapters/TokenStore';
import {AppError} from '../utils/AppError';

const USER_KEY = 'session.user';

/** `user` stays set when the server has rejected `token` or it is missing, so that downloaded tours still open. */
export interface SessionState {
    user: User | null;
    token: string | null;
}

export class SessionStore {
    readonly state = createStore<SessionState>(() => ({user: null, token: null}));

    constructor(
        private readonly keyValueStore: KeyValueStore,
        private readonly tokenStore: TokenStore,
    ) {}

    getUserId(): string | null {
        return this.state.getState().user?.id ?? null;
    }

    requireUserId(): string {
        const userId = this.getUserId();
        if (userId === null) {
            throw new AppError('unauthorized', 'No user is signed in');
        }
        return userId;
    }

    assertSignedIn(userId: string | null): void {
        if (userId !== this.getUserId()) {
            throw new AppError('user_changed', `User ${userId} is no longer the signed-in user`);
        }
    }

    needsSignIn(): boolean {
        const {user, token} = this.state.getState();
        return user !== null && token === null;
    }

    async restoreSession(): Promise<void> {
        const userJson = await this.keyValueStore.getItem(USER_KEY);
        // The iOS Keychain survives a reinstall, so a token without a stored user is ignored.
        if (userJson !== null) {
            this.state.setState({user: JSON.parse(userJson)});
            this.state.setState({token: await this.tokenStore.getToken()});
        }
    }

    async saveSession({token, user}: Session): Promise<void> {
        await this.tokenStore.setToken(token);
        await this.keyValueStore.setItem(USER_KEY, JSON.stringify(user));
        this.state.setState({token, user});
    }

    /** Does nothing when the session has changed since `previousToken` was read. */
    async replaceToken(previousToken: string, token: string): Promise<void> {
        if (this.state.getState().token === previousToken) {
            this.state.setState({token});
            await this.tokenStore.setToken(token);
        }
    }

    /** The stored copy stays, so the next launch recovers from a 401 that was the server's fault. */
    discardToken(rejectedToken: string | null): void {
        if (this.state.getState().token === rejectedToken) {
            this.state.setState({token: null});
        }
    }

    async updateUser(user: User): Promise<void> {
        if (user.id === this.getUserId()) {
            this.state.setState({user});
            await this.keyValueStore.setItem(USER_KEY, JSON.stringify(user));
        }
    }

    async clearSession(): Promise<void> {
        this.state.setState({token: null, user: null});
        await this.keyValueStore.removeItem(USER_KEY);
        await this.tokenStore.clearToken();
    }
}
