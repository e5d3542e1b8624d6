import type {InlineConfig} from 'vite';
import type {CleanupStack} from '../../CleanupStack';
import {importVite} from './importVite';

/** Serves `config.root` on loopback with hot reloading, and returns its URL. */
export async function startViteServer(cleanups: CleanupStack, config: InlineConfig, port: number): Promise<string> {
    const {createServer, mergeConfig} = await importVite();
    const server = await createServer(
        mergeConfig(config, {
            clearScreen: false,
            logLevel: 'warn',
            server: {host: '127.0.0.1', port, strictPort: true},
        }),
    );
    cleanups.addCleanup(() => server.close());
    await server.listen();
    return server.resolvedUrls!.local[0];
}
