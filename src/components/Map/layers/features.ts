import { type Coordinate, toCoordinate } from '../../../geo/outline';
import type { LatLon } from '../../../geo/sphere';
import type { MapLayer, MapOverlay, OverlayLayer } from '../../../ports/mapView';
import { BRAND_COLORS } from '../../../theme/colors';

type LinePaint = NonNullable<MapLayer<'line'>['paint']>;

export function createPointFeature(
    position: LatLon,
    properties: GeoJSON.GeoJsonProperties = {},
): GeoJSON.Feature {
    return {
        type: 'Feature',
        properties,
        geometry: { type: 'Point', coordinates: toCoordinate(position) },
    };
}

export function createLineFeature(
    lines: Coordinate[][],
    properties: GeoJSON.GeoJsonProperties = {},
): GeoJSON.Feature {
    const coordinates = lines.filter((line) => line.length > 1);
    return { type: 'Feature', properties, geometry: { type: 'MultiLineString', coordinates } };
}

export function createOverlay(
    id: string,
    layers: OverlayLayer[],
    features: GeoJSON.Feature[],
): MapOverlay {
    return { id, layers, data: { type: 'FeatureCollection', features } };
}

export function createLineLayer(
    id: string,
    color: LinePaint['line-color'],
    width: number,
): MapLayer<'line'> {
    return {
        id,
        type: 'line',
        layout: { 'line-cap': 'round', 'line-join': 'round' },
        paint: { 'line-color': color, 'line-width': width },
    };
}

export function createDotLayer(id: string, paint: MapLayer<'circle'>['paint']): MapLayer<'circle'> {
    return {
        id,
        type: 'circle',
        paint: { 'circle-stroke-color': BRAND_COLORS.white, 'circle-stroke-width': 2, ...paint },
    };
}
