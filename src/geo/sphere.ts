export interface LatLon {
    lat: number;
    lon: number;
}

const EARTH_RADIUS_M = 6_371_000;
export const RADIANS_PER_DEGREE = Math.PI / 180;
export const METRES_PER_DEGREE = EARTH_RADIUS_M * RADIANS_PER_DEGREE;

/** Wraps a longitude or an angle difference into [-180, 180). */
export function wrapDegrees(degrees: number): number {
    return degrees - 360 * Math.floor((degrees + 180) / 360);
}

/** Adds whole turns to `degrees` until it is within 180° of `referenceDegrees`. */
export function unwrapDegrees(degrees: number, referenceDegrees: number): number {
    return degrees - 360 * Math.round((degrees - referenceDegrees) / 360);
}

/** Wraps a bearing into [0, 360). */
export function normalizeBearing(degrees: number): number {
    return ((degrees % 360) + 360) % 360;
}

/** Copies the position out of a larger record. */
export function toLatLon({ lat, lon }: LatLon): LatLon {
    return { lat, lon };
}

export function isSamePosition(first: LatLon, second: LatLon): boolean {
    return first.lat === second.lat && first.lon === second.lon;
}

export function isValidPosition({ lat, lon }: LatLon): boolean {
    return Math.abs(lat) <= 90 && Math.abs(lon) <= 180;
}

/** Haversine distance. */
export function getDistanceM(from: LatLon, to: LatLon): number {
    const latSine = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2);
    const lonSine = Math.sin(((to.lon - from.lon) * RADIANS_PER_DEGREE) / 2);
    const cosineProduct =
        Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE);
    const haversine = latSine * latSine + cosineProduct * lonSine * lonSine;
    return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(Math.min(1, haversine)));
}

export function getPathLengthM(path: LatLon[]): number {
    let lengthM = 0;
    for (let index = 1; index < path.length; index++) {
        lengthM += getDistanceM(path[index - 1], path[index]);
    }
    return lengthM;
}

/** Initial great-circle bearing, clockwise from true north. */
export function getBearingDeg(from: LatLon, to: LatLon): number {
    const fromLat = from.lat * RADIANS_PER_DEGREE;
    const toLat = to.lat * RADIANS_PER_DEGREE;
    const lonDelta = (to.lon - from.lon) * RADIANS_PER_DEGREE;
    const east = Math.sin(lonDelta) * Math.cos(toLat);
    const north =
        Math.cos(fromLat) * Math.sin(toLat) -
        Math.sin(fromLat) * Math.cos(toLat) * Math.cos(lonDelta);
    return normalizeBearing(Math.atan2(east, north) / RADIANS_PER_DEGREE);
}

/** Flat-earth approximation, valid for offsets of a few kilometres. */
export function offsetPosition(origin: LatLon, eastM: number, northM: number): LatLon {
    const metresPerLonDegree = METRES_PER_DEGREE * Math.cos(origin.lat * RADIANS_PER_DEGREE);
    return {
        lat: origin.lat + northM / METRES_PER_DEGREE,
        lon: wrapDegrees(origin.lon + eastM / metresPerLonDegree),
    };
}

export function offsetByBearing(origin: LatLon, bearingDeg: number, distanceM: number): LatLon {
    const bearing = bearingDeg * RADIANS_PER_DEGREE;
    return offsetPosition(origin, distanceM * Math.sin(bearing), distanceM * Math.cos(bearing));
}
