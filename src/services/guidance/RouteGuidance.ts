import type { Route } from '../../geo/Route';
import { RouteIndex } from '../../geo/RouteIndex';
import { getBearingDeg } from '../../geo/sphere';
import { estimateWalkingTimeS } from '../../geo/walkingTime';
import type { Fix } from '../../ports/location';
import { detectRest } from '../location/restDetector';
import { admitFix, createCommonSession, type RouteSession } from './guidanceSession';
import { pickCommonStatus, type RouteGuidanceStatus } from './guidanceStatus';
import {
    applyMeasurement,
    INITIAL_OFF_ROUTE_STATE,
    isOffRoute,
    takeDueSignal,
} from './offRouteRule';
import { createProgress, isWrongWay, PASS_MARGIN_M, RouteMatcher } from './RouteMatcher';

export type RouteOptions = Pick<RouteSession, 'mode' | 'name' | 'subjectId' | 'reversed'>;

/** A tight alert threshold must not stop progress on a track that is drawn imprecisely. */
const MIN_TRAIL_WIDTH_M = 50;

/** Guidance along a route: the off-route rule and progress. It does no I/O. */
export class RouteGuidance {
    readonly index: RouteIndex;
    private matcher: RouteMatcher;

    constructor(
        readonly session: RouteSession,
        readonly route: Route,
    ) {
        this.index = new RouteIndex(route);
        this.matcher = new RouteMatcher(route, session.reversed);
    }

    static create(route: Route, options: RouteOptions, nowMs: number): RouteGuidance {
        const session: RouteSession = {
            ...createCommonSession(options, nowMs),
            mode: options.mode,
            reversed: options.reversed,
            progress: createProgress(0),
            offRoute: INITIAL_OFF_ROUTE_STATE,
            rest: null,
            nearest: null,
        };
        return new RouteGuidance(session, route);
    }

    applyFix(fix: Fix, thresholdM: number): void {
        const { session } = this;
        const passes = this.index.findPasses(fix, PASS_MARGIN_M);
        const { lat, lon, distanceM } = passes[0];
        session.nearest = { lat, lon, distanceM, bearingDeg: getBearingDeg(fix, passes[0]) };
        // The rule sees every fix: a real wrong turn can look like a jump after a signal gap.
        session.offRoute = applyMeasurement(
            session.offRoute,
            { distanceM, accuracyM: fix.accuracyM },
            thresholdM,
        );
        if (!session.offRoute.hasApproached || !admitFix(session, fix)) return;

        session.rest = detectRest(session.rest, fix);
        if (!session.rest.restPosition) {
            const isOnTrail = distanceM <= Math.max(thresholdM, MIN_TRAIL_WIDTH_M);
            session.progress = this.matcher.advanceProgress(
                session.progress,
                fix,
                passes,
                isOnTrail,
            );
        }
        session.hasArrived = this.matcher.hasArrived(session.progress, fix);
    }

    takeDueSignal(nowMs: number): 'offRoute' | 'backOnRoute' | null {
        const { state, signal } = takeDueSignal(this.session.offRoute, nowMs);
        this.session.offRoute = state;
        return signal;
    }

    reverseDirection(): void {
        const { session, route } = this;
        session.reversed = !session.reversed;
        this.matcher = new RouteMatcher(route, session.reversed);
        session.progress = this.matcher.mirrorProgress(session.progress);
    }

    getStatus(): RouteGuidanceStatus {
        const { route, session } = this;
        const { mode, reversed, progress, nearest } = session;
        const remainingM = route.lengthM - progress.progressM;
        const climb = route.getClimb(
            route.orientDistance(progress.progressM, reversed),
            route.orientDistance(route.lengthM, reversed),
        );
        return {
            mode,
            reversed,
            state: this.getState(),
            progressM: progress.progressM,
            remainingM,
            remainingAscentM: route.hasElevation ? climb.ascentM : null,
            remainingTimeS: estimateWalkingTimeS({ distanceM: remainingM, ...climb }),
            offRouteM: nearest?.distanceM ?? null,
            nearestPoint: nearest,
            isMuted: session.offRoute.isMuted,
            isWrongWay: isWrongWay(progress),
            ...pickCommonStatus(session),
        };
    }

    private getState(): RouteGuidanceStatus['state'] {
        const { hasArrived, offRoute } = this.session;
        if (hasArrived) return 'arrived';
        if (!offRoute.hasApproached) return 'approaching';
        return isOffRoute(offRoute) ? 'offRoute' : 'onRoute';
    }
}
