export type SqlValue = string | number | null | Uint8Array;

export interface SqlExecutor {
    run(sql: string, parameters?: SqlValue[]): Promise<void>;
    query<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
}

export interface SqliteConnection extends SqlExecutor {
    /** Runs one or more statements that take no parameters. */
    runScript(sql: string): Promise<void>;
}

export type OpenSqlite = (fileName: string) => Promise<SqliteConnection>;
