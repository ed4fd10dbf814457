import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { PNG } from 'pngjs';
import type { WaypointSymbol } from '../../src/model/waypoint';
import { BRAND_COLORS, LIGHT_COLORS } from '../../src/theme/colors';
import { renderSvg, writeAsset } from './assetFiles';

const MAKI = '@mapbox/maki/icons';
const TEMAKI = '@rapideditor/temaki/icons';

const SYMBOL_SOURCES: Record<WaypointSymbol, string> = {
    pin: `${MAKI}/marker`,
    flag: `${MAKI}/embassy`,
    summit: `${MAKI}/mountain`,
    pass: `${TEMAKI}/saddle`,
    trailhead: `${TEMAKI}/sign_and_pedestrian`,
    junction: `${TEMAKI}/junction`,
    cairn: `${TEMAKI}/cairn`,
    viewpoint: `${MAKI}/viewpoint`,
    campsite: `${MAKI}/campsite`,
    hut: `${TEMAKI}/cabin`,
    shelter: `${MAKI}/shelter`,
    lodging: `${MAKI}/lodging`,
    picnic: `${MAKI}/picnic-site`,
    'drinking-water': `${MAKI}/drinking-water`,
    spring: `${MAKI}/water`,
    waterfall: `${MAKI}/waterfall`,
    swimming: `${MAKI}/swimming`,
    bridge: `${MAKI}/bridge`,
    cave: `${MAKI}/tunnel`,
    forest: `${MAKI}/park-alt1`,
    wildlife: `${MAKI}/veterinary`,
    ruins: `${TEMAKI}/ruins`,
    worship: `${MAKI}/place-of-worship`,
    tower: `${MAKI}/observation-tower`,
    danger: `${MAKI}/caution`,
    'first-aid': `${MAKI}/hospital`,
    information: `${MAKI}/information`,
    toilets: `${MAKI}/toilet`,
    restaurant: `${MAKI}/restaurant`,
    shop: `${MAKI}/grocery`,
    parking: `${MAKI}/parking`,
    transport: `${MAKI}/bus`,
};

const SDF_SIZE = 48;
const SDF_PADDING = 4;
const OVERSAMPLING = 4;
/** MapLibre's encoding: the edge is at alpha 0.75, and alpha changes by 1 over 8 pixels. */
const SDF_EDGE_ALPHA = 0.75;
const SDF_RADIUS = 8;

interface Glyph {
    size: number;
    paths: string[];
}

function readGlyph(source: string): Glyph {
    const svg = readFileSync(join(__dirname, '../../node_modules', `${source}.svg`), 'utf8');
    return {
        size: Number(/viewBox="0 0 (\d+)/.exec(svg)?.[1]),
        paths: [...svg.matchAll(/\sd="([^"]+)"/g)].map(([, path]) =>
            path.replace(/(&#x\w+;|\s)+/g, ' '),
        ),
    };
}

function renderDistanceField({ size, paths }: Glyph): Buffer {
    const padding = (size * SDF_PADDING) / (SDF_SIZE - 2 * SDF_PADDING);
    const viewBox = [-padding, -padding, size + 2 * padding, size + 2 * padding].join(' ');
    const width = SDF_SIZE * OVERSAMPLING;
    const { pixels } = renderSvg(
        paths.map((path) => `<path d="${path}"/>`).join(''),
        viewBox,
        width,
    );
    const isInside = (x: number, y: number) =>
        x >= 0 && x < width && pixels[(y * width + x) * 4 + 3] > 127;

    const image = new PNG({ width: SDF_SIZE, height: SDF_SIZE });
    const searchRadius = SDF_RADIUS * OVERSAMPLING;
    for (let index = 0; index < SDF_SIZE * SDF_SIZE; index++) {
        const centerX = ((index % SDF_SIZE) + 0.5) * OVERSAMPLING;
        const centerY = (Math.floor(index / SDF_SIZE) + 0.5) * OVERSAMPLING;
        const isCenterInside = isInside(centerX, centerY);
        let edgeDistance = searchRadius;
        for (let offsetY = -searchRadius; offsetY <= searchRadius; offsetY++) {
            for (let offsetX = -searchRadius; offsetX <= searchRadius; offsetX++) {
                if (isInside(centerX + offsetX, centerY + offsetY) === isCenterInside) continue;
                edgeDistance = Math.min(edgeDistance, Math.hypot(offsetX, offsetY) - 0.5);
            }
        }
        const alpha = SDF_EDGE_ALPHA + ((isCenterInside ? 1 : -1) * edgeDistance) / searchRadius;
        image.data[index * 4 + 3] = Math.round(255 * Math.min(1, Math.max(0, alpha)));
    }
    return PNG.sync.write(image);
}

export function writeMapImages(): void {
    const glyphs = Object.entries(SYMBOL_SOURCES).map(
        ([symbol, source]) => [symbol, readGlyph(source)] as const,
    );
    writeAsset('symbols/glyphs.json', JSON.stringify(Object.fromEntries(glyphs), null, 1));
    for (const [symbol, glyph] of glyphs)
        writeAsset(`symbols/${symbol}.png`, renderDistanceField(glyph));

    writeAsset('map/finish-flag.png', renderDistanceField(readGlyph(`${MAKI}/racetrack`)));
    writeAsset(
        'map/chevron.png',
        renderDistanceField({ size: 15, paths: ['M3 2.5 5.5 0 13 7.5 5.5 15 3 12.5 8 7.5Z'] }),
    );
    const cone = `<radialGradient id="fade" gradientUnits="userSpaceOnUse" cx="50" cy="50" r="50">
        <stop offset="0.2" stop-color="${BRAND_COLORS.petrol}" stop-opacity="0.7"/>
        <stop offset="1" stop-color="${BRAND_COLORS.petrol}" stop-opacity="0.15"/></radialGradient>
        <path d="M50 50 27 5.6A50 50 0 0 1 73 5.6Z" fill="url(#fade)"/>`;
    writeAsset('map/heading-cone.png', renderSvg(cone, '0 0 100 100', 160).asPng());
    const grid = `<rect width="32" height="32" fill="${LIGHT_COLORS.background}"/><path d="M0 .5H32M.5 0V32" stroke="#CBD6D4"/>`;
    writeAsset('map/grid.png', renderSvg(grid, '0 0 32 32', 32).asPng());
}
