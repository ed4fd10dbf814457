import type { OfflineRegion } from '../../model/region';
import { deleteAllSettings, upsertSettings } from '../../storage/settings';
import { selectFingerprints, selectTrackIds, updateTrackStatus } from '../../storage/tracks';
import { deleteAllWaypoints } from '../../storage/waypoints';
import type { CoreContext } from '../context';
import { runIsolated } from '../events';
import type { ImportCounts } from '../gpx/ImportService';
import type { HikeService } from '../hike/HikeService';
import type { LongTask } from '../LongTask';
import { restoreRegions } from '../regions/regionDefinitions';
import type { RegionService } from '../regions/RegionService';
import { purgeDeletedTracks, TrackStaging } from '../tracks/trackStaging';
import { addWaypoints, mergeWaypoints } from '../waypoints/mergeWaypoints';
import type { BackupArchive } from './BackupArchive';

export type RestoreMode = 'merge' | 'replace';

export interface RestoreSummary extends ImportCounts {
    /** Paused until the user confirms their download. */
    addedRegions: OfflineRegion[];
}

export class RestoreService {
    constructor(
        private readonly context: CoreContext,
        private readonly hike: HikeService,
        private readonly regions: RegionService,
    ) {}

    /** All or nothing: tracks are validated and staged first, then one transaction applies all. */
    async restoreArchive(
        archive: BackupArchive,
        mode: RestoreMode,
        task: LongTask,
    ): Promise<RestoreSummary> {
        const { database } = this.context;
        const knownFingerprints = mode === 'merge' ? await selectFingerprints(database) : null;
        const summary = await TrackStaging.run(database, knownFingerprints, async (staging) => {
            const trackCount = archive.tracks.length;
            for (const [index, { id, ...attributes }] of archive.tracks.entries()) {
                await task.reportProgress(index / trackCount);
                const draft = { ...attributes, points: await archive.readPoints(id) };
                await staging.stageTrack(
                    draft,
                    task.createSubtask(index / trackCount, (index + 1) / trackCount),
                );
            }
            return this.commitArchive(archive, mode, staging);
        });
        await this.publishRestoredData(mode);
        return summary;
    }

    private commitArchive(
        archive: BackupArchive,
        mode: RestoreMode,
        staging: TrackStaging,
    ): Promise<RestoreSummary> {
        return this.context.database.runTransaction(async (sql) => {
            if (mode === 'replace') {
                await updateTrackStatus(sql, await selectTrackIds(sql, 'saved'), 'deleted');
                await deleteAllWaypoints(sql);
                await deleteAllSettings(sql);
            }
            await staging.publishTracks(sql);
            await upsertSettings(sql, archive.settings, 'backup');
            const waypointIds = await (mode === 'merge' ? mergeWaypoints : addWaypoints)(
                sql,
                archive.waypoints,
            );
            return {
                tracks: staging.trackIds.length,
                duplicateTracks: staging.duplicateCount,
                waypoints: waypointIds.length,
                duplicateWaypoints: archive.waypoints.length - waypointIds.length,
                addedRegions: await restoreRegions(sql, archive.regions, mode),
            };
        });
    }

    private async publishRestoredData(mode: RestoreMode): Promise<void> {
        const { database, events, settings } = this.context;
        if (mode === 'replace') {
            await this.hike.dropGuidance(
                (subjectId) => subjectId !== this.hike.recorder.status?.trackId,
            );
        }
        await settings.loadSettings();
        events.emit('tracksChanged');
        events.emit('waypointsChanged');
        await this.regions.loadRegions();
        await runIsolated(events, () => purgeDeletedTracks(database));
    }
}
