import { APP_VERSION } from '../../model/appVersion';

/** Providers require an agent that names the app. It says nothing about the user. */
const USER_AGENT = `Tarnway/${APP_VERSION} (app.tarnway)`;

export interface HttpResponse {
    status: number;
    headers: Headers;
    body: Uint8Array;
}

/** A GET request without cookies. `timeoutMs` covers the body as well as the headers. */
export async function fetchWithTimeout(
    url: string,
    timeoutMs: number,
    headers: Record<string, string> = {},
): Promise<HttpResponse> {
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), timeoutMs);
    try {
        const response = await fetch(url, {
            headers: { ...headers, 'User-Agent': USER_AGENT },
            credentials: 'omit',
            signal: controller.signal,
        });
        return {
            status: response.status,
            headers: response.headers,
            body: new Uint8Array(await response.arrayBuffer()),
        };
    } finally {
        clearTimeout(timer);
    }
}
