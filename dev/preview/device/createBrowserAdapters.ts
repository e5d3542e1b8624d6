import {version} from '../../../package.json';
import type {Adapters} from '../../../src/adapters/Adapters';
import type {FakeAppLifecycle} from '../../stand-ins/FakeAppLifecycle';
import {FakePaymentSheet} from '../../stand-ins/FakePaymentSheet';
import {FakeTokenStore} from '../../stand-ins/FakeTokenStore';
import {BrowserNavigator} from '../navigation/BrowserNavigator';
import {API_PATH} from '../routes';
import {choosePaymentOutcome, confirmAction} from '../system/prompts';
import {deviceStore} from './deviceStore';
import {HtmlAudioPlayer} from './HtmlAudioPlayer';
import {LazyMapView} from './LazyMapView';
import {createHttpTransport, createNetwork} from './network';
import {passkeyAuthenticator} from './passkeyAuthenticator';
import {
    appLifecycle,
    BrowserLocationProvider,
    BrowserNfcReader,
    BrowserNotificationScheduler,
} from './permissionAdapters';
import {PhoneClock} from './PhoneClock';
import {keyValueStore, openFileStore, openSqliteDriver} from './storage';

export interface BrowserAdapters extends Adapters {
    appLifecycle: FakeAppLifecycle;
    clock: PhoneClock;
    navigator: BrowserNavigator;
    nfcReader: BrowserNfcReader;
    notificationScheduler: BrowserNotificationScheduler;
}

async function openUrl(url: string): Promise<boolean> {
    window.open(url, '_blank', 'noopener');
    return true;
}

export async function createBrowserAdapters(): Promise<BrowserAdapters> {
    const apiUrl = location.origin + API_PATH;
    const network = createNetwork();
    const clock = new PhoneClock(location.origin, keyValueStore);
    const [fileStore] = await Promise.all([openFileStore(network), clock.startPolling()]);
    return {
        appLifecycle,
        audioPlayer: new HtmlAudioPlayer(),
        clock,
        config: {
            apiUrl,
            appVersion: version,
            termsUrl: 'https://miette.example/terms',
            privacyUrl: 'https://miette.example/privacy',
            supportPhone: '+33 1 99 00 12 34',
        },
        crashReporter: {reportError: error => window.reportError(error)},
        deviceLocale: {getLocale: () => deviceStore.getState().systemLocale},
        dialogs: {confirmAction},
        fileStore,
        httpTransport: createHttpTransport(network),
        keepAwake: {acquireWakeLock: () => () => undefined},
        keyValueStore,
        linkOpener: {openUrl},
        locationProvider: new BrowserLocationProvider(),
        MapView: LazyMapView,
        navigator: new BrowserNavigator(),
        networkStatus: network,
        nfcReader: new BrowserNfcReader(),
        notificationScheduler: new BrowserNotificationScheduler(clock),
        passkeyAuthenticator,
        paymentSheet: new FakePaymentSheet(
            apiUrl,
            async () => deviceStore.getState().paymentChoice ?? choosePaymentOutcome(),
        ),
        sqliteDriver: await openSqliteDriver(fileStore),
        tokenStore: new FakeTokenStore(keyValueStore),
    };
}
