import type { LatLon } from '../../../geo/sphere';
import { type Waypoint, WAYPOINT_COLOURS } from '../../../model/waypoint';
import type { MapOverlay, OverlayLayer } from '../../../ports/mapView';
import { BRAND_COLORS, getContrastColorName } from '../../../theme/colors';
import { createDotLayer, createOverlay, createPointFeature } from './features';
import type { MapImageName } from './mapImages';

export interface Marker extends LatLon {
    image: MapImageName;
    colour: string;
}

/** Below this zoom a marker is a plain dot, so that thousands of them stay legible and fast. */
const MIN_SYMBOL_ZOOM = 10;

function createMarkerLayers(id: string, radius: number): OverlayLayer[] {
    return [
        createDotLayer(`${id}-disc`, {
            'circle-color': ['get', 'colour'],
            'circle-radius': ['step', ['zoom'], 5, MIN_SYMBOL_ZOOM, radius],
        }),
        {
            id: `${id}-symbol`,
            type: 'symbol',
            minzoom: MIN_SYMBOL_ZOOM,
            layout: {
                'icon-image': ['get', 'image'],
                'icon-size': radius / 36,
                'icon-allow-overlap': true,
                'icon-ignore-placement': true,
            },
            paint: { 'icon-color': ['get', 'symbolColour'] },
        },
    ];
}

const MARKER_LAYERS = {
    waypoints: createMarkerLayers('waypoint', 14),
    destination: createMarkerLayers('destination', 14),
    highlight: createMarkerLayers('highlight', 19),
};

export function toWaypointMarker({ lat, lon, symbol, colour }: Waypoint): Marker {
    return { lat, lon, image: symbol, colour: WAYPOINT_COLOURS[colour] };
}

export function createMarkerOverlay(id: keyof typeof MARKER_LAYERS, markers: Marker[]): MapOverlay {
    const features = markers.map((marker) =>
        createPointFeature(marker, {
            image: marker.image,
            colour: marker.colour,
            symbolColour: BRAND_COLORS[getContrastColorName(marker.colour)],
        }),
    );
    return createOverlay(id, MARKER_LAYERS[id], features);
}
