import type { Bounds } from '../../geo/bounds';

export const EUROPE_BOUNDS: Bounds = [-25, 34.5, 40, 71.5];

/** These boxes stay inside the land borders, because USGS tiles beyond them are blank images. */
export const USA_BOUNDS: Bounds[] = [
    // West and centre
    [-125, 32.75, -123.2, 48.2],
    [-123.2, 32.75, -95.2, 49],
    // Mexican border, west to east
    [-114.5, 32.45, -104.4, 32.75],
    [-112.9, 32, -111, 32.45],
    [-111, 31.35, -108.25, 32.45],
    [-108.25, 31.8, -104.4, 32.45],
    [-104.4, 29.9, -95.2, 32.75],
    [-103.6, 29.2, -102.9, 29.9],
    [-100.2, 28.3, -95.2, 29.9],
    [-98.9, 26.45, -95.2, 28.3],
    // Great Lakes to the Gulf, west to east
    [-95.2, 24.4, -86.2, 48],
    [-86.2, 24.4, -84.2, 46.4],
    [-84.2, 24.4, -83.2, 45.8],
    [-83.2, 24.4, -79.8, 41.65],
    // East coast and New England
    [-79.8, 31, -69.5, 42.8],
    [-78.9, 42.8, -76.2, 43.4],
    [-76.2, 42.8, -67.2, 44.1],
    [-74.9, 44.1, -67.2, 44.95],
    [-70.2, 44.95, -67.8, 46.1],
    [-69.3, 46.1, -67.8, 47.1],
    // Alaska and Hawaii
    [-168, 54, -141, 71.5],
    [-160.6, 18.8, -154.7, 22.3],
];
