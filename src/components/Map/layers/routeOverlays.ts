import { clamp } from '../../../geo/numbers';
import { simplifyLine } from '../../../geo/outline';
import type { Route } from '../../../geo/Route';
import type { MapLayer, MapOverlay, OverlayLayer } from '../../../ports/mapView';
import { BRAND_COLORS } from '../../../theme/colors';
import { createLineFeature, createLineLayer, createOverlay } from './features';

type Filter = NonNullable<MapLayer<'line'>['filter']>;

export interface DirectedRoute {
    route: Route;
    reversed: boolean;
}

/**
 * The route is sent to the renderer once, cut into sections that a filter colours as walked or
 * ahead. Only the section that holds the hiker is rebuilt for each fix.
 */
const SECTION_LENGTH_M = 1000;

export function getSectionIndex(progressM: number): number {
    return Math.floor(progressM / SECTION_LENGTH_M);
}

function createSectionFeature(
    { route, reversed }: DirectedRoute,
    fromM: number,
    toM: number,
): GeoJSON.Feature {
    const [startM, endM] = [fromM, toM].map((progressM) =>
        route.orientDistance(clamp(progressM, 0, route.lengthM), reversed),
    );
    return createLineFeature([simplifyLine(route.getLine(startM, endM))], {
        sectionIndex: getSectionIndex(fromM),
    });
}

export function createSectionCollection(
    directedRoute: DirectedRoute | null,
): GeoJSON.FeatureCollection {
    const features = directedRoute
        ? Array.from({ length: getSectionIndex(directedRoute.route.lengthM) + 1 }, (_item, index) =>
              createSectionFeature(
                  directedRoute,
                  index * SECTION_LENGTH_M,
                  (index + 1) * SECTION_LENGTH_M,
              ),
          )
        : [];
    return { type: 'FeatureCollection', features };
}

function createCasedLayers(id: string, casingColor: string, color: string): OverlayLayer[] {
    return [
        // A butt cap keeps the casing of one section from showing across the line of the next.
        {
            ...createLineLayer(`${id}-casing`, casingColor, 11),
            layout: { 'line-cap': 'butt', 'line-join': 'round' },
        },
        createLineLayer(`${id}-line`, color, 8),
    ];
}

function createWalkedLayers(id: string): OverlayLayer[] {
    return createCasedLayers(id, BRAND_COLORS.routeWalkedCasing, BRAND_COLORS.routeWalked);
}

function createAheadLayers(id: string): OverlayLayer[] {
    return [
        ...createCasedLayers(id, BRAND_COLORS.routeAheadCasing, BRAND_COLORS.routeAhead),
        {
            id: `${id}-chevrons`,
            type: 'symbol',
            layout: {
                'symbol-placement': 'line',
                'symbol-spacing': 36,
                // Line placement scales the minimum line length by this, also for icons.
                'text-size': 4,
                'icon-image': 'chevron',
                'icon-size': 0.2,
                'icon-allow-overlap': true,
                'icon-ignore-placement': true,
            },
            paint: { 'icon-color': BRAND_COLORS.white },
        },
    ];
}

export function createSectionOverlays(
    data: GeoJSON.FeatureCollection,
    sectionIndex: number,
): Record<'walked' | 'ahead', MapOverlay> {
    const applyFilter = (layers: OverlayLayer[], filter: Filter) =>
        layers.map((layer) => ({ ...layer, filter }));
    return {
        walked: {
            id: 'route-walked',
            data,
            layers: applyFilter(createWalkedLayers('route-walked'), [
                '<',
                ['get', 'sectionIndex'],
                sectionIndex,
            ]),
        },
        ahead: {
            id: 'route-ahead',
            data,
            layers: applyFilter(createAheadLayers('route-ahead'), [
                '>',
                ['get', 'sectionIndex'],
                sectionIndex,
            ]),
        },
    };
}

const CURRENT_WALKED_LAYERS = createWalkedLayers('section-walked');
const CURRENT_AHEAD_LAYERS = createAheadLayers('section-ahead');

export function createCurrentSectionOverlays(
    directedRoute: DirectedRoute | null,
    progressM: number,
): Record<'walked' | 'ahead', MapOverlay> {
    const sectionStartM = getSectionIndex(progressM) * SECTION_LENGTH_M;
    const createFeatures = (fromM: number, toM: number) =>
        directedRoute ? [createSectionFeature(directedRoute, fromM, toM)] : [];
    return {
        walked: createOverlay(
            'section-walked',
            CURRENT_WALKED_LAYERS,
            createFeatures(sectionStartM, progressM),
        ),
        ahead: createOverlay(
            'section-ahead',
            CURRENT_AHEAD_LAYERS,
            createFeatures(progressM, sectionStartM + SECTION_LENGTH_M),
        ),
    };
}
