import {waitFor} from '@testing-library/react-native';
import type {Services} from '../../src/services/createServices';
import {PERSISTED_QUERY, USER_QUERY} from '../../src/services/queryCache';
import {startApp, type RunningApp} from '../../src/startApp';
import {createMockNavigator} from '../support/AppProcess';
import {createCustomer, createPhone} from '../support/customers';
import type {FakePhone} from '../support/FakePhone';
import {launchServices} from '../support/launchServices';
import {recordRequests} from '../support/networkFaults';
import {enterForeground} from '../support/serviceActions';
import {setUpTestServer} from '../support/testServer';

const server = setUpTestServer();

afterEach(() => jest.restoreAllMocks());

describe('startApp', () => {
    let runningApp: RunningApp;

    afterEach(() => runningApp.stopApp());

    function startOnPhone(phone: FakePhone) {
        const navigator = createMockNavigator();
        runningApp = startApp(phone.createAdapters(navigator));
        const [[handleLaunch]] = navigator.subscribeToLaunch.mock.calls;
        const emitLaunch = async () => {
            handleLaunch();
            await runningApp.services.backgroundTasks.waitUntilIdle();
        };
        return {navigator, emitLaunch};
    }

    it('shows the tabs on every app-launched event', async () => {
        const {navigator, emitLaunch} = startOnPhone(createPhone(server));

        await emitLaunch();
        await emitLaunch();

        expect(navigator.showTabs).toHaveBeenCalledTimes(2);
    });

    it('handles each later event once after a second app-launched event', async () => {
        const {phone} = await createCustomer(server);
        const {navigator, emitLaunch} = startOnPhone(phone);
        await Promise.all([emitLaunch(), emitLaunch()]);
        const requestPaths = recordRequests(phone, '/bookings');

        await runningApp.services.settings.updateSettings({language: 'fr'});
        await enterForeground(phone, runningApp.services);

        expect(requestPaths).toEqual(['/bookings']);
        expect(navigator.setLabels).toHaveBeenCalledTimes(1);
    });

    it('shows the tabs before it opens SQLite or sends a request', async () => {
        const {phone} = await createCustomer(server);
        const createDataSource = jest.spyOn(phone.sqliteDriver, 'createDataSource');
        const sendRequest = jest.spyOn(phone.network, 'sendRequest');
        const {navigator, emitLaunch} = startOnPhone(phone);

        await emitLaunch();

        const [showTabsOrder] = navigator.showTabs.mock.invocationCallOrder;
        expect(showTabsOrder).toBeLessThan(createDataSource.mock.invocationCallOrder[0]);
        expect(showTabsOrder).toBeLessThan(sendRequest.mock.invocationCallOrder[0]);
    });

    it('shows the tabs and reports the error when a stored value is corrupt', async () => {
        const phone = createPhone(server);
        await phone.keyValueStore.setItem('settings', '{"language');
        const {navigator, emitLaunch} = startOnPhone(phone);

        await emitLaunch();

        expect(navigator.showTabs).toHaveBeenCalledTimes(1);
        expect(phone.reportedErrors).toMatchObject([{name: 'SyntaxError'}]);
    });
});

describe('the query cache', () => {
    const TOURS_KEY = [PERSISTED_QUERY, 'tours'];

    function prefetchTours({api, queryClient}: Services) {
        return queryClient.prefetchQuery({queryKey: TOURS_KEY, queryFn: () => api.listTours()});
    }

    function waitUntilPersisted({keyValueStore}: FakePhone, text: string) {
        return waitFor(() => expect(keyValueStore.values.get('queryCache')).toContain(text));
    }

    it('restores the tours offline a year later', async () => {
        const phone = createPhone(server);
        await prefetchTours(await launchServices(phone));
        await waitUntilPersisted(phone, 'Le Marais');
        phone.network.setMode('offline');
        jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 365 * 86_400_000);

        const {queryClient} = await launchServices(phone);

        expect(queryClient.getQueryData(TOURS_KEY)).toMatchObject([{neighbourhood: 'Le Marais'}]);
    });

    it('restores the tours, without the error, after a refresh has failed', async () => {
        const phone = createPhone(server);
        const app = await launchServices(phone);
        await prefetchTours(app);
        phone.network.setMode('offline');
        await prefetchTours(app);
        await waitUntilPersisted(phone, '"errorUpdateCount":1');

        const {queryClient} = await launchServices(phone);

        expect(queryClient.getQueryState(TOURS_KEY)).toMatchObject({data: [{neighbourhood: 'Le Marais'}], error: null});
    });

    it("stores none of a user's queries", async () => {
        const {phone} = await createCustomer(server);
        const app = await launchServices(phone);
        app.queryClient.setQueryData([USER_QUERY, 'passkeys'], []);

        await prefetchTours(app);
        await waitUntilPersisted(phone, 'Le Marais');

        expect(phone.keyValueStore.values.get('queryCache')).not.toContain('passkeys');
    });
});
