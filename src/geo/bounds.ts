import { type LatLon, unwrapDegrees, wrapDegrees } from './sphere';

/** `west` is in [-180, 180); `east` exceeds 180 when the box crosses the antimeridian. */
export type Bounds = [west: number, south: number, east: number, north: number];

/** Each position is taken to lie within 180° of longitude of the one before it. */
export function getBounds(positions: LatLon[]): Bounds {
    let [west, south, east, north] = [Infinity, Infinity, -Infinity, -Infinity];
    let lon = positions[0].lon;
    for (const position of positions) {
        lon = unwrapDegrees(position.lon, lon);
        west = Math.min(west, lon);
        east = Math.max(east, lon);
        south = Math.min(south, position.lat);
        north = Math.max(north, position.lat);
    }
    const lonShift = wrapDegrees(west) - west;
    return [west + lonShift, south, east + lonShift, north];
}

export function getBoundsCenter([west, south, east, north]: Bounds): LatLon {
    return { lat: (south + north) / 2, lon: wrapDegrees((west + east) / 2) };
}

export function doBoundsIntersect(first: Bounds, second: Bounds): boolean {
    const [west, south, east, north] = first;
    const [otherWest, otherSouth, otherEast, otherNorth] = second;
    if (south > otherNorth || north < otherSouth) return false;
    return [0, 360, -360].some((shift) => west + shift <= otherEast && east + shift >= otherWest);
}

export function containsPosition(bounds: Bounds, { lat, lon }: LatLon): boolean {
    return doBoundsIntersect(bounds, [lon, lat, lon, lat]);
}
