import { toLine } from '../../../geo/outline';
import { type LatLon, offsetByBearing } from '../../../geo/sphere';
import type { MapOverlay, OverlayLayer } from '../../../ports/mapView';
import type { LivePosition } from '../../../services/location/PositionTracker';
import { BRAND_COLORS } from '../../../theme/colors';
import { createDotLayer, createLineFeature, createOverlay, createPointFeature } from './features';

const ACCURACY_RING_STEP_DEG = 10;

const DIRECT_LINE_LAYERS: OverlayLayer[] = [
    {
        id: 'direct-line-dots',
        type: 'line',
        layout: { 'line-cap': 'round' },
        paint: { 'line-color': ['get', 'colour'], 'line-width': 5, 'line-dasharray': [0, 2] },
    },
];

const POSITION_LAYERS: OverlayLayer[] = [
    {
        id: 'position-accuracy',
        type: 'fill',
        filter: ['!', ['has', 'colour']],
        paint: { 'fill-color': BRAND_COLORS.petrol, 'fill-opacity': 0.16 },
    },
    {
        id: 'position-heading',
        type: 'symbol',
        filter: ['has', 'headingDeg'],
        layout: {
            'icon-image': 'heading-cone',
            'icon-size': 0.5,
            'icon-rotate': ['get', 'headingDeg'],
            'icon-rotation-alignment': 'map',
            'icon-allow-overlap': true,
            'icon-ignore-placement': true,
        },
    },
    {
        ...createDotLayer('position-dot', {
            'circle-color': ['get', 'colour'],
            'circle-radius': 8,
            'circle-stroke-width': 3,
        }),
        filter: ['has', 'colour'],
    },
];

/** The dotted line from the hiker to a target or back to the trail. */
export function createDirectLineOverlay(
    from: LatLon | null,
    to: LatLon | null,
    colour: string,
): MapOverlay {
    return createOverlay(
        'direct-line',
        DIRECT_LINE_LAYERS,
        from && to ? [createLineFeature([toLine([from, to])], { colour })] : [],
    );
}

export function createPositionOverlay(
    position: LivePosition | null,
    headingDeg: number | null,
    isStale: boolean,
): MapOverlay {
    if (!position) return createOverlay('position', POSITION_LAYERS, []);
    const ring = Array.from({ length: 360 / ACCURACY_RING_STEP_DEG + 1 }, (_item, index) =>
        offsetByBearing(position, (index * ACCURACY_RING_STEP_DEG) % 360, position.accuracyM),
    );
    return createOverlay('position', POSITION_LAYERS, [
        {
            type: 'Feature',
            properties: {},
            geometry: { type: 'Polygon', coordinates: [toLine(ring)] },
        },
        createPointFeature(position, {
            colour: isStale ? BRAND_COLORS.routeWalkedCasing : BRAND_COLORS.petrol,
            ...(headingDeg !== null && { headingDeg }),
        }),
    ]);
}
