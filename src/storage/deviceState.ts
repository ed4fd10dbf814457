import type { DeviceState } from '../model/deviceState';
import type { SqlExecutor } from '../ports/sqlite';

export async function selectDeviceState(sql: SqlExecutor): Promise<Partial<DeviceState>> {
    const [{ state }] = await sql.query<{ state: string }>(
        'SELECT json_group_object(name, json(value)) AS state FROM deviceState',
    );
    return JSON.parse(state);
}

export function upsertDeviceState(sql: SqlExecutor, changes: Partial<DeviceState>): Promise<void> {
    return sql.run(
        'REPLACE INTO deviceState (name, value) SELECT key, ?1 -> fullkey FROM json_each(?1)',
        [JSON.stringify(changes)],
    );
}
