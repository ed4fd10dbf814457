import { v4 as createUuid } from 'uuid';
import type { LatLon } from '../../geo/sphere';
import type { Fix } from '../../ports/location';
import { filterJump, type JumpFilterState } from '../location/jumpFilter';
import type { RestState } from '../location/restDetector';
import type { OffRouteState } from './offRouteRule';
import type { ProgressState } from './RouteMatcher';

interface CommonSession {
    id: string;
    name: string;
    subjectId: string | null;
    isPaused: boolean;
    hasArrived: boolean;
    /** When guidance was last started or resumed. */
    activatedAtMs: number;
    lastFixAtMs: number | null;
    jumpFilter: JumpFilterState | null;
}

export interface RouteSession extends CommonSession {
    mode: 'follow' | 'retrace';
    reversed: boolean;
    progress: ProgressState;
    offRoute: OffRouteState;
    rest: RestState | null;
    nearest: (LatLon & { distanceM: number; bearingDeg: number }) | null;
}

export interface TargetSession extends CommonSession {
    mode: 'direct';
    target: LatLon;
    position: LatLon | null;
}

/** Everything but the route geometry that a fresh runtime needs. Stored as JSON. */
export type GuidanceSession = RouteSession | TargetSession;

/** Looser than the recording limit, so that progress continues in a gorge or under trees. */
const MAX_PROGRESS_ACCURACY_M = 50;

export function createCommonSession(
    { name, subjectId }: Pick<CommonSession, 'name' | 'subjectId'>,
    nowMs: number,
): CommonSession {
    return {
        id: createUuid(),
        name,
        subjectId,
        isPaused: false,
        hasArrived: false,
        activatedAtMs: nowMs,
        lastFixAtMs: null,
        jumpFilter: null,
    };
}

/** Forgets the state that compares a fix with earlier ones. Progress is kept. */
export function restartFixHistory(session: GuidanceSession, nowMs: number): void {
    session.activatedAtMs = nowMs;
    session.lastFixAtMs = null;
    session.jumpFilter = null;
    if (session.mode !== 'direct') session.rest = null;
}

/** Advances the jump filter of `session` and returns whether `fix` may move progress. */
export function admitFix(session: CommonSession, fix: Fix): boolean {
    if (fix.accuracyM > MAX_PROGRESS_ACCURACY_M) return false;
    session.jumpFilter = filterJump(session.jumpFilter, fix);
    return session.jumpFilter.verdict !== 'rejected';
}
