import { createStatistics, type TrackStatistics } from '../../geo/trackStatistics';
import type { JumpFilterState } from '../location/jumpFilter';
import type { RestState } from '../location/restDetector';
import type { ElevationFilterState } from './elevationFilter';

/** Time without a usable fix that the hiker has not acknowledged yet. */
interface RecordingGap {
    firstStartMs: number;
    totalS: number;
}

/** Everything that a fresh runtime needs to continue a recording. Stored as JSON. */
export interface RecordingSession {
    trackId: string;
    state: 'recording' | 'paused';
    startedAtMs: number;
    /** Start of the latest pause. */
    pausedAtMs: number | null;
    /** Start of the latest recording interval. */
    resumedAtMs: number;
    /** Sum of the completed recording intervals. */
    completedMs: number;
    lastFixAtMs: number | null;
    lastUsableFixAtMs: number | null;
    isSegmentBreakPending: boolean;
    jumpFilter: JumpFilterState | null;
    rest: RestState | null;
    elevationFilter: ElevationFilterState | null;
    statistics: TrackStatistics;
    gap: RecordingGap | null;
}

export interface RecordingStatus
    extends
        Pick<
            RecordingSession,
            | 'trackId'
            | 'state'
            | 'startedAtMs'
            | 'resumedAtMs'
            | 'completedMs'
            | 'lastFixAtMs'
            | 'gap'
        >,
        Pick<TrackStatistics, 'pointCount' | 'distanceM' | 'ascentM' | 'durationS'> {
    hasWriteFailed: boolean;
}

export function createRecordingSession(trackId: string, nowMs: number): RecordingSession {
    return {
        trackId,
        state: 'recording',
        startedAtMs: nowMs,
        pausedAtMs: null,
        resumedAtMs: nowMs,
        completedMs: 0,
        lastFixAtMs: null,
        lastUsableFixAtMs: null,
        isSegmentBreakPending: false,
        jumpFilter: null,
        rest: null,
        elevationFilter: null,
        statistics: createStatistics(),
        gap: null,
    };
}

export function toRecordingStatus(
    session: RecordingSession,
    hasWriteFailed: boolean,
): RecordingStatus {
    const { trackId, state, startedAtMs, resumedAtMs, completedMs, lastFixAtMs, gap } = session;
    const { pointCount, distanceM, ascentM, durationS } = session.statistics;
    return {
        trackId,
        state,
        startedAtMs,
        resumedAtMs,
        completedMs,
        lastFixAtMs,
        gap,
        pointCount,
        distanceM,
        ascentM,
        durationS,
        hasWriteFailed,
    };
}

/** Recording time, pauses excluded. */
export function getElapsedS(
    { state, completedMs, resumedAtMs }: RecordingStatus,
    nowMs: number,
): number {
    return (completedMs + (state === 'recording' ? Math.max(0, nowMs - resumedAtMs) : 0)) / 1000;
}
