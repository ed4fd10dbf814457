import { isValidPosition, type LatLon } from '../../geo/sphere';
import { GpxError } from './GpxError';

const MAX_QUOTED_LENGTH = 40;
/** Receivers and height models write values such as -32768 and 1e25 for "unknown". */
const ELEVATION_RANGE_M = { min: -1000, max: 30_000 };
const MISSING_VALUE = /^(nan|null|none|undefined|n\/a|-|)$/i;
const ISO_TIME =
    /^(\d{4})[-/](\d\d?)[-/](\d\d?)(?:[T ]+(\d\d?):(\d\d?)(?::(\d\d?(?:[.,]\d+)?))?)?\s*(?:Z|UTC|([+-])(\d\d):?(\d\d)?)?$/i;

function parseDecimal(text: string | undefined): number {
    if (!text?.trim()) return NaN;
    const value = Number(text);
    // Some exporters format numbers in the locale of the device.
    return Number.isNaN(value) ? Number(text.replace(',', '.').replace('−', '-')) : value;
}

export function parsePosition(attributes: Record<string, string> = {}): LatLon {
    const lat = attributes.lat ?? attributes.LAT ?? attributes.Lat;
    const lon = attributes.lon ?? attributes.LON ?? attributes.Lon;
    const position = { lat: parseDecimal(lat), lon: parseDecimal(lon) };
    if (isValidPosition(position)) return position;
    const value = `${lat || '?'}, ${lon || '?'}`.slice(0, MAX_QUOTED_LENGTH);
    throw new GpxError({ reason: 'invalidCoordinate', value });
}

export function parseElevation(text: string, usesDecimalCommas: boolean): number | null {
    const trimmed = text.trim();
    // Beside coordinates with decimal points, the comma of "1,234" could separate thousands.
    const isAmbiguous = !usesDecimalCommas && trimmed[trimmed.length - 4] === ',';
    const eleM = parseDecimal(trimmed);
    if (eleM < ELEVATION_RANGE_M.min || eleM > ELEVATION_RANGE_M.max) return null;
    if (Number.isFinite(eleM) && !isAmbiguous) return eleM;
    if (MISSING_VALUE.test(trimmed)) return null;
    throw new GpxError({ reason: 'invalidElevation', value: trimmed.slice(0, MAX_QUOTED_LENGTH) });
}

/** A time without a zone is UTC, as GPX defines it. */
export function parseTime(text: string): number | null {
    const trimmed = text.trim();
    const canonicalMs = trimmed[10] === 'T' && trimmed.endsWith('Z') ? Date.parse(trimmed) : NaN;
    if (!Number.isNaN(canonicalMs)) return canonicalMs;
    if (MISSING_VALUE.test(trimmed)) return null;

    const match = ISO_TIME.exec(trimmed);
    const [, year, month, day, hour, minute, second, , zoneHours, zoneMinutes] = Array.from(
        match ?? [],
        (group) => parseDecimal(group ?? '0'),
    );
    if (!match || month < 1 || month > 12 || day < 1 || day > 31 || hour > 24 || minute > 59) {
        throw new GpxError({ reason: 'invalidTime', value: trimmed.slice(0, MAX_QUOTED_LENGTH) });
    }
    const offsetMinutes = (match[7] === '-' ? -1 : 1) * (zoneHours * 60 + zoneMinutes);
    return Date.UTC(year, month - 1, day, hour, minute - offsetMinutes) + Math.round(second * 1000);
}
