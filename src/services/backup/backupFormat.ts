import * as z from 'zod';
import { isValidPosition } from '../../geo/sphere';
import { countTiles } from '../../geo/tileGrid';
import type { TrackPoint } from '../../geo/trackStatistics';
import { MAX_REGION_TILE_COUNT } from '../../model/region';
import {
    CACHE_MB_RANGE,
    LANGUAGES,
    MAP_STYLES,
    OFF_ROUTE_THRESHOLD_M_RANGE,
    UNIT_SYSTEMS,
} from '../../model/settings';
import { TRACK_KINDS } from '../../model/track';
import { ELEVATION_ORIGINS, WAYPOINT_COLOUR_NAMES, WAYPOINT_SYMBOLS } from '../../model/waypoint';
import { DOWNLOADABLE_STYLES } from '../tiles/tileProviders';

export const BACKUP_VERSION = 1;
export const BACKUP_APP_NAME = 'Tarnway';
export const MANIFEST_PATH = 'manifest.json';

export class BackupError extends Error {
    constructor(readonly reason: 'damaged' | 'foreign' | 'tooLarge' | 'newer') {
        super(`Backup rejected: ${reason}`);
    }
}

const timestamp = z.string().refine((text) => !Number.isNaN(Date.parse(text)));
const latitude = z.number().min(-90).max(90);
const longitude = z.number().min(-180).max(180);
const tileZoom = z.int().min(0).max(22);

export const identitySchema = z.object({
    app: z.literal(BACKUP_APP_NAME),
    version: z.int().min(1),
});

export const manifestSchema = identitySchema.extend({
    date: timestamp,
    /** CRC-32 of every other entry, by path. */
    checksums: z.record(z.string(), z.int()),
});

export const tracksSchema = z.array(
    z.object({
        id: z.string(),
        name: z.string(),
        kind: z.enum(TRACK_KINDS),
        createdAt: timestamp,
        colour: z.string().regex(/^#[\dA-F]{6}$/i),
        visible: z.boolean(),
        isSample: z.boolean(),
    }),
);

export const waypointsSchema = z.array(
    z.object({
        name: z.string(),
        lat: latitude,
        lon: longitude,
        eleM: z.number().nullable(),
        eleSource: z.enum(ELEVATION_ORIGINS),
        symbol: z.enum(WAYPOINT_SYMBOLS),
        colour: z.enum(WAYPOINT_COLOUR_NAMES),
        note: z.string(),
        createdAt: timestamp,
        isSample: z.boolean(),
    }),
);

export const regionsSchema = z.array(
    z
        .object({
            name: z.string(),
            style: z.enum(DOWNLOADABLE_STYLES),
            bbox: z.tuple([longitude, latitude, z.number().min(-180).max(540), latitude]),
            minZoom: tileZoom,
            maxZoom: tileZoom,
        })
        .refine(
            (region) =>
                region.minZoom <= region.maxZoom && countTiles(region) <= MAX_REGION_TILE_COUNT,
        ),
);

export const settingsSchema = z.object({
    language: z.enum(LANGUAGES),
    units: z.enum(UNIT_SYSTEMS),
    mapStyle: z.enum(MAP_STYLES),
    cacheMB: z.int().min(CACHE_MB_RANGE.min).max(CACHE_MB_RANGE.max),
    outdoorsKey: z.string(),
    offRouteThresholdM: z
        .int()
        .min(OFF_ROUTE_THRESHOLD_M_RANGE.min)
        .max(OFF_ROUTE_THRESHOLD_M_RANGE.max),
    beep: z.boolean(),
    vibrate: z.boolean(),
    keepScreenOn: z.boolean(),
});

type PointRow = [
    segment: number,
    lat: number,
    lon: number,
    eleM: number | null,
    timeMs: number | null,
];

/** A plain predicate, because a tuple schema per point would dominate the time of a restore. */
function isPointRow(row: unknown): row is PointRow {
    return (
        Array.isArray(row) &&
        Number.isInteger(row[0]) &&
        typeof row[1] === 'number' &&
        typeof row[2] === 'number' &&
        isValidPosition({ lat: row[1], lon: row[2] }) &&
        (row[3] === null || typeof row[3] === 'number') &&
        (row[4] === null || typeof row[4] === 'number')
    );
}

export const pointsSchema = z
    .custom<PointRow[]>((rows) => Array.isArray(rows) && rows.length > 0 && rows.every(isPointRow))
    .transform((rows) =>
        rows.map((row): TrackPoint => ({
            segment: row[0],
            lat: row[1],
            lon: row[2],
            eleM: row[3],
            timeMs: row[4],
        })),
    );

export function getPointsPath(trackId: string): string {
    return `points/${trackId}.json`;
}
