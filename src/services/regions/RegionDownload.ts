import { listTiles, type Tile } from '../../geo/tileGrid';
import type { OfflineRegion, RegionFailure } from '../../model/region';
import type { FeatureContext } from '../context';
import { TILE_PRIORITY, type TileDownloader } from '../tiles/TileDownloader';
import { getTileKey, RESERVED_BYTES, type TileStore } from '../tiles/TileStore';

export type DownloadResult = 'complete' | 'interrupted' | 'offline' | RegionFailure;

interface DownloadDependencies extends Pick<FeatureContext, 'clock' | 'network' | 'tileFiles'> {
    store: TileStore;
    downloader: TileDownloader;
    /** False once the region is paused or deleted. */
    isActive(): boolean;
    onProgress(progress: Pick<OfflineRegion, 'progress' | 'bytes'>): void;
}

const PIN_BATCH_SIZE = 1000;
/** Two connections with this pause make at most five requests a second. */
const CONNECTION_COUNT = 2;
const REQUEST_INTERVAL_MS = 400;
const ATTEMPTS_PER_TILE = 3;
const RETRY_DELAY_MS = 1000;
const MAX_CONSECUTIVE_ERRORS = 10;
const SPACE_CHECK_INTERVAL = 50;

const FAILURES = {
    refused: 'refused',
    throttled: 'server',
    serverError: 'server',
    networkError: 'network',
    storageError: 'storage',
} as const;

/** One pass over a region. The tile index is the only progress record, so resuming is a new pass. */
export class RegionDownload {
    private storedCount = 0;
    private storedBytes = 0;
    private consecutiveErrorCount = 0;
    private lastFailure: RegionFailure = 'server';
    private abortResult: DownloadResult | null = null;

    constructor(
        private readonly region: OfflineRegion,
        private readonly dependencies: DownloadDependencies,
    ) {}

    async run(): Promise<DownloadResult> {
        // The connections share one iterator, so each tile is taken once.
        const missingTiles = (await this.pinAndListMissingTiles()).entries();
        await Promise.all(
            Array.from({ length: CONNECTION_COUNT }, () => this.runConnection(missingTiles)),
        );
        if (this.storedCount === this.region.tileCount) {
            if (this.storedBytes > 0) return 'complete';
            // A provider that has no tile at all is failing, and Retry must ask it again.
            await this.dependencies.store.forgetAbsentTiles();
            return 'server';
        }
        if (!this.dependencies.isActive()) return 'interrupted';
        return this.abortResult ?? this.lastFailure;
    }

    /** Pinning comes first, so a tile found in the cache cannot be evicted afterwards. */
    private async pinAndListMissingTiles(): Promise<Tile[]> {
        const { store } = this.dependencies;
        const tiles = listTiles(this.region);
        const missingTiles: Tile[] = [];
        for (let start = 0; start < tiles.length; start += PIN_BATCH_SIZE) {
            const batch = tiles.slice(start, start + PIN_BATCH_SIZE);
            const tileKeys = batch.map((tile) => getTileKey(this.region.style, tile));
            await store.pinTiles(this.region.id, tileKeys);
            const records = await store.findTiles(tileKeys);
            missingTiles.push(...batch.filter((_tile, index) => !records.has(tileKeys[index])));
            records.forEach((record) => this.countStoredTile(record.bytes));
        }
        this.reportProgress();
        return missingTiles;
    }

    private async runConnection(missingTiles: Iterable<[number, Tile]>): Promise<void> {
        const { clock, tileFiles } = this.dependencies;
        for (const [index, tile] of missingTiles) {
            if (
                index % SPACE_CHECK_INTERVAL === 0 &&
                (await tileFiles.getFreeBytes()) < RESERVED_BYTES
            ) {
                this.abortResult = 'storage';
            }
            if (!this.shouldContinue()) return;
            await Promise.all([this.downloadWithRetries(tile), clock.sleep(REQUEST_INTERVAL_MS)]);
        }
    }

    /** A tile that keeps failing is skipped, so that it does not block the rest of the region. */
    private async downloadWithRetries(tile: Tile): Promise<void> {
        const { downloader, network } = this.dependencies;
        for (let attempt = 1; attempt <= ATTEMPTS_PER_TILE; attempt++) {
            const outcome = await downloader.downloadTile(this.region.style, tile, {
                priority: TILE_PRIORITY.region,
                isNeeded: () => this.shouldContinue(),
            });
            if (outcome.status === 'cancelled') return;
            if (outcome.status === 'stored') {
                this.consecutiveErrorCount = 0;
                this.countStoredTile(outcome.bytes);
                return this.reportProgress();
            }

            const failure = FAILURES[outcome.status];
            this.lastFailure = failure;
            this.consecutiveErrorCount++;
            if (failure === 'network' && !(await network.isOnline())) this.abortResult = 'offline';
            if (failure === 'storage' || this.consecutiveErrorCount >= MAX_CONSECUTIVE_ERRORS)
                this.abortResult ??= failure;
            if (!this.shouldContinue()) return;
            await this.waitWhileActive(
                outcome.status === 'throttled' ? outcome.retryAfterMs : RETRY_DELAY_MS * attempt,
            );
        }
    }

    /** Sleeps in steps, so that a long Retry-After does not delay a pause or a deletion. */
    private async waitWhileActive(durationMs: number): Promise<void> {
        for (
            let waitedMs = 0;
            waitedMs < durationMs && this.shouldContinue();
            waitedMs += RETRY_DELAY_MS
        ) {
            await this.dependencies.clock.sleep(RETRY_DELAY_MS);
        }
    }

    private shouldContinue(): boolean {
        return this.abortResult === null && this.dependencies.isActive();
    }

    private countStoredTile(bytes: number): void {
        this.storedCount++;
        this.storedBytes += bytes;
    }

    private reportProgress(): void {
        this.dependencies.onProgress({
            progress: this.storedCount / this.region.tileCount,
            bytes: this.storedBytes,
        });
    }
}
