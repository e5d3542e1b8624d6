import {create} from 'zustand';

export const useUnsavedChangesStore = create(() => ({hasUnsavedChanges: false}));
