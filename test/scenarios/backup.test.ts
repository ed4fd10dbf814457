import JSZip from 'jszip';
import { createInputFile } from '../../dev/node/createInputFile';
import { openBackupArchive } from '../../src/services/backup/BackupArchive';
import { createBackup } from '../../src/services/backup/createBackup';
import { LongTask } from '../../src/services/LongTask';
import { HUT_APPROACH_GPX, VALLEY_ROUTE_GPX } from '../support/gpxFiles';
import { importFiles, readLibrary } from '../support/inputFiles';
import { PATHS } from '../support/paths';
import { flushAsyncWork, ORIGIN, TestHiker } from '../support/TestHiker';
import { REGION } from '../support/tiles';

let source, target, backup;
beforeAll(async () => {
    source = await TestHiker.create({ phoneState: { isOnline: false } });
    await importFiles(source.services, {
        'hut.gpx': HUT_APPROACH_GPX,
        'valley.gpx': VALLEY_ROUTE_GPX,
    });
    await source.services.regions.addRegion(REGION);
    await source.services.settings.updateSettings({ units: 'imperial', offRouteThresholdM: 120 });
    backup = (await createBackup(source.services, LongTask.create())).content;
});

async function createTargetPhone() {
    target = await TestHiker.create();
    await target.services.waypoints.createWaypoint({ name: 'Home', ...ORIGIN });
    await target.followPath(PATHS.straight);
}
beforeEach(createTargetPhone);

async function restoreBackup(mode, bytes = backup) {
    const archive = await openBackupArchive(createInputFile(bytes, 'backup.zip'));
    return target.services.restorer.restoreArchive(archive, mode, LongTask.create());
}

async function editBackup(edit) {
    const zip = await JSZip.loadAsync(backup);
    await edit(zip);
    return zip.generateAsync({ type: 'uint8array', compression: 'DEFLATE' });
}

async function replaceInEntry(zip, pathPattern, searchText, replacement) {
    const entry = zip.file(pathPattern).at(-1);
    zip.file(entry.name, (await entry.async('string')).replace(searchText, replacement));
}

describe('Merge', () => {
    test('adds nothing the second time', async () => {
        expect(await restoreBackup('merge')).toMatchObject({
            tracks: 2,
            waypoints: 2,
            addedRegions: [{ ...REGION, state: 'paused' }],
        });
        expect(await restoreBackup('merge')).toEqual({
            tracks: 0,
            waypoints: 0,
            duplicateTracks: 2,
            duplicateWaypoints: 2,
            addedRegions: [],
        });
    });

    test('keeps the settings changed on this phone and takes the others', async () => {
        await target.services.settings.updateSettings({ offRouteThresholdM: 30 });
        await restoreBackup('merge');
        expect(target.services.settings.current).toMatchObject({
            offRouteThresholdM: 30,
            units: 'imperial',
        });
    });

    test('reads an archive that was packed again inside a directory', async () => {
        const repacked = await editBackup(async (zip) => {
            for (const entry of zip.file(/./))
                zip.file(`Tarnway/${entry.name}`, await entry.async('uint8array')).remove(
                    entry.name,
                );
        });
        expect((await restoreBackup('merge', repacked)).tracks).toBe(2);
    });
});

describe('Replace', () => {
    test('leaves exactly the records and settings of the backup', async () => {
        await target.services.settings.updateSettings({ offRouteThresholdM: 30 });
        await restoreBackup('replace');
        expect(await readLibrary(target.services)).toEqual(await readLibrary(source.services));
        expect(target.services.settings.current).toEqual(source.services.settings.current);
    });

    test('stops guidance along a track that it deletes', async () => {
        await restoreBackup('replace');
        expect(target.hike.guide.status).toBeNull();
    });

    test('is all or nothing when the process is killed at any write', async () => {
        const oldLibrary = await readLibrary(target.services);
        const newLibrary = await readLibrary(source.services);
        const trackCounts = new Set();
        for (let killedWriteIndex = 0, hasCompleted = false; !hasCompleted; killedWriteIndex++) {
            await createTargetPhone();
            const killed = target.installation.killProcessAfterWrites(killedWriteIndex);
            hasCompleted = await Promise.race([
                killed.then(() => false),
                restoreBackup('replace').then(() => true),
            ]);
            await target.restartApp();
            const library = await readLibrary(target.services);
            expect([oldLibrary, newLibrary]).toContainEqual(library);
            expect(await target.services.database.query('SELECT id FROM tracks')).toHaveLength(
                library.tracks.length,
            );
            trackCounts.add(library.tracks.length);
        }
        expect([...trackCounts]).toEqual([1, 2]);
    });
});

test.each(['merge', 'replace'])('a running recording survives %s', async (mode) => {
    await target.hike.startRecording();
    await target.walkTo([0, 100]);
    await restoreBackup(mode);
    await target.walkTo([0, 203]);
    expect((await target.saveRecording()).distanceM).toBeCloseTo(200, -1);
});

test.each([
    ['a truncated archive', 'damaged', async () => backup.slice(0, backup.length / 2)],
    [
        'a changed digit in the last track',
        'damaged',
        () => editBackup((zip) => replaceInEntry(zip, /points/, '45.4', '46.4')),
    ],
    ['a missing entry', 'damaged', () => editBackup((zip) => zip.remove('waypoints.json'))],
    ['a GPX file', 'foreign', async () => HUT_APPROACH_GPX],
    ['a ZIP without a manifest', 'foreign', () => editBackup((zip) => zip.remove('manifest.json'))],
    [
        "another app's manifest",
        'foreign',
        () => editBackup((zip) => zip.file('manifest.json', '{"version":1}')),
    ],
    [
        'a later format',
        'newer',
        () => editBackup((zip) => replaceInEntry(zip, /manifest/, '"version":1', '"version":2')),
    ],
    [
        'a compression bomb',
        'tooLarge',
        () => editBackup((zip) => zip.file('waypoints.json', Buffer.alloc(12e6, ' '))),
    ],
])('%s is refused as %s and changes nothing', async (_description, reason, createBytes) => {
    const libraryBefore = await readLibrary(target.services);
    await expect(restoreBackup('replace', await createBytes())).rejects.toMatchObject({ reason });
    await flushAsyncWork();
    expect(await readLibrary(target.services)).toEqual(libraryBefore);
    expect(await target.services.database.query('SELECT id FROM tracks')).toHaveLength(1);
});
