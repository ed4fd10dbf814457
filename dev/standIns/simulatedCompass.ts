import { RADIANS_PER_DEGREE } from '../../src/geo/sphere';
import type { CompassSensors } from '../../src/ports/compass';
import type { SimulatedPhone } from './SimulatedPhone';

const SAMPLE_INTERVAL_MS = 60;

export function createSimulatedCompass(phone: SimulatedPhone): CompassSensors {
    return {
        isAvailable: async () => phone.state.compass !== 'absent',

        async watchSystemHeading(onHeading) {
            const reportHeading = () => {
                const { headingDeg, compass } = phone.state;
                onHeading({
                    degrees: headingDeg,
                    reference: 'true',
                    needsCalibration: compass === 'disturbed',
                });
            };
            reportHeading();
            return phone.watchState(
                ({ headingDeg, compass }) => `${Math.round(headingDeg / 2)} ${compass}`,
                reportHeading,
            );
        },

        watchVectors(onVectors) {
            const timer = setInterval(() => {
                const heading = phone.state.headingDeg * RADIANS_PER_DEGREE;
                const z = phone.state.compass === 'disturbed' ? -140 : -42;
                onVectors(
                    { x: -22 * Math.sin(heading), y: 22 * Math.cos(heading), z },
                    { x: 0, y: 0, z: 1 },
                );
            }, SAMPLE_INTERVAL_MS);
            return () => clearInterval(timer);
        },
    };
}
