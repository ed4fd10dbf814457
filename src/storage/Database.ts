import PQueue from 'p-queue';
import type { SqlExecutor, SqliteConnection, SqlValue } from '../ports/sqlite';

/**
 * One connection behind one queue. SQLite transactions belong to the connection, so an unqueued
 * statement would join whichever transaction happened to be open.
 */
export class Database implements SqlExecutor {
    private readonly queue = new PQueue({ concurrency: 1 });

    private constructor(private readonly connection: SqliteConnection) {}

    /** `migrations[n]` upgrades the schema from version n to version n + 1. */
    static async open(connection: SqliteConnection, migrations: string[]): Promise<Database> {
        await connection.runScript(`
            PRAGMA busy_timeout = 5000;
            PRAGMA journal_mode = WAL;
            PRAGMA synchronous = FULL;
            PRAGMA foreign_keys = ON;`);
        const database = new Database(connection);
        const [{ user_version: storedVersion }] = await connection.query<{ user_version: number }>(
            'PRAGMA user_version',
        );
        if (storedVersion > migrations.length) {
            throw new Error(
                `Schema version ${storedVersion} is newer than supported version ${migrations.length}`,
            );
        }
        for (let version = storedVersion; version < migrations.length; version++) {
            await database.runTransaction(() =>
                connection.runScript(
                    `${migrations[version]}; PRAGMA user_version = ${version + 1}`,
                ),
            );
        }
        return database;
    }

    run(sql: string, parameters?: SqlValue[]): Promise<void> {
        return this.queue.add(() => this.connection.run(sql, parameters));
    }

    query<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]> {
        return this.queue.add(() => this.connection.query<Row>(sql, parameters));
    }

    /** `work` must use the executor it receives; calling this Database from it would deadlock. */
    runTransaction<Result>(work: (transaction: SqlExecutor) => Promise<Result>): Promise<Result> {
        return this.queue.add(async () => {
            await this.connection.runScript('BEGIN IMMEDIATE');
            try {
                const result = await work(this.connection);
                await this.connection.runScript('COMMIT');
                return result;
            } catch (error) {
                // After SQLITE_FULL the transaction is already rolled back and ROLLBACK fails.
                await this.connection.runScript('ROLLBACK').catch(() => undefined);
                throw error;
            }
        });
    }
}
