import * as fc from 'fast-check';
import { getMagneticHeadingDeg } from './heading';
import { RADIANS_PER_DEGREE, wrapDegrees } from './sphere';

function rotateAxes([first, second], degrees) {
    const [cosine, sine] = [Math.cos, Math.sin].map((evaluate) =>
        evaluate(degrees * RADIANS_PER_DEGREE),
    );
    return [first * cosine - second * sine, first * sine + second * cosine];
}

/** Expresses an east-north-up vector in the axes of a turned, pitched and rolled phone. */
function toDeviceAxes([east, north, up], headingDeg, pitchDeg, rollDeg) {
    const [right, forward] = rotateAxes([east, north], headingDeg);
    const [y, normal] = rotateAxes([forward, up], pitchDeg);
    const [x, z] = rotateAxes([right, normal], rollDeg);
    return { x, y, z };
}

test('the heading is independent of tilt', () => {
    const tilt = fc.integer({ min: -60, max: 60 });
    const property = fc.property(fc.integer({ min: 0, max: 359 }), tilt, tilt, (...attitude) => {
        const headingDeg = getMagneticHeadingDeg(
            toDeviceAxes([0, 21, -43], ...attitude),
            toDeviceAxes([0, 0, 9.8], ...attitude),
        );
        expect(wrapDegrees(headingDeg - attitude[0])).toBeCloseTo(0);
    });
    fc.assert(property, { seed: 4 });
});
