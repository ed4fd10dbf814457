export const LANGUAGES = ['en', 'de', 'fr', 'es', 'pl', 'ar'] as const;
export type Language = (typeof LANGUAGES)[number];

export const UNIT_SYSTEMS = ['metric', 'imperial'] as const;
export type UnitSystem = (typeof UNIT_SYSTEMS)[number];

export const MAP_STYLES = [
    'topographic',
    'contours',
    'street',
    'satellite',
    'relief',
    'outdoors',
] as const;
export type MapStyle = (typeof MAP_STYLES)[number];
export const DEFAULT_MAP_STYLE: MapStyle = 'topographic';

export const CACHE_MB_RANGE = { min: 250, max: 2048 };
export const OFF_ROUTE_THRESHOLD_M_RANGE = { min: 20, max: 500 };
export const BYTES_PER_MB = 1024 * 1024;

export interface Settings {
    language: Language;
    units: UnitSystem;
    mapStyle: MapStyle;
    cacheMB: number;
    outdoorsKey: string;
    offRouteThresholdM: number;
    beep: boolean;
    vibrate: boolean;
    keepScreenOn: boolean;
}

export function isRightToLeft(language: Language): boolean {
    return language === 'ar';
}
