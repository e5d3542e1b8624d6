import {useTranslation} from 'react-i18next';
import {common} from '../locales/en/common';
import {AppError, hasErrorCode} from '../utils/AppError';

function hasTranslation(code: string): code is keyof typeof common.errors {
    return code in common.errors;
}

/** Returns what the user reads for `error`, or null when there is nothing to report. */
export function useErrorMessage(error: unknown, fallbackMessage?: string): string | null {
    const {t} = useTranslation();
    if (!error || hasErrorCode(error, 'sign_in_cancelled', 'user_changed')) {
        return null;
    }
    if (error instanceof AppError && hasTranslation(error.code)) {
        return t(`common.errors.${error.code}`);
    }
    return fallbackMessage ?? t('common.errors.unknown');
}
