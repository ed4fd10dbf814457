import { WAYPOINT_SYMBOLS, type WaypointSymbol } from '../../model/waypoint';

export const GARMIN_SYMBOLS: Record<WaypointSymbol, string> = {
    pin: 'Pin, Blue',
    flag: 'Flag, Blue',
    summit: 'Summit',
    pass: 'Crossing',
    trailhead: 'Trail Head',
    junction: 'Intersection',
    cairn: 'Mile Marker',
    viewpoint: 'Scenic Area',
    campsite: 'Campground',
    hut: 'Lodge',
    shelter: 'Building',
    lodging: 'Lodging',
    picnic: 'Picnic Area',
    'drinking-water': 'Drinking Water',
    spring: 'Water Source',
    waterfall: 'Geographic place name, water',
    swimming: 'Swimming Area',
    bridge: 'Bridge',
    cave: 'Tunnel',
    forest: 'Forest',
    wildlife: 'Animal Tracks',
    ruins: 'Ghost Town',
    worship: 'Church',
    tower: 'Tall Tower',
    danger: 'Danger Area',
    'first-aid': 'Medical Facility',
    information: 'Information',
    toilets: 'Restroom',
    restaurant: 'Restaurant',
    shop: 'Convenience Store',
    parking: 'Parking Area',
    transport: 'Ground Transportation',
};

/** Garmin has no equivalent of these, so another app's "Tunnel" must not be read as a cave. */
const APPROXIMATED_SYMBOLS: WaypointSymbol[] = [
    'pass',
    'cairn',
    'shelter',
    'waterfall',
    'cave',
    'ruins',
];

const SYMBOLS_BY_NAME = new Map<string, WaypointSymbol>([
    ['hotel', 'lodging'],
    ['skull and crossbones', 'danger'],
    ['flag, red', 'flag'],
    ['flag, green', 'flag'],
    ...WAYPOINT_SYMBOLS.map((symbol) => [symbol, symbol] as const),
    ...WAYPOINT_SYMBOLS.filter((symbol) => !APPROXIMATED_SYMBOLS.includes(symbol)).map(
        (symbol) => [GARMIN_SYMBOLS[symbol].toLowerCase(), symbol] as const,
    ),
]);

/** Accepts a Garmin name or one of the app's own symbol ids. */
export function parseSymbol(name = ''): WaypointSymbol | undefined {
    return SYMBOLS_BY_NAME.get(name.trim().toLowerCase());
}
