import type {ScenariosByName} from '../Scenario';
import {openMap} from './openMap';

export const mapScenarios: ScenariosByName = {
    // The map is first opened after the phone has gone offline and restarted.
    'map-offline': async ({phone, customer, captureScreen}) => {
        const {bookingId, stops} = await customer.createStartedBooking();
        await phone.setNetworkMode('offline');
        await customer.completeStops(bookingId, stops.slice(0, 2));
        await phone.setPosition({lat: 48.8541, lng: 2.3622});
        await phone.restartApp();
        await phone.openScreen('Tour/Map', {bookingId});
        await phone.screen.locator('canvas').waitFor();
        await captureScreen('map-offline');
    },
    'map-location': async context => {
        const {t, phone, customer, captureScreen, captureFullLength} = context;
        await phone.setDevice({isLocationAllowed: false, areNotificationsAllowed: false});
        const {bookingId, stops} = await openMap(context, 0);
        await captureScreen('map-location-denied');
        await phone.setDevice({isLocationAllowed: true});
        await phone.setPosition({lat: 48.8566, lng: 2.3522});
        await captureScreen('map-off-route');
        await phone.setPosition(stops[0]);
        await captureScreen('map-arrived');
        await customer.completeStops(bookingId, stops.slice(0, 2));
        await phone.advanceClockTo('13:40');
        await phone.waitForText(t('tour.hours.on_break', {time: '14:30'}));
        await captureScreen('map-shop-on-break');
        await phone.pressButton(t('tour.stops.title'));
        await captureScreen('stops');
        await phone.pressButton(t('common.close'));
        await phone.pressButton(t('tour.help.title'));
        await captureFullLength('help');
        await phone.pressButton(t('common.back'));
        await phone.advanceClockTo('19:01');
        await phone.waitForText(t('tour.readOnly'));
        await captureScreen('map-read-only');
    },
    'map-finish': async context => {
        const {t, phone, captureScreen} = context;
        const {stops} = await openMap(context, 7);
        await phone.setPosition(stops[6]);
        await phone.pressButton(t('tour.map.open'));
        await captureScreen('stop-closed-today');
        await phone.pressButton(t('tour.audio.play'));
        await phone.pressButton(t('tour.audio.pause'));
        await phone.pressButton(t('common.close'));
        await captureScreen('map-mini-player');
        await phone.pressButton(t('tour.audio.stop'));
        await phone.pressButton(t('tour.map.open'));
        await phone.pressButton(t('tour.stop.markVisited'));
        await phone.waitForScreen('Tour/Map');
        await captureScreen('map-completed');
    },
    'map-without-download': async ({t, phone, customer, captureScreen}) => {
        await phone.setDevice({isStorageFull: true});
        const {bookingId} = await customer.createStartedBooking();
        await phone.setNetworkMode('offline');
        await phone.openScreen('Tour/Map', {bookingId});
        await captureScreen('map-without-download');
        await phone.pressButton(t('tour.map.open'));
        await phone.pressButton(t('tour.audio.play'));
        await phone.waitForText(t('tour.audio.unavailable'));
        await captureScreen('stop-audio-unavailable');
    },
};
