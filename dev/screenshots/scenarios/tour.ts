import type {ScenariosByName} from '../Scenario';

export const tourScenarios: ScenariosByName = {
    'map-offline': async ({phone, customer, captureScreen}) => {
        const {bookingId, stops} = await customer.createStartedBooking();
        await customer.completeStops(bookingId, stops.slice(0, 2));
        await phone.setPosition(stops[1]);
        await phone.setNetworkMode('offline');
        await phone.restartApp();
        await phone.openScreen('Tour/Map', {bookingId});
        await captureScreen('map-offline');
    },
};
