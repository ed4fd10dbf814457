import CRC32 from 'crc-32';
import JSZip from 'jszip';
import type * as z from 'zod';
import type { TrackPoint } from '../../geo/trackStatistics';
import type { RegionDefinition } from '../../model/region';
import { BYTES_PER_MB, type Settings } from '../../model/settings';
import type { WaypointDraft } from '../../model/waypoint';
import type { InputFile } from '../../ports/files';
import {
    BACKUP_APP_NAME,
    BACKUP_VERSION,
    BackupError,
    getPointsPath,
    identitySchema,
    MANIFEST_PATH,
    manifestSchema,
    pointsSchema,
    regionsSchema,
    settingsSchema,
    tracksSchema,
    waypointsSchema,
} from './backupFormat';

declare module 'jszip' {
    // Documented, but missing from the package's type declarations.
    interface JSZipObject {
        internalStream(type: 'string'): JSZip.JSZipStreamHelper<string>;
    }
}

export const MAX_BACKUP_BYTES = 500 * BYTES_PER_MB;
const MAX_ENTRY_LENGTH = 100 * BYTES_PER_MB;
/** Real backups expand about fourfold; the allowance covers small, repetitive ones. */
const MAX_EXPANSION_RATIO = 30;
const EXPANSION_ALLOWANCE = 8 * BYTES_PER_MB;

export interface BackupArchive {
    date: string;
    tracks: z.infer<typeof tracksSchema>;
    waypoints: WaypointDraft[];
    regions: RegionDefinition[];
    settings: Settings;
    /** Points are read one track at a time, which bounds memory. Throws BackupError. */
    readPoints(trackId: string): Promise<TrackPoint[]>;
}

/** Reads and validates everything but the points. Throws BackupError. */
export async function openBackupArchive(file: InputFile): Promise<BackupArchive> {
    if ((file.sizeBytes ?? 0) > MAX_BACKUP_BYTES) throw new BackupError('tooLarge');
    const bytes = await file.readBytes();
    const zip = await JSZip.loadAsync(bytes).catch(() => {
        const hasZipSignature = bytes[0] === 0x50 && bytes[1] === 0x4b;
        throw new BackupError(hasZipSignature ? 'damaged' : 'foreign');
    });
    // An archive that was unpacked and packed again has its entries inside a directory.
    const [manifestEntry] = zip.filter((path) => path.split('/').at(-1) === MANIFEST_PATH);
    if (!manifestEntry) throw new BackupError('foreign');
    const directory = manifestEntry.name.slice(0, -MANIFEST_PATH.length);

    const maxTotalLength = bytes.length * MAX_EXPANSION_RATIO + EXPANSION_ALLOWANCE;
    let totalLength = 0;
    const readText = async (path: string) => {
        const text = await inflateEntry(
            zip.file(directory + path),
            Math.min(MAX_ENTRY_LENGTH, maxTotalLength - totalLength),
        );
        totalLength += text.length;
        return text;
    };

    const manifestText = await readText(MANIFEST_PATH);
    if (!manifestText.includes(BACKUP_APP_NAME)) throw new BackupError('foreign');
    if (parseEntry(manifestText, identitySchema).version > BACKUP_VERSION)
        throw new BackupError('newer');
    const { date, checksums } = parseEntry(manifestText, manifestSchema);

    const readEntry = async <Value>(path: string, schema: z.ZodType<Value>) => {
        const text = await readText(path);
        if (CRC32.str(text) !== checksums[path]) throw new BackupError('damaged');
        return parseEntry(text, schema);
    };
    return {
        date,
        tracks: await readEntry('tracks.json', tracksSchema),
        waypoints: await readEntry('waypoints.json', waypointsSchema),
        regions: await readEntry('regions.json', regionsSchema),
        settings: await readEntry('settings.json', settingsSchema),
        readPoints: (trackId) => readEntry(getPointsPath(trackId), pointsSchema),
    };
}

function parseEntry<Value>(text: string, schema: z.ZodType<Value>): Value {
    try {
        return schema.parse(JSON.parse(text));
    } catch {
        throw new BackupError('damaged');
    }
}

/** Stops at `maxLength` characters, whatever size the archive declares. */
function inflateEntry(entry: JSZip.JSZipObject | null, maxLength: number): Promise<string> {
    return new Promise((resolve, reject) => {
        if (!entry) throw new BackupError('damaged');
        const stream = entry.internalStream('string');
        let text = '';
        stream.on('data', (chunk) => {
            text += chunk;
            if (text.length <= maxLength) return;
            stream.pause();
            reject(new BackupError('tooLarge'));
        });
        stream.on('error', () => reject(new BackupError('damaged')));
        stream.on('end', () => resolve(text));
        stream.resume();
    });
}
