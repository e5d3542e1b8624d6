import {act, render, screen} from '@testing-library/react-native';
import {createElement} from 'react';
import {Text} from 'react-native';
import {Navigation} from 'react-native-navigation';
import {WixNavigator} from '../../src/adapters/native/WixNavigator';

jest.mock('react-native-navigation', () => {
    const events = {
        registerAppLaunchedListener: jest.fn(),
        registerComponentListener: jest.fn(),
        registerModalDismissedListener: jest.fn(),
        registerNavigationButtonPressedListener: jest.fn(),
    };
    return {
        OptionsModalPresentationStyle: {fullScreen: 'fullScreen'},
        Navigation: {
            events: () => events,
            dismissModal: jest.fn(),
            mergeOptions: jest.fn(),
            push: jest.fn(),
            registerComponent: jest.fn(),
            setDefaultOptions: jest.fn(),
            setRoot: jest.fn(),
            setStackRoot: jest.fn(),
            showModal: jest.fn(),
        },
    };
});

const LABELS = {
    tabs: {explore: 'Explorer', myTours: 'Mes parcours', blog: 'Blog', profile: 'Profil'},
    back: 'Retour',
    close: 'Fermer',
};

let navigator;

const pushAboutScreen = () => navigator.pushScreen('profile', 'Profile/About', {});
const getModalStack = () => Navigation.showModal.mock.lastCall[0].stack;
const getModalComponent = () => getModalStack().children[0].component;
const getModalOptions = () => getModalComponent().options;
const flushPromises = () => new Promise(setImmediate);

function emitModalDismissed(componentId) {
    return act(async () => Navigation.events().registerModalDismissedListener.mock.lastCall[0]({componentId}));
}

/** Returns a function that ends the presentation. */
async function startPaymentPresentation() {
    let finishPresentation;
    Navigation.showModal.mockReturnValueOnce(new Promise(resolve => (finishPresentation = resolve)));
    void navigator.showModal('Booking/Payment', {});
    await flushPromises();
    return finishPresentation;
}

async function renderSignInModal() {
    navigator.registerScreen('SignIn/Form', () => () => createElement(Text, null, 'Sign in'));
    await navigator.showModal('SignIn/Form', {});
    const [, loadComponent] = Navigation.registerComponent.mock.lastCall;
    render(createElement(loadComponent(), getModalComponent().passProps));
}

function pressTopBarButton(buttonId) {
    Navigation.events().registerNavigationButtonPressedListener.mock.lastCall[0]({buttonId, componentId: 'modal'});
}

beforeEach(() => {
    jest.resetAllMocks();
    Navigation.events().registerModalDismissedListener.mockReturnValue({remove: jest.fn()});
    navigator = new WixNavigator();
    navigator.subscribeToLaunch(jest.fn());
});

describe('WixNavigator', () => {
    it('pushes once for a double tap', async () => {
        await Promise.all([pushAboutScreen(), pushAboutScreen()]);

        expect(Navigation.push).toHaveBeenCalledTimes(1);
    });

    it('pushes again after a push has failed', async () => {
        Navigation.push.mockRejectedValueOnce(new Error('Stack not found'));
        await expect(pushAboutScreen()).rejects.toThrow('Stack not found');

        await pushAboutScreen();

        expect(Navigation.push).toHaveBeenCalledTimes(2);
    });

    it('pushes after a relaunch although an earlier push never settled', async () => {
        Navigation.push.mockReturnValueOnce(new Promise(() => {}));
        void pushAboutScreen();
        await navigator.showTabs(LABELS);

        await pushAboutScreen();

        expect(Navigation.push).toHaveBeenCalledTimes(2);
    });

    it('replaces a stack once for a double tap', async () => {
        const openStop = () => navigator.replaceStack('stops', 'Tour/StopDetail', {});

        await Promise.all([openStop(), openStop()]);

        expect(Navigation.setStackRoot).toHaveBeenCalledTimes(1);
    });

    it('shows a modal only after the previous one has finished appearing', async () => {
        const finishPresentation = await startPaymentPresentation();

        const signInPresentation = navigator.showModal('SignIn/Form', {});
        await flushPromises();
        const screenIdWhileAppearing = getModalComponent().name;
        finishPresentation();
        await signInPresentation;

        expect([screenIdWhileAppearing, getModalComponent().name]).toEqual(['Booking/Payment', 'SignIn/Form']);
    });

    it('shows a modal again after it was dismissed before it had rendered', async () => {
        await startPaymentPresentation();
        await emitModalDismissed(getModalStack().id);

        await navigator.showModal('Booking/Payment', {});

        expect(Navigation.showModal).toHaveBeenCalledTimes(2);
    });

    it('shows a modal after a relaunch although an earlier presentation never settled', async () => {
        await startPaymentPresentation();
        await navigator.showTabs(LABELS);

        await navigator.showModal('SignIn/Form', {});

        expect(getModalComponent().name).toBe('SignIn/Form');
    });

    it('unmounts the screen of a dismissed modal while its root stays mounted', async () => {
        await renderSignInModal();

        await emitModalDismissed(getModalStack().id);

        expect(screen.queryByText('Sign in')).toBeNull();
    });

    it('keeps the screen of a modal mounted when another modal is dismissed', async () => {
        await renderSignInModal();

        await emitModalDismissed('otherModal');

        expect(screen.getByText('Sign in')).toBeOnTheScreen();
    });

    it('dismisses a modal once for a double tap on its close button', () => {
        pressTopBarButton('close');
        pressTopBarButton('close');

        expect(Navigation.dismissModal.mock.calls).toEqual([['modal']]);
    });

    it('keeps a full-screen modal open on the hardware back button', async () => {
        await navigator.showModal('Tour/Voucher', {}, {isFullScreen: true});

        pressTopBarButton('RNN.hardwareBackButton');

        expect(getModalOptions().hardwareBackButton).toEqual({dismissModalOnPress: false});
        expect(Navigation.dismissModal).not.toHaveBeenCalled();
    });

    it('renames the tabs', () => {
        navigator.setLabels(LABELS);

        expect(Navigation.mergeOptions).toHaveBeenCalledWith('myToursStack', {bottomTab: {text: 'Mes parcours'}});
    });

    it('labels the close button in the current language', async () => {
        navigator.setLabels(LABELS);

        await navigator.showModal('SignIn/Form', {});

        expect(getModalOptions().topBar.leftButtons).toMatchObject([{id: 'close', accessibilityLabel: 'Fermer'}]);
    });

    it('selects a tab by the id of its stack, as iOS requires', () => {
        navigator.selectTab('blog');

        expect(Navigation.mergeOptions).toHaveBeenCalledWith('bottomTabs', {bottomTabs: {currentTabId: 'blogStack'}});
    });

    it('reports the visibility of a screen', () => {
        const listener = jest.fn();
        navigator.subscribeToVisibility('explore', listener);
        const [componentListener] = Navigation.events().registerComponentListener.mock.lastCall;

        componentListener.componentDidAppear();
        componentListener.componentDidDisappear();

        expect(listener.mock.calls).toEqual([[true], [false]]);
    });
});
