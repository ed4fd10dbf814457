import { type Bounds, getBounds } from '../../geo/bounds';
import { downsampleProfile, type ElevationProfile } from '../../geo/elevationProfile';
import { toMercatorY } from '../../geo/mercator';
import { createOutline, fromCoordinate, type Outline, simplifyLine } from '../../geo/outline';
import { getDistanceM, unwrapDegrees } from '../../geo/sphere';
import { accumulatePoint, createStatistics, type TrackPoint } from '../../geo/trackStatistics';
import type { TrackShape, TrackSummary } from '../../model/track';
import type { SqlExecutor } from '../../ports/sqlite';
import { POINT_BATCH_SIZE } from '../../storage/trackPoints';
import { updateTrackSummary } from '../../storage/tracks';
import { upsertTrackShape } from '../../storage/trackShapes';
import type { LongTask } from '../LongTask';

export interface TrackAnalysis extends TrackShape {
    summary: TrackSummary;
    overview: Outline;
}

const THUMBNAIL_SIZE = 100;
/** The overview deviates from the track by at most this fraction of its diagonal. */
const OVERVIEW_TOLERANCE = 1 / 150;

/** Two tracks are duplicates when point count and first and last position and time agree. */
export function getFingerprint(points: TrackPoint[]): string {
    const endPoints = [points[0], points[points.length - 1]].map(
        ({ lat, lon, timeMs }) => `${lat.toFixed(7)},${lon.toFixed(7)},${timeMs}`,
    );
    return [points.length, ...endPoints].join(';');
}

/** Derives all that lists and screens show, so that they never load points. */
export async function analyzeTrack(points: TrackPoint[], task: LongTask): Promise<TrackAnalysis> {
    const statistics = createStatistics();
    const fullProfile: ElevationProfile = { distancesM: [], elevationsM: [] };
    const outline: Outline = [];
    for (let start = 0; start < points.length; start += POINT_BATCH_SIZE) {
        await task.reportProgress(start / points.length);
        for (const point of points.slice(start, start + POINT_BATCH_SIZE)) {
            accumulatePoint(statistics, point);
            if (point.eleM === null) continue;
            fullProfile.distancesM.push(statistics.distanceM);
            fullProfile.elevationsM.push(point.eleM);
        }
        // Batches overlap by one point so that their lines join.
        outline.push(
            ...createOutline(points.slice(Math.max(0, start - 1), start + POINT_BATCH_SIZE)),
        );
    }

    const bounds = getBounds(outline.flat().map(fromCoordinate));
    const [west, south, east, north] = bounds;
    const diagonalM = getDistanceM({ lat: south, lon: west }, { lat: north, lon: east });
    const overview = outline.map((line) => simplifyLine(line, diagonalM * OVERVIEW_TOLERANCE));
    const { pointCount, distanceM, ascentM, descentM, durationS, movingS, maxEleM } = statistics;
    return {
        outline,
        overview,
        profile: downsampleProfile(fullProfile),
        summary: {
            pointCount,
            distanceM,
            ascentM,
            descentM,
            durationS: durationS > 0 ? durationS : null,
            movingS: durationS > 0 ? movingS : null,
            maxEleM,
            bounds,
            thumbnailPath: createThumbnailPath(overview, bounds),
            fingerprint: getFingerprint(points),
        },
    };
}

export async function storeTrackAnalysis(
    sql: SqlExecutor,
    trackId: string,
    analysis: TrackAnalysis,
): Promise<void> {
    await updateTrackSummary(sql, trackId, analysis.summary);
    await upsertTrackShape(sql, trackId, analysis);
}

function createThumbnailPath(outline: Outline, [west, south, east, north]: Bounds): string {
    const [southY, northY] = [toMercatorY(south), toMercatorY(north)];
    const [centerX, centerY] = [(west + east) / 2, (southY + northY) / 2];
    const scale = THUMBNAIL_SIZE / (Math.max(east - west, northY - southY) || 1);
    const toPixel = (offset: number) => Math.round(THUMBNAIL_SIZE / 2 + offset * scale);
    const subpaths = outline.map((line) =>
        line
            .map(
                ([lon, lat]) =>
                    `${toPixel(unwrapDegrees(lon, centerX) - centerX)} ${toPixel(centerY - toMercatorY(lat))}`,
            )
            .join('L'),
    );
    return `M${subpaths.join('M')}`;
}
