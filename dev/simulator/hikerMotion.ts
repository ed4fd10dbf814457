import { clamp } from '../../src/geo/numbers';
import type { RouteIndex } from '../../src/geo/RouteIndex';
import { getBearingDeg, getDistanceM, type LatLon, offsetByBearing } from '../../src/geo/sphere';

export interface HikerState {
    position: LatLon;
    /** The path that `alongM` refers to. */
    pathId: string | null;
    alongM: number;
    /** Where the hiker walks to and waits instead of following the path. */
    detour: LatLon | null;
}

export interface Path {
    id: string;
    index: RouteIndex;
    reversed: boolean;
}

/** The trailhead of the sample hike. */
export const INITIAL_HIKER: HikerState = {
    position: { lat: 45.452596, lon: 14.018189 },
    pathId: null,
    alongM: 0,
    detour: null,
};

const WALKING_SPEED_MPS = 1.3;
const STRAY_DISTANCE_M = 80;
/** From farther away the hiker is moved to the start of a new path. */
const MAX_JOIN_DISTANCE_M = 200;
const TRAILHEAD_RADIUS_M = 40;

export function stepTowards(position: LatLon, target: LatLon): LatLon {
    // The tolerance lets the hiker catch up with a target that itself advances one step.
    if (getDistanceM(position, target) <= 1.05 * WALKING_SPEED_MPS) return target;
    return offsetByBearing(position, getBearingDeg(position, target), WALKING_SPEED_MPS);
}

function joinPath(hiker: HikerState, { id, index, reversed }: Path): HikerState {
    const startM = index.route.orientDistance(0, reversed);
    const start = index.route.getPositionAt(startM);
    const nearest = index.findNearest(hiker.position);
    const isFarAway = nearest.distanceM > MAX_JOIN_DISTANCE_M;
    const startsOver = isFarAway || getDistanceM(hiker.position, start) < TRAILHEAD_RADIUS_M;
    return {
        pathId: id,
        detour: null,
        position: isFarAway ? start : hiker.position,
        alongM: startsOver ? startM : nearest.alongM,
    };
}

/** One second of walking. A hiker who is beside the path returns to it first. */
export function walkPath(previous: HikerState, path: Path): HikerState {
    const hiker = previous.pathId === path.id ? previous : joinPath(previous, path);
    const { route } = path.index;
    if (hiker.detour) return { ...hiker, position: stepTowards(hiker.position, hiker.detour) };
    const isOnPath =
        getDistanceM(hiker.position, route.getPositionAt(hiker.alongM)) < WALKING_SPEED_MPS;
    const stepM = isOnPath ? (path.reversed ? -WALKING_SPEED_MPS : WALKING_SPEED_MPS) : 0;
    const alongM = clamp(hiker.alongM + stepM, 0, route.lengthM);
    return { ...hiker, alongM, position: stepTowards(hiker.position, route.getPositionAt(alongM)) };
}

/** The closest place that is 80 m from every part of the route. */
export function findStrayPosition(position: LatLon, index: RouteIndex): LatLon {
    for (let distanceM = STRAY_DISTANCE_M; ; distanceM += 2) {
        for (let bearingDeg = 0; bearingDeg < 360; bearingDeg += 10) {
            const candidate = offsetByBearing(position, bearingDeg, distanceM);
            if (index.findNearest(candidate).distanceM >= STRAY_DISTANCE_M - 1) return candidate;
        }
    }
}
