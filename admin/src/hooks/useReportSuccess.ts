import {useNotify, useRefresh} from 'react-admin';
import type {MessageKey} from '../locales/i18nProvider';

/** Returns a function that shows a success notification and refetches the active queries. */
export function useReportSuccess(): (messageKey: MessageKey) => void {
    const notify = useNotify();
    const refresh = useRefresh();
    return messageKey => {
        notify(messageKey, {type: 'success'});
        refresh();
    };
}
