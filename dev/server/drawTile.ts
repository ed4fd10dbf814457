import { PNG } from 'pngjs';
import { clamp, interpolate } from '../../src/geo/numbers';
import type { Tile } from '../../src/geo/tileGrid';
import type { ProviderId } from '../../src/services/tiles/tileProviders';
import { getFeatureNoise, getTerrainHeightM, METRES_PER_MERCATOR_DEGREE } from './terrain';

type Rgb = number[];

interface Palette {
    ground: Rgb;
    forest: Rgb;
    water: Rgb;
    shading: number;
    contourOpacity: number;
    /** Strength of the speckle that imitates a photograph. */
    grain?: number;
    road?: Rgb;
}

const TILE_SIZE = 256;
const WATER_LEVEL_M = 380;
const CONTOUR_COLOR = [150, 110, 60];
const TOPOGRAPHIC: Palette = {
    ground: [247, 241, 226],
    forest: [203, 225, 184],
    water: [178, 212, 232],
    shading: 0.22,
    contourOpacity: 0.55,
};

const PALETTES: Record<Exclude<ProviderId, 'relief'>, Palette> = {
    topographic: TOPOGRAPHIC,
    usgs: TOPOGRAPHIC,
    contours: {
        ground: [243, 221, 176],
        forest: [169, 207, 136],
        water: [143, 200, 234],
        shading: 0.4,
        contourOpacity: 0.95,
    },
    street: {
        ground: [242, 239, 233],
        forest: [173, 209, 158],
        water: [170, 211, 223],
        shading: 0,
        contourOpacity: 0,
        road: [243, 178, 97],
    },
    satellite: {
        ground: [122, 124, 82],
        forest: [39, 69, 42],
        water: [18, 48, 63],
        shading: 0.7,
        contourOpacity: 0,
        grain: 0.16,
    },
    outdoors: {
        ground: [233, 240, 213],
        forest: [188, 221, 165],
        water: [156, 203, 234],
        shading: 0.3,
        contourOpacity: 0.3,
        road: [209, 52, 43],
    },
};

function mixColors(from: Rgb, to: Rgb, fraction: number): Rgb {
    return fraction <= 0
        ? from
        : from.map((channel, index) => interpolate(channel, to[index], Math.min(1, fraction)));
}

/** How much of a pixel a contour line covers; every fifth line is stronger. */
function getContourCoverage(heightM: number, risePerPixelM: number, pixelM: number): number {
    const intervalM = pixelM < 6 ? 10 : pixelM < 24 ? 20 : 100;
    const lineIndex = Math.round(heightM / intervalM);
    const distancePixels = Math.abs(heightM - lineIndex * intervalM) / (risePerPixelM + 1e-6);
    return lineIndex % 5 === 0
        ? clamp(1.15 - distancePixels, 0, 1)
        : 0.6 * clamp(0.9 - distancePixels, 0, 1);
}

/** Draws a tile of the made-up terrain as a PNG. Relief tiles hold Terrarium-encoded heights. */
export function drawTile(providerId: ProviderId, { z, x, y }: Tile): Buffer {
    const pixelDeg = 360 / 2 ** z / TILE_SIZE;
    const pixelM = pixelDeg * METRES_PER_MERCATOR_DEGREE;
    const toLon = (column: number) => (x * TILE_SIZE + column) * pixelDeg - 180;
    const toMercatorY = (row: number) => 180 - (y * TILE_SIZE + row) * pixelDeg;
    const stride = TILE_SIZE + 1;
    const heightsM = Float64Array.from({ length: stride * stride }, (_height, index) =>
        getTerrainHeightM(toLon(index % stride), toMercatorY(Math.floor(index / stride)), pixelM),
    );

    const getPixel = (column: number, row: number): Rgb => {
        const heightM = heightsM[row * stride + column];
        if (providerId === 'relief')
            return [
                (heightM + 32_768) >> 8,
                (heightM + 32_768) & 255,
                ((heightM + 32_768) % 1) * 256,
            ];
        const palette = PALETTES[providerId];
        if (heightM < WATER_LEVEL_M) return palette.water;

        const sampleNoise = (wavelengthM: number) =>
            getFeatureNoise(toLon(column) + 7, toMercatorY(row), wavelengthM, pixelM);
        const riseEastM = heightsM[row * stride + column + 1] - heightM;
        const riseSouthM = heightsM[(row + 1) * stride + column] - heightM;
        const forestCover = (760 - heightM + 130 * sampleNoise(1100) + 25 * sampleNoise(170)) / 45;
        const contourCoverage = getContourCoverage(
            heightM,
            Math.hypot(riseEastM, riseSouthM),
            pixelM,
        );
        let color = mixColors(palette.ground, palette.forest, forestCover);
        color = mixColors(color, CONTOUR_COLOR, palette.contourOpacity * contourCoverage);
        if (palette.road)
            color = mixColors(
                color,
                palette.road,
                2.5 - (Math.abs(sampleNoise(1900)) * 1900) / pixelM,
            );
        const slope = clamp(
            (riseEastM + riseSouthM) / Math.min(pixelM, 12 * Math.sqrt(pixelM)),
            -1,
            0.15,
        );
        const brightness =
            1 + palette.shading * slope + (palette.grain ?? 0) * sampleNoise(9 * pixelM);
        return color.map((channel) => clamp(channel * brightness, 0, 255));
    };

    const image = new PNG({ width: TILE_SIZE, height: TILE_SIZE });
    for (let index = 0; index < TILE_SIZE * TILE_SIZE; index++) {
        image.data.set(getPixel(index % TILE_SIZE, Math.floor(index / TILE_SIZE)), index * 4);
        image.data[index * 4 + 3] = 255;
    }
    return PNG.sync.write(image, { colorType: 2, filterType: 1, deflateLevel: 3 });
}
