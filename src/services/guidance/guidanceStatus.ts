import type { LatLon } from '../../geo/sphere';
import type { GuidanceSession } from './guidanceSession';

interface CommonStatus {
    /** Identifies one run of guidance. */
    id: string;
    name: string;
    /** The followed track or the target waypoint, if there is one. */
    subjectId: string | null;
    state: 'approaching' | 'onRoute' | 'offRoute' | 'arrived';
    isPaused: boolean;
    lastFixAtMs: number | null;
}

export interface RouteGuidanceStatus extends CommonStatus {
    mode: 'follow' | 'retrace';
    reversed: boolean;
    progressM: number;
    remainingM: number;
    /** Null for a track without heights. */
    remainingAscentM: number | null;
    remainingTimeS: number;
    /** This and `nearestPoint` are null until the first fix. */
    offRouteM: number | null;
    nearestPoint: (LatLon & { bearingDeg: number }) | null;
    isMuted: boolean;
    isWrongWay: boolean;
}

export interface TargetGuidanceStatus extends CommonStatus {
    mode: 'direct';
    target: LatLon;
    /** This and `bearingDeg` are null until the first fix. */
    remainingM: number | null;
    bearingDeg: number | null;
}

export type GuidanceStatus = RouteGuidanceStatus | TargetGuidanceStatus;

export function pickCommonStatus({
    id,
    name,
    subjectId,
    isPaused,
    lastFixAtMs,
}: GuidanceSession): Omit<CommonStatus, 'state'> {
    return { id, name, subjectId, isPaused, lastFixAtMs };
}

export function isGuidanceActive(status: GuidanceStatus | null): boolean {
    return status !== null && !status.isPaused && status.state !== 'arrived';
}
