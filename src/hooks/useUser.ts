import type {User} from '@miette/domain';
import {useStore} from 'zustand';
import {useServices} from './useServices';

export function useUser(): User | null {
    return useStore(useServices().session.state, state => state.user);
}
