import { getBearingDeg, getDistanceM, type LatLon, toLatLon } from '../../geo/sphere';
import type { Fix } from '../../ports/location';
import { admitFix, createCommonSession, type TargetSession } from './guidanceSession';
import { pickCommonStatus, type TargetGuidanceStatus } from './guidanceStatus';

export interface GuidanceTarget extends LatLon {
    name: string;
    /** The waypoint or track whose deletion ends the guidance. */
    subjectId: string | null;
}

const ARRIVAL_RADIUS_M = 20;

/** Guidance in a straight line to one position. It does no I/O. */
export class TargetGuidance {
    constructor(readonly session: TargetSession) {}

    static create(target: GuidanceTarget, nowMs: number): TargetGuidance {
        return new TargetGuidance({
            ...createCommonSession(target, nowMs),
            mode: 'direct',
            target: toLatLon(target),
            position: null,
        });
    }

    applyFix(fix: Fix): void {
        const { session } = this;
        session.position = toLatLon(fix);
        session.hasArrived =
            admitFix(session, fix) && getDistanceM(fix, session.target) <= ARRIVAL_RADIUS_M;
    }

    getStatus(): TargetGuidanceStatus {
        const { mode, target, position } = this.session;
        return {
            mode,
            target,
            state: this.session.hasArrived ? 'arrived' : 'onRoute',
            remainingM: position && getDistanceM(position, target),
            bearingDeg: position && getBearingDeg(position, target),
            ...pickCommonStatus(this.session),
        };
    }
}
