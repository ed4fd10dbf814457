import { setUpLoopbackServer } from '../support/loopbackServer';
import { createTileUser, REGION, REGION_TILE_COUNT, sendTile } from '../support/tiles';

const server = setUpLoopbackServer((response) => sendTile(response));

let user;
beforeEach(async () => {
    user = await createTileUser(server);
});

const countTileFiles = () => user.installation.tileFiles.size;

async function waitForRegion() {
    await user.services.regions.waitUntilIdle();
    return user.services.regions.current.at(-1);
}

async function downloadRegion(definition = REGION) {
    await user.services.regions.addRegion(definition);
    return waitForRegion();
}

/** Runs `interrupt` when the sixth request arrives; all requests are answered normally. */
function interruptMidway(interrupt) {
    server.respond = (response) => {
        if (server.requests.length === 6) interrupt();
        sendTile(response);
    };
}

test('a region is complete with each tile fetched once', async () => {
    expect(await downloadRegion()).toMatchObject({
        state: 'complete',
        progress: 1,
        bytes: REGION_TILE_COUNT * 1000,
    });
    expect(server.requests).toHaveLength(REGION_TILE_COUNT);
});

test('slow answers are awaited on at most two connections', async () => {
    let [openCount, maxOpenCount] = [0, 0];
    server.respond = (response) => {
        maxOpenCount = Math.max(maxOpenCount, ++openCount);
        setTimeout(() => {
            openCount--;
            sendTile(response);
        }, 40);
    };
    expect((await downloadRegion()).state).toBe('complete');
    expect(maxOpenCount).toBe(2);
});

test('overlapping regions share tiles until the last one is deleted', async () => {
    const first = await downloadRegion();
    const second = await downloadRegion({ ...REGION, maxZoom: 13 });
    expect(server.requests).toHaveLength(REGION_TILE_COUNT);
    await user.services.regions.deleteRegion(first.id);
    expect(countTileFiles()).toBe(second.tileCount);
    await user.services.regions.deleteRegion(second.id);
    expect(countTileFiles()).toBe(0);
});

test('a frame across the antimeridian has tiles on both sides', async () => {
    await downloadRegion({ ...REGION, bbox: [179.9, -16.9, 180.1, -16.8], minZoom: 8, maxZoom: 8 });
    expect([...user.installation.tileFiles.keys()].sort()).toEqual([
        'topographic/8/0/140',
        'topographic/8/255/140',
    ]);
});

test('a region of more than 100,000 tiles is refused', async () => {
    expect(
        await user.services.regions.addRegion({ ...REGION, bbox: [6, 45, 11, 48], maxZoom: 16 }),
    ).toBe('tooManyTiles');
    expect(user.services.regions.current).toEqual([]);
});

test('a region larger than the free space is refused', async () => {
    user.installation.freeBytes = 100e6;
    expect(
        await user.services.regions.addRegion({ ...REGION, bbox: [8, 46, 8.5, 46.5], maxZoom: 16 }),
    ).toBe('notEnoughSpace');
});

describe('interruptions', () => {
    test('a pause holds across a restart, and resuming fetches no tile twice', async () => {
        interruptMidway(() =>
            user.services.regions.pauseRegion(user.services.regions.current[0].id),
        );
        await downloadRegion();
        await user.restartApp();
        const paused = await waitForRegion();
        expect(paused).toMatchObject({
            state: 'paused',
            progress: countTileFiles() / REGION_TILE_COUNT,
        });
        await user.services.regions.resumeRegion(paused.id);
        expect((await waitForRegion()).state).toBe('complete');
        expect(server.requests).toHaveLength(REGION_TILE_COUNT);
    });

    test('after a kill only the tiles that were in flight are fetched again', async () => {
        await new Promise((resolve) => {
            interruptMidway(() => resolve(user.installation.killProcess()));
            user.services.regions.addRegion(REGION);
        });
        await user.openApp();
        expect((await waitForRegion()).state).toBe('complete');
        expect(server.requests.length).toBeLessThanOrEqual(REGION_TILE_COUNT + 2);
    });

    test('a lost connection queues the region until it returns', async () => {
        interruptMidway(() => {
            user.phone.updateState({ isOnline: false });
            server.respond = (response) => response.destroy();
        });
        expect((await downloadRegion()).state).toBe('queued');
        server.respond = (response) => sendTile(response);
        user.phone.updateState({ isOnline: true });
        expect((await waitForRegion()).state).toBe('complete');
    });

    test('deleting a region during its download leaves no pinned tile', async () => {
        interruptMidway(() =>
            user.services.regions.deleteRegion(user.services.regions.current[0].id),
        );
        await downloadRegion();
        expect((await user.services.tileStore.getUsage()).regionBytes).toBe(0);
        expect(server.requests.length).toBeLessThan(REGION_TILE_COUNT);
    });
});

describe('errors', () => {
    const cutConnection = (response) =>
        response
            .writeHead(200, { 'Content-Length': 5000 })
            .write('\x89PNG', 'latin1', () => response.destroy());

    test.each([
        ['status 403', 'refused', (response) => response.writeHead(403).end()],
        ['status 429', 'server', (response) => response.writeHead(429).end()],
        ['status 500', 'server', (response) => response.writeHead(500).end()],
        [
            'a 200 that is no image',
            'server',
            (response) => response.end('<html>Sign in to this network</html>'),
        ],
        [
            'a block picture',
            'refused',
            (response) => sendTile(response.setHeader('X-Blocked', 'true')),
        ],
        ['a cut connection', 'network', cutConnection],
    ])(
        '%s fails the region with the reason %s and stores nothing',
        async (_cause, failure, respond) => {
            server.respond = respond;
            expect(await downloadRegion()).toMatchObject({ state: 'failed', failure, progress: 0 });
            expect(countTileFiles()).toBe(0);
            expect(server.requests.length).toBeLessThan(REGION_TILE_COUNT);
        },
    );

    test('a server that never answers times out', async () => {
        user = await createTileUser(server, 20);
        server.respond = () => undefined;
        expect(await downloadRegion()).toMatchObject({ state: 'failed', failure: 'network' });
    });

    test('a 404 means that there is no tile and does not fail the region', async () => {
        server.respond = (response) =>
            server.requests.length === 3
                ? response.writeHead(404).end('<html/>')
                : sendTile(response);
        expect((await downloadRegion()).state).toBe('complete');
        expect(countTileFiles()).toBe(REGION_TILE_COUNT - 1);
    });

    test.each([429, 503, 502])('a single status %d is retried', async (status) => {
        server.respond = (response) =>
            server.requests.length === 3 ? response.writeHead(status).end() : sendTile(response);
        await downloadRegion();
        expect(countTileFiles()).toBe(REGION_TILE_COUNT);
    });

    test('one tile that keeps failing leaves the region incomplete with all others stored', async () => {
        server.respond = (response, { url }) =>
            url === server.requests[0].url ? response.writeHead(500).end() : sendTile(response);
        expect((await downloadRegion()).state).toBe('failed');
        expect(countTileFiles()).toBe(REGION_TILE_COUNT - 1);
    });

    test('a full disk fails the region, and Retry completes it', async () => {
        interruptMidway(() => user.phone.updateState({ isDiskFull: true }));
        const failed = await downloadRegion();
        expect(failed).toMatchObject({ state: 'failed', failure: 'storage' });
        user.phone.updateState({ isDiskFull: false });
        await user.services.regions.resumeRegion(failed.id);
        expect((await waitForRegion()).state).toBe('complete');
    });
});

test('a region without a single image fails, and Retry requests its tiles again', async () => {
    server.respond = (response) => response.writeHead(404).end();
    const { id, state } = await downloadRegion();
    expect(state).toBe('failed');
    server.respond = (response) => sendTile(response);
    await user.services.regions.resumeRegion(id);
    expect(await waitForRegion()).toMatchObject({
        state: 'complete',
        bytes: REGION_TILE_COUNT * 1000,
    });
});
