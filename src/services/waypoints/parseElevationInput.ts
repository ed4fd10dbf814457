import { toAsciiDigits } from '../../geo/numbers';

export const ELEVATION_RANGE_M = { min: -500, max: 9000 };

/** Parses a typed height in a unit of `unitSizeM`. Returns null for blank and NaN for bad input. */
export function parseElevationInput(input: string, unitSizeM: number): number | null {
    const text = toAsciiDigits(input)
        .replace(/[\s'’٬]/g, '')
        .replace(/[−–]/, '-');
    if (text === '') return null;
    // Nobody types a height to the millimetre, so a separator before three digits groups thousands.
    const decimalText = text.replace(/^(-?\d{1,2})[.,](\d{3})(?!\d)/, '$1$2').replace(/[,٫]/, '.');
    const eleM = /^-?\d+(\.\d+)?$/.test(decimalText) ? Number(decimalText) * unitSizeM : NaN;
    return eleM >= ELEVATION_RANGE_M.min && eleM <= ELEVATION_RANGE_M.max ? eleM : NaN;
}
