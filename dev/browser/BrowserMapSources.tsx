import { Layer, type LayerProps, Source } from '@vis.gl/react-maplibre';
import { memo } from 'react';
import { OVERLAY_ANCHOR } from '../../src/platform/map/overlayAnchor';
import { useMountedRevisions } from '../../src/platform/map/useMountedRevisions';
import type { MapOverlay, MapTiles } from '../../src/ports/mapView';

export const OverlaySource = memo(function OverlaySource({ id, data, layers }: MapOverlay) {
    return (
        <Source id={id} type="geojson" data={data}>
            {layers.map((layer) => (
                <Layer key={layer.id} {...(layer as LayerProps)} />
            ))}
        </Source>
    );
});

export function TileSources({ tiles }: { tiles: MapTiles }) {
    const format =
        tiles.type === 'raster'
            ? { type: tiles.type }
            : ({ type: tiles.type, encoding: 'terrarium' } as const);
    return useMountedRevisions(tiles.revision).map((revision) => {
        const id = `${tiles.id}-${revision}`;
        return (
            <Source
                key={id}
                id={id}
                {...format}
                tiles={[tiles.urlTemplate]}
                maxzoom={tiles.maxZoom}
                tileSize={256}
            >
                {tiles.layers.map((layer) => (
                    <Layer
                        key={layer.id}
                        {...(layer as LayerProps)}
                        id={`${id}-${layer.id}`}
                        beforeId={OVERLAY_ANCHOR.id}
                    />
                ))}
            </Source>
        );
    });
}
