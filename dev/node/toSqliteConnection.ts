import type BetterSqlite from 'better-sqlite3';
import type { SqliteConnection, SqlValue } from '../../src/ports/sqlite';

/** better-sqlite3 treats `?1` as a named parameter, which it binds from an object. */
function toBindings(sql: string, parameters: SqlValue[] = []) {
    if (!/\?\d/.test(sql)) return parameters;
    return Object.fromEntries(parameters.map((value, index) => [index + 1, value]));
}

/** Errors of the native module belong to another realm, where Jest does not recognize them. */
async function rethrowAsError<Result>(operation: () => Result): Promise<Result> {
    try {
        return operation();
    } catch (error) {
        throw new Error(String(error), { cause: error });
    }
}

export function toSqliteConnection(database: BetterSqlite.Database): SqliteConnection {
    return {
        runScript: (sql) => rethrowAsError(() => void database.exec(sql)),
        run: (sql, parameters) =>
            rethrowAsError(() => void database.prepare(sql).run(toBindings(sql, parameters))),
        query: <Row>(sql: string, parameters?: SqlValue[]) =>
            rethrowAsError(() => database.prepare(sql).all(toBindings(sql, parameters)) as Row[]),
    };
}
