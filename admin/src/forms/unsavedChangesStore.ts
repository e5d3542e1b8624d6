import {useEffect} from 'react';
import {useNotify} from 'react-admin';
import {create} from 'zustand';

// A count, because a dialog's form can be open over a page's form.
const useUnsavedChangesStore = create(() => ({dirtyFormCount: 0}));

function changeDirtyFormCount(difference: number): void {
    useUnsavedChangesStore.setState(({dirtyFormCount}) => ({dirtyFormCount: dirtyFormCount + difference}));
}

export function useReportUnsavedChanges(isDirty: boolean): void {
    useEffect(() => {
        if (isDirty) {
            changeDirtyFormCount(1);
            return () => changeDirtyFormCount(-1);
        }
    }, [isDirty]);
}

export function useHasUnsavedChanges(): boolean {
    return useUnsavedChangesStore(state => state.dirtyFormCount > 0);
}

/** Wraps an action that unmounts the screen without a navigation, which the router could have blocked. */
export function useUnsavedChangesGuard(runAction: () => unknown): () => void {
    const hasUnsavedChanges = useHasUnsavedChanges();
    const notify = useNotify();
    return () => (hasUnsavedChanges ? notify('common.saveFirst', {type: 'warning'}) : runAction());
}
