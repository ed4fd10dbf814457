import {
    type Bounds,
    containsPosition,
    doBoundsIntersect,
    getBoundsCenter,
} from '../../geo/bounds';
import { getTileBounds, type Tile } from '../../geo/tileGrid';
import { MAP_STYLES, type MapStyle } from '../../model/settings';
import { EUROPE_BOUNDS, USA_BOUNDS } from './topographicCoverage';

export type ProviderId = MapStyle | 'usgs';

/** `{year}` in `text` stands for the current year. */
export interface Credit {
    text: string;
    url: string;
}

interface TileProvider {
    urlTemplate: string;
    maxZoom: number;
    averageTileBytes: number;
    /** Whether the provider's terms allow region downloads. */
    allowsDownload: boolean;
    credits: Credit[];
}

const OSM_CREDIT = {
    text: '© OpenStreetMap contributors',
    url: 'https://www.openstreetmap.org/copyright',
};

/** Each style has the provider of the same id; `usgs` adds topographic detail in the USA. */
export const TILE_PROVIDERS: Record<ProviderId, TileProvider> = {
    topographic: {
        urlTemplate:
            'https://sgx.geodatenzentrum.de/wmts_topplus_open/tile/1.0.0/web/default/WEBMERCATOR/{z}/{y}/{x}.png',
        maxZoom: 16,
        averageTileBytes: 60_000,
        allowsDownload: true,
        credits: [
            {
                text: 'Kartendarstellung: © BKG ({year}) dl-de/by-2-0',
                url: 'https://www.govdata.de/dl-de/by-2-0',
            },
            {
                text: 'Datenquellen',
                url: 'https://sg.geodatenzentrum.de/web_public/gdz/datenquellen/datenquellen_topplusopen.html',
            },
        ],
    },
    usgs: {
        urlTemplate:
            'https://basemap.nationalmap.gov/arcgis/rest/services/USGSTopo/MapServer/tile/{z}/{y}/{x}',
        maxZoom: 16,
        averageTileBytes: 25_000,
        allowsDownload: true,
        credits: [
            {
                text: 'U.S. Geological Survey, National Geospatial Program',
                url: 'https://www.usgs.gov/',
            },
        ],
    },
    contours: {
        urlTemplate: 'https://tile.openmaps.fr/opentopomap/{z}/{x}/{y}.png',
        maxZoom: 17,
        averageTileBytes: 45_000,
        allowsDownload: false,
        credits: [
            { text: '© OpenTopoMap-R', url: 'https://github.com/sletuffe/OpenTopoMap' },
            { text: '❤️ Donation', url: 'https://openmaps.fr/donate' },
            { ...OSM_CREDIT, text: '© OpenStreetMap' },
        ],
    },
    street: {
        urlTemplate: 'https://tile.openstreetmap.org/{z}/{x}/{y}.png',
        maxZoom: 19,
        averageTileBytes: 20_000,
        allowsDownload: false,
        credits: [OSM_CREDIT],
    },
    satellite: {
        urlTemplate:
            'https://tiles.maps.eox.at/wmts/1.0.0/s2cloudless-2024_3857/default/g/{z}/{y}/{x}.jpg',
        maxZoom: 14,
        averageTileBytes: 16_500,
        allowsDownload: true,
        credits: [
            {
                text: 'EOxCloudless https://cloudless.eox.at by EOX IT Services GmbH (Contains modified Copernicus Sentinel data 2024)',
                url: 'https://cloudless.eox.at',
            },
        ],
    },
    relief: {
        urlTemplate: 'https://s3.amazonaws.com/elevation-tiles-prod/terrarium/{z}/{x}/{y}.png',
        maxZoom: 13,
        averageTileBytes: 100_000,
        allowsDownload: true,
        credits: [
            {
                text: 'Terrain Tiles: USGS, NOAA, Copernicus et al.',
                url: 'https://github.com/tilezen/joerd/blob/master/docs/attribution.md',
            },
        ],
    },
    outdoors: {
        urlTemplate: 'https://api.thunderforest.com/outdoors/{z}/{x}/{y}.png?apikey={key}',
        maxZoom: 19,
        averageTileBytes: 35_000,
        allowsDownload: false,
        credits: [
            { text: 'Maps © Thunderforest', url: 'https://www.thunderforest.com/' },
            { ...OSM_CREDIT, text: 'Data © OpenStreetMap contributors' },
        ],
    },
};

export const DOWNLOADABLE_STYLES = MAP_STYLES.filter(
    (style) => TILE_PROVIDERS[style].allowsDownload,
);

/** The deepest topographic level outside Europe and the USA. */
export const OVERVIEW_ZOOM = 12;

/** The deepest zoom level at which `style` has tiles anywhere in `bounds`. */
export function getMaxTileZoom(style: MapStyle, bounds: Bounds): number {
    const hasDetail =
        style !== 'topographic' ||
        [EUROPE_BOUNDS, ...USA_BOUNDS].some((area) => doBoundsIntersect(area, bounds));
    return hasDetail ? TILE_PROVIDERS[style].maxZoom : OVERVIEW_ZOOM;
}

/** True if `style` ends at the overview level at any corner of `bounds`. */
export function hasOverviewOnlyCorner(
    style: MapStyle,
    [west, south, east, north]: Bounds,
): boolean {
    return [west, east].some((lon) =>
        [south, north].some((lat) => getMaxTileZoom(style, [lon, lat, lon, lat]) === OVERVIEW_ZOOM),
    );
}

/** Null where no provider has the tile. */
export function getProviderId(style: MapStyle, tile: Tile): ProviderId | null {
    if (style !== 'topographic' || tile.z <= OVERVIEW_ZOOM) return style;
    const center = getBoundsCenter(getTileBounds(tile));
    if (containsPosition(EUROPE_BOUNDS, center)) return style;
    return USA_BOUNDS.some((area) => containsPosition(area, center)) ? 'usgs' : null;
}

export function getTileUrl(providerId: ProviderId, { z, x, y }: Tile, apiKey: string): string {
    return TILE_PROVIDERS[providerId].urlTemplate
        .replace('{z}', String(z))
        .replace('{x}', String(x))
        .replace('{y}', String(y))
        .replace('{key}', encodeURIComponent(apiKey));
}

export function getProviderCredits(providerId: ProviderId, nowMs: number): Credit[] {
    const year = String(new Date(nowMs).getFullYear());
    return TILE_PROVIDERS[providerId].credits.map((credit) => ({
        ...credit,
        text: credit.text.replace('{year}', year),
    }));
}

export function getMapCredits(style: MapStyle, bounds: Bounds, nowMs: number): Credit[] {
    const showsUsa =
        style === 'topographic' && USA_BOUNDS.some((area) => doBoundsIntersect(area, bounds));
    return [
        ...getProviderCredits(style, nowMs),
        ...(showsUsa ? getProviderCredits('usgs', nowMs) : []),
    ];
}
