import type {HttpTransport} from '../../src/adapters/HttpTransport';
import type {NetworkStatus} from '../../src/adapters/NetworkStatus';
import type {Unsubscribe} from '../../src/adapters/Unsubscribe';
import {Emitter} from './Emitter';

/** `unresponsive` is Wi-Fi without internet: the phone is connected, and no request is ever answered. */
export type NetworkMode = 'online' | 'offline' | 'unresponsive';

export class FakeNetwork implements NetworkStatus {
    mode: NetworkMode = 'online';
    private readonly connectionEmitter = new Emitter<boolean>();

    readonly httpTransport: HttpTransport = (url, request) => this.sendRequest(url, request);

    setMode(mode: NetworkMode): void {
        this.mode = mode;
        this.connectionEmitter.emitValue(mode !== 'offline');
    }

    subscribeToConnection(listener: (isConnected: boolean) => void): Unsubscribe {
        listener(this.mode !== 'offline');
        return this.connectionEmitter.addListener(listener);
    }

    async sendRequest(url: string, request: RequestInit = {}): Promise<Response> {
        if (this.mode === 'online') {
            return fetch(url, request);
        }
        if (this.mode === 'unresponsive') {
            // The request hangs until it is aborted or the mode changes.
            await new Promise(resolve => {
                request.signal?.addEventListener('abort', resolve);
                this.connectionEmitter.addListener(resolve);
            });
        }
        throw new TypeError('Network request failed');
    }
}
