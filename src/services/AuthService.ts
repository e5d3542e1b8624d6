import type {CodeVerification, Passkey, Session} from '@miette/domain';
import {jwtDecode} from 'jwt-decode';
import type {PasskeyAuthenticator} from '../adapters/PasskeyAuthenticator';
import type {AccountService} from './AccountService';
import type {ApiClient} from './ApiClient';
import type {SessionStore} from './SessionStore';
import type {SettingsService} from './SettingsService';

/** Tokens expire in real time, so this does not read the app's `Clock`. */
function isPastHalfLifetime(token: string): boolean {
    const {iat, exp} = jwtDecode<{iat: number; exp: number}>(token);
    return Date.now() / 1000 > (iat + exp) / 2;
}

export class AuthService {
    constructor(
        private readonly account: AccountService,
        private readonly api: ApiClient,
        private readonly authenticator: PasskeyAuthenticator,
        private readonly session: SessionStore,
        private readonly settings: SettingsService,
    ) {}

    requestCode(email: string): Promise<void> {
        return this.api.requestCode({email, locale: this.settings.getLocale()});
    }

    async signInWithCode(verification: CodeVerification): Promise<void> {
        await this.openSession(await this.api.verifyCode(verification));
    }

    /** Returns false when the user cancels the system's prompt. */
    async signInWithPasskey(): Promise<boolean> {
        const assertion = await this.authenticator.getAssertion(await this.api.getPasskeyRequestOptions());
        if (assertion) {
            await this.openSession(await this.api.verifyPasskey(assertion));
        }
        return assertion !== null;
    }

    /** Returns null when the user cancels the system's prompt. */
    async createPasskey(): Promise<Passkey | null> {
        const registration = await this.authenticator.createPasskey(await this.api.getPasskeyCreationOptions());
        return registration && this.api.registerPasskey(registration);
    }

    async renewTokenIfDue(): Promise<void> {
        const {token} = this.session.state.getState();
        if (token !== null && isPastHalfLifetime(token)) {
            await this.session.replaceToken(token, (await this.api.renewToken()).token);
        }
    }

    private async openSession(session: Session): Promise<void> {
        const previousUserId = this.session.getUserId();
        if (previousUserId !== session.user.id) {
            if (previousUserId !== null) {
                await this.account.signOut();
            }
            // The reminder is off when either the account or this phone has switched it off.
            if (!session.user.reminderEnabled) {
                await this.settings.updateSettings({reminderEnabled: false});
            }
        }
        await this.session.saveSession(session);
    }
}
