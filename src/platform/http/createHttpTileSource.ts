import type { TileResponse, TileSource } from '../../ports/tiles';
import { fetchWithTimeout, type HttpResponse } from './fetchWithTimeout';

const MAX_RETRY_AFTER_S = 600;
const IMAGE_SIGNATURE = /^(\x89PNG|\xFF\xD8\xFF|RIFF.{4}WEBP)/s;

export function createHttpTileSource(timeoutMs = 20_000): TileSource {
    return {
        fetchTile: ({ url, etag }) =>
            fetchWithTimeout(url, timeoutMs, etag ? { 'If-None-Match': etag } : {}).then(
                classifyResponse,
                () => ({ status: 'networkError' }),
            ),
    };
}

function classifyResponse({ status, headers, body }: HttpResponse): TileResponse {
    // OpenStreetMap sends its block notice as an image with status 200.
    if (headers.has('x-blocked') || [401, 403, 418].includes(status)) return { status: 'refused' };
    if (status === 429 || status === 503) {
        const retryAfterS = Math.min(Number(headers.get('retry-after')), MAX_RETRY_AFTER_S);
        return { status: 'throttled', retryAfterS: retryAfterS || null };
    }
    if (status === 404 || status === 204) return { status: 'absent' };

    const maxAgeS = Number(/max-age=(\d+)/.exec(headers.get('cache-control') ?? '')?.[1]) || null;
    if (status === 304) return { status: 'notModified', maxAgeS };
    if (status !== 200 || !IMAGE_SIGNATURE.test(String.fromCharCode(...body.subarray(0, 12)))) {
        return { status: 'serverError' };
    }
    return { status: 'image', bytes: body, etag: headers.get('etag'), maxAgeS };
}
