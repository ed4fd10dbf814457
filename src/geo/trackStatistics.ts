import { getDistanceM, type LatLon } from './sphere';

export interface TrackPoint extends LatLon {
    segment: number;
    eleM: number | null;
    timeMs: number | null;
}

/** A JSON-serializable accumulator shared by live, saved, imported and planned tracks. */
export interface TrackStatistics {
    pointCount: number;
    distanceM: number;
    ascentM: number;
    descentM: number;
    durationS: number;
    movingS: number;
    maxEleM: number | null;
    lastPoint: TrackPoint | null;
    anchorEleM: number | null;
    lastTimeMs: number | null;
}

const CLIMB_THRESHOLD_M = 3;
const MIN_MOVING_SPEED_MPS = 0.15;
const MAX_TIME_STEP_S = 7 * 86_400;

export function createStatistics(): TrackStatistics {
    return {
        pointCount: 0,
        distanceM: 0,
        ascentM: 0,
        descentM: 0,
        durationS: 0,
        movingS: 0,
        maxEleM: null,
        lastPoint: null,
        anchorEleM: null,
        lastTimeMs: null,
    };
}

/** Adds `point` to `statistics` in place. Nothing is summed across a segment boundary. */
export function accumulatePoint(statistics: TrackStatistics, point: TrackPoint): void {
    let stepM = 0;
    if (statistics.lastPoint?.segment === point.segment) {
        stepM = getDistanceM(statistics.lastPoint, point);
    } else {
        statistics.anchorEleM = null;
        statistics.lastTimeMs = null;
    }
    statistics.pointCount++;
    statistics.distanceM += stepM;
    statistics.lastPoint = point;
    if (point.eleM !== null) accumulateElevation(statistics, point.eleM);
    if (point.timeMs !== null) accumulateTime(statistics, point.timeMs, stepM);
}

function accumulateElevation(statistics: TrackStatistics, eleM: number): void {
    if (statistics.maxEleM === null || eleM > statistics.maxEleM) statistics.maxEleM = eleM;
    statistics.anchorEleM ??= eleM;
    const changeM = eleM - statistics.anchorEleM;
    if (Math.abs(changeM) <= CLIMB_THRESHOLD_M) return;
    if (changeM > 0) statistics.ascentM += changeM;
    else statistics.descentM -= changeM;
    statistics.anchorEleM = eleM;
}

function accumulateTime(statistics: TrackStatistics, timeMs: number, stepM: number): void {
    const elapsedS = (timeMs - (statistics.lastTimeMs ?? timeMs)) / 1000;
    // Imported files contain placeholder dates, such as 1970, and times that run backwards.
    const isDateJump = Math.abs(elapsedS) > MAX_TIME_STEP_S;
    if (isDateJump) statistics.lastTimeMs = timeMs;
    if (isDateJump || elapsedS < 0) return;
    statistics.lastTimeMs = timeMs;
    statistics.durationS += elapsedS;
    if (stepM >= MIN_MOVING_SPEED_MPS * elapsedS) statistics.movingS += elapsedS;
}
