import type {AppConfig} from './AppConfig';
import type {AppLifecycle} from './AppLifecycle';
import type {AudioPlayer} from './AudioPlayer';
import type {Clock} from './Clock';
import type {CrashReporter} from './CrashReporter';
import type {DeviceLocale} from './DeviceLocale';
import type {Dialogs} from './Dialogs';
import type {FileStore} from './FileStore';
import type {HttpTransport} from './HttpTransport';
import type {KeepAwake} from './KeepAwake';
import type {KeyValueStore} from './KeyValueStore';
import type {LinkOpener} from './LinkOpener';
import type {LocationProvider} from './LocationProvider';
import type {MapView} from './MapView';
import type {Navigator} from './Navigator';
import type {NetworkStatus} from './NetworkStatus';
import type {NfcReader} from './NfcReader';
import type {NotificationScheduler} from './NotificationScheduler';
import type {PasskeyAuthenticator} from './PasskeyAuthenticator';
import type {PaymentSheet} from './PaymentSheet';
import type {SqliteDriver} from './SqliteDriver';
import type {TokenStore} from './TokenStore';

/** Everything that the app needs from the device. An entry point passes it to `startApp`. */
export interface Adapters {
    appLifecycle: AppLifecycle;
    audioPlayer: AudioPlayer;
    clock: Clock;
    config: AppConfig;
    crashReporter: CrashReporter;
    deviceLocale: DeviceLocale;
    dialogs: Dialogs;
    fileStore: FileStore;
    httpTransport: HttpTransport;
    keepAwake: KeepAwake;
    keyValueStore: KeyValueStore;
    linkOpener: LinkOpener;
    locationProvider: LocationProvider;
    MapView: MapView;
    navigator: Navigator;
    networkStatus: NetworkStatus;
    nfcReader: NfcReader;
    notificationScheduler: NotificationScheduler;
    passkeyAuthenticator: PasskeyAuthenticator;
    paymentSheet: PaymentSheet;
    sqliteDriver: SqliteDriver;
    tokenStore: TokenStore;
}
