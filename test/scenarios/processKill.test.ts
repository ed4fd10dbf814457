import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import BetterSqlite from 'better-sqlite3';
import { randomLcg } from 'd3-random';
import { buildSync } from 'esbuild';

const KILL_COUNT = 50;
const MAX_KILL_DELAY_MS = 60;
const CHILD_BUNDLE = 'build/recordUntilKilled.cjs';

let dataDirectory;
beforeAll(() => {
    dataDirectory = mkdtempSync(join(tmpdir(), 'tarnway-kill-'));
    buildSync({
        entryPoints: ['test/support/recordUntilKilled.ts'],
        outfile: CHILD_BUNDLE,
        bundle: true,
        platform: 'node',
        external: ['better-sqlite3'],
    });
});
afterAll(() => rmSync(dataDirectory, { recursive: true }));

/** Returns the timestamps of the fixes whose task call had returned. */
async function recordAndKill(delayMs) {
    const child = spawn(process.execPath, [CHILD_BUNDLE, dataDirectory], {
        stdio: ['ignore', 'pipe', 'inherit'],
    });
    const closed = once(child, 'close');
    let output = '';
    child.stdout.on('data', (chunk) => (output += chunk));
    await Promise.race([once(child.stdout, 'data'), closed]);
    await sleep(delayMs);
    child.kill('SIGKILL');
    expect(await closed).toEqual([null, 'SIGKILL']);
    return output.trim().split('\n').map(Number);
}

test(`no acknowledged point is lost or doubled by ${KILL_COUNT} SIGKILLs`, async () => {
    const getRandom = randomLcg(0.7);
    const acknowledgedTimesMs = [];
    for (let killIndex = 0; killIndex < KILL_COUNT; killIndex++) {
        acknowledgedTimesMs.push(...(await recordAndKill(getRandom() * MAX_KILL_DELAY_MS)));

        // Read-only, so that the next process still has to recover the write-ahead log.
        const database = new BetterSqlite(join(dataDirectory, 'tarnway.db'), { readonly: true });
        const storedTimesMs = database.prepare('SELECT timeMs FROM trackPoints').pluck().all();
        const session = JSON.parse(database.prepare('SELECT session FROM recording').pluck().get());
        expect(database.pragma('integrity_check', { simple: true })).toBe('ok');
        database.close();

        const uniqueTimesMs = new Set(storedTimesMs);
        expect(acknowledgedTimesMs.filter((timeMs) => !uniqueTimesMs.has(timeMs))).toEqual([]);
        expect(uniqueTimesMs.size).toBe(storedTimesMs.length);
        expect(session.statistics.pointCount).toBe(storedTimesMs.length);
    }
}, 300_000);
