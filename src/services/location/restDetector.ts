import { clamp, smoothValue } from '../../geo/numbers';
import { getDistanceM, type LatLon } from '../../geo/sphere';
import type { Fix } from '../../ports/location';

export interface RestState {
    timeMs: number;
    smoothedSpeedMps: number;
    /** The point from which displacement is measured. */
    anchor: LatLon & { timeMs: number };
    /** Where the hiker stands still; null while moving. */
    restPosition: LatLon | null;
}

const MIN_MOVING_SPEED_MPS = 0.2;
const SPEED_TIME_CONSTANT_S = 3;
const MIN_DISPLACEMENT_M = 6;
const DISPLACEMENT_TIMEOUT_MS = 25_000;
const DRIFT_RADIUS_M = { min: 16, max: 30 };

/**
 * Tells standing still from walking. Doppler speed decides quickly where the receiver reports it;
 * displacement decides where it does not, and overrules a speed that is wrong.
 */
export function detectRest(state: RestState | null, fix: Fix): RestState {
    const { lat, lon, timeMs } = fix;
    const current = { lat, lon, timeMs };
    if (!state) {
        return { timeMs, smoothedSpeedMps: fix.speedMps ?? 0, anchor: current, restPosition: null };
    }

    const elapsedS = (timeMs - state.timeMs) / 1000;
    const smoothedSpeedMps = smoothValue(
        state.smoothedSpeedMps,
        fix.speedMps ?? 0,
        elapsedS,
        SPEED_TIME_CONSTANT_S,
    );
    const reportsMotion = smoothedSpeedMps >= MIN_MOVING_SPEED_MPS;
    const reportsRest = fix.speedMps !== null && !reportsMotion;
    const isDisplaced = getDistanceM(state.anchor, fix) >= MIN_DISPLACEMENT_M;
    const next = { ...state, timeMs, smoothedSpeedMps };

    if (!state.restPosition) {
        if (isDisplaced) return { ...next, anchor: current };
        const isStalled = timeMs - state.anchor.timeMs >= DISPLACEMENT_TIMEOUT_MS;
        return reportsRest || isStalled
            ? { ...next, anchor: current, restPosition: { lat, lon } }
            : next;
    }

    const driftRadiusM =
        clamp(2 * fix.accuracyM, DRIFT_RADIUS_M.min, DRIFT_RADIUS_M.max) * (reportsRest ? 2 : 1);
    if ((reportsMotion && isDisplaced) || getDistanceM(state.restPosition, fix) > driftRadiusM) {
        return { ...next, anchor: current, restPosition: null };
    }
    return reportsMotion ? next : { ...next, anchor: current };
}
