import type { Outline } from '../geo/outline';
import type { TrackShape } from '../model/track';
import type { SqlExecutor } from '../ports/sqlite';

/** `overview` is a coarser outline for tracks that are small on screen. */
export type OutlineDetail = 'outline' | 'overview';

export function upsertTrackShape(
    sql: SqlExecutor,
    trackId: string,
    { outline, overview, profile }: TrackShape & { overview: Outline },
): Promise<void> {
    return sql.run(
        'REPLACE INTO trackShapes (trackId, overview, profile, outline) VALUES (?, ?, ?, ?)',
        [trackId, JSON.stringify(overview), JSON.stringify(profile), JSON.stringify(outline)],
    );
}

export async function selectTrackShape(
    sql: SqlExecutor,
    trackId: string,
): Promise<TrackShape | null> {
    const [row] = await sql.query<{ outline: string; profile: string }>(
        'SELECT outline, profile FROM trackShapes WHERE trackId = ?',
        [trackId],
    );
    return row ? { outline: JSON.parse(row.outline), profile: JSON.parse(row.profile) } : null;
}

export async function selectOutlines(
    sql: SqlExecutor,
    trackIds: string[],
    detail: OutlineDetail,
): Promise<[trackId: string, outline: Outline][]> {
    const rows = await sql.query<{ trackId: string; lines: string }>(
        `SELECT trackId, ${detail} AS lines FROM trackShapes
        WHERE trackId IN (SELECT value FROM json_each(?))`,
        [JSON.stringify(trackIds)],
    );
    return rows.map((row) => [row.trackId, JSON.parse(row.lines)]);
}
