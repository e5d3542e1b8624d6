import type {Session} from '@miette/domain';
import {create} from 'zustand';
import {persist} from 'zustand/middleware';

interface SessionState {
    session: Session | null;
    /** True from a 401 until the operator signs in again or signs out. */
    isExpired: boolean;
}

export const useSessionStore = create<SessionState>()(
    persist((): SessionState => ({session: null, isExpired: false}), {
        name: 'miette.session',
        partialize: ({session}) => ({session}),
    }),
);

export function getSession(): Session | null {
    return useSessionStore.getState().session;
}

export function setSession(session: Session | null): void {
    useSessionStore.setState({session, isExpired: false});
}

/** Opens the sign-in dialog over the current screen. Resolves to false if the operator signs out instead. */
export function waitForSignIn(): Promise<boolean> {
    useSessionStore.setState({isExpired: true});
    return new Promise(resolve => {
        const unsubscribe = useSessionStore.subscribe(({session, isExpired}) => {
            if (!isExpired) {
                unsubscribe();
                resolve(session !== null);
            }
        });
    });
}
