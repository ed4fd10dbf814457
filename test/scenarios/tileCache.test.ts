import { BYTES_PER_MB } from '../../src/model/settings';
import { LongTask } from '../../src/services/LongTask';
import { setUpLoopbackServer } from '../support/loopbackServer';
import { ORIGIN } from '../support/TestHiker';
import { browseMap, createTileUser, REGION, REGION_TILE_COUNT, sendTile } from '../support/tiles';

const server = setUpLoopbackServer((response) => sendTile(response));
const ELSEWHERE = { lat: 47, lon: 11 };
const EIGHT_DAYS_S = 8 * 86_400;

let user, tileFiles;
beforeEach(async () => {
    user = await createTileUser(server);
    tileFiles = user.installation.tileFiles;
});

test('a browsed tile is requested once', async () => {
    await browseMap(user.services, ORIGIN);
    await user.restartApp();
    await browseMap(user.services, ORIGIN);
    expect(tileFiles.size).toBeGreaterThan(7);
    expect(server.requests).toHaveLength(tileFiles.size);
});

test('a request names the app and carries no cookie or referrer', async () => {
    await browseMap(user.services, ORIGIN);
    const { cookie, referer, 'user-agent': userAgent } = server.requests[0].headers;
    expect([cookie, referer, userAgent]).toEqual([
        undefined,
        undefined,
        expect.stringMatching(/^Tarnway\/[\d.]+ /),
    ]);
});

test('a tile that failed is requested again on the next pan', async () => {
    server.respond = (response) => response.writeHead(500).end();
    await browseMap(user.services, ORIGIN);
    const failedCount = server.requests.length;
    server.respond = (response) => sendTile(response);
    await browseMap(user.services, ORIGIN);
    expect(tileFiles.size).toBe(failedCount);
});

test('an expired tile is revalidated with its ETag', async () => {
    await browseMap(user.services, ORIGIN);
    user.skipTime(EIGHT_DAYS_S);
    server.respond = (response) => response.writeHead(304).end();
    await browseMap(user.services, ORIGIN);
    await browseMap(user.services, ORIGIN);
    expect(
        server.requests.filter(({ headers }) => headers['if-none-match'] === '"first"'),
    ).toHaveLength(tileFiles.size);
});

test('an expired tile stays when it cannot be renewed', async () => {
    await browseMap(user.services, ORIGIN);
    const storedKeys = [...tileFiles.keys()];
    user.skipTime(EIGHT_DAYS_S);
    server.stop();
    await browseMap(user.services, ORIGIN);
    expect([...tileFiles.keys()]).toEqual(storedKeys);
});

test('no request is sent until Retry-After has passed', async () => {
    server.respond = (response) => response.writeHead(429, { 'Retry-After': '120' }).end();
    await browseMap(user.services, ORIGIN);
    const requestCount = server.requests.length;
    user.skipTime(119);
    await browseMap(user.services, ORIGIN);
    expect(server.requests).toHaveLength(requestCount);
    user.skipTime(2);
    await browseMap(user.services, ORIGIN);
    expect(server.requests.length).toBeGreaterThan(requestCount);
});

test('the least recently used tile is evicted first', async () => {
    const { tileStore, settings } = user.services;
    const storeTile = (tileKey) => {
        user.skipTime(1);
        return tileStore.storeTile(
            { tileKey, bytes: 100 * BYTES_PER_MB, etag: null, expiresAtMs: 0 },
            new Uint8Array(1),
        );
    };
    await settings.updateSettings({ cacheMB: 250 });
    await storeTile('street/1/0/0');
    await storeTile('street/1/0/1');
    user.skipTime(1);
    await tileStore.markTilesUsed(['street/1/0/0']);
    await storeTile('street/1/1/0');
    expect([...tileFiles.keys()]).toEqual(['street/1/0/0', 'street/1/1/0']);
});

test('Clear cache deletes browsed tiles and keeps those of regions', async () => {
    const { regions, tileStore } = user.services;
    await browseMap(user.services, ORIGIN);
    await browseMap(user.services, ELSEWHERE);
    await regions.addRegion(REGION);
    await regions.waitUntilIdle();
    await tileStore.clearCache(LongTask.create());
    expect(tileFiles.size).toBe(REGION_TILE_COUNT);
    expect(await tileStore.getUsage()).toEqual({
        cacheBytes: 0,
        regionBytes: REGION_TILE_COUNT * 1000,
    });
});

test('the Outdoors key is encoded in the request and is no part of the tile key', async () => {
    await user.services.settings.updateSettings({ outdoorsKey: 'a&b$&' });
    await browseMap(user.services, ORIGIN, 'outdoors');
    expect(server.requests[0].url).toMatch(/\.png\?apikey=a%26b%24%26$/);
    expect([...tileFiles.keys()][0]).toMatch(/^outdoors\/14\/\d+\/\d+$/);
});

test.each([
    ['the Alps', ORIGIN, /^\/sgx\.geodatenzentrum\.de\/.*\/14\/57\d\d\/85\d\d\.png$/],
    [
        'Yosemite',
        { lat: 37.75, lon: -119.55 },
        /^\/basemap\.nationalmap\.gov\/.*\/14\/63\d\d\/27\d\d$/,
    ],
    ['Nepal', { lat: 28, lon: 86.8 }, /^\/sgx\.geodatenzentrum\.de\/.*\/12\/17\d\d\/30\d\d\.png$/],
])(
    'the topographic style requests the right provider and level in %s',
    async (_area, center, expectedUrl) => {
        await browseMap(user.services, center);
        expect(server.requests[0].url).toMatch(expectedUrl);
    },
);

test('the cache stops growing when the disk is nearly full', async () => {
    await browseMap(user.services, ORIGIN);
    const tileCount = tileFiles.size;
    user.installation.freeBytes = 10 * BYTES_PER_MB;
    await browseMap(user.services, ELSEWHERE);
    expect(tileFiles.size).toBe(tileCount);
});
