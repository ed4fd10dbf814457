import { clamp } from '../../geo/numbers';
import type { Route } from '../../geo/Route';
import type { RouteProjection } from '../../geo/RouteIndex';
import { getDistanceM, type LatLon, toLatLon } from '../../geo/sphere';
import type { Fix } from '../../ports/location';
import { advanceHypotheses, type Hypothesis } from './hypotheses';

/** Distances are measured in the direction of travel. Stored as JSON. */
export interface ProgressState {
    progressM: number;
    hypotheses: Hypothesis[];
    /** The position to which `hypotheses` refer. */
    matchedPosition: LatLon | null;
    /** The hiker has walked on the trail far enough from its end to be able to arrive there. */
    hasDeparted: boolean;
    /** Recent net distance walked against the direction of travel. */
    backwardM: number;
}

/** Passes up to this much farther than the nearest one are candidates for the hiker's position. */
export const PASS_MARGIN_M = 40;
const MIN_STEP_M = 5;
const ARRIVAL_RADIUS_M = 30;
const ARRIVAL_SAMPLE_STEP_M = 5;
const ARRIVAL_PROGRESS_TOLERANCE_M = 20;
const MAX_CLOSED_GAP_M = 100;
const DEPARTURE_DISTANCE_M = { closed: 200, open: 2 * ARRIVAL_RADIUS_M };
/** Anything faster is the drive to the trailhead, which can share a road with the route. */
const MAX_DEPARTURE_SPEED_MPS = 5;
const WRONG_WAY_DISTANCE_M = 120;
const MAX_BACKWARD_M = 150;
const REACH_SAMPLE_COUNT = 200;

export function createProgress(progressM: number): ProgressState {
    return {
        progressM,
        hypotheses: [{ progressM, cost: 0 }],
        matchedPosition: null,
        hasDeparted: false,
        backwardM: 0,
    };
}

export function isWrongWay(state: ProgressState): boolean {
    return state.backwardM >= WRONG_WAY_DISTANCE_M;
}

/** Decides which pass of a route the hiker is on, for one direction of travel. */
export class RouteMatcher {
    private readonly start: LatLon;
    private readonly end: LatLon;
    private readonly isClosed: boolean;
    private readonly departureDistanceM: number;

    constructor(
        private readonly route: Route,
        private readonly reversed: boolean,
    ) {
        this.start = this.getPositionAt(0);
        this.end = this.getPositionAt(route.lengthM);
        const halfReachM = this.measureReachM() / 2;
        this.isClosed =
            getDistanceM(this.start, this.end) <= Math.min(MAX_CLOSED_GAP_M, halfReachM);
        this.departureDistanceM = Math.min(
            DEPARTURE_DISTANCE_M[this.isClosed ? 'closed' : 'open'],
            halfReachM,
        );
    }

    /** `passes` are the projections of `position` onto the route, nearest first. */
    advanceProgress(
        state: ProgressState,
        position: Fix,
        passes: RouteProjection[],
        isOnTrail: boolean,
    ): ProgressState {
        const movedM = state.matchedPosition && getDistanceM(state.matchedPosition, position);
        if (movedM !== null && movedM < MIN_STEP_M) return state;

        const previous = (this.isSettingOut(state, position) ? createProgress(0) : state)
            .hypotheses;
        const candidates = passes.map(({ alongM, distanceM }) => ({
            progressM: this.route.orientDistance(alongM, this.reversed),
            distanceM,
        }));
        const hypotheses = advanceHypotheses(previous, candidates, movedM);
        const { progressM } = hypotheses[0];
        // A detour says nothing about which pass the hiker will return to.
        if (!isOnTrail) return { ...state, progressM };

        const advanceM = progressM - previous[0].progressM;
        const isContinuous = Math.abs(advanceM) <= 2 * (movedM ?? 0) + PASS_MARGIN_M;
        return {
            progressM,
            hypotheses,
            matchedPosition: toLatLon(position),
            hasDeparted: state.hasDeparted || this.isDeparture(position),
            backwardM: isContinuous ? clamp(state.backwardM - advanceM, 0, MAX_BACKWARD_M) : 0,
        };
    }

    /** Converts `state` from the opposite direction of travel to this one. */
    mirrorProgress(state: ProgressState): ProgressState {
        const { matchedPosition } = state;
        const isAtStart = !matchedPosition || this.isSettingOut(state, matchedPosition);
        const progressM = isAtStart ? 0 : this.route.lengthM - state.progressM;
        // Reversing at the trailhead must not finish the guidance, so that it can be reversed again.
        const hasDeparted = state.hasDeparted && state.progressM > ARRIVAL_RADIUS_M;
        return { ...createProgress(progressM), matchedPosition, hasDeparted };
    }

    /** True when the end, and all of the route that is still ahead, is within the arrival radius. */
    hasArrived(state: ProgressState, position: LatLon): boolean {
        if (!state.hasDeparted || getDistanceM(this.end, position) > ARRIVAL_RADIUS_M) return false;
        const firstM = state.progressM + ARRIVAL_PROGRESS_TOLERANCE_M;
        for (let aheadM = this.route.lengthM; aheadM > firstM; aheadM -= ARRIVAL_SAMPLE_STEP_M) {
            if (getDistanceM(this.getPositionAt(aheadM), position) > ARRIVAL_RADIUS_M) return false;
        }
        return true;
    }

    private isSettingOut(state: ProgressState, position: LatLon): boolean {
        return !state.hasDeparted && getDistanceM(this.start, position) <= ARRIVAL_RADIUS_M;
    }

    private isDeparture(fix: Fix): boolean {
        const distanceM = getDistanceM(this.isClosed ? this.start : this.end, fix);
        return (
            distanceM >= this.departureDistanceM && (fix.speedMps ?? 0) <= MAX_DEPARTURE_SPEED_MPS
        );
    }

    /** The greatest distance of the route from its start, sampled at a fixed cost. */
    private measureReachM(): number {
        let reachM = 0;
        for (let index = 1; index <= REACH_SAMPLE_COUNT; index++) {
            // An irrational stride cannot fall into step with the laps of a repeated circuit.
            const fraction = (index * Math.SQRT2) % 1;
            const position = this.getPositionAt(fraction * this.route.lengthM);
            reachM = Math.max(reachM, getDistanceM(this.start, position));
        }
        return reachM;
    }

    private getPositionAt(progressM: number): LatLon {
        return this.route.getPositionAt(this.route.orientDistance(progressM, this.reversed));
    }
}
