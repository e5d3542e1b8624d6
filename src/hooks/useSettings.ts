import {useStore} from 'zustand';
import type {Settings} from '../services/SettingsService';
import {useServices} from './useServices';

export function useSettings(): Settings {
    return useStore(useServices().settings.state);
}
