import type {Passkey} from '@miette/domain';
import {useMutation, useQuery, type UseMutationResult, type UseQueryResult} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {USER_QUERY} from '../services/queryCache';
import {useConfirmation} from './useConfirmation';
import {useServices} from './useServices';

const PASSKEYS_KEY = [USER_QUERY, 'passkeys'];

export interface Passkeys {
    query: UseQueryResult<Passkey[]>;
    creation: UseMutationResult<Passkey | null, Error, void>;
    /** Takes the passkey's id, and asks for confirmation. */
    removal: UseMutationResult<boolean, Error, string>;
}

export function usePasskeys(): Passkeys {
    const {t} = useTranslation();
    const runConfirmed = useConfirmation();
    const {api, auth, queryClient, signInPrompt} = useServices();
    const refreshPasskeys = (): Promise<void> => queryClient.invalidateQueries({queryKey: PASSKEYS_KEY});
    const removePasskey = (passkeyId: string): Promise<boolean> =>
        runConfirmed(t('profile.passkeys.removal', {returnObjects: true}), () =>
            signInPrompt.runSignedIn(() => api.deletePasskey(passkeyId)),
        );

    return {
        query: useQuery({
            queryKey: PASSKEYS_KEY,
            queryFn: () => signInPrompt.runSignedIn(() => api.listPasskeys()),
            // Only opening the screen is a user's action, and so only that may open sign-in.
            refetchOnReconnect: false,
            refetchOnWindowFocus: false,
        }),
        creation: useMutation({
            mutationFn: () => signInPrompt.runSignedIn(() => auth.createPasskey()),
            onSuccess: refreshPasskeys,
        }),
        removal: useMutation({mutationFn: removePasskey, onSuccess: refreshPasskeys}),
    };
}
