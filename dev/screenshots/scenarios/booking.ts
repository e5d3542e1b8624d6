import type {ScenariosByName} from '../Scenario';

export const bookingScenarios: ScenariosByName = {
    explore: async ({phone, customer, captureScreen, captureFullLength}) => {
        await captureScreen('explore');
        await phone.openScreen('Explore/TourDetail', {tourId: (await customer.findTour()).id});
        await captureFullLength('tour-detail');
    },
};
