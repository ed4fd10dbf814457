import { getMagneticHeadingDeg, isPlausibleField } from '../../geo/heading';
import { interpolate } from '../../geo/numbers';
import { unwrapDegrees } from '../../geo/sphere';
import type { CompassSensors, Heading } from '../../ports/compass';
import type { Unsubscribe } from '../../ports/subscription';

const SENSOR_SMOOTHING_FACTOR = 0.35;

/**
 * Reports a continuous heading: from 359° it goes on to 361°, so a dial turns the short way.
 * Resolves to null on a phone without the sensors.
 */
export async function watchHeading(
    sensors: CompassSensors,
    hasLocationPermission: boolean,
    onHeading: (heading: Heading) => void,
): Promise<Unsubscribe | null> {
    if (!(await sensors.isAvailable())) return null;
    let previousDegrees: number | null = null;
    const reportHeading = (heading: Heading, smoothingFactor: number) => {
        const from = previousDegrees ?? heading.degrees;
        previousDegrees = interpolate(from, unwrapDegrees(heading.degrees, from), smoothingFactor);
        onHeading({ ...heading, degrees: previousDegrees });
    };

    // The system reports only changes, so a smoothed value would stop short of the last one.
    if (hasLocationPermission)
        return sensors.watchSystemHeading((heading) => reportHeading(heading, 1));
    return sensors.watchVectors((field, up) => {
        const degrees = getMagneticHeadingDeg(field, up);
        if (Number.isNaN(degrees)) return;
        reportHeading(
            { degrees, reference: 'magnetic', needsCalibration: !isPlausibleField(field) },
            SENSOR_SMOOTHING_FACTOR,
        );
    });
}
