import { toStandInUrl } from '../../dev/server/standInAddress';
import { Viewport } from '../../src/geo/viewport';
import { createHttpTileSource } from '../../src/platform/http/createHttpTileSource';
import { ViewportTileLoader } from '../../src/services/tiles/ViewportTileLoader';
import { TestHiker } from './TestHiker';

export const REGION = {
    name: 'Valley',
    style: 'topographic',
    bbox: [8, 46.5, 8.05, 46.53],
    minZoom: 12,
    maxZoom: 14,
};
export const REGION_TILE_COUNT = 14;

export function sendTile(response, sizeBytes = 1000) {
    const body = Buffer.alloc(sizeBytes);
    body.write('\x89PNG', 'latin1');
    response.setHeader('ETag', '"first"').end(body);
}

export function createTileUser(server, timeoutMs = 5000) {
    const source = createHttpTileSource(timeoutMs);
    const fetchTile = ({ url, etag }) =>
        source.fetchTile({ url: toStandInUrl(server.url, url), etag });
    return TestHiker.create({ ports: { tileSource: { fetchTile } } });
}

export function browseMap({ tileStore, tileDownloader, clock }, center, style = 'topographic') {
    const viewport = new Viewport(
        { zoom: 13, bearingDeg: 0, ...center },
        { width: 390, height: 844 },
    );
    return new ViewportTileLoader(tileStore, tileDownloader, clock).loadViewport(style, viewport);
}
