import type { TilePyramid } from '../geo/tileGrid';
import type { MapStyle } from './settings';

export const MAX_REGION_TILE_COUNT = 100_000;

export interface RegionDefinition extends TilePyramid {
    name: string;
    style: MapStyle;
}

export type RegionFailure = 'network' | 'server' | 'refused' | 'storage';

export interface OfflineRegion extends RegionDefinition {
    id: string;
    tileCount: number;
    bytes: number;
    state: 'queued' | 'downloading' | 'paused' | 'complete' | 'failed';
    /** 0 to 1. */
    progress: number;
    failure: RegionFailure | null;
}
