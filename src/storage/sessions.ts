import type { SqlExecutor } from '../ports/sqlite';

/** Each of these tables holds at most one row: the JSON state of the activity in progress. */
type SessionTable = 'recording' | 'guidance';

export async function selectSession<Session>(
    sql: SqlExecutor,
    table: SessionTable,
): Promise<Session | null> {
    const [row] = await sql.query<{ session: string }>(`SELECT session FROM ${table}`);
    return row ? JSON.parse(row.session) : null;
}

export function upsertSession(
    sql: SqlExecutor,
    table: SessionTable,
    session: object,
): Promise<void> {
    return sql.run(`REPLACE INTO ${table} (singleton, session) VALUES (1, ?)`, [
        JSON.stringify(session),
    ]);
}

export function deleteSession(sql: SqlExecutor, table: SessionTable): Promise<void> {
    return sql.run(`DELETE FROM ${table}`);
}
