import type { Settings } from '../model/settings';
import type { SqlExecutor } from '../ports/sqlite';

/** A setting has a row only after it was changed or restored; the rest keep their defaults. */
export async function selectSettings(sql: SqlExecutor): Promise<Partial<Settings>> {
    const [{ settings }] = await sql.query<{ settings: string }>(
        'SELECT json_group_object(name, json(value)) AS settings FROM settings',
    );
    return JSON.parse(settings);
}

/** A value restored from a backup never overwrites one that the user set on this phone. */
export async function upsertSettings(
    sql: SqlExecutor,
    settings: Partial<Settings>,
    origin: 'user' | 'backup',
): Promise<void> {
    for (const [name, value] of Object.entries(settings)) {
        await sql.run(
            `INSERT INTO settings (name, value, origin) VALUES (?, ?, ?)
            ON CONFLICT (name) DO UPDATE SET value = excluded.value, origin = excluded.origin
            WHERE excluded.origin = 'user' OR settings.origin = 'backup'`,
            [name, JSON.stringify(value), origin],
        );
    }
}

export function deleteAllSettings(sql: SqlExecutor): Promise<void> {
    return sql.run('DELETE FROM settings');
}
