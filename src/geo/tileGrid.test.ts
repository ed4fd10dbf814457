import { pointToTile } from '@mapbox/tilebelt';
import * as fc from 'fast-check';
import { wrapDegrees } from './sphere';
import { countTiles, listTiles } from './tileGrid';

const pyramids = fc
    .tuple(
        fc.integer({ min: -1799, max: 1799 }),
        fc.integer({ min: -800, max: 600 }),
        fc.integer({ min: 1, max: 200 }),
        fc.integer({ min: 0, max: 7 }),
    )
    .map(([west, south, size, maxZoom]) => ({
        bbox: [west, south, west + size, south + size].map((tenths) => tenths / 10 + 0.001),
        minZoom: 0,
        maxZoom,
    }));

test('the count equals the number of distinct listed tiles', () => {
    const property = fc.property(pyramids, (pyramid) => {
        expect(new Set(listTiles(pyramid).map(JSON.stringify)).size).toBe(countTiles(pyramid));
    });
    fc.assert(property, { seed: 2 });
});

test('the list contains the tiles of both corners', () => {
    const property = fc.property(pyramids, (pyramid) => {
        const [west, south, east, north] = pyramid.bbox;
        for (const [lon, lat] of [
            [west, south],
            [east, north],
        ]) {
            const [x, y, z] = pointToTile(wrapDegrees(lon), lat, pyramid.maxZoom);
            expect(listTiles(pyramid)).toContainEqual({ z, x, y });
        }
    });
    fc.assert(property, { seed: 2 });
});
