import {PERSISTED_QUERY} from '../../src/services/queryCache';
import {createFakeApiPhone, setUpFakeApi} from '../support/fakeApi';
import {findRole, findText, pressButton, renderApp} from '../support/renderApp';

const TOUR_TITLE = 'A short taste of the Marais';
const TOURS_KEY = [PERSISTED_QUERY, 'tours'];

const api = setUpFakeApi();

async function triggerRenderError() {
    const {adapters, queryClient} = await renderApp(createFakeApiPhone(api));
    const reportError = jest.spyOn(adapters.crashReporter, 'reportError').mockImplementation();
    await findText(TOUR_TITLE);
    // React logs every error that a boundary catches.
    const logError = jest.spyOn(console, 'error').mockImplementation();
    queryClient.setQueryData(TOURS_KEY, [null]);
    await findRole('heading', 'That didn’t work');
    logError.mockRestore();
    return {queryClient, reportError};
}

describe('the error boundary of a screen', () => {
    it('reports a render error', async () => {
        const {reportError} = await triggerRenderError();

        expect(reportError).toHaveBeenCalledWith(expect.any(TypeError));
    });

    it('renders the screen again on retry', async () => {
        const {queryClient} = await triggerRenderError();
        queryClient.setQueryData(TOURS_KEY, []);

        await pressButton('Try again');

        expect(await findText(TOUR_TITLE)).toBeOnTheScreen();
    });
});
