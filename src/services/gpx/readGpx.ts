import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { getEncoding } from 'encoding-sniffer/sniffer';
import { normalizeText } from '../../model/text';
import { DEFAULT_TRACK_COLOURS, TRACK_KINDS, type TrackDraft } from '../../model/track';
import { ELEVATION_ORIGINS, WAYPOINT_DEFAULTS, type WaypointDraft } from '../../model/waypoint';
import type { LongTask } from '../LongTask';
import { GpxCollector, type GpxFeature } from './GpxCollector';
import { findNearestColour, parseColour } from './gpxColours';
import { GpxError } from './GpxError';
import { parseSymbol } from './gpxSymbols';
import { streamXml } from './streamXml';

export interface GpxContent {
    tracks: TrackDraft[];
    waypoints: WaypointDraft[];
}

interface Defaults {
    /** Names a track when neither it nor the document has a name. */
    trackName: string;
    createdAtMs: number;
}

/** Throws GpxError for any file that cannot be read completely. */
export async function readGpx(
    bytes: Uint8Array,
    defaults: Defaults,
    task: LongTask,
): Promise<GpxContent> {
    const xml = legacyHookDecode(bytes, getEncoding(bytes, { defaultEncoding: 'utf-8' }));
    const collector = new GpxCollector();
    await streamXml(extractDocument(xml), collector, task);

    const { trk, rte, wpt } = collector.features;
    const tracks = [...trk, ...rte]
        .filter((feature) => feature.points.length > 0)
        .map((feature) => toTrackDraft(feature, collector, defaults));
    const waypoints = wpt.map((feature) => toWaypointDraft(feature, defaults));
    if (tracks.length + waypoints.length === 0) throw new GpxError({ reason: 'noContent' });
    return { tracks, waypoints };
}

/** Rejects the common kinds of bad file before any parsing, and drops padding around the XML. */
function extractDocument(text: string): string {
    const xml = text.trim();
    if (xml === '') throw new GpxError({ reason: 'empty' });
    const root = /<((?:[\w.-]{1,40}:)?gpx)[\s/>]/i.exec(xml);
    if (!root) throw new GpxError({ reason: 'notGpx' });
    if (xml.slice(0, root.index).includes('<!ENTITY')) throw new GpxError({ reason: 'unsafe' });

    const closingTagIndex = xml.lastIndexOf(`</${root[1]}`);
    const closingTag = /^<\/(?:[\w.-]+:)?gpx\s*>/i.exec(xml.slice(closingTagIndex));
    if (closingTag) return xml.slice(0, closingTagIndex + closingTag[0].length);
    const isSelfClosing = xml[xml.indexOf('>', root.index) - 1] === '/';
    throw new GpxError({ reason: isSelfClosing ? 'noContent' : 'truncated' });
}

function getText({ fields }: GpxFeature, name: string): string {
    return normalizeText(fields.get(name) ?? '');
}

function toTrackDraft(feature: GpxFeature, document: GpxCollector, defaults: Defaults): TrackDraft {
    const exportedKind = getText(feature, 'extensions/kind');
    const exportedCreatedAtMs = Date.parse(getText(feature, 'extensions/createdat'));
    return {
        name:
            getText(feature, 'name') || normalizeText(document.documentName) || defaults.trackName,
        kind: TRACK_KINDS.find((kind) => kind === exportedKind) ?? 'imported',
        createdAt: new Date(exportedCreatedAtMs || defaults.createdAtMs).toISOString(),
        colour:
            parseColour(getText(feature, 'extensions/color')) ??
            parseColour(getText(feature, 'extensions/displaycolor')) ??
            parseColour(document.documentColour) ??
            DEFAULT_TRACK_COLOURS.imported,
        visible: true,
        isSample: false,
        points: feature.points,
    };
}

function toWaypointDraft(feature: GpxFeature, defaults: Defaults): WaypointDraft {
    const [{ lat, lon, eleM, timeMs }] = feature.points;
    const garminSymbol = getText(feature, 'sym');
    // Garmin states a waypoint's colour only inside symbol names such as "Flag, Red".
    const hexColour =
        parseColour(getText(feature, 'extensions/color')) ??
        parseColour(garminSymbol.split(',')[1]);
    const exportedOrigin = getText(feature, 'extensions/elesource');
    const notes = new Set([getText(feature, 'desc'), getText(feature, 'cmt')]);
    return {
        name: getText(feature, 'name'),
        lat,
        lon,
        eleM,
        eleSource:
            eleM === null
                ? 'none'
                : (ELEVATION_ORIGINS.find((origin) => origin === exportedOrigin) ?? 'gpx'),
        symbol:
            parseSymbol(getText(feature, 'extensions/symbol')) ??
            parseSymbol(garminSymbol) ??
            WAYPOINT_DEFAULTS.symbol,
        colour: hexColour ? findNearestColour(hexColour) : WAYPOINT_DEFAULTS.colour,
        note: [...notes].join('\n').trim(),
        createdAt: new Date(timeMs ?? defaults.createdAtMs).toISOString(),
        isSample: false,
    };
}
