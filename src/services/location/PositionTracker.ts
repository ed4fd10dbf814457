import { getBearingDeg, getDistanceM, type LatLon } from '../../geo/sphere';
import type { Fix } from '../../ports/location';
import type { CoreContext } from '../context';
import { isInFuture } from './FixTimeline';
import { getSeaLevelElevationM } from './seaLevel';

export interface LivePosition extends LatLon {
    timeMs: number;
    accuracyM: number;
    eleM: number | null;
    speedMps: number;
    courseDeg: number | null;
}

/** A position older than this is no longer presented as current. */
export const STALE_FIX_AGE_MS = 30_000;
const MOTION_WINDOW_MS = 5000;
const MIN_MOTION_DISTANCE_M = 3;

/** Keeps the latest position for display; derives speed and course when a fix lacks them. */
export class PositionTracker {
    current: LivePosition | null = null;
    private windowStart: Fix | null = null;
    private derivedSpeedMps = 0;
    private derivedCourseDeg: number | null = null;

    constructor(private readonly context: CoreContext) {}

    async updatePosition(fix: Fix): Promise<void> {
        if (this.current && fix.timeMs <= this.current.timeMs) {
            if (!isInFuture(this.current.timeMs, this.context.clock.getTimeMs())) return;
            this.windowStart = null;
        }
        this.deriveMotion(fix);
        const { lat, lon, timeMs, accuracyM } = fix;
        this.current = {
            lat,
            lon,
            timeMs,
            accuracyM,
            eleM: this.context.device.isAppVisible() ? await getSeaLevelElevationM(fix) : null,
            speedMps: fix.speedMps ?? this.derivedSpeedMps,
            courseDeg: fix.courseDeg ?? this.derivedCourseDeg,
        };
        this.context.events.emit('positionChanged', this.current);
    }

    getRecentPosition(): LivePosition | null {
        const isRecent =
            this.current && this.context.clock.getTimeMs() - this.current.timeMs < STALE_FIX_AGE_MS;
        return isRecent ? this.current : null;
    }

    /** Resolves to null if no recent position arrives within `timeoutMs`. */
    waitForPosition(timeoutMs: number): Promise<LivePosition | null> {
        const { events } = this.context;
        return new Promise((resolve) => {
            const finish = () => {
                clearTimeout(timer);
                events.off('positionChanged', finishIfRecent);
                resolve(this.getRecentPosition());
            };
            const finishIfRecent = () => {
                if (this.getRecentPosition()) finish();
            };
            const timer = setTimeout(finish, timeoutMs);
            events.on('positionChanged', finishIfRecent);
            finishIfRecent();
        });
    }

    private deriveMotion(fix: Fix): void {
        this.windowStart ??= fix;
        const elapsedMs = fix.timeMs - this.windowStart.timeMs;
        if (elapsedMs < MOTION_WINDOW_MS) return;
        const distanceM = getDistanceM(this.windowStart, fix);
        const hasMoved = distanceM >= MIN_MOTION_DISTANCE_M;
        this.derivedSpeedMps = hasMoved ? distanceM / (elapsedMs / 1000) : 0;
        if (hasMoved) this.derivedCourseDeg = getBearingDeg(this.windowStart, fix);
        this.windowStart = fix;
    }
}
