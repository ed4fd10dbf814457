import { getBoundsCenter } from '../../geo/bounds';
import { getDistanceM } from '../../geo/sphere';
import { getTileBounds, getTileZoom, listTiles } from '../../geo/tileGrid';
import type { Viewport } from '../../geo/viewport';
import type { MapStyle } from '../../model/settings';
import type { Clock } from '../../ports/clock';
import { TILE_PRIORITY, type TileDownloader } from './TileDownloader';
import { getMaxTileZoom } from './tileProviders';
import { getTileKey, type TileStore } from './TileStore';

/** Fetches the tiles that one map shows, from its centre outwards. */
export class ViewportTileLoader {
    private visibleKeys = new Set<string>();
    private readonly pendingKeys = new Set<string>();

    constructor(
        private readonly store: TileStore,
        private readonly downloader: TileDownloader,
        private readonly clock: Clock,
    ) {}

    isTileVisible(tileKey: string): boolean {
        return this.visibleKeys.has(tileKey);
    }

    cancelLoading(): void {
        this.visibleKeys = new Set();
    }

    /** Each call retries the visible tiles that are still missing. */
    async loadViewport(style: MapStyle, viewport: Viewport): Promise<void> {
        const bbox = viewport.getBounds();
        const zoom = Math.min(getTileZoom(viewport.camera.zoom), getMaxTileZoom(style, bbox));
        const tiles = listTiles({ bbox, minZoom: zoom, maxZoom: zoom })
            .map((tile) => ({
                tile,
                tileKey: getTileKey(style, tile),
                distanceM: getDistanceM(viewport.camera, getBoundsCenter(getTileBounds(tile))),
            }))
            .sort((first, second) => first.distanceM - second.distanceM);
        this.visibleKeys = new Set(tiles.map(({ tileKey }) => tileKey));

        const records = await this.store.findTiles([...this.visibleKeys]);
        const downloads = tiles.map(async ({ tile, tileKey }) => {
            const record = records.get(tileKey);
            if (
                this.pendingKeys.has(tileKey) ||
                (record && record.expiresAtMs > this.clock.getTimeMs())
            )
                return;
            this.pendingKeys.add(tileKey);
            await this.downloader.downloadTile(style, tile, {
                priority: record ? TILE_PRIORITY.revalidation : TILE_PRIORITY.visible,
                isNeeded: () => this.isTileVisible(tileKey),
            });
            this.pendingKeys.delete(tileKey);
        });
        // On a full disk only the eviction order suffers, which is no reason to disturb browsing.
        await this.store.markTilesUsed([...records.keys()]).catch(() => undefined);
        await Promise.all(downloads);
    }
}
