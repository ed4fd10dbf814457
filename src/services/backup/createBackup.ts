import CRC32 from 'crc-32';
import JSZip from 'jszip';
import type { OutputFile } from '../../ports/files';
import { selectRegions } from '../../storage/regions';
import { selectTrackPoints, serializePoints } from '../../storage/trackPoints';
import { selectTracks } from '../../storage/tracks';
import { selectWaypoints } from '../../storage/waypoints';
import type { CoreContext } from '../context';
import type { LongTask } from '../LongTask';
import {
    BACKUP_APP_NAME,
    BACKUP_VERSION,
    getPointsPath,
    MANIFEST_PATH,
    regionsSchema,
    tracksSchema,
} from './backupFormat';

export async function createBackup(
    { database, settings, clock }: CoreContext,
    task: LongTask,
): Promise<OutputFile> {
    const zip = new JSZip();
    const checksums: Record<string, number> = {};
    const addEntry = (path: string, json: string) => {
        const bytes = new TextEncoder().encode(json);
        checksums[path] = CRC32.buf(bytes);
        zip.file(path, bytes);
    };

    const tracks = await selectTracks(database);
    for (const [index, track] of tracks.entries()) {
        await task.reportProgress((0.4 * index) / tracks.length);
        addEntry(
            getPointsPath(track.id),
            serializePoints(await selectTrackPoints(database, track.id)),
        );
    }
    // Parsing with the schemas drops the fields that a restore derives again.
    addEntry('tracks.json', JSON.stringify(tracksSchema.parse(tracks)));
    addEntry('regions.json', JSON.stringify(regionsSchema.parse(await selectRegions(database))));
    addEntry('waypoints.json', JSON.stringify(await selectWaypoints(database)));
    addEntry('settings.json', JSON.stringify(settings.current));

    const date = new Date(clock.getTimeMs()).toISOString();
    zip.file(
        MANIFEST_PATH,
        JSON.stringify({ app: BACKUP_APP_NAME, version: BACKUP_VERSION, date, checksums }),
    );
    const content = await compressArchive(zip, task.createSubtask(0.4, 1));
    return { name: `Tarnway-${date.slice(0, 10)}.zip`, type: 'zip', content };
}

function compressArchive(zip: JSZip, task: LongTask): Promise<Uint8Array> {
    const stream = zip.generateInternalStream({
        type: 'uint8array',
        compression: 'DEFLATE',
        compressionOptions: { level: 1 },
        // Emits data while an entry is being compressed, so a long track cannot block the thread.
        streamFiles: true,
    });
    return new Promise((resolve, reject) => {
        stream.on('data', (_chunk, { percent }) => {
            stream.pause();
            task.reportProgress(percent / 100).then(() => stream.resume(), reject);
        });
        stream.accumulate().then(resolve, reject);
    });
}
