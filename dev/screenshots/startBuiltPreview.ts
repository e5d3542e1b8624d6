import {join} from 'node:path';
import type {InlineConfig} from 'vite';
import type {CleanupStack} from '../CleanupStack';
import {createPreviewConfig} from '../preview/server/createPreviewConfig';
import {importVite} from '../preview/server/importVite';
import {startDevServer, type DevServer} from '../server';
import {createTemporaryServerOptions} from '../testing/createTemporaryServerOptions';

export interface BuiltPreview {
    server: DevServer;
    phoneUrl: string;
}

/** Starts a seeded server on free ports. Every scenario loads the app anew, so it is bundled first. */
export async function startBuiltPreview(cleanups: CleanupStack): Promise<BuiltPreview> {
    const serverOptions = await createTemporaryServerOptions(cleanups);
    const server = await startDevServer(serverOptions);
    cleanups.addCleanup(server.stopServer);

    const config: InlineConfig = {
        ...createPreviewConfig({apiUrl: server.apiUrl}),
        logLevel: 'error',
        build: {outDir: join(serverOptions.dataDirectory, 'preview')},
        preview: {host: '127.0.0.1', port: 0},
    };
    const {build, preview} = await importVite();
    await build(config);
    const previewServer = await preview(config);
    cleanups.addCleanup(() => previewServer.close());
    return {server, phoneUrl: `${previewServer.resolvedUrls!.local[0]}phone.html`};
}
