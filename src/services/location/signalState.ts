import { isUsableFix } from './fixQuality';
import { type LivePosition, STALE_FIX_AGE_MS } from './PositionTracker';

export type SignalState = 'waiting' | 'stale' | 'weak' | 'good';

/** `storedFixAtMs` is the last fix of a hike that this runtime has only read from the database. */
export function getSignalState(
    position: LivePosition | null,
    nowMs: number,
    storedFixAtMs: number | null = null,
): SignalState {
    const lastFixAtMs = position?.timeMs ?? storedFixAtMs;
    if (lastFixAtMs !== null && nowMs - lastFixAtMs >= STALE_FIX_AGE_MS) return 'stale';
    if (!position) return 'waiting';
    return isUsableFix(position) ? 'good' : 'weak';
}
