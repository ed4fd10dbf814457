import { isValidPosition } from '../../geo/sphere';
import type { Fix } from '../../ports/location';

const FUTURE_TOLERANCE_MS = 30_000;
/** A clock that was set by hand for another time zone is at least half an hour off. */
const MIN_CLOCK_ERROR_MS = 25 * 60_000;
const STEADY_LAG_TOLERANCE_MS = 5000;
const STEADY_LAG_DURATION_MS = 15_000;

/** For a stored time this means that the clock has been set back since. */
export function isInFuture(timeMs: number, nowMs: number): boolean {
    return timeMs > nowMs + FUTURE_TOLERANCE_MS;
}

/** Puts fixes, whose times may come from the satellites, in order and on the phone's clock. */
export class FixTimeline {
    private steadyLag = { lagMs: 0, sinceMs: 0 };

    alignFixes(fixes: Fix[], nowMs: number): Fix[] {
        const validFixes = fixes.filter(isValidPosition);
        if (validFixes.length === 0) return [];
        const lagMs = validFixes.reduce(
            (least, fix) => Math.min(least, nowMs - fix.timeMs),
            Infinity,
        );
        const isClockAhead = this.detectClockAhead(lagMs, nowMs);
        return validFixes
            .map((fix) =>
                isClockAhead || isInFuture(fix.timeMs, nowMs)
                    ? { ...fix, timeMs: fix.timeMs + lagMs }
                    : fix,
            )
            .sort((first, second) => first.timeMs - second.timeMs);
    }

    /** The lag of a cached fix grows and that of a backlog shrinks; a wrong clock keeps it steady. */
    private detectClockAhead(lagMs: number, nowMs: number): boolean {
        if (Math.abs(lagMs - this.steadyLag.lagMs) > STEADY_LAG_TOLERANCE_MS)
            this.steadyLag = { lagMs, sinceMs: nowMs };
        return (
            lagMs >= MIN_CLOCK_ERROR_MS && nowMs - this.steadyLag.sinceMs >= STEADY_LAG_DURATION_MS
        );
    }
}
