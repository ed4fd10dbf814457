import { getTimes } from 'suncalc';
import type { LatLon } from '../../geo/sphere';

interface DaylightOutlook {
    /** Null during polar day and polar night. */
    sunsetMs: number | null;
    isArrivalAfterSunset: boolean;
}

export function getDaylightOutlook(
    { lat, lon }: LatLon,
    nowMs: number,
    arrivalMs: number,
): DaylightOutlook {
    const { sunset, alwaysDown } = getTimes(new Date(nowMs), lat, lon);
    if (!sunset) return { sunsetMs: null, isArrivalAfterSunset: alwaysDown === true };
    return { sunsetMs: sunset.getTime(), isArrivalAfterSunset: arrivalMs > sunset.getTime() };
}
