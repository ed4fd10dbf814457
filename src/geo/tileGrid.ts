import { tileToBBOX } from '@mapbox/tilebelt';
import type { Bounds } from './bounds';
import { toMercatorY } from './mercator';
import { clampToMapLatitude } from './viewport';

export interface Tile {
    z: number;
    x: number;
    y: number;
}

export interface TilePyramid {
    bbox: Bounds;
    minZoom: number;
    maxZoom: number;
}

/** Columns are unwrapped: `minX + columnCount` exceeds 2^z across the antimeridian. */
function getTileRange([west, south, east, north]: Bounds, z: number) {
    const gridSize = 2 ** z;
    const toColumn = (lon: number) => ((lon + 180) / 360) * gridSize;
    const toRow = (lat: number) => ((180 - toMercatorY(clampToMapLatitude(lat))) / 360) * gridSize;
    const minX = Math.floor(toColumn(west));
    const minY = Math.floor(toRow(north));
    return {
        minX,
        minY,
        columnCount: Math.min(gridSize, Math.max(1, Math.ceil(toColumn(east)) - minX)),
        rowCount: Math.max(1, Math.ceil(toRow(south)) - minY),
    };
}

export function countTiles({ bbox, minZoom, maxZoom }: TilePyramid): number {
    let tileCount = 0;
    for (let z = minZoom; z <= maxZoom; z++) {
        const { columnCount, rowCount } = getTileRange(bbox, z);
        tileCount += columnCount * rowCount;
    }
    return tileCount;
}

/** Lists the tiles from the lowest zoom up, so a partial download already gives an overview. */
export function listTiles({ bbox, minZoom, maxZoom }: TilePyramid): Tile[] {
    const tiles: Tile[] = [];
    for (let z = minZoom; z <= maxZoom; z++) {
        const { minX, minY, columnCount, rowCount } = getTileRange(bbox, z);
        for (let x = minX; x < minX + columnCount; x++) {
            for (let y = minY; y < minY + rowCount; y++) tiles.push({ z, x: x % 2 ** z, y });
        }
    }
    return tiles;
}

export function getTileBounds({ z, x, y }: Tile): Bounds {
    const [west, south, east, north] = tileToBBOX([x, y, z]);
    return [west, south, east, north];
}

/** MapLibre requests 256-pixel tiles one level deeper than the camera zoom. */
export function getTileZoom(cameraZoom: number): number {
    return Math.round(cameraZoom + 1);
}
