import {useMutation, type UseMutationResult} from '@tanstack/react-query';
import {useNotify, useRefresh} from 'react-admin';
import type {MessageKey} from '../locales/i18nProvider';
import {useI18n} from './useI18n';

/** Returns a function that confirms a change to the operator and reloads what is on screen. */
export function useReportSuccess(): (messageKey: MessageKey) => void {
    const notify = useNotify();
    const refresh = useRefresh();
    return messageKey => {
        notify(messageKey, {type: 'success'});
        refresh();
    };
}

/** A request that a button sends without a form. */
export function useAction(
    sendRequest: () => Promise<unknown>,
    successKey: MessageKey,
): UseMutationResult<unknown, Error, void> {
    const {translateError} = useI18n();
    const notify = useNotify();
    const reportSuccess = useReportSuccess();
    return useMutation({
        mutationFn: sendRequest,
        onSuccess: () => reportSuccess(successKey),
        onError: error => notify('common.failure', {type: 'error', messageArgs: {reason: translateError(error)}}),
    });
}
