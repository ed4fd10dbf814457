import PQueue from 'p-queue';
import type { Tile } from '../../geo/tileGrid';
import { BYTES_PER_MB, type MapStyle } from '../../model/settings';
import type { Database } from '../../storage/Database';
import {
    deleteRegionTiles,
    insertRegionTiles,
    selectPinningRegionIds,
} from '../../storage/regionTiles';
import {
    deleteAbsentTiles,
    deleteUnpinnedTiles,
    selectLeastRecentlyUsedTiles,
    selectTiles,
    selectTotalBytes,
    type TileRecord,
    updateTileUse,
    upsertTile,
} from '../../storage/tiles';
import type { FeatureContext } from '../context';
import { LongTask } from '../LongTask';

/** Left free by tiles, so that a map can never be the reason a recording fails. */
export const RESERVED_BYTES = 50 * BYTES_PER_MB;
const BATCH_SIZE = 250;
/** Trimming below the limit keeps each further tile from starting another trim. */
const TRIM_TARGET_FRACTION = 0.95;

export function getTileKey(style: MapStyle, { z, x, y }: Tile): string {
    return `${style}/${z}/${x}/${y}`;
}

/** Tile files with their index. A tile is pinned while any region lists it; the rest are cache. */
export class TileStore {
    /** Keeps an eviction from deleting the file of a tile that is being stored again. */
    private readonly fileQueue = new PQueue({ concurrency: 1 });
    /** An upper bound, so that the index is summed only when the limit may have been passed. */
    private maxCacheBytes = Infinity;

    constructor(
        private readonly context: FeatureContext,
        private readonly index: Database,
    ) {}

    async findTiles(tileKeys: string[]): Promise<Map<string, TileRecord>> {
        const records = await selectTiles(this.index, tileKeys);
        return new Map(records.map((record) => [record.tileKey, record]));
    }

    markTilesUsed(tileKeys: string[]): Promise<void> {
        return updateTileUse(this.index, tileKeys, this.context.clock.getTimeMs());
    }

    /** With `image` null only the index changes. The file comes first, so a row implies a file. */
    async storeTile(record: TileRecord, image: Uint8Array | null): Promise<void> {
        const { tileFiles, clock, events } = this.context;
        await this.fileQueue.add(async () => {
            if (image) {
                if ((await tileFiles.getFreeBytes()) < RESERVED_BYTES)
                    await this.evictBytes(image.length, LongTask.create());
                await tileFiles.writeTile(record.tileKey, image);
            }
            await upsertTile(this.index, record, clock.getTimeMs());
        });
        if (!image) return;
        events.emit('tileStored', record.tileKey);
        this.maxCacheBytes += record.bytes;
        if (this.maxCacheBytes > this.getLimitBytes()) await this.trimCache();
    }

    forgetAbsentTiles(): Promise<void> {
        return deleteAbsentTiles(this.index);
    }

    async getUsage(): Promise<{ cacheBytes: number; regionBytes: number }> {
        return {
            cacheBytes: await selectTotalBytes(this.index, false),
            regionBytes: await selectTotalBytes(this.index, true),
        };
    }

    trimCache(): Promise<void> {
        return this.fileQueue.add(async () => {
            this.maxCacheBytes = await selectTotalBytes(this.index, false);
            const limitBytes = this.getLimitBytes();
            if (this.maxCacheBytes <= limitBytes) return;
            await this.evictBytes(
                this.maxCacheBytes - limitBytes * TRIM_TARGET_FRACTION,
                LongTask.create(),
            );
            this.maxCacheBytes = limitBytes * TRIM_TARGET_FRACTION;
        });
    }

    clearCache(task: LongTask): Promise<void> {
        // The extra byte also removes the empty records of tiles that the provider lacks.
        return this.fileQueue.add(async () =>
            this.evictBytes((await selectTotalBytes(this.index, false)) + 1, task),
        );
    }

    pinTiles(regionId: string, tileKeys: string[]): Promise<void> {
        return insertRegionTiles(this.index, regionId, tileKeys);
    }

    /** Deletes the tiles of the regions that no longer exist, except those that others pin. */
    async releaseDeletedRegions(doesRegionExist: (regionId: string) => boolean): Promise<void> {
        const task = LongTask.create();
        for (const regionId of await selectPinningRegionIds(this.index)) {
            while (!doesRegionExist(regionId)) {
                const tileKeys = await deleteRegionTiles(this.index, regionId, BATCH_SIZE);
                if (tileKeys.length === 0) break;
                await this.fileQueue.add(() => this.deleteUnpinned(tileKeys));
                // File deletion is synchronous on the phone.
                await task.reportProgress(0);
            }
        }
    }

    private getLimitBytes(): number {
        return this.context.settings.current.cacheMB * BYTES_PER_MB;
    }

    private async evictBytes(targetBytes: number, task: LongTask): Promise<void> {
        let evictedBytes = 0;
        while (evictedBytes < targetBytes) {
            const tileKeys: string[] = [];
            for (const tile of await selectLeastRecentlyUsedTiles(this.index, BATCH_SIZE)) {
                if (evictedBytes >= targetBytes) break;
                tileKeys.push(tile.tileKey);
                evictedBytes += tile.bytes;
            }
            if (tileKeys.length === 0) return;
            await this.deleteUnpinned(tileKeys);
            await task.reportProgress(evictedBytes / targetBytes);
        }
    }

    private async deleteUnpinned(tileKeys: string[]): Promise<void> {
        await this.context.tileFiles.deleteTiles(await deleteUnpinnedTiles(this.index, tileKeys));
    }
}
