import { clamp, interpolate } from './numbers';
import { type LatLon, RADIANS_PER_DEGREE, unwrapDegrees, wrapDegrees } from './sphere';

/** The projection diverges at the poles. */
const MAX_LATITUDE = 89.999;

/** Mercator northing in the unit of longitude, so that both axes share one local scale. */
export function toMercatorY(lat: number): number {
    const radians = clamp(lat, -MAX_LATITUDE, MAX_LATITUDE) * RADIANS_PER_DEGREE;
    return Math.asinh(Math.tan(radians)) / RADIANS_PER_DEGREE;
}

export function toLatitude(mercatorY: number): number {
    return Math.atan(Math.sinh(mercatorY * RADIANS_PER_DEGREE)) / RADIANS_PER_DEGREE;
}

/** Interpolates along the straight line that the map draws between `from` and `to`. */
export function interpolatePosition(from: LatLon, to: LatLon, fraction: number): LatLon {
    return {
        lat: toLatitude(interpolate(toMercatorY(from.lat), toMercatorY(to.lat), fraction)),
        lon: wrapDegrees(interpolate(from.lon, unwrapDegrees(to.lon, from.lon), fraction)),
    };
}
