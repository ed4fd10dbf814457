import type { TrackPoint } from '../../geo/trackStatistics';
import { GpxError } from './GpxError';
import { parseElevation, parsePosition, parseTime } from './gpxValues';
import type { XmlHandler } from './streamXml';

/** A `wpt` with its single point, or a `trk` or `rte` with all of its points. */
export interface GpxFeature {
    /** Text of direct children by local name, and of extensions as `extensions/<local name>`. */
    fields: Map<string, string>;
    points: TrackPoint[];
}

const TEXT_ELEMENTS = new Set(['name', 'desc', 'cmt', 'sym', 'extensions']);

/** Collects the features of a GPX 1.0 or 1.1 document from parser events. */
export class GpxCollector implements XmlHandler {
    readonly features: Record<'wpt' | 'trk' | 'rte', GpxFeature[]> = { wpt: [], trk: [], rte: [] };
    documentName = '';
    /** OsmAnd states one colour for all tracks of a file. */
    documentColour = '';
    private feature: GpxFeature | null = null;
    private point: TrackPoint | null = null;
    private pointDepth = 0;
    private segment = 0;
    private usesDecimalCommas = false;

    handleElement(path: string[], attributes: Record<string, string> | undefined): void {
        const depth = path.length;
        const name = path[depth - 1];
        if (this.point && depth > this.pointDepth) {
            // Garmin stores the calculated path to the next route point as `gpxx:rpt` extensions.
            if (name === 'rpt' && path[2] === 'rtept') this.addPoint(attributes);
            return;
        }
        this.point = null;

        if (depth === 1 && name !== 'gpx') throw new GpxError({ reason: 'notGpx' });
        if (depth === 2) this.startFeature(name);
        if (!this.feature || path[2] === 'extensions') return;

        if (name === 'trkseg') {
            this.segment = (this.feature.points.at(-1)?.segment ?? -1) + 1;
        } else if (name === 'trkpt' || name === 'rtept' || (name === 'wpt' && depth === 2)) {
            this.point = this.addPoint(attributes);
            this.pointDepth = depth;
        }
    }

    handleText(path: string[], text: string): void {
        const depth = path.length;
        const name = path[depth - 1];
        const { point, feature } = this;
        if (point && depth === this.pointDepth + 1 && (name === 'ele' || name === 'time')) {
            if (name === 'ele') point.eleM ??= parseElevation(text, this.usesDecimalCommas);
            else point.timeMs ??= parseTime(text);
        } else if (!feature) {
            const isDocumentField = depth === 2 || (depth === 3 && path[1] === 'metadata');
            if (name === 'name' && isDocumentField) this.documentName += text;
            if (name === 'color' && depth === 3) this.documentColour = text;
        } else if (TEXT_ELEMENTS.has(path[2])) {
            const key = path[2] === 'extensions' ? `extensions/${name}` : path[2];
            const previousText = feature.fields.get(key) ?? '';
            // Several namespaces may state the same extension, such as a colour.
            if (path[2] === 'extensions' && previousText.trim() !== '') return;
            // CDATA sections and inline elements split the text into several events.
            feature.fields.set(key, previousText + text);
        }
    }

    private addPoint(attributes: Record<string, string> | undefined): TrackPoint {
        const { lat, lon } = parsePosition(attributes);
        this.usesDecimalCommas ||= attributes?.lat?.includes(',') === true;
        const point = { segment: this.segment, lat, lon, eleM: null, timeMs: null };
        this.feature?.points.push(point);
        return point;
    }

    private startFeature(name: string): void {
        this.feature = null;
        this.segment = 0;
        if (name !== 'wpt' && name !== 'trk' && name !== 'rte') return;
        this.feature = { fields: new Map(), points: [] };
        this.features[name].push(this.feature);
    }
}
