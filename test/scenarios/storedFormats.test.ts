import { cpSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { NodeInstallation, toInputFile } from '../../dev/node/NodeInstallation';
import { openBackupArchive } from '../../src/services/backup/BackupArchive';
import { LongTask } from '../../src/services/LongTask';
import { readLibrary } from '../support/inputFiles';
import { TestHiker } from '../support/TestHiker';

// Released fixtures are never regenerated. A later format holds only the files that it changed.
const FIXTURE_DIRECTORY = 'test/fixtures/format-1';
const EXPECTED = JSON.parse(readFileSync(`${FIXTURE_DIRECTORY}/expected.json`, 'utf8'));

test('a backup of format 1 restores completely', async () => {
    const { services } = await TestHiker.create();
    const archive = await openBackupArchive(await toInputFile(`${FIXTURE_DIRECTORY}/backup.zip`));
    await services.restorer.restoreArchive(archive, 'replace', LongTask.create());
    expect(await readLibrary(services)).toMatchObject(EXPECTED.library);
    expect(services.settings.current).toMatchObject(EXPECTED.settings);
    expect(services.regions.current).toMatchObject([EXPECTED.region]);
});

describe.each([1, 2])('databases of format %i', (format) => {
    let dataDirectory, hiker;
    beforeEach(async () => {
        dataDirectory = mkdtempSync(join(tmpdir(), 'tarnway-format-'));
        cpSync(FIXTURE_DIRECTORY, dataDirectory, { recursive: true });
        cpSync(`test/fixtures/format-${format}`, dataDirectory, { recursive: true });
        hiker = await TestHiker.create({ dataDirectory, phoneState: { timeMs: EXPECTED.timeMs } });
    });
    afterEach(() => rmSync(dataDirectory, { recursive: true }));

    test('open with their records, settings and pinned tiles', async () => {
        const { settings, regions, tileStore } = hiker.services;
        expect(await readLibrary(hiker.services)).toMatchObject(EXPECTED.library);
        expect(settings.current).toMatchObject(EXPECTED.settings);
        expect(regions.current).toMatchObject([{ ...EXPECTED.region, state: 'complete' }]);
        expect((await tileStore.getUsage()).regionBytes).toBe(EXPECTED.regionBytes);
    });

    test('continue the recording and the guidance that were running', async () => {
        hiker.jumpTo([0, 100]);
        await hiker.walkTo([0, 203]);
        expect(hiker.hike.guide.status.remainingM).toBeCloseTo(800, -1);
        expect((await hiker.saveRecording()).distanceM).toBeCloseTo(200, -1);
    });
});

test('a database of a later version is refused untouched', async () => {
    const installation = new NodeInstallation();
    const database = installation.getDatabase('tarnway.db');
    database.pragma('user_version = 99');
    await expect(installation.getCoreServices()).rejects.toThrow('Schema version 99');
    expect(database.pragma('user_version', { simple: true })).toBe(99);
});
