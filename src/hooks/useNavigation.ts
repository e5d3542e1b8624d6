import {createContext, useContext, useEffect, useMemo, useState} from 'react';
import type {ModalOptions} from '../adapters/Navigator';
import type {ScreenId, ScreenParams} from '../definitions/screens';
import {useServices} from './useServices';

export const ComponentIdContext = createContext('');

/** The `Navigator`'s commands, bound to the calling screen. */
export interface ScreenNavigation {
    pushScreen<Id extends ScreenId>(screenId: Id, params: ScreenParams[Id]): Promise<void>;
    replaceStack<Id extends ScreenId>(screenId: Id, params: ScreenParams[Id]): Promise<void>;
    popScreen(): Promise<void>;
    popToRoot(): Promise<void>;
    showModal<Id extends ScreenId>(screenId: Id, params: ScreenParams[Id], options?: ModalOptions): Promise<void>;
    dismissModal(): Promise<void>;
}

export function useNavigation(): ScreenNavigation {
    const {navigator} = useServices().adapters;
    const componentId = useContext(ComponentIdContext);
    return useMemo(
        () => ({
            pushScreen: (screenId, params) => navigator.pushScreen(componentId, screenId, params),
            replaceStack: (screenId, params) => navigator.replaceStack(componentId, screenId, params),
            popScreen: () => navigator.popScreen(componentId),
            popToRoot: () => navigator.popToRoot(componentId),
            showModal: (screenId, params, options) => navigator.showModal(screenId, params, options),
            dismissModal: () => navigator.dismissModal(componentId),
        }),
        [componentId, navigator],
    );
}

export function useScreenTitle(title: string): void {
    const {navigator} = useServices().adapters;
    const componentId = useContext(ComponentIdContext);
    // Not a layout effect: react-native-navigation warns about options set before the root of the screen mounts.
    useEffect(() => navigator.setTitle(componentId, title), [componentId, navigator, title]);
}

/** A screen stays mounted while another covers it. It counts as visible until the navigator reports otherwise. */
export function useIsScreenVisible(): boolean {
    const {navigator} = useServices().adapters;
    const componentId = useContext(ComponentIdContext);
    const [isVisible, setIsVisible] = useState(true);
    useEffect(() => navigator.subscribeToVisibility(componentId, setIsVisible), [componentId, navigator]);
    return isVisible;
}
