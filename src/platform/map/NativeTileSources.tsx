import { Layer, RasterDEMSource, RasterSource } from '@maplibre/maplibre-react-native';
import type { MapTiles } from '../../ports/mapView';
import { useMountedRevisions } from './useMountedRevisions';

const TILE_SIZE = 256;

/** A fresh source goes directly above the background, and so beneath the one that it replaces. */
export function NativeTileSources({
    tiles,
    backgroundId,
}: {
    tiles: MapTiles;
    backgroundId: string;
}) {
    return useMountedRevisions(tiles.revision).map((revision) => {
        const id = `${tiles.id}-${revision}`;
        const sourceProps = {
            id,
            tiles: [tiles.urlTemplate],
            maxzoom: tiles.maxZoom,
            tileSize: TILE_SIZE,
        };
        const layers = tiles.layers.map((layer, index) => (
            <Layer
                key={layer.id}
                {...layer}
                id={`${id}-${index}`}
                afterId={index === 0 ? backgroundId : `${id}-${index - 1}`}
            />
        ));
        return tiles.type === 'raster' ? (
            <RasterSource key={id} {...sourceProps}>
                {layers}
            </RasterSource>
        ) : (
            <RasterDEMSource key={id} {...sourceProps} encoding="terrarium">
                {layers}
            </RasterDEMSource>
        );
    });
}
