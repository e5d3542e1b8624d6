import type {ComponentType, ReactElement} from 'react';
import {createStore} from 'zustand/vanilla';
import type {ModalOptions, NavigationLabels, Navigator, ScreenInstanceProps} from '../../../src/adapters/Navigator';
import type {Unsubscribe} from '../../../src/adapters/Unsubscribe';
import {
    TAB_IDS,
    TAB_ROOT_SCREENS,
    type ScreenId,
    type ScreenParams,
    type TabId,
} from '../../../src/definitions/screens';

export interface StackScreen extends ModalOptions {
    componentId: string;
    /** A `TabId`, or an element of `modalStackIds`. */
    stackId: string;
    screenId: ScreenId;
    params: object;
    element: ReactElement;
}

export interface NavigationState {
    /** Null until the tabs are shown. */
    labels: NavigationLabels | null;
    selectedTabId: TabId;
    /** The tabs that were never selected, whose screens are not yet mounted. */
    detachedStackIds: string[];
    modalStackIds: string[];
    /** The screens of all stacks, each stack's from bottom to top. */
    screens: StackScreen[];
    titlesByComponentId: Record<string, string>;
}

type ScreenLoaders<Id extends ScreenId = ScreenId> = {[Key in Id]?: () => ComponentType<ScreenInstanceProps<Key>>};

export function findVisibleScreen({modalStackIds, screens, selectedTabId}: NavigationState): StackScreen | undefined {
    const visibleStackId = modalStackIds.at(-1) ?? selectedTabId;
    return screens.findLast(({stackId}) => stackId === visibleStackId);
}

/** Tabs, stacks and modals as state that `NavigatorView` renders. */
export class BrowserNavigator implements Navigator {
    readonly state = createStore<NavigationState>(() => ({
        labels: null,
        selectedTabId: TAB_IDS[0],
        detachedStackIds: TAB_IDS.slice(1),
        modalStackIds: [],
        screens: [],
        titlesByComponentId: {},
    }));
    private readonly screenLoaders: ScreenLoaders = {};

    registerScreen<Id extends ScreenId>(
        screenId: Id,
        loadComponent: () => ComponentType<ScreenInstanceProps<Id>>,
    ): void {
        const screenLoaders: ScreenLoaders<Id> = this.screenLoaders;
        screenLoaders[screenId] = loadComponent;
    }

    subscribeToLaunch(listener: () => void): Unsubscribe {
        const timer = setTimeout(listener);
        return () => clearTimeout(timer);
    }

    subscribeToVisibility(componentId: string, listener: (isVisible: boolean) => void): Unsubscribe {
        const isVisible = (state: NavigationState): boolean => findVisibleScreen(state)?.componentId === componentId;
        return this.state.subscribe((current, previous) => {
            if (isVisible(current) !== isVisible(previous)) {
                listener(isVisible(current));
            }
        });
    }

    getVisibleScreen(): StackScreen | undefined {
        return findVisibleScreen(this.state.getState());
    }

    async showTabs(labels: NavigationLabels): Promise<void> {
        const screens = TAB_IDS.map(tabId => this.createScreen(tabId, TAB_ROOT_SCREENS[tabId], {}, tabId));
        await this.commitState({labels, screens});
    }

    setLabels(labels: NavigationLabels): void {
        this.state.setState({labels});
    }

    selectTab(tabId: TabId): void {
        const detachedStackIds = this.state.getState().detachedStackIds.filter(stackId => stackId !== tabId);
        this.state.setState({selectedTabId: tabId, detachedStackIds});
    }

    setTitle(componentId: string, title: string): void {
        this.state.setState(state => ({titlesByComponentId: {...state.titlesByComponentId, [componentId]: title}}));
    }

    async pushScreen<Id extends ScreenId>(componentId: string, screenId: Id, params: ScreenParams[Id]): Promise<void> {
        const [{stackId}] = this.getStack(componentId);
        await this.commitState({screens: [...this.listScreens(), this.createScreen(stackId, screenId, params)]});
    }

    async replaceStack<Id extends ScreenId>(
        componentId: string,
        screenId: Id,
        params: ScreenParams[Id],
    ): Promise<void> {
        const stack = this.getStack(componentId);
        const rootScreen = this.createScreen(stack[0].stackId, screenId, params);
        await this.commitState({screens: [...this.listScreensExcept(stack), rootScreen]});
    }

    async popScreen(componentId: string): Promise<void> {
        const pushedScreens = this.getStack(componentId).slice(1);
        await this.commitState({screens: this.listScreensExcept(pushedScreens.slice(-1))});
    }

    async popToRoot(componentId: string): Promise<void> {
        await this.commitState({screens: this.listScreensExcept(this.getStack(componentId).slice(1))});
    }

    async showModal<Id extends ScreenId>(
        screenId: Id,
        params: ScreenParams[Id],
        options?: ModalOptions,
    ): Promise<void> {
        const stackId = crypto.randomUUID();
        await this.commitState({
            modalStackIds: [...this.state.getState().modalStackIds, stackId],
            screens: [...this.listScreens(), {...this.createScreen(stackId, screenId, params), ...options}],
        });
    }

    async dismissModal(componentId: string): Promise<void> {
        const stack = this.getStack(componentId);
        const {modalStackIds} = this.state.getState();
        if (!modalStackIds.includes(stack[0].stackId)) {
            throw new Error(`componentId ${componentId} is in tab ${stack[0].stackId}, expected a modal`);
        }
        await this.commitState({
            modalStackIds: modalStackIds.filter(stackId => stackId !== stack[0].stackId),
            screens: this.listScreensExcept(stack),
        });
    }

    private listScreens(): StackScreen[] {
        return this.state.getState().screens;
    }

    private listScreensExcept(removedScreens: StackScreen[]): StackScreen[] {
        return this.listScreens().filter(screen => !removedScreens.includes(screen));
    }

    private getStack(componentId: string): StackScreen[] {
        const member = this.listScreens().find(screen => screen.componentId === componentId);
        if (!member) {
            throw new Error(`No screen has componentId ${componentId}`);
        }
        return this.listScreens().filter(({stackId}) => stackId === member.stackId);
    }

    private createScreen<Id extends ScreenId>(
        stackId: string,
        screenId: Id,
        params: ScreenParams[Id],
        componentId: string = crypto.randomUUID(),
    ): StackScreen {
        const ScreenComponent = this.screenLoaders[screenId]?.();
        if (!ScreenComponent) {
            throw new Error(`screenId ${screenId} is not registered`);
        }
        const element = <ScreenComponent componentId={componentId} params={params} />;
        return {componentId, stackId, screenId, params, element};
    }

    /** Like a native command, resolves after the screens have mounted or unmounted. */
    private async commitState(changes: Partial<NavigationState>): Promise<void> {
        this.state.setState(changes);
        await new Promise(resolve => setTimeout(resolve));
    }
}
