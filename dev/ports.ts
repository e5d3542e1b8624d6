import {once} from 'node:events';
import {createServer} from 'node:net';

export const DEV_PORTS = {api: 3000, preview: 5173, backOffice: 5174, inbox: 1080};
export type DevPorts = typeof DEV_PORTS;

const SERVER_NAMES: Record<keyof DevPorts, string> = {
    api: 'API',
    preview: 'preview',
    backOffice: 'back office',
    inbox: 'inbox',
};

export async function assertPortsAreFree(ports: Partial<DevPorts>): Promise<void> {
    for (const [key, port] of Object.entries(ports)) {
        const server = createServer().listen(port, '127.0.0.1');
        await once(server, 'listening').catch((error: NodeJS.ErrnoException) => {
            const serverName = SERVER_NAMES[key as keyof DevPorts];
            throw error.code === 'EADDRINUSE'
                ? new Error(
                      `Port ${port}, which the ${serverName} needs, is in use. Stop the process that listens on it.`,
                  )
                : error;
        });
        await once(server.close(), 'close');
    }
}
