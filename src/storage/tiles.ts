import type { SqlExecutor } from '../ports/sqlite';

export interface TileRecord {
    tileKey: string;
    /** 0 records that the provider has no such tile, so it is not requested again. */
    bytes: number;
    etag: string | null;
    expiresAtMs: number;
}

const MATCHES_KEYS = 'tileKey IN (SELECT value FROM json_each(?))';

export function selectTiles(sql: SqlExecutor, tileKeys: string[]): Promise<TileRecord[]> {
    return sql.query(`SELECT tileKey, bytes, etag, expiresAtMs FROM tiles WHERE ${MATCHES_KEYS}`, [
        JSON.stringify(tileKeys),
    ]);
}

export function selectLeastRecentlyUsedTiles(
    sql: SqlExecutor,
    limit: number,
): Promise<Pick<TileRecord, 'tileKey' | 'bytes'>[]> {
    return sql.query(
        'SELECT tileKey, bytes FROM tiles WHERE isPinned = 0 ORDER BY usedAtMs LIMIT ?',
        [limit],
    );
}

export async function selectTotalBytes(sql: SqlExecutor, isPinned: boolean): Promise<number> {
    const [{ bytes }] = await sql.query<{ bytes: number }>(
        'SELECT total(bytes) AS bytes FROM tiles WHERE isPinned = ?',
        [Number(isPinned)],
    );
    return bytes;
}

export function upsertTile(
    sql: SqlExecutor,
    { tileKey, bytes, etag, expiresAtMs }: TileRecord,
    usedAtMs: number,
): Promise<void> {
    return sql.run(
        `REPLACE INTO tiles (tileKey, bytes, etag, expiresAtMs, usedAtMs, isPinned)
        VALUES (?1, ?2, ?3, ?4, ?5, EXISTS (SELECT 1 FROM regionTiles WHERE tileKey = ?1))`,
        [tileKey, bytes, etag, expiresAtMs, usedAtMs],
    );
}

export function updateTileUse(
    sql: SqlExecutor,
    tileKeys: string[],
    usedAtMs: number,
): Promise<void> {
    return sql.run(`UPDATE tiles SET usedAtMs = ? WHERE ${MATCHES_KEYS}`, [
        usedAtMs,
        JSON.stringify(tileKeys),
    ]);
}

export function deleteAbsentTiles(sql: SqlExecutor): Promise<void> {
    return sql.run('DELETE FROM tiles WHERE bytes = 0');
}

/** Returns the keys that were deleted: those of `tileKeys` that no region pins. */
export async function deleteUnpinnedTiles(sql: SqlExecutor, tileKeys: string[]): Promise<string[]> {
    // The unary plus keeps the planner on the primary key instead of scanning tilesByUse.
    const rows = await sql.query<{ tileKey: string }>(
        `DELETE FROM tiles WHERE ${MATCHES_KEYS} AND +isPinned = 0 RETURNING tileKey`,
        [JSON.stringify(tileKeys)],
    );
    return rows.map((row) => row.tileKey);
}
