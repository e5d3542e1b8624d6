import type {HttpTransport} from '../../../src/adapters/HttpTransport';
import {getFaultsAfterRequest, selectFaultResponse} from '../../fake-api/faults';
import {FakeNetwork} from '../../stand-ins/FakeNetwork';
import {API_PATH, OFFLINE_COOKIE} from '../routes';
import {deviceStore, observeDevice} from './deviceStore';

export function createNetwork(): FakeNetwork {
    const network = new FakeNetwork();
    observeDevice('networkMode', mode => {
        // Images, audio and MapLibre do not use `network`, so the preview's server cuts those off.
        document.cookie = `${OFFLINE_COOKIE}=${mode !== 'online'}; path=${API_PATH}`;
        network.setMode(mode);
    });
    return network;
}

function waitForDelay(delayMs: number, signal: AbortSignal): Promise<void> {
    return new Promise((resolve, reject) => {
        setTimeout(resolve, delayMs);
        signal.addEventListener('abort', () => reject(signal.reason));
    });
}

/** Injects faults on the phone's side, so that phones that share a server do not affect each other. */
export function createHttpTransport(network: FakeNetwork): HttpTransport {
    return async (url, request) => {
        if (network.mode !== 'online') {
            return network.httpTransport(url, request);
        }
        const path = new URL(url).pathname.slice(API_PATH.length);
        const {faults, stubbedResponses} = deviceStore.getState();
        deviceStore.setState({faults: getFaultsAfterRequest(faults, path)});
        await waitForDelay(faults.delayMs, request.signal);
        const response =
            selectFaultResponse(faults, 'Authorization' in request.headers) ??
            stubbedResponses[`${request.method} ${path}`];
        return response
            ? new Response(JSON.stringify(response.body), {status: response.status})
            : network.httpTransport(url, request);
    };
}
