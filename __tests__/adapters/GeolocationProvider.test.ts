import {DeviceEventEmitter, Linking, NativeModules, PermissionsAndroid, Platform} from 'react-native';
import {GeolocationProvider} from '../../src/adapters/native/GeolocationProvider';
import {permissionMutex} from '../../src/adapters/native/permissionMutex';

jest.mock('@react-native-community/geolocation', () => {
    require('react-native').NativeModules.RNCGeolocation = {
        addListener: jest.fn(),
        removeListeners: jest.fn(),
        setConfiguration: jest.fn(),
        requestAuthorization: jest.fn(),
        getCurrentPosition: jest.fn(),
        startObserving: jest.fn(),
        stopObserving: jest.fn(),
    };
    return jest.requireActual('@react-native-community/geolocation');
});

const nativeModule = NativeModules.RNCGeolocation;
const LOCATED = {status: 'located', position: {lat: 48.8556, lng: 2.3655}};

const createPositionError = code => ({code, PERMISSION_DENIED: 1, POSITION_UNAVAILABLE: 2, TIMEOUT: 3});
const emitPosition = () =>
    DeviceEventEmitter.emit('geolocationDidChange', {coords: {latitude: 48.8556, longitude: 2.3655}});

let provider;
let setForeground;

function startWatch() {
    const updates = [];
    return {updates, unsubscribe: provider.watchPosition(update => updates.push(update))};
}

beforeEach(() => {
    jest.clearAllMocks();
    provider = new GeolocationProvider({subscribeToForeground: listener => (setForeground = listener)});
});

afterEach(() => setForeground(false));

describe('GeolocationProvider', () => {
    it('configures when-in-use access without implicit prompts', () => {
        expect(nativeModule.setConfiguration.mock.lastCall[0]).toMatchObject({
            skipPermissionRequests: true,
            authorizationLevel: 'whenInUse',
            enableBackgroundLocationUpdates: false,
        });
    });

    it('reports each position', () => {
        const {updates} = startWatch();

        emitPosition();

        expect(updates).toEqual([LOCATED]);
    });

    it.each([
        [Platform.select({ios: 1, android: 2}), 'denied'],
        [Platform.select({ios: 2, android: 3}), 'unavailable'],
    ])('reports error code %i as %s', (code, status) => {
        const {updates} = startWatch();

        DeviceEventEmitter.emit('geolocationError', createPositionError(code));

        expect(updates).toEqual([{status}]);
    });

    it('keeps reporting to the remaining one of overlapping watches', () => {
        const firstWatch = startWatch();
        const secondWatch = startWatch();
        firstWatch.unsubscribe();
        const thirdWatch = startWatch();
        secondWatch.unsubscribe();

        emitPosition();

        expect([secondWatch.updates, thirdWatch.updates]).toEqual([[], [LOCATED]]);
    });

    it('stops observing when the last watch ends', () => {
        startWatch().unsubscribe();

        expect(nativeModule.stopObserving).toHaveBeenCalledTimes(1);
    });

    it('observes only in the foreground', () => {
        const {updates} = startWatch();

        setForeground(false);
        emitPosition();
        setForeground(true);
        emitPosition();

        expect(updates).toEqual([LOCATED]);
        expect(nativeModule.startObserving).toHaveBeenCalledTimes(2);
    });

    it('opens the app settings when the permission is missing', async () => {
        jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(false);

        await provider.openSettings();

        expect(Linking.openSettings).toHaveBeenCalledTimes(1);
    });

    if (Platform.OS === 'ios') {
        it('resolves requestPermission although the library never calls back', async () => {
            await provider.requestPermission();

            expect(nativeModule.requestAuthorization).toHaveBeenCalledTimes(1);
        });

        it('reports a denial that preceded the watch', () => {
            nativeModule.getCurrentPosition.mockImplementationOnce((_options, _onPosition, onError) =>
                onError(createPositionError(1)),
            );

            expect(startWatch().updates).toEqual([{status: 'denied'}]);
        });
    } else {
        it('requests coarse and fine location together', async () => {
            jest.spyOn(PermissionsAndroid, 'requestMultiple').mockResolvedValue({});

            await provider.requestPermission();

            expect(PermissionsAndroid.requestMultiple).toHaveBeenCalledWith([
                'android.permission.ACCESS_COARSE_LOCATION',
                'android.permission.ACCESS_FINE_LOCATION',
            ]);
        });

        it('does not prompt while another permission prompt is open', async () => {
            const requestMultiple = jest.spyOn(PermissionsAndroid, 'requestMultiple').mockResolvedValue({});
            const releaseMutex = await permissionMutex.acquire();

            const request = provider.requestPermission();
            await new Promise(setImmediate);
            const earlyPromptCount = requestMultiple.mock.calls.length;
            releaseMutex();
            await request;

            expect([earlyPromptCount, requestMultiple.mock.calls.length]).toEqual([0, 1]);
        });

        it('opens the location settings when the permission is granted', async () => {
            jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(true);

            await provider.openSettings();

            expect(Linking.sendIntent).toHaveBeenCalledWith('android.settings.LOCATION_SOURCE_SETTINGS');
        });
    }
});
