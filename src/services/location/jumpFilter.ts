import { getDistanceM, type LatLon } from '../../geo/sphere';
import type { Fix } from '../../ports/location';

interface Sample extends LatLon {
    timeMs: number;
    accuracyM: number;
    speedMps: number;
}

export interface JumpFilterState {
    /**
     * The verdict on the latest fix. `relocated` accepts a position that cannot be reached from
     * the previous one but has persisted, which means that the previous one was wrong.
     */
    verdict: 'accepted' | 'rejected' | 'relocated';
    lastAccepted: Sample;
    lastRejected: Sample | null;
    rejectedCount: number;
}

const MAX_SPEED_MPS = 70;
const MAX_ACCELERATION_MPS2 = 3;
const POSITION_TOLERANCE_M = 20;
const REJECTIONS_BEFORE_RELOCATION = 10;

export function filterJump(state: JumpFilterState | null, fix: Fix): JumpFilterState {
    const { lat, lon, timeMs, accuracyM } = fix;
    const sample = { lat, lon, timeMs, accuracyM, speedMps: fix.speedMps ?? 0 };
    if (!state) return acceptSample(sample, 'accepted');

    const impliedSpeedMps = getImpliedSpeedMps(state.lastAccepted, sample);
    const movingSample = { ...sample, speedMps: fix.speedMps ?? impliedSpeedMps };
    if (impliedSpeedMps <= getReachableSpeedMps(state.lastAccepted, sample)) {
        return acceptSample(movingSample, 'accepted');
    }

    const continuesRejectedRun =
        state.lastRejected !== null &&
        getImpliedSpeedMps(state.lastRejected, sample) <= MAX_SPEED_MPS;
    const rejectedCount = continuesRejectedRun ? state.rejectedCount + 1 : 1;
    if (rejectedCount < REJECTIONS_BEFORE_RELOCATION) {
        return { ...state, verdict: 'rejected', lastRejected: sample, rejectedCount };
    }
    return impliedSpeedMps <= MAX_SPEED_MPS
        ? acceptSample(movingSample, 'accepted')
        : acceptSample(sample, 'relocated');
}

function acceptSample(sample: Sample, verdict: JumpFilterState['verdict']): JumpFilterState {
    return { verdict, lastAccepted: sample, lastRejected: null, rejectedCount: 0 };
}

/** The lowest mean speed that explains the two positions, given their accuracies. */
function getImpliedSpeedMps(from: Sample, to: Sample): number {
    const distanceM = Math.max(0, getDistanceM(from, to) - from.accuracyM - to.accuracyM);
    return distanceM / ((to.timeMs - from.timeMs) / 1000);
}

/** The highest mean speed that a road vehicle could reach between the two samples. */
function getReachableSpeedMps(from: Sample, to: Sample): number {
    const elapsedS = (to.timeMs - from.timeMs) / 1000;
    const speedMps = Math.max(from.speedMps, to.speedMps) + (MAX_ACCELERATION_MPS2 * elapsedS) / 2;
    return Math.min(MAX_SPEED_MPS, speedMps) + POSITION_TOLERANCE_M / elapsedS;
}
