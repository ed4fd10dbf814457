import type { MapLayer, MapTiles } from '../../../ports/mapView';
import { LIGHT_COLORS } from '../../../theme/colors';

/** Shows wherever a tile is missing. */
export const GRID_BACKGROUND: MapLayer<'background'> = {
    id: 'grid',
    type: 'background',
    paint: { 'background-color': LIGHT_COLORS.background, 'background-pattern': 'grid' },
};

export const RASTER_TILES: Pick<MapTiles, 'type' | 'layers'> = {
    type: 'raster',
    layers: [{ id: 'raster', type: 'raster', paint: { 'raster-fade-duration': 0 } }],
};

export const RELIEF_TILES: Pick<MapTiles, 'type' | 'layers'> = {
    type: 'raster-dem',
    layers: [
        {
            id: 'relief-tint',
            type: 'color-relief',
            paint: {
                // prettier-ignore
                'color-relief-color': [
                    'interpolate', ['linear'], ['elevation'],
                    0, '#B5D3E3',
                    1, '#CFDDBF',
                    900, '#E9E4CB',
                    2000, '#DCCDB8',
                    3200, '#FFFFFF',
                ],
            },
        },
        { id: 'relief-shade', type: 'hillshade', paint: { 'hillshade-exaggeration': 0.5 } },
    ],
};
