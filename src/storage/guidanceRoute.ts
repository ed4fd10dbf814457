import { Route } from '../geo/Route';
import type { SqlExecutor } from '../ports/sqlite';

export async function selectGuidanceRoute(sql: SqlExecutor): Promise<Route | null> {
    const [row] = await sql.query<{ geometry: Uint8Array }>('SELECT geometry FROM guidanceRoute');
    return row ? Route.fromBytes(row.geometry) : null;
}

export function replaceGuidanceRoute(sql: SqlExecutor, route: Route | null): Promise<void> {
    return route
        ? sql.run('REPLACE INTO guidanceRoute (singleton, geometry) VALUES (1, ?)', [
              route.toBytes(),
          ])
        : sql.run('DELETE FROM guidanceRoute');
}
