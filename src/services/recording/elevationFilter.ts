import { clamp, smoothValue } from '../../geo/numbers';

export interface ElevationFilterState {
    timeMs: number;
    /** Free of per-fix jitter, but it still follows the receiver's slow drift. */
    fastM: number;
    smoothedM: number;
}

const FAST_TIME_CONSTANT_S = 5;
const SLOW_TIME_CONSTANT_S = 120;
/** Bounds the lag on a climb, and with it the height that smoothing takes off a summit. */
const MAX_LAG_M = 3.5;

export function filterElevation(
    state: ElevationFilterState | null,
    eleM: number,
    timeMs: number,
): ElevationFilterState {
    if (!state) return { timeMs, fastM: eleM, smoothedM: eleM };
    const elapsedS = (timeMs - state.timeMs) / 1000;
    const fastM = smoothValue(state.fastM, eleM, elapsedS, FAST_TIME_CONSTANT_S);
    const slowM = smoothValue(state.smoothedM, fastM, elapsedS, SLOW_TIME_CONSTANT_S);
    return { timeMs, fastM, smoothedM: clamp(slowM, fastM - MAX_LAG_M, fastM + MAX_LAG_M) };
}
