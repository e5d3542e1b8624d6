import {assertPortsAreFree, DEV_PORTS} from '../ports';
import type {PreviewStatus} from '../preview/routes';
import {createPreviewConfig} from '../preview/server/createPreviewConfig';
import {startViteServer} from '../preview/server/startViteServer';
import {runUntilInterrupted} from '../runUntilInterrupted';
import {FakeApi} from './FakeApi';

/** The browser stores data by port, so a separate one keeps the fixtures out of the phone of `npm run dev`. */
const PREVIEW_PORT = 5175;
const SIGN_IN_HINT = 'The fake API accepts any e-mail address and any six digits.';

async function getStatus(): Promise<PreviewStatus> {
    return {newestCode: null, signInHint: SIGN_IN_HINT, links: []};
}

runUntilInterrupted(async cleanups => {
    await assertPortsAreFree({api: DEV_PORTS.api, preview: PREVIEW_PORT});
    const fakeApi = new FakeApi();
    await fakeApi.startServer(DEV_PORTS.api);
    cleanups.addCleanup(() => fakeApi.stopServer());
    const {apiUrl} = fakeApi;
    const previewUrl = await startViteServer(cleanups, createPreviewConfig({apiUrl, getStatus}), PREVIEW_PORT);
    console.log(`Miette is running on the fake API. Press Ctrl-C to stop.

  App preview   ${previewUrl}
  Fake API      ${apiUrl}

${SIGN_IN_HINT}
`);
});
