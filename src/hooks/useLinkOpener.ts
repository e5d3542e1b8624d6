import {useMutation} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {useServices} from './useServices';

/** `errorMessage` is set when no app on the phone handled the last URL. */
export function useLinkOpener(): {openUrl(url: string): void; errorMessage: string | null} {
    const {t} = useTranslation();
    const {linkOpener} = useServices().adapters;
    const {mutate, data: isOpened} = useMutation({mutationFn: (url: string) => linkOpener.openUrl(url)});
    return {openUrl: mutate, errorMessage: isOpened === false ? t('common.linkFailed') : null};
}
