import type { Track } from '../../model/track';
import type { Waypoint } from '../../model/waypoint';
import type { OutputFile } from '../../ports/files';
import { selectTrackPoints } from '../../storage/trackPoints';
import type { CoreContext } from '../context';
import type { LongTask } from '../LongTask';
import type { GpxContent } from './readGpx';
import { writeGpx } from './writeGpx';

/** At up to four bytes per character this stays below the 255-byte limit of a file name. */
const MAX_FILE_NAME_LENGTH = 60;

export function toFileName(title: string, extension: string): string {
    const safeTitle = title.replace(/[\s/\\:*?"<>|%#[\]^`{}]+/g, ' ').replace(/^[. ]+/, '');
    const baseName = [...safeTitle]
        .slice(0, MAX_FILE_NAME_LENGTH)
        .join('')
        .replace(/[. ]+$/, '');
    return `${baseName || 'Tarnway'}.${extension}`;
}

export class ExportService {
    constructor(private readonly context: CoreContext) {}

    async exportTrack(track: Track, task: LongTask): Promise<OutputFile> {
        const points = await selectTrackPoints(this.context.database, track.id);
        return createGpxFile(track.name, { tracks: [{ ...track, points }], waypoints: [] }, task);
    }

    exportWaypoints(waypoints: Waypoint[], task: LongTask): Promise<OutputFile> {
        const title =
            waypoints.length === 1
                ? waypoints[0].name
                : this.context.localizer.t('waypoints.title');
        return createGpxFile(title, { tracks: [], waypoints }, task);
    }
}

async function createGpxFile(
    title: string,
    content: GpxContent,
    task: LongTask,
): Promise<OutputFile> {
    return { name: toFileName(title, 'gpx'), type: 'gpx', content: await writeGpx(content, task) };
}
