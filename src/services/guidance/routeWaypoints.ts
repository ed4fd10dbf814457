import type { Bounds } from '../../geo/bounds';
import type { RouteIndex } from '../../geo/RouteIndex';
import type { Waypoint } from '../../model/waypoint';

export interface RouteWaypoint {
    waypoint: Waypoint;
    progressM: number;
}

const MAX_WAYPOINT_OFFSET_M = 60;

/** Contains every waypoint that `listRouteWaypoints` can return. */
export function getWaypointSearchBounds(index: RouteIndex): Bounds {
    return index.getBounds(MAX_WAYPOINT_OFFSET_M);
}

/** Lists the waypoints beside a route in walking order, once for each time it passes them. */
export function listRouteWaypoints(
    index: RouteIndex,
    waypoints: Waypoint[],
    reversed: boolean,
): RouteWaypoint[] {
    return waypoints
        .flatMap((waypoint) =>
            index
                .findPasses(waypoint, MAX_WAYPOINT_OFFSET_M / 4)
                .filter((pass) => pass.distanceM <= MAX_WAYPOINT_OFFSET_M)
                .map((pass) => ({
                    waypoint,
                    progressM: index.route.orientDistance(pass.alongM, reversed),
                })),
        )
        .sort((first, second) => first.progressM - second.progressM);
}

/** The waypoint at which the hiker stands does not count as ahead. */
export function findNextWaypoint(
    routeWaypoints: RouteWaypoint[],
    progressM: number,
): RouteWaypoint | undefined {
    return routeWaypoints.find((entry) => entry.progressM > progressM + MAX_WAYPOINT_OFFSET_M / 2);
}
