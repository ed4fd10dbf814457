import Flatbush from 'flatbush';
import type { Bounds } from './bounds';
import { toLatitude, toMercatorY } from './mercator';
import { interpolate } from './numbers';
import type { Route } from './Route';
import {
    getDistanceM,
    type LatLon,
    METRES_PER_DEGREE,
    RADIANS_PER_DEGREE,
    unwrapDegrees,
    wrapDegrees,
} from './sphere';

/** The point of a route that is locally closest to a query position. */
export interface RouteProjection extends LatLon {
    alongM: number;
    distanceM: number;
}

interface SegmentMatch {
    segmentIndex: number;
    fraction: number;
    squaredDistance: number;
}

/** Indexing groups of segments keeps the build short enough to repeat in every fresh runtime. */
const SEGMENTS_PER_GROUP = 16;

function toMercatorLength(lengthM: number, lat: number): number {
    return lengthM / (METRES_PER_DEGREE * Math.cos(lat * RADIANS_PER_DEGREE));
}

/** A spatial index over the segments of a route. */
export class RouteIndex {
    private readonly tree: Flatbush;

    constructor(readonly route: Route) {
        const { x, y, pointCount } = route;
        this.tree = new Flatbush(Math.ceil((pointCount - 1) / SEGMENTS_PER_GROUP));
        for (let start = 0; start < pointCount - 1; start += SEGMENTS_PER_GROUP) {
            const end = Math.min(start + SEGMENTS_PER_GROUP, pointCount - 1);
            let minX = x[start];
            let maxX = minX;
            let minY = y[start];
            let maxY = minY;
            for (let index = start + 1; index <= end; index++) {
                const pointX = x[index];
                const pointY = y[index];
                if (pointX < minX) minX = pointX;
                else if (pointX > maxX) maxX = pointX;
                if (pointY < minY) minY = pointY;
                else if (pointY > maxY) maxY = pointY;
            }
            this.tree.add(minX, minY, maxX, maxY);
        }
        this.tree.finish();
    }

    /** The box around the route, enlarged by `marginM`. */
    getBounds(marginM: number): Bounds {
        const { minX, minY, maxX, maxY } = this.tree;
        const margin = toMercatorLength(marginM, toLatitude(Math.max(-minY, maxY)));
        return [minX - margin, toLatitude(minY - margin), maxX + margin, toLatitude(maxY + margin)];
    }

    findNearest(position: LatLon): RouteProjection {
        return this.findPasses(position, 0)[0];
    }

    /**
     * Returns one projection for each time the route passes `position`, nearest first: the local
     * minima of distance that are at most `marginM` farther than the global minimum.
     */
    findPasses(position: LatLon, marginM: number): RouteProjection[] {
        const x = unwrapDegrees(position.lon, (this.tree.minX + this.tree.maxX) / 2);
        const y = toMercatorY(position.lat);
        const margin = toMercatorLength(marginM, position.lat);

        // The group with the nearest box bounds the search radius from above.
        const [upperBound] = this.findLocalMinima(this.tree.neighbors(x, y, 1), x, y);
        const radius = Math.sqrt(upperBound.squaredDistance) + margin + 1e-12;
        const minima = this.findLocalMinima(this.tree.neighbors(x, y, Infinity, radius), x, y);

        const maxDistance = Math.sqrt(minima[0].squaredDistance) + margin;
        return minima
            .filter((match) => Math.sqrt(match.squaredDistance) <= maxDistance)

            .map((match) => this.toProjection(match, position));
    }

    private findLocalMinima(groups: number[], queryX: number, queryY: number): SegmentMatch[] {
        const { x, y, pointCount } = this.route;
        const minima: SegmentMatch[] = [];
        groups.sort((first, second) => first - second);
        let wasApproaching = true;
        groups.forEach((group, groupIndex) => {
            if (groups[groupIndex - 1] !== group - 1) wasApproaching = true;
            const isRunEnd = groups[groupIndex + 1] !== group + 1;
            const end = Math.min((group + 1) * SEGMENTS_PER_GROUP, pointCount - 1);
            for (let index = group * SEGMENTS_PER_GROUP; index < end; index++) {
                const startX = x[index] - queryX;
                const startY = y[index] - queryY;
                const deltaX = x[index + 1] - x[index];
                const deltaY = y[index + 1] - y[index];
                const squaredLength = deltaX * deltaX + deltaY * deltaY;
                const isLastSegment = isRunEnd && index === end - 1;
                if (squaredLength === 0 && !isLastSegment) continue;

                const projection = -(startX * deltaX + startY * deltaY) / (squaredLength || 1);
                const isApproaching = projection >= 1 && !isLastSegment;
                if (!isApproaching && (wasApproaching || projection > 0)) {
                    const fraction = Math.min(1, Math.max(0, projection));
                    const squaredDistance =
                        (startX + fraction * deltaX) ** 2 + (startY + fraction * deltaY) ** 2;
                    minima.push({ segmentIndex: index, fraction, squaredDistance });
                }
                wasApproaching = isApproaching;
            }
        });
        return minima.sort((first, second) => first.squaredDistance - second.squaredDistance);
    }

    private toProjection(match: SegmentMatch, position: LatLon): RouteProjection {
        const { segmentIndex, fraction } = match;
        const sampleColumn = (column: Float64Array) =>
            interpolate(column[segmentIndex], column[segmentIndex + 1], fraction);
        const lat = toLatitude(sampleColumn(this.route.y));
        const lon = wrapDegrees(sampleColumn(this.route.x));
        return {
            lat,
            lon,
            alongM: Math.min(sampleColumn(this.route.alongM), this.route.lengthM),
            distanceM: getDistanceM(position, { lat, lon }),
        };
    }
}
