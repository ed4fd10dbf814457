import type { Bounds } from '../geo/bounds';
import type { ElevationProfile } from '../geo/elevationProfile';
import type { Outline } from '../geo/outline';
import type { TrackPoint } from '../geo/trackStatistics';

export const TRACK_KINDS = ['recorded', 'imported', 'planned'] as const;
export type TrackKind = (typeof TRACK_KINDS)[number];

export const TRACK_COLOURS = {
    red: '#D1406C',
    purple: '#7B3FB8',
    teal: '#2A9D87',
    blue: '#1C68D1',
    orange: '#E8710A',
    green: '#3B8A1E',
    brown: '#8D5A2B',
} as const;

export const DEFAULT_TRACK_COLOURS: Record<TrackKind, string> = {
    recorded: TRACK_COLOURS.red,
    imported: TRACK_COLOURS.purple,
    planned: TRACK_COLOURS.teal,
};

/** The fields of a track that do not derive from its points. */
export interface TrackAttributes {
    name: string;
    kind: TrackKind;
    createdAt: string;
    /** `#RRGGBB`. */
    colour: string;
    visible: boolean;
    isSample: boolean;
}

/** The fields of a track that derive from its points. */
export interface TrackSummary {
    pointCount: number;
    distanceM: number;
    ascentM: number;
    descentM: number;
    durationS: number | null;
    movingS: number | null;
    maxEleM: number | null;
    bounds: Bounds;
    /** SVG path data in a 100 × 100 box. */
    thumbnailPath: string;
    /** Equal for tracks with the same point count and the same first and last points. */
    fingerprint: string;
}

export interface Track extends TrackAttributes, TrackSummary {
    id: string;
}

export interface TrackShape {
    outline: Outline;
    profile: ElevationProfile;
}

export interface TrackDraft extends TrackAttributes {
    points: TrackPoint[];
}
