export interface HttpRequest {
    method: 'GET' | 'POST' | 'PATCH' | 'DELETE';
    headers: Record<string, string>;
    body?: string;
    signal: AbortSignal;
}

/** The part of `fetch` that the app calls. */
export type HttpTransport = (url: string, request: HttpRequest) => Promise<{status: number; text(): Promise<string>}>;
