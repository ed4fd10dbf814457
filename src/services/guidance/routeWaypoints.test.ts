import { Route } from '../../geo/Route';
import { RouteIndex } from '../../geo/RouteIndex';
import { offsetPosition } from '../../geo/sphere';
import { findNextWaypoint, listRouteWaypoints } from './routeWaypoints';

const toPosition = (eastM, northM) => offsetPosition({ lat: 46, lon: 8 }, eastM, northM);
const WAYPOINTS = [
    { name: 'Spring', ...toPosition(20, 300) },
    { name: 'Distant hut', ...toPosition(500, 600) },
];

test.each([
    ['on the way out', [0, 1000, 0], false, 100, 300],
    ['on the way back', [0, 1000, 0], false, 400, 1700],
    ['in reverse', [0, 1000], true, 0, 700],
])(
    'the next waypoint beside the trail is found %s',
    (_case, northings, reversed, progressM, expectedM) => {
        const index = new RouteIndex(
            Route.fromPoints(northings.map((northM) => toPosition(0, northM))),
        );
        expect(findNextWaypoint(listRouteWaypoints(index, WAYPOINTS, reversed), progressM)).toEqual(
            { waypoint: WAYPOINTS[0], progressM: expect.closeTo(expectedM, 0) },
        );
    },
);
