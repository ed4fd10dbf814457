import type { CachedForecast } from '../model/forecast';
import type { Waypoint } from '../model/waypoint';
import type { SqlExecutor } from '../ports/sqlite';

/** A forecast is valid only for the position at which it was requested. */
function getLocationKey({ lat, lon }: Waypoint): string {
    return `${lat.toFixed(5)},${lon.toFixed(5)}`;
}

export async function selectCachedForecast(
    sql: SqlExecutor,
    waypoint: Waypoint,
): Promise<CachedForecast | null> {
    const [row] = await sql.query<{ fetchedAt: string; payload: string }>(
        'SELECT fetchedAt, payload FROM weatherCache WHERE waypointId = ? AND locationKey = ?',
        [waypoint.id, getLocationKey(waypoint)],
    );
    return row ? { fetchedAt: row.fetchedAt, forecast: JSON.parse(row.payload) } : null;
}

/** Stores nothing if the waypoint was deleted during the request. */
export function upsertCachedForecast(
    sql: SqlExecutor,
    waypoint: Waypoint,
    { fetchedAt, forecast }: CachedForecast,
): Promise<void> {
    return sql.run(
        `REPLACE INTO weatherCache (waypointId, locationKey, fetchedAt, payload)
        SELECT id, ?, ?, ? FROM waypoints WHERE id = ?`,
        [getLocationKey(waypoint), fetchedAt, JSON.stringify(forecast), waypoint.id],
    );
}
