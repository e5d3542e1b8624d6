import type {Navigator} from '../adapters/Navigator';
import {AppError, hasErrorCode} from '../utils/AppError';
import type {SessionStore} from './SessionStore';

/** Interrupts a user's action with the Sign-in screen, and resumes it afterwards. */
export class SignInPrompt {
    private screenClosed: Promise<void> | null = null;
    private resolveScreenClosed: (() => void) | null = null;

    constructor(
        private readonly navigator: Navigator,
        private readonly session: SessionStore,
    ) {}

    /**
     * Rejects with `sign_in_cancelled` when sign-in is needed and the user closes the screen, and with `user_changed`
     * when another user signs in: the interrupted action, such as account deletion, was not meant for that account.
     */
    async runSignedIn<Result>(runAction: () => Promise<Result>): Promise<Result> {
        const userId = this.session.getUserId();
        try {
            this.session.requireUserId();
            return await runAction();
        } catch (error) {
            if (!hasErrorCode(error, 'unauthorized')) {
                throw error;
            }
        }
        if (!(await this.requestSignIn())) {
            throw new AppError('sign_in_cancelled', 'The Sign-in screen closed without a new session');
        }
        if (userId !== null) {
            this.session.assertSignedIn(userId);
        }
        return runAction();
    }

    /** Resolves when the screen has closed, with whether the user signed in. Concurrent calls share one screen. */
    async requestSignIn(): Promise<boolean> {
        const previousToken = this.session.state.getState().token;
        this.screenClosed ??= new Promise<void>((resolve, reject) => {
            this.resolveScreenClosed = resolve;
            this.navigator.showModal('SignIn/Form', {}).catch(reject);
        }).finally(() => {
            this.screenClosed = null;
        });
        await this.screenClosed;
        const {token} = this.session.state.getState();
        return token !== null && token !== previousToken;
    }

    /** The Sign-in screen calls this when it unmounts, however it was closed. */
    handleScreenClosed(): void {
        this.resolveScreenClosed?.();
    }
}
