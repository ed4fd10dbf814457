import { readFile, stat } from 'node:fs/promises';
import { basename, join } from 'node:path';
import BetterSqlite from 'better-sqlite3';
import type { LocationObject } from 'expo-location';
import type { FeaturePorts } from '../../src/ports';
import type { InputFile } from '../../src/ports/files';
import type { SqliteConnection } from '../../src/ports/sqlite';
import { type CoreServices, createCoreServices } from '../../src/services/createCoreServices';
import { createServices, type Services } from '../../src/services/createServices';
import { createSimulatedCorePorts } from '../standIns/createSimulatedCorePorts';
import { createSimulatedCompass } from '../standIns/simulatedCompass';
import { createSimulatedNetwork } from '../standIns/simulatedDevice';
import { deliverLocations } from '../standIns/simulatedLocation';
import { ALL_PERMISSIONS, type PhoneState, SimulatedPhone } from '../standIns/SimulatedPhone';
import { toSqliteConnection } from './toSqliteConnection';

interface InstallationOptions {
    phoneState?: Partial<PhoneState>;
    ports?: Partial<FeaturePorts>;
    /** The databases are in memory when this is omitted. */
    dataDirectory?: string;
}

interface Runtime {
    core?: Promise<CoreServices>;
    services?: Promise<Services>;
    beforeWrite?(): void;
}

export async function toInputFile(path: string): Promise<InputFile> {
    return {
        name: basename(path),
        sizeBytes: (await stat(path)).size,
        readBytes: () => readFile(path),
    };
}

function rejectUnavailable(): Promise<never> {
    return Promise.reject(new Error('This port has no stand-in; pass one in options.ports'));
}

/** The app's real services on a simulated phone, with storage that survives `killProcess`. */
export class NodeInstallation {
    readonly phone: SimulatedPhone;
    readonly tileFiles = new Map<string, Uint8Array>();
    readonly backgroundErrors: unknown[] = [];
    freeBytes = 64e9;
    private readonly databases = new Map<string, BetterSqlite.Database>();
    private runtime: Runtime = {};

    constructor(private readonly options: InstallationOptions = {}) {
        this.phone = new SimulatedPhone({ ...ALL_PERMISSIONS, ...options.phoneState });
    }

    /** Boots what the location task boots. */
    getCoreServices(): Promise<CoreServices> {
        this.runtime.core ??= this.bootCore();
        return this.runtime.core;
    }

    /** Boots what opening the app boots. */
    getServices(): Promise<Services> {
        this.runtime.services ??= this.getCoreServices().then((core) =>
            createServices(core, this.createFeaturePorts()),
        );
        return this.runtime.services;
    }

    deliverLocations(locations: LocationObject[]): Promise<void> {
        return deliverLocations(this.phone, locations, async (fixes) =>
            (await this.getCoreServices()).hike.handleFixes(fixes),
        );
    }

    /** Drops the runtime with no shutdown. Its pending work never touches the databases again. */
    killProcess(): void {
        this.runtime = {};
        this.phone.events.all.clear();
        for (const database of this.databases.values()) {
            if (database.inTransaction) database.exec('ROLLBACK');
        }
    }

    /** Kills the process once `writeCount` more statements have been written. */
    killProcessAfterWrites(writeCount: number): Promise<void> {
        let remainingCount = writeCount;
        return new Promise((resolve) => {
            this.runtime.beforeWrite = () => {
                if (remainingCount-- > 0) return;
                this.killProcess();
                resolve();
            };
        });
    }

    getDatabase(fileName: string): BetterSqlite.Database {
        const { dataDirectory } = this.options;
        const database =
            this.databases.get(fileName) ??
            new BetterSqlite(dataDirectory ? join(dataDirectory, fileName) : ':memory:');
        this.databases.set(fileName, database);
        return database;
    }

    private async bootCore(): Promise<CoreServices> {
        const { phone } = this;
        const skipTime = async (durationMs: number) =>
            phone.setTime(phone.state.timeMs + durationMs);
        const core = await createCoreServices(
            createSimulatedCorePorts(phone, async (name) => this.openConnection(name), skipTime),
        );
        core.events.on('backgroundError', (error) => this.backgroundErrors.push(error));
        return core;
    }

    private openConnection(fileName: string): SqliteConnection {
        const connection = toSqliteConnection(this.getDatabase(fileName));
        const { runtime } = this;
        const runUnlessKilled = <Result>(call: () => Promise<Result>) =>
            runtime === this.runtime ? call() : new Promise<Result>(() => undefined);
        return {
            runScript: (sql) => runUnlessKilled(() => connection.runScript(sql)),
            run: (sql, parameters) => {
                runtime.beforeWrite?.();
                return runUnlessKilled(() => connection.run(sql, parameters));
            },
            query: (sql, parameters) => runUnlessKilled(() => connection.query(sql, parameters)),
        };
    }

    private createFeaturePorts(): FeaturePorts {
        return {
            compass: createSimulatedCompass(this.phone),
            network: createSimulatedNetwork(this.phone),
            elevationSource: { fetchElevations: rejectUnavailable },
            weatherSource: { fetchForecast: rejectUnavailable },
            tileSource: { fetchTile: async () => ({ status: 'networkError' }) },
            links: {
                openUrl: rejectUnavailable,
                shareText: rejectUnavailable,
                subscribeToIncoming: () => () => undefined,
            },
            files: {
                pickFiles: rejectUnavailable,
                shareFile: rejectUnavailable,
                readSampleHike: () => readFile('assets/sample/zbevnica.gpx'),
            },
            tileFiles: {
                baseUrl: 'memory://tiles',
                writeTile: async (tileKey, bytes) => {
                    if (this.phone.state.isDiskFull)
                        throw new Error('ENOSPC: no space left on device');
                    this.tileFiles.set(tileKey, bytes);
                },
                deleteTiles: async (tileKeys) =>
                    tileKeys.forEach((tileKey) => this.tileFiles.delete(tileKey)),
                getFreeBytes: async () => this.freeBytes,
            },
            ...this.options.ports,
        };
    }
}
