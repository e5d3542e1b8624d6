import {sessionSchema, type CodeVerification} from '@miette/domain';
import type {AuthProvider} from 'react-admin';
import {sendRequest} from '../api/apiClient';
import {getSession, setSession} from './sessionStore';

export async function verifySignInCode(verification: CodeVerification): Promise<void> {
    const response = await sendRequest('POST', '/auth/operator/verify', verification);
    setSession(sessionSchema.parse(await response.json()));
}

export const authProvider: AuthProvider = {
    login: verifySignInCode,
    async logout() {
        if (getSession()) {
            // The stored token is cleared even when the server cannot be reached to revoke it.
            await Promise.allSettled([sendRequest('POST', '/auth/sign-out')]);
            setSession(null);
        }
    },
    // `message: false` redirects to the sign-in screen without an error notification.
    checkAuth: () => (getSession() ? Promise.resolve() : Promise.reject({message: false})),
    // `sendOperatorRequest` handles a 401 without leaving the screen.
    checkError: () => Promise.resolve(),
};
