import type {ComponentType} from 'react';
import {Navigation} from 'react-native-navigation';
import {v4 as createUuid} from 'uuid';
import {TAB_IDS, type ScreenId, type ScreenParams, type TabId} from '../../definitions/screens';
import type {ModalOptions, NavigationLabels, Navigator, ScreenInstanceProps} from '../Navigator';
import type {Unsubscribe} from '../Unsubscribe';
import {addUnmountOnDismissal, waitForDismissal} from './modalDismissal';
import {modalPresentationMutex} from './modalPresentationMutex';
import {
    BOTTOM_TABS_ID,
    CLOSE_BUTTON_ID,
    createDefaultOptions,
    createModalOptions,
    createScreenLayout,
    createTabsLayout,
    getStackId,
} from './navigationLayouts';

export class WixNavigator implements Navigator {
    private closeLabel = '';
    private readonly pendingCommandKeys = new Set<string>();

    registerScreen<Id extends ScreenId>(
        screenId: Id,
        loadComponent: () => ComponentType<ScreenInstanceProps<Id>>,
    ): void {
        Navigation.registerComponent(screenId, () => addUnmountOnDismissal(loadComponent()));
    }

    subscribeToLaunch(listener: () => void): Unsubscribe {
        const subscriptions = [
            Navigation.events().registerAppLaunchedListener(listener),
            Navigation.events().registerNavigationButtonPressedListener(({buttonId, componentId}) => {
                if (buttonId === CLOSE_BUTTON_ID) {
                    void this.dismissModal(componentId);
                }
            }),
        ];
        return () => subscriptions.forEach(subscription => subscription.remove());
    }

    subscribeToVisibility(componentId: string, listener: (isVisible: boolean) => void): Unsubscribe {
        const subscription = Navigation.events().registerComponentListener(
            {componentDidAppear: () => listener(true), componentDidDisappear: () => listener(false)},
            componentId,
        );
        return () => subscription.remove();
    }

    async showTabs(labels: NavigationLabels): Promise<void> {
        this.setButtonLabels(labels);
        // A command that was running when Android destroyed the previous activity never settles.
        this.pendingCommandKeys.clear();
        modalPresentationMutex.release();
        await Navigation.setRoot(createTabsLayout(labels));
    }

    setLabels(labels: NavigationLabels): void {
        this.setButtonLabels(labels);
        for (const tabId of TAB_IDS) {
            Navigation.mergeOptions(getStackId(tabId), {bottomTab: {text: labels.tabs[tabId]}});
        }
    }

    selectTab(tabId: TabId): void {
        Navigation.mergeOptions(BOTTOM_TABS_ID, {bottomTabs: {currentTabId: getStackId(tabId)}});
    }

    setTitle(componentId: string, title: string): void {
        Navigation.mergeOptions(componentId, {topBar: {title: {text: title}}});
    }

    pushScreen<Id extends ScreenId>(componentId: string, screenId: Id, params: ScreenParams[Id]): Promise<void> {
        const layout = createScreenLayout(screenId, {params});
        return this.runCommandOnce(screenId, () => Navigation.push(componentId, layout));
    }

    replaceStack<Id extends ScreenId>(componentId: string, screenId: Id, params: ScreenParams[Id]): Promise<void> {
        const layout = createScreenLayout(screenId, {params}, createModalOptions(this.closeLabel));
        return this.runCommandOnce(`${componentId}:${screenId}`, () => Navigation.setStackRoot(componentId, layout));
    }

    async popScreen(componentId: string): Promise<void> {
        await Navigation.pop(componentId);
    }

    async popToRoot(componentId: string): Promise<void> {
        await Navigation.popToRoot(componentId);
    }

    showModal<Id extends ScreenId>(screenId: Id, params: ScreenParams[Id], options?: ModalOptions): Promise<void> {
        return this.runCommandOnce(screenId, () =>
            modalPresentationMutex.runExclusive(() => this.presentModal(screenId, params, options)),
        );
    }

    dismissModal(componentId: string): Promise<void> {
        return this.runCommandOnce(componentId, () => Navigation.dismissModal(componentId));
    }

    private async presentModal(screenId: ScreenId, params: object, options?: ModalOptions): Promise<void> {
        const modalId = createUuid();
        const dismissal = waitForDismissal(modalId);
        const layout = createScreenLayout(screenId, {params, dismissal}, createModalOptions(this.closeLabel, options));
        // On Android, the command never settles when the back button dismisses the modal before it has rendered.
        await Promise.race([Navigation.showModal({stack: {id: modalId, children: [layout]}}), dismissal]);
    }

    private setButtonLabels(labels: NavigationLabels): void {
        this.closeLabel = labels.close;
        Navigation.setDefaultOptions(createDefaultOptions(labels));
    }

    /** Ignores a double tap, which would otherwise open a screen twice, or reject for a modal that is already gone. */
    private async runCommandOnce(commandKey: string, runCommand: () => Promise<unknown>): Promise<void> {
        if (this.pendingCommandKeys.has(commandKey)) {
            return;
        }
        this.pendingCommandKeys.add(commandKey);
        try {
            await runCommand();
        } finally {
            this.pendingCommandKeys.delete(commandKey);
        }
    }
}
