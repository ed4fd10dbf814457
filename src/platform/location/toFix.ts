import type { LocationObject } from 'expo-location';
import type { Device } from '../../ports/device';
import type { Fix } from '../../ports/location';

/** Large enough to fail every accuracy rule, and finite so that it survives JSON. */
const UNKNOWN_ACCURACY_M = 100_000;

/** Android reports a missing value as 0 and iOS as a negative number. */
function toPositiveOrNull(value: number | null): number | null {
    return value !== null && value > 0 ? value : null;
}

export function toFix(
    { timestamp, coords }: LocationObject,
    system: Device['system'],
    source: 'task' | 'watch',
): Fix {
    const hasAltitude =
        system === 'ios'
            ? toPositiveOrNull(coords.altitudeAccuracy) !== null
            : coords.altitude !== 0;
    return {
        timeMs: Math.round(timestamp),
        lat: coords.latitude,
        lon: coords.longitude,
        accuracyM: toPositiveOrNull(coords.accuracy) ?? UNKNOWN_ACCURACY_M,
        altitudeM: hasAltitude ? coords.altitude : null,
        // expo-location exports `ellipsoidalAltitude` to iOS tasks but `altitude` to iOS watches.
        altitudeDatum: system === 'ios' && source === 'watch' ? 'seaLevel' : 'ellipsoid',
        speedMps: toPositiveOrNull(coords.speed),
        courseDeg: toPositiveOrNull(coords.heading),
    };
}
