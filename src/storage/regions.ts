import type { OfflineRegion } from '../model/region';
import type { SqlExecutor } from '../ports/sqlite';

/** In insertion order, which is also the order of the download queue. */
export async function selectRegions(sql: SqlExecutor): Promise<OfflineRegion[]> {
    const rows = await sql.query<Omit<OfflineRegion, 'bbox'> & { bbox: string }>(
        'SELECT * FROM regions ORDER BY rowid',
    );
    return rows.map((row) => ({ ...row, bbox: JSON.parse(row.bbox) }));
}

export function insertRegion(sql: SqlExecutor, region: OfflineRegion): Promise<void> {
    return sql.run(
        `INSERT INTO regions
            (id, name, style, bbox, minZoom, maxZoom, tileCount, bytes, state, progress, failure)
        VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)`,
        [
            region.id,
            region.name,
            region.style,
            JSON.stringify(region.bbox),
            region.minZoom,
            region.maxZoom,
            region.tileCount,
            region.bytes,
            region.state,
            region.progress,
            region.failure,
        ],
    );
}

export function updateRegionProgress(
    sql: SqlExecutor,
    { id, state, progress, bytes, failure }: OfflineRegion,
): Promise<void> {
    return sql.run(
        'UPDATE regions SET state = ?, progress = ?, bytes = ?, failure = ? WHERE id = ?',
        [state, progress, bytes, failure, id],
    );
}

export function deleteRegion(sql: SqlExecutor, id: string): Promise<void> {
    return sql.run('DELETE FROM regions WHERE id = ?', [id]);
}

export function deleteAllRegions(sql: SqlExecutor): Promise<void> {
    return sql.run('DELETE FROM regions');
}
