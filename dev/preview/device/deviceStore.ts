import type {Coordinates, Locale} from '@miette/domain';
import {persist} from 'zustand/middleware';
import {createStore} from 'zustand/vanilla';
import type {NfcAvailability} from '../../../src/adapters/NfcReader';
import {NO_FAULTS, type ApiFaults, type JsonResponse} from '../../fake-api/faults';
import type {NetworkMode} from '../../stand-ins/FakeNetwork';
import type {FakePaymentChoice} from '../../stand-ins/FakePaymentSheet';

export interface DeviceState {
    networkMode: NetworkMode;
    faults: ApiFaults;
    /** Responses that replace the API's, by method and path without a query, such as `GET /tours`. */
    stubbedResponses: Partial<Record<string, JsonResponse>>;
    /** Null while there is no GPS fix. */
    position: Coordinates | null;
    isLocationAllowed: boolean;
    areNotificationsAllowed: boolean;
    nfcAvailability: NfcAvailability;
    supportsPasskeys: boolean;
    isStorageFull: boolean;
    systemLocale: Locale;
    /** Moves this phone ahead of the dev server, whose clock all phones share. */
    clockSkewMs: number;
    /** Answers the payment sheet without showing it. */
    paymentChoice: FakePaymentChoice | null;
}

const INITIAL_STATE: DeviceState = {
    networkMode: 'online',
    faults: NO_FAULTS,
    stubbedResponses: {},
    position: null,
    isLocationAllowed: true,
    areNotificationsAllowed: true,
    nfcAvailability: 'available',
    supportsPasskeys: true,
    isStorageFull: false,
    systemLocale: navigator.language.startsWith('fr') ? 'fr' : 'en',
    clockSkewMs: 0,
    paymentChoice: null,
};

/** The phone's settings and surroundings, which outlive a restart of the app. */
export const deviceStore = createStore(persist(() => INITIAL_STATE, {name: 'device'}));

/** Calls `listener` with the current value of `key`, then with each change. */
export function observeDevice<Key extends keyof DeviceState>(
    key: Key,
    listener: (value: DeviceState[Key]) => void,
): void {
    listener(deviceStore.getState()[key]);
    deviceStore.subscribe((current, previous) => {
        if (current[key] !== previous[key]) {
            listener(current[key]);
        }
    });
}
