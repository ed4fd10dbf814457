import { type Outline, toLine } from '../../../geo/outline';
import type { LatLon } from '../../../geo/sphere';
import type { MapOverlay } from '../../../ports/mapView';
import { BRAND_COLORS } from '../../../theme/colors';
import {
    createDotLayer,
    createLineFeature,
    createLineLayer,
    createOverlay,
    createPointFeature,
} from './features';

const TRACK_LAYERS = [
    createLineLayer('track-casing', BRAND_COLORS.white, 7),
    createLineLayer('track-line', ['get', 'colour'], 4),
];
const RECORDING_LAYERS = {
    sealed: [createLineLayer('recording-sealed-line', BRAND_COLORS.alarm, 3.5)],
    tail: [createLineLayer('recording-tail-line', BRAND_COLORS.alarm, 3.5)],
};
const PLAN_LAYERS = [
    createLineLayer('plan-casing', BRAND_COLORS.white, 7),
    createLineLayer('plan-line', BRAND_COLORS.petrol, 4),
];
const DOT_LAYERS = [
    createDotLayer('dot', { 'circle-color': BRAND_COLORS.petrol, 'circle-radius': 6 }),
];

export function createTrackOverlay(tracks: { colour: string; outline: Outline }[]): MapOverlay {
    return createOverlay(
        'tracks',
        TRACK_LAYERS,
        tracks.map(({ colour, outline }) => createLineFeature(outline, { colour })),
    );
}

export function createRecordingOverlay(
    part: keyof typeof RECORDING_LAYERS,
    outline: Outline,
): MapOverlay {
    return createOverlay(`recording-${part}`, RECORDING_LAYERS[part], [createLineFeature(outline)]);
}

export function createPlanOverlay(vertices: LatLon[]): MapOverlay {
    return createOverlay('plan', PLAN_LAYERS, [createLineFeature([toLine(vertices)])]);
}

export function createDotOverlay(positions: LatLon[]): MapOverlay {
    return createOverlay(
        'dots',
        DOT_LAYERS,
        positions.map((position) => createPointFeature(position)),
    );
}
