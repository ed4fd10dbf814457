import { v4 as createUuid } from 'uuid';
import type { ElevationProfile } from '../../geo/elevationProfile';
import type { TrackPoint } from '../../geo/trackStatistics';
import { DEFAULT_TRACK_COLOURS } from '../../model/track';
import type { Fix } from '../../ports/location';
import type { SqlExecutor } from '../../ports/sqlite';
import { deleteSession, selectSession, upsertSession } from '../../storage/sessions';
import { insertTrackPoints, selectTrackPoints } from '../../storage/trackPoints';
import { insertTrack, updateTrack, updateTrackStatus } from '../../storage/tracks';
import type { CoreContext } from '../context';
import { getSeaLevelElevationM } from '../location/seaLevel';
import { LongTask } from '../LongTask';
import { analyzeTrack, storeTrackAnalysis } from '../tracks/analyzeTrack';
import { adaptToEarlierClock, applyFix, recordGap } from './applyFix';
import {
    createRecordingSession,
    type RecordingSession,
    type RecordingStatus,
    toRecordingStatus,
} from './recordingSession';

/** Keeps the recording in SQLite. HikeService serializes all calls that change it. */
export class Recorder {
    private session: RecordingSession | null = null;
    /** Accepted points whose transaction failed; the next write includes them. */
    private unsavedPoints: TrackPoint[] = [];
    private hasWriteFailed = false;

    constructor(private readonly context: CoreContext) {}

    get status(): RecordingStatus | null {
        return this.session && toRecordingStatus(this.session, this.hasWriteFailed);
    }

    async loadSession(): Promise<void> {
        this.session = await selectSession(this.context.database, 'recording');
    }

    async startRecording(): Promise<void> {
        if (this.session) return;
        const session = createRecordingSession(createUuid(), this.context.clock.getTimeMs());
        await this.context.database.runTransaction(async (sql) => {
            await insertTrack(sql, session.trackId, 'recording', {
                name: '',
                kind: 'recorded',
                createdAt: new Date(session.startedAtMs).toISOString(),
                colour: DEFAULT_TRACK_COLOURS.recorded,
                visible: true,
                isSample: false,
            });
            await upsertSession(sql, 'recording', session);
        });
        this.session = session;
        this.publishStatus();
    }

    async setPaused(isPaused: boolean): Promise<void> {
        const { session } = this;
        if (!session || isPaused === (session.state === 'paused')) return;
        const nowMs = this.context.clock.getTimeMs();
        if (isPaused) {
            session.completedMs += Math.max(0, nowMs - session.resumedAtMs);
            session.pausedAtMs = nowMs;
            recordGap(session, nowMs);
        } else {
            session.resumedAtMs = nowMs;
        }
        session.state = isPaused ? 'paused' : 'recording';
        await this.flushSession();
    }

    async acknowledgeGap(): Promise<void> {
        if (this.session) this.session.gap = null;
        await this.flushSession();
    }

    /** `fixes` must be ordered by time. */
    async addFixes(fixes: Fix[]): Promise<void> {
        const { session } = this;
        if (!session) return;
        adaptToEarlierClock(session, this.context.clock.getTimeMs());
        const previousFixAtMs = session.lastFixAtMs;
        const firstSeq = session.statistics.pointCount;
        const elevationsM = await Promise.all(fixes.map(getSeaLevelElevationM));
        const points = fixes.flatMap(
            (fix, index) => applyFix(session, fix, elevationsM[index]) ?? [],
        );
        if (session.lastFixAtMs === previousFixAtMs) return;
        this.unsavedPoints = this.unsavedPoints.concat(points);
        await this.flushSession();
        if (points.length > 0) this.context.events.emit('pointsRecorded', { firstSeq, points });
    }

    /** Commits points and session together. A failure is reported in `status`, not thrown. */
    async flushSession(): Promise<void> {
        const { session } = this;
        if (!session) return;
        try {
            await this.context.database.runTransaction(async (sql) => {
                await this.insertUnsavedPoints(sql, session);
                await upsertSession(sql, 'recording', session);
            });
            this.unsavedPoints = [];
            this.hasWriteFailed = false;
        } catch {
            this.hasWriteFailed = true;
        }
        this.publishStatus();
    }

    async getPoints(): Promise<TrackPoint[]> {
        const { session, unsavedPoints } = this;
        if (!session) return [];
        const savedCount = session.statistics.pointCount - unsavedPoints.length;
        const savedPoints = await selectTrackPoints(this.context.database, session.trackId);
        // A flush during the read can add rows beyond `savedCount`.
        return savedPoints.slice(0, savedCount).concat(unsavedPoints);
    }

    /** The recording must have at least one point. */
    async getProfile(): Promise<ElevationProfile> {
        return (await analyzeTrack(await this.getPoints(), LongTask.create())).profile;
    }

    /** Returns the id of the saved track, or null if the recording has no point to save. */
    async saveRecording(name: string): Promise<string | null> {
        const { session } = this;
        if (!session?.statistics.pointCount) return null;
        const { database, deviceState, localizer, events } = this.context;
        const { trackId, startedAtMs } = session;
        const analysis = await analyzeTrack(await this.getPoints(), LongTask.create());
        await deviceState.updateState({ lastRecordedTrackId: trackId });
        await database.runTransaction(async (sql) => {
            await this.insertUnsavedPoints(sql, session);
            await storeTrackAnalysis(sql, trackId, analysis);
            await updateTrack(sql, trackId, {
                name: name.trim() || localizer.formatter.formatDate(startedAtMs, 'long'),
            });
            await updateTrackStatus(sql, [trackId], 'saved');
            await deleteSession(sql, 'recording');
        });
        this.clearSession();
        events.emit('tracksChanged');
        return trackId;
    }

    async discardRecording(): Promise<void> {
        const { session } = this;
        if (!session) return;
        await this.context.database.runTransaction(async (sql) => {
            await updateTrackStatus(sql, [session.trackId], 'deleted');
            await deleteSession(sql, 'recording');
        });
        this.clearSession();
    }

    private async insertUnsavedPoints(sql: SqlExecutor, session: RecordingSession): Promise<void> {
        if (this.unsavedPoints.length === 0) return;
        const firstSeq = session.statistics.pointCount - this.unsavedPoints.length;
        await insertTrackPoints(sql, session.trackId, firstSeq, this.unsavedPoints);
    }

    private clearSession(): void {
        this.session = null;
        this.unsavedPoints = [];
        this.hasWriteFailed = false;
        this.publishStatus();
    }

    private publishStatus(): void {
        this.context.events.emit('recordingChanged', this.status);
    }
}
