import { interpolatePosition } from '../../geo/mercator';
import { getDistanceM, getPathLengthM, type LatLon } from '../../geo/sphere';
import type { TrackPoint } from '../../geo/trackStatistics';
import type { ElevationSource } from '../../ports/elevationSource';

/** The cell size of the elevation model; closer samples only repeat heights. */
const MIN_SAMPLE_SPACING_M = 90;
const TARGET_SAMPLE_COUNT = 150;

export function toPlannedPoints(
    positions: LatLon[],
    elevationsM: (number | null)[] = [],
): TrackPoint[] {
    return positions.map(({ lat, lon }, index) => ({
        lat,
        lon,
        segment: 0,
        eleM: elevationsM[index] ?? null,
        timeMs: null,
    }));
}

/** Returns the vertices and evenly spaced points between them, with their heights. */
export async function fetchProfilePoints(
    vertices: LatLon[],
    source: ElevationSource,
): Promise<TrackPoint[]> {
    const spacingM = Math.max(MIN_SAMPLE_SPACING_M, getPathLengthM(vertices) / TARGET_SAMPLE_COUNT);
    const samples = vertices.flatMap((vertex, index) => {
        const next = vertices[index + 1];
        const stepCount = next ? Math.max(1, Math.floor(getDistanceM(vertex, next) / spacingM)) : 1;
        return Array.from({ length: stepCount }, (_item, step) =>
            step === 0 ? vertex : interpolatePosition(vertex, next, step / stepCount),
        );
    });
    return toPlannedPoints(samples, await source.fetchElevations(samples));
}
