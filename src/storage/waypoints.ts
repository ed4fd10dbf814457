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
