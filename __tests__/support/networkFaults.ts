import {ERROR_STATUS, type ErrorCode} from '@miette/domain';
import type {FakePhone} from './FakePhone';

type RequestHandler = (forwardRequest: () => Promise<Response>, path: string) => Promise<Response>;

/** Handles the phone's requests and file downloads whose path contains `pathPart`. Returns a function that undoes it. */
export function interceptRequests({network}: FakePhone, pathPart: string, handleRequest: RequestHandler) {
    const sendRequest = network.sendRequest.bind(network);
    let isActive = true;
    network.sendRequest = (url, request) => {
        const path = url.replace(/^http:\/\/[^/]+/, '');
        const forwardRequest = () => sendRequest(url, request);
        return isActive && path.includes(pathPart) ? handleRequest(forwardRequest, path) : forwardRequest();
    };
    return () => {
        isActive = false;
    };
}

export const dropRequest: RequestHandler = async () => {
    throw new TypeError('Network request failed');
};

/** The server handles the request, and the phone never learns of it. */
export const dropResponse: RequestHandler = async (forwardRequest, path) => {
    await (await forwardRequest()).text();
    return dropRequest(forwardRequest, path);
};

export function createPortalHandler(status = 200): RequestHandler {
    return async () => new Response('<html>Log in to the hotel Wi-Fi</html>', {status});
}

export function createErrorHandler(code: ErrorCode): RequestHandler {
    return async () => new Response(JSON.stringify({code, message: code}), {status: ERROR_STATUS[code]});
}

/** Returns a list that receives the path of each later request. */
export function recordRequests(phone: FakePhone, pathPart = '/') {
    const paths: string[] = [];
    interceptRequests(phone, pathPart, (forwardRequest, path) => {
        paths.push(path);
        return forwardRequest();
    });
    return paths;
}

/** Resolves when the server has answered the next matching request, with a function that delivers the response. */
export function holdNextResponse(phone: FakePhone, pathPart: string) {
    return new Promise<() => void>(resolveHold => {
        const removeHandler = interceptRequests(phone, pathPart, async forwardRequest => {
            removeHandler();
            const response = await forwardRequest();
            await new Promise<void>(releaseResponse => resolveHold(releaseResponse));
            return response;
        });
    });
}
