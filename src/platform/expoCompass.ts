import { watchHeadingAsync } from 'expo-location';
import { Accelerometer, Magnetometer } from 'expo-sensors';
import { Platform } from 'react-native';
import type { Vector3 } from '../geo/heading';
import type { CompassSensors } from '../ports/compass';

const SENSOR_INTERVAL_MS = 60;
/** The system's value for "no true heading yet". Other negative values are valid on Android. */
const UNKNOWN_HEADING = -1;
const MIN_CALIBRATED_ACCURACY = 2;

export const expoCompass: CompassSensors = {
    isAvailable: async () =>
        (await Magnetometer.isAvailableAsync()) && Accelerometer.isAvailableAsync(),

    async watchSystemHeading(onHeading) {
        const subscription = await watchHeadingAsync(({ trueHeading, magHeading, accuracy }) => {
            const hasTrueHeading = trueHeading !== UNKNOWN_HEADING;
            onHeading({
                degrees: hasTrueHeading ? trueHeading : magHeading,
                reference: hasTrueHeading ? 'true' : 'magnetic',
                needsCalibration: accuracy < MIN_CALIBRATED_ACCURACY,
            });
        });
        return () => subscription.remove();
    },

    watchVectors(onVectors) {
        // At rest Android reports the force that opposes gravity, iOS gravity itself.
        const sign = Platform.OS === 'ios' ? -1 : 1;
        let up: Vector3 | null = null;
        Accelerometer.setUpdateInterval(SENSOR_INTERVAL_MS);
        Magnetometer.setUpdateInterval(SENSOR_INTERVAL_MS);
        const subscriptions = [
            Accelerometer.addListener(({ x, y, z }) => {
                up = { x: sign * x, y: sign * y, z: sign * z };
            }),
            Magnetometer.addListener((field) => {
                if (up) onVectors(field, up);
            }),
        ];
        return () => subscriptions.forEach((subscription) => subscription.remove());
    },
};
