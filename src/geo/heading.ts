import { normalizeBearing, RADIANS_PER_DEGREE } from './sphere';

export interface Vector3 {
    x: number;
    y: number;
    z: number;
}

export const COMPASS_POINTS = ['n', 'ne', 'e', 'se', 's', 'sw', 'w', 'nw'] as const;

/** The Earth's field measures 22 to 67 µT; anything else is interference or bad calibration. */
const MIN_FIELD_MICROTESLA = 20;
const MAX_FIELD_MICROTESLA = 70;

export function getCompassPoint(bearingDeg: number): (typeof COMPASS_POINTS)[number] {
    return COMPASS_POINTS[Math.round(normalizeBearing(bearingDeg) / 45) % COMPASS_POINTS.length];
}

/** Tilt-compensated heading of the device's y axis. Both vectors are in device axes. */
export function getMagneticHeadingDeg(field: Vector3, up: Vector3): number {
    const east = getCrossProduct(field, up);
    const north = getCrossProduct(up, east);
    return normalizeBearing(Math.atan2(east.y, north.y / getMagnitude(up)) / RADIANS_PER_DEGREE);
}

export function isPlausibleField(field: Vector3): boolean {
    const strength = getMagnitude(field);
    return strength >= MIN_FIELD_MICROTESLA && strength <= MAX_FIELD_MICROTESLA;
}

function getMagnitude({ x, y, z }: Vector3): number {
    return Math.hypot(x, y, z);
}

function getCrossProduct(a: Vector3, b: Vector3): Vector3 {
    return { x: a.y * b.z - a.z * b.y, y: a.z * b.x - a.x * b.z, z: a.x * b.y - a.y * b.x };
}
