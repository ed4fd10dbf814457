import type { Bounds } from '../geo/bounds';
import type { Waypoint } from '../model/waypoint';
import type { SqlExecutor } from '../ports/sqlite';

type WaypointRow = Omit<Waypoint, 'isSample'> & { isSample: number };

const COLUMNS: (keyof Waypoint)[] = [
    'id',
    'name',
    'lat',
    'lon',
    'eleM',
    'eleSource',
    'symbol',
    'colour',
    'note',
    'createdAt',
    'isSample',
];

function toWaypoint(row: WaypointRow): Waypoint {
    return { ...row, isSample: row.isSample === 1 };
}

/** In insertion order. */
export async function selectWaypoints(sql: SqlExecutor): Promise<Waypoint[]> {
    return (await sql.query<WaypointRow>('SELECT * FROM waypoints ORDER BY rowid')).map(toWaypoint);
}

/** In insertion order. `bounds` may extend past the antimeridian on either side. */
export async function selectWaypointsInBounds(
    sql: SqlExecutor,
    bounds: Bounds,
): Promise<Waypoint[]> {
    const rows = await sql.query<WaypointRow>(
        `SELECT * FROM waypoints
        WHERE lat BETWEEN ?2 AND ?4
            AND (lon BETWEEN ?1 AND ?3 OR lon - 360 >= ?1 OR lon + 360 <= ?3)
        ORDER BY rowid`,
        bounds,
    );
    return rows.map(toWaypoint);
}

/** The first `limit` of the waypoints `ids` that have no height. */
export async function selectWaypointsWithoutElevation(
    sql: SqlExecutor,
    ids: string[],
    limit: number,
): Promise<Waypoint[]> {
    const rows = await sql.query<WaypointRow>(
        `SELECT * FROM waypoints
        WHERE id IN (SELECT value FROM json_each(?)) AND eleSource = 'none'
        ORDER BY rowid LIMIT ?`,
        [JSON.stringify(ids), limit],
    );
    return rows.map(toWaypoint);
}

export async function selectWaypoint(sql: SqlExecutor, id: string): Promise<Waypoint | null> {
    const [row] = await sql.query<WaypointRow>('SELECT * FROM waypoints WHERE id = ?', [id]);
    return row ? toWaypoint(row) : null;
}

export function upsertWaypoints(sql: SqlExecutor, waypoints: Waypoint[]): Promise<void> {
    // `WHERE true` stops SQLite from parsing ON CONFLICT as a join constraint.
    return sql.run(
        `INSERT INTO waypoints (${COLUMNS.join(', ')})
        SELECT ${COLUMNS.map((column) => `value ->> '${column}'`).join(', ')}
        FROM json_each(?) WHERE true
        ON CONFLICT (id) DO UPDATE
        SET ${COLUMNS.map((column) => `${column} = excluded.${column}`).join(', ')}`,
        [JSON.stringify(waypoints)],
    );
}

export function deleteWaypoint(sql: SqlExecutor, id: string): Promise<void> {
    return sql.run('DELETE FROM waypoints WHERE id = ?', [id]);
}

export function deleteAllWaypoints(sql: SqlExecutor): Promise<void> {
    return sql.run('DELETE FROM waypoints');
}
