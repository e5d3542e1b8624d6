import type {Adapters} from './adapters/Adapters';
import type {NavigationLabels} from './adapters/Navigator';
import type {Unsubscribe} from './adapters/Unsubscribe';
import {registerScreens} from './screens/registerScreens';
import {createServices, type Services} from './services/createServices';
import {restoreServices, startServices} from './services/startServices';

export interface RunningApp {
    services: Services;
    stopApp(): void;
}

function getNavigationLabels({i18n}: Services): NavigationLabels {
    return {
        tabs: i18n.t('common.tabs', {returnObjects: true}),
        back: i18n.t('common.back'),
        close: i18n.t('common.close'),
    };
}

export function startApp(adapters: Adapters): RunningApp {
    const {navigator} = adapters;
    const services = createServices(adapters);
    const restoration = restoreServices(services);
    let stopServices: Unsubscribe | null = null;

    // Android launches again in a running process: every launch needs its tabs, but the services start only once.
    async function handleLaunch(): Promise<void> {
        await restoration;
        await navigator.showTabs(getNavigationLabels(services));
        if (!stopServices) {
            stopServices = startServices(services);
            services.i18n.on('languageChanged', () => navigator.setLabels(getNavigationLabels(services)));
        }
    }

    registerScreens(services);
    const unsubscribeFromLaunch = navigator.subscribeToLaunch(() => services.backgroundTasks.trackTask(handleLaunch()));
    return {
        services,
        stopApp() {
            unsubscribeFromLaunch();
            stopServices?.();
        },
    };
}
