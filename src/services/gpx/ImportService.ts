import { BYTES_PER_MB } from '../../model/settings';
import type { InputFile } from '../../ports/files';
import { selectFingerprints } from '../../storage/tracks';
import type { CoreContext } from '../context';
import { CancellationError, type LongTask } from '../LongTask';
import { TrackStaging } from '../tracks/trackStaging';
import { mergeWaypoints } from '../waypoints/mergeWaypoints';
import { GpxError, type GpxFailure } from './GpxError';
import { type GpxContent, readGpx } from './readGpx';

export const MAX_GPX_BYTES = 50 * BYTES_PER_MB;

export interface ImportCounts {
    tracks: number;
    waypoints: number;
    duplicateTracks: number;
    duplicateWaypoints: number;
}

export interface ImportSummary extends ImportCounts {
    trackIds: string[];
    waypointIds: string[];
    failures: (GpxFailure & { fileName: string })[];
    wasCancelled: boolean;
}

export class ImportService {
    constructor(private readonly context: CoreContext) {}

    /** Each file is stored completely or not at all; a failure does not stop the other files. */
    async importFiles(files: InputFile[], task: LongTask): Promise<ImportSummary> {
        const results = [];
        const failures: ImportSummary['failures'] = [];
        let wasCancelled = false;
        for (const [index, file] of files.entries()) {
            const fileTask = task.createSubtask(index / files.length, (index + 1) / files.length);
            try {
                const content = await this.readFile(file, fileTask.createSubtask(0, 0.75));
                results.push(await this.storeContent(content, fileTask.createSubtask(0.75, 1)));
            } catch (error) {
                wasCancelled = error instanceof CancellationError;
                if (wasCancelled) break;
                const failure: GpxFailure =
                    error instanceof GpxError ? error.failure : { reason: 'storage' };
                failures.push({ ...failure, fileName: file.name });
            }
        }
        const trackIds = results.flatMap((result) => result.trackIds);
        const waypointIds = results.flatMap((result) => result.waypointIds);
        return {
            tracks: trackIds.length,
            waypoints: waypointIds.length,
            duplicateTracks: results.reduce((sum, result) => sum + result.duplicateTracks, 0),
            duplicateWaypoints: results.reduce((sum, result) => sum + result.duplicateWaypoints, 0),
            trackIds,
            waypointIds,
            failures,
            wasCancelled,
        };
    }

    async storeContent({ tracks, waypoints }: GpxContent, task: LongTask) {
        const { database, events } = this.context;
        const result = await TrackStaging.run(
            database,
            await selectFingerprints(database),
            async (staging) => {
                for (const [index, track] of tracks.entries()) {
                    await staging.stageTrack(
                        track,
                        task.createSubtask(index / tracks.length, (index + 1) / tracks.length),
                    );
                }
                const waypointIds = await database.runTransaction(async (sql) => {
                    await staging.publishTracks(sql);
                    return mergeWaypoints(sql, waypoints);
                });
                return {
                    trackIds: staging.trackIds,
                    waypointIds,
                    duplicateTracks: staging.duplicateCount,
                    duplicateWaypoints: waypoints.length - waypointIds.length,
                };
            },
        );
        if (result.trackIds.length > 0) events.emit('tracksChanged');
        if (result.waypointIds.length > 0) events.emit('waypointsChanged');
        return result;
    }

    private async readFile(file: InputFile, task: LongTask): Promise<GpxContent> {
        if ((file.sizeBytes ?? 0) > MAX_GPX_BYTES) throw new GpxError({ reason: 'tooLarge' });
        const bytes = await file.readBytes().catch(() => {
            throw new GpxError({ reason: 'unreadable' });
        });
        if (bytes.length > MAX_GPX_BYTES) throw new GpxError({ reason: 'tooLarge' });
        const trackName = file.name.replace(/(?!^)\.(gpx|xml)$/i, '');
        return readGpx(bytes, { trackName, createdAtMs: this.context.clock.getTimeMs() }, task);
    }
}
