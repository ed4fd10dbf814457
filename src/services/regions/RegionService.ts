import PQueue from 'p-queue';
import type { OfflineRegion, RegionDefinition } from '../../model/region';
import {
    deleteRegion,
    insertRegion,
    selectRegions,
    updateRegionProgress,
} from '../../storage/regions';
import type { FeatureContext } from '../context';
import { runIsolated } from '../events';
import type { TileDownloader } from '../tiles/TileDownloader';
import type { TileStore } from '../tiles/TileStore';
import { createRegion, getRegionRefusal, type RegionRefusal } from './regionDefinitions';
import { type DownloadResult, RegionDownload } from './RegionDownload';

/** The saved regions and their download queue. One region downloads at a time. */
export class RegionService {
    current: OfflineRegion[] = [];
    private readonly worker = new PQueue({ concurrency: 1 });

    constructor(
        private readonly context: FeatureContext,
        private readonly store: TileStore,
        private readonly downloader: TileDownloader,
    ) {}

    /** Reads the regions from the database and continues what was unfinished. */
    async loadRegions(): Promise<void> {
        this.publishRegions(await selectRegions(this.context.database));
        this.enqueueWork(() => this.releaseDeletedTiles());
        this.continueDownloads();
    }

    /** Call when the connection or the app returns. */
    continueDownloads(): void {
        for (const region of this.current) {
            if (region.failure === 'network')
                this.patchRegion(region.id, { state: 'queued', failure: null });
        }
        this.enqueueWork(() => this.processQueue());
    }

    /** Returns the reason if the region is refused, and null once it is queued. */
    async addRegion(definition: RegionDefinition): Promise<RegionRefusal | null> {
        const refusal = getRegionRefusal(definition, await this.context.tileFiles.getFreeBytes());
        if (refusal) return refusal;
        const region = createRegion(definition, 'queued');
        await insertRegion(this.context.database, region);
        this.publishRegions([...this.current, region]);
        this.enqueueWork(() => this.processQueue());
        return null;
    }

    async pauseRegion(id: string): Promise<void> {
        if (this.findRegion(id)?.state !== 'complete')
            await this.saveRegion(id, { state: 'paused' });
    }

    async resumeRegion(id: string): Promise<void> {
        await this.saveRegion(id, { state: 'queued', failure: null });
        this.enqueueWork(() => this.processQueue());
    }

    async deleteRegion(id: string): Promise<void> {
        await deleteRegion(this.context.database, id);
        this.publishRegions(this.current.filter((region) => region.id !== id));
        await this.releaseDeletedTiles();
    }

    waitUntilIdle(): Promise<void> {
        return this.worker.onIdle();
    }

    private async processQueue(): Promise<void> {
        while (await this.context.network.isOnline()) {
            // `downloading` is what a killed process leaves behind.
            const region = this.current.find(
                ({ state }) => state === 'queued' || state === 'downloading',
            );
            if (!region || (await this.downloadRegion(region)) === 'offline') return;
        }
    }

    private async downloadRegion(region: OfflineRegion): Promise<DownloadResult> {
        const { id } = region;
        this.patchRegion(id, { state: 'downloading' });
        const download = new RegionDownload(region, {
            ...this.context,
            store: this.store,
            downloader: this.downloader,
            isActive: () => this.findRegion(id)?.state === 'downloading',
            onProgress: (progress) => this.patchRegion(id, progress),
        });
        // Only a write to the tile index can reject.
        const result = await download.run().catch((): DownloadResult => 'storage');

        if (!this.findRegion(id)) await this.releaseDeletedTiles();
        else if (result === 'complete') await this.saveRegion(id, { state: 'complete' });
        else if (result === 'offline') await this.saveRegion(id, { state: 'queued' });
        else if (result === 'interrupted') await this.saveRegion(id, {});
        else await this.saveRegion(id, { state: 'failed', failure: result });
        return result;
    }

    private releaseDeletedTiles(): Promise<void> {
        return this.store.releaseDeletedRegions((id) => this.findRegion(id) !== undefined);
    }

    private enqueueWork(work: () => Promise<void>): void {
        void this.worker.add(() => runIsolated(this.context.events, work));
    }

    private findRegion(id: string): OfflineRegion | undefined {
        return this.current.find((region) => region.id === id);
    }

    private async saveRegion(id: string, changes: Partial<OfflineRegion>): Promise<void> {
        this.patchRegion(id, changes);
        const region = this.findRegion(id);
        if (region) await updateRegionProgress(this.context.database, region);
    }

    private patchRegion(id: string, changes: Partial<OfflineRegion>): void {
        this.publishRegions(
            this.current.map((region) => (region.id === id ? { ...region, ...changes } : region)),
        );
    }

    private publishRegions(regions: OfflineRegion[]): void {
        this.current = regions;
        this.context.events.emit('regionsChanged', regions);
    }
}
