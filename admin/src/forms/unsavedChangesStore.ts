import {useNotify} from 'react-admin';
import {create} from 'zustand';

export const useUnsavedChangesStore = create(() => ({hasUnsavedChanges: false}));

/** Wraps an action that unmounts the screen without a navigation, which the router could have blocked. */
export function useUnsavedChangesGuard(runAction: () => unknown): () => void {
    const {hasUnsavedChanges} = useUnsavedChangesStore();
    const notify = useNotify();
    return () => (hasUnsavedChanges ? notify('common.saveFirst', {type: 'warning'}) : runAction());
}
