import {PERSISTED_QUERY} from '../../../src/services/queryCache';
import type {ScenariosByName} from '../Scenario';

export const exploreScenarios: ScenariosByName = {
    explore: async ({t, phone, captureScreen, captureFullLength}) => {
        await captureScreen('explore');
        await phone.runInApp(({services}) => services.settings.updateSettings({allergens: ['milk', 'nuts']}));
        await phone.pressControl('radio', 'Montmartre');
        await captureFullLength('explore-allergies');
        await phone.pressControl('radio', t('explore.filters.short'));
        await captureScreen('explore-no-matches');
        await phone.pressButton(t('explore.filters.clear'));
        await phone.setNetworkMode('offline');
        await phone.screen.getByText(t('common.offlineBanner')).scrollIntoViewIfNeeded();
        await captureScreen('explore-offline');
    },

    'explore-started-booking': async ({t, phone, customer, captureScreen}) => {
        await customer.createStartedBooking();
        await phone.waitForText(t('myTours.detail.resume'));
        await captureScreen('explore-started-booking');
    },

    'error-boundary': async ({t, phone, captureScreen}) => {
        await phone.waitForText(t('explore.filters.anyDuration'));
        await phone.runInApp(
            ({adapters, services}, queryKey) => {
                // The runner fails on a crash report, and this scenario causes one.
                adapters.crashReporter.reportError = () => undefined;
                services.queryClient.setQueryData(queryKey, [null]);
            },
            [PERSISTED_QUERY, 'tours'],
        );
        await phone.waitForText(t('common.errorTitle'));
        await captureScreen('error-boundary');
    },

    'list-states': async ({phone, captureScreen}) => {
        async function captureLists(stateName: string): Promise<void> {
            await phone.runInApp(({services}) =>
                services.backgroundTasks.trackTask(services.queryClient.resetQueries()),
            );
            for (const tabId of ['blog', 'explore'] as const) {
                await phone.selectTab(tabId);
                await captureScreen(`${tabId}-${stateName}`);
            }
        }
        await phone.setNetworkMode('unresponsive');
        await captureLists('loading');
        await phone.setNetworkMode('offline');
        await captureLists('no-connection');
        await phone.setDevice({
            networkMode: 'online',
            stubbedResponses: {
                'GET /tours': {status: 200, body: []},
                'GET /posts': {status: 200, body: {items: [], nextCursor: null}},
            },
        });
        await captureLists('empty');
        await phone.setFaults({errorStatus: 500});
        await captureLists('error');
    },

    'tour-detail': async ({phone, customer, captureScreen, captureFullLength}) => {
        const {id: tourId} = await customer.findTour();
        await phone.openScreen('Explore/TourDetail', {tourId});
        await captureScreen('tour-detail');
        await captureFullLength('tour-detail-full');
        await phone.openScreen('Explore/Reviews', {tourId});
        await captureScreen('reviews');
        await phone.setNetworkMode('offline');
        await phone.openScreen('Booking/Form', {tourId});
        await captureScreen('booking-form-offline');
        await phone.openScreen('Explore/TourDetail', {tourId: (await customer.findTour('Montmartre')).id});
        await captureFullLength('tour-detail-offline');
    },

    blog: async ({phone, captureScreen, captureFullLength}) => {
        await phone.selectTab('blog');
        await captureScreen('blog');
        await phone.screen.getByRole('button').first().click();
        await phone.waitForScreen('Blog/Post');
        await captureFullLength('post');
    },
};
