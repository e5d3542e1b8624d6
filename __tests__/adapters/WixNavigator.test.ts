import {Navigation} from 'react-native-navigation';
import {WixNavigator} from '../../src/adapters/native/WixNavigator';

jest.mock('react-native-navigation', () => {
    const events = {
        registerAppLaunchedListener: jest.fn(),
        registerComponentListener: jest.fn(),
        registerNavigationButtonPressedListener: jest.fn(),
    };
    return {
        OptionsModalPresentationStyle: {fullScreen: 'fullScreen'},
        Navigation: {
            events: () => events,
            dismissModal: jest.fn(),
            mergeOptions: jest.fn(),
            push: jest.fn(),
            setDefaultOptions: jest.fn(),
            setRoot: jest.fn(),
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
const getModalOptions = () => Navigation.showModal.mock.lastCall[0].stack.children[0].component.options;

function pressTopBarButton(buttonId) {
    Navigation.events().registerNavigationButtonPressedListener.mock.lastCall[0]({buttonId, componentId: 'modal'});
}

beforeEach(() => {
    jest.resetAllMocks();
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
