import { v4 as createUuid } from 'uuid';
import type { TrackDraft } from '../../model/track';
import type { SqlExecutor } from '../../ports/sqlite';
import type { Database } from '../../storage/Database';
import { deleteTrackPoints, insertTrackPoints, POINT_BATCH_SIZE } from '../../storage/trackPoints';
import { deleteTrack, insertTrack, selectTrackIds, updateTrackStatus } from '../../storage/tracks';
import type { LongTask } from '../LongTask';
import { analyzeTrack, getFingerprint, storeTrackAnalysis } from './analyzeTrack';

/**
 * Writes tracks in short transactions, so that fixes are stored in between, and still publishes
 * them all or not at all.
 */
export class TrackStaging {
    readonly trackIds: string[] = [];
    duplicateCount = 0;

    private constructor(
        private readonly database: Database,
        private readonly knownFingerprints: Set<string> | null,
    ) {}

    /**
     * Runs `work` and removes its staged tracks if it throws. With `knownFingerprints`, duplicates
     * of those and of each other are skipped.
     */
    static async run<Result>(
        database: Database,
        knownFingerprints: Set<string> | null,
        work: (staging: TrackStaging) => Promise<Result>,
    ): Promise<Result> {
        const staging = new TrackStaging(database, knownFingerprints);
        try {
            return await work(staging);
        } catch (error) {
            await purgeTracks(database, staging.trackIds);
            throw error;
        }
    }

    async stageTrack({ points, ...attributes }: TrackDraft, task: LongTask): Promise<void> {
        const fingerprint = getFingerprint(points);
        if (this.knownFingerprints?.has(fingerprint)) {
            this.duplicateCount++;
            return;
        }
        this.knownFingerprints?.add(fingerprint);

        const trackId = createUuid();
        const analysis = await analyzeTrack(points, task.createSubtask(0, 0.5));
        this.trackIds.push(trackId);
        await this.database.runTransaction(async (sql) => {
            await insertTrack(sql, trackId, 'staged', attributes);
            await storeTrackAnalysis(sql, trackId, analysis);
        });
        for (let start = 0; start < points.length; start += POINT_BATCH_SIZE) {
            await insertTrackPoints(
                this.database,
                trackId,
                start,
                points.slice(start, start + POINT_BATCH_SIZE),
            );
            await task.reportProgress(0.5 + start / points.length / 2);
        }
    }

    /** Call inside the transaction that commits the rest of the change. */
    publishTracks(sql: SqlExecutor): Promise<void> {
        return updateTrackStatus(sql, this.trackIds, 'saved');
    }
}

export async function purgeTracks(database: Database, trackIds: string[]): Promise<void> {
    for (const trackId of trackIds) {
        await deleteTrackPoints(database, trackId);
        await deleteTrack(database, trackId);
    }
}

export async function purgeDeletedTracks(database: Database): Promise<void> {
    await purgeTracks(database, await selectTrackIds(database, 'deleted'));
}
