import type {ComponentType} from 'react';
import type {ScreenId, ScreenParams, TabId} from '../definitions/screens';
import type {Unsubscribe} from './Unsubscribe';

/** What the navigator passes to a mounted screen. The `componentId` of a tab's root screen is its `TabId`. */
export interface ScreenInstanceProps<Id extends ScreenId> {
    componentId: string;
    params: ScreenParams[Id];
}

export interface NavigationLabels {
    tabs: Record<TabId, string>;
    back: string;
    close: string;
}

export interface ModalOptions {
    /** No top bar and no close button, over a dark background: the screen dismisses itself. */
    isFullScreen?: boolean;
}

export interface Navigator {
    /** `loadComponent` is first called when the screen is first shown. */
    registerScreen<Id extends ScreenId>(
        screenId: Id,
        loadComponent: () => ComponentType<ScreenInstanceProps<Id>>,
    ): void;
    /** Android calls `listener` again whenever it recreates the activity in a running process. */
    subscribeToLaunch(listener: () => void): Unsubscribe;
    subscribeToVisibility(componentId: string, listener: (isVisible: boolean) => void): Unsubscribe;
    showTabs(labels: NavigationLabels): Promise<void>;
    setLabels(labels: NavigationLabels): void;
    selectTab(tabId: TabId): void;
    setTitle(componentId: string, title: string): void;
    pushScreen<Id extends ScreenId>(componentId: string, screenId: Id, params: ScreenParams[Id]): Promise<void>;
    /** Makes the screen the only one in the stack of `componentId`. */
    replaceStack<Id extends ScreenId>(componentId: string, screenId: Id, params: ScreenParams[Id]): Promise<void>;
    popScreen(componentId: string): Promise<void>;
    popToRoot(componentId: string): Promise<void>;
    /** Shows the screen in a new stack with a close button. */
    showModal<Id extends ScreenId>(screenId: Id, params: ScreenParams[Id], options?: ModalOptions): Promise<void>;
    dismissModal(componentId: string): Promise<void>;
}
