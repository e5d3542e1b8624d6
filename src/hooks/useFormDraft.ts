import {useEffect} from 'react';
import type {FieldValues, UseFormReturn} from 'react-hook-form';
import {useServices} from './useServices';

/** Restores the form's values from the draft under `draftKey`, and saves every change to it. */
export function useFormDraft<Values extends FieldValues>(
    {reset, subscribe}: Pick<UseFormReturn<Values>, 'reset' | 'subscribe'>,
    draftKey: string,
): {clearDraft(): Promise<void>} {
    const {backgroundTasks, drafts} = useServices();

    useEffect(() => {
        let hasChanged = false;
        async function restoreDraft(): Promise<void> {
            const draft = await drafts.getDraft<Values>(draftKey);
            if (draft && !hasChanged) {
                reset(draft, {keepDefaultValues: true});
            }
        }
        backgroundTasks.trackTask(restoreDraft());
        return subscribe({
            formState: {values: true},
            callback: ({type, values}) => {
                if (type === 'change') {
                    hasChanged = true;
                    backgroundTasks.trackTask(drafts.saveDraft(draftKey, values));
                }
            },
        });
    }, [backgroundTasks, draftKey, drafts, reset, subscribe]);

    return {clearDraft: () => drafts.saveDraft(draftKey, undefined)};
}
