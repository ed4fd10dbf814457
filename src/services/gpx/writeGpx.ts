import XMLBuilder from 'fast-xml-builder';
import { splitSegments } from '../../geo/outline';
import type { TrackPoint } from '../../geo/trackStatistics';
import { normalizeText } from '../../model/text';
import type { TrackDraft } from '../../model/track';
import { WAYPOINT_COLOURS, type WaypointDraft } from '../../model/waypoint';
import type { LongTask } from '../LongTask';
import { toGarminColour } from './gpxColours';
import { GARMIN_SYMBOLS } from './gpxSymbols';
import type { GpxContent } from './readGpx';

const DOCUMENT_START = `<?xml version="1.0" encoding="UTF-8"?>
<gpx version="1.1" creator="Tarnway" xmlns="http://www.topografix.com/GPX/1/1"
 xmlns:gpxx="http://www.garmin.com/xmlschemas/GpxExtensions/v3"
 xmlns:osmand="https://osmand.net/docs/technical/osmand-file-formats/osmand-gpx"
 xmlns:tarnway="urn:tarnway:gpx:1">`;
const POINTS_PER_BATCH = 1000;

const textBuilder = new XMLBuilder({ ignoreAttributes: false });
/** Points hold only numbers and timestamps, which need no escaping. */
const pointBuilder = new XMLBuilder({ ignoreAttributes: false, processEntities: false });

export async function writeGpx({ tracks, waypoints }: GpxContent, task: LongTask): Promise<string> {
    const lines = [DOCUMENT_START];
    for (const [index, waypoint] of waypoints.entries()) {
        await task.reportProgress(index / waypoints.length);
        lines.push(textBuilder.build({ wpt: toWaypointElement(waypoint) }));
    }
    for (const track of tracks) {
        lines.push('<trk>', textBuilder.build(toTrackElements(track)));
        let writtenCount = 0;
        for (const segment of splitSegments(track.points)) {
            lines.push('<trkseg>');
            for (let start = 0; start < segment.length; start += POINTS_PER_BATCH) {
                await task.reportProgress((writtenCount + start) / track.points.length);
                const points = segment.slice(start, start + POINTS_PER_BATCH);
                lines.push(pointBuilder.build({ trkpt: points.map(toPointElement) }));
            }
            writtenCount += segment.length;
            lines.push('</trkseg>');
        }
        lines.push('</trk>');
    }
    return `${lines.join('\n')}\n</gpx>\n`;
}

/** xsd:decimal forbids the exponent that JavaScript prints below 1e-6. */
function formatDecimal(value: number): string {
    return value !== 0 && Math.abs(value) < 1e-6 ? value.toFixed(15) : String(value);
}

function toPointElement({ lat, lon, eleM, timeMs }: Omit<TrackPoint, 'segment'>) {
    return {
        '@_lat': formatDecimal(lat),
        // The schema excludes a longitude of exactly 180.
        '@_lon': formatDecimal(lon === 180 ? -180 : lon),
        ele: eleM === null ? undefined : formatDecimal(eleM),
        time: timeMs === null ? undefined : new Date(timeMs).toISOString(),
    };
}

function toWaypointElement(waypoint: WaypointDraft) {
    return {
        ...toPointElement({ ...waypoint, timeMs: Date.parse(waypoint.createdAt) }),
        name: normalizeText(waypoint.name) || undefined,
        desc: normalizeText(waypoint.note) || undefined,
        sym: GARMIN_SYMBOLS[waypoint.symbol],
        extensions: {
            'osmand:color': WAYPOINT_COLOURS[waypoint.colour],
            'tarnway:symbol': waypoint.symbol,
            'tarnway:eleSource': waypoint.eleSource,
        },
    };
}

function toTrackElements(track: TrackDraft) {
    return {
        name: normalizeText(track.name),
        extensions: {
            'gpxx:TrackExtension': { 'gpxx:DisplayColor': toGarminColour(track.colour) },
            'osmand:color': track.colour,
            'tarnway:kind': track.kind,
            'tarnway:createdAt': track.createdAt,
        },
    };
}
