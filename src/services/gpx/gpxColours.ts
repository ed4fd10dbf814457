import { WAYPOINT_COLOUR_NAMES, WAYPOINT_COLOURS, type WaypointColour } from '../../model/waypoint';

/** Reads a Garmin colour name, `RRGGBB` or `AARRGGBB` as `#RRGGBB`. */
export function parseColour(text = ''): string | undefined {
    const value = text.trim().toLowerCase();
    const hexDigits = /^#?(?:[\da-f]{2})?([\da-f]{6})$/.exec(value)?.[1];
    if (hexDigits) return `#${hexDigits.toUpperCase()}`;
    const name = WAYPOINT_COLOUR_NAMES.find((candidate) => candidate.toLowerCase() === value);
    return name && WAYPOINT_COLOURS[name];
}

export function findNearestColour(hexColour: string): WaypointColour {
    const channels = parseChannels(hexColour);
    const distances = WAYPOINT_COLOUR_NAMES.map((name) =>
        Math.hypot(
            ...parseChannels(WAYPOINT_COLOURS[name]).map((value, index) => value - channels[index]),
        ),
    );
    return WAYPOINT_COLOUR_NAMES[distances.indexOf(Math.min(...distances))];
}

export function toGarminColour(hexColour: string): string {
    const name = findNearestColour(hexColour);
    return name[0].toUpperCase() + name.slice(1);
}

function parseChannels(hexColour: string): number[] {
    const rgb = parseInt(hexColour.slice(1), 16);
    return [rgb >> 16, (rgb >> 8) & 0xff, rgb & 0xff];
}
