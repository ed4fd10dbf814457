import type { TrackPoint } from '../geo/trackStatistics';
import type { SqlExecutor } from '../ports/sqlite';

/** Bounds how long one statement keeps a fix waiting for the database. */
export const POINT_BATCH_SIZE = 4000;

const TRACK_KEY = '(SELECT key FROM tracks WHERE id = ?1)';

/** JSON rows of `[segment, lat, lon, eleM, timeMs]`. Backups use the same form. */
export function serializePoints(points: TrackPoint[]): string {
    return JSON.stringify(
        points.map((point) => [point.segment, point.lat, point.lon, point.eleM, point.timeMs]),
    );
}

/** One statement per batch: passing rows as JSON avoids a native call per point. */
export async function insertTrackPoints(
    sql: SqlExecutor,
    trackId: string,
    firstSeq: number,
    points: TrackPoint[],
): Promise<void> {
    await sql.run(
        `INSERT INTO trackPoints (trackKey, seq, segment, lat, lon, eleM, timeMs)
        SELECT ${TRACK_KEY}, ?2 + key, value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4
        FROM json_each(?3)`,
        [trackId, firstSeq, serializePoints(points)],
    );
}

export async function selectTrackPoints(sql: SqlExecutor, trackId: string): Promise<TrackPoint[]> {
    const points: TrackPoint[] = [];
    let batch: TrackPoint[];
    do {
        batch = await sql.query<TrackPoint>(
            `SELECT segment, lat, lon, eleM, timeMs FROM trackPoints
            WHERE trackKey = ${TRACK_KEY} AND seq >= ?2 ORDER BY seq LIMIT ?3`,
            [trackId, points.length, POINT_BATCH_SIZE],
        );
        points.push(...batch);
    } while (batch.length === POINT_BATCH_SIZE);
    return points;
}

export async function deleteTrackPoints(sql: SqlExecutor, trackId: string): Promise<void> {
    const [{ lastSeq }] = await sql.query<{ lastSeq: number | null }>(
        `SELECT max(seq) AS lastSeq FROM trackPoints WHERE trackKey = ${TRACK_KEY}`,
        [trackId],
    );
    for (let seq = 0; seq <= (lastSeq ?? -1); seq += POINT_BATCH_SIZE) {
        await sql.run(`DELETE FROM trackPoints WHERE trackKey = ${TRACK_KEY} AND seq < ?2`, [
            trackId,
            seq + POINT_BATCH_SIZE,
        ]);
    }
}
