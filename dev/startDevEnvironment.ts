import {join} from 'node:path';
import type {InlineConfig} from 'vite';
import {PROJECT_ROOT} from '../scripts/projectRoot';
import type {CleanupStack} from './CleanupStack';
import {assertPortsAreFree, type DevPorts} from './ports';
import type {PreviewStatus, SignInCode} from './preview/routes';
import {createPreviewConfig} from './preview/server/createPreviewConfig';
import {startViteServer} from './preview/server/startViteServer';
import {startDevServer, type DevServer, type DevServerOptions} from './server';
import type {Inbox} from './server/Inbox';

export interface DevEnvironment {
    server: DevServer;
    previewUrl: string;
    backOfficeUrl: string;
}

/** In production, the API serves the back office from its own origin. */
function createBackOfficeConfig(apiUrl: string): InlineConfig {
    return {root: join(PROJECT_ROOT, 'admin'), server: {proxy: {'^/(?!admin|$)': apiUrl}}};
}

async function findNewestCode(inbox: Inbox): Promise<SignInCode | null> {
    const codes = (await inbox.listEmails()).flatMap(({to, subject}) => {
        const code = /^\d{6}\b/.exec(subject)?.[0];
        return code ? [{email: to, code}] : [];
    });
    return codes.at(-1) ?? null;
}

/** Starts the API, the inbox, the back office and the preview. */
export async function startDevEnvironment(
    cleanups: CleanupStack,
    ports: DevPorts,
    serverOptions: DevServerOptions = {},
): Promise<DevEnvironment> {
    await assertPortsAreFree(ports);
    const server = await startDevServer({...serverOptions, apiPort: ports.api, inboxPort: ports.inbox});
    cleanups.addCleanup(server.stopServer);
    const {apiUrl, inbox, inboxUrl, testLogins} = server;
    const backOfficeUrl = await startViteServer(cleanups, createBackOfficeConfig(apiUrl), ports.backOffice);
    const getStatus = async (): Promise<PreviewStatus> => ({
        newestCode: await findNewestCode(inbox),
        signInHint: `Sign in to the app as ${testLogins.customerEmail} or with any address, and to the back office as ${testLogins.operatorEmail}. The code appears here.`,
        links: [
            {label: 'Inbox', url: inboxUrl},
            {label: 'Back office', url: backOfficeUrl},
        ],
    });
    const previewUrl = await startViteServer(cleanups, createPreviewConfig({apiUrl, getStatus}), ports.preview);
    return {server, previewUrl, backOfficeUrl};
}
