import { toMercatorY } from '../../src/geo/mercator';
import { interpolate } from '../../src/geo/numbers';
import type { LatLon } from '../../src/geo/sphere';

/** The summit of the sample hike. */
const SUMMIT = { lat: 45.458907, lon: 14.013851, eleM: 1014 };
/** The scale of the Mercator plane at the summit's latitude. */
export const METRES_PER_MERCATOR_DEGREE = 78_000;
const SUMMIT_Y = toMercatorY(SUMMIT.lat);

function hashCell(x: number, y: number): number {
    const mixed = Math.imul(x, 374_761_393) + Math.imul(y, 668_265_263);
    const hash = Math.imul(mixed ^ (mixed >>> 13), 1_274_126_177);
    return (hash ^ (hash >>> 16)) / 2 ** 31;
}

/** Smooth value noise between -1 and 1. */
function getNoise(x: number, y: number): number {
    const cellX = Math.floor(x);
    const cellY = Math.floor(y);
    const easeFraction = (fraction: number) =>
        fraction ** 3 * (fraction * (fraction * 6 - 15) + 10);
    const fractionX = easeFraction(x - cellX);
    return interpolate(
        interpolate(hashCell(cellX, cellY), hashCell(cellX + 1, cellY), fractionX),
        interpolate(hashCell(cellX, cellY + 1), hashCell(cellX + 1, cellY + 1), fractionX),
        easeFraction(y - cellY),
    );
}

/** Noise with features of about `wavelengthM`, faded out where pixels are too large to show it. */
export function getFeatureNoise(
    lon: number,
    mercatorY: number,
    wavelengthM: number,
    pixelM: number,
): number {
    const scale = METRES_PER_MERCATOR_DEGREE / wavelengthM;
    const visibility = Math.min(1, Math.max(0, wavelengthM / pixelM / 8 - 0.5));
    // The rotation hides the axes of the noise lattice.
    return (
        visibility &&
        visibility *
            getNoise((0.8 * lon + 0.6 * mercatorY) * scale, (0.8 * mercatorY - 0.6 * lon) * scale)
    );
}

export function getTerrainHeightM(lon: number, mercatorY: number, pixelM = 1): number {
    const sampleNoise = (wavelengthM: number) =>
        getFeatureNoise(lon, mercatorY, wavelengthM, pixelM);
    const summitDistanceM =
        Math.hypot(lon - SUMMIT.lon, mercatorY - SUMMIT_Y) * METRES_PER_MERCATOR_DEGREE;
    const getFalloff = (radiusM: number) => Math.exp(-((summitDistanceM / radiusM) ** 2));
    const regionalM =
        760 + 380 * sampleNoise(190_000) + 300 * sampleNoise(41_000) + 200 * sampleNoise(9000);
    const hillM = SUMMIT.eleM - 480 + 310 * getFalloff(2000) + 170 * getFalloff(560);
    const detailM =
        90 * sampleNoise(2300) * (1 - getFalloff(1200)) +
        32 * sampleNoise(620) +
        8 * sampleNoise(210);
    return interpolate(regionalM, hillM, getFalloff(6000)) + detailM * (1 - getFalloff(160));
}

export function getTerrainElevationM({ lat, lon }: LatLon): number {
    return getTerrainHeightM(lon, toMercatorY(lat));
}
