import { isUsableFix } from '../location/fixQuality';

export interface OffRouteState {
    /** False until the hiker has first come near the route; nothing sounds before that. */
    hasApproached: boolean;
    consecutiveOffCount: number;
    lastAlertAtMs: number | null;
    /** True from an alert until the signal that the trail has been regained. */
    isRecoveryPending: boolean;
    isMuted: boolean;
}

export const INITIAL_OFF_ROUTE_STATE: OffRouteState = {
    hasApproached: false,
    consecutiveOffCount: 0,
    lastAlertAtMs: null,
    isRecoveryPending: false,
    isMuted: false,
};

export const APPROACH_DISTANCE_M = 1000;
const OFF_FIX_COUNT = 3;
const ALERT_INTERVAL_MS = 60_000;

interface Measurement {
    distanceM: number;
    accuracyM: number;
}

export function isOffRoute(state: OffRouteState): boolean {
    return state.consecutiveOffCount >= OFF_FIX_COUNT;
}

export function applyMeasurement(
    state: OffRouteState,
    measurement: Measurement,
    thresholdM: number,
): OffRouteState {
    const { distanceM } = measurement;
    const isUsable = isUsableFix(measurement);
    const uncertaintyM = isUsable ? 0 : measurement.accuracyM;
    if (!state.hasApproached && distanceM + uncertaintyM > APPROACH_DISTANCE_M) return state;

    const next = { ...state, hasApproached: true };
    if (distanceM - uncertaintyM > thresholdM) {
        return { ...next, consecutiveOffCount: state.consecutiveOffCount + 1 };
    }
    if (!isUsable) return next;
    if (distanceM >= thresholdM / 2) return { ...next, consecutiveOffCount: 0 };
    // Only a clear return rearms the alert, so hovering at the threshold does not repeat it.
    return { ...next, consecutiveOffCount: 0, lastAlertAtMs: null, isMuted: false };
}

/** Call once per delivery, after its last fix, so that a late batch signals at most once. */
export function takeDueSignal(
    state: OffRouteState,
    nowMs: number,
): { state: OffRouteState; signal: 'offRoute' | 'backOnRoute' | null } {
    if (isOffRoute(state)) {
        // The absolute value keeps alerts coming after the clock is set back.
        const isDue =
            state.lastAlertAtMs === null ||
            Math.abs(nowMs - state.lastAlertAtMs) >= ALERT_INTERVAL_MS;
        if (!isDue || state.isMuted) return { state, signal: null };
        return {
            state: { ...state, lastAlertAtMs: nowMs, isRecoveryPending: true },
            signal: 'offRoute',
        };
    }
    if (state.isRecoveryPending && state.lastAlertAtMs === null) {
        return { state: { ...state, isRecoveryPending: false }, signal: 'backOnRoute' };
    }
    return { state, signal: null };
}
