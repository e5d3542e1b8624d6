import {act, cleanupAsync, fireEvent, render, screen, waitFor, within} from '@testing-library/react-native';
import {Dimensions, RefreshControl} from 'react-native';
import {ApplicationMock, mockNativeComponents, VISIBLE_SCREEN_TEST_ID} from 'react-native-navigation/Mock';
import {Navigation} from 'react-native-navigation';
import {WixNavigator} from '../../src/adapters/native/WixNavigator';
import type {TabId} from '../../src/definitions/screens';
import {startApp, type RunningApp} from '../../src/startApp';
import type {FakePhone} from './FakePhone';

let running: {app: RunningApp; phone: FakePhone} | null = null;

mockNativeComponents();
Navigation.registerComponent('LaunchScreen', () => () => null);

const modalStackIdsByRootId = new Map<string, string>();
Navigation.events().registerCommandListener((commandName, {layout}) => {
    if (commandName === 'showModal') {
        modalStackIdsByRootId.set(layout.children[0].id, layout.id);
    }
});

/** The mock renders `setStackRoot` only when given the stack's id. A phone also accepts that of a screen in it. */
function createNavigator() {
    const navigator = new WixNavigator();
    const replaceStack = navigator.replaceStack.bind(navigator);
    navigator.replaceStack = (componentId, screenId, params) =>
        replaceStack(modalStackIdsByRootId.get(componentId)!, screenId, params);
    return navigator;
}

/** Ends the app's process. Its requests in flight fail, and what `phone` stores remains. */
async function stopRunningApp() {
    if (!running) {
        return;
    }
    const {app, phone} = running;
    const networkMode = phone.network.mode;
    running = null;
    await cleanupAsync();
    phone.network.setMode('offline');
    await app.services.backgroundTasks.waitUntilIdle();
    app.stopApp();
    phone.network.setMode(networkMode);
}

export function setFontScale(fontScale: number) {
    Dimensions.set({window: {...Dimensions.get('window'), fontScale}});
}

// React Native's Jest preset has a fontScale of 2.
beforeEach(() => setFontScale(1));

// Responses, downloads and timers update the screens at any moment, so no act() call can wrap every update.
beforeEach(() => {
    Object.assign(globalThis, {IS_REACT_ACT_ENVIRONMENT: false});
});

afterEach(async () => {
    const phone = running?.phone;
    await stopRunningApp();
    if (phone?.reportedErrors.length) {
        throw phone.reportedErrors[0];
    }
});

/** Launches the app on `phone` and returns its services. A second call in a test is a restart. */
export async function renderApp(phone: FakePhone) {
    await stopRunningApp();
    // The mock keeps its layout in module state.
    await Navigation.setRoot({root: {component: {name: 'LaunchScreen'}}});
    const launchApp = () => {
        running = {app: startApp(phone.createAdapters(createNavigator())), phone};
    };
    render(<ApplicationMock entryPoint={launchApp} />);
    await waitFor(() => getVisibleScreen().getByTestId('tab.explore'));
    return running!.app.services;
}

/** Covered screens stay mounted, so every query is scoped to the visible one. */
export function getVisibleScreen() {
    return within(screen.getByTestId(VISIBLE_SCREEN_TEST_ID));
}

export function findText(text: string | RegExp) {
    return waitFor(() => getVisibleScreen().getByText(text));
}

export function findLabel(label: string | RegExp) {
    return waitFor(() => getVisibleScreen().getByLabelText(label));
}

export function findRole(role: string, name: string | RegExp) {
    return waitFor(() => getVisibleScreen().getByRole(role, {name}));
}

export function pressElement(element: Parameters<typeof fireEvent.press>[0]) {
    return act(async () => fireEvent.press(element));
}

/** Waits until the control is shown and enabled. */
export async function pressControl(role: string, name: string | RegExp) {
    const control = await waitFor(() => getVisibleScreen().getByRole(role, {name, disabled: false, busy: false}));
    await pressElement(control);
}

export function pressButton(name: string | RegExp) {
    return pressControl('button', name);
}

export async function typeText(label: string | RegExp, text: string) {
    const input = await waitFor(() => getVisibleScreen().getByLabelText(label));
    await act(async () => fireEvent.changeText(input, text));
}

export function selectTab(tabId: TabId) {
    return pressElement(getVisibleScreen().getByTestId(`tab.${tabId}`));
}

export function pressTopBarButton(testId: 'back' | 'close') {
    return pressElement(getVisibleScreen().getByTestId(testId));
}

export function pullToRefresh() {
    return act(async () => fireEvent(getVisibleScreen().UNSAFE_getByType(RefreshControl), 'refresh'));
}

export function scrollToListEnd() {
    return act(async () => fireEvent(getVisibleScreen().getByTestId('cardList'), 'endReached'));
}
