// Defines `crypto.getRandomValues`, which uuid needs.
import 'react-native-get-random-values';
import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import type {Adapters} from '../Adapters';
import {appLifecycle} from './appLifecycle';
import {readAppConfig, readSentryDsn, readStripeSettings} from './buildSettings';
import {deviceLocale} from './deviceLocale';
import {dialogs} from './dialogs';
import {fileStore} from './fileStore';
import {GeolocationProvider} from './GeolocationProvider';
import {createKeepAwake} from './keepAwake';
import {linkOpener} from './linkOpener';
import {MapLibreMapView} from './MapLibreMapView';
import {NdefNfcReader} from './NdefNfcReader';
import {createNetworkStatus} from './networkStatus';
import {notificationScheduler} from './notificationScheduler';
import {passkeyAuthenticator} from './passkeyAuthenticator';
import {sqliteDriver} from './sqliteDriver';
import {startSentry} from './startSentry';
import {StripePaymentSheet} from './StripePaymentSheet';
import {tokenStore} from './tokenStore';
import {TrackAudioPlayer} from './TrackAudioPlayer';
import {WixNavigator} from './WixNavigator';

/** Sentry and Stripe are set up only when the caller passes no adapter in their place. */
export function createNativeAdapters({
    crashReporter = startSentry(readSentryDsn()),
    paymentSheet = new StripePaymentSheet(readStripeSettings(), crashReporter),
}: Partial<Pick<Adapters, 'crashReporter' | 'paymentSheet'>> = {}): Adapters {
    return {
        appLifecycle,
        audioPlayer: new TrackAudioPlayer(),
        clock: {getNow: () => new Date()},
        config: readAppConfig(),
        crashReporter,
        deviceLocale,
        dialogs,
        fileStore,
        httpTransport: (url, request) => fetch(url, request),
        keepAwake: createKeepAwake(),
        keyValueStore: createAsyncStorage('miette'),
        linkOpener,
        locationProvider: new GeolocationProvider(appLifecycle),
        MapView: MapLibreMapView,
        navigator: new WixNavigator(),
        networkStatus: createNetworkStatus(),
        nfcReader: new NdefNfcReader(),
        notificationScheduler,
        passkeyAuthenticator,
        paymentSheet,
        sqliteDriver,
        tokenStore,
    };
}
