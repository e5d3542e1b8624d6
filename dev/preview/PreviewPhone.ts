import type {StoreApi} from 'zustand/vanilla';
import type {Services} from '../../src/services/createServices';
import type {BrowserAdapters} from './device/createBrowserAdapters';
import type {DeviceState} from './device/deviceStore';

/** What the phone's page exposes to the controls beside it and to Playwright. */
export interface PreviewPhone {
    adapters: BrowserAdapters;
    deviceStore: StoreApi<DeviceState>;
    services: Services;
}

declare global {
    interface Window {
        /** Undefined until the app has started. */
        previewPhone?: PreviewPhone;
    }
}

export const PHONE_TIMEZONE = 'Europe/Paris';

export const PHONE_SIZES = {'390x844': {width: 390, height: 844}, '320x568': {width: 320, height: 568}};
export type PhoneSizeName = keyof typeof PHONE_SIZES;
