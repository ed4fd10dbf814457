import type { Bounds } from '../geo/bounds';
import type { Track, TrackAttributes, TrackSummary } from '../model/track';
import type { SqlExecutor } from '../ports/sqlite';

/**
 * Only `saved` tracks are visible to the user. Long writes fill a `staged` track in batches and
 * publish it with one status change; `deleted` tracks are purged in batches afterwards.
 */
export type TrackStatus = 'recording' | 'staged' | 'saved' | 'deleted';

type BoundsColumns = Record<'west' | 'south' | 'east' | 'north', number>;
type TrackRow = Omit<Track, 'bounds' | 'visible' | 'isSample'> &
    BoundsColumns & { visible: number; isSample: number };

const SELECT_SAVED_TRACKS = `
    SELECT id, name, kind, createdAt, colour, visible, isSample, pointCount, distanceM, ascentM,
        descentM, durationS, movingS, maxEleM, west, south, east, north, thumbnailPath, fingerprint
    FROM tracks WHERE status = 'saved'`;

function toTrack({ west, south, east, north, ...row }: TrackRow): Track {
    return {
        ...row,
        visible: row.visible === 1,
        isSample: row.isSample === 1,
        bounds: [west, south, east, north],
    };
}

/** In insertion order. */
export async function selectTracks(sql: SqlExecutor): Promise<Track[]> {
    return (await sql.query<TrackRow>(`${SELECT_SAVED_TRACKS} ORDER BY key`)).map(toTrack);
}

export async function selectTrack(sql: SqlExecutor, id: string): Promise<Track | null> {
    const [row] = await sql.query<TrackRow>(`${SELECT_SAVED_TRACKS} AND id = ?`, [id]);
    return row ? toTrack(row) : null;
}

export async function selectVisibleTracks(
    sql: SqlExecutor,
    bounds: Bounds,
): Promise<{ id: string; colour: string; spanDeg: number }[]> {
    return sql.query(
        `SELECT id, colour, max(east - west, north - south) AS spanDeg FROM tracks
        WHERE status = 'saved' AND visible = 1 AND north >= ?2 AND south <= ?4
            AND (east >= ?1 AND west <= ?3 OR east - 360 >= ?1 OR west + 360 <= ?3)
        ORDER BY createdAt, key`,
        bounds,
    );
}

export async function selectTrackIds(sql: SqlExecutor, status: TrackStatus): Promise<string[]> {
    const rows = await sql.query<{ id: string }>('SELECT id FROM tracks WHERE status = ?', [
        status,
    ]);
    return rows.map((row) => row.id);
}

export async function selectFingerprints(sql: SqlExecutor): Promise<Set<string>> {
    const rows = await sql.query<{ fingerprint: string }>(
        "SELECT fingerprint FROM tracks WHERE status = 'saved'",
    );
    return new Set(rows.map((row) => row.fingerprint));
}

export function insertTrack(
    sql: SqlExecutor,
    id: string,
    status: TrackStatus,
    { name, kind, createdAt, colour, visible, isSample }: TrackAttributes,
): Promise<void> {
    return sql.run(
        `INSERT INTO tracks (id, status, name, kind, createdAt, colour, visible, isSample)
        VALUES (?, ?, ?, ?, ?, ?, ?, ?)`,
        [id, status, name, kind, createdAt, colour, Number(visible), Number(isSample)],
    );
}

export function updateTrackSummary(
    sql: SqlExecutor,
    id: string,
    summary: TrackSummary,
): Promise<void> {
    return sql.run(
        `UPDATE tracks SET pointCount = ?, distanceM = ?, ascentM = ?, descentM = ?, durationS = ?,
            movingS = ?, maxEleM = ?, west = ?, south = ?, east = ?, north = ?, thumbnailPath = ?,
            fingerprint = ?
        WHERE id = ?`,
        [
            summary.pointCount,
            summary.distanceM,
            summary.ascentM,
            summary.descentM,
            summary.durationS,
            summary.movingS,
            summary.maxEleM,
            ...summary.bounds,
            summary.thumbnailPath,
            summary.fingerprint,
            id,
        ],
    );
}

export type TrackChanges = Partial<Pick<Track, 'name' | 'colour' | 'visible'>>;

export function updateTrack(
    sql: SqlExecutor,
    id: string,
    { name, colour, visible }: TrackChanges,
): Promise<void> {
    return sql.run(
        `UPDATE tracks
        SET name = coalesce(?, name), colour = coalesce(?, colour), visible = coalesce(?, visible)
        WHERE id = ?`,
        [name ?? null, colour ?? null, visible === undefined ? null : Number(visible), id],
    );
}

export function updateTrackStatus(
    sql: SqlExecutor,
    ids: string[],
    status: TrackStatus,
): Promise<void> {
    return sql.run('UPDATE tracks SET status = ? WHERE id IN (SELECT value FROM json_each(?))', [
        status,
        JSON.stringify(ids),
    ]);
}

export function deleteTrack(sql: SqlExecutor, id: string): Promise<void> {
    return sql.run('DELETE FROM tracks WHERE id = ?', [id]);
}
