import type { LatLon } from '../geo/sphere';

export interface ElevationSource {
    /** Returns metres above sea level in the order of `positions`; null where there is no data. */
    fetchElevations(positions: LatLon[]): Promise<(number | null)[]>;
}
