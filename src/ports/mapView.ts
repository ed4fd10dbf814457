import type { LayerSpecification } from '@maplibre/maplibre-gl-style-spec';
import type { ComponentType, Ref } from 'react';
import type { ImageRequireSource } from 'react-native';
import type { LatLon } from '../geo/sphere';
import type { Camera } from '../geo/viewport';

type WithoutSource<Layer> = Layer extends unknown ? Omit<Layer, 'source'> : never;

/** A style-spec layer. The renderer attaches it to the source that lists it. */
export type MapLayer<Type extends LayerSpecification['type']> = WithoutSource<
    Extract<LayerSpecification, { type: Type }>
>;

export type OverlayLayer = MapLayer<'line' | 'circle' | 'symbol' | 'fill'>;

export interface MapOverlay {
    id: string;
    data: GeoJSON.FeatureCollection;
    layers: OverlayLayer[];
}

export interface MapTiles {
    /** Changes whenever any field other than `revision` does. */
    id: string;
    urlTemplate: string;
    maxZoom: number;
    /** Increases when tile files in view have been added. */
    revision: number;
    /** `raster-dem` tiles hold heights in the Terrarium encoding. */
    type: 'raster' | 'raster-dem';
    layers: MapLayer<'raster' | 'color-relief' | 'hillshade'>[];
}

export interface MapImage {
    source: ImageRequireSource;
    /** True for a signed distance field, which `icon-color` can tint. */
    sdf: boolean;
}

export interface MapHandle {
    moveCamera(camera: Camera, durationMs: number): void;
}

export interface MapViewProps {
    ref?: Ref<MapHandle>;
    accessibilityLabel: string;
    initialCamera: Camera;
    background: MapLayer<'background'>;
    tiles: MapTiles;
    /** Bottom to top. The list of ids stays constant while the map is mounted. */
    overlays: MapOverlay[];
    images: Record<string, MapImage>;
    isMoveEnabled: boolean;
    isRotateEnabled: boolean;
    onCameraMove(camera: Camera, isUserGesture: boolean): void;
    onCameraIdle(camera: Camera): void;
    onPress(position: LatLon): void;
}

export type MapViewComponent = ComponentType<MapViewProps>;
