import {useTranslation} from 'react-i18next';
import type {ConfirmationDialog} from '../adapters/Dialogs';
import {useServices} from './useServices';

type DialogText = Pick<ConfirmationDialog, 'title' | 'message' | 'confirmLabel'>;

/** Returns a function that runs a destructive action after a dialog, and resolves with whether it was confirmed. */
export function useConfirmation(): (text: DialogText, runAction: () => Promise<void>) => Promise<boolean> {
    const {t} = useTranslation();
    const {dialogs} = useServices().adapters;
    return async (text, runAction) => {
        const isConfirmed = await dialogs.confirmAction({
            ...text,
            cancelLabel: t('common.cancel'),
            isDestructive: true,
        });
        if (isConfirmed) {
            await runAction();
        }
        return isConfirmed;
    };
}
