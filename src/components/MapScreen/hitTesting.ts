import { fromCoordinate } from '../../geo/outline';
import { Route } from '../../geo/Route';
import { RouteIndex } from '../../geo/RouteIndex';
import { getDistanceM, type LatLon } from '../../geo/sphere';
import { getMetresPerPixel, type Viewport } from '../../geo/viewport';
import type { DrawnTrack } from '../../services/tracks/TrackService';
import { TOUCH_SIZE } from '../../theme/metrics';

/** Bounds the cost of a tap, since each tested track needs a spatial index. */
const MAX_TESTED_TRACK_COUNT = 30;

function getTouchRadiusM({ camera }: Viewport): number {
    return (getMetresPerPixel(camera) * TOUCH_SIZE) / 2;
}

export function findTouchedMarker<Marker extends LatLon>(
    markers: Marker[],
    position: LatLon,
    viewport: Viewport,
): Marker | undefined {
    let nearest: Marker | undefined;
    let nearestDistanceM = getTouchRadiusM(viewport);
    for (const marker of markers) {
        const distanceM = getDistanceM(marker, position);
        if (distanceM > nearestDistanceM) continue;
        nearest = marker;
        nearestDistanceM = distanceM;
    }
    return nearest;
}

/** The topmost track under the finger. */
export function findTouchedTrack(
    tracks: DrawnTrack[],
    position: LatLon,
    viewport: Viewport,
): DrawnTrack | undefined {
    return tracks.slice(-MAX_TESTED_TRACK_COUNT).findLast(({ outline }) =>
        outline.some((line) => {
            const index = new RouteIndex(Route.fromPoints(line.map(fromCoordinate)));
            return index.findNearest(position).distanceM <= getTouchRadiusM(viewport);
        }),
    );
}
