import type { Fix } from '../../ports/location';

const MAX_USABLE_ACCURACY_M = 25;
const MAX_ALERT_FIX_AGE_MS = 120_000;

export function isUsableFix({ accuracyM }: Pick<Fix, 'accuracyM'>): boolean {
    return accuracyM <= MAX_USABLE_ACCURACY_M;
}

/** An outdated fix is recorded, but it no longer says where the hiker is. */
export function isOutdatedFix(fixTimeMs: number, nowMs: number): boolean {
    return nowMs - fixTimeMs > MAX_ALERT_FIX_AGE_MS;
}
