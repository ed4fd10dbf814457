import type { Vector3 } from '../geo/heading';
import type { Unsubscribe } from './subscription';

export interface Heading {
    degrees: number;
    reference: 'true' | 'magnetic';
    needsCalibration: boolean;
}

export interface CompassSensors {
    isAvailable(): Promise<boolean>;
    /** The system's fused heading. Requires location permission. */
    watchSystemHeading(onHeading: (heading: Heading) => void): Promise<Unsubscribe>;
    /** The magnetic field in µT and the up direction, in device axes. Requires no permission. */
    watchVectors(onVectors: (field: Vector3, up: Vector3) => void): Unsubscribe;
}
