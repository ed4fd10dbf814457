import simplify from 'simplify-js';
import { interpolatePosition } from './mercator';
import { findFloorIndex } from './numbers';
import {
    getDistanceM,
    type LatLon,
    METRES_PER_DEGREE,
    RADIANS_PER_DEGREE,
    unwrapDegrees,
} from './sphere';
import type { TrackPoint } from './trackStatistics';

export type Coordinate = [lon: number, lat: number];

/** The drawable shape of a track: one GeoJSON line per segment. */
export type Outline = Coordinate[][];

const OUTLINE_TOLERANCE_M = 1.5;
/** On a zigzag, Douglas-Peucker takes quadratic time and recurses once per point. */
const SIMPLIFY_BATCH_SIZE = 250;

export function toCoordinate({ lat, lon }: LatLon): Coordinate {
    return [lon, lat];
}

export function fromCoordinate([lon, lat]: Coordinate): LatLon {
    return { lat, lon };
}

/** Longitudes are unwrapped, so a line across the antimeridian does not circle the globe. */
export function toLine(positions: LatLon[]): Coordinate[] {
    let lon = positions[0]?.lon;
    return positions.map((position) => {
        lon = unwrapDegrees(position.lon, lon);
        return [lon, position.lat];
    });
}

export function simplifyLine(line: Coordinate[], toleranceM = OUTLINE_TOLERANCE_M): Coordinate[] {
    const lonScale = Math.cos(line[0][1] * RADIANS_PER_DEGREE);
    const vertices = line.map((coordinate) => ({ x: coordinate[0] * lonScale, y: coordinate[1] }));
    const kept = [vertices[0]];
    for (let start = 0; start < vertices.length - 1; start += SIMPLIFY_BATCH_SIZE) {
        const batch = vertices.slice(start, start + SIMPLIFY_BATCH_SIZE + 1);
        kept.push(...simplify(batch, toleranceM / METRES_PER_DEGREE).slice(1));
    }
    return kept.map(({ x, y }) => [roundDegrees(x / lonScale), roundDegrees(y)]);
}

/** Six decimals resolve 0.1 m and halve the stored JSON. */
function roundDegrees(degrees: number): number {
    return Math.round(degrees * 1e6) / 1e6;
}

export function splitSegments(points: TrackPoint[]): TrackPoint[][] {
    const segments: TrackPoint[][] = [];
    let startIndex = 0;
    for (let index = 1; index <= points.length; index++) {
        if (points[index]?.segment === points[startIndex].segment) continue;
        segments.push(points.slice(startIndex, index));
        startIndex = index;
    }
    return segments;
}

export function createOutline(points: TrackPoint[]): Outline {
    return splitSegments(points).map((segment) =>
        // A GeoJSON line needs two positions.
        simplifyLine(toLine(segment.length > 1 ? segment : [segment[0], segment[0]])),
    );
}

/** Returns a function from a fraction of the outline's length to the position there. */
export function createOutlineLocator(outline: Outline): (fraction: number) => LatLon {
    const positions: LatLon[] = [];
    const distancesM: number[] = [];
    let lengthM = 0;
    for (const line of outline) {
        line.map(fromCoordinate).forEach((position, index) => {
            if (index > 0) lengthM += getDistanceM(positions[positions.length - 1], position);
            positions.push(position);
            distancesM.push(lengthM);
        });
    }
    return (fraction) => {
        const index = Math.min(
            findFloorIndex(distancesM, fraction * lengthM),
            positions.length - 2,
        );
        const stepM = distancesM[index + 1] - distancesM[index] || 1;
        return interpolatePosition(
            positions[index],
            positions[index + 1],
            (fraction * lengthM - distancesM[index]) / stepM,
        );
    };
}
