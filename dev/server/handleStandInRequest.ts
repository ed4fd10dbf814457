import { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import type { IncomingMessage, ServerResponse } from 'node:http';
import { dirname, join } from 'node:path';
import type { Tile } from '../../src/geo/tileGrid';
import { type ProviderId, TILE_PROVIDERS } from '../../src/services/tiles/tileProviders';
import { createForecast } from './createForecast';
import { drawTile } from './drawTile';
import { getTerrainElevationM } from './terrain';

/** Holds `<provider>/<z>/<x>/<y>.png`. An image that is missing is drawn and added. */
const TILE_DIRECTORY = join(__dirname, '../../build/sample-tiles');
/** Any other Outdoors key is accepted. */
const REJECTED_API_KEY = 'wrong';

function matchTileUrl(pathname: string): { providerId: ProviderId; tile: Tile } | null {
    for (const [providerId, { urlTemplate }] of Object.entries(TILE_PROVIDERS)) {
        const pattern = urlTemplate
            .replace('https:/', '')
            .replace(/\?.*/, '')
            .replace(/\{([zxy])\}/g, String.raw`(?<$1>\d+)`);
        const groups = new RegExp(`^${pattern}$`).exec(pathname)?.groups;
        if (groups)
            return {
                providerId: providerId as ProviderId,
                tile: { z: Number(groups.z), x: Number(groups.x), y: Number(groups.y) },
            };
    }
    return null;
}

function readTileImage(providerId: ProviderId, tile: Tile): Buffer {
    const path = join(TILE_DIRECTORY, `${providerId}/${tile.z}/${tile.x}/${tile.y}.png`);
    if (!existsSync(path)) {
        // Several test workers share the directory.
        const temporaryPath = `${path}.${process.pid}`;
        mkdirSync(dirname(path), { recursive: true });
        writeFileSync(temporaryPath, drawTile(providerId, tile));
        renameSync(temporaryPath, path);
    }
    return readFileSync(path);
}

/** Answers for the tile providers and for Open-Meteo. */
export function handleStandInRequest(request: IncomingMessage, response: ServerResponse): void {
    const { pathname, searchParams } = new URL(request.url ?? '/', 'http://127.0.0.1');
    const readNumbers = (name: string) => searchParams.get(name)?.split(',').map(Number) ?? [];
    const positions = readNumbers('latitude').map((lat, index) => ({
        lat,
        lon: readNumbers('longitude')[index],
    }));
    const tileRequest = matchTileUrl(pathname);
    response
        .setHeader('Access-Control-Allow-Origin', '*')
        .setHeader('Access-Control-Allow-Headers', '*');

    if (request.method === 'OPTIONS') {
        response.writeHead(204).end();
    } else if (pathname === '/v1/elevation') {
        response.end(
            JSON.stringify({ elevation: positions.map(getTerrainElevationM).map(Math.round) }),
        );
    } else if (pathname === '/v1/forecast' && positions.length > 0) {
        const eleM = readNumbers('elevation')[0] ?? getTerrainElevationM(positions[0]);
        response.end(JSON.stringify(createForecast(positions[0], eleM, Date.now())));
    } else if (searchParams.get('apikey') === REJECTED_API_KEY) {
        response.writeHead(403).end();
    } else if (tileRequest) {
        response
            .setHeader('Content-Type', 'image/png')
            .end(readTileImage(tileRequest.providerId, tileRequest.tile));
    } else {
        response.writeHead(404).end();
    }
}
