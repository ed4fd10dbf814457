import { isValidPosition } from '../../geo/sphere';
import type { Fix } from '../../ports/location';

const MAX_USABLE_ACCURACY_M = 25;
/** Tolerates a phone clock set to the wrong time zone, but not a corrupt timestamp. */
const MAX_FUTURE_OFFSET_MS = 26 * 3600 * 1000;

export function isUsableFix({ accuracyM }: Pick<Fix, 'accuracyM'>): boolean {
    return accuracyM <= MAX_USABLE_ACCURACY_M;
}

/** A far-future fix is dropped because every later fix would look older than it. */
export function orderFixes(fixes: Fix[], nowMs: number): Fix[] {
    return fixes
        .filter((fix) => isValidPosition(fix) && fix.timeMs <= nowMs + MAX_FUTURE_OFFSET_MS)
        .sort((first, second) => first.timeMs - second.timeMs);
}
