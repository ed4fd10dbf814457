import type { SqlExecutor } from '../ports/sqlite';

export function insertRegionTiles(
    sql: SqlExecutor,
    regionId: string,
    tileKeys: string[],
): Promise<void> {
    return sql.run(
        'INSERT OR IGNORE INTO regionTiles (regionId, tileKey) SELECT ?, value FROM json_each(?)',
        [regionId, JSON.stringify(tileKeys)],
    );
}

export async function selectPinningRegionIds(sql: SqlExecutor): Promise<string[]> {
    const rows = await sql.query<{ regionId: string }>('SELECT DISTINCT regionId FROM regionTiles');
    return rows.map((row) => row.regionId);
}

/** Deletes up to `limit` pins of the region and returns their tile keys. */
export async function deleteRegionTiles(
    sql: SqlExecutor,
    regionId: string,
    limit: number,
): Promise<string[]> {
    const rows = await sql.query<{ tileKey: string }>(
        `DELETE FROM regionTiles WHERE regionId = ?1
            AND tileKey IN (SELECT tileKey FROM regionTiles WHERE regionId = ?1 LIMIT ?2)
        RETURNING tileKey`,
        [regionId, limit],
    );
    return rows.map((row) => row.tileKey);
}
