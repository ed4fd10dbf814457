import { openDatabaseAsync } from 'expo-sqlite';
import type { OpenSqlite } from '../ports/sqlite';

export const openExpoSqlite: OpenSqlite = async (fileName) => {
    const database = await openDatabaseAsync(fileName);
    return {
        runScript: (sql) => database.execAsync(sql),
        run: async (sql, parameters = []) => {
            await database.runAsync(sql, parameters);
        },
        query: (sql, parameters = []) => database.getAllAsync(sql, parameters),
    };
};
