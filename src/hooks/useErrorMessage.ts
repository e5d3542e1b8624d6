import {useTranslation} from 'react-i18next';
import {common} from '../locales/en/common';
import {AppError, hasErrorCode} from '../utils/AppError';

function hasTranslation(code: string): code is keyof typeof common.errors {
    return code in common.errors;
}

/** Returns what the user reads for `error`, or null when there is nothing to report. */
export function useErrorMessage(error: unknown): string | null {
    const {t} = useTranslation();
    if (!error || hasErrorCode(error, 'sign_in_cancelled')) {
        return null;
    }
    return t(`common.errors.${error instanceof AppError && hasTranslation(error.code) ? error.code : 'unknown'}`);
}
