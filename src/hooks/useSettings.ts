import {useMutation, type UseMutationResult} from '@tanstack/react-query';
import {useStore} from 'zustand';
import type {Settings} from '../services/SettingsService';
import {useServices} from './useServices';

export function useSettings(): Settings {
    return useStore(useServices().settings.state);
}

export function useSettingsUpdate(): UseMutationResult<void, Error, Partial<Settings>> {
    const {settings} = useServices();
    return useMutation({mutationFn: changes => settings.updateSettings(changes)});
}
