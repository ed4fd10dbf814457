import { getDistanceM } from '../../geo/sphere';
import { accumulatePoint, type TrackPoint } from '../../geo/trackStatistics';
import type { Fix } from '../../ports/location';
import { isUsableFix } from '../location/fixQuality';
import { isInFuture } from '../location/FixTimeline';
import { filterJump } from '../location/jumpFilter';
import { detectRest } from '../location/restDetector';
import { filterElevation } from './elevationFilter';
import type { RecordingSession } from './recordingSession';

const MIN_POINT_DISTANCE_M = 5;
const MIN_POINT_INTERVAL_MS = 10_000;
const SEGMENT_TIMEOUT_MS = 30 * 60_000;
const MIN_REPORTED_GAP_MS = 60_000;

/** Advances `session` in place by one fix and returns the point to store, if there is one. */
export function applyFix(
    session: RecordingSession,
    fix: Fix,
    eleM: number | null,
): TrackPoint | null {
    if (!isInRecordingInterval(session, fix.timeMs)) return null;
    if (session.lastFixAtMs !== null && fix.timeMs <= session.lastFixAtMs) return null;
    if (startsNewSegment(session, fix.timeMs)) breakSegment(session);
    // The first fix after a silence names the gap even if it is too inaccurate to store.
    if (fix.timeMs - (session.lastFixAtMs ?? session.resumedAtMs) >= MIN_REPORTED_GAP_MS)
        recordGap(session, fix.timeMs);
    session.lastFixAtMs = fix.timeMs;
    if (!isUsableFix(fix)) return null;

    const jumpFilter = filterJump(session.jumpFilter, fix);
    if (jumpFilter.verdict === 'relocated') breakSegment(session);
    session.jumpFilter = jumpFilter;
    if (jumpFilter.verdict === 'rejected') return null;
    recordGap(session, fix.timeMs);

    const point = createCleanPoint(session, fix, eleM);
    if (!isPointDue(session.statistics.lastPoint, point)) return null;
    session.isSegmentBreakPending = false;
    accumulatePoint(session.statistics, point);
    return point;
}

/** After the clock was set back, every new fix would otherwise look older than the last one. */
export function adaptToEarlierClock(session: RecordingSession, nowMs: number): void {
    const latestMs = Math.max(
        session.lastFixAtMs ?? 0,
        session.pausedAtMs ?? 0,
        session.resumedAtMs,
    );
    if (session.state !== 'recording' || !isInFuture(latestMs, nowMs)) return;
    const wasResumedAfterChange = session.resumedAtMs < (session.pausedAtMs ?? 0);
    if (!wasResumedAfterChange) session.completedMs += latestMs - session.resumedAtMs;
    session.startedAtMs = Math.min(session.startedAtMs, nowMs);
    session.resumedAtMs = nowMs;
    session.pausedAtMs = null;
    session.lastFixAtMs = null;
    session.lastUsableFixAtMs = null;
    breakSegment(session);
}

/** Judged by timestamp, so a fix taken before a pause still counts when it is delivered late. */
function isInRecordingInterval(session: RecordingSession, timeMs: number): boolean {
    if (timeMs < session.startedAtMs) return false;
    if (session.pausedAtMs === null || timeMs <= session.pausedAtMs) return true;
    return session.state === 'recording' && timeMs >= session.resumedAtMs;
}

function startsNewSegment({ lastFixAtMs, pausedAtMs }: RecordingSession, timeMs: number): boolean {
    if (lastFixAtMs === null) return false;
    const followsPause = pausedAtMs !== null && lastFixAtMs <= pausedAtMs && timeMs > pausedAtMs;
    return followsPause || timeMs - lastFixAtMs >= SEGMENT_TIMEOUT_MS;
}

function breakSegment(session: RecordingSession): void {
    session.isSegmentBreakPending = true;
    session.jumpFilter = null;
    session.rest = null;
    session.elevationFilter = null;
}

/** Adds the time without a usable fix that ends at `timeMs`, if it is long enough to report. */
export function recordGap(session: RecordingSession, timeMs: number): void {
    const gapStartMs = Math.max(session.lastUsableFixAtMs ?? 0, session.resumedAtMs);
    session.lastUsableFixAtMs = timeMs;
    if (timeMs - gapStartMs < MIN_REPORTED_GAP_MS) return;
    session.gap = {
        firstStartMs: session.gap?.firstStartMs ?? gapStartMs,
        totalS: (session.gap?.totalS ?? 0) + (timeMs - gapStartMs) / 1000,
    };
}

/** At rest, position and height are held, so that receiver drift adds no distance or climb. */
function createCleanPoint(session: RecordingSession, fix: Fix, eleM: number | null): TrackPoint {
    session.rest = detectRest(session.rest, fix);
    const { restPosition } = session.rest;
    if (eleM !== null && !(restPosition && session.elevationFilter)) {
        session.elevationFilter = filterElevation(session.elevationFilter, eleM, fix.timeMs);
    }
    const { lastPoint } = session.statistics;
    const { lat, lon } = restPosition ?? fix;
    const smoothedM = eleM === null ? undefined : session.elevationFilter?.smoothedM;
    return {
        segment: lastPoint ? lastPoint.segment + Number(session.isSegmentBreakPending) : 0,
        lat: Math.round(lat * 1e7) / 1e7,
        lon: Math.round(lon * 1e7) / 1e7,
        eleM: smoothedM === undefined ? null : Math.round(smoothedM * 100) / 100,
        timeMs: fix.timeMs,
    };
}

function isPointDue(lastPoint: TrackPoint | null, point: TrackPoint): boolean {
    if (lastPoint?.segment !== point.segment) return true;
    return (
        Number(point.timeMs) - Number(lastPoint.timeMs) >= MIN_POINT_INTERVAL_MS ||
        getDistanceM(lastPoint, point) >= MIN_POINT_DISTANCE_M
    );
}
