import type { LatLon } from '../geo/sphere';

export const WAYPOINT_SYMBOLS = [
    'pin',
    'flag',
    'summit',
    'pass',
    'trailhead',
    'junction',
    'cairn',
    'viewpoint',
    'campsite',
    'hut',
    'shelter',
    'lodging',
    'picnic',
    'drinking-water',
    'spring',
    'waterfall',
    'swimming',
    'bridge',
    'cave',
    'forest',
    'wildlife',
    'ruins',
    'worship',
    'tower',
    'danger',
    'first-aid',
    'information',
    'toilets',
    'restaurant',
    'shop',
    'parking',
    'transport',
] as const;
export type WaypointSymbol = (typeof WAYPOINT_SYMBOLS)[number];

/** The sixteen display colours of Garmin's GPX extension. */
export const WAYPOINT_COLOURS = {
    darkRed: '#8B0000',
    red: '#FF0000',
    darkYellow: '#B5B820',
    yellow: '#FFFF00',
    darkGreen: '#006400',
    green: '#00FF00',
    darkCyan: '#008B8B',
    cyan: '#00FFFF',
    darkBlue: '#00008B',
    blue: '#0000FF',
    darkMagenta: '#8B008B',
    magenta: '#FF00FF',
    black: '#000000',
    darkGray: '#444444',
    lightGray: '#CCCCCC',
    white: '#FFFFFF',
} as const;
export type WaypointColour = keyof typeof WAYPOINT_COLOURS;
export const WAYPOINT_COLOUR_NAMES = Object.keys(WAYPOINT_COLOURS) as WaypointColour[];

export const ELEVATION_ORIGINS = ['dem', 'gpx', 'manual', 'none'] as const;

export interface WaypointDraft extends LatLon {
    name: string;
    eleM: number | null;
    eleSource: (typeof ELEVATION_ORIGINS)[number];
    symbol: WaypointSymbol;
    colour: WaypointColour;
    note: string;
    createdAt: string;
    isSample: boolean;
}

export interface Waypoint extends WaypointDraft {
    id: string;
}

export const WAYPOINT_DEFAULTS = {
    eleM: null,
    eleSource: 'none',
    symbol: 'pin',
    colour: 'darkCyan',
    note: '',
    isSample: false,
} as const satisfies Partial<WaypointDraft>;
