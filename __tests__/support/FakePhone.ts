import type {Locale} from '@miette/domain';
import initSqlJs from 'sql.js';
import {FakeAppLifecycle} from '../../dev/stand-ins/FakeAppLifecycle';
import {FakeAudioPlayer} from '../../dev/stand-ins/FakeAudioPlayer';
import {FakeLocationProvider} from '../../dev/stand-ins/FakeLocationProvider';
import {FakeMapView} from '../../dev/stand-ins/FakeMapView';
import {FakeNetwork} from '../../dev/stand-ins/FakeNetwork';
import {FakeNfcReader} from '../../dev/stand-ins/FakeNfcReader';
import {FakeNotificationScheduler} from '../../dev/stand-ins/FakeNotificationScheduler';
import {FakePaymentSheet, type FakePaymentChoice} from '../../dev/stand-ins/FakePaymentSheet';
import {FakeTokenStore} from '../../dev/stand-ins/FakeTokenStore';
import {InMemoryFileStore} from '../../dev/stand-ins/InMemoryFileStore';
import {InMemoryKeyValueStore} from '../../dev/stand-ins/InMemoryKeyValueStore';
import {SqlJsDriver} from '../../dev/stand-ins/SqlJsDriver';
import type {Adapters} from '../../src/adapters/Adapters';
import type {Clock} from '../../src/adapters/Clock';
import type {ConfirmationDialog} from '../../src/adapters/Dialogs';
import type {Navigator} from '../../src/adapters/Navigator';
import type {PasskeyAuthenticator} from '../../src/adapters/PasskeyAuthenticator';

/** A phone's hardware and storage, which outlive the app's process. */
export class FakePhone {
    locale: Locale = 'en';
    paymentChoice: FakePaymentChoice = 'succeeded';
    confirmsDialogs = true;
    wakeLockCount = 0;
    passkeyAuthenticator: PasskeyAuthenticator = {
        isSupported: () => false,
        createPasskey: async () => null,
        getAssertion: async () => null,
    };
    readonly shownDialogs: ConfirmationDialog[] = [];
    readonly openedUrls: string[] = [];
    readonly reportedErrors: unknown[] = [];
    readonly appLifecycle = new FakeAppLifecycle();
    readonly audioPlayer = new FakeAudioPlayer();
    readonly network = new FakeNetwork();
    readonly fileStore = new InMemoryFileStore(this.network);
    readonly keyValueStore = new InMemoryKeyValueStore();
    readonly locationProvider = new FakeLocationProvider();
    readonly nfcReader = new FakeNfcReader();
    readonly notificationScheduler: FakeNotificationScheduler;
    readonly sqliteDriver = new SqlJsDriver(initSqlJs);
    readonly tokenStore = new FakeTokenStore(new InMemoryKeyValueStore());

    constructor(
        readonly apiUrl: string,
        readonly clock: Clock,
    ) {
        this.notificationScheduler = new FakeNotificationScheduler(clock);
    }

    createAdapters(navigator: Navigator): Adapters {
        return {
            appLifecycle: this.appLifecycle,
            audioPlayer: this.audioPlayer,
            clock: this.clock,
            config: {
                apiUrl: this.apiUrl,
                appVersion: '1.2.3',
                termsUrl: 'https://example.com/terms',
                privacyUrl: 'https://example.com/privacy',
                supportPhone: '+33 1 99 00 12 34',
            },
            crashReporter: {reportError: error => this.reportedErrors.push(error)},
            deviceLocale: {getLocale: () => this.locale},
            dialogs: {
                confirmAction: async dialog => {
                    this.shownDialogs.push(dialog);
                    return this.confirmsDialogs;
                },
            },
            fileStore: this.fileStore,
            httpTransport: this.network.httpTransport,
            keepAwake: {
                acquireWakeLock: () => {
                    this.wakeLockCount++;
                    return () => {
                        this.wakeLockCount--;
                    };
                },
            },
            keyValueStore: this.keyValueStore,
            linkOpener: {
                openUrl: async url => {
                    this.openedUrls.push(url);
                    return true;
                },
            },
            locationProvider: this.locationProvider,
            MapView: FakeMapView,
            navigator,
            networkStatus: this.network,
            nfcReader: this.nfcReader,
            notificationScheduler: this.notificationScheduler,
            passkeyAuthenticator: this.passkeyAuthenticator,
            paymentSheet: new FakePaymentSheet(this.apiUrl, async () => this.paymentChoice),
            sqliteDriver: this.sqliteDriver,
            tokenStore: this.tokenStore,
        };
    }
}
