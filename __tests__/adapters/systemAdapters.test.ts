import * as netInfo from '@react-native-community/netinfo';
import {activateKeepAwake, deactivateKeepAwake} from '@sayem314/react-native-keep-awake';
import {Alert, AppState, Linking} from 'react-native';
import {findBestLanguageTag} from 'react-native-localize';
import {appLifecycle} from '../../src/adapters/native/appLifecycle';
import {deviceLocale} from '../../src/adapters/native/deviceLocale';
import {dialogs} from '../../src/adapters/native/dialogs';
import {createKeepAwake} from '../../src/adapters/native/keepAwake';
import {linkOpener} from '../../src/adapters/native/linkOpener';
import {createNetworkStatus} from '../../src/adapters/native/networkStatus';

jest.mock('@react-native-community/netinfo', () => ({addEventListener: jest.fn(), configure: jest.fn()}));
jest.mock('@sayem314/react-native-keep-awake', () => ({activateKeepAwake: jest.fn(), deactivateKeepAwake: jest.fn()}));
jest.mock('react-native-localize', () => ({findBestLanguageTag: jest.fn()}));

beforeEach(() => {
    jest.clearAllMocks();
});

describe('appLifecycle', () => {
    it.each([
        [
            ['inactive', 'background', 'active'],
            [false, true],
        ],
        [['inactive', 'active'], []],
    ])('reports the states %j as %j', (states, expected) => {
        const changes = [];
        appLifecycle.subscribeToForeground(isForeground => changes.push(isForeground));

        states.forEach(AppState.addEventListener.mock.lastCall[1]);

        expect(changes).toEqual(expected);
    });
});

describe('networkStatus', () => {
    it.each([
        [true, true],
        [false, false],
        [null, true],
    ])('reports isConnected %s as %s', (isConnected, expected) => {
        const listener = jest.fn();
        createNetworkStatus().subscribeToConnection(listener);

        netInfo.addEventListener.mock.lastCall[0]({isConnected, isInternetReachable: false});

        expect(listener).toHaveBeenCalledWith(expected);
    });

    it('disables the reachability requests', () => {
        createNetworkStatus();

        expect(netInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
    });
});

describe('deviceLocale', () => {
    it.each([
        [{languageTag: 'fr', isRTL: false}, 'fr'],
        [undefined, 'en'],
    ])('maps the best match %j to %s', (match, expected) => {
        findBestLanguageTag.mockReturnValue(match);

        expect(deviceLocale.getLocale()).toBe(expected);
    });
});

describe('dialogs', () => {
    it.each([
        ['confirmed', buttons => buttons[1].onPress(), true],
        ['cancelled', buttons => buttons[0].onPress(), false],
        ['dismissed', (_buttons, options) => options.onDismiss(), false],
    ])('resolves when the dialog is %s', async (_name, closeDialog, expected) => {
        jest.spyOn(Alert, 'alert').mockImplementation((_title, _message, buttons, options) =>
            closeDialog(buttons, options),
        );

        const isConfirmed = await dialogs.confirmAction({
            title: 'Sign out?',
            message: '',
            confirmLabel: 'Yes',
            cancelLabel: 'No',
        });

        expect(isConfirmed).toBe(expected);
    });
});

describe('keepAwake', () => {
    it('keeps the screen on until the lock is released', () => {
        const releaseLock = createKeepAwake().acquireWakeLock();

        releaseLock();

        expect(activateKeepAwake).toHaveBeenCalledTimes(1);
        expect(deactivateKeepAwake).toHaveBeenCalledTimes(1);
    });

    it('keeps the screen on while another lock is held', () => {
        const keepAwake = createKeepAwake();
        const releaseFirstLock = keepAwake.acquireWakeLock();
        keepAwake.acquireWakeLock();

        releaseFirstLock();

        expect(deactivateKeepAwake).not.toHaveBeenCalled();
    });
});

describe('linkOpener', () => {
    it('opens the URL', async () => {
        expect(await linkOpener.openUrl('https://miette.example')).toBe(true);
        expect(Linking.openURL).toHaveBeenCalledWith('https://miette.example');
    });

    it('returns false when no app handles the URL', async () => {
        Linking.openURL.mockRejectedValueOnce(new Error('Unable to open URL: tel:+33199001234'));

        expect(await linkOpener.openUrl('tel:+33199001234')).toBe(false);
    });
});
